import Decimal from 'decimal.js';

import { fromDouble, numerator } from '@/lib/math/rational';
import type { Series } from '@/lib/math/weierstrass/series';

/** Enough digits to take cos(bⁿπx) as it stands, with no reduction of the angle. */
export const Long = Decimal.clone({ precision: 130 });

export const LONG_PI = Long.acos(-1);

/** The partial sum, straight from its definition. */
export function longSum({ a, b, N }: Series, x: Decimal.Value): Decimal {
  let sum = new Long(0);
  for (let n = 0; n < N; n++) {
    sum = sum.add(Long.pow(a, n).mul(Long.cos(Long.pow(b, n).mul(LONG_PI).mul(x))));
  }
  return sum;
}

/** The series at a double, to about 1e-13; far quicker than `longSum`. */
export function quickSum({ a, b, N }: Series, x: number): number {
  const exact = fromDouble(x);
  let [turns, sum] = [numerator(exact), 0];
  for (let n = 0; n < N && a ** n > 1e-16; n++) {
    turns %= 2n * exact.d;
    sum += a ** n * Math.cos((Math.PI * Number((turns << 60n) / exact.d)) / 2 ** 60);
    turns *= BigInt(b);
  }
  return sum;
}
