import { memoise } from '@/lib/math/memoise';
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

/** From `first` to `last` times digit × 10^exponent. Most frames of a drag have the last one's. */
const ticksFrom = memoise(16, (first: number, last: number, digit: number, exponent: number) => {
  const places = String(Math.max(-first, last) * digit).length - 1;
  const power = exponent + places;
  const scientific = power < -4 || (power > 4 && exponent > 2);
  return integers(first, last).map((k): Tick => {
    const n = k * digit;
    const at = Number(`${n}e${exponent}`);
    if (n === 0) return { at, label: num(0) };
    if (!scientific) return { at, label: num(decimal(n, exponent)) };
    return { at, label: num(`${decimal(n, -places)}×10`, { raised: power }) };
  });
});

/** The multiples of digit × 10^exponent in [min, max]. */
function multiples(min: number, max: number, digit: number, exponent: number): readonly Tick[] {
  const at = (k: number): number => Number(`${k * digit}e${exponent}`);
  const step = at(1);
  let [first, last] = [Math.floor(min / step), Math.ceil(max / step)];
  while (at(first) < min - step * 1e-6) first++;
  while (at(last) > max + step * 1e-6) last--;
  return ticksFrom(first, last, digit, exponent);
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
