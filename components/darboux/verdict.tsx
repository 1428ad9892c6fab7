import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { VerdictBanner } from '@/components/ui/verdict';
import { integralText as text } from '@/lib/content/integral/text';
import { shellText } from '@/lib/content/shell';

import type { Darboux } from './use-darboux';

interface Ends {
  a?: string;
  b?: string;
}

export interface NarrowProps {
  onNarrow(ends: Ends): void;
}

/** Offers the part of the interval on which the function is defined, if one is known. */
export function NarrowButton({ to, onNarrow }: NarrowProps & { to?: Ends | null }): ReactNode {
  return to && <Button label={text.narrow} testID="narrow" onPress={() => onNarrow(to)} />;
}

export function DarbouxVerdict({
  darboux: { problem, judgement },
  onNarrow,
}: NarrowProps & { darboux: Darboux }): ReactNode {
  if (!problem.fn) {
    // An expression's error stands under its own field.
    return (
      problem.fault !== 'expression' && (
        <Notice tone="fails" testID="input-fault">
          {text.faults[problem.fault]}
        </Notice>
      )
    );
  }
  if (!judgement)
    return (
      <VerdictBanner
        tone="undecided"
        title={shellText.computing}
        reason={text.proving}
        testID="proving"
      />
    );
  const { verdict, narrowed } = judgement;
  return (
    <>
      <VerdictBanner {...verdict} />
      <NarrowButton to={narrowed} onNarrow={onNarrow} />
    </>
  );
}
