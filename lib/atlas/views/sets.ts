import Fraction from 'fraction.js';

import { fatCantor } from '@/lib/math/cantor';
import { cornersOver } from '@/lib/math/ends';
import { integers } from '@/lib/math/numbers';

import { mark, type Mark } from './chart';
import { THICKNESS } from './rows';

/** The fat Cantor set of measure 1/2, whose level n takes gaps of 4⁻ⁿ. */
export const halfFatCantor = fatCantor(new Fraction(1, 2));

/** Bands from each interval of the first row to its image in the second. */
export function ribbons(from: readonly number[], to: readonly number[]): Mark {
  const lefts = integers(0, from.length / 2 - 1).map((i) => 2 * i);
  const xs = lefts.flatMap((i) => [from[i], from[i + 1], to[i + 1], to[i], NaN]);
  return mark((view) => {
    const inset = (THICKNESS.closed / 2) * ((view.y[1] - view.y[0]) / view.height);
    const ys = lefts.flatMap(() => [-inset, -inset, inset - 1, inset - 1, NaN]);
    return [{ kind: 'polygons', xs, ys, color: 's1' }];
  });
}

/** Cuts gaps out of a row, wide enough to see however short they are. */
export function cuts(gaps: readonly number[], row: number): Mark {
  const corners = cornersOver(gaps, -row - 0.35, 0.35 - row);
  return mark([{ kind: 'rects', corners, color: 'surface', opacity: 1, minWidth: 0.75 }]);
}
