import Fraction from 'fraction.js';

import { known, minus, over, plus, times, ZERO } from '@/lib/expr/arithmetic';
import { compareReals, fromRational, rationalOf, type Real } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { linspace } from '@/lib/math/numbers';
import { numerator } from '@/lib/math/rational';

import { comparePlaces, mirrored } from './places';
import type { Place } from './results';

/** The n + 1 edges a + i(b − a)/n of equal closed cells. */
export class Partition {
  readonly a: Place;
  readonly b: Place;
  readonly n: number;
  readonly length: Real;
  /** No edge is further than this from its entry in `doubles()`. */
  readonly slack: number;
  /** If both ends are rational, edge i is (start + i·stride)/denominator. */
  private readonly grid: { start: bigint; stride: bigint; denominator: bigint } | null;

  constructor(a: Place, b: Place, n: number) {
    this.a = a;
    this.b = b;
    this.n = n;
    this.length = minus(b, a);
    const size = I.magnitude(I.hull(a.bounds, b.bounds));
    this.slack = I.width(a.bounds) + I.width(b.bounds) + size * 2e-15 + 1e-300;
    const [from, to] = [rationalOf(a), rationalOf(b)];
    this.grid = from &&
      to && {
        start: numerator(from) * to.d * BigInt(n),
        stride: numerator(to) * from.d - numerator(from) * to.d,
        denominator: from.d * to.d * BigInt(n),
      };
  }

  width(): Real {
    return over(this.length, known(this.n));
  }

  doubles(): Float64Array {
    return linspace(I.midpoint(this.a.bounds), I.midpoint(this.b.bounds), this.n);
  }

  /** Holds edge i. Far quicker than `edge`, since it needs no BigInt. */
  bounds(i: number): Interval {
    if (i === this.n) return this.b.bounds;
    return I.add(this.a.bounds, I.div(I.scale(this.length.bounds, i), I.point(this.n)));
  }

  edge(i: number): Place {
    const { a, b, n } = this;
    if (i === 0 || i === n) return i === 0 ? a : b;
    if (2 * i === n && comparePlaces(mirrored(a), b) === 0) return ZERO;
    return plus(a, times(this.length, fromRational(new Fraction(i, n))));
  }

  /** The sign of p/q − edge i for q > 0, or null if they are too close to tell. */
  compare(p: number, q: number, i: number): number | null {
    if (!this.grid) return compareReals(fromRational(new Fraction(p, q)), this.edge(i));
    const { start, stride, denominator } = this.grid;
    const difference = BigInt(p) * denominator - BigInt(q) * (start + BigInt(i) * stride);
    return difference > 0n ? 1 : difference < 0n ? -1 : 0;
  }
}
