import { memoise } from './memoise';
import { bitLength, ratioToDouble } from './rational';

/**
 * Fixed-point arithmetic with a proven error, for the few places where doubles are too short.
 * The true value lies within `radius` of `centre`, both counted in units of 2^−BALL_BITS.
 */
export interface Ball {
  centre: bigint;
  radius: bigint;
}

export const BALL_BITS = 2048;

const BITS = BigInt(BALL_BITS);
export const BALL_UNIT = 1n << BITS;

const ZERO: Ball = { centre: 0n, radius: 0n };
const ONE: Ball = { centre: BALL_UNIT, radius: 0n };

const size = (n: bigint): bigint => (n < 0n ? -n : n);
const reach = (u: Ball): bigint => size(u.centre) + u.radius;
const widened = (u: Ball, by: bigint): Ball => ({ centre: u.centre, radius: u.radius + by });
const times = (u: Ball, k: bigint): Ball => ({ centre: u.centre * k, radius: u.radius * k });

export function ofRatio(p: bigint, q: bigint): Ball {
  return { centre: (p << BITS) / q, radius: (p << BITS) % q === 0n ? 0n : 1n };
}

function approximate(u: Ball): number {
  return ratioToDouble(u.centre, BALL_UNIT);
}

export function neg(u: Ball): Ball {
  return { centre: -u.centre, radius: u.radius };
}

export function abs(u: Ball): Ball {
  return { centre: size(u.centre), radius: u.radius };
}

export function add(u: Ball, v: Ball): Ball {
  return { centre: u.centre + v.centre, radius: u.radius + v.radius };
}

export function sub(u: Ball, v: Ball): Ball {
  return add(u, neg(v));
}

export function mul(u: Ball, v: Ball): Ball {
  const spread = size(u.centre) * v.radius + reach(v) * u.radius;
  return { centre: (u.centre * v.centre) >> BITS, radius: (spread >> BITS) + 2n };
}

/** Null if the divisor might be 0. */
export function div(u: Ball, { centre, radius }: Ball): Ball | null {
  if (size(centre) <= radius) return null;
  return mul(u, {
    centre: (BALL_UNIT << BITS) / centre,
    radius: (radius << (2n * BITS)) / (size(centre) * (size(centre) - radius)) + 2n,
  });
}

/** Null if the ball holds a jump. */
export function floor({ centre, radius }: Ball): Ball | null {
  const whole = (centre - radius) >> BITS;
  return whole === (centre + radius) >> BITS ? { centre: whole << BITS, radius: 0n } : null;
}

/** Series are summed at arguments below 2^−SHRINK, so that each term gains that many bits. */
const SHRINK = 32;

/**
 * Halves x to t and sums the terms tᵏ/k! by k mod 4. Each term is under half the one before, so
 * all those left out add up to less than the last one taken. The sums are kept multiplied by k!,
 * because Hermes divides long integers far more slowly than it multiplies them.
 */
function quarterSums(x: Ball): { sums: Ball[]; halvings: number } {
  const halvings = Math.max(0, bitLength(reach(x)) - BALL_BITS + SHRINK);
  const t = mul(x, { centre: BALL_UNIT >> BigInt(halvings), radius: 0n });
  let sums = [ONE, ZERO, ZERO, ZERO];
  let power = ONE;
  let factorial = 1n;
  for (let k = 1; k <= BALL_BITS / SHRINK; k++) {
    power = mul(power, t);
    factorial *= BigInt(k);
    sums = sums.map((sum) => times(sum, BigInt(k)));
    sums[k % 4] = add(sums[k % 4], power);
  }
  const divided = ({ centre, radius }: Ball): Ball => ({
    centre: centre / factorial,
    radius: (radius + reach(power)) / factorial + 2n,
  });
  return { sums: sums.map(divided), halvings };
}

/** Past this the error of a sine, or the size of a power of e, would outgrow the precision. */
const isModest = (x: Ball, limit: bigint): boolean =>
  reach(x) < limit << BITS && x.radius < 1n << (BITS / 2n);

export function exp(x: Ball): Ball | null {
  if (!isModest(x, 700n)) return null;
  const { sums, halvings } = quarterSums(x);
  let power = sums.reduce(add);
  for (let i = 0; i < halvings; i++) power = mul(power, power);
  return power;
}

export function cosAndSin(x: Ball): { cos: Ball; sin: Ball } | null {
  if (!isModest(x, 1n << 64n)) return null;
  const { sums, halvings } = quarterSums(x);
  let cos = sub(sums[0], sums[2]);
  let sin = sub(sums[1], sums[3]);
  for (let i = 0; i < halvings; i++) {
    [cos, sin] = [mul(sub(cos, sin), add(cos, sin)), mul(add(sin, sin), cos)];
  }
  return { cos, sin };
}

/** How many bits after the point a guess made in doubles gets right. */
const GUESS_BITS = 40;

const near = (guess: number): Ball => ofRatio(BigInt(Math.round(guess * 2 ** 42)), 1n << 42n);

/**
 * For a guess y and t = 1 − x·e^−y, ln x = y − Σ tᵏ/k. If |t| ≤ 1/2, the terms left out add up to
 * less than the last power taken. Null unless x is clearly positive.
 */
export function ln(x: Ball): Ball | null {
  const guess = Math.log(approximate(x));
  if (!Number.isFinite(guess)) return null;
  const y = near(guess);
  const inverse = exp(neg(y));
  const t = inverse && sub(ONE, mul(x, inverse));
  if (!t || 2n * reach(t) > BALL_UNIT) return null;
  let [sum, power, factorial] = [ZERO, ONE, 1n];
  for (let k = 1; k <= Math.ceil(BALL_BITS / GUESS_BITS); k++) {
    power = mul(power, t);
    sum = add(times(sum, BigInt(k)), times(power, factorial));
    factorial *= BigInt(k);
  }
  const series = { centre: sum.centre / factorial, radius: sum.radius / factorial + 2n };
  return widened(sub(y, series), reach(power));
}

/** Near π, π = y + arcsin t with t = sin y, and arcsin t is within |t|³ of t. */
export const pi = memoise(1, (): Ball | null => {
  let y = near(Math.PI);
  for (let known = GUESS_BITS; known < BALL_BITS; known *= 3) {
    const from = { centre: y.centre, radius: 0n };
    const t = cosAndSin(from)?.sin;
    if (!t) return null;
    y = widened(add(from, t), reach(raised(t, 3n)));
  }
  return y;
});

function raised(base: Ball, k: bigint): Ball {
  if (k === 1n) return base;
  const even = raised(mul(base, base), k / 2n);
  return k % 2n === 0n ? even : mul(even, base);
}

/** Null for a negative base, unless the exponent is known to be whole. */
export function pow(base: Ball, exponent: Ball): Ball | null {
  const k = exponent.centre >> BITS;
  const whole = exponent.radius === 0n && k << BITS === exponent.centre;
  // Squaring is hundreds of times quicker than a logarithm, while the power stays short.
  const growth = BigInt(Math.max(1, bitLength(reach(base)) - BALL_BITS));
  if (whole && k > 0n && k * growth <= BITS / 2n) return raised(base, k);
  const logarithm = ln(abs(base));
  const power = logarithm && exp(mul(exponent, logarithm));
  if (!power || base.centre > 0n) return power;
  if (!whole) return null;
  return k % 2n === 0n ? power : neg(power);
}
