import type Fraction from 'fraction.js';

import { terminating, writeDecimal } from '@/lib/math/decimal';
import { closedForm, enclosed, exact, none, type Quantity } from '@/lib/math/quantity';
import { num } from '@/lib/text/rich';

import type { Exact } from './exact';
import { type PointValue, rationalOf, type Real } from './real';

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

export function quantityOfReal(real: Real): Quantity {
  const rational = rationalOf(real);
  if (rational) return exact(rational);
  const text = real.exact && exactText(real.exact);
  return text ? closedForm(num(text), real.bounds) : enclosed(real.bounds);
}

export function quantityOfValue(value: PointValue): Quantity {
  return value.kind === 'value' ? quantityOfReal(value) : none(value.kind);
}
