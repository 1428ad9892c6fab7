import type Decimal from 'decimal.js';

import { fromFraction, type Interval } from '@/lib/math/interval';
import { isFraction, type Quantity } from '@/lib/math/quantity';

import { holds, Precise } from './precise';

/** Where a quantity claims the true value lies. It must be a number with a proof. */
export function claimed(quantity: Quantity | null): Interval {
  if (quantity?.kind === 'bounds') return { lo: quantity.lower, hi: quantity.upper };
  if (quantity?.kind !== 'exact') throw new Error(`No bounds in ${JSON.stringify(quantity)}`);
  const { value } = quantity;
  return isFraction(value) ? fromFraction(value) : { lo: value.lower, hi: value.upper };
}

/** Reference values have 20 digits, and their 0 may be anything below 1e-38. */
export function expectToHold(quantity: Quantity | null, truth: Decimal.Value): void {
  const bounds = claimed(quantity);
  const slack = new Precise(truth).abs().toNumber() * 1e-19 + 1e-38;
  expect({ bounds, truth, holds: holds(bounds, truth, slack) }).toEqual({
    bounds,
    truth,
    holds: true,
  });
}

/** The bounds hold the truth and are narrower than a tenth of its last digit asked for. */
export function expectPinned(quantity: Quantity | null, truth: Decimal.Value, digits = 6): void {
  expectToHold(quantity, truth);
  const { lo, hi } = claimed(quantity);
  const size = new Precise(truth).abs().toNumber();
  expect(hi - lo).toBeLessThanOrEqual(size * 10 ** (-digits - 1) + 1e-38);
}

/** Every result that a task gives, the last one included. */
export function resultsOf<T>(task: Generator<T | undefined, T, void>): T[] {
  const results: T[] = [];
  for (;;) {
    const { done, value } = task.next();
    if (value !== undefined) results.push(value);
    if (done) return results;
  }
}
