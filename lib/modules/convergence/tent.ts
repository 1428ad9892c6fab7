import Fraction from 'fraction.js';

import { abs, div, ONE, point, scale, sub, type Interval } from '@/lib/math/interval';

import { bracketed, ceiling, power, ratio, type Closed } from './closed-form';
import type { Sequence } from './sequence';

/** (1 − |2x − 1|)/divisor. */
function heightOver(x: Closed, divisor: Closed & { rational: Fraction }): Closed {
  return {
    rational: x.rational && x.rational.mul(2).sub(1).abs().neg().add(1).div(divisor.rational),
    bounds: div(sub(ONE, abs(sub(scale(x.bounds, 2), ONE))), divisor.bounds),
    text: `(1-|2×${bracketed(x.text)}-1|)/${divisor.text}`,
  };
}

const atLeastOne = ({ lo, hi }: Interval): Interval => ({
  lo: Math.max(1, lo),
  hi: Math.max(1, hi),
});

/** (1 − |2x − 1|)/n on [0, 1]. */
export const tent: Sequence = {
  end: 1,
  limitAtOne: 0,
  floor: 0,
  divergent: 0,
  holds: () => ({ pointwise: true, uniform: true, ae: true, measure: true, lp: true }),

  sup: (n) => ratio(new Fraction(1, n)),
  badMeasure(n, eps) {
    const base = eps.rational.mul(-n).add(1);
    return ratio(base.gt(0) ? base : 0);
  },
  norm(n, p) {
    const first = power(ratio(p.add(1)), p.inverse().neg());
    const rational = first.rational && first.rational.div(n);
    return { ...first, rational, bounds: div(first.bounds, point(n)), after: n > 1 ? `/${n}` : '' };
  },

  valueAt: (n, x) => heightOver(x, ratio(n)),
  errorAt: (n, x) => heightOver(x, ratio(n)),
  threshold: (eps, x) => atLeastOne(ceiling(heightOver(x, eps))),
  deadline: (eps) => ceiling(power(eps, -1)),

  shape: (n) => ({ kind: 'curve', at: (x) => (1 - Math.abs(2 * x - 1)) / n, corners: [0.5] }),
  badSet: (n, eps) => [(n * eps) / 2, 1 - (n * eps) / 2],
  roughThreshold: (eps, x) => Math.max(1, Math.ceil((1 - Math.abs(2 * x - 1)) / eps)),
};
