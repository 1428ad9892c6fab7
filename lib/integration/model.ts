import { taylor } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

/**
 * Taylor's theorem on a cell. For each N, f(x) is the sum of atCentre[k]·(x − centre)ᵏ over k < N,
 * plus (x − centre)ᴺ times some number in overCell[N].
 */
interface Model {
  centre: Interval;
  offsets: Interval;
  atCentre: Interval[];
  overCell: Interval[];
}

const ORDER = 6;
/** What a model costs, in interval evaluations of f. */
export const MODEL_COST = 30;

/** null unless f is proven smooth on the cell. */
export function modelOf(f: Expr, cell: Interval): Model | null {
  const overCell = taylor(f, cell, ORDER);
  const centre = I.point(I.midpoint(cell));
  const atCentre = overCell && taylor(f, centre, ORDER - 1);
  return atCentre && { centre, offsets: I.sub(cell, centre), atCentre, overCell };
}

function fallingFactorial(k: number, count: number): number {
  return count === 0 ? 1 : k * fallingFactorial(k - 1, count - 1);
}

/** Holds the given derivative of f on the cell. Each order gives a bound, and all of them hold. */
export function modelRange({ offsets, atCentre, overCell }: Model, derivative = 0): Interval {
  let range = I.ENTIRE;
  let polynomial = I.ZERO;
  for (let k = derivative; k <= ORDER; k++) {
    const weight = I.scale(I.powInt(offsets, k - derivative), fallingFactorial(k, derivative));
    range = I.intersect(range, I.add(polynomial, I.mul(overCell[k], weight)));
    if (k < ORDER) polynomial = I.add(polynomial, I.mul(atCentre[k], weight));
  }
  return range;
}

/** Holds the integral between two points of the cell. A remainder of even order has one sign. */
export function modelIntegral(model: Model, from: Interval, to: Interval): Interval {
  const [start, end] = [I.sub(from, model.centre), I.sub(to, model.centre)];
  let integral = I.ENTIRE;
  let polynomial = I.ZERO;
  for (let k = 0; k <= ORDER; k++) {
    const weight = I.div(I.sub(I.powInt(end, k + 1), I.powInt(start, k + 1)), I.point(k + 1));
    if (k % 2 === 0) {
      integral = I.intersect(integral, I.add(polynomial, I.mul(model.overCell[k], weight)));
    }
    if (k < ORDER) polynomial = I.add(polynomial, I.mul(model.atCentre[k], weight));
  }
  return integral;
}
