import { ZERO } from '@/lib/expr/arithmetic';
import { enclose } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { approximate } from '@/lib/expr/real';
import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import type { Integrand } from '@/lib/integration/integrand';
import { Pace } from '@/lib/integration/pace';
import { Partition } from '@/lib/integration/partition';
import { comparePlaces, mirrored } from '@/lib/integration/places';
import type { Place, VolumeMethod } from '@/lib/integration/results';
import { hull } from '@/lib/math/interval';
import { linspace } from '@/lib/math/numbers';

/** The rectangles that the midpoint rule turns: slice i spans edges[i] to edges[i + 1]. */
export interface Slices {
  /** Positions on the x-axis for disks, and radii for shells. */
  edges: Float64Array;
  thickness: number;
  /** The least and greatest of 0 and the values of f at the slice's midpoint, or its two midpoints. */
  low: Float64Array;
  high: Float64Array;
  /** Midpoints at which f has no value, or none that rounding lets us tell. They count as 0. */
  skipped: number;
}

const EXACT_COST = 20;

/** f at the first `count` odd edges of a grid. Those that may lie on a jump or a pole are worked exactly. */
function* atMidpoints(
  f: Expr,
  grid: Partition,
  count: number,
): Generator<undefined, { ys: Float64Array; skipped: number }, void> {
  const [start, step] = [approximate(grid.a), approximate(grid.length) / grid.n];
  const ys = sample(
    f,
    new Float64Array(count).map((_, i) => start + (2 * i + 1) * step),
  );
  const pace = new Pace(f);
  let skipped = 0;
  const skip = (from: number, to: number): void => {
    ys.fill(0, from, to);
    skipped += to - from;
  };

  const runs = count > 0 ? [[0, count]] : [];
  for (let run = runs.pop(); run; run = runs.pop()) {
    const [from, to] = run;
    const { continuous, defined } = enclose(
      f,
      hull(grid.bounds(2 * from + 1), grid.bounds(2 * to - 1)),
    );
    const single = to - from === 1;
    if (pace.spend(single && !continuous ? EXACT_COST : 2)) yield;
    if (continuous) continue;
    if (defined === 'nowhere') skip(from, to);
    else if (!single) runs.push([from, (from + to) >> 1], [(from + to) >> 1, to]);
    else {
      const value = valueAt(f, grid.edge(2 * from + 1));
      if (value.kind === 'value') ys[from] = approximate(value);
      else skip(from, to);
    }
  }
  return { ys, skipped };
}

const greatest = (...places: Place[]): Place =>
  places.reduce((best, place) => (comparePlaces(place, best) === 1 ? place : best));

/** How many of the grid's odd edges are at most `reach`. */
function countWithin(grid: Partition, reach: Place): number {
  let [least, most] = [0, grid.n / 2];
  while (least < most) {
    const middle = (least + most) >> 1;
    if (comparePlaces(grid.edge(2 * middle + 1), reach) === 1) most = middle;
    else least = middle + 1;
  }
  return least;
}

/** A shell of radius r is swept by x = r and by x = −r, as far as they lie in [a, b]. */
export function* slicesOf(
  { f, a, b }: Integrand,
  method: VolumeMethod,
  n: number,
): Generator<undefined, Slices, void> {
  const [from, to] =
    method === 'disk' ? [a, b] : [greatest(ZERO, a, mirrored(b)), greatest(b, mirrored(a))];
  const grid = new Partition(from, to, 2 * n);
  const sides = [yield* atMidpoints(f, grid, to === b ? n : countWithin(grid, b))];
  if (method === 'shell' && a.bounds.lo < 0) {
    const opposite = new Partition(mirrored(from), mirrored(to), 2 * n);
    sides.push(yield* atMidpoints(f, opposite, countWithin(grid, mirrored(a))));
  }

  const [low, high] = [new Float64Array(n), new Float64Array(n)];
  for (const { ys } of sides) {
    for (let i = 0; i < ys.length; i++) {
      low[i] = Math.min(low[i], ys[i]);
      high[i] = Math.max(high[i], ys[i]);
    }
  }
  return {
    edges: linspace(approximate(from), approximate(to), n),
    thickness: approximate(grid.length) / n,
    low,
    high,
    skipped: sides.reduce((count, side) => count + side.skipped, 0),
  };
}
