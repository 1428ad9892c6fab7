import * as B from '@/lib/math/ball';
import { numerator } from '@/lib/math/rational';

import type { BinaryOperator, Expr, UnaryOperator } from './tree';

const unary: Record<UnaryOperator, (u: B.Ball) => B.Ball | null> = {
  neg: B.neg,
  abs: B.abs,
  floor: B.floor,
  exp: B.exp,
  ln: B.ln,
  sqrt: (u) => B.pow(u, B.ofRatio(1n, 2n)),
  sin: (u) => B.cosAndSin(u)?.sin ?? null,
  cos: (u) => B.cosAndSin(u)?.cos ?? null,
  tan: (u) => {
    const both = B.cosAndSin(u);
    return both && B.div(both.sin, both.cos);
  },
};

const binary: Record<BinaryOperator, (u: B.Ball, v: B.Ball) => B.Ball | null> = {
  add: B.add,
  sub: B.sub,
  mul: B.mul,
  div: B.div,
  pow: B.pow,
};

/** The value at x to about 580 digits. Null where a step lies on a jump or its domain's edge. */
export function refine(expr: Expr, x: B.Ball | null = null): B.Ball | null {
  switch (expr.kind) {
    case 'number':
      return B.ofRatio(numerator(expr.value), expr.value.d);
    case 'constant':
      return expr.name === 'pi' ? B.pi() : B.exp(B.ofRatio(1n, 1n));
    case 'variable':
      return x;
    case 'unary': {
      const arg = refine(expr.arg, x);
      return arg && unary[expr.op](arg);
    }
    case 'binary': {
      const left = refine(expr.left, x);
      const right = left && refine(expr.right, x);
      return left && right && binary[expr.op](left, right);
    }
  }
}
