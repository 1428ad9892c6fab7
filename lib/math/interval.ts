import type Fraction from 'fraction.js';

import { fromDouble, toDouble } from './rational';
import {
  addDown,
  addUp,
  divDown,
  divUp,
  down,
  libraryDown,
  libraryUp,
  mulDown,
  mulUp,
  up,
} from './rounding';

/**
 * The real numbers from lo to hi. An infinite end means that no bound is known on that side.
 *
 * Every function here returns an interval that holds its value at each point of its arguments
 * where it is defined. Whether it is defined is a separate question, which `lib/expr` answers.
 */
export interface Interval {
  readonly lo: number;
  readonly hi: number;
}

export const ZERO: Interval = { lo: 0, hi: 0 };
export const ONE: Interval = { lo: 1, hi: 1 };
export const ENTIRE: Interval = { lo: -Infinity, hi: Infinity };
export const UNIT_BALL: Interval = { lo: -1, hi: 1 };
/** The nearest doubles to π and to e both fall short. */
export const PI: Interval = { lo: Math.PI, hi: up(Math.PI) };
export const E: Interval = { lo: Math.E, hi: up(Math.E) };

/** Exactly this double. For a decimal such as 0.3, use `fromFraction`. */
export function point(x: number): Interval {
  return { lo: x, hi: x };
}

export function fromFraction(q: Fraction): Interval {
  if (q.n === 0n) return ZERO;
  const x = toDouble(q);
  if (x === 0) return q.s > 0n ? { lo: 0, hi: up(0) } : { lo: down(0), hi: 0 };
  const dyadic = (q.d & (q.d - 1n)) === 0n;
  if (dyadic && Number.isFinite(x) && fromDouble(x).equals(q)) return point(x);
  return { lo: down(x), hi: up(x) };
}

export function isBounded(u: Interval): boolean {
  return u.lo > -Infinity && u.hi < Infinity;
}

export function contains(u: Interval, x: number): boolean {
  return u.lo <= x && x <= u.hi;
}

/** Rounded up. */
export function width(u: Interval): number {
  return addUp(u.hi, -u.lo);
}

/** For a bounded interval. */
export function midpoint(u: Interval): number {
  return u.lo === u.hi ? u.lo : u.lo / 2 + u.hi / 2;
}

/** The largest absolute value. */
export function magnitude(u: Interval): number {
  return Math.max(-u.lo, u.hi);
}

export function hull(u: Interval, v: Interval): Interval {
  return { lo: Math.min(u.lo, v.lo), hi: Math.max(u.hi, v.hi) };
}

/** For two enclosures of the same thing, which must overlap. */
export function intersect(u: Interval, v: Interval): Interval {
  return { lo: Math.max(u.lo, v.lo), hi: Math.min(u.hi, v.hi) };
}

export function neg(u: Interval): Interval {
  return { lo: 0 - u.hi, hi: 0 - u.lo };
}

export function add(u: Interval, v: Interval): Interval {
  return { lo: addDown(u.lo, v.lo), hi: addUp(u.hi, v.hi) };
}

export function sub(u: Interval, v: Interval): Interval {
  return { lo: addDown(u.lo, -v.hi), hi: addUp(u.hi, -v.lo) };
}

export function mul({ lo: a, hi: b }: Interval, { lo: c, hi: d }: Interval): Interval {
  if (a >= 0) return { lo: mulDown(c >= 0 ? a : b, c), hi: mulUp(d >= 0 ? b : a, d) };
  if (b <= 0) return { lo: mulDown(d >= 0 ? a : b, d), hi: mulUp(c >= 0 ? b : a, c) };
  if (c >= 0) return { lo: mulDown(a, d), hi: mulUp(b, d) };
  if (d <= 0) return { lo: mulDown(b, c), hi: mulUp(a, c) };
  return { lo: Math.min(mulDown(a, d), mulDown(b, c)), hi: Math.max(mulUp(a, c), mulUp(b, d)) };
}

/** Multiplies by exactly the double k. */
export function scale(u: Interval, k: number): Interval {
  return mul({ lo: k, hi: k }, u);
}

export function div(u: Interval, v: Interval): Interval {
  const { lo: a, hi: b } = u;
  const { lo: c, hi: d } = v;
  if (c > 0) return { lo: divDown(a, a >= 0 ? d : c), hi: divUp(b, b >= 0 ? c : d) };
  if (c < 0 && d <= 0) return div(neg(u), neg(v));
  if (a === 0 && b === 0) return ZERO;
  if (c < 0 || d === 0) return ENTIRE;
  return { lo: a >= 0 ? divDown(a, d) : -Infinity, hi: b <= 0 ? divUp(b, d) : Infinity };
}

export function abs(u: Interval): Interval {
  if (u.lo >= 0) return u;
  return u.hi <= 0 ? neg(u) : { lo: 0, hi: magnitude(u) };
}

export function floor(u: Interval): Interval {
  return { lo: Math.floor(u.lo), hi: Math.floor(u.hi) };
}

export function square(u: Interval): Interval {
  const { lo, hi } = abs(u);
  return { lo: mulDown(lo, lo), hi: mulUp(hi, hi) };
}

function rootOf(x: number, round: (root: number) => number): number {
  if (x <= 0) return 0;
  const root = Math.sqrt(x);
  return root * root === x && Math.fround(root) === root ? root : round(root);
}

export function sqrt(u: Interval): Interval {
  return { lo: rootOf(u.lo, down), hi: rootOf(u.hi, up) };
}

export function exp({ lo, hi }: Interval): Interval {
  const least = libraryDown(Math.exp(lo));
  const most = libraryUp(Math.exp(hi));
  const known = lo >= 0 ? 1 : 0;
  return { lo: least < known ? known : least, hi: hi <= 0 && most > 1 ? 1 : most };
}

export function ln({ lo, hi }: Interval): Interval {
  if (hi <= 0) return ENTIRE;
  return {
    lo: lo <= 0 ? -Infinity : lo === 1 ? 0 : libraryDown(Math.log(lo)),
    hi: hi === 1 ? 0 : libraryUp(Math.log(hi)),
  };
}

/** The range of a wave that is (−1)ᵏ at (k + phase)π and monotone in between. */
function wave(at: (x: number) => number, phase: number): (u: Interval) => Interval {
  const { ceil, PI: halfPeriod } = Math;
  const atZero = point(at(0));
  return ({ lo, hi }) => {
    const slack = (hi > -lo ? hi : -lo) * 4e-16;
    const first = ceil(lo / halfPeriod - phase - slack);
    const pastFirst = lo === hi ? -1 : hi / halfPeriod - phase + slack - first;
    if (!(pastFirst < 1)) return UNIT_BALL;
    // The value at 0 is exact, so it joins after the widening.
    const left = at(lo || hi);
    const right = at(hi || lo);
    const least = libraryDown(left < right ? left : right);
    const most = libraryUp(left < right ? right : left);
    const range = {
      lo: least < -1 || (pastFirst >= 0 && first % 2 !== 0) ? -1 : least,
      hi: most > 1 || (pastFirst >= 0 && first % 2 === 0) ? 1 : most,
    };
    if (lo && hi) return range;
    return lo === hi ? atZero : hull(range, atZero);
  };
}

export const sin = wave(Math.sin, 0.5);
export const cos = wave(Math.cos, 0);

/** Over less than π the cosine has at most one zero, and changes sign there. */
export function avoidsPolesOfTan({ lo, hi }: Interval): boolean {
  return hi - lo < 3.14159 && Math.cos(lo) > 0 === Math.cos(hi) > 0;
}

const tanAt = (x: number): Interval => div(sin(point(x)), cos(point(x)));

export function tan(u: Interval): Interval {
  return avoidsPolesOfTan(u) ? { lo: tanAt(u.lo).lo, hi: tanAt(u.hi).hi } : ENTIRE;
}

/** xᵏ for x ≥ 0 and k ≥ 1, by squaring, with every product rounded the same way. */
function raise(x: number, k: number, times: (a: number, b: number) => number): number {
  if (k === 1) return x;
  const half = raise(x, Math.floor(k / 2), times);
  return k % 2 === 0 ? times(half, half) : times(times(half, half), x);
}

/** uᵏ for an integer k. */
export function powInt(u: Interval, k: number): Interval {
  if (k === 2) return square(u);
  if (k === 0) return ONE;
  if (k < 0) return div(ONE, powInt(u, -k));
  const { lo, hi } = k % 2 === 0 ? abs(u) : u;
  return {
    lo: lo >= 0 ? raise(lo, k, mulDown) : -raise(-lo, k, mulUp),
    hi: hi >= 0 ? raise(hi, k, mulUp) : 0 - raise(-hi, k, mulDown),
  };
}

/** xʸ for x ≥ 0, or its limit where x is 0 or either is infinite. */
function powAt(x: number, y: number): Interval {
  if (x === 1 || y === 0) return ONE;
  if (x === 0 && y > 0) return ZERO;
  const value = Math.pow(x, y);
  const aboveOne = x > 1 === y > 0;
  return {
    lo: Math.max(libraryDown(value), aboveOne ? 1 : 0),
    hi: Math.min(libraryUp(value), aboveOne ? Infinity : 1),
  };
}

/** uᵛ over the part of u that is not negative. It is monotone in each, so the corners bound it. */
export function pow(u: Interval, v: Interval): Interval {
  const lo = Math.max(u.lo, 0);
  const hi = Math.max(u.hi, 0);
  if (v.lo === v.hi && Number.isInteger(v.lo) && Math.abs(v.lo) <= 64) {
    return powInt({ lo, hi }, v.lo);
  }
  return hull(hull(powAt(lo, v.lo), powAt(lo, v.hi)), hull(powAt(hi, v.lo), powAt(hi, v.hi)));
}
