import { linspace } from '@/lib/math/numbers';
import type { Range, View } from '@/lib/plot/figure';

import { mark, type Mark, type Style } from './chart';
import type { Stroke } from './shapes';

export type RealFunction = (x: number) => number;

export interface Domain {
  /** By default, all that is in view. */
  over?: Range;
}

/** The part of a domain that is in view, if any is. */
export function visiblePart({ x }: View, over: Range = x): Range | null {
  const part: Range = [Math.max(x[0], over[0]), Math.min(x[1], over[1])];
  return part[0] < part[1] ? part : null;
}

function sample(f: RealFunction, view: View, over?: Range): { xs: Float64Array; ys: Float64Array } {
  const part = visiblePart(view, over);
  const xs = part ? linspace(part[0], part[1], view.columns) : new Float64Array();
  return { xs, ys: xs.map((x) => f(x)) };
}

/** The graph of a function that has no jump, and no oscillation finer than a pixel. */
export function curve(
  f: RealFunction,
  { color = 's1', label, over, ...stroke }: Stroke & Domain = {},
): Mark {
  return mark((view) => [{ kind: 'line', ...sample(f, view, over), color, ...stroke }], {
    mark: stroke.dashed ? 'dashed' : 'line',
    color,
    label,
  });
}

/** The region between such a graph and the x-axis. */
export function areaUnder(
  f: RealFunction,
  { color = 's1', label, over }: Style & Domain = {},
): Mark {
  return mark(
    (view) => {
      const { xs, ys } = sample(f, view, over);
      if (xs.length === 0) return [];
      return [
        { kind: 'polygons', xs: [xs[0], ...xs, xs[xs.length - 1]], ys: [0, ...ys, 0], color },
      ];
    },
    { mark: 'area', color, label },
  );
}
