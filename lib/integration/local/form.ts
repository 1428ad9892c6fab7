import { isZero, MINUS_ONE, within, ZERO } from '@/lib/expr/arithmetic';
import type { Real } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

import { type Coefficient, falls, productOf, rises, sizeOf, sumOf } from './coefficient';
import {
  dominance,
  fades,
  grows,
  type Scale,
  scaleIntegral,
  scaleProduct,
  scaleRange,
  scaleRatio,
  STEADY,
} from './scale';

export interface Term {
  c: Coefficient;
  scale: Scale;
}

/**
 * A function on one side of a point, which at every distance t in (0, radius] is defined and equals
 * Σ c(t)·scale(t). Each scale dominates the next, and the empty form is 0.
 */
export type Form = readonly Term[];

/** Where forms hold, and how many terms each may keep. */
export interface Zone {
  /** From 0 to the radius. */
  t: Interval;
  terms: number;
}

/** Thrown to end an expansion. */
export class Obstacle {
  /** The function is undefined at every distance in the zone. */
  static readonly UNDEFINED = new Obstacle();
  /** No rule applies, which proves nothing. */
  static readonly UNKNOWN = new Obstacle();
}

function order(u: Scale, v: Scale): number {
  const sign = dominance(u, v);
  if (sign === null) throw Obstacle.UNKNOWN;
  return sign;
}

export function single(c: Coefficient, scale = STEADY): Form {
  return isZero(c) ? [] : [{ c, scale }];
}

/** Moves a weaker term into the coefficient. If its own is bounded it fades, and spares the peaks. */
function absorb(lead: Term, weaker: Term, t: Interval): Term {
  const { bounds } = weaker.c;
  const share = within(I.mul(bounds, scaleRange(scaleRatio(weaker.scale, lead.scale), t)));
  const c = {
    ...sumOf(lead.c, share),
    rises: rises(lead.c) && bounds.lo > -Infinity,
    falls: falls(lead.c) && bounds.hi < Infinity,
  };
  return { c, scale: lead.scale };
}

/** The whole form as one term, at the distances in t. */
export function collapse(form: Form, t: Interval): Term {
  if (form.length === 0) return { c: ZERO, scale: STEADY };
  return form.reduceRight((weaker, lead) => absorb(lead, weaker, t));
}

function gather(terms: Term[], zone: Zone): Form {
  const merged: Term[] = [];
  for (const term of terms.sort((u, v) => order(v.scale, u.scale))) {
    const last = merged[merged.length - 1];
    if (!last || order(last.scale, term.scale) !== 0) merged.push(term);
    else merged[merged.length - 1] = { c: sumOf(last.c, term.c), scale: term.scale };
  }
  const form = merged.filter(({ c }) => !isZero(c));
  if (form.length > zone.terms) form.push(collapse(form.splice(zone.terms - 1), zone.t));
  return form;
}

export function add(u: Form, v: Form, zone: Zone): Form {
  return gather([...u, ...v], zone);
}

/** Multiplies by one term, whose coefficient is not the constant 0. */
export function scaled(u: Form, c: Coefficient, scale = STEADY): Form {
  return u.map((term) => ({ c: productOf(term.c, c), scale: scaleProduct(term.scale, scale) }));
}

export function negate(u: Form): Form {
  return scaled(u, MINUS_ONE);
}

export function multiply(u: Form, v: Form, zone: Zone): Form {
  return gather(
    u.flatMap(({ c, scale }) => scaled(v, c, scale)),
    zone,
  );
}

/** Unlike a product, a square knows that each coefficient meets itself. */
export function square(u: Form, zone: Zone): Form {
  const rows = u.map(({ c, scale }, i) =>
    scaled(u, c, scale).map((term, j) =>
      i === j && !c.exact ? { ...term, c: sizeOf(c, I.square(c.bounds)) } : term,
    ),
  );
  return gather(rows.flat(), zone);
}

/** The terms that grow, the coefficient of 1, and the terms that fade. */
export function partsOf(u: Form): { growing: Form; steady: Coefficient; fading: Form } {
  const steady = u.filter(({ scale }) => order(scale, STEADY) === 0);
  return {
    growing: u.filter(({ scale }) => grows(scale)),
    steady: steady[0]?.c ?? ZERO,
    fading: u.filter(({ scale }) => fades(scale)),
  };
}

const total = (u: Form, weigh: (scale: Scale) => Interval): Interval =>
  u.reduce((sum, { c, scale }) => I.add(sum, I.mul(c.bounds, weigh(scale))), I.ZERO);

/** Holds the value at every positive distance in t. Collapsing the tail keeps its sign. */
export function rangeOf(u: Form, t: Interval): Interval {
  const termwise = (form: Form): Interval => total(form, (scale) => scaleRange(scale, t));
  if (u.length < 2) return termwise(u);
  const tail = collapse(u.slice(1), t);
  const nested = I.intersect(termwise([u[0], tail]), termwise([absorb(u[0], tail, t)]));
  return I.intersect(nested, termwise(u));
}

/** Holds every limit point of the values as t → 0; null unless they are proven bounded. */
export function limitOf(u: Form): Real | null {
  if (!u.every(({ c }) => I.isBounded(c.bounds))) return null;
  if (u.length === 0 || fades(u[0].scale)) return ZERO;
  return dominance(u[0].scale, STEADY) === 0 ? u[0].c : null;
}

/** Holds the integral between two distances. Scales are positive, so coefficients may vary. */
export function integralOfForm(u: Form, near: Interval, far: Interval): Interval {
  return total(u, (scale) => scaleIntegral(scale, near, far));
}
