import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Card, Divided, Divider, Notice, Row, Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Column, Footer } from '@/components/ui/screen';
import { VerdictBanner } from '@/components/ui/verdict';
import { candidates, type CandidateId } from '@/lib/content/practice/candidates';
import { practiceText as text } from '@/lib/content/practice/text';
import { markOf, type Mark, type Question } from '@/lib/practice/round';
import { plain } from '@/lib/text/plain';

interface Props {
  question: Question;
  /** Where in the round it stands. */
  header: ReactNode;
  last: boolean;
  /** Resolves to whether the answer was stored. */
  onMark(mark: Mark): Promise<boolean>;
  onNext(): void;
}

export function QuestionView({ question, header, last, onMark, onNext }: Props): ReactNode {
  const [said, setSaid] = useState<boolean | null>(null);
  const [picked, setPicked] = useState<CandidateId | null>(null);
  const [stored, setStored] = useState(true);
  const mark = markOf(question, said, picked);

  function answer(verdict: boolean, pick: CandidateId | null): void {
    setSaid(verdict);
    setPicked(pick);
    const result = markOf(question, verdict, pick);
    AccessibilityInfo.announceForAccessibility(result ? text.outcome[result].title : text.pick);
    if (result) void onMark(result).then(setStored);
  }

  return (
    <>
      <Column>
        {header}
        <Card style={styles.statement}>
          <Txt variant="statement" testID="statement">
            {question.text}
          </Txt>
        </Card>
        <View aria-live="polite" style={styles.stack}>
          {mark && <Explanation question={question} mark={mark} />}
          {!mark && said !== null && (
            <Section title={text.pick} aside={text.judged(!said)}>
              <Card flush>
                <Divided>
                  {question.options.map((id, i) => (
                    <ListRow
                      key={id}
                      testID="candidate"
                      aria-label={plain(candidates[id])}
                      onPress={() => answer(said, id)}
                      style={styles.option}
                    >
                      <View>
                        <Txt variant="control" color="accent">
                          {'ABCD'[i]}
                        </Txt>
                      </View>
                      <Txt variant="prose">{candidates[id]}</Txt>
                    </ListRow>
                  ))}
                </Divided>
              </Card>
            </Section>
          )}
          {!stored && <Notice>{text.notRecorded}</Notice>}
        </View>
      </Column>
      {said === null && (
        <Footer>
          <Button
            kind="outline"
            icon={Check}
            label={text.true}
            testID="answer-true"
            onPress={() => answer(true, null)}
            style={styles.fill}
          />
          <Button
            kind="outline"
            icon={X}
            label={text.false}
            testID="answer-false"
            onPress={() => answer(false, null)}
            style={styles.fill}
          />
        </Footer>
      )}
      {mark && (
        <Footer>
          <Button
            kind="primary"
            label={last ? text.finish : text.next}
            testID="next-question"
            onPress={onNext}
            style={styles.fill}
          />
        </Footer>
      )}
    </>
  );
}

function Explanation({
  question: { isTrue, reason, pair },
  mark,
}: {
  question: Question;
  mark: Mark;
}): ReactNode {
  return (
    <>
      <VerdictBanner
        tone={mark === 'right' ? 'holds' : 'fails'}
        {...text.outcome[mark]}
        testID="mark"
      />
      <Txt
        variant="prose"
        lead={
          isTrue ? { text: text.isTrue, color: 'holds' } : { text: text.isFalse, color: 'fails' }
        }
        testID="answer-reason"
      >
        {reason}
      </Txt>
      {!isTrue && (
        <>
          <Txt variant="prose" lead={{ text: text.counterexample, color: 'accent' }}>
            {candidates[pair.counterexample]}
          </Txt>
          <Row>
            <Button
              icon={BookOpen}
              label={text.open}
              testID="open-counterexample"
              onPress={() => router.push(`/atlas/${pair.counterexample}`)}
            />
          </Row>
        </>
      )}
      <Divider />
      <View>
        <Txt variant="small" color="ink3">
          {text.twin(!isTrue)}
        </Txt>
        <Txt variant="prose" color="ink2">
          {pair[`${!isTrue}`].text}
        </Txt>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: 12 },
  statement: { paddingHorizontal: 18, paddingVertical: 24 },
  option: { gap: 14, paddingHorizontal: 16, paddingVertical: 12 },
});
