import Decimal from 'decimal.js';
import type Fraction from 'fraction.js';

import type { Interval } from '@/lib/math/interval';
import { fromDouble, numerator } from '@/lib/math/rational';

/** Sixty-digit arithmetic from an independent library, to check bounds against. */
export const Precise = Decimal.clone({ precision: 60 });

/** A double is read as its exact binary value. */
export function precise(x: number | Fraction): Decimal {
  if (typeof x === 'number') return Number.isFinite(x) ? precise(fromDouble(x)) : new Precise(x);
  return new Precise(String(numerator(x))).div(String(x.d));
}

/** Whether the bounds hold a reference value, allowing for the reference's own last digits. */
export function holds({ lo, hi }: Interval, value: Decimal.Value, absolute = 0): boolean {
  const truth = new Precise(value);
  const slack = truth.abs().mul(1e-45).add(absolute);
  return precise(lo).lte(truth.add(slack)) && precise(hi).gte(truth.sub(slack));
}
