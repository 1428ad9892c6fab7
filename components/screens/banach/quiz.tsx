import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/blocks';
import { VerdictBanner } from '@/components/ui/verdict';
import { quizText } from '@/lib/content/banach/screen';
import { SUSPECTS } from '@/lib/modules/banach/params';

import type { ControlsProps } from './interaction';
import { StepList } from './step-list';

export function Quiz({ params: { answer }, set }: ControlsProps): ReactNode {
  return (
    <Section title={quizText.question}>
      <StepList
        label={quizText.question}
        offered={SUSPECTS}
        value={answer}
        onChange={(chosen) => set({ answer: chosen })}
      >
        {answer !== null && (
          <View role="alert" aria-live="polite" style={{ padding: 8 }}>
            <VerdictBanner {...quizText.verdict(answer)} />
          </View>
        )}
      </StepList>
    </Section>
  );
}
