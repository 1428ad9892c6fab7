import { constant } from '@/lib/expr/constant';
import { integers } from '@/lib/math/numbers';
import { enclosed, none, type Quantity } from '@/lib/math/quantity';
import { witnessFloor } from '@/lib/math/weierstrass/probe';
import { fullSeries, regimeOf, type Regime, type Series } from '@/lib/math/weierstrass/series';
import type { Range } from '@/lib/plot/figure';
import { span } from '@/lib/plot/viewport';

import type { PathologicalParams, TableKind } from './params';
import { readingsAt } from './readings';
import { drawnTerms, MIN_WIDTH, SECANT_WIDTH, windowOf } from './window';

/** The chord from the probe to the point `step` away. */
interface Secant {
  step: number;
  slope: Quantity;
}

interface QuotientRow {
  /** k for h = 10⁻ᵏ, or Weierstrass's m. */
  index: number;
  forward: Secant;
  backward: Secant;
  /** The central quotient or, for Weierstrass's steps, the size that his proof guarantees. */
  third: Quantity;
  /** h·b^(N−1) < 1: the step is finer than the last term, so the quotients approach W_N′. */
  settling: boolean;
}

export interface Probe {
  x: number;
  partial: { value: Quantity; derivative: Quantity };
  limit: { value: Quantity; derivative: Quantity };
  /** Empty for Weierstrass's steps without his condition. */
  rows: QuotientRow[];
}

export interface Analysis {
  series: Series;
  /** What the band and the table show: W_N or W. */
  shown: Series;
  table: TableKind;
  regime: Regime;
  probe: Probe | null;
  window: Range;
  /** The terms in the drawn line, if some phase bⁿπ|x| in the window passes 1e15. */
  cappedAt: number | null;
  /** The most terms that the narrowest window can show as a line. */
  deepest: number;
  /** Whether the drawn line holds that many, as it does when playing N has ended. */
  atDeepest: boolean;
}

const PHASE_CAP = 1e15;

type Readings = ReturnType<typeof readingsAt>;

function decimalRow(readings: Readings, series: Series, k: number): QuotientRow {
  const { forward, backward, central } = readings.quotients(k);
  return {
    index: k,
    forward: { step: 10 ** -k, slope: forward(series) },
    backward: { step: -(10 ** -k), slope: backward(series) },
    third: central(series),
    settling: series.b ** (series.N - 1) < 10 ** k,
  };
}

function witnessRow(readings: Readings, series: Series, m: number): QuotientRow {
  const witness = readings.witness(m);
  const secant = (side: 'left' | 'right'): Secant =>
    witness
      ? { step: witness[side].step, slope: witness[side].slope(series) }
      : { step: NaN, slope: none('undecided') };
  return {
    index: m,
    forward: secant('right'),
    backward: secant('left'),
    third: enclosed(witnessFloor(series, m)),
    settling: false,
  };
}

function probeAt(
  text: string,
  { table, kMax, ...series }: PathologicalParams,
  shown: Series,
): Probe {
  const readings = readingsAt(text, series.b);
  const full = fullSeries(series);
  const regime = regimeOf(series);
  const rowOf = table === 'witness' ? witnessRow : decimalRow;
  const count = table === 'witness' && regime !== 'classic' ? 0 : kMax;
  return {
    x: constant(text).approx,
    partial: { value: readings.value(series), derivative: readings.derivative(series) },
    limit: {
      value: readings.value(full),
      derivative: regime === 'smooth' ? readings.derivative(full) : none('does-not-exist'),
    },
    rows: integers(1, count).map((i) => rowOf(readings, shown, i)),
  };
}

export function analyse(params: PathologicalParams): Analysis {
  const { a, b, N, probeX, table } = params;
  const series = { a, b, N };
  const shown = table === 'partial' ? series : fullSeries(series);
  const window = windowOf(params);
  const deepest = drawnTerms(fullSeries(series), MIN_WIDTH);
  const drawn = drawnTerms(series, span(window));
  const farthest = Math.max(-window[0], window[1]);
  return {
    series,
    shown,
    table,
    regime: regimeOf(series),
    probe: probeX === null ? null : probeAt(probeX, params, shown),
    window,
    cappedAt: b ** (N - 1) * Math.PI * farthest > PHASE_CAP ? drawn : null,
    deepest,
    atDeepest: drawn >= deepest,
  };
}

/** The row whose secants a window shows: the longest that fit, once it has closed in on the probe. */
export function rowInView({ x, rows }: Probe, window: Range): QuotientRow | undefined {
  const width = span(window);
  if (width > 1.01 * SECANT_WIDTH || x < window[0] || x > window[1]) return undefined;
  return rows.find(({ forward, backward }) => 2 * Math.max(forward.step, -backward.step) <= width);
}
