import { enclose, type Enclosure, taylor } from '@/lib/expr/enclose';
import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import type { Pace } from '@/lib/integration/pace';
import { magnitude, midpoint, point } from '@/lib/math/interval';

import { type Band, bandOf, standsOut, type Swings } from './graph-band';
import type { Point } from './viewport';

/** Samples at the ends of equal columns, and the height below which a difference does not show. */
export interface Grid {
  expr: Expr;
  xs: Float64Array;
  ys: Float64Array;
  tolerance: number;
  pace: Pace;
}

/** A part of a column that the chord between its ends is not yet proven to stand for. */
export interface Piece {
  column: number;
  left: Point;
  right: Point;
  range: Enclosure;
}

export interface Trace {
  /** Points between the samples, from left to right. A NaN height breaks the line. */
  extra: Point[];
  /** Where the graph oscillates within a column. */
  band: Band | null;
  /** The pieces that may still hold a hole, a jump or a pole, from left to right. */
  suspects: Piece[];
  /** 1 for each sample that is proven undefined. */
  missing: Uint8Array;
}

const SUBSAMPLES = 24;
const TURNS_OF_A_BAND = 3;
const MAX_HALVINGS = 44;
/** The search follows this many pieces of a column, so that loose bounds cannot multiply the work. */
const FOLLOWED = 2;
/** Bounds on a piece and on its second derivative, in interval evaluations. */
const PIECE_COST = 4;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

const slackAt = (y: number, tolerance: number): number => tolerance + 1e-6 * Math.abs(y);

/** The height at x; NaN if it is undefined, or if rounding has visibly moved it. */
export function reliableHeight(expr: Expr, x: number, tolerance: number): number {
  const range = enclose(expr, point(x));
  const y = midpoint(range);
  return range.continuous && range.hi - range.lo <= slackAt(y, tolerance) ? y : NaN;
}

/** The chords of a smooth graph stay within a column of it if it is monotone, and within |f″|h²/8. */
function followsChords({ expr, tolerance }: Grid, lo: number, hi: number, h: number): boolean {
  const series = taylor(expr, { lo, hi }, 2);
  if (!series) return false;
  return series[1].lo >= 0 || series[1].hi <= 0 || (magnitude(series[2]) * h * h) / 4 <= tolerance;
}

function staysBetween(range: Enclosure, a: number, b: number, tolerance: number): boolean {
  const slack = slackAt(a, tolerance);
  return range.lo >= Math.min(a, b) - slack && range.hi <= Math.max(a, b) + slack;
}

/** Whether the chord between two points shows a continuous piece of the graph well enough. */
function isPlain(grid: Grid, left: Point, right: Point, range: Enclosure): boolean {
  return (
    staysBetween(range, left.y, right.y, grid.tolerance) ||
    followsChords(grid, left.x, right.x, right.x - left.x)
  );
}

/** Runs of columns from right to left, parted where the samples turn too sharply for `followsChords`. */
function smoothRuns({ ys, tolerance }: Grid): { i: number; j: number }[] {
  const runs = [];
  for (let j = ys.length - 1, i = j - 1; i >= 0; i--) {
    const before = ys[i] - ys[i - 1];
    const after = ys[i + 1] - ys[i];
    if (i === 0 || (before * after < 0 && Math.abs(after - before) > 8 * tolerance)) {
      runs.push({ i, j });
      j = i;
    }
  }
  return runs;
}

/** Clears long runs of columns at once, so that a smooth graph costs only a few enclosures. */
function* doubtfulColumns(grid: Grid, missing: Uint8Array): Generator<undefined, Piece[], void> {
  const { expr, xs, ys, tolerance, pace } = grid;
  const found: Piece[] = [];
  const runs = smoothRuns(grid);
  for (let run = runs.pop(); run; run = runs.pop()) {
    if (pace.spend(PIECE_COST)) yield;
    const { i, j } = run;
    const range = enclose(expr, { lo: xs[i], hi: xs[j] });
    if (range.continuous) {
      // Samples inside a single column cost less than its derivatives, and often make them needless.
      const clear =
        j === i + 1
          ? staysBetween(range, ys[i], ys[i], tolerance)
          : followsChords(grid, xs[i], xs[j], xs[1] - xs[0]);
      if (clear) continue;
    }
    if (range.defined === 'nowhere') missing.fill(1, i, j + 1);
    else if (j > i + 1) runs.push({ i: (i + j) >> 1, j }, { i, j: (i + j) >> 1 });
    else {
      found.push({ column: i, left: { x: xs[i], y: ys[i] }, right: { x: xs[j], y: ys[j] }, range });
    }
  }
  return found;
}

function countTurns(heights: Float64Array, tolerance: number): number {
  let turns = -1;
  let direction = 0;
  for (let k = 1; k < SUBSAMPLES; k++) {
    const y = heights[k];
    const rise = y - heights[k - 1];
    const way = rise < 0 ? -1 : 1;
    if (way !== direction && way * rise > slackAt(y, tolerance)) {
      direction = way;
      turns++;
    }
  }
  return turns;
}

/**
 * Samples inside each column, at uneven steps that avoid aliasing. One in which the graph turns
 * several times is a swing, and needs no closer look unless it may hold a hole, a jump or a spike.
 * With fewer turns it gives the line its peaks, since the halvings could not reach hundreds.
 */
function* findTurns(
  grid: Grid,
  pieces: Piece[],
): Generator<undefined, { swings: Swings; peaks: Point[]; rest: Piece[] }, void> {
  const { expr, tolerance, pace } = grid;
  const inner = new Float64Array(SUBSAMPLES);
  const swings: Swings = new Array(grid.xs.length - 1).fill(null);
  const peaks: Point[] = [];
  const isOpen = ({ column, left, right, range }: Piece): boolean => {
    const step = (right.x - left.x) / SUBSAMPLES;
    for (let k = 1; k <= SUBSAMPLES; k++) {
      inner[k - 1] = left.x + step * (k - (((k * k + column) * GOLDEN) % 1));
    }
    const heights = sample(expr, inner);
    const turns = countTurns(heights, tolerance);
    if (!range.continuous && turns < TURNS_OF_A_BAND) return true;
    if (turns < 1) return !isPlain(grid, left, right, range);
    let least = Infinity;
    let most = -Infinity;
    for (let k = 0; k < SUBSAMPLES; k++) {
      if (heights[k] < least) least = heights[k];
      if (heights[k] > most) most = heights[k];
    }
    const placeOf = (y: number): number => inner[heights.indexOf(y)];
    const isNoise = (y: number): boolean =>
      Number.isNaN(reliableHeight(expr, placeOf(y), tolerance));
    // Cancellation makes samples jitter, and bounds far looser still.
    if (range.hi - range.lo > 4 * (most - least) && (isNoise(least) || isNoise(most))) return true;
    // A band goes on with a turn less, or it would alternate with strokes and leave hairlines.
    if (turns >= (swings[column - 1] ? TURNS_OF_A_BAND - 1 : TURNS_OF_A_BAND)) {
      swings[column] = { least, most, range };
      return range.defined === 'maybe';
    }
    const low = Math.min(left.y, right.y, least);
    const high = Math.max(left.y, right.y, most);
    if (low === least) peaks.push({ x: placeOf(low), y: low });
    if (high === most) peaks.push({ x: placeOf(high), y: high });
    return !staysBetween(range, low, high, tolerance);
  };
  const open: boolean[] = [];
  for (const piece of pieces) {
    open.push(isOpen(piece));
    if (pace.spend(PIECE_COST)) yield;
  }
  const rest = pieces.filter(({ column, range }, i) => {
    if (!swings[column]) return open[i];
    const beside = [swings[column - 1], swings[column + 1]].filter((swing) => !!swing);
    // A jump or a spike passes for two turns, so one column makes no band.
    if (beside.length === 0) swings[column] = null;
    return open[i] || standsOut(range, beside);
  });
  return { swings, peaks, rest };
}

const reach = ({ left, right }: Piece): number => Math.abs(left.y) + Math.abs(right.y);

function worstFirst(p: Piece, q: Piece): number {
  return (
    Number(p.range.continuous) - Number(q.range.continuous) ||
    q.range.hi - q.range.lo - (p.range.hi - p.range.lo) ||
    Number(Number.isNaN(reach(q))) - Number(Number.isNaN(reach(p))) ||
    reach(q) - reach(p)
  );
}

/** Halves the worst pieces of every column in turn, until they are settled or `budget` halvings are spent. */
function* narrowDown(
  grid: Grid,
  pieces: Piece[],
  budget: number,
): Generator<undefined, Pick<Trace, 'extra' | 'suspects'>, void> {
  const { expr, tolerance } = grid;
  const extra: Point[] = [];
  const dropped: Piece[] = [];

  const unsettled = (column: number, left: Point, right: Point): Piece[] => {
    const range = enclose(expr, { lo: left.x, hi: right.x });
    const settled = range.continuous
      ? isPlain(grid, left, right, range)
      : range.defined === 'nowhere';
    return settled ? [] : [{ column, left, right, range }];
  };

  const halve = (piece: Piece): Piece[] => {
    const { column, left, right } = piece;
    const x = (left.x + right.x) / 2;
    if (x === left.x || x === right.x) {
      dropped.push(piece);
      return [];
    }
    const middle = { x, y: reliableHeight(expr, x, tolerance) };
    extra.push(middle);
    return [...unsettled(column, left, middle), ...unsettled(column, middle, right)];
  };

  let open = pieces.map((piece) => [piece]);
  for (let depth = 0; depth < MAX_HALVINGS && extra.length + open.length <= budget; depth++) {
    const next: Piece[][] = [];
    for (const group of open) {
      const halves = group.flatMap(halve).sort(worstFirst);
      dropped.push(...halves.splice(FOLLOWED));
      if (halves.length > 0) next.push(halves);
      if (grid.pace.spend(2 * PIECE_COST * group.length)) yield;
    }
    open = next;
  }
  const suspects = [...dropped, ...open.flat()].filter(({ range }) => !range.continuous);
  return { extra, suspects: suspects.sort((p, q) => p.left.x - q.left.x) };
}

/**
 * Loose bounds alone must not cut a line. But halfway across a jump or a pole, the graph is at least
 * half the chord's rise away from the chord.
 */
function breaksIn({ expr, tolerance }: Grid, suspects: Piece[]): Point[] {
  const middles = Float64Array.from(suspects, ({ left, right }) => (left.x + right.x) / 2);
  const heights = sample(expr, middles);
  return suspects
    .filter(({ left, right }, i) => {
      const away = Math.abs(heights[i] - (left.y + right.y) / 2);
      return !(away <= Math.max(0.3 * Math.abs(right.y - left.y), tolerance / 2));
    })
    .map(({ left }) => ({ x: left.x, y: NaN }));
}

/** Finds what joining the samples would get wrong. It blanks the samples that cannot be trusted. */
export function* trace(grid: Grid, budget: number): Generator<undefined, Trace, void> {
  const { expr, xs, ys, tolerance } = grid;
  const missing = new Uint8Array(xs.length);
  const doubtful = yield* doubtfulColumns(grid, missing);
  const recheck = (i: number): number => {
    ys[i] = reliableHeight(expr, xs[i], tolerance);
    if (Number.isNaN(ys[i]) && enclose(expr, point(xs[i])).defined === 'nowhere') missing[i] = 1;
    return ys[i];
  };
  for (const { column, left, right, range } of doubtful) {
    if (!range.continuous) [left.y, right.y] = [recheck(column), recheck(column + 1)];
    if (grid.pace.spend(2)) yield;
  }
  const { swings, peaks, rest } = yield* findTurns(grid, doubtful);
  const { extra, suspects } = yield* narrowDown(grid, rest, budget);
  extra.push(...peaks, ...breaksIn(grid, suspects));
  extra.sort((p, q) => p.x - q.x || Number(Number.isNaN(p.y)) - Number(Number.isNaN(q.y)));
  return { extra, band: bandOf(swings, xs, extra, tolerance), suspects, missing };
}
