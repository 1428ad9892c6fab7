import { integralText as text } from '@/lib/content/integral/text';
import { curveOf, denseRow, drawableDenominator } from '@/lib/darboux/curve';
import { overInterval } from '@/lib/darboux/figure';
import type { Problem } from '@/lib/darboux/problem';
import { cornersOver } from '@/lib/math/ends';
import { thomaePoints } from '@/lib/math/farey';
import { toDouble } from '@/lib/math/rational';
import type { Figure, Layer, View } from '@/lib/plot/figure';

import type { Slice, Slicing } from './slices';

/** A slice's preimage on the x-axis, and the block of the Lebesgue sum that stands on it. */
function preimageLayers({ set, level }: Slice, view: View, thickness: number): Layer[] {
  const onAxis = (ends: readonly number[]): Layer => ({
    kind: 'rects',
    corners: cornersOver(ends, -thickness, thickness),
    minWidth: 1,
    color: 's2',
    opacity: 1,
  });
  switch (set.kind) {
    case 'stretches':
      return [
        { kind: 'rects', corners: cornersOver(set.ends, 0, toDouble(level)), color: 's2' },
        onAxis(set.ends),
      ];
    case 'fractions': {
      if (set.least > set.most) return [];
      if (set.most > 2 * drawableDenominator(view.x)) return [denseRow(view, 0, 's2', 2)];
      const { xs, ys } = thomaePoints(view.x, set.least, set.most);
      return [
        { kind: 'segments', ends: xs.flatMap((x, i) => [x, 0, x, ys[i]]), width: 1, color: 's2' },
        { kind: 'dots', xs, ys: xs.map(() => 0), radius: 3.4, color: 's2' },
      ];
    }
    case 'rationals':
      return [{ ...denseRow(view, 0, 's2', 7), radius: 2.2 } as Layer];
    default:
      return [onAxis(view.x)];
  }
}

export function slicesFigure(problem: Problem, slicing: Slicing | null, chosen: number): Figure {
  return {
    ...overInterval(problem),
    summary: text.summary.slices(problem.fn, chosen),
    draw(view) {
      const curve = curveOf(problem, view);
      const slice = slicing?.slices[chosen - 1];
      if (!slice) return curve;
      const cuts = slicing.slices.slice(1).map(({ level }) => toDouble(level));
      const [least, most] = [
        Math.min(curve.y[0], cuts[0]),
        Math.max(curve.y[1], cuts[cuts.length - 1]),
      ];
      const margin = 0.03 * (most - least);
      const [floor, ceiling] = [
        slice.from ? toDouble(slice.from) : -Infinity,
        slice.to ? toDouble(slice.to) : Infinity,
      ];
      return {
        y: [least - margin, most + margin],
        grid: false,
        layers: [
          { kind: 'rects', corners: [view.x[0], floor, view.x[1], ceiling], color: 's3' },
          {
            kind: 'segments',
            ends: cuts.flatMap((y) => [view.x[0], y, view.x[1], y]),
            width: 0.75,
            color: 's3',
          },
          ...curve.layers,
          ...preimageLayers(slice, view, (2.5 * (most - least)) / view.height),
        ],
        legend: [
          ...curve.legend,
          { mark: 'area', color: 's3', label: text.legend.slice },
          { mark: 'block', color: 's2', label: text.legend.preimage },
        ],
      };
    },
  };
}

/** The number of the slice that holds a height. */
export function sliceAt({ slices }: Slicing, y: number): number {
  return slices.filter(({ from }) => !from || toDouble(from) <= y).length;
}
