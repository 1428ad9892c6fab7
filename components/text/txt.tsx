import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '@/components/theme/tokens';
import { useWidth } from '@/components/ui/use-width';
import { spokenText } from '@/lib/content/certainty';
import { piecesFor } from '@/lib/text/fit';
import { clauses, unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { toRich, type Copy, type Rich, type Span } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { digits, digitStyle, scripted } from './digits';
import { Formula } from './formula';
import { bold, PlainText, textStyle, useType, type Type, type TypeProps } from './plain-text';

interface Props extends TypeProps {
  children: Copy;
  align?: 'left' | 'center' | 'right';
  /** A coloured word that opens the paragraph, such as 直觉. */
  lead?: { text: string; color: ColorName };
  /** Marks the text as a heading for screen readers. */
  heading?: boolean;
  /** For a title: breaks between clauses, or between the terms of one that is longer than a line. */
  byClause?: boolean;
  /** What a screen reader hears instead. */
  label?: string;
  /** Cuts text without formulas short. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle & TextStyle>;
  testID?: string;
}

/**
 * Any text, with or without formulas. With them it is a wrapping row of unbreakable pieces, since
 * views inside a native text line sit differently on each platform.
 */
export const Txt = memo(function Txt({
  children,
  variant,
  color,
  strong,
  align = 'left',
  lead,
  heading,
  byClause,
  label,
  numberOfLines,
  style,
  testID,
}: Props): ReactNode {
  const type = useType({ variant, color, strong });
  const rich = toRich(children);
  if (!lead && !byClause && rich.every((span) => span.kind === 'text')) {
    return (
      <Text
        allowFontScaling={false}
        role={heading ? 'heading' : label ? 'math' : undefined}
        aria-label={label}
        numberOfLines={numberOfLines}
        lineBreakStrategyIOS="push-out"
        testID={testID}
        style={[styles.shrink, textStyle(type), styles[align], style]}
      >
        {rich.map((span, i) => (span.strong ? draw(span, type, i) : span.text))}
      </Text>
    );
  }
  const access = {
    accessible: true,
    role: heading ? 'heading' : 'math',
    'aria-label': label ?? spokenText.list(lead?.text, plain(rich)),
    testID,
  } as const;
  // Dozens of lone numbers change at each step of a drag, so they take the fewest views.
  const [only] = rich;
  if (!lead && rich.length === 1 && only.kind === 'number') {
    return only.raised || only.lowered ? (
      <View {...access} style={[styles.piece, styles[align], style]}>
        {scripted(only, type)}
      </View>
    ) : (
      <Text
        {...access}
        allowFontScaling={false}
        style={[digitStyle(type, 'text'), styles[align], style]}
      >
        {only.text}
      </Text>
    );
  }
  const frame = { ...access, style: [styles.lines, styles[align], style] };
  const opening = lead && (
    <PlainText strong color={lead.color} style={styles.lead}>
      {lead.text}
    </PlainText>
  );
  // A formula by itself stays whole, as in a table's cell, unless it is prose or a title.
  const breaks = byClause
    ? rich.length === 1
    : variant === 'prose' || rich.some((span) => span.kind === 'text');
  if (breaks && rich.some(isLongFormula)) {
    return (
      <Passage {...frame} rich={rich} type={type}>
        {opening}
      </Passage>
    );
  }
  return (
    <View {...frame}>
      {opening}
      {byClause
        ? clauses(rich).map((clause, i) => (
            <View key={i} style={styles.clause}>
              {drawPieces(clause, type)}
            </View>
          ))
        : drawPieces(unbreakables(rich), type)}
    </View>
  );
}, isEqual);

/** In ems: a formula no wider than this fits any column, so its text need not be measured. */
const SHORT_FORMULA = 6;

function isLongFormula(span: Span): boolean {
  return span.kind === 'tex' && widthOf([span]) > SHORT_FORMULA;
}

/** Text whose formulas break to suit its own width. */
function Passage({
  rich,
  type,
  children,
  ...frame
}: ViewProps & { rich: Rich; type: Type }): ReactNode {
  const [width, onLayout] = useWidth();
  return (
    <View {...frame} onLayout={onLayout}>
      {children}
      {drawPieces(piecesFor(rich, width / type.size), type)}
    </View>
  );
}

function drawPieces(pieces: Span[][], type: Type): ReactNode {
  return pieces.map((piece, i) => drawPiece(piece, type, i));
}

function drawPiece(piece: Span[], type: Type, key: number): ReactNode {
  const [first] = piece;
  const display = first.kind === 'tex' && first.display;
  if (piece.length === 1 && !display) return draw(first, type, key);
  return (
    <View key={key} style={display ? styles.display : styles.piece}>
      {piece.map((span, i) => draw(span, type, i))}
    </View>
  );
}

function draw(span: Span, type: Type, key: number): ReactNode {
  if (span.kind === 'tex')
    return <Formula key={key} tex={span.tex} display={span.display} {...type} />;
  if (span.kind === 'text') {
    return (
      <Text
        key={key}
        allowFontScaling={false}
        style={[
          styles.within,
          textStyle(span.strong ? bold(type) : type),
          span.underlined && styles.underlined,
        ]}
      >
        {span.text.replace(/ $/, '\u00a0')}
      </Text>
    );
  }
  if (!span.raised && !span.lowered) return digits(span, 'text', type, key);
  return (
    <View key={key} style={styles.piece}>
      {scripted(span, type)}
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  within: { maxWidth: '100%' },
  left: { textAlign: 'left', justifyContent: 'flex-start' },
  center: { textAlign: 'center', justifyContent: 'center' },
  right: { textAlign: 'right', justifyContent: 'flex-end' },
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1 },
  clause: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  lead: { marginRight: 10 },
  underlined: { textDecorationLine: 'underline' },
  piece: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  display: { width: '100%', flexDirection: 'row', justifyContent: 'center' },
});
