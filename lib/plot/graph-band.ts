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
}

export interface Bands {
  /** Where the graph is continuous, and so passes through every height between its extremes. */
  solid: Band | null;
  /** Where it may leap over some. */
  broken: Band | null;
  /** Whether the broken band has a column to itself. */
  brokenShows: boolean;
  bounded: boolean;
}

/** In columns: about half the width of a stroke. */
const REACH = 2;
/** In tolerances: about a point. */
const CLOSE = 3;

/**
 * One column's samples miss its peaks by chance, and its bounds may be loose. So it reaches as far
 * as the samples around it do, within its own bounds.
 */
function evened(swings: Swing[], slack: number): Swing[] {
  return swings.map(({ column, least, most, range }, i) => {
    for (let side = -1; side <= 1; side += 2) {
      for (let k = side; k * side <= REACH; k += side) {
        const other = swings[i + k];
        if (other?.column !== column + k || other.range.continuous !== range.continuous) break;
        if (other.least < least) least = other.least;
        if (other.most > most) most = other.most;
      }
    }
    if (least < range.lo + slack) least = range.lo;
    if (most > range.hi - slack) most = range.hi;
    return { column, least, most, range };
  });
}

/**
 * The part of a swing to ink. At a lone break, as sin(1/x) has at 0, that is what the stroke of a
 * continuous column beside it would cover.
 */
function inked(swing: Swing, i: number, swings: Swing[]): Swing | null {
  if (swing.range.continuous) return swing;
  for (const side of [-1, 1]) {
    const beside = swings[i + side];
    if (beside?.column !== swing.column + side || !beside.range.continuous) continue;
    const least = Math.max(swing.range.lo, beside.least);
    const most = Math.min(swing.range.hi, beside.most);
    if (least <= most) return { ...swing, least, most };
  }
  return null;
}

function joined(swings: Swing[], columns: number): Band | null {
  if (swings.length === 0) return null;
  const lower = new Float64Array(columns).fill(NaN);
  const upper = lower.slice();
  for (const { column, least, most } of swings) {
    lower[column] = least;
    upper[column] = most;
  }
  return { lower, upper };
}

/** Needs the swings from left to right. */
export function bandsOf(found: Swing[], columns: number, tolerance: number): Bands {
  const swings = evened(found, CLOSE * tolerance);
  const solid = swings.map(inked).filter((swing) => swing !== null);
  const broken = swings.filter(({ range }) => !range.continuous);
  return {
    solid: joined(solid, columns),
    broken: joined(broken, columns),
    brokenShows: solid.length < swings.length,
    bounded: swings.every(({ range }) => isBounded(range)),
  };
}

const holds = (band: Band | null, i: number): boolean =>
  band !== null && band.lower[i] <= band.upper[i];

export function isBanded({ solid, broken }: Bands, column: number): boolean {
  return holds(solid, column) || holds(broken, column);
}
