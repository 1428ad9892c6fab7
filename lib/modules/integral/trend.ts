import { integralText as text } from '@/lib/content/integral/text';
import { type Problem, sumsOf } from '@/lib/darboux/problem';
import type { Sums } from '@/lib/integration/results';
import { integers } from '@/lib/math/numbers';
import { middleOf, type Quantity } from '@/lib/math/quantity';
import { quietly, type Task } from '@/lib/math/task';
import type { Figure, Layer, LegendItem } from '@/lib/plot/figure';
import { num } from '@/lib/text/rich';

import { MAX_CELLS } from './params';

/** Every small n, where the sums can rise as well as fall, and then doublings. */
const COUNTS = [...integers(1, 16), 24, 32, 64, 128, 256, 512, 1024, MAX_CELLS];

/** U and L for a fixed list of n, so that dragging n costs nothing here. */
export function* trendOf(problem: Problem): Task<Sums[]> {
  const trend: Sums[] = [];
  for (const count of COUNTS) {
    const { n, upper, lower, gap } = yield* quietly(sumsOf(problem, count));
    trend.push({ n, upper, lower, gap });
    yield count === 16 || count === 256 ? [...trend] : undefined;
  }
  return trend;
}

export function trendFigure(
  trend: readonly Sums[],
  current: Sums | null,
  integral: Quantity | null,
): Figure {
  const points = current
    ? [...trend.filter(({ n }) => n !== current.n), current].sort((p, q) => p.n - q.n)
    : trend;
  const xs = points.map(({ n }) => Math.log10(n));
  const limit = integral ? middleOf(integral) : NaN;
  const layers: Layer[] = [];
  const legend: LegendItem[] = [];
  const heights: number[] = [];
  for (const [sum, color] of [
    ['upper', 's2'],
    ['lower', 's3'],
  ] as const) {
    const height = (sums: Sums): number =>
      sums[sum].kind === 'infinite' ? NaN : middleOf(sums[sum]);
    const ys = points.map(height);
    legend.push(
      points.length > 0 && points.every((sums) => sums[sum].kind === 'infinite')
        ? { mark: 'none', color, label: text.legend.infinite[sum] }
        : { mark: 'dot', color, label: text.legend[sum] },
    );
    heights.push(...ys.filter(Number.isFinite));
    layers.push(
      { kind: 'line', xs, ys, width: 1.5, color },
      { kind: 'dots', xs, ys, radius: 2, color },
    );
    if (current)
      layers.push({
        kind: 'dots',
        xs: [Math.log10(current.n)],
        ys: [height(current)],
        radius: 4.5,
        color,
      });
  }
  const empty = heights.length === 0;
  const hasLimit = !empty && Number.isFinite(limit);
  if (hasLimit) {
    heights.push(limit);
    layers.unshift({ kind: 'rule', axis: 'y', at: limit, dashed: true, color: 's1' });
  }
  const [least, most] = empty ? [0, 1] : [Math.min(...heights), Math.max(...heights)];
  const margin = Math.max(0.08 * (most - least), 1e-3 * Math.abs(most)) || 1;
  if (empty && points.length > 0)
    layers.push({
      kind: 'label',
      x: 1.65,
      y: 0.5,
      side: 'center',
      text: text.noFiniteSums,
      color: 'ink3',
    });
  return {
    x: [-0.06, 3.38],
    y: [least - margin, most + margin],
    axes: empty ? 'x' : 'both',
    summary: text.summary.trend,
    draw: () => ({
      layers,
      xTicks: [1, 10, 100, 1000].map((n) => ({ at: Math.log10(n), label: num(n) })),
      legend: [
        ...legend,
        ...(hasLimit ? [{ mark: 'dashed', color: 's1', label: text.lebesgue } as const] : []),
        { mark: 'none', color: 'ink3', label: text.legend.axisOfN },
      ],
    }),
  };
}
