import * as I from '@/lib/math/interval';
import { type Interval, ONE, ZERO } from '@/lib/math/interval';

/**
 * Taylor coefficients over a cell: item k holds f⁽ᵏ⁾(x)/k! for every x in it. A coefficient known
 * to vanish is the object `ZERO` itself, and costs no arithmetic.
 */
export type Series = Interval[];

export function plus(a: Interval, b: Interval): Interval {
  if (a === ZERO) return b;
  return b === ZERO ? a : I.add(a, b);
}

export function minus(a: Interval, b: Interval): Interval {
  return b === ZERO ? a : I.sub(a, b);
}

export function times(a: Interval, b: Interval): Interval {
  if (a === ZERO || b === ZERO) return ZERO;
  if (a === ONE) return b;
  return b === ONE ? a : I.mul(a, b);
}

/** Σ u[j]·v[k − j] for j from `first` to `last`. */
function convolve(u: Series, v: Series, k: number, first: number, last: number): Interval {
  let sum = ZERO;
  for (let j = first; j <= last; j++) {
    const factor = u[j];
    if (factor !== ZERO) sum = plus(sum, times(factor, v[k - j]));
  }
  return sum;
}

/** The series that starts with `value`, each later coefficient following from those before it. */
export function unfold(
  value: Interval,
  length: number,
  next: (k: number, known: Series) => Interval,
): Series {
  const series = new Array<Interval>(length);
  series[0] = value;
  for (let k = 1; k < length; k++) series[k] = next(k, series);
  return series;
}

export function product(u: Series, v: Series, value: Interval): Series {
  return unfold(value, u.length, (k) => convolve(u, v, k, 0, k));
}

export function quotient(u: Series, v: Series, value: Interval): Series {
  return unfold(value, u.length, (k, known) => {
    const rest = minus(u[k], convolve(v, known, k, 1, k));
    return rest === ZERO ? ZERO : I.div(rest, v[0]);
  });
}

/** The chain rule: g(u) = Σ outer[j]·(u − u₀)ʲ, where `outer` is g's own series over u₀. */
export function compose(outer: Series, u: Series): Series {
  const { length } = u;
  const result = unfold(outer[0], length, (k) => times(outer[1], u[k]));
  if (length < 3) return result;
  // From item j on it is (u − u₀)ʲ. Each item needs only lower ones of the power before.
  const power = u.slice();
  for (let j = 2; j < length; j++) {
    for (let k = length - 1; k >= j; k--) {
      power[k] = convolve(u, power, k, 1, k - j + 1);
      result[k] = plus(result[k], times(outer[j], power[k]));
    }
  }
  return result;
}

export function exponential(u: Series, value: Interval): Series {
  const outer = unfold(value, u.length, (k, known) => I.div(known[k - 1], I.point(k)));
  return compose(outer, u);
}

export function logarithm(u: Series, value: Interval): Series {
  const outer = unfold(value, u.length, (k) => I.div(I.powInt(u[0], -k), I.point(k % 2 ? k : -k)));
  return compose(outer, u);
}

/** A solution of g″ = −g, from its value and slope. */
export function harmonic(u: Series, value: Interval, slope: Interval): Series {
  const outer = unfold(value, u.length, (k, known) =>
    k === 1 ? slope : I.div(known[k - 2], I.point(k - k * k)),
  );
  return compose(outer, u);
}

/** The solution of g′ = 1 + g². */
export function tangent(u: Series, value: Interval): Series {
  const outer = unfold(value, u.length, (k, known) =>
    k === 1
      ? I.add(ONE, I.square(value))
      : I.div(convolve(known, known, k - 1, 0, k - 1), I.point(k)),
  );
  return compose(outer, u);
}
