import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { useStacked } from '@/components/theme/viewport';
import { describeExprError, fieldText } from '@/lib/content/expr';
import type { ExprError } from '@/lib/expr/parse';
import { toTexPieces } from '@/lib/expr/tex';
import type { Expr } from '@/lib/expr/tree';
import { tex } from '@/lib/text/rich';

import { Row } from './blocks';
import { Chip } from './chip';
import { FieldError } from './text-field';

/** Typesetting is slow on a phone, so it follows the keystroke, and is dim until it has caught up. */
export function Echo({ expr, testID }: { expr: Expr; testID: string }): ReactNode {
  const shown = useDeferredValue(expr);
  const stacked = useStacked();
  return (
    <View style={[styles.echo, stacked ? styles.wide : styles.fill]}>
      <PlainText variant="caption" color="ink3" style={styles.fixed}>
        {fieldText.echo}
      </PlainText>
      <Txt variant="input" testID={testID} style={[styles.terms, shown !== expr && styles.stale]}>
        {toTexPieces(shown).flatMap((piece) => tex(`\\displaystyle ${piece}`))}
      </Txt>
    </View>
  );
}

/** How many characters to show on either side of a bad token. */
const CONTEXT = 16;

interface MistakeProps {
  text: string;
  error: ExprError;
  onMend(text: string): void;
  testID: string;
}

/** Marks the first bad token, says what is wrong with it and offers corrections. */
export function Mistake({ text, error, onMend, testID }: MistakeProps): ReactNode {
  const { colors } = useTheme();
  const stacked = useStacked();
  const { at, token, mends } = error;
  const after = at + Math.min(token.length, CONTEXT);
  return (
    <Row spread style={stacked ? styles.wide : styles.fill}>
      <View style={styles.words}>
        <PlainText variant="small" color="ink2" aria-hidden>
          {at > CONTEXT && '…'}
          {text.slice(Math.max(0, at - CONTEXT), at)}
          <Text style={{ color: colors.onAccent, backgroundColor: colors.fails }}>
            {`\u00a0${text.slice(at, after) || '\u00a0'}\u00a0`}
          </Text>
          {text.slice(after, after + CONTEXT)}
          {after + CONTEXT < text.length && '…'}
        </PlainText>
        <FieldError testID={testID}>{describeExprError(error)}</FieldError>
      </View>
      <Row style={styles.words}>
        {mends.map((mend) => (
          <Chip
            key={mend}
            keepsKeyboard
            tone="accent"
            label={fieldText.mend(mend)}
            onPress={() => onMend(mend)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  echo: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  fill: { flex: 1 },
  // Takes whole lines before it shrinks.
  wide: { flexGrow: 1, flexWrap: 'wrap', maxWidth: '100%' },
  fixed: { flexShrink: 0 },
  terms: { rowGap: 6 },
  stale: { opacity: 0.4 },
  words: { flexShrink: 1, maxWidth: '100%' },
});
