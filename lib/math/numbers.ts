/** The integers from `first` to `last`, both included. */
export function integers(first: number, last: number): number[] {
  const list: number[] = [];
  for (let k = first; k <= last; k++) list.push(k);
  return list;
}

/** The n + 1 ends of n equal cells of [from, to]. */
export function linspace(from: number, to: number, n: number): Float64Array {
  const xs = new Float64Array(n + 1);
  const step = (to - from) / n;
  for (let i = 0; i < n; i++) xs[i] = from + i * step;
  xs[n] = to;
  return xs;
}

export function clamp(x: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, x));
}

/** A few distinct indices that lead up to n: about n/8, n/4 and n/2, then n. */
export function doublingUpTo(n: number): number[] {
  return [...new Set([8, 4, 2, 1].map((part) => Math.ceil(n / part)))];
}
