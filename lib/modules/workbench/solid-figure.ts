import { volumeText as text } from '@/lib/content/workbench/text';
import { approximate } from '@/lib/expr/real';
import type { Integrand } from '@/lib/integration/integrand';
import type { VolumeMethod } from '@/lib/integration/results';
import { clamp, integers } from '@/lib/math/numbers';
import { type Attempt, finish } from '@/lib/math/task';
import type { Figure, Layer, Range } from '@/lib/plot/figure';
import { graphOf } from '@/lib/plot/graph';
import { framed, wholeRange } from '@/lib/plot/graph-heights';
import { span } from '@/lib/plot/viewport';

import { type Slices, slicesOf } from './slices';
import { type Cylinder, outlineOf } from './solid-outline';

/** More slices than this would run together on a phone. */
const MOST_DRAWN: Record<VolumeMethod, number> = { disk: 48, shell: 24 };

export function drawnSlices(method: VolumeMethod, n: number): number {
  return Math.min(n, MOST_DRAWN[method]);
}

type Drawing = Pick<Figure, 'x' | 'y'> & { layers: Layer[] };

const surface = (
  body: { xs: number[]; ys: number[] },
  edges: typeof body,
  opacity: number,
): Layer[] => [
  { kind: 'polygons', ...body, color: 's1', opacity },
  { kind: 'line', ...edges, color: 's1', width: 0.9 },
];

const axis = (name: 'x' | 'y', end: number): Layer[] => [
  { kind: 'rule', axis: name === 'x' ? 'y' : 'x', at: 0, color: 'outline', width: 1, dashed: true },
  name === 'x'
    ? { kind: 'label', x: end, y: 0, side: 'sw', text: text.axes.x, color: 'ink3' }
    : { kind: 'label', x: 0, y: end, side: 'se', text: text.axes.y, color: 'ink3' },
];

/** Seen from the right, so the last disk is the nearest. */
function disks({ edges, low, high }: Slices, heights: Range): Drawing {
  const n = low.length;
  const widest = Math.max(-heights[0], heights[1]);
  const bulge = 0.065 * (edges[n] - edges[0]);
  const cylinders = integers(0, n - 1)
    .map((i): Cylinder => ({
      from: edges[i],
      to: edges[i + 1],
      radius: Math.min(high[i] - low[i], widest),
    }))
    .filter(({ radius }) => radius > 0)
    .reverse();
  const { body, edges: lines } = outlineOf(cylinders, bulge / widest);
  const x: Range = [edges[0] - 1.3 * bulge, edges[n] + 2.2 * bulge];
  return {
    x,
    y: [-widest, widest],
    layers: [
      ...surface({ xs: body.us, ys: body.vs }, { xs: lines.us, ys: lines.vs }, 0.16),
      ...axis('x', x[1]),
    ],
  };
}

/** Seen from above with the near half cut away, so the innermost shell is the nearest. */
function shells({ edges, low, high }: Slices, heights: Range): Drawing {
  const outermost = edges[low.length];
  const within = (y: number): number => clamp(y, ...heights);
  const cylinders = integers(0, low.length - 1)
    .map((i) => ({
      from: within(low[i]),
      to: within(high[i]),
      radius: edges[i + 1],
      bore: edges[i],
    }))
    .filter(({ from, to }) => from < to);
  const { body, edges: lines } = outlineOf(cylinders, (0.42 * span(heights)) / outermost);
  const corners = cylinders.flatMap(({ from, to, radius, bore }) => [
    -radius,
    from,
    -bore,
    to,
    bore,
    from,
    radius,
    to,
  ]);
  const y = framed(wholeRange(heights, body.us));
  const x: Range = [-1.12 * outermost, 1.12 * outermost];
  return {
    x,
    y,
    layers: [
      ...surface({ xs: body.vs, ys: body.us }, { xs: lines.vs, ys: lines.us }, 0.1),
      { kind: 'rects', corners, color: 's1', edge: 's1' },
      ...axis('x', x[1]),
      ...axis('y', y[1]),
    ],
  };
}

const WHOLE = { x: [-Infinity, Infinity], columns: 500, moving: false } as const;

/** The solid as `count` disks or shells, under its graph. `thinned` says that the sum has more. */
export function solidFigure(
  integrand: Integrand,
  method: VolumeMethod,
  count: number,
  thinned: boolean,
  attempt?: Attempt,
): Figure {
  const { f, a, b } = integrand;
  const style = { color: 's2', domain: [approximate(a), approximate(b)] } as const;
  const heights = wholeRange(graphOf(f, { ...WHOLE, attempt }, style).y, [0]);
  const slices = finish(slicesOf(integrand, method, count));
  const { x, y, layers } = (method === 'disk' ? disks : shells)(slices, heights);
  return {
    x,
    y,
    axes: 'none',
    summary: text.summary(method, count),
    draw(view) {
      const graph = graphOf(f, { ...view, x: WHOLE.x }, style);
      return {
        layers: [...layers, ...graph.layers],
        legend: [
          { mark: 'line', color: 's2', label: text.curve },
          { mark: 'area', color: 's1', label: text.slices(method, count, thinned) },
          ...graph.legend,
        ],
      };
    },
  };
}
