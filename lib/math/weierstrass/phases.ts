import Fraction from 'fraction.js';

import { BALL_BITS, BALL_UNIT, type Ball } from '@/lib/math/ball';
import { memoise } from '@/lib/math/memoise';
import { bitLength, ratioToDouble } from '@/lib/math/rational';

/** p/q with q > 0, left unreduced: Euclid's algorithm on long numerators costs more than it saves. */
export interface Ratio {
  p: bigint;
  q: bigint;
}

export function plus(s: Ratio, t: Ratio): Ratio {
  const { n: restOfS, d: restOfT } = new Fraction(s.q, t.q);
  return { p: s.p * restOfT + t.p * restOfS, q: s.q * restOfT };
}

const SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/**
 * For n < count, the fₙ in [−1/2, 1/2] with sin(bⁿπt) = sin(πfₙ). The phase is folded while it is
 * still the integer bⁿp mod 2q, so each fₙ is correctly rounded, and is 0 only if it truly is.
 */
function folded({ p, q }: Ratio, b: number, count: number): Float64Array {
  const values = new Float64Array(count);
  const factor = BigInt(b);
  const longest = SAFE / (2n * factor);
  let r = ((p % (2n * q)) + 2n * q) % (2n * q);
  let n = 0;
  for (let cancels = true; n < count && q > longest; n++) {
    const s = r < q ? r : r - q;
    if (s === 0n) return values;
    values[n] = (r < q ? 1 : -1) * (ratioToDouble(2n * s < q ? s : q - s, q) || Number.MIN_VALUE);
    cancels &&= q % factor === 0n;
    if (cancels) q /= factor;
    r = (cancels ? r : r * factor) % (2n * q);
  }
  // Doubles are exact once 2qb < 2⁵³.
  for (let at = Number(r), half = Number(q); n < count; n++, at = (at * b) % (2 * half)) {
    values[n] = (2 * at <= half ? at : 2 * at < 3 * half ? half - at : at - 2 * half) / half;
  }
  return values;
}

/** The quotients of one row ask for the same steps, and all rows for the same point. */
const recentSines = memoise(8, (p: bigint, q: bigint, b: number, count: number) => {
  const { sin, PI } = Math;
  const values = folded({ p, q }, b, count);
  for (let n = 0; n < count; n++) values[n] = sin(PI * values[n]);
  return values;
});

/** sin(bⁿπt) for n < count, each with a relative error of a few ulp. */
export function sines({ p, q }: Ratio, b: number, count: number): Float64Array {
  return recentSines(p, q, b, count).slice();
}

/** Turns sin(bⁿπ(t + 1/2)) into cos(bⁿπt): they differ in sign where bⁿ ≡ 3 (mod 4). */
export function cosinesFrom(shiftedBy: (shift: Ratio) => Float64Array, b: number): Float64Array {
  const values = shiftedBy({ p: 1n, q: 2n });
  if (b % 4 === 3) for (let n = 1; n < values.length; n += 2) values[n] = -values[n];
  return values;
}

/** The phases of every term at one point x. */
export interface Phases {
  b: number;
  /** They are those of a point within 2^blur of x; −∞ if x is rational and they are exact. */
  blur: number;
  /** x itself, or a fraction at most 2^blur + 2⁻¹²⁸ below it. */
  near: Ratio;
  /** sin(bⁿπ(halves·x/2 + shift)) for n < count. If blurred, each may be off by BLURRED_SINE. */
  sines(halves: -1 | 1 | 2, shift: Ratio, count: number): Float64Array;
}

export function phasesOfRational(x: Ratio, b: number): Phases {
  return {
    b,
    blur: -Infinity,
    near: x,
    sines: (halves, shift, count) =>
      sines(plus(halves === 2 ? x : { p: BigInt(halves) * x.p, q: 2n * x.q }, shift), b, count),
  };
}

/** In units of 2⁻⁵³: 30 in the angle of x, 12 for its sine and cosine, and 13 for the rest. */
export const BLURRED_SINE = 2 ** -47;

const NEAR_BITS = 128n;

/** Multiplies out the bits of x once, with no division, and adds each shift by the sine's addition formula. */
export function phasesOfBall({ centre, radius }: Ball, b: number): Phases {
  const left = centre - radius;
  const mask = 4n * BALL_UNIT - 1n;
  /** bⁿx/2 modulo 2. */
  const turns: number[] = [];
  let rest = left & mask;
  const ownAngles = memoise(2, (halves: number, count: number) => {
    for (; turns.length < count; rest = (rest * BigInt(b)) & mask) {
      turns.push(Number(rest >> BigInt(BALL_BITS - 51)) / 2 ** 52);
    }
    const angles = turns.map((turn) => Math.PI * halves * turn);
    return { sin: angles.map(Math.sin), cos: angles.map(Math.cos) };
  });
  return {
    b,
    blur: bitLength(2n * radius) - BALL_BITS,
    near: { p: left >> (BigInt(BALL_BITS) - NEAR_BITS), q: 1n << NEAR_BITS },
    sines(halves, shift, count) {
      const { sin, cos } = ownAngles(halves, count);
      const values = sines(shift, b, count);
      const cosines = cosinesFrom((quarter) => sines(plus(shift, quarter), b, count), b);
      for (let n = 0; n < count; n++) values[n] = sin[n] * cosines[n] + cos[n] * values[n];
      return values;
    },
  };
}
