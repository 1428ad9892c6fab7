import Fraction from 'fraction.js';

import { E } from '@/lib/math/interval';
import { oncePer } from '@/lib/math/memoise';

import { EXACT_PI } from './exact';
import type { Operation } from './operation';
import { OPERATIONS } from './operations';
import { rationalPower, unreducedPower } from './powers';
import { apply, fromExact, fromRational, type PointValue, rationalOf, type Real } from './real';
import type { Expr, Operator } from './tree';

/** u and v are the places of earlier steps. A unary operation has v = u. */
export type Step = { expr: Expr } & (
  | { kind: 'x' }
  | { kind: 'constant'; value: PointValue }
  | { kind: 'apply'; operation: Operation; u: number; v: number }
);

/** A subtree. Equal subtrees have equal keys; a `literal` one holds only numbers and + − × ÷. */
interface Part {
  key: string;
  step: Step;
  literal: boolean;
}

const ARITHMETIC = new Set(['add', 'sub', 'mul', 'div', 'neg']);
const SQUARE = rationalPower(new Fraction(2));
const CONSTANTS: Record<'pi' | 'e', Real> = {
  pi: fromExact(EXACT_PI),
  e: { exact: null, bounds: E },
};

function constantPart(expr: Expr, key: string, real: Real, literal: boolean): Part {
  return { key, literal, step: { expr, kind: 'constant', value: { kind: 'value', ...real } } };
}

function powerFor({ step, literal }: Part): Operation {
  if (!literal || step.kind !== 'constant') return OPERATIONS.pow;
  const q = step.value.kind === 'value' && rationalOf(step.value);
  return q ? rationalPower(q) : unreducedPower;
}

function flatten(root: Expr): Step[] {
  const steps: Step[] = [];
  const places = new Map<string, number>();

  const place = ({ key, step }: Part): number => {
    const at = places.get(key) ?? steps.push(step) - 1;
    places.set(key, at);
    return at;
  };

  const combine = (expr: Expr, op: Operator, u: Part, v = u): Part => {
    const key = v === u ? `${op}(${u.key})` : `${op}(${u.key},${v.key})`;
    let operation = op === 'pow' ? powerFor(v) : OPERATIONS[op];
    if (op === 'mul' && u.key === v.key) operation = SQUARE;
    const step: Step =
      u.step.kind === 'constant' && v.step.kind === 'constant'
        ? { expr, kind: 'constant', value: apply(operation, u.step.value, v.step.value) }
        : { expr, kind: 'apply', operation, u: place(u), v: place(v) };
    return { key, step, literal: u.literal && v.literal && ARITHMETIC.has(op) };
  };

  const visit = (expr: Expr): Part => {
    switch (expr.kind) {
      case 'number':
        return constantPart(expr, expr.value.toFraction(), fromRational(expr.value), true);
      case 'constant':
        return constantPart(expr, expr.name, CONSTANTS[expr.name], false);
      case 'variable':
        if (expr.name === 'n') throw new Error('Give n a value with substitute() first');
        return { key: 'x', step: { expr, kind: 'x' }, literal: false };
      case 'unary':
        return combine(expr, expr.op, visit(expr.arg));
      case 'binary':
        return combine(expr, expr.op, visit(expr.left), visit(expr.right));
    }
  };

  place(visit(root));
  return steps;
}

/**
 * The tree as a list of steps whose last is the result. Constant parts are worked out here,
 * exactly, and a repeated part is computed once.
 */
export const programOf: (expr: Expr) => readonly Step[] = oncePer(flatten);
