import { minus, over, plus } from '@/lib/expr/arithmetic';
import { type Constant, constant } from '@/lib/expr/constant';
import { slope, taylor } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { parse } from '@/lib/expr/parse';
import { programOf } from '@/lib/expr/program';
import { quantityOfReal, quantityOfValue } from '@/lib/expr/quantities';
import { type PointValue, rationalOf, type Real } from '@/lib/expr/real';
import { refine, refining } from '@/lib/expr/refine';
import { isEvenAbout } from '@/lib/expr/symmetry';
import type { Expr } from '@/lib/expr/tree';
import { Site } from '@/lib/integration/local/site';
import * as B from '@/lib/math/ball';
import * as I from '@/lib/math/interval';
import { enclosed, exact, none, type Quantity } from '@/lib/math/quantity';
import { numerator, ratioToDouble } from '@/lib/math/rational';
import { down, up } from '@/lib/math/rounding';
import { finish, type Task } from '@/lib/math/task';

/** A function, and the point at which its quotients are taken. */
export interface Probe {
  f: Expr;
  x0: Constant;
  /** Whether the expression itself has a value at x₀; null if rounding hides the answer. */
  defined: boolean | null;
  /** The learner's value for f(x₀), which counts only where the expression is proven to have none. */
  supplied: Constant | null;
  centre: PointValue;
  value: Quantity;
  even: boolean;
}

/** Each quotient joins x₀ + from·h to x₀ + to·h. */
const SPANS = { forward: [0, 1], backward: [-1, 0], central: [-1, 1] } as const;

export type QuotientKind = keyof typeof SPANS;
export const QUOTIENT_KINDS = Object.keys(SPANS) as QuotientKind[];

export interface QuotientRow extends Record<QuotientKind, Quantity> {
  h: Constant;
  /** At x₀ − h, x₀ and x₀ + h. */
  values: readonly PointValue[];
}

/** Null if the expression has an error. */
export function probeOf(text: string, place: string, fx0: string | null): Probe | null {
  const parsed = parse(text);
  if (!parsed.ok) return null;
  const [f, x0] = [parsed.expr, constant(place)];
  // A site knows identities such as (√2)² = 2, which intervals cannot see.
  const atCentre = (part: Expr): PointValue => new Site(part, x0).value;
  const own = atCentre(f);
  const defined = own.kind === 'undecided' ? null : own.kind === 'value';
  const supplied = defined === false && fx0 !== null ? constant(fx0) : null;
  const centre: PointValue = supplied ? { kind: 'value', ...supplied } : own;
  const value = quantityOfValue(centre);
  return { f, x0, defined, supplied, centre, value, even: isEvenAbout(f, atCentre) };
}

const TAYLOR_ORDER = 4;

/**
 * Bounds on the quotient for a signed step that subtract no two values of f: the range of the slope
 * and, where f is smooth on the step, f′(x₀) + f″(x₀)h/2 + … with Lagrange's remainder.
 */
function withoutCancellation({ f, x0, defined }: Probe, h: I.Interval): I.Interval {
  if (!defined) return I.ENTIRE;
  const step = I.hull(x0.bounds, I.add(x0.bounds, h));
  const across = taylor(f, step, TAYLOR_ORDER);
  const atCentre = across && taylor(f, x0.bounds, TAYLOR_ORDER - 1);
  if (!across || !atCentre) return slope(f, step);
  return atCentre
    .slice(1)
    .reduceRight((rest, coefficient) => I.add(coefficient, I.mul(h, rest)), across[TAYLOR_ORDER]);
}

/** Bounds that do not even fix the sign support no digit. */
function asQuantity(bounds: I.Interval): Quantity {
  if (bounds.lo === bounds.hi && Number.isSafeInteger(bounds.lo)) return exact(bounds.lo + 0);
  return bounds.lo < 0 && bounds.hi > 0 ? none('lost-to-rounding') : enclosed(bounds);
}

/** It pauses after each exact step, since reducing a long fraction is slow. */
function* rowOf(probe: Probe, h: Constant): Generator<undefined, QuotientRow, void> {
  const { f, x0, centre, even } = probe;
  const before = valueAt(f, minus(x0, h));
  yield;
  const values = [before, centre, valueAt(f, plus(x0, h))];
  yield;
  const quotient = (kind: QuotientKind, run: Real, known: I.Interval): Quantity => {
    const [from, to] = SPANS[kind].map((side) => values[side + 1]);
    if (from.kind === 'undefined' || to.kind === 'undefined') return none('undefined');
    if (from.kind === 'undecided' || to.kind === 'undecided') return none('undecided');
    const direct = over(minus(to, from), run);
    return direct.exact ? quantityOfReal(direct) : asQuantity(I.intersect(direct.bounds, known));
  };
  const ahead = withoutCancellation(probe, h.bounds);
  const behind = withoutCancellation(probe, I.neg(h.bounds));
  return {
    h,
    values,
    forward: quotient('forward', h, ahead),
    backward: quotient('backward', h, behind),
    central: quotient('central', plus(h, h), even ? I.ZERO : I.scale(I.add(ahead, behind), 0.5)),
  };
}

/** Long arithmetic is slow, so it is kept for expressions of at most this many steps. */
const MAX_REFINED_STEPS = 24;

function isBlurred(quantity: Quantity): boolean {
  if (quantity.kind === 'none') return quantity.why !== 'undefined';
  if (quantity.kind !== 'bounds') return false;
  return quantity.upper - quantity.lower > 1e-8 * Math.abs(quantity.lower) + 1e-300;
}

/**
 * Works out again, to several hundred digits, the quotients that doubles left blurred or undecided.
 * A value that `refine` finds is thereby proven to exist.
 */
function* sharpened(probe: Probe, row: QuotientRow): Generator<undefined, QuotientRow, void> {
  const blurred = QUOTIENT_KINDS.filter((kind) => isBlurred(row[kind]));
  const x0 = blurred.length > 0 ? refine(probe.x0.expr) : null;
  const h = x0 && refine(row.h.expr);
  if (!x0 || !h) return row;

  const heights: (B.Ball | null)[] = [];
  for (const [i, x] of [B.sub(x0, h), x0, B.add(x0, h)].entries()) {
    yield;
    const value = row.values[i];
    const q = value.kind === 'value' ? rationalOf(value) : null;
    const formula = (i === 1 && probe.supplied?.expr) || probe.f;
    heights.push(q ? B.ofRatio(numerator(q), q.d) : yield* refining(formula, x));
  }

  const result = { ...row };
  for (const kind of blurred) {
    const [from, to] = SPANS[kind].map((side) => heights[side + 1]);
    const ball = from && to && B.div(B.sub(to, from), kind === 'central' ? B.add(h, h) : h);
    if (!ball) continue;
    const quantity = asQuantity({
      lo: down(ratioToDouble(ball.centre - ball.radius, B.BALL_UNIT)),
      hi: up(ratioToDouble(ball.centre + ball.radius, B.BALL_UNIT)),
    });
    if (kind === 'central' && probe.even) result[kind] = exact(0);
    else if (!isBlurred(quantity)) result[kind] = quantity;
  }
  return result;
}

/** One row at once, for a figure that cannot wait for the table. */
export function quickRow(probe: Probe, h: string): QuotientRow {
  return finish(rowOf(probe, constant(h)));
}

/** The table row by row, and then again with any blurred quotients sharpened. */
export function* quotientRows(probe: Probe, steps: readonly string[]): Task<QuotientRow[]> {
  let quick = [quickRow(probe, steps[0])];
  yield quick;
  for (const h of steps.slice(1)) yield (quick = [...quick, yield* rowOf(probe, constant(h))]);
  if (programOf(probe.f).length > MAX_REFINED_STEPS) return quick;
  const rows: QuotientRow[] = [];
  for (const row of quick) rows.push(yield* sharpened(probe, row));
  return rows;
}
