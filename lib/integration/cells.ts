import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { enclosed, infinite, type Quantity } from '@/lib/math/quantity';
import { addDown } from '@/lib/math/rounding';

import type { Partition } from './partition';
import type { CellBounds } from './results';

export function blankCells(n: number): CellBounds {
  const column = (): Float64Array => new Float64Array(n);
  return { supLo: column(), supHi: column(), infLo: column(), infHi: column() };
}

export function copyCells({ supLo, supHi, infLo, infHi }: CellBounds): CellBounds {
  return { supLo: supLo.slice(), supHi: supHi.slice(), infLo: infLo.slice(), infHi: infHi.slice() };
}

/** A lower bound on Σ sign·values. Knuth's two-sum gives the error of each addition exactly. */
function leastSum(values: Float64Array, sign: 1 | -1): number {
  let sum = 0;
  let lost = 0;
  let gained = 0;
  for (let i = 0; i < values.length; i++) {
    const term = sign * values[i];
    const next = sum + term;
    const taken = next - sum;
    const error = sum - (next - taken) + (term - taken);
    if (error < 0) lost += error;
    else gained += error;
    sum = next;
  }
  // A sum that overflows still has a bound, at which directed rounding stops.
  if (!Number.isFinite(sum)) {
    return values.reduce((least, y) => addDown(least, Math.min(sign * y, Number.MAX_VALUE)), 0);
  }
  const blur = 2 * (values.length + 2) * Number.EPSILON;
  return addDown(sum, gained * (1 - blur) + lost * (1 + blur));
}

/** Holds Σ heightᵢ·Δx for any heights between `lows` and `highs`. */
export function areaOf(lows: Float64Array, highs: Float64Array, partition: Partition): Interval {
  const heights = { lo: leastSum(lows, 1), hi: -leastSum(highs, -1) };
  return I.div(I.mul(heights, partition.length.bounds), I.point(partition.n));
}

/** A sup or an inf. Only a proof of unboundedness makes both of its bounds the same infinity. */
export function extremum(lo: number, hi: number): Quantity {
  if (lo === Infinity) return infinite(1);
  return hi === -Infinity ? infinite(-1) : enclosed({ lo, hi });
}
