import type Fraction from 'fraction.js';

import { ENTIRE, isBounded, magnitude, width } from '@/lib/math/interval';
import { memoise } from '@/lib/math/memoise';

import { valueAt } from './evaluate';
import { type ExprError, parse } from './parse';
import { approximate, compareReals, rationalOf, type Real } from './real';
import { toTex } from './tex';
import type { Expr } from './tree';

export { foldText } from './tokens';

/** A typed number, such as 0.3, 1/3 or pi/2, kept exactly. */
export interface Constant extends Real {
  expr: Expr;
  rational: Fraction | null;
  /** A nearby double, for drawing. */
  approx: number;
}

type ConstantReading = { ok: true; value: Constant } | { ok: false; error: ExprError };

/** Bounds any wider, such as those of sin(1e300), no longer name a point. */
const MAX_BLUR = 1e-9;

export function readConstant(text: string): ConstantReading {
  const parsed = parse(text, []);
  if (!parsed.ok) return parsed;
  const refuse = (cause: ExprError['cause']): ConstantReading => ({
    ok: false,
    error: { cause, at: 0, token: text, mends: [] },
  });

  const { expr } = parsed;
  const value = valueAt(expr, { exact: null, bounds: ENTIRE });
  if (value.kind !== 'value') return refuse(`${value.kind}-value`);
  const { exact, bounds } = value;
  if (!isBounded(bounds)) return refuse('value-out-of-range');
  if (width(bounds) > MAX_BLUR * Math.max(1, magnitude(bounds))) return refuse('undecided-value');
  return {
    ok: true,
    value: { expr, exact, bounds, rational: rationalOf(value), approx: approximate(value) },
  };
}

/** The value of a text that is known to be valid. */
export const constant = memoise(200, (text: string): Constant => {
  const reading = readConstant(text);
  if (!reading.ok) throw new Error(`Not a constant (${reading.error.cause}): ${text}`);
  return reading.value;
});

/** The sign of a − b, or null if they are too close to tell. */
export function compareConstants(a: Constant, b: Constant): -1 | 0 | 1 | null {
  return compareReals(a, b) ?? (toTex(a.expr) === toTex(b.expr) ? 0 : null);
}
