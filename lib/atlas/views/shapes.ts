import type { Ink, LabelSide, Range } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

import { group, mark, type Mark, type Style } from './chart';

export type Point = readonly [x: number, y: number];

export interface Stroke extends Style {
  dashed?: boolean;
  width?: number;
  opacity?: number;
}

function columnsOf(points: readonly Point[]): { xs: number[]; ys: number[] } {
  return { xs: points.map(([x]) => x), ys: points.map(([, y]) => y) };
}

/** Points to look at. A hollow one is excluded. */
export function dots(
  points: readonly Point[],
  { color = 's2', label, hollow, radius = 4 }: Style & { hollow?: boolean; radius?: number } = {},
): Mark {
  return mark([{ kind: 'dots', ...columnsOf(points), color, hollow, radius }], {
    mark: hollow ? 'hollow' : 'dot',
    color,
    label,
  });
}

/** Straight strokes through the points in order. A NaN breaks the line. */
export function polyline(
  points: readonly Point[],
  { color = 's1', label, ...stroke }: Stroke = {},
): Mark {
  return mark([{ kind: 'line', ...columnsOf(points), color, ...stroke }], {
    mark: stroke.dashed ? 'dashed' : 'line',
    color,
    label,
  });
}

/** The stroke of a frame or an axis that a figure draws for itself. */
export const RULED: Stroke = { color: 'outline', width: 1 };

/** Once around the unit square. */
export const UNIT_SQUARE: readonly Point[] = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
];

/** The dashed line x = at or y = at. */
export function guide(axis: 'x' | 'y', at: number, { color = 's3', label }: Style = {}): Mark {
  return mark([{ kind: 'rule', axis, at, color, dashed: true }], { mark: 'dashed', color, label });
}

/** Shaded rectangles: x0, y0, x1, y1 for each. Even the thinnest stays visible. */
export function boxes(corners: ArrayLike<number>, { color = 's2', label }: Style = {}): Mark {
  return mark([{ kind: 'rects', corners, color, edge: color, minWidth: 0.5 }], {
    mark: 'area',
    color,
    label,
  });
}

/** A shaded polygon. */
export function region(outline: readonly Point[], { color = 's1', label }: Style = {}): Mark {
  return mark([{ kind: 'polygons', ...columnsOf(outline), color }], { mark: 'area', color, label });
}

export function caption(
  [x, y]: Point,
  text: Copy,
  side: LabelSide = 'ne',
  color: Ink = 's2',
): Mark {
  return mark([{ kind: 'label', x, y, text, side, color }]);
}

/** Two points with the run and the rise between them. */
export function witnessPair(p: Point, q: Point, { color = 's2', label }: Style = {}): Mark {
  return group(
    polyline([p, [q[0], p[1]], q], { color, dashed: true, width: 1.5 }),
    dots([p, q], { color, label }),
  );
}

/** The difference between two heights at x. The label names the link, not its ends. */
export function difference(x: number, heights: Range, label: Copy): Mark {
  const ends = heights.map((y): Point => [x, y]);
  return group(
    polyline(ends, { color: 's4', dashed: true, width: 1.5, label }),
    dots(ends, { color: 'ink', radius: 3 }),
  );
}

/** The line of a given slope through a point, across the whole view. */
export function lineThrough(p: Point, slope: number, { color = 's2', label }: Style = {}): Mark {
  const across: Mark = (view) => {
    const ends = view.x.map((x): Point => [x, p[1] + slope * (x - p[0])]);
    return polyline(ends, { color, label, width: 1.5 })(view);
  };
  return group(across, dots([p], { color }));
}

export function secant(p: Point, q: Point, { color, label }: Style = {}): Mark {
  const slope = (q[1] - p[1]) / (q[0] - p[0]);
  return group(lineThrough(p, slope, { color, label }), dots([q], { color }));
}
