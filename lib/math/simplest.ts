import Fraction from 'fraction.js';

import { floorDiv, numerator } from './rational';

/**
 * The fraction of least denominator in [lo, hi], and the least one if several integers lie there.
 * It follows the continued fraction that the two ends share until an integer fits between them.
 */
export function simplestBetween(lo: Fraction, hi: Fraction): Fraction {
  let [a, b, c, d] = [numerator(lo), lo.d, numerator(hi), hi.d];
  let [p0, q0, p1, q1] = [0n, 1n, 1n, 0n];
  for (;;) {
    const ceiling = -floorDiv(-a, b);
    if (ceiling * d <= c) return new Fraction(ceiling * p1 + p0, ceiling * q1 + q0);
    const whole = ceiling - 1n;
    [p0, q0, p1, q1] = [p1, q1, whole * p1 + p0, whole * q1 + q0];
    [a, b, c, d] = [d, c - whole * d, b, a - whole * b];
  }
}
