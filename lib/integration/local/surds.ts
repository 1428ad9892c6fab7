import Fraction from 'fraction.js';

import * as X from '@/lib/expr/exact';
import type { Operator } from '@/lib/expr/tree';

/** What is known exactly of a number: itself, or failing that perhaps its square. */
interface Surd {
  exact: X.Exact | null;
  square?: X.Exact;
}

const ONE = X.ofRational(new Fraction(1));
const TWO = X.ofRational(new Fraction(2));

function usable(result: X.ExactResult | undefined): X.Exact | undefined {
  return result && result !== 'undefined' && X.isManageable(result) ? result : undefined;
}

const squareOf = ({ exact, square }: Surd): X.Exact | undefined =>
  exact ? usable(X.mul(exact, exact)) : square;

function squared(op: Operator, u: Surd, v: Surd): X.ExactResult | undefined {
  if (op === 'sqrt') return u.exact;
  if (op === 'neg' || op === 'abs') return u.square;
  if (op === 'sin' || op === 'cos') {
    const doubled = usable(u.exact && X.cos(X.add(u.exact, u.exact)));
    return doubled && X.div(op === 'sin' ? X.sub(ONE, doubled) : X.add(ONE, doubled), TWO);
  }
  if (op !== 'mul' && op !== 'div' && op !== 'pow') return null;
  const left = squareOf(u);
  if (op === 'pow') {
    return left && v.exact && X.isRational(v.exact) ? X.power(left, v.exact.rational) : null;
  }
  const right = left && squareOf(v);
  return left && right && X[op](left, right);
}

/** The exact square of a result that is defined, such as √2/2 or sin(π/4), if it is found. */
export function squareOfResult(op: Operator, u: Surd, v: Surd): X.Exact | undefined {
  return usable(squared(op, u, v));
}

/** The non-negative root, if it is exact too. */
export function exactRoot(square: X.Exact): X.Exact | undefined {
  return usable(X.power(square, new Fraction(1, 2)));
}
