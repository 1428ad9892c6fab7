import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { fromDouble } from '@/lib/math/rational';

import * as X from './exact';
import { fromExact, type Real } from './real';

const sixteenths = new Map<number, Real>();

/** Exactly this double. Small ones recur as exponents, and are kept to spare BigInt arithmetic. */
export function known(x: number): Real {
  let real = sixteenths.get(x);
  if (!real) {
    real = { exact: X.ofRational(fromDouble(x)), bounds: I.point(x + 0) };
    if (Number.isInteger(16 * x) && Math.abs(x) <= 128) sixteenths.set(x, real);
  }
  return real;
}

export const ZERO = known(0);
export const ONE = known(1);
export const MINUS_ONE = known(-1);

export function within(bounds: Interval): Real {
  return bounds.lo === bounds.hi ? known(bounds.lo) : { exact: null, bounds };
}

export function isZero({ bounds }: Real): boolean {
  return bounds.lo === 0 && bounds.hi === 0;
}

function lift(
  onBounds: (u: Interval, v: Interval) => Interval,
  exactly: (u: X.Exact, v: X.Exact) => X.ExactResult,
  neutral: Real,
): (u: Real, v: Real) => Real {
  return (u, v) => {
    if (v === neutral && u.exact) return u;
    const bounds = onBounds(u.bounds, v.bounds);
    const exact = bounds.lo < bounds.hi && u.exact && v.exact && exactly(u.exact, v.exact);
    return exact && exact !== 'undefined' ? fromExact(exact) : within(bounds);
  };
}

export const plus = lift(I.add, X.add, ZERO);
export const minus = lift(I.sub, X.sub, ZERO);
export const times = lift(I.mul, X.mul, ONE);
/** For a divisor that is never 0. */
export const over = lift(I.div, X.div, ONE);
