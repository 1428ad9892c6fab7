import { integralText as text } from '@/lib/content/integral/text';
import type { CellBounds, DarbouxSums } from '@/lib/integration/results';
import { clamp } from '@/lib/math/numbers';
import type { Figure, Ink, Layer, LegendItem, Range, View } from '@/lib/plot/figure';
import { centre } from '@/lib/plot/viewport';

import { curveOf } from './curve';
import type { Problem } from './problem';

/** The index of the cell of [a, b] that holds x. */
export function cellAt([a, b]: Range, n: number, x: number): number {
  return clamp(Math.floor(((x - a) / (b - a)) * n), 0, n - 1);
}

/** The window and zoom of any figure over [a, b]: deep enough for two of the finest cells. */
export function overInterval({ x }: Problem): Pick<Figure, 'x' | 'y' | 'zoom'> {
  return { x, y: [0, 1], zoom: { minWidth: (x[1] - x[0]) / 1000 } };
}

/** The rectangles in view. Cells that share a point's width are drawn as their hull. */
function bars({ supHi, infLo }: CellBounds, interval: Range, view: View) {
  const n = supHi.length;
  const cell = (interval[1] - interval[0]) / n;
  const first = cellAt(interval, n, view.x[0]);
  const end = cellAt(interval, n, view.x[1]) + 1;
  const stride = Math.max(1, Math.floor((end - first) / view.width));
  const count = Math.ceil((end - first) / stride);
  const [upper, lower, tops, bottoms] = [0, 0, 0, 0].map(() => new Float64Array(4 * count));
  let [least, most] = [0, 0];
  for (let k = 0, i = first; i < end; k += 4) {
    const left = interval[0] + i * cell;
    let [sup, inf] = [-Infinity, Infinity];
    for (const stop = Math.min(end, i + stride); i < stop; i++) {
      if (supHi[i] > sup) sup = supHi[i];
      if (infLo[i] < inf) inf = infLo[i];
    }
    upper[k] = lower[k] = tops[k] = bottoms[k] = left;
    upper[k + 2] = lower[k + 2] = tops[k + 2] = bottoms[k + 2] = interval[0] + i * cell;
    upper[k + 3] = tops[k + 1] = tops[k + 3] = sup;
    lower[k + 3] = bottoms[k + 1] = bottoms[k + 3] = inf;
    // The taller rectangle starts where the shorter ends, so their colours do not mix.
    upper[k + 1] = Math.max(inf, 0);
    lower[k + 1] = Math.min(sup, 0);
    most = Math.max(most, sup);
    least = Math.min(least, inf);
  }
  return { upper, lower, tops, bottoms, least, most };
}

interface Marks {
  chosen: number | null;
  /** A cell in which the samples missed something. */
  missed: number | null;
}

export function darbouxFigure(
  problem: Problem,
  sums: DarbouxSums | null,
  { chosen, missed }: Marks,
): Figure {
  return {
    ...overInterval(problem),
    summary: text.summary.darboux(problem.fn, sums?.n),
    draw(view) {
      const curve = curveOf(problem, view);
      if (!sums?.cells) return curve;
      const { upper, lower, tops, bottoms, least, most } = bars(sums.cells, problem.x, view);
      const edge = (i: number): number =>
        problem.x[0] + ((problem.x[1] - problem.x[0]) * i) / sums.n;
      const strip = (i: number | null, color: Ink): Layer[] =>
        i === null
          ? []
          : [
              {
                kind: 'rects',
                corners: [edge(i), -Infinity, edge(i + 1), Infinity],
                minWidth: 2,
                color,
                opacity: 0.1,
                edge: color,
              },
            ];
      const legend: LegendItem[] = [
        ...curve.legend,
        { mark: 'area', color: 's2', label: text.legend.upper },
        {
          mark: problem.fn === 'dirichlet' || problem.fn === 'thomae' ? 'line' : 'area',
          color: 's3',
          label: text.legend.lower,
        },
      ];
      if (missed !== null) legend.push({ mark: 'area', color: 's4', label: text.legend.missed });
      // Beside a pole the rectangles leave the view, rather than flatten the graph.
      const reach = Number.isFinite(most - least) ? [1.04 * least, 1.04 * most] : [0, 0];
      const [bottom, top] = [Math.min(curve.y[0], reach[0]), Math.max(curve.y[1], reach[1])];
      const headroom = chosen === null ? 0 : (22 * (top - bottom)) / view.height;
      const label: Layer[] =
        chosen === null
          ? []
          : [
              {
                kind: 'label',
                x: edge(chosen + 0.5),
                y: top + headroom,
                side: 's',
                text: text.cellLabel(sums.cell(chosen)),
                color: 'ink',
              },
            ];
      return {
        y: [bottom, top + headroom],
        legend,
        layers: [
          { kind: 'rects', corners: upper, color: 's2', edge: 'surface' },
          { kind: 'rects', corners: lower, color: 's3', edge: 'surface' },
          ...strip(missed, 's4'),
          ...strip(chosen, 'outline'),
          { kind: 'segments', ends: tops, width: 1.5, color: 's2' },
          { kind: 'segments', ends: bottoms, width: 1.5, color: 's3' },
          ...curve.layers,
          ...label,
        ],
      };
    },
  };
}

/** Stands where the figure would, while the input has an error. */
export const unposedFigure: Figure = {
  x: [0, 1],
  y: [0, 1],
  axes: 'none',
  summary: text.unposed,
  draw: (view) => ({
    layers: [
      {
        kind: 'label',
        x: centre(view.x),
        y: 0.5,
        side: 'center',
        text: text.unposed,
        color: 'ink3',
      },
    ],
  }),
};
