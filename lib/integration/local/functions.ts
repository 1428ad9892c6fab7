import Fraction from 'fraction.js';

import { known, minus, MINUS_ONE, ONE, over, times, within, ZERO } from '@/lib/expr/arithmetic';
import { operate } from '@/lib/expr/evaluate';
import { CONTINUOUS, type Operation } from '@/lib/expr/operation';
import { rationalPower } from '@/lib/expr/powers';
import { apply, type Real } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';

import { isSharp, productOf, signOf, sizeOf } from './coefficient';
import {
  add,
  collapse,
  type Form,
  multiply,
  negate,
  Obstacle,
  partsOf,
  rangeOf,
  scaled,
  single,
  square,
  type Term,
  type Zone,
} from './form';
import { dominance, LOGARITHM, POLE, powerOfT, scalePower, scaleRatio, STEADY } from './scale';

/** A function that outruns every power of t is compared with this one. */
const STEEPEST = 64;
const INVERSE = rationalPower(new Fraction(-1));

/** For an argument at which the function is defined. */
function valueOf(name: 'sin' | 'cos' | 'exp' | 'ln', at: Real): Real {
  const value = at.exact && operate(name, at);
  return value && value.kind === 'value' ? value : within(I[name](at.bounds));
}

/** Gives g⁽ᵏ⁾(at)/k!, from those of lower order. */
type Recurrence = (at: Real, k: number, lower: Real[]) => Real;

function coefficients(next: Recurrence, at: Real, count: number): Real[] {
  const list: Real[] = [];
  for (let k = 0; k < count; k++) list.push(next(at, k, list));
  return list;
}

/** g(centre + r) by Taylor's theorem, with Lagrange's remainder. g must be smooth in between. */
function compose(next: Recurrence, centre: Real, r: Form, zone: Zone): Form {
  if (r.length === 0) return single(next(centre, 0, []));
  const between = within(I.add(centre.bounds, I.hull(I.ZERO, rangeOf(r, zone.t))));
  const remainder = coefficients(next, between, zone.terms + 1)[zone.terms];
  return coefficients(next, centre, zone.terms).reduceRight((sum, c, k) => {
    // This partial sum has k more factors of r to come, so it needs k fewer terms.
    const inner = { t: zone.t, terms: zone.terms - k };
    return add(single(c), multiply(sum, r, inner), inner);
  }, single(remainder));
}

/** Writes a positive form as lead·(1 + r), with 1 + r away from 0. */
function factor(u: Form, zone: Zone): { lead: Term; r: Form } {
  const [lead, ...rest] = u;
  if (isSharp(lead.c)) {
    const r = scaled(rest, over(ONE, lead.c), scaleRatio(STEADY, lead.scale));
    const { lo, hi } = rangeOf(r, zone.t);
    if (lo > -0.5 && hi < 1) return { lead, r };
  }
  return { lead: collapse(u, zone.t), r: [] };
}

/**
 * A phase that is an exact sum of scales, at least as strong as L, is eventually monotone, and over
 * each of its periods its speed and the weight 1/(tL) change by a bounded factor. So the arcs where a
 * wave is near 1 form a thick set, as do those near −1, and a blur under 1 radian spares both.
 */
function sweeps(growing: Form, rest: Form, zone: Zone): boolean {
  const fast = (dominance(growing[0].scale, LOGARITHM) ?? -1) >= 0;
  const exact = growing.every(({ c, scale }) => [c, ...Object.values(scale)].every((u) => u.exact));
  return fast && exact && I.width(rangeOf(rest, zone.t)) < 1;
}

export function wave(name: 'sin' | 'cos', u: Form, zone: Zone): Form {
  const { growing, steady, fading } = partsOf(u);
  if (growing.length > 0) {
    const peaks = sweeps(growing, u.slice(growing.length), zone);
    return single({ ...within(I.UNIT_BALL), rises: peaks, falls: peaks });
  }
  if (I.magnitude(rangeOf(fading, zone.t)) > 2) throw Obstacle.UNKNOWN;
  const next: Recurrence = (at, k, lower) => {
    if (k > 1) return over(lower[k - 2], known(k - k * k));
    if (k === 0) return valueOf(name, at);
    return name === 'sin' ? valueOf('cos', at) : minus(ZERO, valueOf('sin', at));
  };
  return compose(next, steady, fading, zone);
}

/** exp(ρ·L) is t^−ρ, so bounds on the ratio ρ of the argument to L give a power to compare with. */
function expOfGrowing(u: Form, zone: Zone): Term {
  if (u.length === 0) return { c: ONE, scale: STEADY };
  if (u.length === 1 && dominance(u[0].scale, POLE) === 0 && u[0].c.exact) {
    return { c: ONE, scale: { ...STEADY, rate: u[0].c } };
  }
  if (u.length === 1 && dominance(u[0].scale, LOGARITHM) === 0 && isSharp(u[0].c)) {
    return { c: ONE, scale: powerOfT(minus(ZERO, u[0].c)) };
  }
  const { lo, hi } = rangeOf(scaled(u, ONE, scaleRatio(STEADY, LOGARITHM)), zone.t);
  if (lo > 0) {
    const least = Math.floor(16 * Math.min(lo, STEEPEST)) / 16;
    return { c: within({ lo: 1, hi: Infinity }), scale: powerOfT(known(-least)) };
  }
  if (hi > STEEPEST) throw Obstacle.UNKNOWN;
  const most = Math.ceil(16 * Math.max(hi, -STEEPEST)) / 16;
  return { c: { ...within({ lo: 0, hi: 1 }), nonzero: true }, scale: powerOfT(known(-most)) };
}

export function exp(u: Form, zone: Zone): Form {
  const { growing, steady, fading } = partsOf(u);
  const { c, scale } = expOfGrowing(growing, zone);
  const drift = rangeOf(fading, zone.t);
  if (I.magnitude(drift) > 1 || I.magnitude(steady.bounds) > 700) {
    const rest = within(I.exp(I.add(steady.bounds, drift)));
    return scaled(single({ ...rest, nonzero: true }), c, scale);
  }
  const next: Recurrence = (at, k, lower) =>
    k === 0 ? valueOf('exp', at) : over(lower[k - 1], known(k));
  const rest = compose(next, steady, fading, zone);
  return scaled(c.exact ? rest : [collapse(rest, zone.t)], c, scale);
}

export function ln(u: Form, zone: Zone): Form {
  const whole = collapse(u, zone.t).c;
  if (whole.bounds.hi <= 0) throw Obstacle.UNDEFINED;
  if (signOf(whole) !== 1) throw Obstacle.UNKNOWN;
  const { lead, r } = factor(u, zone);
  const next: Recurrence = (at, k, lower) => {
    if (k < 2) return k === 0 ? valueOf('ln', at) : over(ONE, at);
    return over(times(lower[k - 1], known(1 - k)), times(at, known(k)));
  };
  // ln L is no scale, but for L > 1 it lies between 0 and (4/e)·L^(1/4).
  const logLog = { ...within({ lo: 0, hi: 1.5 }), nonzero: true };
  const ofLead = [
    ...single(lead.scale.rate, POLE),
    ...single(minus(ZERO, lead.scale.alpha), LOGARITHM),
    ...single(productOf(logLog, lead.scale.beta), scalePower(LOGARITHM, known(0.25))),
    ...single(valueOf('ln', lead.c)),
  ];
  return add(ofLead, compose(next, ONE, r, zone), zone);
}

/** u^q for a constant q. The operation says which bases are allowed. */
export function power(operation: Operation, u: Form, q: Real, zone: Zone): Form {
  const raise = (base: Real): Real => {
    const value = apply(operation, { ...base, kind: 'value' }, { ...q, kind: 'value' });
    if (value.kind === 'value') return value;
    throw value.kind === 'undefined' ? Obstacle.UNDEFINED : Obstacle.UNKNOWN;
  };
  if (u.length === 0) return single(raise(ZERO));
  if (q.bounds.lo === 2 && q.bounds.hi === 2) return square(u, zone);
  if (!I.isBounded(q.bounds)) throw Obstacle.UNKNOWN;

  const whole = collapse(u, zone.t);
  const sign = signOf(whole.c);
  if (sign < 0) {
    const flip = raise(MINUS_ONE);
    return scaled(power(operation, negate(u), q, zone), flip);
  }
  if (sign === 0) {
    const regularity = operation.regularity?.(whole.c.bounds, q.bounds) ?? CONTINUOUS;
    if (regularity < CONTINUOUS) throw Obstacle.UNKNOWN;
    return single(within(operation.interval(whole.c.bounds, q.bounds)), scalePower(whole.scale, q));
  }

  const { lead, r } = factor(u, zone);
  const next: Recurrence = (at, k, lower) => {
    if (k === 0) return raise(at);
    return over(times(lower[k - 1], minus(q, known(k - 1))), times(at, known(k)));
  };
  const c = lead.c.exact ? raise(lead.c) : within(I.pow(lead.c.bounds, q.bounds));
  return scaled(compose(next, ONE, r, zone), { ...c, nonzero: true }, scalePower(lead.scale, q));
}

export function divide(u: Form, v: Form, zone: Zone): Form {
  return multiply(u, power(INVERSE, v, MINUS_ONE, zone), zone);
}

export function abs(u: Form, zone: Zone): Form {
  const { c, scale } = collapse(u, zone.t);
  if (c.bounds.lo >= 0) return u;
  return c.bounds.hi <= 0 ? negate(u) : single(sizeOf(c, I.abs(c.bounds)), scale);
}

/** The integer part, if it is the same throughout, and whether u is proven never to equal it. */
function wholePart(u: Form, zone: Zone): { whole: number; fractional: boolean } | null {
  const { lo, hi } = rangeOf(u, zone.t);
  const top = Math.floor(hi);
  if (!Number.isSafeInteger(top) || lo <= top - 1) return null;
  if (lo > top) return { whole: top, fractional: true };
  const excess = collapse(add(u, single(known(-top)), zone), zone.t).c;
  if (signOf(excess) < 0) return { whole: top - 1, fractional: true };
  return excess.bounds.lo >= 0 ? { whole: top, fractional: signOf(excess) > 0 } : null;
}

export function floor(u: Form, zone: Zone): Form {
  if (partsOf(u).growing.length > 0) return add(u, single(within({ lo: -1, hi: 0 })), zone);
  const part = wholePart(u, zone);
  if (!part) throw Obstacle.UNKNOWN;
  return single(known(part.whole));
}

/** uᵛ for an exponent that varies. It is exp(v·ln u) only once u is proven positive. */
export function varyingPower(u: Form, v: Form, wholeExponent: boolean, zone: Zone): Form {
  const ofPositive = (base: Form): Form => exp(multiply(v, ln(base, zone), zone), zone);
  const sign = signOf(collapse(u, zone.t).c);
  if (sign > 0) return ofPositive(u);
  if (sign < 0 && wholeExponent) return scaled(ofPositive(negate(u)), within(I.UNIT_BALL));
  if (sign < 0 && wholePart(v, zone)?.fractional) throw Obstacle.UNDEFINED;
  if (u.length === 0 && signOf(collapse(v, zone.t).c) > 0) return u;
  throw Obstacle.UNKNOWN;
}
