import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Txt } from '@/components/text/txt';
import { useViewport } from '@/components/theme/viewport';
import { Card, Notice } from '@/components/ui/blocks';
import { Landing } from '@/components/ui/landing';
import type { CandidateId } from '@/lib/content/practice/candidates';
import { practiceText as text } from '@/lib/content/practice/text';
import { markOf, type Mark, type Question } from '@/lib/practice/round';

import { CandidateList } from './candidate-list';
import { Explanation } from './explanation';
import { RoundPage, type Action } from './round-page';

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
  const { tablet, height } = useViewport();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [said, setSaid] = useState<boolean | null>(null);
  const [picked, setPicked] = useState<CandidateId | null>(null);
  const [stored, setStored] = useState(true);
  const mark = markOf(question, said, picked);

  function answer(verdict: boolean, pick: CandidateId | null): void {
    setSaid(verdict);
    setPicked(pick);
    const result = markOf(question, verdict, pick);
    if (result) void onMark(result).then(setStored);
  }

  /** On a short screen, or with large text, the statement would hide what follows it. */
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - height / 3), animated });
  }

  const verdicts: Action[] = [
    { icon: Check, label: text.true, testID: 'answer-true', onPress: () => answer(true, null) },
    { icon: X, label: text.false, testID: 'answer-false', onPress: () => answer(false, null) },
  ];
  const next: Action = {
    kind: 'primary',
    label: last ? text.finish : text.next,
    testID: 'next-question',
    onPress: onNext,
  };

  return (
    <RoundPage ref={scroller} actions={said === null ? verdicts : mark ? [next] : []}>
      {header}
      <Card style={tablet ? styles.spacious : styles.statement}>
        <Landing>
          <Txt variant="statement" testID="statement">
            {question.text}
          </Txt>
        </Landing>
      </Card>
      {said !== null && (
        <View key={mark} onLayout={reveal} style={styles.stack}>
          {mark ? (
            <Explanation question={question} mark={mark} picked={picked} />
          ) : (
            <CandidateList
              rightly={!said}
              options={question.options}
              onPick={(id) => answer(said, id)}
            />
          )}
        </View>
      )}
      {!stored && (
        <View role="alert">
          <Notice>{text.notRecorded}</Notice>
        </View>
      )}
    </RoundPage>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  statement: { paddingHorizontal: 18, paddingVertical: 24 },
  spacious: { paddingHorizontal: 32, paddingVertical: 64 },
});
