import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { ResultGrid, ResultTile } from '@/components/ui/results';
import { convergenceText as text } from '@/lib/content/convergence/screen';
import type { Thresholds } from '@/lib/modules/convergence/analyse';

/** From which term on the error stays within ε: at the probe, and everywhere at once. */
export function ThresholdResults({ waiting, atProbe, overall }: Thresholds): ReactNode {
  return (
    <>
      <ResultGrid>
        <ResultTile
          {...text.threshold}
          quantity={atProbe}
          method={text.methods.builtIn}
          testID="threshold"
        />
        <ResultTile
          {...text.deadline}
          quantity={overall}
          method={text.methods.builtIn}
          testID="deadline"
        />
      </ResultGrid>
      <Txt variant="small" color="ink2">
        {text.waiting[waiting]}
      </Txt>
    </>
  );
}
