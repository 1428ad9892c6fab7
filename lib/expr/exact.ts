import Fraction from 'fraction.js';

import * as I from '@/lib/math/interval';
import { floorDiv, fractionPower, numerator } from '@/lib/math/rational';

/** The number rational + pi·π. Since π is irrational, each number has one such form. */
export interface Exact {
  readonly rational: Fraction;
  readonly pi: Fraction;
}

/** null says only that the result was not found in ℚ + ℚπ. */
export type ExactResult = Exact | 'undefined' | null;

/** Longer numerators and denominators are given up for bounds, so that no input takes long. */
const MAX_BITS = 2048;
const TOO_LONG = 1n << BigInt(MAX_BITS);
const NOUGHT = new Fraction(0);

export const EXACT_PI: Exact = { rational: NOUGHT, pi: new Fraction(1) };

export function ofRational(rational: Fraction): Exact {
  return { rational, pi: NOUGHT };
}

export function isRational(u: Exact): boolean {
  return u.pi.n === 0n;
}

export function isZero(u: Exact): boolean {
  return u.rational.n === 0n && isRational(u);
}

export function isManageable({ rational, pi }: Exact): boolean {
  return rational.n < TOO_LONG && rational.d < TOO_LONG && pi.n < TOO_LONG && pi.d < TOO_LONG;
}

export function boundsOf(u: Exact): I.Interval {
  const rational = I.fromFraction(u.rational);
  return isRational(u) ? rational : I.add(rational, I.mul(I.fromFraction(u.pi), I.PI));
}

function times(u: Exact, k: Fraction): Exact {
  return { rational: u.rational.mul(k), pi: isRational(u) ? NOUGHT : u.pi.mul(k) };
}

export function neg(u: Exact): Exact {
  return { rational: u.rational.neg(), pi: isRational(u) ? NOUGHT : u.pi.neg() };
}

export function add(u: Exact, v: Exact): Exact {
  return { rational: u.rational.add(v.rational), pi: isRational(v) ? u.pi : u.pi.add(v.pi) };
}

export function sub(u: Exact, v: Exact): Exact {
  return { rational: u.rational.sub(v.rational), pi: isRational(v) ? u.pi : u.pi.sub(v.pi) };
}

export function mul(u: Exact, v: Exact): ExactResult {
  if (isRational(v)) return times(u, v.rational);
  return isRational(u) ? times(v, u.rational) : null;
}

export function div(u: Exact, v: Exact): ExactResult {
  if (isZero(v)) return 'undefined';
  if (isRational(v)) return times(u, v.rational.inverse());
  const ratio = u.pi.div(v.pi);
  return v.rational.mul(ratio).equals(u.rational) ? ofRational(ratio) : null;
}

export function abs(u: Exact): ExactResult {
  const { lo, hi } = boundsOf(u);
  if (lo >= 0) return u;
  return hi <= 0 ? neg(u) : null;
}

export function floor(u: Exact): ExactResult {
  if (!isRational(u)) return null;
  return ofRational(new Fraction(floorDiv(numerator(u.rational), u.rational.d), 1n));
}

/** u^q, with real odd roots of negative numbers. */
export function power(u: Exact, q: Fraction): ExactResult {
  if (isZero(u)) return numerator(q) > 0n ? u : 'undefined';
  if (!isRational(u)) return q.equals(1) ? u : null;
  if (u.rational.s < 0n && q.d % 2n === 0n) return 'undefined';
  const raised = fractionPower(u.rational, q, MAX_BITS);
  return raised && ofRational(raised);
}

/** The k in 0 … period − 1 with u ≡ kπ/parts, if there is one. */
function stepsOfPi(u: Exact, parts: bigint, period: bigint): number | null {
  if (u.rational.n !== 0n || parts % u.pi.d !== 0n) return null;
  return Number(((((numerator(u.pi) * parts) / u.pi.d) % period) + period) % period);
}

/** 2 sin(kπ/6). By Niven's theorem no other rational multiple of π has a rational sine. */
const TWICE_SINE = [0, 1, null, 2, null, 1, 0, -1, null, -2, null, -1];

function shiftedSine(u: Exact, sixths: number): ExactResult {
  const k = stepsOfPi(u, 6n, 12n);
  const twice = k === null ? null : TWICE_SINE[(k + sixths) % 12];
  return twice === null ? null : ofRational(new Fraction(twice, 2));
}

export function sin(u: Exact): ExactResult {
  return shiftedSine(u, 0);
}

export function cos(u: Exact): ExactResult {
  return shiftedSine(u, 3);
}

export function tan(u: Exact): ExactResult {
  const k = stepsOfPi(u, 4n, 4n);
  if (k === 2) return 'undefined';
  return k === null ? null : ofRational(new Fraction(k === 3 ? -1 : k));
}
