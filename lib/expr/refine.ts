import * as B from '@/lib/math/ball';
import { ENTIRE } from '@/lib/math/interval';
import { numerator } from '@/lib/math/rational';

import { valueAt } from './evaluate';
import { expression } from './parse';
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

/** A negative u to the power v is (−1)ᵛ·|u|ᵛ, and the way that v is written decides the first factor. */
function oddRoot(base: B.Ball, exponent: B.Ball, written: Expr): B.Ball | null {
  if (base.centre >= 0n) return null;
  const unit: Expr = { kind: 'binary', op: 'pow', left: expression('-1'), right: written };
  const sign = valueAt(unit, { exact: null, bounds: ENTIRE });
  if (sign.kind !== 'value') return null;
  const size = B.pow(B.neg(base), exponent);
  return size && sign.bounds.hi < 0 ? B.neg(size) : size;
}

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
      if (!left || !right) return null;
      const root = expr.op === 'pow' ? oddRoot(left, right, expr.right) : null;
      return root ?? binary[expr.op](left, right);
    }
  }
}
