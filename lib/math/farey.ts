import type { Range } from '@/lib/plot/figure';

type Ratio = readonly [p: number, q: number];

/** The reduced fractions of [0, 1] with denominators up to n, in order: the Farey sequence. */
export function fractionsUpTo(n: number): Ratio[] {
  const list: Ratio[] = [
    [0, 1],
    [1, n],
  ];
  for (let i = 1; list[i][1] > 1; i++) {
    const [[a, b], [c, d]] = [list[i - 1], list[i]];
    const k = Math.floor((n + b) / d);
    list.push([k * c - a, k * d - b]);
  }
  return list;
}

const gcd = (p: number, q: number): number => (q === 0 ? Math.abs(p) : gcd(q, p % q));

/** The points of Thomae's graph over a window, for a range of denominators. */
export function thomaePoints(
  [from, to]: Range,
  least: number,
  most: number,
): { xs: number[]; ys: number[] } {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let q = least; q <= most; q++) {
    for (let p = Math.floor(from * q); p / q <= to; p++) {
      if (p / q < from || gcd(p, q) !== 1) continue;
      xs.push(p / q);
      ys.push(1 / q);
    }
  }
  return { xs, ys };
}
