/** Σ aⁿcos(bⁿπx) over 0 ≤ n < N. a is a whole number of hundredths below 1, and b is odd, 3 to 21. */
export interface Series {
  a: number;
  b: number;
  /** `Infinity` for the full series W. */
  N: number;
}

export function fullSeries({ a, b }: Series): Series {
  return { a, b, N: Infinity };
}

/** 100·ab, a whole number, so that comparing it is exact. */
export function productInHundredths({ a, b }: Pick<Series, 'a' | 'b'>): number {
  return Math.round(100 * a) * b;
}

/** W is C¹, or nowhere differentiable by Hardy's theorem alone, or by Weierstrass's own proof too. */
export type Regime = 'smooth' | 'hardy' | 'classic';

export function regimeOf(series: Pick<Series, 'a' | 'b'>): Regime {
  const product = productInHundredths(series);
  if (product < 100) return 'smooth';
  // 1 + 3π/2 = 5.7123…
  return product < 572 ? 'hardy' : 'classic';
}

/** Σ aⁿ over from ≤ n < N, to within 2e-13. */
export function amplitudeFrom({ a, N }: Series, from: number): number {
  return from < N ? (a ** from - a ** N) / (1 - a) : 0;
}

/** How many leading terms pass through at most `halfWaves` half periods within `width`. */
export function termsWithin({ b, N }: Series, width: number, halfWaves: number): number {
  let count = 0;
  for (let d = width; count < N && d <= halfWaves; d *= b) count++;
  return count;
}
