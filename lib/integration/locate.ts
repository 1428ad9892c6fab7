import Fraction from 'fraction.js';

import { known, minus, ONE, over, times, within, ZERO } from '@/lib/expr/arithmetic';
import { constant } from '@/lib/expr/constant';
import { enclose, slope, taylor } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { EXACT_PI } from '@/lib/expr/exact';
import { CONTINUOUS } from '@/lib/expr/operation';
import { programOf } from '@/lib/expr/program';
import { compareReals, fromExact, fromRational, rationalOf, type Real } from '@/lib/expr/real';
import { type Expr, operatorOf } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { guessSimplest } from '@/lib/math/simplest';

import type { Reading } from './inspect';
import { Site } from './local/site';
import { type Root, valuation } from './local/valuation';
import { mirrored } from './places';
import type { Place } from './results';

const PI = fromExact(EXACT_PI);
const MAX_GUESSED_DENOMINATOR = 1e6;
const MAX_NEWTON_STEPS = 80;

export function overlaps(u: Interval, v: Interval): boolean {
  return u.lo <= v.hi && v.lo <= u.hi;
}

const holdsAll = (cell: Interval, u: Interval): boolean => cell.lo <= u.lo && u.hi <= cell.hi;

/** Whether intervals leave it open what f does around this point. */
export function isDoubtful(f: Expr, { lo, hi }: Interval): boolean {
  const pad = Math.max(-lo, hi) * 1e-15 + 1e-300;
  const { continuous, defined } = enclose(f, { lo: lo - pad, hi: hi + pad });
  return !continuous && defined !== 'nowhere';
}

/** The simplest rational and the simplest rational multiple of π that `accepts` lets through. */
export function simplePlaces(cell: Interval, accepts: (near: Interval) => boolean): Real[] {
  const found = { p: 0, q: 1, below: 0, above: 0 };
  return [ONE, PI].flatMap((unit) => {
    const { lo, hi } = I.div(cell, unit.bounds);
    const pad = Math.max(-lo, hi) * 1e-15;
    if (!guessSimplest(lo - pad, hi + pad, found) || found.q > MAX_GUESSED_DENOMINATOR) return [];
    const near = I.div(I.scale(unit.bounds, found.p), I.point(found.q));
    if (!overlaps(near, cell) || !accepts(near)) return [];
    return [times(unit, fromRational(new Fraction(found.p, found.q)))];
  });
}

/** The square root of a simple rational within these tight bounds. */
function simpleRoot(bounds: Interval): Place[] {
  const [square] = simplePlaces(I.square(bounds), () => true);
  const q = square && rationalOf(square);
  if (!q || q.n * q.d > MAX_GUESSED_DENOMINATOR) return [];
  const root = constant(`sqrt(${q.toFraction()})`);
  return [bounds.lo < 0 ? mirrored(root) : root];
}

/** Points worth trying. They are only guesses: whatever is claimed of one is then proven of it. */
function guesses(f: Expr, cell: Interval, named: readonly Place[]): Place[] {
  const accepts = (near: Interval): boolean => overlaps(near, cell) && isDoubtful(f, near);
  const places = named.filter(({ bounds }) => accepts(bounds));
  places.push(...simplePlaces(cell, accepts));
  for (const step of programOf(f)) {
    if (step.kind !== 'constant' || step.value.kind !== 'value') continue;
    const place = { exact: step.value.exact, bounds: step.value.bounds, expr: step.expr };
    if (accepts(place.bounds)) places.push(place);
    if (accepts(I.neg(place.bounds))) places.push(mirrored(place));
  }
  return places;
}

/** Where a part that is affine in x equals the level. */
function affineRoot(part: Expr, level: Real): Real[] {
  if (taylor(part, { lo: 0, hi: 1 }, 2)?.[2] !== I.ZERO) return [];
  const [start, end] = [valueAt(part, ZERO), valueAt(part, ONE)];
  if (start.kind !== 'value' || end.kind !== 'value') return [];
  const root = over(minus(level, start), minus(end, start));
  return root.exact ? [root] : [];
}

/** Every (step, level) whose meeting could break the continuity of f, innermost first. */
function suspects(f: Expr, readings: Reading[]): Root[] {
  const steps = programOf(f);
  const roots: Root[] = [];
  const seen = new Set<number>();
  const nearest = (i: number, unit: Real, offset: number): void => {
    const count = Math.round(I.midpoint(readings[i].range) / unit.bounds.lo - offset) + offset;
    if (Math.abs(count) < 2 ** 50) roots.push({ step: i, level: times(unit, known(count)) });
  };
  const zerosOf = (i: number): void => {
    const step = steps[i];
    if (step.kind !== 'apply' || seen.has(i)) return;
    seen.add(i);
    zerosOf(step.u);
    zerosOf(step.v);
    const op = operatorOf(step.expr);
    if (op === 'sin' || op === 'cos') nearest(step.u, over(PI, known(2)), 0);
    roots.push({ step: i, level: ZERO });
  };
  steps.forEach((step, i) => {
    if (step.kind !== 'apply' || readings[i].regularity >= CONTINUOUS) return;
    if (Math.min(readings[step.u].regularity, readings[step.v].regularity) < CONTINUOUS) return;
    const op = operatorOf(step.expr);
    if (op === 'floor') nearest(step.u, ONE, 0);
    else if (op === 'tan') nearest(step.u, PI, 0.5);
    else zerosOf(op === 'div' ? step.v : step.u);
  });
  return roots;
}

/** Interval Newton. The cell must hold exactly one root, and `rate` every difference quotient. */
function tighten(part: Expr, level: Interval, cell: Interval, rate: Interval): Interval {
  for (let count = 0; count < MAX_NEWTON_STEPS; count++) {
    const middle = I.point(I.midpoint(cell));
    const step = I.div(I.sub(enclose(part, middle), level), I.intersect(rate, slope(part, cell)));
    const next = I.intersect(cell, I.sub(middle, step));
    if (next.lo === cell.lo && next.hi === cell.hi) break;
    cell = next;
  }
  return cell;
}

/** A continuous, strictly monotone step that passes a level meets it at exactly one point. */
function crossing(f: Expr, root: Root, cell: Interval, reading: Reading): Site | null {
  const { regularity, slope: rate, first, last } = reading;
  if (regularity < CONTINUOUS || I.contains(rate, 0)) return null;
  const level = root.level.bounds;
  const [low, high] = rate.lo > 0 ? [first, last] : [last, first];
  if (!(low.hi < level.lo && level.hi < high.lo)) return null;

  const part = programOf(f)[root.step].expr;
  const bounds = tighten(part, level, cell, rate);
  if (!isDoubtful(f, bounds)) return null;
  const isTheRoot = (place: Place): boolean => {
    if (!holdsAll(cell, place.bounds)) return false;
    const value = valuation(f, place).values[root.step];
    return value.kind === 'value' && compareReals(value, root.level) === 0;
  };
  const places = [guesses(f, bounds, []), affineRoot(part, root.level), simpleRoot(bounds)];
  const place = places.flat().find(isTheRoot);
  return place ? new Site(f, place) : new Site(f, within(bounds), root);
}

interface Search {
  /** Places to try first, such as the ends of the interval. */
  named?: readonly Place[];
  /** Sites that are not to be found again. */
  found?: readonly Site[];
}

/** Looks in a cell for a point to blame for `readings` not being continuous. */
export function locate(
  f: Expr,
  cell: Interval,
  readings: Reading[],
  { named = [], found = [] }: Search = {},
): Site | null {
  const isNew = ({ bounds }: Real): boolean => !found.some(({ at }) => overlaps(at.bounds, bounds));
  const place = guesses(f, cell, named).find(isNew);
  if (place) return new Site(f, place);
  for (const root of suspects(f, readings)) {
    const site = crossing(f, root, cell, readings[root.step]);
    if (site && isNew(site.at)) return site;
  }
  return null;
}
