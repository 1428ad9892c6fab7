import { known, ONE, ZERO } from '@/lib/expr/arithmetic';
import { valueAt } from '@/lib/expr/evaluate';
import * as X from '@/lib/expr/exact';
import type { Operation } from '@/lib/expr/operation';
import { OPERATIONS } from '@/lib/expr/operations';
import { programOf } from '@/lib/expr/program';
import { apply, fromExact, type PointValue, type Real } from '@/lib/expr/real';
import { type Expr, type Operator, operatorOf } from '@/lib/expr/tree';
import type { Place } from '@/lib/integration/results';

import { signOf } from './coefficient';
import { exactRoot, squareOfResult } from './surds';

/** The value of every step of an expression at one point. */
export interface Valuation {
  at: Place;
  values: PointValue[];
  /** The steps whose exact value came from an identity or a proven root, not from arithmetic. */
  anchors: Set<number>;
}

/** A step that is proven to equal `level` at the point. */
export interface Root {
  step: number;
  level: Real;
}

/** A value that remembers the operation that made it. */
interface Traced {
  value: PointValue;
  origin?: { op: Operator; u: Traced; v: Traced };
  square?: X.Exact;
}

const plain = ({ exact, bounds }: Real): Traced => ({ value: { kind: 'value', exact, bounds } });
const exactOf = ({ value }: Traced): Real['exact'] => (value.kind === 'value' ? value.exact : null);
const under = (op: Operator, { origin }: Traced): Traced | null =>
  origin?.op === op ? origin.u : null;

const signOfTraced = ({ value }: Traced): number => (value.kind === 'value' ? signOf(value) : 0);
const equal = (p: X.Exact, q: X.Exact): boolean => X.isZero(X.sub(p, q));

const TWO = plain(known(2));

function same(u: Traced | null, v: Traced): boolean {
  if (!u || u === v) return u === v;
  const p = exactOf(u);
  const q = exactOf(v);
  if (p && q) return equal(p, q);
  if (u.square && v.square && signOfTraced(u) * signOfTraced(v) > 0)
    return equal(u.square, v.square);
  if (!u.origin || u.origin.op !== v.origin?.op) return false;
  const unary = u.origin.u === u.origin.v && v.origin.u === v.origin.v;
  return same(u.origin.u, v.origin.u) && (unary || same(u.origin.v, v.origin.v));
}

/** Identities that hold whenever their left side is defined, and that rounding would hide. */
function byIdentity(op: Operator, u: Traced, v: Traced): Traced | null {
  const squared = (): Traced | null => under('sqrt', under('neg', u) ?? u);
  switch (op) {
    case 'sub':
      return same(u, v) ? plain(ZERO) : null;
    case 'add':
      return same(under('neg', u), v) || same(under('neg', v), u) ? plain(ZERO) : null;
    case 'div':
      return same(u, v) ? plain(ONE) : null;
    case 'mul':
      return same(u, v) ? squared() : null;
    case 'pow':
      return same(v, TWO) ? squared() : null;
    case 'neg':
      return under('neg', u);
    case 'ln':
      return under('exp', u);
    case 'exp':
      return under('ln', u);
    default:
      return null;
  }
}

function byArithmetic(op: Operator, operation: Operation, u: Traced, v: Traced): Traced {
  if (op === 'pow' && same(u, E)) return byArithmetic('exp', OPERATIONS.exp, v, v);
  const value = apply(operation, u.value, v.value);
  const origin = { op, u, v };
  if (value.kind !== 'value' || value.exact) return { value, origin };
  const [left, right] = [u, v].map((part) => ({ exact: exactOf(part), square: part.square }));
  return { value, origin, square: squareOfResult(op, left, right) };
}

function simplified(traced: Traced): Traced {
  const { value, origin, square } = traced;
  const sign = signOfTraced(traced);
  const root = square && exactRoot(square);
  if (root && sign !== 0) return plain(fromExact(sign > 0 ? root : X.neg(root)));
  return (origin && value.kind === 'value' && byIdentity(origin.op, origin.u, origin.v)) || traced;
}

const E = byArithmetic('exp', OPERATIONS.exp, plain(ONE), plain(ONE));

function traceConstant(expr: Expr): Traced {
  if (expr.kind === 'constant' && expr.name === 'e') return E;
  if (expr.kind === 'unary' || expr.kind === 'binary') {
    const u = traceConstant(expr.kind === 'unary' ? expr.arg : expr.left);
    const v = expr.kind === 'unary' ? u : traceConstant(expr.right);
    const traced = byArithmetic(expr.op, OPERATIONS[expr.op], u, v);
    if (traced.value.kind === 'value') return simplified(traced);
  }
  // Leaves, and odd roots of negative numbers, which only the whole subtree can recognise.
  return { value: valueAt(expr, ZERO) };
}

/** Whether two constant expressions are proven to be the same number. */
export function sameConstant(u: Expr, v: Expr): boolean {
  return same(traceConstant(u), traceConstant(v));
}

export function valuation(f: Expr, at: Place, root?: Root): Valuation {
  const traced: Traced[] = [];
  const anchors = new Set<number>();
  programOf(f).forEach((step, i) => {
    const op = operatorOf(step.expr);
    if (step.kind === 'apply' && op) {
      const computed = byArithmetic(op, step.operation, traced[step.u], traced[step.v]);
      const best = root?.step === i ? plain(root.level) : simplified(computed);
      if (exactOf(best) && !exactOf(computed)) anchors.add(i);
      traced.push(best);
    } else if (step.kind === 'constant') traced.push(traceConstant(step.expr));
    else traced.push(at.expr && !at.exact ? traceConstant(at.expr) : plain(at));
  });
  return { at, values: traced.map(({ value }) => value), anchors };
}
