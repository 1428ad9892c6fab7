import type { Enclosure } from '@/lib/expr/enclose';
import { type Interval, isBounded } from '@/lib/math/interval';

import type { Point } from './viewport';

/** A column in which the graph turns too often to be followed: its extreme samples and its bounds. */
export interface Swing {
  least: number;
  most: number;
  range: Enclosure;
}

/** By column, with null where the graph can be followed. */
export type Swings = (Swing | null)[];

/** Heights by column; NaN outside the band. */
export interface Band {
  lower: Float64Array;
  upper: Float64Array;
  bounded: boolean;
}

/** In columns: about half the width of a stroke. */
const REACH = 2;
/** In tolerances: about a point. */
const CLOSE = 3;

/** Whether a swing's bounds hint at a jump or a spike that the swings beside it lack. */
export function standsOut({ lo, hi, continuous }: Enclosure, beside: Swing[]): boolean {
  return beside.every(
    ({ range }) => (range.continuous && !continuous) || hi - lo > 1.1 * (range.hi - range.lo),
  );
}

/**
 * One column's samples miss its peaks by chance, and its bounds may be loose. So a continuous one
 * reaches as far as the samples around it do, within its own bounds.
 */
function reachOf(
  swings: Swings,
  column: number,
  { least, most, range }: Swing,
  slack: number,
): Interval {
  if (!range.continuous) {
    return range.hi - range.lo < 1.25 * (most - least) ? range : { lo: least, hi: most };
  }
  for (let side = -1; side <= 1; side += 2) {
    for (let k = 1; k <= REACH; k++) {
      const other = swings[column + side * k];
      if (!other?.range.continuous) break;
      if (other.least < least) least = other.least;
      if (other.most > most) most = other.most;
    }
  }
  return {
    lo: least < range.lo + slack ? range.lo : least,
    hi: most > range.hi - slack ? range.hi : most,
  };
}

/** The band over columns that end at `xs`. It takes in the points found by a closer look, given from left to right. */
export function bandOf(
  swings: Swings,
  xs: Float64Array,
  found: Point[],
  tolerance: number,
): Band | null {
  if (!swings.some(Boolean)) return null;
  const lower = new Float64Array(swings.length).fill(NaN);
  const upper = lower.slice();
  swings.forEach((swing, column) => {
    if (!swing) return;
    const { lo, hi } = reachOf(swings, column, swing, CLOSE * tolerance);
    lower[column] = lo;
    upper[column] = hi;
  });
  let column = 0;
  for (const { x, y } of found) {
    while (x >= xs[column + 1]) column++;
    if (y < lower[column]) lower[column] = y;
    if (y > upper[column]) upper[column] = y;
  }
  const bounded = swings.every((swing) => !swing || isBounded(swing.range));
  return { lower, upper, bounded };
}

export function isBanded(band: Band | null, column: number): boolean {
  return band !== null && band.lower[column] <= band.upper[column];
}
