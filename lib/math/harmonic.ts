import Fraction from 'fraction.js';

import { integers } from './numbers';

/** 1 + 1/2 + … + 1/n. */
export function harmonic(n: number): Fraction {
  return integers(1, n).reduce((sum, k) => sum.add(1, k), new Fraction(0));
}
