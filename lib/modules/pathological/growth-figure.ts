import { growthText } from '@/lib/content/pathological/figures';
import { middleOf, type Quantity } from '@/lib/math/quantity';
import type { Figure, Layer, LegendItem, Range } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

import type { Analysis, Probe } from './analyse';

/** log₁₀ of a result's size; NaN, which is not drawn, if it might be 0. */
function logSize(quantity: Quantity): number {
  const signed = quantity.kind === 'bounds' && (quantity.lower > 0 || quantity.upper < 0);
  return signed ? Math.log10(Math.abs(middleOf(quantity))) : NaN;
}

function rangeOf(values: number[], margin: number): Range {
  const known = values.filter(Number.isFinite);
  if (known.length === 0) return [-1, 1];
  return [Math.floor(Math.min(...known)) - margin, Math.ceil(Math.max(...known)) + margin];
}

interface Guide {
  label: Copy;
  /** log₁₀|quotient| for a given log₁₀|h|. */
  at(logStep: number): number;
}

/**
 * The derivative, where the rows approach one. Otherwise the growth of W's quotients: for ab > 1, W
 * is Hölder continuous with exponent α = −ln a/ln b, so they are at most a constant times h^(α−1).
 * At ab = 1 the guide is level, though they can grow like ln(1/h).
 */
function guideFor({ series, table, regime }: Analysis, probe: Probe): Guide {
  if (regime === 'smooth' || probe.rows.some((row) => row.settling)) {
    const { derivative } = table === 'partial' ? probe.partial : probe.limit;
    return { label: growthText.derivative(table), at: () => logSize(derivative) };
  }
  const slope = -Math.log(series.a * series.b) / Math.log(series.b);
  return { label: growthText.growth, at: (logStep) => slope * logStep };
}

/** The sizes of the one-sided quotients against their steps, on logarithmic axes. */
export function growthFigure(analysis: Analysis): Figure | null {
  const { probe } = analysis;
  if (!probe || probe.rows.length === 0) return null;
  const [forward, backward] = (['forward', 'backward'] as const).map((side) => ({
    xs: probe.rows.map((row) => Math.log10(Math.abs(row[side].step))),
    ys: probe.rows.map((row) => logSize(row[side].slope)),
  }));
  const guide = guideFor(analysis, probe);
  const x = rangeOf([...forward.xs, ...backward.xs], 0.4);
  const [low, high] = rangeOf([...forward.ys, ...backward.ys, ...forward.xs.map(guide.at)], 0.1);
  // The axis's name needs a strip of its own.
  const y: Range = [low - 0.12 * (high - low), high];
  const layers: Layer[] = [
    { kind: 'line', xs: x, ys: x.map(guide.at), color: 'outline', width: 1 },
    { kind: 'line', ...backward, color: 's3', width: 1.4, dashed: true },
    { kind: 'line', ...forward, color: 's2', width: 1.4 },
    { kind: 'dots', ...backward, color: 's3', radius: 3 },
    { kind: 'dots', ...forward, color: 's2', radius: 3.5 },
    { kind: 'label', x: x[1], y: y[0], side: 'nw', color: 'ink3', text: growthText.step },
  ];
  const legend: LegendItem[] = [
    { mark: 'line', color: 's2', label: growthText.forward },
    { mark: 'dashed', color: 's3', label: growthText.backward },
  ];
  if (Number.isFinite(guide.at(0)))
    legend.push({ mark: 'line', color: 'outline', label: guide.label });
  const sizes = forward.ys.filter(Number.isFinite).map(Math.floor);
  return {
    x,
    y,
    summary: growthText.summary(sizes),
    draw: () => ({ layers, legend, xTicks: 'powers', yTicks: 'powers' }),
  };
}
