import { memoise } from '@/lib/math/memoise';
import type { Range } from '@/lib/plot/figure';

import { amplitudeFrom, termsWithin, type Series } from './series';

/** Positions are whole multiples of 1/UNIT, and 2·UNIT·21 < 2⁵³, so their phases are exact. */
const UNIT = 2 ** 47;
const PERIOD = 2 * UNIT;
const RADIANS = Math.PI / UNIT;

/** `cells` cells of `step` units each, from `start`. */
interface Grid {
  start: number;
  step: number;
  cells: number;
}

/** Covers a window inside [−32, 32], overshooting by at most one unit a cell. */
function gridOver([from, to]: Range, cells: number): Grid {
  const start = Math.floor(from * UNIT);
  return { start, step: Math.ceil((Math.ceil(to * UNIT) - start) / cells), cells };
}

function positions({ start, step, cells }: Grid): Float64Array {
  const xs = new Float64Array(cells + 1);
  for (let i = 0; i <= cells; i++) xs[i] = (start + i * step) / UNIT;
  return xs;
}

/** bⁿ·units modulo one period. */
function phaseOf(units: number, b: number, n: number): number {
  let phase = ((units % PERIOD) + PERIOD) % PERIOD;
  for (let i = 0; i < n; i++) phase = (phase * b) % PERIOD;
  return phase;
}

/**
 * What a turn may add to a wave's error, as a share of its amplitude: 1e-15 for the angle, 7e-16
 * for its sine and cosine, and 3e-16 for the product. Their sum is doubled here.
 */
const DRIFT = 4e-15;

/** A term at the start of a grid: the x of a vector that turns through one angle in every cell. */
interface Wave {
  /** In units, like `advance`, which a cell adds to it. */
  phase: number;
  advance: number;
  x: number;
  y: number;
  /** Of the angle. */
  cos: number;
  sin: number;
}

function waveOf({ a, b }: Series, grid: Grid, n: number): Wave {
  const phase = phaseOf(grid.start, b, n);
  const advance = phaseOf(grid.step, b, n);
  return {
    phase,
    advance,
    x: a ** n * Math.cos(RADIANS * phase),
    y: a ** n * Math.sin(RADIANS * phase),
    cos: Math.cos(RADIANS * advance),
    sin: Math.sin(RADIANS * advance),
  };
}

function addWave(sums: Float64Array, { x, y, cos, sin }: Wave): void {
  for (let i = 0, count = sums.length; i < count; i++) {
    sums[i] += x;
    const next = x * cos - y * sin;
    y = x * sin + y * cos;
    x = next;
  }
}

/** The sum of the terms from ≤ n < to at every point of the grid, added to `sums`. */
function sumOver(
  series: Series,
  grid: Grid,
  from: number,
  to: number,
  sums = new Float64Array(grid.cells + 1),
): Float64Array {
  for (let n = from; n < to; n++) addWave(sums, waveOf(series, grid, n));
  return sums;
}

/** A function stays within w²·max|f″|/8 of its chord over a cell of width w. */
function chordError({ a, b }: Series, { step }: Grid, from: number, to: number): number {
  let error = 0;
  for (let n = from; n < to; n++) error += (a ** n * (RADIANS * step * b ** n) ** 2) / 8;
  return error;
}

/** Over column i, from xs[i] to xs[i + 1], the graph stays between lower[i] and upper[i]. */
export interface Band {
  xs: Float64Array;
  lower: Float64Array;
  upper: Float64Array;
}

/** A term with fewer half periods in a column is straight there, to 0.03% of its amplitude. */
const STRAIGHT = 1 / 64;

/** Under 40 terms are summed, with amplitudes that total 20 at most: they lose under 3e-13. */
const ROUNDING = 1e-12;

/** Allocating a long list in every frame costs as much as adding a few terms to it. */
const scratch = memoise(1, (length: number) => new Float64Array(length));

/**
 * A band that contains the graph, each column cut into `parts` cells. Only terms near a cell's own
 * scale are evaluated on every cell, so the cost hardly depends on N or on the zoom.
 */
export function enclosingBand(series: Series, window: Range, columns: number, parts: number): Band {
  const fine = gridOver(window, columns * parts);
  const coarse = { start: fine.start, step: fine.step * parts, cells: columns };
  const straight = termsWithin(series, coarse.step, STRAIGHT * UNIT);
  const gentle = termsWithin(series, fine.step, UNIT / 2);
  // The next term adds its exact range, if it passes less than a period in a cell.
  const wavy = gentle < termsWithin(series, fine.step, PERIOD - 1);

  const ends = sumOver(series, coarse, 0, straight);
  const sums = sumOver(series, fine, straight, gentle, scratch(fine.cells + 1).fill(0));
  const amplitude = series.a ** gentle;
  const { advance, cos, sin, ...wave } = waveOf(series, fine, gentle);
  let { phase, x, y } = wave;

  const pad =
    chordError(series, coarse, 0, straight) +
    chordError(series, fine, straight, gentle) +
    amplitudeFrom(series, wavy ? gentle + 1 : gentle) +
    DRIFT * (columns * amplitudeFrom(series, 0) + fine.cells * amplitudeFrom(series, straight)) +
    ROUNDING;
  const lower = new Float64Array(columns);
  const upper = new Float64Array(columns);
  for (let i = 0, cell = 0; i < columns; i++) {
    const start = ends[i];
    const rise = (ends[i + 1] - start) / parts;
    let left = start + sums[cell];
    let least = Infinity;
    let most = -Infinity;
    for (let j = 1; j <= parts; j++, cell++) {
      const right = start + j * rise + sums[cell + 1];
      let bottom = left < right ? left : right;
      let top = left < right ? right : left;
      if (wavy) {
        const end = phase + advance;
        const passesCrest = end >= PERIOD;
        const passesTrough = end >= (phase <= UNIT ? UNIT : UNIT + PERIOD);
        const next = x * cos - y * sin;
        bottom += passesTrough ? -amplitude : x < next ? x : next;
        top += passesCrest ? amplitude : x < next ? next : x;
        phase = passesCrest ? end - PERIOD : end;
        y = x * sin + y * cos;
        x = next;
      }
      if (bottom < least) least = bottom;
      if (top > most) most = top;
      left = right;
    }
    lower[i] = least - pad;
    upper[i] = most + pad;
  }
  return { xs: positions(coarse), lower, upper };
}

/** A partial sum (N finite) at the ends of `cells` equal cells, for drawing as a line. */
export function curveOf(
  series: Series,
  window: Range,
  cells: number,
): { xs: Float64Array; ys: Float64Array } {
  const grid = gridOver(window, cells);
  return { xs: positions(grid), ys: sumOver(series, grid, 0, series.N) };
}
