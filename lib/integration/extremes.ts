import { enclose, taylor } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { CONTINUOUS, DEFINED, NOWHERE } from '@/lib/expr/operation';
import type { PointValue } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { clamp } from '@/lib/math/numbers';

import { inspect, resultOf } from './inspect';
import { limitOf, rangeOf } from './local/form';
import type { Side, Site } from './local/site';
import { locate, simplePlaces } from './locate';
import { modelOf, modelRange } from './model';
import { type End, endAt, halve, hullOf, localForm, type Piece } from './piece';

interface Box extends Piece {
  range: Interval;
  continuous: boolean;
}

const NEWTON_STEPS = 5;
/** How long to insist that an extreme of 0 be exactly 0. */
const ROUNDS_FOR_ZERO = 8;
const NO_VALUES: Interval = { lo: Infinity, hi: -Infinity };

/** A tangent near the turning point of f, which must be strictly convex or concave on the cell. */
function flattestTangent(
  f: Expr,
  cell: Interval,
): { x: number; value: Interval; line: Interval } | null {
  let x = I.midpoint(cell);
  for (let count = 0; ; count++) {
    const series = taylor(f, I.point(x), 2);
    if (!series) return null;
    const [value, slope, bend] = series;
    const next = clamp(x - I.midpoint(slope) / (2 * I.midpoint(bend)), cell.lo, cell.hi);
    if (count === NEWTON_STEPS || next === x || Number.isNaN(next)) {
      return { x, value, line: I.add(value, I.mul(slope, I.sub(cell, I.point(x)))) };
    }
    x = next;
  }
}

/** Branch and bound for the sup and inf of f on one closed cell, wherever it is defined there. */
export class Extremes {
  /** Witnesses: the sup is at least `supLo` and the inf at most `infHi`. */
  supLo = -Infinity;
  infHi = Infinity;
  /** Holds every value taken outside the boxes. */
  private rest = NO_VALUES;
  private boxes: Box[] = [];
  private rounds = 0;
  private readonly waiting: Piece[];
  private readonly f: Expr;
  private readonly sites: readonly Site[];

  /** `ends` run from one edge of the cell to the other, by way of the sites proven to lie inside. */
  constructor(f: Expr, ends: readonly End[], sites: readonly Site[]) {
    this.f = f;
    this.sites = sites;
    ends.forEach((end, i) => {
      this.visit(end);
      if (i === 0) return;
      this.approach(ends[i - 1].site?.proven(1));
      this.approach(end.site?.proven(-1));
    });
    this.waiting = ends.slice(1).map((to, i) => ({ from: ends[i], to }));
  }

  /** Holds every value of f on the cell. */
  range(): Interval {
    if (this.waiting.length > 0) return I.ENTIRE;
    return this.boxes.reduce((hull, { range }) => I.hull(hull, range), this.rest);
  }

  /** Looks at one more of the pieces between the ends. Returns false if no other is needed. */
  prepare(): boolean {
    const piece = this.supLo === Infinity && this.infHi === -Infinity ? null : this.waiting.pop();
    if (piece) this.examine(piece);
    return Boolean(piece);
  }

  /** Splits the boxes that hold the loosest bounds. Returns false if both are tight already. */
  refine(): boolean {
    this.rounds++;
    const spread = this.supLo - this.infHi;
    const tolerance = (value: number): number => {
      if (!Number.isFinite(value) || (value === 0 && this.rounds < ROUNDS_FOR_ZERO)) return 0;
      const size = Math.abs(value);
      return Math.max(
        Math.min(1e-9 * size, 1e-7 * spread),
        1e-12 * size,
        1e-15 * Math.min(spread, 1),
      );
    };
    const ceiling = this.supLo + tolerance(this.supLo);
    const ground = this.infHi - tolerance(this.infHi);

    let highest: Box | undefined;
    let lowest: Box | undefined;
    const open: Box[] = [];
    // Of equal bounds the oldest box wins, so that no endless oscillation takes all the effort.
    for (const box of this.boxes) {
      const { lo, hi } = box.range;
      if (hi > (highest?.range.hi ?? ceiling)) highest = box;
      if (lo < (lowest?.range.lo ?? ground)) lowest = box;
      if (hi > ceiling || lo < ground) open.push(box);
      else this.rest = I.hull(this.rest, box.range);
    }
    this.boxes = open.filter((box) => box !== highest && box !== lowest);
    if (highest) this.split(highest);
    if (lowest && lowest !== highest) this.split(lowest);
    return open.length > 0;
  }

  /** Some value of f on the cell, or some limit of its values, lies within these bounds. */
  private witness({ lo, hi }: Interval): void {
    if (lo > this.supLo) this.supLo = lo;
    if (hi < this.infHi) this.infHi = hi;
  }

  private approach(side: Side | null | undefined): void {
    if (side?.kind !== 'defined') return;
    if (side.positive.bounded === false) this.supLo = Infinity;
    if (side.negative.bounded === false) this.infHi = -Infinity;
  }

  private record(value: PointValue): void {
    if (value.kind === 'value') this.witness(value.bounds);
    if (value.kind !== 'undefined') this.rest = I.hull(this.rest, value.bounds);
  }

  private visit({ bounds, site }: End): void {
    if (site) return this.record(site.value);
    const value = enclose(this.f, bounds);
    if (value.defined === 'everywhere') this.witness(value);
  }

  /** The box takes in each end that is not a site. */
  private examine(piece: Piece): void {
    const cell = hullOf(piece);
    const reading = resultOf(inspect(this.f, cell));
    const { regularity, slope } = reading;
    if (regularity === NOWHERE) return;
    let { range } = reading;
    const continuous = regularity >= CONTINUOUS;

    const monotone = continuous && (slope.lo >= 0 || slope.hi <= 0);
    if (monotone) range = I.intersect(range, this.chord(piece));
    else {
      if (continuous) range = I.intersect(range, this.smoothRange(piece, cell));
      range = I.intersect(range, this.localRange(piece));
      if (range.lo === 0 || range.hi === 0) this.seekZero(piece);
    }
    if (regularity >= DEFINED) this.witness(range);
    this.boxes.push({ ...piece, range, continuous });
  }

  /** Holds the values at both ends, for a piece on which f is continuous. */
  private chord({ from, to }: Piece): Interval {
    const valueOf = ({ bounds, site }: End): Interval =>
      site?.value.kind === 'value' ? site.value.bounds : enclose(this.f, bounds);
    return I.hull(valueOf(from), valueOf(to));
  }

  private localRange(piece: Piece): Interval {
    const local = localForm(piece, this.sites);
    if (!local) return I.ENTIRE;
    const { form, near, far } = local;
    this.witness(rangeOf(form, far));
    this.witness(near.hi > 0 ? rangeOf(form, near) : (limitOf(form)?.bounds ?? I.ENTIRE));
    return rangeOf(form, I.hull(near, far));
  }

  /** A concave function lies between its chord and any tangent, and so does a convex one. */
  private smoothRange(piece: Piece, cell: Interval): Interval {
    const { from, to } = piece;
    const model = modelOf(this.f, cell);
    if (!model) return I.ENTIRE;
    const range = modelRange(model);
    const chord = this.chord(piece);
    if (!I.contains(modelRange(model, 1), 0)) return I.intersect(range, chord);
    const bend = modelRange(model, 2);
    const tangent = I.contains(bend, 0) ? null : flattestTangent(this.f, cell);
    if (!tangent) return range;
    if (from.bounds.hi <= tangent.x && tangent.x <= to.bounds.lo) this.witness(tangent.value);
    const [below, above] = bend.hi < 0 ? [chord, tangent.line] : [tangent.line, chord];
    return I.intersect(range, { lo: below.lo, hi: above.hi });
  }

  /** No relative tolerance can pin an extreme of 0, so look for a point that gives it exactly. */
  private seekZero({ from, to }: Piece): void {
    const inner = { lo: from.bounds.hi, hi: to.bounds.lo };
    const promising = (near: Interval): boolean =>
      inner.lo <= near.lo && near.hi <= inner.hi && I.contains(enclose(this.f, near), 0);
    for (const place of simplePlaces(inner, promising)) {
      const value = valueAt(this.f, place);
      if (value.kind === 'value') this.witness(value.bounds);
    }
  }

  /** A jump well inside the box. Those near its ends turn up once it has been halved. */
  private jumpIn({ from, to }: Piece): Site | null {
    const margin = (to.bounds.lo - from.bounds.hi) / 16;
    const middle = { lo: from.bounds.hi + margin, hi: to.bounds.lo - margin };
    if (!(margin > 0)) return null;
    const readings = inspect(this.f, middle);
    if (resultOf(readings).regularity >= CONTINUOUS) return null;
    const site = locate(this.f, middle, readings);
    const inside = site && from.bounds.hi < site.at.bounds.lo && site.at.bounds.hi < to.bounds.lo;
    return inside ? site : null;
  }

  private split(box: Box): void {
    const site = box.continuous ? null : this.jumpIn(box);
    const cut = site ? endAt(site) : halve(box)?.[0].to;
    if (!cut) {
      this.rest = I.hull(this.rest, box.range);
      return;
    }
    this.visit(cut);
    this.examine({ from: box.from, to: cut });
    this.examine({ from: cut, to: box.to });
  }
}
