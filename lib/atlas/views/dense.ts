import { thomaePoints } from '@/lib/math/farey';

import { mark, type Mark, type Style } from './chart';
import { visiblePart, type Domain, type RealFunction } from './curves';
import { dots } from './shapes';

/** In points. */
const DOT_SPACING = 5;

/** A dotted curve, standing for values taken on a dense set. A view that uses it is a schematic. */
export function denseCurve(
  f: RealFunction,
  { color = 's1', label, over }: Style & Domain = {},
): Mark {
  return mark(
    (view) => {
      const [from, to] = visiblePart(view, over) ?? [1, 0];
      const step = (DOT_SPACING * (view.x[1] - view.x[0])) / view.width;
      const xs: number[] = [];
      for (let i = Math.ceil(from / step); i * step <= to; i++) xs.push(i * step);
      return [{ kind: 'dots', xs, ys: xs.map((x) => f(x)), color, radius: 1.5 }];
    },
    { mark: 'dot', color, label },
  );
}

/** The points of Thomae's function on [0, 1] with denominators up to n. */
export function thomaeDots(n: number, style: Parameters<typeof dots>[1]): Mark {
  const { xs, ys } = thomaePoints([0, 1], 1, n);
  return dots(
    xs.map((x, i) => [x, ys[i]]),
    style,
  );
}
