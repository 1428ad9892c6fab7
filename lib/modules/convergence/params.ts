import { compareConstants, constant } from '@/lib/expr/constant';
import { defineParams, type ParamsOf } from '@/lib/params/define';
import { choice, flag, freeText, integer, point, real } from '@/lib/params/fields';
import type { Track } from '@/lib/params/track';

import { MODES, SEQUENCE_IDS, type SequenceId } from './ids';

export const LAST_TERM = 200;

/** Where the probe may be dragged. Two of the sequences live on [0, ∞). */
export function probeTrack(sequence: SequenceId): Track {
  const unbounded = sequence === 'escape' || sequence === 'flat';
  return unbounded ? { min: 0, max: LAST_TERM, step: 0.5 } : { min: 0, max: 1, step: 0.01 };
}

export const convergenceParams = defineParams(
  {
    sequence: choice(SEQUENCE_IDS, 'power'),
    n: integer({ min: 1, max: LAST_TERM, initial: 12, logarithmic: true }),
    p: real({ min: 1, max: 4, step: 0.5, initial: 2 }),
    eps: real({ min: 0.01, max: 0.99, step: 0.01, initial: 0.1 }),
    x: point({ min: 0, max: LAST_TERM, initial: '0.9' }),
    alpha: real({ min: -1, max: 2, step: 0.25, initial: 0.5 }),
    beta: real({ min: 0, max: 2, step: 0.25, initial: 1 }),
    expr: freeText('n*x*exp(-n*x)'),
    limit: freeText('0'),
    /** The map's question: on a domain of finite measure or not, does `from` imply `to`? */
    finite: flag(true),
    from: choice(MODES, 'pointwise'),
    to: choice(MODES, 'uniform'),
  },
  ({ sequence, x, from, to }) => {
    const last = String(probeTrack(sequence).max);
    const side = compareConstants(constant(x), constant(last));
    return {
      ...((side === null || side > 0) && { x: last }),
      ...(from === to && { to: MODES.find((mode) => mode !== from) }),
    };
  },
);

export type ConvergenceParams = ParamsOf<typeof convergenceParams>;
