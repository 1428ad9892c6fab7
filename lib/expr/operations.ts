import Fraction from 'fraction.js';

import * as B from '@/lib/math/ball';
import * as I from '@/lib/math/interval';

import * as X from './exact';
import * as F from './float';
import {
  aboveZero,
  awayFromZero,
  CONTINUOUS,
  DEFINED,
  fromZero,
  held,
  MAYBE,
  type Operation,
  SMOOTH,
  type Typeset,
} from './operation';
import { generalPower, rationalPower } from './powers';
import * as S from './series';
import type { Operator } from './tree';

const HALF = new Fraction(1, 2);
const { log } = Math;

const named =
  (name: string) =>
  (u: Typeset): Typeset => ({
    tex: `\\${name}\\mathopen{}\\left(${u.tex}\\right)`,
    binding: 'power',
  });

/** Where u is exactly 0 the branch is unknown, and [−1, 1] serves for both. */
function signOf({ lo, hi }: I.Interval): I.Interval {
  if (lo >= 0 && hi > 0) return I.ONE;
  return hi <= 0 && lo < 0 ? I.point(-1) : I.UNIT_BALL;
}

/** The one definition of each operation. */
export const OPERATIONS: Record<Operator, Operation> = {
  add: {
    float: F.add,
    interval: I.add,
    ball: B.add,
    exact: X.add,
    series: (u, v, value) => S.unfold(value, u.length, (k) => S.plus(u[k], v[k])),
    tex: (u, v) => ({ tex: `${u.tex}+${held(v, 'product')}`, binding: 'sum' }),
  },
  sub: {
    float: F.sub,
    interval: I.sub,
    ball: B.sub,
    exact: X.sub,
    series: (u, v, value) => S.unfold(value, u.length, (k) => S.minus(u[k], v[k])),
    tex: (u, v) => ({ tex: `${u.tex}-${held(v, 'product')}`, binding: 'sum' }),
  },
  mul: {
    float: F.mul,
    interval: I.mul,
    ball: B.mul,
    exact: X.mul,
    series: S.product,
    tex(u, v) {
      const right = held(v, 'product');
      const sign = /^(\d|\\frac)/.test(right) ? '\\cdot ' : ' ';
      return {
        tex: held(u, 'signed') + sign + right,
        binding: u.binding === 'signed' ? 'signed' : 'product',
      };
    },
  },
  div: {
    float: F.div,
    interval: I.div,
    ball: B.div,
    regularity: (_, v) => awayFromZero(v),
    exact: X.div,
    series: S.quotient,
    tex: (u, v) => ({ tex: `\\frac{${u.tex}}{${v.tex}}`, binding: 'power' }),
  },
  pow: generalPower,
  neg: {
    float: F.neg,
    interval: I.neg,
    ball: B.neg,
    exact: X.neg,
    series: (u) => u.map((coefficient) => S.minus(I.ZERO, coefficient)),
    tex: (u) => ({ tex: `-${held(u, 'product')}`, binding: 'signed' }),
  },
  sin: {
    float: F.applying(Math.sin),
    interval: I.sin,
    ball: (u) => B.cosAndSin(u)?.sin ?? null,
    exact: X.sin,
    series: (u, _, value) => S.harmonic(u, value, I.cos(u[0])),
    tex: named('sin'),
  },
  cos: {
    float: F.applying(Math.cos),
    interval: I.cos,
    ball: (u) => B.cosAndSin(u)?.cos ?? null,
    exact: X.cos,
    series: (u, _, value) => S.harmonic(u, value, I.neg(I.sin(u[0]))),
    tex: named('cos'),
  },
  tan: {
    float: F.applying(Math.tan),
    interval: I.tan,
    ball: (u) => {
      const both = B.cosAndSin(u);
      return both && B.div(both.sin, both.cos);
    },
    regularity: (u) => (I.avoidsPolesOfTan(u) ? SMOOTH : MAYBE),
    exact: X.tan,
    series: (u, _, value) => S.tangent(u, value),
    tex: named('tan'),
  },
  exp: {
    float: F.applying(Math.exp),
    interval: I.exp,
    ball: B.exp,
    series: (u, _, value) => S.exponential(u, value),
    tex: named('exp'),
  },
  ln: {
    float: F.applying((u) => log(u || NaN)),
    interval: I.ln,
    ball: B.ln,
    regularity: aboveZero,
    series: (u, _, value) => S.logarithm(u, value),
    tex: named('ln'),
  },
  sqrt: {
    float: F.applying(Math.sqrt),
    interval: I.sqrt,
    ball: (u) => B.pow(u, B.ofRatio(1n, 2n)),
    regularity: fromZero,
    exact: (u) => X.power(u, HALF),
    series: rationalPower(HALF).series,
    tex: (u) => ({ tex: `\\sqrt{${u.tex}}`, binding: 'power' }),
  },
  abs: {
    float: F.applying(Math.abs),
    interval: I.abs,
    ball: B.abs,
    regularity: ({ lo, hi }) => (lo < 0 && hi > 0 ? CONTINUOUS : SMOOTH),
    exact: X.abs,
    series: (u, _, value) => S.unfold(value, u.length, (k) => S.times(u[k], signOf(u[0]))),
    tex: (u) => ({ tex: `\\left|${u.tex}\\right|`, binding: 'atom' }),
  },
  floor: {
    float: F.applying(Math.floor),
    interval: I.floor,
    ball: B.floor,
    regularity: ({ lo, hi }) => (Math.floor(lo) === Math.floor(hi) ? SMOOTH : DEFINED),
    exact: X.floor,
    series: (u, _, value) => S.unfold(value, u.length, () => I.ZERO),
    tex: (u) => ({ tex: `\\left\\lfloor ${u.tex}\\right\\rfloor`, binding: 'atom' }),
  },
};
