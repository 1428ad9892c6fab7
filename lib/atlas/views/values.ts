import { constant } from '@/lib/expr/constant';
import { closedForm, enclosed, exact, type Quantity } from '@/lib/math/quantity';
import type { Rich } from '@/lib/text/rich';

import type { Point } from './shapes';

/**
 * The value of a constant expression: exact if it is rational, and otherwise enclosed. Given `form`,
 * a way of writing that very number, an irrational value is shown as that closed form.
 */
export function valueOf(text: string, form?: Rich): Quantity {
  const { rational, bounds } = constant(text);
  if (rational) return exact(rational);
  return form ? closedForm(form, bounds) : enclosed(bounds);
}

/** The constant expression f(x), for an expression f and a constant x. */
export function applied(f: string, x: string | number): string {
  return `(${f.replace(/x(?!p)/g, `(${x})`)})`;
}

/** The point of the graph of f above a constant, for drawing. */
export function pointOn(f: string, x: string | number): Point {
  return [constant(String(x)).approx, constant(applied(f, x)).approx];
}
