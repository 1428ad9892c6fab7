import type { Integrand } from '@/lib/integration/integrand';
import type { Volume, VolumeMethod } from '@/lib/integration/results';
import { estimate, middleOf, none, type Quantity } from '@/lib/math/quantity';
import type { Task } from '@/lib/math/task';

import { slicesOf } from './slices';

export interface MidpointVolume {
  n: number;
  volume: Quantity;
  /** How far rounding in the values of f may have moved it. */
  error: number;
  /** Midpoints without a value, which add nothing. */
  skipped: number;
}

export interface ConvergenceRow extends MidpointVolume {
  /** The change from the row above. */
  change: Quantity | null;
}

const TABLE_SIZES = [10, 100, 1000];
/** The share of a sum, and of a change between two sums, that may be rounding. */
const TOLERATED = { sum: 1e-5, change: 1e-2 };
const UNDERFLOW = 1e-290;

function guess(value: number, error: number, tolerated: number): Quantity {
  if (!Number.isFinite(value + error)) return none('undecided');
  return error <= tolerated * Math.abs(value) + UNDERFLOW
    ? estimate(value, 'midpoint')
    : none('lost-to-rounding');
}

/** The total volume of n disks, π·r²·Δx each, or of n shells, 2π·r·height·Δr each. */
export function* midpointVolume(
  integrand: Integrand,
  method: VolumeMethod,
  n: number,
): Generator<undefined, MidpointVolume, void> {
  const { edges, thickness, low, high, doubt, skipped } = yield* slicesOf(integrand, method, n);
  let [sum, spread] = [0, 0];
  for (let i = 0; i < n; i++) {
    const height = high[i] - low[i];
    const across = edges[i] + edges[i + 1];
    sum += height * (method === 'disk' ? height : across);
    spread += doubt[i] * (method === 'disk' ? 2 * height + doubt[i] : across);
  }
  const error = Math.PI * spread * thickness;
  return { n, volume: guess(Math.PI * sum * thickness, error, TOLERATED.sum), error, skipped };
}

function changeBetween(above: MidpointVolume, row: MidpointVolume): Quantity | null {
  const value = middleOf(row.volume);
  const change = value - middleOf(above.volume);
  if (Number.isNaN(change)) return null;
  // A change within the rounding of the sums has no digits of its own.
  if (Math.abs(change) <= 1e-12 * value) return estimate(0, 'midpoint');
  return guess(change, above.error + row.error, TOLERATED.change);
}

export function* convergenceTable(
  integrand: Integrand,
  method: VolumeMethod,
): Task<ConvergenceRow[]> {
  const rows: ConvergenceRow[] = [];
  for (const n of TABLE_SIZES) {
    const row = yield* midpointVolume(integrand, method, n);
    const above = rows[rows.length - 1];
    rows.push({ ...row, change: above ? changeBetween(above, row) : null });
  }
  return rows;
}

/**
 * The volume to headline. The midpoint sum is held back until the proof has had its say, and gives
 * way if the true volume is infinite or does not exist.
 */
export function headlineVolume(
  proven: Volume | null,
  midpoint: MidpointVolume | null,
): Quantity | null {
  if (!proven) return null;
  const { verdict, volume } = proven;
  if (volume?.kind === 'infinite' || verdict.kind === 'undefined') return volume;
  return volume || verdict.kind === 'integrable' ? (midpoint?.volume ?? null) : null;
}
