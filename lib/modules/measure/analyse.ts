import { fatCantor, middleThirds, stageLength, type CantorSet } from '@/lib/math/cantor';
import { exact, type Quantity } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';

import type { MeasureParams } from './params';
import { probeAt, probeOnto, type Probe } from './probe';

interface MeasureAnalysis {
  /** The set on show. */
  set: CantorSet;
  /** The fat set for this r, which the plot of lengths always includes. */
  fatSet: CantorSet;
  count: Quantity;
  length: Quantity;
  piece: Quantity;
  /** The measure of the limit. */
  limit: Quantity;
}

export function analyse({
  level,
  fat,
  r,
}: Pick<MeasureParams, 'level' | 'fat' | 'r'>): MeasureAnalysis {
  const fatSet = fatCantor(fromDecimal(r));
  const set = fat ? fatSet : middleThirds;
  return {
    set,
    fatSet,
    count: exact(1 << level),
    length: exact(stageLength(set, level)),
    piece: exact(set.piece(level)),
    limit: exact(set.measure),
  };
}

/** Apart from `analyse`, so that a long address is not found again at each step of a slider. */
export function analyseProbe(probePoint: string, image: string | null): Probe {
  return image === null ? probeAt(probePoint) : probeOnto(image);
}
