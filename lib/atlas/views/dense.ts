import { mark, type Mark, type Style } from './chart';
import { visiblePart, type Domain, type RealFunction } from './curves';
import { dots } from './shapes';

export type Ratio = readonly [p: number, q: number];

/** The reduced fractions of [0, 1] with denominators up to n, in order: the Farey sequence. */
export function fractionsUpTo(n: number): Ratio[] {
  const list: Ratio[] = [
    [0, 1],
    [1, n],
  ];
  for (let i = 1; list[i][1] > 1; i++) {
    const [[a, b], [c, d]] = [list[i - 1], list[i]];
    const k = Math.floor((n + b) / d);
    list.push([k * c - a, k * d - b]);
  }
  return list;
}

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
  return dots(
    fractionsUpTo(n).map(([p, q]) => [p / q, 1 / q]),
    style,
  );
}
