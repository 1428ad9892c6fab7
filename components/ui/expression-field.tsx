import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked } from '@/components/theme/viewport';
import { fieldText } from '@/lib/content/expr';
import { typeKey, type Selection } from '@/lib/expr/editing';
import { parse } from '@/lib/expr/parse';
import type { Variable } from '@/lib/expr/tokens';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Row } from './blocks';
import { Button } from './button';
import { Chip } from './chip';
import { Echo, Mistake } from './expression-reply';
import { MathsKeys } from './maths-keys';
import { TextField } from './text-field';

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
  const stacked = useStacked();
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
          // Pasted text may hold line breaks.
          text.current = typed.replace(/\n/g, ' ');
          setPlaced(undefined);
          onChange(text.current);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        returnKeyType="done"
        testID={`${testID}-input`}
      />
      <View style={[styles.reply, stacked && styles.wrapping]}>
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
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
});
