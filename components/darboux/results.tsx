import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Notice } from '@/components/ui/blocks';
import { ResultGrid, ResultTile } from '@/components/ui/results';
import { integralText as text } from '@/lib/content/integral/text';

import { CellInspector } from './cell-inspector';
import type { Darboux } from './use-darboux';

/** The proven sums and the Lebesgue integral, the sampled sums, and one cell in detail. */
export function DarbouxResults({ darboux }: { darboux: Darboux }): ReactNode {
  const { problem, judgement, sums, sampled, missed, m } = darboux;
  if (!problem.fn) return null;
  const method = text.sampledMethod(m);
  return (
    <>
      <ResultGrid>
        <ResultTile {...text.upper} quantity={sums && sums.upper} testID="upper" />
        <ResultTile {...text.lower} quantity={sums && sums.lower} testID="lower" />
        <ResultTile {...text.gap} quantity={sums && sums.gap} testID="gap" />
        <LebesgueTile darboux={darboux} />
        {problem.fn === 'expr' && (
          <ResultTile
            name={text.sampledUpper}
            quantity={sampled && sampled.upper}
            method={method}
            testID="upper-sampled"
          />
        )}
        {problem.fn === 'expr' && (
          <ResultTile
            name={text.sampledLower}
            quantity={sampled && sampled.lower}
            method={method}
            testID="lower-sampled"
          />
        )}
      </ResultGrid>
      {missed !== null && <Notice testID="sampling-missed">{text.missed(missed + 1)}</Notice>}
      {sampled?.undefinedCount ? (
        <Txt variant="caption" color="ink3">
          {text.skipped(sampled.undefinedCount)}
        </Txt>
      ) : null}
      {judgement && (
        <Txt variant="small" color="ink2">
          {text.lebesgueNote(judgement.lebesgueReason)}
        </Txt>
      )}
      <CellInspector darboux={darboux} />
    </>
  );
}

const SIX_DIGITS = { digits: 6 };

export function LebesgueTile({ darboux: { judgement, problem } }: { darboux: Darboux }): ReactNode {
  return (
    <ResultTile
      name={text.lebesgue}
      quantity={judgement && judgement.lebesgue}
      format={problem.fn === 'expr' ? SIX_DIGITS : undefined}
      testID="lebesgue"
    />
  );
}
