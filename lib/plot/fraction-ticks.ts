import Fraction from 'fraction.js';

import { integers } from '@/lib/math/numbers';
import { num } from '@/lib/text/rich';

import type { Tick, View } from './figure';

const DIGIT_WIDTH = 6.5;
const CLEARANCE = 24;

/** Ticks at the finest multiples of a power of 1/base whose fractions have room side by side. */
export function fractionTicks({ x: [from, to], width }: View, base: number): Tick[] {
  const unit = width / (to - from);
  const fits = (parts: number): boolean =>
    unit / parts >= Math.max(width / 7, (2 * String(parts).length + 1) * DIGIT_WIDTH + CLEARANCE);
  let parts = 1;
  while (unit > 0 && fits(parts * base)) parts *= base;
  const first = Math.max(0, Math.ceil(from * parts));
  const last = Math.min(parts, Math.floor(to * parts));
  return integers(first, last).map((i) => ({
    at: i / parts,
    label: num(new Fraction(i, parts).toFraction()),
  }));
}
