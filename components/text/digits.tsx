import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { baselineDrop } from '@/components/theme/fonts';
import { memoise } from '@/lib/math/memoise';
import type { Span } from '@/lib/text/rich';
import { MATH_SCALE, SCRIPT_SCALE } from '@/lib/text/width';

import { textStyle, typeKey, type Type } from './plain-text';

type NumberSpan = Extract<Span, { kind: 'number' }>;

/** Each part of a number: its size, and how many ems it lies below the baseline. */
const PARTS = {
  text: { scale: 1, lower: 0 },
  lowered: { scale: SCRIPT_SCALE, lower: 0.18 },
  raised: { scale: SCRIPT_SCALE, lower: -0.4 },
};

type Part = keyof typeof PARTS;

/** Sets a part of a number in the formulas' face, on a line of `type`. Registered once, like `textStyle`. */
export const digitStyle = memoise(
  500,
  (type: Type, part: Part): TextStyle => {
    const { scale, lower } = PARTS[part];
    const size = type.size * scale * (type.face === 'math' ? 1 : MATH_SCALE);
    const translateY = (baselineDrop[type.face] + lower) * type.size - baselineDrop.math * size;
    const face = textStyle({ ...type, face: 'math', size });
    return StyleSheet.create({ digits: { ...face, flexShrink: 1, transform: [{ translateY }] } })
      .digits;
  },
  (type, part) => `${typeKey(type)} ${part}`,
);

export function digits(span: NumberSpan, part: Part, type: Type, key: number): ReactNode {
  return (
    <Text key={key} allowFontScaling={false} style={digitStyle(type, part)}>
      {span[part]}
    </Text>
  );
}

/** A number, its index and its exponent, to stand in a row. */
export function scripted(span: NumberSpan, type: Type): ReactNode {
  return (['text', 'lowered', 'raised'] as const).map((part, i) =>
    span[part] ? digits(span, part, type, i) : null,
  );
}
