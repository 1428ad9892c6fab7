import { OPERATIONS } from './operations';
import { programOf } from './program';
import { apply, type PointValue, type Real } from './real';
import type { Expr, Operator } from './tree';

const asValue = ({ exact, bounds }: Real): PointValue => ({ kind: 'value', exact, bounds });

/** One operation on real numbers. `pow` takes its exponent as computed, so has no odd roots. */
export function operate(op: Operator, u: Real, v: Real = u): PointValue {
  return apply(OPERATIONS[op], asValue(u), asValue(v));
}

/** The value at one point: exact where every step stays in ℚ + ℚπ, and otherwise enclosed. */
export function valueAt(expr: Expr, x: Real): PointValue {
  const values: PointValue[] = [];
  for (const step of programOf(expr)) {
    if (step.kind === 'apply') values.push(apply(step.operation, values[step.u], values[step.v]));
    else values.push(step.kind === 'x' ? asValue(x) : step.value);
  }
  return values[values.length - 1];
}
