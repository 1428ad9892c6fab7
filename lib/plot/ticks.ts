import { integers } from '@/lib/math/numbers';
import { num, type Copy } from '@/lib/text/rich';

import type { Range, Tick, Ticks } from './figure';

/** An axis as the ticks see it. */
interface Axis {
  range: Range;
  /** In points, like the two below. */
  length: number;
  /** The least distance between automatic ticks. */
  spacing: number;
  /** The room that a label takes along the axis, with its margins. */
  extent(label: Copy): number;
}

/** Writes n × 10^exponent in full. Working on digits keeps 0.1 + 0.2 out of the labels. */
function decimal(n: number, exponent: number): string {
  if (exponent >= 0) return n === 0 ? '0' : n + '0'.repeat(exponent);
  const digits = String(Math.abs(n)).padStart(1 - exponent, '0');
  return `${n < 0 ? '-' : ''}${digits.slice(0, exponent)}.${digits.slice(exponent)}`;
}

/** The multiples of digit × 10^exponent in [min, max]. */
function multiples(min: number, max: number, digit: number, exponent: number): Tick[] {
  const step = Number(`${digit}e${exponent}`);
  const values = integers(Math.floor(min / step), Math.ceil(max / step))
    .map((k) => ({ n: k * digit, at: Number(`${k * digit}e${exponent}`) }))
    .filter(({ at }) => at >= min - step * 1e-6 && at <= max + step * 1e-6);
  const places = String(Math.max(0, ...values.map(({ n }) => Math.abs(n)))).length - 1;
  const power = exponent + places;
  const scientific = power < -4 || (power > 4 && exponent > 2);
  return values.map(({ n, at }) => {
    if (n === 0) return { at, label: num(0) };
    if (!scientific) return { at, label: num(decimal(n, exponent)) };
    return { at, label: num(`${decimal(n, -places)}×10`, { raised: power }) };
  });
}

/** Keeps each tick whose label is clear of those kept before it. */
function uncrowded(ticks: readonly Tick[], axis: Axis): Tick[] {
  const width = Math.abs(axis.range[1] - axis.range[0]);
  const kept: { tick: Tick; reach: number }[] = [];
  for (const tick of ticks) {
    const reach = (axis.extent(tick.label) / 2 / axis.length) * width;
    if (kept.every((other) => Math.abs(other.tick.at - tick.at) >= other.reach + reach)) {
      kept.push({ tick, reach });
    }
  }
  return kept.map(({ tick }) => tick);
}

/** The ticks in view whose labels do not overlap. Of ticks given by hand, earlier ones win. */
export function chooseTicks(ticks: Ticks, axis: Axis): Tick[] {
  const min = Math.min(...axis.range);
  const max = Math.max(...axis.range);
  if (typeof ticks !== 'string') {
    const hair = (max - min) * 1e-9;
    return uncrowded(
      ticks.filter(({ at }) => at >= min - hair && at <= max + hair),
      axis,
    );
  }
  const finest = Math.max(
    // Steps grow by at most 2.5, so even a short axis starts from a step that gives two ticks.
    (max - min) * Math.min(axis.spacing / axis.length, 0.2),
    // Doubles cannot tell closer values apart.
    Math.max(-min, max) * 1e-15,
    ticks === 'auto' ? 1e-300 : 1,
  );
  if (!Number.isFinite(finest)) return [];
  let thinned: Tick[] = [];
  for (let exponent = Math.floor(Math.log10(finest)); ; exponent++) {
    for (const digit of [1, 2, 5]) {
      if (digit * 10 ** exponent < finest * (1 - 1e-6)) continue;
      const round = multiples(min, max, digit, exponent).map((tick) =>
        ticks === 'powers' ? { ...tick, label: num(10, { raised: tick.at }) } : tick,
      );
      // One tick gives no scale; some of a finer step's ticks serve better.
      if (round.length < 2) return thinned.length > round.length ? thinned : round;
      thinned = uncrowded(round, axis);
      if (thinned.length === round.length) return round;
    }
  }
}
