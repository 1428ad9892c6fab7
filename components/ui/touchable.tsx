import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { onKeys } from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it dims while pressed, and takes Enter and Space. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      // The web gives Space to buttons alone.
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: disabled ? 0.4 : 0.65 }]}
    />
  );
}
