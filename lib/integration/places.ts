import { minus, ZERO } from '@/lib/expr/arithmetic';
import { exactText } from '@/lib/expr/quantities';
import { compareReals, type Real } from '@/lib/expr/real';
import { unary } from '@/lib/expr/tree';
import { roundFraction, writeDecimal } from '@/lib/math/decimal';
import { magnitude } from '@/lib/math/interval';
import { clamp } from '@/lib/math/numbers';
import { fromDouble } from '@/lib/math/rational';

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
