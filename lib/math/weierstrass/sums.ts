import { bounds, exact, type Quantity } from '@/lib/math/quantity';

import { BLURRED_SINE, growing, type Phases, type Terms } from './phases';

/** A sine, or two to be multiplied, each at an angle bⁿπt. */
type Sines = [Terms, Terms?];

/** The factors cₙ of a sum Σ rⁿcₙ. They do not depend on a or N, so they are kept while those change. */
interface Factors extends Pick<Phases, 'b' | 'blur'> {
  /** If each holds the exact sine of bⁿπ·damping, that shrinks the other sine's error; else ∞. */
  damping: number;
  first(count: number): Sines;
}

export function keptFactors(
  { b, blur }: Phases,
  compute: (count: number) => Sines,
  damping = Infinity,
): Factors {
  const kept = growing(compute);
  return { b, blur, damping, first: (count) => kept(Math.max(count, 30)) };
}

const ROUNDING = 2 ** -53;
const TAIL = 1e-13;

/** Covers products that underflow: the largest weight, π·19.95²⁹, times 2⁻¹⁰⁷⁴ is far below it. */
const UNDERFLOW = 1e-270;

/** Covers the rounding in an error bound's own computation. */
const MARGIN = 1 + 1e-9;

/**
 * How far a blurred point can move Σ rⁿcₙ over n < count. Moving it by d changes cₙ by at most
 * πbⁿd, and never by more than 2; each of its two sines has an error of its own too.
 */
function drift({ b, blur, damping }: Factors, ratio: number, count: number): number {
  if (blur === -Infinity) return 0;
  // Until here πbⁿd is under 2⁻¹⁰⁰, which the allowance for the sines absorbs.
  const sharp = Math.max(0, Math.floor((-blur - 102) / Math.log2(b)));
  /** Σ rⁿ·min(1, size·b^(n − from)) over from ≤ n < count. */
  const capped = (size: number, from: number): number => {
    let total = 0;
    let weight = ratio ** from;
    for (let n = from; n < count; n++, weight *= ratio, size *= b) {
      if (size >= 1 && ratio < 1)
        return total + (weight * (1 - ratio ** (count - n))) / (1 - ratio);
      total += weight * Math.min(size, 1);
    }
    return total;
  };
  const moved = Math.PI * 2 ** (blur + sharp * Math.log2(b));
  return 2 * (BLURRED_SINE * capped(Math.PI * damping, 0) + capped(moved / 2, sharp));
}

/** Enough terms for a tail below TAIL, but none whose phase the blur has wiped out. */
function termsNeeded({ b, blur }: Factors, ratio: number, scale: number): number {
  const forTail = Math.log((TAIL * (1 - ratio)) / scale) / Math.log(ratio);
  return Math.max(1, Math.ceil(Math.min(forTail, -blur / Math.log2(b))));
}

/**
 * Encloses scale · Σ ratioⁿcₙ over n < N, where N = ∞ needs ratio < 1.
 * Over M terms the powers and the running sum lose under 3M roundings, and the sines, the scale
 * and the final widening under 30, each relative to Σ|term|.
 */
export function weightedSum(factors: Factors, ratio: number, N: number, scale: number): Quantity {
  const size = Math.abs(scale);
  const count = N === Infinity ? termsNeeded(factors, ratio, size) : N;
  const [c, d] = factors.first(count);
  // If sin πt = 0 then t is an integer, and so is every bⁿt.
  if (c[0] === 0 && factors.blur === -Infinity) return exact(0);

  let sum = 0;
  let absolute = 0;
  let weight = 1;
  for (let n = 0; n < count; n++, weight *= ratio) {
    const term = weight * (d ? c[n] * d[n] : c[n]);
    sum += term;
    absolute += term < 0 ? -term : term;
  }
  const tail = N === Infinity ? weight / (1 - ratio) : 0;
  const unknown = MARGIN * (tail + drift(factors, ratio, count));
  const error = size * ((3 * count + 30) * ROUNDING * absolute + unknown) + UNDERFLOW;
  return bounds(scale * sum - error, scale * sum + error);
}
