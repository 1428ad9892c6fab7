import { CONTINUOUS, DEFINED, NOWHERE } from '@/lib/expr/operation';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { addDown, addUp } from '@/lib/math/rounding';

import { inspect, resultOf } from './inspect';
import type { Site } from './local/site';
import { locate } from './locate';
import { Pace } from './pace';
import { comparePlaces } from './places';
import type { Place } from './results';

/**
 * A cover of [a, b]. Each point is a site, is within the radius of a site's proven side, lies in a
 * cell listed here, or lies in a cell on which f is proven defined and bounded.
 */
export interface Survey {
  /** From left to right. Their bounds are disjoint. */
  sites: Site[];
  /** Cells on which f is defined nowhere. Each shares more than a point with [a, b]. */
  voids: Interval[];
  /** Cells of which nothing is proven. */
  unsettled: Interval[];
  /** Holds 0 and every value on the cells on which f is proven bounded. */
  range: Interval;
  /** Whether f is proven continuous on each of those cells. */
  continuous: boolean;
}

const MAX_VISITS = 4000;
const MAX_SITES = 700;
/** Wide cells come first; with this many waiting, one is followed down so that something is found. */
const MAX_BREADTH = 1024;

const isTiny = ({ lo, hi }: Interval): boolean => hi - lo <= Math.max(-lo, hi, 1e-60) * 2 ** -46;

export function* survey(f: Expr, a: Place, b: Place): Generator<undefined, Survey, void> {
  const result: Survey = { sites: [], voids: [], unsettled: [], range: I.ZERO, continuous: true };
  const whole = I.hull(a.bounds, b.bounds);
  const pending = [whole];
  const found: Site[] = [];
  const covers: Interval[] = [];
  const pace = new Pace(f);

  function* settle(site: Site): Generator<undefined, void, void> {
    found.push(site);
    const fromA = comparePlaces(site.at, a);
    const fromB = comparePlaces(site.at, b);
    if (fromA === null || fromB === null || fromA < 0 || fromB > 0) return;
    if (fromA > 0) yield* site.prove(-1);
    if (fromB < 0) yield* site.prove(1);
    result.sites.push(site);
    const [left, right] = [site.proven(-1), site.proven(1)];
    const lo = fromA === 0 ? -Infinity : addUp(site.at.bounds.hi, -(left?.radius ?? 0));
    const hi = fromB === 0 ? Infinity : addDown(site.at.bounds.lo, right?.radius ?? 0);
    if (lo < hi) covers.push({ lo, hi });
  }

  const meetsInterval = ({ lo, hi }: Interval): boolean =>
    (hi > a.bounds.hi || hi === whole.hi) && (lo < b.bounds.lo || lo === whole.lo);

  for (let visits = 0; visits < MAX_VISITS && found.length < MAX_SITES;) {
    const cell = pending.length > MAX_BREADTH ? pending.pop() : pending.shift();
    if (!cell) break;
    if (pace.spend(8)) yield;
    const cover = covers.find(({ lo, hi }) => lo < cell.hi && cell.lo < hi);
    if (cover) {
      if (cell.lo < cover.lo) pending.push({ lo: cell.lo, hi: cover.lo });
      if (cover.hi < cell.hi) pending.push({ lo: cover.hi, hi: cell.hi });
      continue;
    }

    visits++;
    const readings = inspect(f, cell);
    const { regularity, range } = resultOf(readings);
    // A continuous function is bounded on a closed cell, even if its bounds overflow.
    if (regularity >= CONTINUOUS || (regularity === DEFINED && I.isBounded(range))) {
      result.range = I.hull(result.range, range);
      result.continuous &&= regularity >= CONTINUOUS;
    } else if (regularity === NOWHERE) {
      result[meetsInterval(cell) ? 'voids' : 'unsettled'].push(cell);
    } else {
      const site = locate(f, cell, readings, { named: [a, b], found });
      const middle = I.midpoint(cell);
      if (site) {
        yield* settle(site);
        pending.push(cell);
      } else if (isTiny(cell)) result.unsettled.push(cell);
      else pending.push({ lo: cell.lo, hi: middle }, { lo: middle, hi: cell.hi });
    }
  }
  result.unsettled.push(...pending);
  result.sites.sort((u, v) => u.at.bounds.lo - v.at.bounds.lo);
  return result;
}
