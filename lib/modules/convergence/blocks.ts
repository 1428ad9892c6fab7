import Fraction from 'fraction.js';

import { ONE, point, type Interval } from '@/lib/math/interval';
import { toDouble } from '@/lib/math/rational';
import type { Range } from '@/lib/plot/figure';

import { ceiling, compare, power, ratio, type Closed } from './closed-form';
import type { Sequence, Tolerance } from './sequence';

function within(x: Closed, from: Closed, to: Closed, closed: boolean): boolean | null {
  const sides = [compare(x, from), compare(to, x)];
  if (sides.some((side) => side === -1 || (side === 0 && !closed))) return false;
  return sides.includes(null) ? null : true;
}

function heightIf(inside: boolean | null, height: Closed): Closed | null {
  if (inside === null) return null;
  return inside ? height : ratio(0);
}

/**
 * n^α on (0, n^−β). The domain is [0, 1] for β ≥ 0. A block that widens, with β < 0, stands on
 * [0, ∞) and must sink, with α < 0.
 */
export function plateau(alpha: Fraction, beta: Fraction): Sequence {
  const [a, b] = [toDouble(alpha), toDouble(beta)];
  const settles = a < 0 || b > 0;
  const height = (n: number): Closed => power(ratio(n), alpha);
  const width = (n: number): Closed => power(ratio(n), beta.neg());
  const covers = (n: number, x: Closed): boolean | null => within(x, ratio(0), width(n), false);
  const valueAt = (n: number, x: Closed): Closed | null => heightIf(covers(n, x), height(n));
  const base = (n: number): Range => [0, n ** -b];
  // The height is at most ε from this term on.
  const deadline = (eps: Tolerance): Interval | null =>
    a < 0 ? ceiling(power(eps, alpha.inverse())) : null;

  return {
    end: b < 0 ? Infinity : 1,
    limitAtOne: 0,
    floor: 0,
    divergent: settles ? 0 : 1,
    holds: (p) => ({
      pointwise: settles,
      uniform: a < 0,
      ae: settles,
      measure: settles,
      lp: alpha.mul(p).lt(beta),
    }),

    sup: height,
    // α is a multiple of 1/4, so fourth powers are rational and compare exactly.
    badMeasure: (n, eps) =>
      compare(power(ratio(n), alpha.mul(4)), power(eps, 4)) === 1 ? width(n) : ratio(0),
    norm: (n, p) => power(ratio(n), alpha.sub(beta.div(p))),

    valueAt,
    errorAt: valueAt,
    threshold(eps, x) {
      const sunk = deadline(eps);
      // The bad sets are nested, so a point outside the widest lies in none.
      const everBad = covers(b < 0 && sunk ? sunk.hi - 1 : 1, x);
      if (!everBad) return everBad === null ? null : ONE;
      if (b <= 0) return sunk ?? 'never';
      const passed = ceiling(power(x, beta.inverse().neg()));
      return sunk ? { lo: Math.min(sunk.lo, passed.lo), hi: Math.min(sunk.hi, passed.hi) } : passed;
    },
    deadline,

    shape: (n) => ({ kind: 'block', base: base(n), height: n ** a, closed: false }),
    badSet: base,
    roughThreshold(eps, x) {
      const sunk = a < 0 ? Math.ceil(eps ** (1 / a) * (1 - 1e-14)) : Infinity;
      if (x <= 0 || x >= (b < 0 ? (sunk - 1) ** -b : 1)) return 1;
      return b > 0 ? Math.min(sunk, Math.ceil(x ** (-1 / b))) : sunk;
    },
  };
}

type Indicators = Omit<Sequence, 'end' | 'divergent' | 'holds' | 'threshold' | 'roughThreshold'>;

/** The interval [j/parts, (j + 1)/parts]. */
interface Place {
  j: number;
  parts: number;
}

function indicators(place: (n: number) => Place): Indicators {
  const base = (n: number): Range => {
    const { j, parts } = place(n);
    return [j / parts, (j + 1) / parts];
  };
  const valueAt = (n: number, x: Closed): Closed | null => {
    const { j, parts } = place(n);
    const [from, to] = [j, j + 1].map((k) => ratio(new Fraction(k, parts)));
    return heightIf(within(x, from, to, true), ratio(1));
  };
  return {
    limitAtOne: 0,
    floor: 0,
    sup: () => ratio(1),
    badMeasure: (n) => ratio(new Fraction(1, place(n).parts)),
    norm: (n, p) => power(ratio(place(n).parts), p.inverse().neg()),
    valueAt,
    errorAt: valueAt,
    deadline: () => null,
    shape: (n) => ({ kind: 'block', base: base(n), height: 1, closed: true }),
    badSet: base,
  };
}

/** Writes n as 2ᵏ + j with 0 ≤ j < 2ᵏ. */
export function dyadicPlace(n: number): Place {
  const parts = 2 ** (31 - Math.clz32(n));
  return { j: n - parts, parts };
}

/** Term n = 2ᵏ + j is the indicator of the jth of 2ᵏ equal parts of [0, 1]. */
export const typewriter: Sequence = {
  ...indicators(dyadicPlace),
  end: 1,
  divergent: 1,
  holds: () => ({ pointwise: false, uniform: false, ae: false, measure: true, lp: true }),
  threshold: () => 'never',
  roughThreshold: () => Infinity,
};

/** The indicator of [n, n + 1]. The last term to cover x is the ⌊x⌋th. */
export const escape: Sequence = {
  ...indicators((n) => ({ j: n, parts: 1 })),
  end: Infinity,
  divergent: 0,
  holds: () => ({ pointwise: true, uniform: false, ae: true, measure: false, lp: false }),
  threshold: (_, { rational, bounds }) =>
    rational
      ? point(toDouble(rational.floor()) + 1)
      : { lo: Math.floor(bounds.lo) + 1, hi: Math.floor(bounds.hi) + 1 },
  roughThreshold: (_, x) => Math.floor(x) + 1,
};
