import Fraction from 'fraction.js';

export function bitLength(n: bigint): number {
  if (n === 0n) return 0;
  const hex = (n < 0n ? -n : n).toString(16);
  return 4 * (hex.length - 1) + 32 - Math.clz32(parseInt(hex[0], 16));
}

/** ⌊n/d⌋ for d > 0. BigInt's own division truncates towards zero. */
export function floorDiv(n: bigint, d: bigint): bigint {
  return n < 0n ? (n - d + 1n) / d : n / d;
}

/** The numerator with its sign. */
export function numerator(q: Fraction): bigint {
  return q.s * q.n;
}

export function timesPowerOfTen(digits: bigint, exponent: number): Fraction {
  const scale = 10n ** BigInt(Math.abs(exponent));
  return exponent < 0 ? new Fraction(digits, scale) : new Fraction(digits * scale, 1n);
}

/** What a stored or typed number means: its shortest decimal, so 0.3 is 3/10. */
export function fromDecimal(x: number): Fraction {
  const [mantissa, exponent] = x.toExponential().split('e');
  const [whole, decimals = ''] = mantissa.split('.');
  return timesPowerOfTen(BigInt(whole + decimals), Number(exponent) - decimals.length);
}

const bits = new DataView(new ArrayBuffer(8));

/** The exact value of a finite double, so 0.3 is 5404319552844595/2⁵⁴. */
export function fromDouble(x: number): Fraction {
  bits.setFloat64(0, Math.abs(x));
  const high = bits.getUint32(0);
  const biased = high >>> 20;
  const size = ((high & 0xfffff) + (biased ? 0x100000 : 0)) * 0x100000000 + bits.getUint32(4);
  const mantissa = BigInt(x < 0 ? -size : size);
  const exponent = Math.max(biased, 1) - 1075;
  const scale = 1n << BigInt(Math.abs(exponent));
  return exponent < 0 ? new Fraction(mantissa, scale) : new Fraction(mantissa * scale, 1n);
}

const SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/**
 * The double nearest to n/d for d > 0, however long they are (within 1 ulp if it is subnormal).
 * The quotient is scaled to 62 bits, with a last bit that records a remainder.
 */
export function ratioToDouble(n: bigint, d: bigint): number {
  if (n < 0n) return -ratioToDouble(-n, d);
  if (n === 0n) return 0;
  if (n <= SAFE && d <= SAFE) return Number(n) / Number(d);
  const shift = 61 - bitLength(n) + bitLength(d);
  const top = shift > 0 ? n << BigInt(shift) : n;
  const bottom = shift < 0 ? d << BigInt(-shift) : d;
  const quotient = (top / bottom) | (top % bottom === 0n ? 0n : 1n);
  const half = Math.trunc(shift / 2);
  return Number(quotient) * 2 ** -half * 2 ** (half - shift);
}

/** Use this instead of `valueOf`, which overflows on long fractions. */
export function toDouble(q: Fraction): number {
  return ratioToDouble(numerator(q), q.d);
}

/** The whole number whose k-th power is n ≥ 0, if there is one. Newton's method descends onto it. */
function wholeRoot(n: bigint, k: bigint): bigint | null {
  if (k === 1n || n <= 1n) return n;
  const bits = BigInt(bitLength(n));
  if (k > bits) return null;
  for (let root = 1n << (bits / k + 1n); ;) {
    const next = ((k - 1n) * root + n / root ** (k - 1n)) / k;
    if (next >= root) return root ** k === n ? root : null;
    root = next;
  }
}

/**
 * base^q, which must be a real number: a negative base takes odd roots. Null if it is irrational,
 * or if its numerator or denominator would run past about `mostBits`.
 */
export function fractionPower(
  { s, n, d }: Fraction,
  q: Fraction,
  mostBits: number,
): Fraction | null {
  const sign = q.n % 2n === 0n ? 1n : s;
  if (n === d) return new Fraction(sign, 1n);
  const top = wholeRoot(q.s < 0n ? d : n, q.d);
  if (top === null) return null;
  const bottom = wholeRoot(q.s < 0n ? n : d, q.d);
  if (bottom === null || q.n * BigInt(bitLength(top | bottom) - 1) > mostBits) return null;
  return new Fraction(sign * top ** q.n, bottom ** q.n);
}
