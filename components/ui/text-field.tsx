import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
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

interface InputProps extends TextInputProps {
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
      style={[
        styles.input,
        type,
        rest.multiline && [styles.lines, styles.multiline, { lineHeight }],
        style,
      ]}
    />
  );
}

/** An unseen copy of the text gives it its height, since a browser's text area does not grow. */
function WrappingInput({ style, ...input }: InputProps): ReactNode {
  const { variant = 'input', value, placeholder } = input;
  const flexBasis = 6 * useType({ variant }).size;
  return (
    <View style={[styles.wrapping, { flexBasis }]}>
      <PlainText
        aria-hidden
        lineBreakStrategyIOS="none"
        variant={variant}
        style={[styles.lines, styles.unseen]}
      >
        {value || placeholder}
      </PlainText>
      <Input
        submitBehavior="blurAndSubmit"
        // React Native Web knows only this older prop, and without a handler still types the break.
        blurOnSubmit
        onSubmitEditing={() => Keyboard.dismiss()}
        {...input}
        multiline
        scrollEnabled={false}
        style={[style, styles.over]}
      />
    </View>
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
  /** Long text takes more lines instead of scrolling. Enter still ends the typing. */
  wraps?: boolean;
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
  wraps,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = error || invalid ? colors.fails : focused ? colors.accent : colors.sunken;
  const Field = wraps ? WrappingInput : Input;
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
        <Field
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  // A browser paints an unpositioned input under an absolute sibling.
  input: { position: 'relative', minHeight: TOUCH, minWidth: TOUCH, padding: 0 },
  // The box's border shows the focus.
  boxed: {
    flexGrow: 1,
    flexBasis: 0,
    maxWidth: '100%',
    marginVertical: -2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { paddingTop: 11, paddingBottom: 9, textAlignVertical: 'top' },
  multiline: { minHeight: 112 },
  wrapping: { flexGrow: 1, minHeight: TOUCH, maxWidth: '100%', marginVertical: -2 },
  unseen: { opacity: 0 },
  over: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: TOUCH,
    marginVertical: 0,
    overflow: 'hidden',
  },
});
