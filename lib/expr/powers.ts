import Fraction from 'fraction.js';

import * as B from '@/lib/math/ball';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { fromDouble, numerator, toDouble } from '@/lib/math/rational';

import type { Sampler } from './closures';
import * as X from './exact';
import * as F from './float';
import {
  aboveZero,
  awayFromZero,
  CONTINUOUS,
  fromZero,
  held,
  MAYBE,
  NOWHERE,
  type Operation,
  type Regularity,
  SMOOTH,
} from './operation';
import * as S from './series';

const isWhole = (v: Interval): boolean => v.lo === v.hi && Number.isSafeInteger(v.lo);
const negativePart = (u: Interval): Interval => ({ lo: Math.max(-u.hi, 0), hi: -u.lo });

/** uᵛ for any exponent. A negative base needs a whole exponent, and a base of 0 a positive one. */
export const generalPower: Operation = {
  float: F.pow,
  interval(u, v) {
    if (u.lo >= 0) return I.pow(u, v);
    if (isWhole(v)) return I.powInt(u, v.lo);
    const wholes = { lo: Math.ceil(v.lo), hi: Math.floor(v.hi) };
    if (wholes.lo > wholes.hi) return I.pow(u, v);
    const eitherSign = I.mul(I.UNIT_BALL, I.pow(negativePart(u), wholes));
    return u.hi < 0 ? eitherSign : I.hull(eitherSign, I.pow(u, v));
  },
  ball: B.pow,
  regularity(u, v) {
    if (u.lo > 0) return SMOOTH;
    if (isWhole(v)) return v.lo > 0 ? SMOOTH : awayFromZero(u);
    if (u.lo === 0 && v.lo > 0) return CONTINUOUS;
    if (u.lo === 0) return u.hi === 0 && v.hi <= 0 ? NOWHERE : MAYBE;
    return u.hi < 0 && Math.ceil(v.lo) > v.hi ? NOWHERE : MAYBE;
  },
  exact(u, v) {
    if (!X.isRational(v)) return null;
    if (v.rational.d !== 1n && X.isRational(u) && u.rational.lt(0)) return 'undefined';
    return X.power(u, v.rational);
  },
  series(u, v, value) {
    if (u[0].lo > 0) {
      const log = S.logarithm(u, I.ln(u[0]));
      return S.exponential(S.product(v, log, I.mul(v[0], log[0])), value);
    }
    if (isWhole(v[0])) return rationalPower(fromDouble(v[0].lo)).series(u, v, value);
    const steady = v[1] === I.ZERO;
    const slope = steady ? S.times(I.mul(v[0], I.pow(u[0], I.sub(v[0], I.ONE))), u[1]) : I.ENTIRE;
    return S.unfold(value, u.length, (k) => (k === 1 ? slope : I.ENTIRE));
  },
  tex: (u, v) => ({ tex: `${held(u, 'atom')}^{${v.tex}}`, binding: 'power' }),
};

function rangeOfPower(q: Fraction): (u: Interval) => Interval {
  const v = I.fromFraction(q);
  if (isWhole(v)) return v.lo === 2 ? I.square : (u) => I.powInt(u, v.lo);
  if (q.d % 2n === 0n) return (u) => I.pow(u, v);
  if (q.n % 2n === 0n) return (u) => I.pow(I.abs(u), v);
  return (u) => {
    if (u.lo >= 0) return I.pow(u, v);
    const below = I.neg(I.pow(negativePart(u), v));
    return u.hi <= 0 ? below : I.hull(below, I.pow(u, v));
  };
}

function regularityOfPower(q: Fraction): (u: Interval) => Regularity {
  const positive = numerator(q) > 0n;
  if (q.d % 2n === 0n) return positive ? fromZero : aboveZero;
  if (!positive) return awayFromZero;
  return q.d === 1n ? () => SMOOTH : (u) => (I.contains(u, 0) ? CONTINUOUS : SMOOTH);
}

function floatPower(q: Fraction): Sampler {
  if (q.equals(3)) return (u) => u * u * u;
  if (q.equals(4)) return (u) => u * u * u * u;
  const exponent = toDouble(q);
  const atZero = numerator(q) > 0n ? 0 : NaN;
  const signBelow = q.d % 2n === 0n ? NaN : q.n % 2n === 0n ? 1 : -1;
  const { pow } = Math;
  return (u) => {
    if (u > 0) return pow(u, exponent);
    if (u < 0) return signBelow * pow(-u, exponent);
    return u === 0 ? atZero : NaN;
  };
}

/** u^q for an exponent written with numbers and + − × ÷ alone, which allows real odd roots. */
export function rationalPower(q: Fraction): Operation {
  /** Coefficient k is C(q, k)·u^(q − k). The rational arithmetic is done once for each k. */
  const coefficients: ((u: Interval) => Interval)[] = [];
  const coefficient = (k: number): ((u: Interval) => Interval) => {
    let binomial = new Fraction(1);
    for (let j = 0; j < k; j++) binomial = binomial.mul(q.sub(j)).div(j + 1);
    const factor = I.fromFraction(binomial);
    const range = rangeOfPower(q.sub(k));
    return (u) => (factor === I.ZERO ? factor : I.mul(factor, range(u)));
  };
  return {
    float: q.equals(2) ? F.square : F.applying(floatPower(q)),
    interval: rangeOfPower(q),
    ball: generalPower.ball,
    regularity: regularityOfPower(q),
    exact: (u) => X.power(u, q),
    series(u, _, value) {
      const outer = S.unfold(value, u.length, (k) => (coefficients[k] ??= coefficient(k))(u[0]));
      return S.compose(outer, u);
    },
    tex: generalPower.tex,
  };
}

/** A written exponent too long to reduce: whether a negative base is allowed stays unknown. */
export const unreducedPower: Operation = {
  ...generalPower,
  interval: (u, v) => (u.lo < 0 ? I.ENTIRE : I.pow(u, v)),
  regularity: (u) => (u.lo > 0 ? SMOOTH : MAYBE),
};
