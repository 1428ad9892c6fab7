import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { describeExprError, fieldText } from '@/lib/content/expr';
import { typeKey, type Selection } from '@/lib/expr/editing';
import { parse, type ExprError } from '@/lib/expr/parse';
import { toTex } from '@/lib/expr/tex';
import type { Variable } from '@/lib/expr/tokens';
import type { Expr } from '@/lib/expr/tree';
import { plain } from '@/lib/text/plain';
import { tex, type Copy } from '@/lib/text/rich';

import { Row } from './blocks';
import { Button } from './button';
import { Chip } from './chip';
import { MathsKeys } from './maths-keys';
import { FieldError, TextField } from './text-field';

interface Props {
  /** Stands before the text, such as f(x) =. */
  label: Copy;
  value: string;
  onChange(text: string): void;
  variables?: readonly Variable[];
  /** Expressions to offer under a button. */
  examples?: readonly string[];
  /** The start of the test ids of the input, the echo and the error. */
  testID?: string;
}

const X_ALONE = ['x'] as const;

/** A typed function, with its typeset reading or its error, maths keys and examples. */
export function ExpressionField({
  label,
  value,
  onChange,
  variables = X_ALONE,
  examples,
  testID = 'expr',
}: Props): ReactNode {
  const parsed = parse(value, variables);
  const [showExamples, setShowExamples] = useState(false);
  /** Set only just after a maths key: a controlled selection would disturb pinyin composition. */
  const [placed, setPlaced] = useState<Selection>();
  const text = useRef(value);
  const selection = useRef<Selection | null>(null);
  useEffect(() => {
    if (text.current !== value) selection.current = null;
    text.current = value;
  }, [value]);

  function pressKey(key: string): void {
    const end = text.current.length;
    const typed = typeKey(text.current, selection.current ?? { start: end, end }, key);
    text.current = typed.text;
    selection.current = { start: typed.caret, end: typed.caret };
    setPlaced(selection.current);
    onChange(typed.text);
  }

  return (
    <View>
      <TextField
        hideLabel
        wraps
        variant="control"
        label={fieldText.name(plain(label).replace(/\s*=\s*$/, ''))}
        placeholder={fieldText.placeholder}
        before={
          <Txt variant="input" color="ink3" style={styles.fixed}>
            {label}
          </Txt>
        }
        value={value}
        invalid={!parsed.ok}
        selection={placed}
        onChangeText={(typed) => {
          text.current = typed;
          setPlaced(undefined);
          onChange(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        returnKeyType="done"
        testID={`${testID}-input`}
      />
      <View style={styles.reply}>
        {parsed.ok ? (
          <Echo expr={parsed.expr} testID={`${testID}-echo`} />
        ) : (
          <Mistake text={value} error={parsed.error} onMend={onChange} testID={`${testID}-error`} />
        )}
        {examples && (parsed.ok || parsed.error.mends.length === 0) && (
          <Button
            kind="text"
            label={fieldText.examples}
            icon={showExamples ? ChevronUp : ChevronDown}
            aria-expanded={showExamples}
            onPress={() => setShowExamples(!showExamples)}
          />
        )}
      </View>
      {showExamples && (
        <Row>
          {examples?.map((example) => (
            <Chip
              key={example}
              label={example}
              tone={example === value ? 'accent' : undefined}
              onPress={() => onChange(example)}
            />
          ))}
        </Row>
      )}
      <MathsKeys variables={variables} onKey={pressKey} />
    </View>
  );
}

/** Typesetting is slow on a phone, so it follows the keystroke, and is dim until it has caught up. */
function Echo({ expr, testID }: { expr: Expr; testID: string }): ReactNode {
  const shown = useDeferredValue<Expr | null>(expr, null);
  return (
    <View style={styles.echo}>
      <PlainText variant="caption" color="ink3" style={styles.fixed}>
        {fieldText.echo}
      </PlainText>
      {shown && (
        <Txt variant="input" testID={testID} style={shown !== expr && styles.stale}>
          {tex(`\\displaystyle ${toTex(shown)}`)}
        </Txt>
      )}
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

function Mistake({ text, error, onMend, testID }: MistakeProps): ReactNode {
  const { colors } = useTheme();
  const { at, token, mends } = error;
  const after = at + Math.min(token.length, CONTEXT);
  return (
    <Row spread style={styles.mistake}>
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
  fixed: { flexShrink: 0 },
  // As tall with an echo as with a short error, so that the keys stay under the finger.
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingVertical: 2,
    paddingHorizontal: 4,
  },
  echo: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stale: { opacity: 0.4 },
  mistake: { flex: 1 },
  words: { flexShrink: 1, maxWidth: '100%' },
});
