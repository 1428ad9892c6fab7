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

/** Adds the terms from ≤ n < to at every point of the grid. */
function addTerms(
  sums: Float64Array,
  { a, b }: Series,
  grid: Grid,
  from: number,
  to: number,
): void {
  const { cos } = Math;
  const { cells } = grid;
  for (let n = from; n < to; n++) {
    const amplitude = a ** n;
    const advance = phaseOf(grid.step, b, n);
    let phase = phaseOf(grid.start, b, n);
    for (let i = 0; i <= cells; i++) {
      sums[i] += amplitude * cos(RADIANS * phase);
      phase += advance;
      if (phase >= PERIOD) phase -= PERIOD;
    }
  }
}

/** A function stays within w²·max|f″|/8 of its chord over a cell of width w. */
function chordError({ a, b }: Series, { step }: Grid, from: number, to: number): number {
  let error = 0;
  for (let n = from; n < to; n++) error += (a ** n * (RADIANS * step * b ** n) ** 2) / 8;
  return error;
}

/** Adds to each cell the exact range of term n, which must pass less than a period in a cell. */
function addRange(
  low: Float64Array,
  high: Float64Array,
  series: Series,
  grid: Grid,
  n: number,
): void {
  const { cos } = Math;
  const { cells } = grid;
  const amplitude = series.a ** n;
  const advance = phaseOf(grid.step, series.b, n);
  let phase = phaseOf(grid.start, series.b, n);
  let left = amplitude * cos(RADIANS * phase);
  for (let i = 0; i < cells; i++) {
    const end = phase + advance;
    const passesCrest = end >= PERIOD;
    const passesTrough = end >= (phase <= UNIT ? UNIT : UNIT + PERIOD);
    phase = passesCrest ? end - PERIOD : end;
    const right = amplitude * cos(RADIANS * phase);
    low[i] += passesTrough ? -amplitude : left < right ? left : right;
    high[i] += passesCrest ? amplitude : left < right ? right : left;
    left = right;
  }
}

/** Cuts each cell into `parts`, along its chord. */
function interpolated(ends: Float64Array, parts: number): Float64Array {
  const cells = ends.length - 1;
  const values = new Float64Array(cells * parts + 1);
  for (let i = 0, at = 0; i < cells; i++) {
    const left = ends[i];
    const rise = (ends[i + 1] - left) / parts;
    for (let j = 0; j < parts; j++) values[at++] = left + j * rise;
  }
  values[cells * parts] = ends[cells];
  return values;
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

/**
 * A band that contains the graph, each column cut into `parts` cells. Only terms near a cell's own
 * scale are evaluated on every cell, so the cost hardly depends on N or on the zoom.
 */
export function enclosingBand(series: Series, window: Range, columns: number, parts: number): Band {
  const fine = gridOver(window, columns * parts);
  const coarse = { start: fine.start, step: fine.step * parts, cells: columns };
  const straight = termsWithin(series, coarse.step, STRAIGHT * UNIT);
  const gentle = termsWithin(series, fine.step, UNIT / 2);
  const wavy = termsWithin(series, fine.step, PERIOD - 1);

  const ends = new Float64Array(columns + 1);
  addTerms(ends, series, coarse, 0, straight);
  const sums = interpolated(ends, parts);
  addTerms(sums, series, fine, straight, gentle);

  const { cells } = fine;
  const low = new Float64Array(cells);
  const high = new Float64Array(cells);
  for (let i = 0; i < cells; i++) {
    const left = sums[i];
    const right = sums[i + 1];
    low[i] = left < right ? left : right;
    high[i] = left < right ? right : left;
  }
  for (let n = gentle; n < wavy; n++) addRange(low, high, series, fine, n);

  const pad =
    chordError(series, coarse, 0, straight) +
    chordError(series, fine, straight, gentle) +
    amplitudeFrom(series, wavy) +
    ROUNDING;
  const lower = new Float64Array(columns);
  const upper = new Float64Array(columns);
  for (let i = 0, cell = 0; i < columns; i++) {
    let least = Infinity;
    let most = -Infinity;
    for (let j = 0; j < parts; j++, cell++) {
      if (low[cell] < least) least = low[cell];
      if (high[cell] > most) most = high[cell];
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
  const ys = new Float64Array(cells + 1);
  addTerms(ys, series, grid, 0, series.N);
  return { xs: positions(grid), ys };
}
