import { programOf } from './program';
import { approximate } from './real';
import type { Expr } from './tree';

/**
 * Values in doubles, with no error bound. NaN marks an undefined point, but also overflow that
 * cancelled, so confirm it with `valueAt` before calling a point undefined.
 */
export function sample(expr: Expr, xs: Float64Array): Float64Array {
  const steps = programOf(expr);
  const lastUse = new Int32Array(steps.length);
  steps.forEach((step, i) => {
    if (step.kind === 'apply') lastUse[step.u] = lastUse[step.v] = i;
  });

  const columns: Float64Array[] = [];
  steps.forEach((step, i) => {
    if (step.kind === 'apply') {
      const u = lastUse[step.u] === i ? columns[step.u] : columns[step.u].slice();
      columns.push(step.operation.float(u, columns[step.v]));
    } else if (step.kind === 'x') columns.push(xs.slice());
    else {
      const value = step.value.kind === 'value' ? approximate(step.value) : NaN;
      columns.push(new Float64Array(xs.length).fill(value));
    }
  });
  return columns[steps.length - 1];
}
