import { oncePer } from '@/lib/math/memoise';

import type { Sampler } from './closures';
import * as F from './float';
import { programOf } from './program';
import { approximate } from './real';
import type { Expr } from './tree';

const samplerOf = oncePer((expr: Expr): Sampler => {
  const floats: F.Float[] = [];
  for (const step of programOf(expr)) {
    if (step.kind === 'apply') floats.push(step.operation.float(floats[step.u], floats[step.v]));
    else if (step.kind === 'x') floats.push(F.X);
    else floats.push(F.constant(step.value.kind === 'value' ? approximate(step.value) : NaN));
  }
  return floats[floats.length - 1].at;
});

/**
 * Values in doubles, with no error bound. NaN marks an undefined point, but also overflow that
 * cancelled, so confirm it with `valueAt` before calling a point undefined.
 */
export function sample(expr: Expr, xs: Float64Array): Float64Array {
  const f = samplerOf(expr);
  const ys = new Float64Array(xs.length);
  // On Hermes a loop beats `map`, whose calls come from native code.
  for (let i = 0, n = xs.length; i < n; i++) ys[i] = f(xs[i]);
  return ys;
}
