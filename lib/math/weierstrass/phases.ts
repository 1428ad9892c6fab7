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
 * sin(bⁿπp/q) for n < count, as sin(πfₙ) with fₙ in [−1/2, 1/2]. The phase is folded while it is
 * still the integer bⁿp mod 2q, so each fₙ is correctly rounded, and is 0 only if it truly is.
 */
function foldedSines(p: bigint, q: bigint, b: number, count: number): Float64Array {
  const { sin, PI } = Math;
  const values = new Float64Array(count);
  const factor = BigInt(b);
  const longest = SAFE / (2n * factor);
  let r = ((p % (2n * q)) + 2n * q) % (2n * q);
  let n = 0;
  for (let cancels = true; n < count && q > longest; n++) {
    const s = r < q ? r : r - q;
    if (s === 0n) return values;
    const f = ratioToDouble(2n * s < q ? s : q - s, q) || Number.MIN_VALUE;
    values[n] = sin(PI * (r < q ? f : -f));
    cancels &&= q % factor === 0n;
    if (cancels) q /= factor;
    r = (cancels ? r : r * factor) % (2n * q);
  }
  // Doubles are exact once 2qb < 2⁵³.
  const half = Number(q);
  const [crest, trough, period] = [half / 2, 1.5 * half, 2 * half];
  for (let at = Number(r); n < count; n++, at = (at * b) % period) {
    values[n] = sin(PI * ((at <= crest ? at : at < trough ? half - at : at - period) / half));
  }
  return values;
}

/** What a table's finest row needs at a = 0.95. More are never worked out in advance. */
const MANY_TERMS = 1200;

/** Keeps the first `count` terms, with some to spare for a slider that asks for ever more. */
export function growing<Result>(first: (count: number) => Result): (count: number) => Result {
  let kept: Result;
  let length = -1;
  return (count) => {
    if (length < count) {
      const wanted = Math.max(count, Math.min(2 * length, MANY_TERMS));
      kept = first(wanted);
      length = wanted;
    }
    return kept;
  };
}

/** The quotients of one row ask for the same steps, and all rows for the same point. */
const recentSines = memoise(8, (p: bigint, q: bigint, b: number) =>
  growing((count) => foldedSines(p, q, b, count)),
);

/** A value for each term n, from 0 to at least as far as was asked. Its readers share it. */
export type Terms = ArrayLike<number>;

/** sin(bⁿπt), each with a relative error of a few ulp. */
export function sines({ p, q }: Ratio, b: number, count: number): Terms {
  return recentSines(p, q, b)(count);
}

/** Turns sin(bⁿπ(t + 1/2)) into cos(bⁿπt): they differ in sign where bⁿ ≡ 3 (mod 4). */
export function cosinesFrom(shiftedBy: (shift: Ratio) => Terms, b: number): Terms {
  const values = new Float64Array(shiftedBy({ p: 1n, q: 2n }));
  const count = values.length;
  if (b % 4 === 3) for (let n = 1; n < count; n += 2) values[n] = -values[n];
  return values;
}

/** The phases of every term at one point x. */
export interface Phases {
  b: number;
  /** They are those of a point within 2^blur of x; −∞ if x is rational and they are exact. */
  blur: number;
  /** x itself, or a fraction at most 2^blur + 2⁻¹²⁸ below it. */
  near: Ratio;
  /** sin(bⁿπ(halves·x/2 + shift)). If blurred, each may be off by BLURRED_SINE. */
  sines(halves: -1 | 1 | 2, shift: Ratio, count: number): Terms;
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
  const [factor, dropped] = [b, BALL_BITS - 51].map(BigInt);
  const ownAngles = memoise(2, (halves: number) =>
    growing((count) => {
      for (; turns.length < count; rest = (rest * factor) & mask) {
        turns.push(Number(rest >> dropped) / 2 ** 52);
      }
      const angles = turns.map((turn) => Math.PI * halves * turn);
      return { sin: angles.map(Math.sin), cos: angles.map(Math.cos) };
    }),
  );
  return {
    b,
    blur: bitLength(2n * radius) - BALL_BITS,
    near: { p: left >> (BigInt(BALL_BITS) - NEAR_BITS), q: 1n << NEAR_BITS },
    sines(halves, { p, q }, count) {
      const { sin, cos } = ownAngles(halves)(count);
      if (p === 0n) return sin;
      // A step back shares its sines with the step forward.
      const [sign, shift] = p < 0n ? [-1, { p: -p, q }] : [1, { p, q }];
      const up = sines(shift, b, count);
      const along = cosinesFrom((quarter) => sines(plus(shift, quarter), b, count), b);
      const values = new Float64Array(count);
      for (let n = 0; n < count; n++) values[n] = sin[n] * along[n] + sign * cos[n] * up[n];
      return values;
    },
  };
}
