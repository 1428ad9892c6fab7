import { constant } from '@/lib/expr/constant';
import { defineParams, type ParamsOf } from '@/lib/params/define';
import { flag, integer, nullable, point, real } from '@/lib/params/fields';
import { stepBy } from '@/lib/params/track';
import type { Range } from '@/lib/plot/figure';

import { NARROWEST_WINDOW } from './rows-figure';

export const MAX_LEVEL = 12;

const windowEnd = { min: 0, max: 1, step: 1e-9 };

export const measureParams = defineParams(
  {
    level: integer({ min: 0, max: MAX_LEVEL, initial: 5 }),
    fat: flag(false),
    r: real({ min: 0.1, max: 0.9, step: 0.01, initial: 0.5 }),
    probePoint: point({ min: 0, max: 1, initial: '1/4' }),
    /** Runs the map backwards: while it is set, the probe is a point with this image. */
    image: nullable(point({ min: 0, max: 1, initial: '1/3' }), null),
    x0: real({ ...windowEnd, initial: 0 }),
    x1: real({ ...windowEnd, initial: 1 }),
  },
  ({ probePoint, x0, x1 }, patch) => {
    const forwards = 'probePoint' in patch && !patch.image;
    const x = constant(probePoint).approx;
    // A probe that may have left the window takes the view back to all of [0,1].
    const lost = !('x0' in patch || 'x1' in patch) && (forwards ? x < x0 || x > x1 : !!patch.image);
    const narrow = x1 - x0 < NARROWEST_WINDOW - 2 * windowEnd.step;
    return { ...((lost || narrow) && { x0: 0, x1: 1 }), ...(forwards && { image: null }) };
  },
);

export type MeasureParams = ParamsOf<typeof measureParams>;

export function windowParams([from, to]: Range): Pick<MeasureParams, 'x0' | 'x1'> {
  return { x0: stepBy(windowEnd, from, 0), x1: stepBy(windowEnd, to, 0) };
}
