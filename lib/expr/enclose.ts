import { ENTIRE, type Interval, ONE, ZERO } from '@/lib/math/interval';

import { CONTINUOUS, MAYBE, NOWHERE, type Regularity, SMOOTH } from './operation';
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

export function enclose(expr: Expr, cell: Interval): Enclosure {
  const steps = programOf(expr);
  const values = new Array<Interval>(steps.length);
  let least: Regularity = SMOOTH;
  for (let i = 0; i < steps.length; i++) {
    const step = steps[i];
    if (step.kind === 'apply') {
      const { regularity, interval } = step.operation;
      const u = values[step.u];
      const v = values[step.v];
      if (regularity) {
        const proven = regularity(u, v);
        if (proven < least) least = proven;
      }
      values[i] = interval(u, v);
    } else if (step.kind === 'x') values[i] = cell;
    else {
      const { value } = step;
      if (value.kind === 'undefined') return UNDEFINED;
      if (value.kind === 'undecided' && least > MAYBE) least = MAYBE;
      values[i] = value.bounds;
    }
  }
  if (least === NOWHERE) return UNDEFINED;
  const { lo, hi } = values[steps.length - 1];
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
  const all: Series[] = [];
  for (const step of programOf(expr)) {
    if (step.kind === 'apply') {
      const { regularity, interval, series } = step.operation;
      const u = all[step.u];
      const v = all[step.v];
      if (regularity && regularity(u[0], v[0]) < needed) return null;
      all.push(series(u, v, interval(u[0], v[0])));
    } else if (step.kind === 'x') all.push(unfold(cell, order + 1, ofIdentity));
    else if (step.value.kind === 'value')
      all.push(unfold(step.value.bounds, order + 1, ofConstant));
    else return null;
  }
  return all[all.length - 1];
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
