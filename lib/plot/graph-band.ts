import type { Enclosure } from '@/lib/expr/enclose';
import { isBounded } from '@/lib/math/interval';

/** A column in which the graph turns too often to be followed: its extreme samples and its bounds. */
export interface Swing {
  column: number;
  least: number;
  most: number;
  range: Enclosure;
}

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

/**
 * Needs the swings from left to right. One column's samples miss its peaks by chance, and its bounds
 * may be loose. So it reaches as far as the samples around it do, within its own bounds.
 */
export function bandOf(swings: Swing[], columns: number, tolerance: number): Band | null {
  if (swings.length === 0) return null;
  const lower = new Float64Array(columns).fill(NaN);
  const upper = lower.slice();
  swings.forEach(({ column, least, most, range }, i) => {
    for (let side = -1; side <= 1; side += 2) {
      for (let k = side; k * side <= REACH; k += side) {
        const other = swings[i + k];
        if (other?.column !== column + k || (range.continuous && !other.range.continuous)) break;
        if (other.least < least) least = other.least;
        if (other.most > most) most = other.most;
      }
    }
    lower[column] = least < range.lo + CLOSE * tolerance ? range.lo : least;
    upper[column] = most > range.hi - CLOSE * tolerance ? range.hi : most;
  });
  return { lower, upper, bounded: swings.every(({ range }) => isBounded(range)) };
}

export function isBanded(band: Band | null, column: number): boolean {
  return band !== null && band.lower[column] <= band.upper[column];
}
