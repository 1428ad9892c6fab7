import type { ReactNode } from 'react';

import { LebesgueTile } from '@/components/darboux/results';
import type { Darboux } from '@/components/darboux/use-darboux';
import { Txt } from '@/components/text/txt';
import { ResultGrid, ResultTile } from '@/components/ui/results';
import { integralText as text } from '@/lib/content/integral/text';
import { quantityOfReal } from '@/lib/expr/quantities';
import { exact } from '@/lib/math/quantity';
import type { Slicing } from '@/lib/modules/integral/slices';

interface Props {
  darboux: Darboux;
  slicing: Slicing | null;
  chosen: number;
}

export function SlicePanel({ darboux, slicing, chosen }: Props): ReactNode {
  const slice = slicing && slicing.slices[chosen - 1];
  const summed = !slicing || slicing.sum !== null;
  return (
    <>
      <ResultGrid>
        <ResultTile {...text.level} quantity={slice && exact(slice.level)} testID="slice-level" />
        <ResultTile
          {...text.measure}
          quantity={slice && quantityOfReal(slice.measure)}
          testID="slice-measure"
        />
        {summed && (
          <ResultTile {...text.sum} quantity={slicing && slicing.sum} testID="slice-sum" />
        )}
        <LebesgueTile darboux={darboux} />
      </ResultGrid>
      {slice && (
        <Txt variant="small" color="ink2" testID="preimage">
          {text.preimage(slice)}
        </Txt>
      )}
      <Txt variant="small" color="ink2">
        {summed ? text.sumNote : text.noSum}
      </Txt>
    </>
  );
}
