import { defineParams, type ParamsOf } from '@/lib/params/define';
import { flag, integer, nullable, point, real } from '@/lib/params/fields';
import { stepBy } from '@/lib/params/track';
import type { Range } from '@/lib/plot/figure';

import { NARROWEST_WINDOW } from './rows-figure';

export const MAX_LEVEL = 12;

const windowEnd = { min: 0, max: 1, step: 1e-9 };

export const measure = defineParams(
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
  ({ x0, x1 }, patch) => ({
    ...(x1 - x0 < NARROWEST_WINDOW - 2 * windowEnd.step && { x0: 0, x1: 1 }),
    ...('probePoint' in patch && !('image' in patch) && { image: null }),
  }),
);

export type MeasureParams = ParamsOf<typeof measure>;

export function windowParams([from, to]: Range): Pick<MeasureParams, 'x0' | 'x1'> {
  return { x0: stepBy(windowEnd, from, 0), x1: stepBy(windowEnd, to, 0) };
}
