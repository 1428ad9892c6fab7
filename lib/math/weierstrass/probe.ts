import * as I from '@/lib/math/interval';
import type { Quantity } from '@/lib/math/quantity';
import { floorDiv, ratioToDouble } from '@/lib/math/rational';

import { cosines, halved, negated, plus, sines, type Ratio } from './phases';
import { productInHundredths, type Series } from './series';
import { keptFactors, weightedSum } from './sums';

/** A real number within 2^blur of p/q. For a rational one, blur is −∞. */
export interface Point extends Ratio {
  blur: number;
}

/** A number read off the series at a fixed place and a fixed b. It is cheap to ask again. */
export type Reading = (series: Pick<Series, 'a' | 'N'>) => Quantity;

export function valueAt(x: Point, b: number): Reading {
  const factors = keptFactors(b, x.blur, (count) => cosines(x, b, count));
  return ({ a, N }) => weightedSum(factors, a, N, 1);
}

/** −π Σ (ab)ⁿ sin(bⁿπx). The full series needs ab < 1. */
export function derivativeAt(x: Point, b: number): Reading {
  const factors = keptFactors(b, x.blur, (count) => sines(x, b, count));
  return ({ a, N }) => weightedSum(factors, productInHundredths({ a, b }) / 100, N, -Math.PI);
}

/**
 * The slope of the chord from middle − half to middle + half, with no two sums subtracted:
 * cos(θ + δ) − cos(θ − δ) = −2 sin θ sin δ.
 */
function chord(middle: Ratio, half: Ratio, b: number, blur: number): Reading {
  const factors = keptFactors(b, blur, (count) => {
    const products = sines(middle, b, count);
    const steps = sines(half, b, count);
    const vanishes = products[0] === 0 || steps[0] === 0;
    for (let n = 0; n < count; n++) products[n] *= steps[n];
    if (!vanishes) products[0] ||= Number.MIN_VALUE;
    return products;
  });
  const scale = -1 / ratioToDouble(half.p, half.q);
  return ({ a, N }) => weightedSum(factors, a, N, scale);
}

export const DIRECTIONS = ['forward', 'backward', 'central'] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** The three difference quotients with h = 10⁻ᵏ. */
export function quotientsAt(x: Point, b: number, k: number): Record<Direction, Reading> {
  const h = { p: 1n, q: 10n ** BigInt(k) };
  const half = halved(h);
  return {
    forward: chord(plus(x, half), half, b, x.blur),
    backward: chord(plus(x, negated(half)), half, b, x.blur),
    central: chord(x, h, b, x.blur),
  };
}

export type Witness = Record<'left' | 'right', { step: number; slope: Reading }>;

/**
 * Weierstrass's quotients from x to (α ∓ 1)/bᵐ, where α = ⌈bᵐx − 1/2⌉. Null if the point is too
 * blurred to give the steps' lengths to a double's precision.
 */
export function witnessAt(x: Point, b: number, m: number): Witness | null {
  if (x.blur + m * Math.log2(b) > -60) return null;
  const power = BigInt(b) ** BigInt(m);
  const alpha = -floorDiv(x.q - 2n * power * x.p, 2n * x.q);
  const towards = (p: bigint): Witness['left'] => {
    const y = { p, q: power };
    const h = plus(y, negated(x));
    return {
      step: ratioToDouble(h.p, h.q),
      slope: chord(halved(plus(y, x)), halved(h), b, x.blur),
    };
  };
  return { left: towards(alpha - 1n), right: towards(alpha + 1n) };
}

/** (ab)ᵐ(2/3 − π/(ab − 1)), the least size of both witnesses under the classic condition. */
export function witnessFloor(series: Series, m: number): I.Interval {
  const ab = I.div(I.point(productInHundredths(series)), I.point(100));
  const margin = I.sub(I.div(I.point(2), I.point(3)), I.div(I.PI, I.sub(ab, I.ONE)));
  return I.mul(I.powInt(ab, m), margin);
}
