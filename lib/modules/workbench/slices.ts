import { ZERO } from '@/lib/expr/arithmetic';
import { enclose } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { approximate } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import { isBlurred } from '@/lib/integration/edges';
import type { Integrand } from '@/lib/integration/integrand';
import { Pace } from '@/lib/integration/pace';
import { Partition } from '@/lib/integration/partition';
import { comparePlaces, mirrored } from '@/lib/integration/places';
import type { Place, VolumeMethod } from '@/lib/integration/results';
import { contains, midpoint, width } from '@/lib/math/interval';
import { linspace } from '@/lib/math/numbers';

/** The rectangles that the midpoint rule turns: slice i spans edges[i] to edges[i + 1]. */
export interface Slices {
  /** Positions on the x-axis for disks, and radii for shells. */
  edges: Float64Array;
  thickness: number;
  /** The least and greatest of 0 and the values of f at the slice's midpoint, or its two midpoints. */
  low: Float64Array;
  high: Float64Array;
  /** How far rounding may have moved high − low. */
  doubt: Float64Array;
  /** Midpoints at which f has no value, or none that rounding lets us tell. They count as 0. */
  skipped: number;
}

const EXACT_COST = 20;

interface Heights {
  ys: Float64Array;
  /** The width of the bounds around each value. */
  widths: Float64Array;
  skipped: number;
}

/**
 * f at the first `count` odd edges of a grid. Those that may lie on a jump or a pole, or have lost
 * digits to cancellation, are worked exactly.
 */
function* atMidpoints(
  f: Expr,
  grid: Partition,
  count: number,
): Generator<undefined, Heights, void> {
  const heights = { ys: new Float64Array(count), widths: new Float64Array(count), skipped: 0 };
  const pace = new Pace(f);
  for (let i = 0; i < count; i++) {
    const quick = enclose(f, grid.bounds(2 * i + 1));
    const settled = quick.defined === 'nowhere' || (quick.continuous && !isBlurred(quick));
    const exact = settled ? null : valueAt(f, grid.edge(2 * i + 1));
    const bounds = exact?.kind === 'value' ? exact.bounds : quick.continuous && quick;
    if (bounds) {
      heights.ys[i] = contains(bounds, 0) ? 0 : midpoint(bounds);
      heights.widths[i] = width(bounds);
    } else heights.skipped++;
    if (pace.spend(settled ? 2 : EXACT_COST)) yield;
  }
  return heights;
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

  const [low, high, doubt] = [new Float64Array(n), new Float64Array(n), new Float64Array(n)];
  for (const { ys, widths } of sides) {
    for (let i = 0; i < ys.length; i++) {
      low[i] = Math.min(low[i], ys[i]);
      high[i] = Math.max(high[i], ys[i]);
      doubt[i] += widths[i];
    }
  }
  return {
    edges: linspace(approximate(from), approximate(to), n),
    thickness: approximate(grid.length) / n,
    low,
    high,
    doubt,
    skipped: sides.reduce((count, side) => count + side.skipped, 0),
  };
}
