import type { Ball } from '@/lib/math/ball';
import type { Interval } from '@/lib/math/interval';

import type { Exact, ExactResult } from './exact';
import type { Float } from './float';
import type { Series } from './series';

/** What is proven of a function restricted to a cell. A composition has the least of its parts. */
export const NOWHERE = 0;
export const MAYBE = 1;
export const DEFINED = 2;
export const CONTINUOUS = 3;
export const SMOOTH = 4;
export type Regularity = 0 | 1 | 2 | 3 | 4;

/** How tightly a formula holds together, from loose to tight. */
const BINDINGS = ['sum', 'signed', 'product', 'power', 'atom'] as const;

export interface Typeset {
  tex: string;
  binding: (typeof BINDINGS)[number];
}

/** The formula, in brackets if it binds more loosely than its place needs. */
export function held({ tex, binding }: Typeset, needed: Typeset['binding']): string {
  return BINDINGS.indexOf(binding) < BINDINGS.indexOf(needed) ? `\\left(${tex}\\right)` : tex;
}

/** Everything that the app knows about one operation. A unary one ignores v. */
export interface Operation {
  /** The result as a function of x in doubles. */
  float(u: Float, v: Float): Float;
  /** Holds every value taken where it is defined. */
  interval(u: Interval, v: Interval): Interval;
  /** The value to several hundred digits, or null where long arithmetic cannot give it. */
  ball(u: Ball, v: Ball): Ball | null;
  /** Left out by operations that are smooth everywhere. */
  regularity?(u: Interval, v: Interval): Regularity;
  /** Left out where `interval` already keeps every exact case exact. */
  exact?(u: Exact, v: Exact): ExactResult;
  /**
   * The derivatives where it is smooth, given its `value`. Where it is only continuous, item 1
   * still holds every difference quotient.
   */
  series(u: Series, v: Series, value: Interval): Series;
  tex(u: Typeset, v: Typeset): Typeset;
}

/** The regularity of a function whose only singular point is 0, where it is undefined. */
export function awayFromZero({ lo, hi }: Interval): Regularity {
  if (lo > 0 || hi < 0) return SMOOTH;
  return lo === hi ? NOWHERE : MAYBE;
}

/** The regularity of a function defined for u > 0, like ln. */
export function aboveZero({ lo, hi }: Interval): Regularity {
  if (lo > 0) return SMOOTH;
  return hi <= 0 ? NOWHERE : MAYBE;
}

/** The regularity of a function defined for u ≥ 0, like the square root. */
export function fromZero({ lo, hi }: Interval): Regularity {
  if (lo >= 0) return lo > 0 ? SMOOTH : CONTINUOUS;
  return hi < 0 ? NOWHERE : MAYBE;
}
