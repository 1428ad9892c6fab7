import type { ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { onKeys } from './keys';
import { commitDrafts } from './use-draft';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress(): void;
  /** For a button that edits the text being typed. Any other closes the keyboard. */
  keepsKeyboard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it dims while pressed, and takes Enter and Space. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  keepsKeyboard,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      // One event early, so that the press acts on the committed value.
      onPressIn={commitDrafts}
      onPress={() => {
        if (!keepsKeyboard) Keyboard.dismiss();
        onPress();
      }}
      // The web gives Space to buttons alone.
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: disabled ? 0.4 : 0.65 }]}
    />
  );
}
