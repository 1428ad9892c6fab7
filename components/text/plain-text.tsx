import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { fontFamily, type Face } from '@/components/theme/fonts';
import { useTheme } from '@/components/theme/theme';
import { textColor, typeScale, type ColorName, type TextVariant } from '@/components/theme/tokens';
import { memoise } from '@/lib/math/memoise';

export interface TypeProps {
  variant?: TextVariant;
  color?: ColorName;
  strong?: boolean;
}

/** A variant at the system's text size, in the current theme. */
export interface Type {
  face: Face;
  size: number;
  line: number;
  color: string;
}

const BOLD: Partial<Record<Face, Face>> = { sans: 'sansBold', serif: 'serifBold' };

export function bold(type: Type): Type {
  return { ...type, face: BOLD[type.face] ?? type.face };
}

export function useType({ variant = 'label', color = 'ink', strong }: TypeProps): Type {
  const { colors, textScale } = useTheme();
  const { face, size, line } = typeScale[variant];
  const type = {
    face,
    size: size * textScale,
    line: line * textScale,
    color: textColor(colors, color),
  };
  return strong ? bold(type) : type;
}

/** A browser's way to keep a lone character off the last line, as `push-out` is on iOS. */
const NO_ORPHAN: object = { textWrapStyle: 'pretty' };

export const typeKey = ({ face, size, line, color }: Type): string =>
  `${face} ${size} ${line} ${color}`;

/** Registered once, because the web compiles an inline style anew for every letter that wears it. */
export const textStyle = memoise(
  500,
  ({ face, size, line, color }: Type): TextStyle =>
    StyleSheet.create({
      text: {
        fontFamily: fontFamily(face),
        fontSize: size,
        lineHeight: line,
        color,
        includeFontPadding: false,
        ...NO_ORPHAN,
      },
    }).text,
  typeKey,
);

/** Text without formulas. Home uses it so as not to wait for the typesetter; elsewhere use `Txt`. */
export function PlainText({
  variant,
  color,
  strong,
  style,
  ...rest
}: TypeProps & TextProps): ReactNode {
  const type = useType({ variant, color, strong });
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="push-out"
      {...rest}
      style={[textStyle(type), style]}
    />
  );
}
