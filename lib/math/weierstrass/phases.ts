import Fraction from 'fraction.js';

import { ratioToDouble } from '@/lib/math/rational';

/** p/q with q > 0, left unreduced: Euclid's algorithm on long numerators costs more than it saves. */
export interface Ratio {
  p: bigint;
  q: bigint;
}

export function plus(s: Ratio, t: Ratio): Ratio {
  const { n: restOfS, d: restOfT } = new Fraction(s.q, t.q);
  return { p: s.p * restOfT + t.p * restOfS, q: s.q * restOfT };
}

export function halved({ p, q }: Ratio): Ratio {
  return { p, q: 2n * q };
}

export function negated({ p, q }: Ratio): Ratio {
  return { p: -p, q };
}

const SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/** Keeps a sine that is not 0 from underflowing to 0, which would be taken as exact. */
const sinPi = (t: number): number => Math.sin(Math.PI * Math.max(t, Number.MIN_VALUE));

/**
 * sin(bⁿπt) for n < count. The phase is the integer r = bⁿp mod 2q, folded into [0, π/2] before it
 * becomes a double, so each sine has a relative error of a few ulp and is 0 only if it truly is.
 */
export function sines({ p, q }: Ratio, b: number, count: number): Float64Array {
  const period = 2n * q;
  const factor = BigInt(b);
  let r = ((p % period) + period) % period;
  if (period * factor <= SAFE) return shortSines(Number(r), Number(q), b, count);
  const values = new Float64Array(count);
  for (let n = 0; n < count; n++, r = (r * factor) % period) {
    const s = r < q ? r : r - q;
    if (s === 0n) break;
    values[n] = (r < q ? 1 : -1) * sinPi(ratioToDouble(2n * s < q ? s : q - s, q));
  }
  return values;
}

/** The same in doubles, which are exact while 2qb < 2⁵³. */
function shortSines(r: number, q: number, b: number, count: number): Float64Array {
  const values = new Float64Array(count);
  for (let n = 0; n < count; n++, r = (r * b) % (2 * q)) {
    const s = r < q ? r : r - q;
    values[n] = (r < q ? 1 : -1) * Math.sin(Math.PI * ((2 * s < q ? s : q - s) / q));
  }
  return values;
}

/** cos(bⁿπt) = ±sin(bⁿπ(t + 1/2)), with the minus where bⁿ ≡ 3 (mod 4). */
export function cosines(t: Ratio, b: number, count: number): Float64Array {
  const values = sines(plus(t, { p: 1n, q: 2n }), b, count);
  if (b % 4 === 3) for (let n = 1; n < count; n += 2) values[n] = -values[n];
  return values;
}
