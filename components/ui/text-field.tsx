import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { PlainText, textStyle, useType } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';

import { selectOnFocus } from './select-on-focus';

export interface InputProps extends TextInputProps {
  label: string;
  /** `control` is the typeface of numbers and formulas, with corrections off. */
  variant?: 'input' | 'control';
  ref?: Ref<TextInput>;
}

/** A text input without a box. */
export function Input(props: InputProps): ReactNode {
  const { label, variant = 'input', style, selectTextOnFocus, onFocus, ...rest } = props;
  const { colors, scheme } = useTheme();
  // iOS sets the text of a one-line input too low when it has a line height.
  const { lineHeight, ...type } = textStyle(useType({ variant }));
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.ink3}
      {...(variant === 'control' && {
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: 'off',
      })}
      {...selectOnFocus({ selectTextOnFocus, onFocus })}
      {...rest}
      style={[styles.input, type, rest.multiline && [styles.multiline, { lineHeight }], style]}
    />
  );
}

interface TextFieldProps extends InputProps {
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** At the other end of the label's line. */
  aside?: ReactNode;
  error?: string | null;
  /** Marks the box as wrong when the error is shown elsewhere. */
  invalid?: boolean;
  errorTestID?: string;
  /** Shown inside the box, on either side of the text. */
  before?: ReactNode;
  after?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  hideLabel,
  aside,
  error,
  invalid,
  errorTestID,
  before,
  after,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = error || invalid ? colors.fails : focused ? colors.accent : colors.sunken;
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <View style={styles.label}>
          <PlainText variant="small" color="ink2">
            {input.label}
          </PlainText>
          {aside}
        </View>
      )}
      <View style={[styles.box, { backgroundColor: colors.sunken, borderColor }]}>
        {before}
        <Input
          {...input}
          style={[styles.boxed, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {after}
      </View>
      <FieldError testID={errorTestID}>{error}</FieldError>
    </View>
  );
}

export function FieldError({
  children,
  testID,
}: {
  children?: string | null;
  testID?: string;
}): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  if (!children) return null;
  return (
    <PlainText role="alert" aria-live="polite" variant="small" color="fails" testID={testID}>
      {children}
    </PlainText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  // A browser paints an unpositioned input under an absolute sibling.
  input: { position: 'relative', minHeight: TOUCH, minWidth: TOUCH, padding: 0 },
  // The box's border shows the focus.
  boxed: { flex: 1, marginVertical: -2, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 112, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
});
