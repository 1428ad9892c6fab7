import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import { Pace } from '@/lib/integration/pace';
import { linspace } from '@/lib/math/numbers';

import type { Range } from './figure';
import { isBanded } from './graph-band';
import { framed, roundingNoise, TALLEST, usualRange, wholeRange } from './graph-heights';
import { type Marks, marksOf } from './graph-marks';
import { type Grid, type Trace, trace } from './graph-trace';
import { span } from './viewport';

/** All that is known of a graph over one window, before it has a colour. */
export interface Outline extends Marks, Pick<Trace, 'band'> {
  columnEnds: Float64Array;
  incomplete: boolean;
  line: { xs: Float64Array; ys: Float64Array };
  /** Heights that show the graph well. A pole does not stretch them. */
  y: Range;
  /** How many of the sampled points, and of the holes found between them, are proven undefined. */
  undefinedPoints: number;
}

/** A difference shows once it is this share of the graph's height: about a pixel. */
const VISIBLE = 1 / 600;
const UNDERFLOW = 1e-290;

function merged({ xs, ys }: Grid, { extra, band }: Trace): Outline['line'] {
  const size = 2 * xs.length + extra.length;
  const line = { xs: new Float64Array(size), ys: new Float64Array(size) };
  let length = 0;
  const add = (x: number, y: number): void => {
    line.xs[length] = x;
    line.ys[length++] = y;
  };
  for (let i = 0, k = 0; i < xs.length; i++) {
    add(xs[i], ys[i]);
    const banded = isBanded(band, i);
    if (banded) add(xs[i], NaN);
    for (; k < extra.length && extra[k].x < xs[i + 1]; k++) {
      if (!banded) add(extra[k].x, extra[k].y);
    }
  }
  return { xs: line.xs.subarray(0, length), ys: line.ys.subarray(0, length) };
}

/** Whether overflow or rounding leaves a whole column empty, though f may be defined there. */
function losesColumn({ ys }: Grid, { band, missing }: Trace): boolean {
  const lost = (i: number): boolean => !(Math.abs(ys[i]) <= TALLEST) && !missing[i];
  for (let i = 0; i < ys.length - 1; i++) {
    if (lost(i) && lost(i + 1) && !isBanded(band, i)) return true;
  }
  return false;
}

export function* outline(
  expr: Expr,
  from: number,
  to: number,
  columns: number,
  budget: number,
): Generator<undefined, Outline, void> {
  const xs = linspace(from, to, columns);
  const ys = sample(expr, xs);
  const noise = roundingNoise(expr, [from, to]);
  const usual = usualRange(ys);
  // Samples that all underflow give no scale, and a spike between them may be of any height.
  const blank = Math.max(-usual[0], usual[1], noise) < UNDERFLOW;
  const scale = blank ? UNDERFLOW : span(framed(usual, noise / VISIBLE));
  const tolerance = Math.max(scale * VISIBLE, 4 * noise);
  const grid = { expr, xs, ys, tolerance, pace: new Pace(expr) };
  const found = yield* trace(grid, budget);
  const { band, missing } = found;
  const marks = yield* marksOf(grid, found.suspects);
  const line = merged(grid, found);

  const drawn = [line.ys, marks.filled.map(({ y }) => y)];
  if (band) drawn.push(band.lower, band.upper);
  const soars = marks.soars || band?.bounded === false;
  const unsampled = marks.holes.filter(
    (x) => !missing[Math.round(((x - from) / (to - from)) * columns)],
  );
  return {
    ...marks,
    band,
    line,
    columnEnds: xs,
    incomplete: losesColumn(grid, found),
    y: framed(soars ? usual : wholeRange(...drawn), noise / VISIBLE),
    undefinedPoints: missing.reduce((count, flag) => count + flag, unsampled.length),
  };
}
