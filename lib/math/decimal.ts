import type Fraction from 'fraction.js';

import { bitLength } from './rational';

/** ±d.ddd × 10^exponent. Zero has the single digit 0. */
export interface Decimal {
  negative: boolean;
  digits: string;
  exponent: number;
}

const ZERO: Decimal = { negative: false, digits: '0', exponent: 0 };

/** |q|·10^shift as a numerator and a denominator. */
function scaled(q: Fraction, shift: number): [bigint, bigint] {
  const scale = 10n ** BigInt(Math.abs(shift));
  return shift < 0 ? [q.n, q.d * scale] : [q.n * scale, q.d];
}

/** ⌊log₁₀|q|⌋, and 0 for 0. */
export function magnitude(q: Fraction): number {
  if (q.n === 0n) return 0;
  let exponent = Math.ceil((bitLength(q.n) - bitLength(q.d) + 1) * Math.LOG10E * Math.LN2);
  for (; ; exponent--) {
    const [n, d] = scaled(q, -exponent);
    if (n >= d) return exponent;
  }
}

/** Rounds to significant digits: towards −∞, towards +∞, or to the nearest with ties away from 0. */
export function roundFraction(
  q: Fraction,
  count: number,
  direction: 'down' | 'up' | 'nearest',
): Decimal {
  if (q.n === 0n) return ZERO;
  const negative = q.s < 0n;
  const exponent = magnitude(q);
  const [n, d] = scaled(q, count - 1 - exponent);
  const rest = n % d;
  const away =
    direction === 'nearest' ? 2n * rest >= d : rest > 0n && negative === (direction === 'down');
  const digits = String(n / d + (away ? 1n : 0n));
  return { negative, digits: digits.slice(0, count), exponent: exponent + digits.length - count };
}

/** As `roundFraction` to the nearest, without BigInt: `toExponential` rounds the exact value. */
export function roundDouble(x: number, count: number): Decimal {
  if (x === 0) return ZERO;
  const [mantissa, exponent] = Math.abs(x)
    .toExponential(count - 1)
    .split('e');
  return { negative: x < 0, digits: mantissa.replace('.', ''), exponent: Number(exponent) };
}

/** All the digits of q, if it has at most `count` significant ones. */
export function terminating(q: Fraction, count: number): Decimal | null {
  const [n, d] = scaled(q, count - 1 - magnitude(q));
  if (n % d !== 0n) return null;
  const decimal = roundFraction(q, count, 'nearest');
  return { ...decimal, digits: decimal.digits.replace(/(.)0+$/, '$1') };
}

export function sameDecimal(a: Decimal, b: Decimal): boolean {
  return a.negative === b.negative && a.digits === b.digits && a.exponent === b.exponent;
}

/**
 * Positional where that shows no unknown digit and few zeros, otherwise with a power of ten.
 * A `complete` decimal is exact, so zeros may follow its digits.
 */
export function writeDecimal(
  { negative, digits, exponent }: Decimal,
  complete = false,
): { mantissa: string; power?: number } {
  const sign = negative ? '-' : '';
  const point = (at: number): string =>
    sign + digits.slice(0, at).padEnd(at, '0') + (at < digits.length ? `.${digits.slice(at)}` : '');
  if (exponent < -4 || exponent >= digits.length + (complete ? 6 : 0)) {
    return { mantissa: point(1), power: exponent };
  }
  return {
    mantissa: exponent < 0 ? `${sign}0.${'0'.repeat(-exponent - 1)}${digits}` : point(exponent + 1),
  };
}
