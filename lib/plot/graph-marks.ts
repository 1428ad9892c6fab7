import Fraction from 'fraction.js';

import { enclose } from '@/lib/expr/enclose';
import { approximate, fromExact, fromRational, type Real } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import { inspect } from '@/lib/integration/inspect';
import { Site } from '@/lib/integration/local/site';
import { locate } from '@/lib/integration/locate';
import * as I from '@/lib/math/interval';
import { fromDouble } from '@/lib/math/rational';
import { libraryDown, libraryUp } from '@/lib/math/rounding';
import { simplestBetween } from '@/lib/math/simplest';

import { type Grid, type Piece, reliableHeight } from './graph-trace';
import type { Point } from './viewport';

export interface Marks {
  /** Heights that the graph approaches at a point but does not take there. */
  hollow: Point[];
  /** The values at jumps. */
  filled: Point[];
  /** Single points that are proven undefined. */
  holes: number[];
  /** Whether the graph seems to run off to infinity somewhere. */
  soars: boolean;
}

interface Spot extends I.Interval {
  pieces: Piece[];
}

/** More dots than this would hide the graph. */
const MAX_SPOTS = 24;
/** In tolerances: several times the height of the rest of the graph. */
const TOWERING = 3000;
/** In columns. The farther distances serve where rounding spoils the heights nearer in. */
const APPROACH = [1e-9, 1e-6, 1e-3, 0.1];
/** In columns. */
const NEIGHBOURING = 1e-3;

/** Merges neighbouring pieces, which belong to one singular point. */
function spotsOf(suspects: Piece[], column: number): Spot[] {
  const runs: Piece[][] = [];
  suspects.forEach((piece, i) => {
    if (i === 0 || piece.left.x - suspects[i - 1].right.x > NEIGHBOURING * column)
      runs.push([piece]);
    else runs[runs.length - 1].push(piece);
  });
  return runs.map((run) => ({ lo: run[0].left.x, hi: run[run.length - 1].right.x, pieces: run }));
}

const unbounded = ({ range }: Piece): boolean => !I.isBounded(range);

/** A rational, or a rational multiple of π, too simple to lie in so narrow a spot by chance. */
function evidentPoint(spot: I.Interval): Real | null {
  const simplest = ({ lo, hi }: I.Interval): Fraction | null => {
    const [from, to] = [libraryDown(lo), libraryUp(hi)];
    const q = simplestBetween(fromDouble(from), fromDouble(to));
    return Number(q.d) ** 2 * (to - from) < 1e-4 ? q : null;
  };
  const rational = simplest(spot);
  if (rational) return fromRational(rational);
  const pi = simplest(I.div(spot, I.PI));
  return pi && fromExact({ rational: new Fraction(0), pi });
}

/** The point to blame: an evident one or, in a narrow spot, a root such as √2 of some part. */
function siteIn(expr: Expr, spot: I.Interval, column: number): Site | null {
  const evident = evidentPoint(spot);
  if (evident) return new Site(expr, evident);
  const margin = NEIGHBOURING * column;
  if (I.width(spot) > margin) return null;
  const cell = { lo: spot.lo - margin, hi: spot.hi + margin };
  return locate(expr, cell, inspect(expr, cell));
}

/** Dots for the holes and jumps. Which dot is filled is decided by exact evaluation, or not at all. */
export function* marksOf(
  { expr, xs, tolerance }: Grid,
  suspects: Piece[],
): Generator<undefined, Marks, void> {
  const column = xs[1] - xs[0];
  const spots = spotsOf(suspects, column);
  const marks: Marks = { hollow: [], filled: [], holes: [], soars: false };
  if (spots.length > MAX_SPOTS) return { ...marks, soars: suspects.some(unbounded) };

  const level = (a: number, b: number): boolean => Math.abs(a - b) <= 3 * tolerance;
  /** The height that the graph settles at beside x; NaN if it does not. */
  const limit = (x: number, side: number): number => {
    for (const distance of APPROACH) {
      const step = side * Math.max(distance * column, 1e-14 * Math.abs(x));
      const near = reliableHeight(expr, x + step, tolerance);
      const far = reliableHeight(expr, x + 7 * step, tolerance);
      if (!Number.isNaN(near + far)) return level(near, far) ? near : NaN;
    }
    return NaN;
  };

  for (const spot of spots) {
    yield;
    const inset = Math.max(1e-9 * column, 1e-15 * I.magnitude(spot));
    const reaches = (x: number): boolean =>
      x > xs[0] && x < xs[xs.length - 1] && enclose(expr, I.point(x)).defined !== 'nowhere';
    const sides = [
      ...(reaches(spot.lo - inset) ? [limit(spot.lo, -1)] : []),
      ...(reaches(spot.hi + inset) ? [limit(spot.hi, 1)] : []),
    ];
    const limits = sides.filter(Number.isFinite);
    const towers = ({ left }: Piece): boolean =>
      Math.abs(left.y - limits[0]) > TOWERING * tolerance;
    marks.soars ||=
      spot.pieces.some(unbounded) && (limits.length < sides.length || spot.pieces.some(towers));
    if (limits.length === 2 && level(limits[0], limits[1])) limits.pop();

    const site = siteIn(expr, spot, column);
    if (!site) continue;
    const { at, value } = site;
    if (value.kind === 'undecided') continue;
    const x = approximate(at);
    const height = value.kind === 'value' ? approximate(value) : NaN;
    const missed = limits.filter((y) => !level(y, height));
    marks.hollow.push(...missed.map((y) => ({ x, y })));
    if (value.kind === 'undefined') marks.holes.push(x);
    else if (missed.length > 0 || limits.length === 0) marks.filled.push({ x, y: height });
  }
  return marks;
}
