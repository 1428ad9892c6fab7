import { ENTIRE, type Interval, ONE, ZERO } from '@/lib/math/interval';
import { oncePer } from '@/lib/math/memoise';

import { CONTINUOUS, MAYBE, NOWHERE, type Operation, type Regularity, SMOOTH } from './operation';
import { programOf } from './program';
import { type Series, unfold } from './series';
import type { Expr } from './tree';

/** Bounds on every value that an expression takes on a cell, with what else that proves. */
export interface Enclosure extends Interval {
  defined: 'everywhere' | 'nowhere' | 'maybe';
  /** Proven defined and continuous, as a function on the closed cell alone. */
  continuous: boolean;
}

const UNDEFINED: Enclosure = { ...ENTIRE, defined: 'nowhere', continuous: false };

/** Where a step leaves its result for later ones. Each evaluation overwrites it. */
interface Slot {
  bounds: Interval;
  series: Series;
}

/** An operation wired to its slots. Unlike operations, all have one shape, which Hermes reads fastest. */
interface Gate extends Pick<Operation, 'interval' | 'regularity' | 'series'> {
  u: Slot;
  v: Slot;
  result: Slot;
}

const circuitOf = oncePer((expr: Expr) => {
  const x: Slot = { bounds: ENTIRE, series: [] };
  const slots: Slot[] = [];
  const constants: Slot[] = [];
  const gates: Gate[] = [];
  let ofConstants: Regularity = SMOOTH;
  for (const step of programOf(expr)) {
    const result = step.kind === 'x' ? x : { bounds: ENTIRE, series: [] };
    slots.push(result);
    if (step.kind === 'apply') {
      const { interval, regularity, series } = step.operation;
      gates.push({ interval, regularity, series, u: slots[step.u], v: slots[step.v], result });
    } else if (step.kind === 'constant') {
      const { value } = step;
      constants.push(result);
      if (value.kind === 'undefined') ofConstants = NOWHERE;
      else result.bounds = value.bounds;
      if (value.kind === 'undecided' && ofConstants > MAYBE) ofConstants = MAYBE;
    }
  }
  return { x, constants, ofConstants, gates, output: slots[slots.length - 1] };
});

export function enclose(expr: Expr, cell: Interval): Enclosure {
  const { x, ofConstants, gates, output } = circuitOf(expr);
  let least: Regularity = ofConstants;
  x.bounds = cell;
  for (let i = 0, count = gates.length; i < count; i++) {
    const gate = gates[i];
    const u = gate.u.bounds;
    const v = gate.v.bounds;
    if (gate.regularity) {
      const proven = gate.regularity(u, v);
      if (proven < least) least = proven;
    }
    gate.result.bounds = gate.interval(u, v);
  }
  if (least === NOWHERE) return UNDEFINED;
  const { lo, hi } = output.bounds;
  return {
    lo,
    hi,
    defined: least > MAYBE ? 'everywhere' : 'maybe',
    continuous: least >= CONTINUOUS,
  };
}

const ofConstant = (): Interval => ZERO;
const ofIdentity = (k: number): Interval => (k === 1 ? ONE : ZERO);

function expand(expr: Expr, cell: Interval, order: number, needed: Regularity): Series | null {
  const { x, constants, ofConstants, gates, output } = circuitOf(expr);
  if (ofConstants < needed) return null;
  x.series = unfold(cell, order + 1, ofIdentity);
  for (const slot of constants) slot.series = unfold(slot.bounds, order + 1, ofConstant);
  for (const gate of gates) {
    const u = gate.u.series;
    const v = gate.v.series;
    if (gate.regularity && gate.regularity(u[0], v[0]) < needed) return null;
    gate.result.series = gate.series(u, v, gate.interval(u[0], v[0]));
  }
  return output.series;
}

/**
 * Item k holds f⁽ᵏ⁾/k! on the cell, for k up to `order`; null unless f is proven smooth there. At the
 * cell's ends the derivatives are one-sided, so those at a single point hold only for a smooth cell
 * that contains it.
 */
export function taylor(expr: Expr, cell: Interval, order: number): Interval[] | null {
  return expand(expr, cell, order, SMOOTH);
}

/**
 * Holds every difference quotient between two points of the cell, also across a corner or a
 * vertical tangent. It is `ENTIRE` unless f is proven continuous there.
 */
export function slope(expr: Expr, cell: Interval): Interval {
  return expand(expr, cell, 1, CONTINUOUS)?.[1] ?? ENTIRE;
}
