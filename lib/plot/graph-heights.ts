import { enclose } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import { point } from '@/lib/math/interval';
import { clamp } from '@/lib/math/numbers';

import type { Range } from './figure';
import { centre, span } from './viewport';

const NOISE_PROBES = 9;
/** The share of values at either extreme that may belong to a pole. */
const TAIL = 0.12;
const HEADROOM = 0.07;
/** Leaves room to pad and subtract heights without overflow. */
export const TALLEST = 1e300;

const ranked = (ys: Float64Array): Float64Array => ys.filter(Number.isFinite).sort();

/** From the least to the greatest finite value; [0, 0] if there is none. */
export function wholeRange(...lists: ArrayLike<number>[]): Range {
  let [least, most] = [Infinity, -Infinity];
  for (const ys of lists) {
    for (let i = 0; i < ys.length; i++) {
      const y = ys[i];
      if (y < least && Number.isFinite(y)) least = y;
      if (y > most && Number.isFinite(y)) most = y;
    }
  }
  return least > most ? [0, 0] : [clamp(least, -TALLEST, TALLEST), clamp(most, -TALLEST, TALLEST)];
}

/** The heights of most of the evenly spaced samples, which a pole cannot stretch. */
export function usualRange(ys: Float64Array): Range {
  const sorted = ranked(ys);
  const cut = Math.floor(TAIL * sorted.length);
  const [low, high] = wholeRange([sorted[cut], sorted[sorted.length - 1 - cut]]);
  const [least, most] = wholeRange([sorted[0], sorted[sorted.length - 1]]);
  const room = high - low || Math.abs(high) || 1;
  return [Math.max(least, low - room), Math.min(most, high + room)];
}

/** The typical rounding error of a value: the median width of its bounds at a few points. */
export function roundingNoise(expr: Expr, [from, to]: Range): number {
  const widths = ranked(
    new Float64Array(NOISE_PROBES).map((_, i) => {
      const x = from + ((to - from) * (i + Math.SQRT1_2)) / NOISE_PROBES;
      const { lo, hi } = enclose(expr, point(x));
      return hi - lo;
    }),
  );
  return widths[widths.length >> 1] ?? 0;
}

/** Adds headroom. A range no taller than `blur` is only rounding, and opens up as a constant's does. */
export function framed(range: Range, blur = 0): Range {
  const level = centre(range);
  const least = Math.max(blur, 1e-13 * Math.abs(level), 1 / TALLEST);
  if (span(range) > least) {
    return [range[0] - HEADROOM * span(range), range[1] + HEADROOM * span(range)];
  }
  const room = Math.abs(level) > 2 * least ? Math.abs(level) / 2 : clamp(least, 1, TALLEST);
  return [level - room, level + room];
}
