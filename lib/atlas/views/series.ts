import { add, sub, ZERO, type Interval } from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import { enclosed, type Quantity } from '@/lib/math/quantity';

import { mark, type Mark, type Style } from './chart';

interface Series {
  /** The sum of terms `first` to `last`, enclosed. */
  sum(first: number, last: number): Quantity;
  /** The nth partial sum, for drawing. */
  height(n: number): number;
  /** The partial sums up to the nth, against their index. */
  upTo(n: number, style?: Style): Mark;
}

/** Dots any closer than this many points would merge. */
const DOT_ROOM = 4;

/** A series from enclosures of its terms, counted from 1. It keeps its sums, so make it only once. */
export function series(term: (k: number) => Interval): Series {
  const sums = [ZERO];
  const partial = (n: number): Interval => {
    for (let k = sums.length; k <= n; k++) sums.push(add(sums[k - 1], term(k)));
    return sums[n];
  };
  const height = (n: number): number => partial(n).lo;
  return {
    height,
    sum: (first, last) => enclosed(sub(partial(last), partial(first - 1))),
    upTo(n, { color = 's1', label } = {}) {
      const xs = integers(1, n);
      const ys = xs.map(height);
      return mark(
        ({ x, width }) =>
          width / (x[1] - x[0]) < DOT_ROOM
            ? [{ kind: 'line', xs, ys, color, width: 1.5 }]
            : [
                { kind: 'line', xs, ys, color, width: 1, opacity: 0.4 },
                { kind: 'dots', xs, ys, color, radius: 2 },
              ],
        { mark: 'dot', color, label },
      );
    },
  };
}
