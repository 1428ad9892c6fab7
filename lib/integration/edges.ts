import { enclose } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import type { Interval } from '@/lib/math/interval';

import { Site } from './local/site';
import { isDoubtful, overlaps } from './locate';
import type { Partition } from './partition';
import { type End, endAt, hullOf } from './piece';
import { comparePlaces } from './places';

/** Rounding the edge has cost its value digits, as at a zero or a vertical tangent. */
export function isBlurred({ lo, hi }: Interval): boolean {
  return hi - lo > 1e-9 * Math.max(-lo, hi) + 1e-300;
}

/**
 * Gives the ends that cut cell i into pieces: its edges and the sites proven to lie between them.
 * An edge that may be a jump becomes a site, so that floor gains no false jump from rounding.
 */
export function cellEnds(
  f: Expr,
  partition: Partition,
  sites: readonly Site[],
): (i: number) => End[] {
  const edges: End[] = [];
  const edgeAt = (i: number): End => {
    const bounds = partition.bounds(i);
    const near = sites.filter(({ at }) => overlaps(at.bounds, bounds));
    const isPlain = !isDoubtful(f, bounds) && !isBlurred(enclose(f, bounds));
    if (near.length === 0 && isPlain) return { bounds };
    const edge = partition.edge(i);
    return endAt(near.find(({ at }) => comparePlaces(at, edge) === 0) ?? new Site(f, edge));
  };

  return (i) => {
    const from = (edges[i] ??= edgeAt(i));
    const to = (edges[i + 1] ??= edgeAt(i + 1));
    const cell = hullOf({ from, to });
    const inside = sites.filter(
      ({ at }) =>
        overlaps(at.bounds, cell) &&
        (at.bounds.lo > from.bounds.hi || comparePlaces(at, partition.edge(i)) === 1) &&
        (at.bounds.hi < to.bounds.lo || comparePlaces(at, partition.edge(i + 1)) === -1),
    );
    return [from, ...inside.map(endAt), to];
  };
}
