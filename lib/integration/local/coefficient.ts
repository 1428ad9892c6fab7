import { plus, times, within } from '@/lib/expr/arithmetic';
import type { Real } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

/**
 * A function of the distance t whose values stay within `bounds`; a constant if it is `exact`.
 *
 * Call a set of distances thick if the integral of 1/(t|ln t|) over it diverges at 0. Then so does
 * that of every stronger scale, and the set comes arbitrarily near 0.
 */
export interface Coefficient extends Real {
  /** Never 0, even if the bounds touch it. */
  nonzero?: boolean;
  /** Above some positive constant on a thick set. */
  rises?: boolean;
  /** Below some negative constant on a thick set. */
  falls?: boolean;
}

/** Known up to rounding, so that dividing by it and multiplying back loses nothing. */
export function isSharp({ bounds }: Real): boolean {
  return bounds.hi - bounds.lo < 1e-6 * I.magnitude(bounds);
}

/** ±1 if the coefficient has that sign at every distance, and otherwise 0. */
export function signOf({ bounds: { lo, hi }, nonzero }: Coefficient): -1 | 0 | 1 {
  if (lo > 0 || (nonzero && lo === 0)) return 1;
  return hi < 0 || (nonzero && hi === 0) ? -1 : 0;
}

export function rises(c: Coefficient): boolean {
  return c.bounds.lo > 0 || c.rises === true;
}

export function falls(c: Coefficient): boolean {
  return c.bounds.hi < 0 || c.falls === true;
}

export function sumOf(u: Coefficient, v: Coefficient): Coefficient {
  const sum = plus(u, v);
  if (!I.contains(sum.bounds, 0)) return sum;
  const [p, q] = [u.bounds, v.bounds];
  const agree = (p.lo >= 0 && q.lo >= 0) || (p.hi <= 0 && q.hi <= 0);
  return {
    ...sum,
    nonzero: agree && (signOf(u) !== 0 || signOf(v) !== 0),
    rises: (rises(u) && q.lo >= 0) || (rises(v) && p.lo >= 0),
    falls: (falls(u) && q.hi <= 0) || (falls(v) && p.hi <= 0),
  };
}

/** Two thick sets need not meet, so peaks survive only a factor that stays away from 0. */
export function productOf(u: Coefficient, v: Coefficient): Coefficient {
  const product = times(u, v);
  if (!I.contains(product.bounds, 0)) return product;
  const nonzero = signOf(u) * signOf(v) !== 0;
  const [steady, other] = I.contains(u.bounds, 0) ? [v, u] : [u, v];
  if (steady.bounds.lo > 0)
    return { ...product, nonzero, rises: rises(other), falls: falls(other) };
  if (steady.bounds.hi < 0)
    return { ...product, nonzero, rises: falls(other), falls: rises(other) };
  return { ...product, nonzero };
}

/** A function of c that increases with |c| from 0, such as c², given the bounds on it. */
export function sizeOf(c: Coefficient, bounds: Interval): Coefficient {
  return { ...within(bounds), nonzero: signOf(c) !== 0, rises: rises(c) || falls(c) };
}
