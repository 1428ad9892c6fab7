import type Fraction from 'fraction.js';

import { type Interval, midpoint } from '@/lib/math/interval';
import { fromDouble, toDouble } from '@/lib/math/rational';

import { boundsOf, type Exact, isManageable, isRational, ofRational, sub } from './exact';
import { CONTINUOUS, NOWHERE, type Operation, SMOOTH } from './operation';

/** One real number: exactly where it lies in ℚ + ℚπ, and always between proven bounds. */
export interface Real {
  exact: Exact | null;
  bounds: Interval;
}

export type PointValue =
  | ({ kind: 'value' } & Real)
  /** Rounding straddles a jump or a pole. If there is a value, the bounds hold it. */
  | { kind: 'undecided'; bounds: Interval }
  | { kind: 'undefined' };

export function fromExact(exact: Exact): Real {
  return { exact: isManageable(exact) ? exact : null, bounds: boundsOf(exact) };
}

export function fromRational(q: Fraction): Real {
  return fromExact(ofRational(q));
}

export function rationalOf({ exact }: Real): Fraction | null {
  return exact && isRational(exact) ? exact.rational : null;
}

/** A double within the bounds, for drawing. */
export function approximate({ exact, bounds }: Real): number {
  return exact ? toDouble(exact.rational) + toDouble(exact.pi) * Math.PI : midpoint(bounds);
}

/** The sign of u − v, or null if they are too close to tell. */
export function compareReals(u: Real, v: Real): -1 | 0 | 1 | null {
  if (u.bounds.hi < v.bounds.lo) return -1;
  if (u.bounds.lo > v.bounds.hi) return 1;
  if (!u.exact || !v.exact) return null;
  // A difference that is not written as 0 is not 0, so bounds that only touch 0 give its sign.
  const { lo, hi } = boundsOf(sub(u.exact, v.exact));
  if (lo >= 0) return hi > 0 ? 1 : 0;
  return hi <= 0 ? -1 : null;
}

/** Applies an operation exactly if it can, and otherwise in intervals. */
export function apply(operation: Operation, u: PointValue, v: PointValue): PointValue {
  if (u.kind === 'undefined') return u;
  if (v.kind === 'undefined') return v;
  const known = u.kind === 'value' && v.kind === 'value';
  const exact = known && u.exact && v.exact && operation.exact?.(u.exact, v.exact);
  if (exact === 'undefined') return { kind: 'undefined' };
  if (exact) return { kind: 'value', ...fromExact(exact) };

  const regularity = operation.regularity?.(u.bounds, v.bounds) ?? SMOOTH;
  if (regularity === NOWHERE) return { kind: 'undefined' };
  const bounds = operation.interval(u.bounds, v.bounds);
  if (!known || regularity < CONTINUOUS) return { kind: 'undecided', bounds };
  const pinned = bounds.lo === bounds.hi;
  return { kind: 'value', exact: pinned ? ofRational(fromDouble(bounds.lo)) : null, bounds };
}
