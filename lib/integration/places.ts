import type Fraction from 'fraction.js';

import type { Exact } from '@/lib/expr/exact';
import { compareReals, rationalOf, type Real } from '@/lib/expr/real';
import { unary } from '@/lib/expr/tree';
import { roundFraction, terminating, writeDecimal } from '@/lib/math/decimal';
import { type Interval, magnitude } from '@/lib/math/interval';
import { clamp } from '@/lib/math/numbers';
import { bounds, exact, none, type Quantity } from '@/lib/math/quantity';
import { fromDouble } from '@/lib/math/rational';
import { num } from '@/lib/text/rich';

import { minus, ZERO } from './local/coefficient';
import { sameConstant } from './local/valuation';
import type { Place } from './results';

/** The sign of u − v, or null if they are too close to tell. */
export function comparePlaces(u: Place, v: Place): -1 | 0 | 1 | null {
  if (u === v) return 0;
  return compareReals(u, v) ?? (u.expr && v.expr && sameConstant(u.expr, v.expr) ? 0 : null);
}

export function mirrored(place: Place): Place {
  const { expr } = place;
  return { ...minus(ZERO, place), expr: expr && unary('neg', expr) };
}

const LONGEST_TEXT = 24;

/** A decimal where one ends soon, since that is how such a number is usually typed. */
function rationalText(q: Fraction): string {
  const decimal = terminating(q, 12);
  const written = decimal && writeDecimal(decimal, true);
  return written && written.power === undefined ? written.mantissa : q.toFraction();
}

/** Such as 0.316, 1/3 or 3π/2-1, which the parser reads back; null if it would be long. */
export function exactText({ rational, pi }: Exact): string | null {
  const sign = pi.s < 0n ? '-' : '';
  const multiple = `${sign}${pi.n === 1n ? '' : pi.n}π${pi.d === 1n ? '' : `/${pi.d}`}`;
  const offset = rational.n === 0n ? '' : (rational.s > 0n ? '+' : '') + rationalText(rational);
  const text = pi.n === 0n ? rationalText(rational) : multiple + offset;
  return text.length <= LONGEST_TEXT ? text : null;
}

/** How many digits place a point to `extra` digits of a length beside it. */
export function digitsWithin(place: Real, length: number, extra: number): number {
  return clamp(extra + Math.ceil(Math.log10(magnitude(place.bounds) / length)), extra, 16) || 16;
}

/** Text for an end of an interval of this length: the place itself, or a decimal just inside. */
export function constantText(place: Real, direction: 'up' | 'down', length: number): string {
  const text = place.exact && exactText(place.exact);
  if (text) return text.replace('π', 'pi');
  const inside = fromDouble(direction === 'up' ? place.bounds.hi : place.bounds.lo);
  const digits = digitsWithin(place, length, 7);
  const { mantissa, power } = writeDecimal(roundFraction(inside, digits, direction));
  return power === undefined ? mantissa : `${mantissa}e${power}`;
}

/** Bounds that say nothing are reported as such. */
export function enclosed({ lo, hi }: Interval): Quantity {
  return lo > -Infinity || hi < Infinity ? bounds(lo + 0, hi + 0) : none('undecided');
}

export function quantityOfReal(real: Real): Quantity {
  const rational = rationalOf(real);
  if (rational) return exact(rational);
  const text = real.exact && exactText(real.exact);
  if (!text) return enclosed(real.bounds);
  return exact({ form: num(text), lower: real.bounds.lo, upper: real.bounds.hi });
}
