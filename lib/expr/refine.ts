import * as B from '@/lib/math/ball';
import { ENTIRE } from '@/lib/math/interval';
import { numerator } from '@/lib/math/rational';
import { finish } from '@/lib/math/task';

import { valueAt } from './evaluate';
import { OPERATIONS } from './operations';
import { expression } from './parse';
import { binary, type Expr } from './tree';

/** A negative u to the power v is (−1)ᵛ·|u|ᵛ, and the way that v is written decides the first factor. */
function oddRoot(base: B.Ball, exponent: B.Ball, written: Expr): B.Ball | null {
  if (base.centre >= 0n) return null;
  const unit = binary('pow', expression('-1'), written);
  const sign = valueAt(unit, { exact: null, bounds: ENTIRE });
  if (sign.kind !== 'value') return null;
  const size = B.pow(B.neg(base), exponent);
  return size && sign.bounds.hi < 0 ? B.neg(size) : size;
}

/** The value at x to about 580 digits. Null where a step lies on a jump or its domain's edge. */
export function refine(expr: Expr, x: B.Ball | null = null): B.Ball | null {
  return finish(refining(expr, x));
}

/** `refine`, with a pause before each operation. */
export function* refining(expr: Expr, x: B.Ball | null): Generator<undefined, B.Ball | null, void> {
  switch (expr.kind) {
    case 'number':
      return B.ofRatio(numerator(expr.value), expr.value.d);
    case 'constant':
      return expr.name === 'pi' ? B.pi() : B.exp(B.ofRatio(1n, 1n));
    case 'variable':
      return x;
    case 'unary': {
      const arg = yield* refining(expr.arg, x);
      yield;
      return arg && OPERATIONS[expr.op].ball(arg, arg);
    }
    case 'binary': {
      const left = yield* refining(expr.left, x);
      const right = left && (yield* refining(expr.right, x));
      yield;
      if (!left || !right) return null;
      const root = expr.op === 'pow' ? oddRoot(left, right, expr.right) : null;
      return root ?? OPERATIONS[expr.op].ball(left, right);
    }
  }
}
