import { graphText } from '@/lib/content/expr';
import { programOf } from '@/lib/expr/program';
import { approximate, type Real } from '@/lib/expr/real';
import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import { Pace } from '@/lib/integration/pace';
import { memoise } from '@/lib/math/memoise';
import { clamp, linspace } from '@/lib/math/numbers';
import { finish, Job } from '@/lib/math/task';

import type { Ink, Layer, LegendItem, Range, View } from './figure';
import { isBanded } from './graph-band';
import { framed, roundingNoise, TALLEST, usualRange, wholeRange } from './graph-heights';
import { type Marks, marksOf } from './graph-marks';
import { type Grid, type Trace, trace } from './graph-trace';
import { span } from './viewport';

interface GraphStyle {
  color?: Ink;
  width?: number;
  dashed?: boolean;
  /** Draws only this closed interval. */
  domain?: readonly [Real, Real];
}

interface Graph {
  layers: Layer[];
  /** Heights that show the graph, with headroom. A pole does not stretch them, nor does rounding. */
  y: Range;
  /** How many of the sampled points, and of the holes found between them, are proven undefined. */
  undefinedPoints: number;
  /** Explains the band and each gap, where there are any. */
  legend: LegendItem[];
}

interface Outline extends Marks, Pick<Trace, 'band'>, Pick<Graph, 'y' | 'undefinedPoints'> {
  columnEnds: Float64Array;
  incomplete: boolean;
  line: { xs: Float64Array; ys: Float64Array };
}

const HALVINGS = { resting: 1200, moving: 300 };
const MOVING_COLUMNS = 250;
const FEWEST_COLUMNS = 200;
const DRAFT_COLUMNS = 64;
/** A longer expression gets fewer columns and halvings, so that typing it stays responsive. */
const AFFORDABLE_STEPS = 16;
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

function* outline(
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

/** Dragging a slider redraws a figure whose graph has not changed. */
const workOn = memoise(
  8,
  (expr: Expr) => ({
    drawn: false,
    job: memoise(
      5,
      (from: number, to: number, columns: number, budget: number) =>
        new Job(outline(expr, from, to, columns, budget)),
    ),
  }),
  (expr) => expr,
);

interface Asked extends Pick<View, 'x' | 'columns' | 'moving' | 'attempt'> {
  /**
   * A window around `x` that nearby views share. Its graph, with its own heights and counts, stands
   * in while theirs are under way.
   */
  around?: Range;
}

/**
 * While a slow outline is under way, a rough one stands in for a newly typed expression. One that
 * has been drawn before keeps the detail that it has during a gesture.
 */
function outlineNow(expr: Expr, { x, around = x, columns, moving, attempt }: Asked): Outline {
  const work = workOn(expr);
  const effort = Math.min(1, AFFORDABLE_STEPS / programOf(expr).length);
  const jobFor = ([from, to]: Range, most: number, halvings: number): Job<Outline> =>
    work.job(from, to, clamp(Math.round(effort * most), FEWEST_COLUMNS, most), effort * halvings);
  if (!moving) {
    const job = jobFor(x, columns, HALVINGS.resting);
    const full = attempt ? attempt(job) : finish(job.rest());
    work.drawn ||= full !== undefined;
    if (full) return full;
    if (!work.drawn) return finish(work.job(...x, Math.ceil(effort * DRAFT_COLUMNS), 0).rest());
  }
  const coarse = jobFor(moving ? x : around, Math.min(columns, MOVING_COLUMNS), HALVINGS.moving);
  return finish(coarse.rest());
}

/**
 * The graph of an expression. Interval bounds show where joining samples could mislead, and there
 * it looks closer: no line crosses a pole or a jump, a hole is hollow, a narrow spike is
 * drawn, and oscillation finer than a column becomes a pale band.
 */
export function graphOf(
  expr: Expr,
  view: Asked,
  { color = 's1', width = 2, dashed, domain }: GraphStyle = {},
): Graph {
  const from = Math.max(view.x[0], domain ? approximate(domain[0]) : -Infinity);
  const to = Math.min(view.x[1], domain ? approximate(domain[1]) : Infinity);
  if (!(from < to)) return { layers: [], y: [-1, 1], undefinedPoints: 0, legend: [] };
  const { band, line, columnEnds, incomplete, hollow, filled, y, undefinedPoints } = outlineNow(
    expr,
    {
      ...view,
      x: [from, to],
    },
  );

  const layers: Layer[] = [];
  const legend: LegendItem[] = [];
  if (band) {
    const { lower, upper } = band;
    layers.push({
      kind: 'band',
      xs: columnEnds,
      lower,
      upper,
      color,
      opacity: 0.35,
      minHeight: width,
    });
    legend.push({ mark: 'area', color, label: graphText.band });
  }
  layers.push({ kind: 'line', ...line, color, width, dashed });
  for (const dots of [hollow, filled].filter(({ length }) => length > 0)) {
    const [xs, ys] = [dots.map((dot) => dot.x), dots.map((dot) => dot.y)];
    layers.push({ kind: 'dots', xs, ys, color, radius: 3.25, hollow: dots === hollow });
  }
  if (undefinedPoints > 0) {
    const mark = hollow.length > 0 && filled.length === 0 ? 'hollow' : 'none';
    legend.push({ mark, color, label: graphText.undefinedPoints(undefinedPoints) });
  }
  if (incomplete) legend.push({ mark: 'none', color, label: graphText.incomplete });
  return { layers, y, undefinedPoints, legend };
}
