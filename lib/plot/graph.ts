import { graphText } from '@/lib/content/expr';
import type { Expr } from '@/lib/expr/tree';

import type { Ink, Layer, LegendItem, Range } from './figure';
import type { Outline } from './graph-outline';
import { type GraphView, outlineNow } from './graph-stages';

interface GraphStyle {
  color?: Ink;
  width?: number;
  dashed?: boolean;
  /** Draws only this closed interval. */
  domain?: Range;
}

interface Graph extends Pick<Outline, 'y' | 'undefinedPoints'> {
  layers: Layer[];
  /** Explains the band and each gap, where there are any. */
  legend: LegendItem[];
}

/**
 * The graph of an expression. Interval bounds show where joining samples could mislead, and there
 * it looks closer: no line crosses a pole or a jump, a hole is hollow, a narrow spike is
 * drawn, and oscillation finer than a column becomes a pale band.
 */
export function graphOf(
  expr: Expr,
  view: GraphView,
  { color = 's1', width = 2, dashed, domain = [-Infinity, Infinity] }: GraphStyle = {},
): Graph {
  const from = Math.max(view.x[0], domain[0]);
  const to = Math.min(view.x[1], domain[1]);
  if (!(from < to)) return { layers: [], y: [-1, 1], undefinedPoints: 0, legend: [] };
  const { band, line, columnEnds, incomplete, hollow, filled, y, undefinedPoints } = outlineNow(
    expr,
    domain,
    { ...view, x: [from, to] },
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
