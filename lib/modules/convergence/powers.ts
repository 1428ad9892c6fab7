import Fraction from 'fraction.js';

import { div, ln, neg, ONE, point, sub, type Interval } from '@/lib/math/interval';

import { ceiling, compare, power, ratio, type Closed } from './closed-form';
import type { Sequence, Tolerance } from './sequence';

/** The least n with xⁿ ≤ ε, for 0 ≤ x < 1. It is ⌈ln ε / ln x⌉, and a tie is settled exactly. */
function firstBelow(eps: Tolerance, x: Closed): Interval {
  if (compare(x, eps) === -1) return ONE;
  const logarithm = ln({ lo: x.bounds.lo, hi: Math.min(x.bounds.hi, 1) });
  const { lo, hi } = ceiling({ rational: null, bounds: div(ln(eps.bounds), logarithm) });
  const side = hi === lo + 1 ? compare(power(x, lo), eps) : null;
  return side === null ? { lo, hi } : point(side > 0 ? hi : lo);
}

/** (sign·x)ⁿ on [0, 1]. */
export function powers(sign: 1 | -1): Sequence {
  return {
    end: 1,
    limitAtOne: sign > 0 ? 1 : 0,
    floor: sign > 0 ? 0 : -1,
    divergent: 0,
    holds: () => ({ pointwise: sign > 0, uniform: false, ae: true, measure: true, lp: true }),

    sup: () => ratio(1),
    badMeasure(n, eps) {
      const root = power(eps, new Fraction(1, n));
      return {
        rational: root.rational && root.rational.neg().add(1),
        bounds: sub(ONE, root.bounds),
        text: `1\u00a0-\u00a0${root.text}`,
        raised: root.raised,
      };
    },
    norm: (n, p) => power(ratio(p.mul(n).add(1)), p.inverse().neg()),

    valueAt(n, x) {
      const size = power(x, n);
      if (sign > 0 || n % 2 === 0) return size;
      const rational = size.rational && size.rational.neg();
      return { ...size, rational, bounds: neg(size.bounds), text: `-${size.text}` };
    },
    errorAt(n, x) {
      const side = sign > 0 ? compare(x, ratio(1)) : -1;
      if (side === null) return null;
      return side < 0 ? power(x, n) : ratio(0);
    },
    threshold(eps, x) {
      const side = compare(x, ratio(1));
      if (side === null) return null;
      if (side < 0) return firstBelow(eps, x);
      return sign > 0 ? ONE : 'never';
    },
    deadline: () => null,

    shape: (n) => ({ kind: 'curve', at: (x) => (sign * x) ** n }),
    badSet: (n, eps) => [eps ** (1 / n), 1],
    roughThreshold(eps, x) {
      if (x >= 1) return sign > 0 ? 1 : Infinity;
      return Math.max(1, Math.ceil(Math.log(eps) / Math.log(x)));
    },
  };
}
