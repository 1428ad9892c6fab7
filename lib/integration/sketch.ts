import { enclose, taylor } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

import { blankCells } from './cells';
import type { Findings } from './findings';
import { rangeOf } from './local/form';
import type { Site } from './local/site';
import { overlaps } from './locate';
import type { Partition } from './partition';
import type { CellBounds } from './results';

const BLOCKS = 32;
/** A block that no chord fits is cut into this many, each about two pixels wide on a phone. */
const SLIVERS = 6;
/** Local forms are used within this many slivers of a site, if there are few enough sites. */
const REACH = 24;
const MAX_SITES = 3;

function runsOf(first: number, end: number, count: number): { from: number; to: number }[] {
  const size = Math.ceil((end - first) / count);
  const runs = [];
  for (let from = first; from < end; from += size)
    runs.push({ from, to: Math.min(from + size, end) });
  return runs;
}

/**
 * Holds the values on a block near a site, where plain intervals may know no bound at all.
 */
function rangeNear(site: Site, block: Interval): Interval {
  const offsets = I.sub(block, site.at.bounds);
  const ranges = ([-1, 1] as const).flatMap((direction) => {
    const { lo, hi } = I.scale(offsets, direction);
    if (hi <= 0 || !site.faces(direction)) return [];
    const form = site.form(direction, hi);
    return form ? rangeOf(form, { lo: Math.max(lo, 0), hi }) : I.ENTIRE;
  });
  if (I.contains(offsets, 0) && site.value.kind !== 'undefined') ranges.push(site.value.bounds);
  return ranges.reduce(I.hull);
}

/** Loose but proven bounds for every cell, from a number of evaluations that does not grow with n. */
export function* sketch(
  f: Expr,
  partition: Partition,
  findings: Findings,
): Generator<undefined, CellBounds, void> {
  const sites = findings.sites.length <= MAX_SITES ? findings.sites : [];
  const cells = blankCells(partition.n);
  const { supLo, supHi, infLo, infHi } = cells;

  /** f differs from its chord by −(f″/2)·(x − start)(end − x), and that product is at most w²/4. */
  const byChord = (first: number, end: number): boolean => {
    const [from, to] = [partition.bounds(first), partition.bounds(end)];
    const block = I.hull(from, to);
    const series = taylor(f, block, 2);
    if (!series) return false;
    const bulge = I.mul(I.neg(series[2]), I.square({ lo: 0, hi: I.width(block) / 2 }));
    const rival = I.width(series[0]) / Math.min(2 * (end - first), 2 * SLIVERS);
    if (!(I.width(bulge) <= rival && I.magnitude(series[0]) < 1e300)) return false;
    const [left, right] = [enclose(f, from), enclose(f, to)];
    const size = I.magnitude(left) + I.magnitude(right) + I.magnitude(bulge);
    const rounding = size && size * 2e-15 + 1e-300;
    const below = bulge.lo - rounding;
    const above = bulge.hi + Math.max(I.width(left), I.width(right)) + rounding;
    const rise = (right.lo - left.lo) / (end - first);
    const top = left.lo + Math.max(rise, 0);
    const bottom = left.lo + Math.min(rise, 0);
    for (let i = first; i < end; i++) {
      const shift = (i - first) * rise;
      supLo[i] = top + shift + below;
      supHi[i] = top + shift + above;
      infLo[i] = bottom + shift + below;
      infHi[i] = bottom + shift + above;
    }
    return true;
  };

  const byRange = (first: number, end: number): void => {
    const block = I.hull(partition.bounds(first), partition.bounds(end));
    const plain = enclose(f, block);
    const around = I.add(block, I.scale(I.UNIT_BALL, REACH * I.width(block)));
    const range = sites
      .filter(({ at }) => overlaps(at.bounds, around))
      .map((site) => rangeNear(site, block))
      .reduce(I.intersect, I.intersect(plain, findings.range));
    const attained = findings.defined || plain.defined === 'everywhere' ? range : I.ENTIRE;
    supHi.fill(range.hi, first, end);
    infLo.fill(range.lo, first, end);
    supLo.fill(attained.lo, first, end);
    infHi.fill(attained.hi, first, end);
  };

  const formsKept = (): number => sites.reduce((count, site) => count + site.formsKept(), 0);
  for (const block of runsOf(0, partition.n, BLOCKS)) {
    if (byChord(block.from, block.to)) continue;
    for (const { from, to } of runsOf(block.from, block.to, SLIVERS)) {
      const before = formsKept();
      byRange(from, to);
      if (formsKept() > before) yield;
    }
  }
  return cells;
}
