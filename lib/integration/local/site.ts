import type { PointValue } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import type { Place } from '@/lib/integration/results';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

import { falls, rises } from './coefficient';
import { type Direction, expand } from './expand';
import { collapse, type Form, integralOfForm, rangeOf } from './form';
import { diverges, grows, MAX_RADIUS } from './scale';
import { type Root, type Valuation, valuation } from './valuation';

/** What is proven of the positive or the negative part of f; null where nothing is. */
export interface Part {
  bounded: boolean | null;
  integrable: boolean | null;
}

/** What holds on one side of a site, at every distance in (0, radius]. */
export type Side =
  | { kind: 'undefined'; radius: number }
  | { kind: 'defined'; radius: number; range: Interval; positive: Part; negative: Part };

const TERMS = [2, 4, 8];
const RADII = [2, 4, 7, 11, 16, 22, 30, 40, 60, 120].map((bits) => 2 ** -bits);
const ALL_FACTS = 4;
/** Bounds on values need more terms than a verdict does. */
const EXTRA_TERMS = 3;

function read(form: Form, radius: number): Side {
  const t = { lo: 0, hi: radius };
  const range = rangeOf(form, t);
  const integral = integralOfForm(form, I.ZERO, I.point(radius));
  const { c, scale } = collapse(form, t);
  const decide = (bound: number, refuted: boolean): boolean | null =>
    Number.isFinite(bound) || (refuted ? false : null);
  const part = (value: number, area: number, peaks: boolean): Part => ({
    bounded: decide(value, peaks && grows(scale)),
    integrable: decide(Number.isFinite(value) ? value : area, peaks && diverges(scale)),
  });
  const positive = part(range.hi, integral.hi, rises(c));
  const negative = part(range.lo, integral.lo, falls(c));
  return { kind: 'defined', radius, range, positive, negative };
}

function factsOf(side: Side | null): number {
  if (!side) return -1;
  if (side.kind === 'undefined') return ALL_FACTS;
  const facts = [side.positive, side.negative].flatMap((part) => [part.bounded, part.integrable]);
  return facts.filter((fact) => fact !== null).length;
}

/** A point at which interval arithmetic cannot show f to be continuous: a hole, a pole or a jump. */
export class Site {
  readonly at: Place;
  readonly value: PointValue;
  private readonly f: Expr;
  private readonly valuation: Valuation;
  private readonly forms = new Map<number, Form | null>();
  private readonly sides = new Map<Direction, Side | null>();
  private terms = 0;

  constructor(f: Expr, at: Place, root?: Root) {
    this.f = f;
    this.at = at;
    this.valuation = valuation(f, at, root);
    this.value = this.valuation.values[this.valuation.values.length - 1];
  }

  private attempt(direction: Direction, radius: number, terms: number): Side | null {
    const form = expand(this.f, this.valuation, direction, { t: { lo: 0, hi: radius }, terms });
    return form === 'undefined' ? { kind: form, radius } : form && read(form, radius);
  }

  /** Whether `prove` was asked about this side, as a survey does for each side within [a, b]. */
  faces(direction: Direction): boolean {
    return this.sides.has(direction);
  }

  /** What `prove` found on this side. */
  proven(direction: Direction): Side | null {
    return this.sides.get(direction) ?? null;
  }

  *prove(direction: Direction): Generator<undefined, void, void> {
    this.sides.set(direction, yield* this.bestSide(direction));
  }

  /** Proves as much as it can at the least radius, and then finds the widest that proves as much. */
  private *bestSide(direction: Direction): Generator<undefined, Side | null, void> {
    const blur = I.width(this.at.bounds) + I.magnitude(this.at.bounds) * Number.EPSILON;
    const radii = RADII.filter((radius) => radius > 8 * blur);
    const least = radii.pop();
    if (least === undefined) return null;

    let best: Side | null = null;
    let needed = 0;
    for (const terms of TERMS) {
      const side = this.attempt(direction, least, terms);
      if (factsOf(side) > factsOf(best)) [best, needed] = [side, terms];
      yield;
      if (factsOf(best) === ALL_FACTS) break;
    }
    if (!best) return null;
    this.terms = Math.max(this.terms, needed);
    for (const radius of radii) {
      const side = this.attempt(direction, radius, needed);
      if (factsOf(side) >= factsOf(best)) return side;
      yield;
    }
    return best;
  }

  /** How many forms have been worked out. A new one is slow, so a task pauses after it. */
  formsKept(): number {
    return this.forms.size;
  }

  /** A form that holds at least as far as `distance`, if one is found. */
  form(direction: Direction, distance: number): Form | null {
    if (!(distance > 0 && distance <= MAX_RADIUS)) return null;
    let radius = MAX_RADIUS;
    while (radius / 2 >= distance) radius /= 2;
    let form = this.forms.get(direction * radius);
    if (form === undefined) {
      const zone = { t: { lo: 0, hi: radius }, terms: this.terms + EXTRA_TERMS };
      const found = expand(this.f, this.valuation, direction, zone);
      this.forms.set(direction * radius, (form = found === 'undefined' ? null : found));
    }
    return form;
  }
}
