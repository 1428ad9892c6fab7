import type Fraction from 'fraction.js';

import type { Interval } from '@/lib/math/interval';
import type { Range } from '@/lib/plot/figure';

import type { Closed } from './closed-form';
import type { Mode } from './ids';

/** An ε with 0 < ε < 1. */
export type Tolerance = Closed & { rational: Fraction };

/** `height` on an open or a closed interval, and 0 elsewhere. */
export interface Block {
  kind: 'block';
  base: Range;
  height: number;
  closed: boolean;
}

/** The graph of one term, in doubles. */
export type Shape =
  /** It is monotone between its corners. */
  { kind: 'curve'; at(x: number): number; corners?: readonly number[] } | Block;

/**
 * A sequence f_n with its limit f, known by closed forms. The bad set is {|f_n − f| > ε}. An answer
 * about a point is null when the point cannot be told from an end of a piece.
 */
export interface Sequence {
  /** The domain is [0, 1] or [0, ∞). */
  end: number;
  /** The limit is 0 on the rest of the domain. */
  limitAtOne: 0 | 1;
  /** The least value of any term. */
  floor: 0 | -1;
  /** The measure of the set where f_n does not tend to f. */
  divergent: 0 | 1;
  holds(p: Fraction): Record<Mode, boolean>;

  sup(n: number): Closed;
  badMeasure(n: number, eps: Tolerance): Closed;
  norm(n: number, p: Fraction): Closed;

  valueAt(n: number, x: Closed): Closed | null;
  errorAt(n: number, x: Closed): Closed | null;
  /**
   * Encloses N(ε, x), the least N such that x lies in no bad set from the Nth on. For each of these
   * sequences it is `never` exactly where f_n(x) does not tend to f(x), whatever ε is.
   */
  threshold(eps: Tolerance, x: Closed): Interval | 'never' | null;
  /** The largest N(ε, x), if there is one. */
  deadline(eps: Tolerance): Interval | null;

  shape(n: number): Shape;
  /** The ends of the bad set, when its measure is positive. */
  badSet(n: number, eps: number): Range;
  /** N(ε, x) in doubles, for drawing; ∞ where there is none. */
  roughThreshold(eps: number, x: number): number;
}
