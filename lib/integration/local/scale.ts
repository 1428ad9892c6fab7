import { isZero, known, minus, MINUS_ONE, ONE, plus, times, ZERO } from '@/lib/expr/arithmetic';
import { compareReals, type Real } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

/** The positive function exp(rate/t)·tᵅ·Lᵝ of a distance t, where L = |ln t|. */
export interface Scale {
  rate: Real;
  alpha: Real;
  beta: Real;
}

/** Distances stay below 1/e, so that L > 1. */
export const MAX_RADIUS = 1 / 4;

export function powerOfT(alpha: Real): Scale {
  return { rate: ZERO, alpha, beta: ZERO };
}

export const STEADY = powerOfT(ZERO);
export const POLE = powerOfT(MINUS_ONE);
export const LOGARITHM: Scale = { ...STEADY, beta: ONE };
/** The weakest scale whose integral diverges at 0. */
const BORDERLINE: Scale = { ...POLE, beta: MINUS_ONE };

const POSITIVE: Interval = { lo: 0, hi: Infinity };
const MAX_LOG_POWER = 64;

const compare = (u: Real, v: Real): number | null => (u === v && u.exact ? 0 : compareReals(u, v));

/** Positive if u/v → ∞ as t → 0, negative if u/v → 0, and null if rounding hides which. */
export function dominance(u: Scale, v: Scale): number | null {
  const byRate = compare(u.rate, v.rate);
  const byPower = byRate === 0 ? compare(v.alpha, u.alpha) : byRate;
  return byPower === 0 ? compare(u.beta, v.beta) : byPower;
}

export function grows(scale: Scale): boolean {
  return (dominance(scale, STEADY) ?? 0) > 0;
}

export function fades(scale: Scale): boolean {
  return (dominance(scale, STEADY) ?? 0) < 0;
}

export function diverges(scale: Scale): boolean {
  return (dominance(scale, BORDERLINE) ?? -1) >= 0;
}

export function scaleProduct(u: Scale, v: Scale): Scale {
  if (v === STEADY) return u;
  return { rate: plus(u.rate, v.rate), alpha: plus(u.alpha, v.alpha), beta: plus(u.beta, v.beta) };
}

export function scaleRatio(u: Scale, v: Scale): Scale {
  return {
    rate: minus(u.rate, v.rate),
    alpha: minus(u.alpha, v.alpha),
    beta: minus(u.beta, v.beta),
  };
}

export function scalePower(u: Scale, q: Real): Scale {
  return { rate: times(u.rate, q), alpha: times(u.alpha, q), beta: times(u.beta, q) };
}

const logOf = (t: Interval): Interval => I.neg(I.ln(t));

/** For α, β > 0. As a function of L, e^(−αL)·Lᵝ rises until L = β/α and then falls. */
function underPeak(alpha: number, beta: number, t: Interval): Interval {
  const least = logOf(t).lo;
  const peak = I.div(I.point(beta), I.point(alpha));
  const L = { lo: Math.max(peak.lo, least), hi: Math.max(peak.hi, least) };
  return { lo: 0, hi: I.exp(I.sub(I.scale(I.ln(L), beta), I.scale(L, alpha))).hi };
}

/** For a negative rate. exp(rate/t) is t to the power −rate/(tL), and tL is largest at the far end. */
function flatRange({ rate, alpha, beta }: Scale, t: Interval): Interval {
  const far = I.point(t.hi);
  const power = I.div(I.neg(rate.bounds), I.mul(far, logOf(far))).lo;
  const above = { rate: ZERO, alpha: plus(alpha, known(Math.min(Math.floor(power), 128))), beta };
  return { lo: 0, hi: scaleRange(above, t).hi };
}

/** Holds the scale at every positive distance in t. */
export function scaleRange(scale: Scale, t: Interval): Interval {
  const { rate, alpha, beta } = scale;
  if (rate.bounds.lo > 0) return I.div(I.ONE, flatRange(scaleRatio(STEADY, scale), t));
  if (!isZero(rate)) return rate.bounds.hi < 0 ? flatRange(scale, t) : POSITIVE;
  const a = alpha.bounds;
  const b = beta.bounds;
  if (isZero(beta)) return I.pow(t, a);
  const plain = I.mul(I.pow(t, a), I.pow(logOf(t), b));
  if (a.lo > 0 && b.hi > 0) return I.intersect(plain, underPeak(a.lo, b.hi, t));
  if (a.hi < 0 && b.lo < 0) return I.intersect(plain, I.div(I.ONE, underPeak(-a.hi, -b.lo, t)));
  return plain;
}

/** J(β) = ∫₀ᵗ s^(p−1)·Lᵝ ds for p > 0. By parts, p·J(β) = tᵖLᵝ + β·J(β − 1), and J ≥ 0. */
function byParts(p: Interval, beta: Interval, t: Interval): Interval {
  const head = I.div(I.mul(I.pow(t, p), I.pow(logOf(t), beta)), p);
  if (beta.hi <= 0) return beta.lo === 0 ? head : { lo: 0, hi: head.hi };
  return I.add(head, I.mul(I.div(beta, p), byParts(p, I.sub(beta, I.ONE), t)));
}

/** The integral of the scale from 0 to t; null if no bound is known. */
function primitive(scale: Scale, t: Interval): Interval | null {
  const { rate, alpha, beta } = scale;
  if (t.hi === 0) return I.ZERO;
  if (!isZero(rate)) return I.mul(scaleRange(scale, { lo: 0, hi: t.hi }), t);
  const p = plus(alpha, ONE);
  if (p.bounds.lo > 0 && beta.bounds.hi <= MAX_LOG_POWER) return byParts(p.bounds, beta.bounds, t);
  const q = plus(beta, ONE).bounds;
  return isZero(p) && q.hi < 0 ? I.div(I.pow(logOf(t), q), I.neg(q)) : null;
}

/** Holds the integral of the scale between two distances, of which the nearer may be 0. */
export function scaleIntegral(scale: Scale, near: Interval, far: Interval): Interval {
  const inner = primitive(scale, near);
  const outer = primitive(scale, far);
  return inner && outer ? I.intersect(I.sub(outer, inner), POSITIVE) : POSITIVE;
}
