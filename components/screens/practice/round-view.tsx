import { useState, type ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Landing } from '@/components/ui/landing';
import { ProgressSegments } from '@/components/ui/progress-segments';
import { practiceText as text } from '@/lib/content/practice/text';
import type { Question } from '@/lib/practice/round';
import type { Outcome } from '@/lib/records/outcome';

import { QuestionView } from './question-view';
import { RoundPage, type Action } from './round-page';
import { StatementList } from './statement-list';

interface Props {
  questions: readonly Question[];
  record(id: string, wasRight: boolean): Promise<Outcome>;
  /** Absent when there is nothing left to deal. */
  onAgain?(): void;
  onLeave(): void;
}

export function RoundView({ questions, record, onAgain, onLeave }: Props): ReactNode {
  const { colors } = useTheme();
  const [index, setIndex] = useState(0);
  const [right, setRight] = useState<boolean[]>([]);
  const question = questions[index];

  if (!question) {
    const actions: Action[] = [{ label: text.menu, testID: 'practice-menu', onPress: onLeave }];
    if (onAgain) actions.push({ kind: 'primary', label: text.again, onPress: onAgain });
    return (
      <RoundPage actions={actions}>
        <Landing>
          <Txt variant="step" heading byClause testID="score">
            {text.score(right.filter(Boolean).length, questions.length)}
          </Txt>
        </Landing>
        <StatementList
          statements={questions}
          note={({ isTrue }, i) => (
            <Txt variant="small" strong color={right[i] ? 'holds' : 'fails'}>
              {text.answered(right[i], isTrue)}
            </Txt>
          )}
        />
      </RoundPage>
    );
  }

  const inkOf = (i: number): string => {
    if (i < right.length) return right[i] ? colors.holds : colors.fails;
    return i === index ? colors.accent : colors.line;
  };
  return (
    <QuestionView
      key={question.id}
      question={question}
      last={index === questions.length - 1}
      header={
        <>
          <ProgressSegments fills={questions.map((_, i) => inkOf(i))} />
          <Txt variant="caption" strong color="accent">
            {text.position(index + 1, questions.length)}
          </Txt>
        </>
      }
      onMark={async (mark) => {
        setRight([...right, mark === 'right']);
        return (await record(question.id, mark === 'right')).ok;
      }}
      onNext={() => setIndex(index + 1)}
    />
  );
}
