import * as I from '@/lib/math/interval';
import type { Quantity } from '@/lib/math/quantity';
import { floorDiv, ratioToDouble } from '@/lib/math/rational';

import { cosinesFrom, plus, sines, type Phases, type Ratio, type Terms } from './phases';
import { productInHundredths, type Series } from './series';
import { keptFactors, weightedSum } from './sums';

/** A number read off the series at a fixed place and a fixed b. It is cheap to ask again. */
type Reading = (series: Pick<Series, 'a' | 'N'>) => Quantity;

const NO_SHIFT: Ratio = { p: 0n, q: 1n };

export function valueAt(x: Phases): Reading {
  const factors = keptFactors(x, (count) => [
    cosinesFrom((shift) => x.sines(2, shift, count), x.b),
  ]);
  return ({ a, N }) => weightedSum(factors, a, N, 1);
}

/** −π Σ (ab)ⁿ sin(bⁿπx). The full series needs ab < 1. */
export function derivativeAt(x: Phases): Reading {
  const factors = keptFactors(x, (count) => [x.sines(2, NO_SHIFT, count)]);
  return ({ a, N }) => weightedSum(factors, productInHundredths({ a, b: x.b }) / 100, N, -Math.PI);
}

/**
 * The slope of a chord of width 2·half, with no two sums subtracted:
 * cos(θ + δ) − cos(θ − δ) = −2 sin θ sin δ. `pairs` gives sin θ and sin δ for each term.
 */
function chord(
  x: Phases,
  half: number,
  pairs: (count: number) => [Terms, Terms],
  damping?: number,
): Reading {
  const factors = keptFactors(x, pairs, damping);
  return ({ a, N }) => weightedSum(factors, a, N, -1 / half);
}

/** The three difference quotients with h = 10⁻ᵏ. */
export function quotientsAt(
  x: Phases,
  k: number,
): Record<'forward' | 'backward' | 'central', Reading> {
  /** The chord whose middle is at x + side/q, and whose ends are 1/q from there. */
  const across = (side: bigint, q: bigint): Reading => {
    const half = 1 / Number(q);
    return chord(
      x,
      half,
      (count) => [x.sines(2, { p: side, q }, count), sines({ p: 1n, q }, x.b, count)],
      half,
    );
  };
  const q = 10n ** BigInt(k);
  return { forward: across(1n, 2n * q), backward: across(-1n, 2n * q), central: across(0n, q) };
}

type Witness = Record<'left' | 'right', { step: number; slope: Reading }>;

/**
 * Weierstrass's quotients from x to (α ∓ 1)/bᵐ, where α = ⌈bᵐx − 1/2⌉. Null if the point is too
 * blurred to give the steps' lengths to a double's precision.
 */
export function witnessAt(x: Phases, m: number): Witness | null {
  if (x.blur + m * Math.log2(x.b) > -60) return null;
  const { p, q } = x.near;
  const power = BigInt(x.b) ** BigInt(m);
  const alpha = -floorDiv(q - 2n * power * p, 2n * q);
  const towards = (whole: bigint): Witness['left'] => {
    const h = plus({ p: whole, q: power }, { p: -p, q });
    const step = ratioToDouble(h.p, h.q);
    const halfway = { p: whole, q: 2n * power };
    return {
      step,
      slope: chord(x, step / 2, (count) => [
        x.sines(1, halfway, count),
        x.sines(-1, halfway, count),
      ]),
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
