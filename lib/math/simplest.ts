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

/** p/q is the mediant of two neighbours, between which every other fraction has a larger q. */
export interface Mediant {
  p: number;
  q: number;
  /** The doubles nearest to those neighbours. */
  below: number;
  above: number;
}

const MAX_TERM = 2 ** 50;

/**
 * The same search in doubles, for loops that cannot afford BigInt. Rounding may lead it to a
 * fraction just outside [lo, hi], but what it writes into `found` is always a true mediant.
 */
export function guessSimplest(lo: number, hi: number, found: Mediant): boolean {
  let p0 = 0;
  let q0 = 1;
  let p1 = 1;
  let q1 = 0;
  let t = Math.ceil(lo);
  while (t > hi && q1 < MAX_TERM) {
    const whole = t - 1;
    const p = whole * p1 + p0;
    const q = whole * q1 + q0;
    const next = 1 / (hi - whole);
    hi = 1 / (lo - whole);
    lo = next;
    p0 = p1;
    q0 = q1;
    p1 = p;
    q1 = q;
    t = Math.ceil(lo);
    if (!(t > 1)) return false;
  }
  const p = t * p1 + p0;
  const q = t * q1 + q0;
  if (!(q < MAX_TERM && p < MAX_TERM && p > -MAX_TERM)) return false;
  const one = q1 === 0 ? Infinity : p1 / q1;
  const other = q1 === 0 ? -Infinity : (p - p1) / (q - q1);
  found.p = p;
  found.q = q;
  found.below = one < other ? one : other;
  found.above = one < other ? other : one;
  return true;
}
