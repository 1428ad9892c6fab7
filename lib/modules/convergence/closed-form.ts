import Fraction from 'fraction.js';

import { constant } from '@/lib/expr/constant';
import { fromFraction, pow, type Interval } from '@/lib/math/interval';
import { bounds, closedForm, exact, none, type Quantity } from '@/lib/math/quantity';
import { bitLength, fractionPower } from '@/lib/math/rational';
import { num } from '@/lib/text/rich';

/** A real number with an exact way of writing it: `text`, then `raised`, then `after`. */
export interface Closed {
  /** Null if it is irrational, or a power too long to be worth expanding. */
  rational: Fraction | null;
  bounds: Interval;
  text: string;
  raised?: string;
  after?: string;
}

export function ratio(value: Fraction | number, text?: string): Closed & { rational: Fraction } {
  const rational = new Fraction(value);
  return { rational, bounds: fromFraction(rational), text: text ?? rational.toFraction() };
}

/** A point as the learner typed it. */
export function typedPoint(text: string): Closed {
  const { rational, bounds } = constant(text);
  return { rational: rational ?? null, bounds, text };
}

export const bracketed = (text: string): string => (/^[\d.]+$/.test(text) ? text : `(${text})`);

const SMALLEST_NORMAL = 1e-300;
const SHORT_BITS = 256;
const LONG_BITS = 8192;

/** Only a short fraction is searched for a root. */
function rationalPower(base: Fraction, exponent: Fraction, mostBits: number): Fraction | null {
  const quick = exponent.d === 1n || bitLength(base.n | base.d) <= 64;
  return quick ? fractionPower(base, exponent, mostBits) : null;
}

/** For a base that is not itself written as a power, and is positive if the exponent is not. */
export function power(base: Closed, exponent: Fraction | number): Closed {
  const e = ratio(exponent);
  const enclosure = pow(base.bounds, e.bounds);
  // Below the range of doubles only the fraction can supply digits.
  const mostBits = enclosure.lo < SMALLEST_NORMAL ? LONG_BITS : SHORT_BITS;
  return {
    rational: base.rational && rationalPower(base.rational, e.rational, mostBits),
    bounds: enclosure,
    text: bracketed(base.text),
    raised: e.text,
  };
}

/** The sign of a − b, or null if the enclosures cannot tell. */
export function compare(a: Closed, b: Closed): number | null {
  if (a.rational && b.rational) return a.rational.compare(b.rational);
  if (a.bounds.hi < b.bounds.lo) return -1;
  return a.bounds.lo > b.bounds.hi ? 1 : null;
}

/** The integers between which ⌈a⌉ lies. */
export function ceiling({ rational, bounds }: Pick<Closed, 'rational' | 'bounds'>): Interval {
  if (rational) return fromFraction(rational.ceil());
  return { lo: Math.ceil(bounds.lo), hi: Math.ceil(bounds.hi) };
}

/** An integer that is known to lie in this interval. */
export function wholeNumber({ lo, hi }: Interval): Quantity {
  return lo === hi && Number.isSafeInteger(lo) ? exact(lo) : bounds(lo, hi);
}

/** A short fraction is shown as one; anything else keeps its form, as 0.9¹² does. */
export function toQuantity(value: Closed | null): Quantity {
  if (!value) return none('undecided');
  const { rational, text, raised, after } = value;
  const asFraction = !raised || Math.abs(value.bounds.lo) < SMALLEST_NORMAL;
  if (rational && (asFraction || rational.d <= 100_000n)) return exact(rational);
  const form = [...num(text, { raised }), ...(after ? num(after) : [])];
  return closedForm(form, value.bounds);
}
