import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Divider, Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Landing } from '@/components/ui/landing';
import { VerdictBanner } from '@/components/ui/verdict';
import { candidates } from '@/lib/content/practice/candidates';
import { practiceText as text } from '@/lib/content/practice/text';
import type { Mark, Question } from '@/lib/practice/round';

export function Explanation({ question, mark }: { question: Question; mark: Mark }): ReactNode {
  const { isTrue, reason, pair } = question;
  return (
    <>
      <Landing>
        <VerdictBanner
          tone={mark === 'right' ? 'holds' : 'fails'}
          {...text.outcome[mark]}
          testID="mark"
        />
      </Landing>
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
