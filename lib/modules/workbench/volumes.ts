import type { Integrand } from '@/lib/integration/integrand';
import type { Volume, VolumeMethod } from '@/lib/integration/results';
import { estimate, middleOf, none, type Quantity } from '@/lib/math/quantity';
import type { Task } from '@/lib/math/task';

import { slicesOf } from './slices';

export interface MidpointVolume {
  n: number;
  volume: Quantity;
  /** Midpoints without a value, which add nothing. */
  skipped: number;
}

export interface ConvergenceRow extends MidpointVolume {
  /** The change from the row above. */
  change: Quantity | null;
}

const TABLE_SIZES = [10, 100, 1000];

const guess = (value: number): Quantity =>
  Number.isFinite(value) ? estimate(value, 'midpoint') : none('undecided');

/** The total volume of n disks, π·r²·Δx each, or of n shells, 2π·r·height·Δr each. */
export function* midpointVolume(
  integrand: Integrand,
  method: VolumeMethod,
  n: number,
): Generator<undefined, MidpointVolume, void> {
  const { edges, thickness, low, high, skipped } = yield* slicesOf(integrand, method, n);
  let sum = 0;
  for (let i = 0; i < n; i++) {
    const height = high[i] - low[i];
    sum += height * (method === 'disk' ? height : edges[i] + edges[i + 1]);
  }
  return { n, volume: guess(Math.PI * sum * thickness), skipped };
}

export function* convergenceTable(
  integrand: Integrand,
  method: VolumeMethod,
): Task<ConvergenceRow[]> {
  const rows: ConvergenceRow[] = [];
  let above: number | null = null;
  for (const n of TABLE_SIZES) {
    const row = yield* midpointVolume(integrand, method, n);
    const value = middleOf(row.volume);
    // A change within the rounding of the sums has no digits of its own.
    const change =
      above === null ? null : guess(Math.abs(value - above) < 1e-12 * value ? 0 : value - above);
    rows.push({ ...row, change });
    above = value;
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
