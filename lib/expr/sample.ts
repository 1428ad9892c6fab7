import { IDENTITY, type Sampler } from './operation';
import { programOf } from './program';
import { approximate, type PointValue } from './real';
import type { Expr } from './tree';

function always(value: PointValue): Sampler {
  const y = value.kind === 'value' ? approximate(value) : NaN;
  return () => y;
}

/**
 * Values in doubles, with no error bound. NaN marks an undefined point, but also overflow that
 * cancelled, so confirm it with `valueAt` before calling a point undefined.
 */
export function sample(expr: Expr, xs: Float64Array): Float64Array {
  const samplers: Sampler[] = [];
  for (const step of programOf(expr)) {
    if (step.kind === 'apply')
      samplers.push(step.operation.float(samplers[step.u], samplers[step.v]));
    else samplers.push(step.kind === 'x' ? IDENTITY : always(step.value));
  }
  const f = samplers[samplers.length - 1];
  const ys = new Float64Array(xs.length);
  for (let i = 0, n = xs.length; i < n; i++) ys[i] = f(xs[i]);
  return ys;
}
