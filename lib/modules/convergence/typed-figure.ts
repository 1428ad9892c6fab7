import { figureText } from '@/lib/content/convergence/figures';
import type { Constant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { approximate } from '@/lib/expr/real';
import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import { linspace } from '@/lib/math/numbers';
import type { Figure, Layer, Range } from '@/lib/plot/figure';
import { graphOf } from '@/lib/plot/graph';
import { framed, usualRange, wholeRange } from '@/lib/plot/graph-heights';

import type { BadSet } from './bad-set';
import { axisBars, probeMarks, termLegend } from './marks';
import type { TypedTerm } from './typed';

function bandAround(
  limit: Expr,
  eps: number,
  [from, to]: Range,
  cells: number,
): { layer: Layer; y: Range } {
  const xs = linspace(from, to, cells);
  const half = (to - from) / cells / 2;
  const middles = sample(limit, linspace(from + half, to - half, cells - 1));
  const [lower, upper] = [-eps, eps].map((shift) => middles.map((y) => y + shift));
  const [least, most] = usualRange(middles);
  return {
    layer: { kind: 'band', xs, lower, upper, color: 's3' },
    y: framed([least - eps, most + eps]),
  };
}

/** A typed f_n with its limit, the ε-band, and as much of the bad set as has been proven. */
export function typedFigure(
  { n, term, limit }: TypedTerm,
  eps: number,
  probe: Constant,
  badSet: BadSet | null,
): Figure {
  const [value, target] = [term, limit].map((expr) => {
    const found = valueAt(expr, probe);
    return found.kind === 'value' ? approximate(found) : NaN;
  });
  return {
    x: [0, 1],
    y: [0, 1],
    zoom: { minWidth: 1e-4 },
    summary: figureText.termSummary(n),
    draw(view) {
      const domain = [0, 1] as const;
      const graph = graphOf(term, view, { domain });
      const goal = graphOf(limit, view, { domain, color: 's2', dashed: true });
      const band = bandAround(limit, eps, view.x, Math.ceil(view.width));
      const y = wholeRange(graph.y, band.y);
      const pixel = (view.x[1] - view.x[0]) / view.width;
      const unsettled = badSet?.unsettled.filter(([from, to]) => to - from > pixel) ?? [];
      const legend = [...termLegend(n, true), ...graph.legend, ...goal.legend];
      if (unsettled.length > 0)
        legend.push({ mark: 'area', color: 's2', label: figureText.unsettled });
      const level = y[0] <= 0 && 0 <= y[1] ? 0 : y[0];
      const layers = [
        band.layer,
        ...graph.layers,
        ...goal.layers,
        axisBars(unsettled, level, y, 0.3),
        axisBars(badSet?.inside ?? [], level, y),
        ...probeMarks(probe.approx, value, target),
      ];
      return { layers, legend, y };
    },
  };
}
