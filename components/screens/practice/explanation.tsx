import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Divider, Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Landing } from '@/components/ui/landing';
import { VerdictBanner } from '@/components/ui/verdict';
import { candidates, type CandidateId } from '@/lib/content/practice/candidates';
import { practiceText as text } from '@/lib/content/practice/text';
import type { Mark, Question } from '@/lib/practice/round';

interface Props {
  question: Question;
  mark: Mark;
  /** What the learner took for the counterexample; null for a true statement. */
  picked: CandidateId | null;
}

export function Explanation({ question, mark, picked }: Props): ReactNode {
  const { isTrue, reason, pair } = question;
  const found = picked === pair.counterexample;
  return (
    <>
      <Landing>
        <VerdictBanner
          tone={mark === 'right' ? 'holds' : 'fails'}
          {...text.outcome[mark]}
          testID="mark"
        />
      </Landing>
      {picked && !found && (
        <Txt variant="prose" lead={{ text: text.decoy, color: 'fails' }} testID="decoy">
          {candidates[picked]}
        </Txt>
      )}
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
          <Txt
            variant="prose"
            lead={{ text: text.counterexample(found), color: 'accent' }}
            testID="counterexample"
          >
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
