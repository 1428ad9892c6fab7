import { isZero } from './exact';
import { type PointValue, rationalOf } from './real';
import type { Expr } from './tree';

/**
 * How u(c + t) and u(c − t) are related wherever both are defined: `even` ones are equal, and
 * `balanced` ones lie equally far above and below a level. An odd one is balanced about 0.
 */
type Symmetry = 'constant' | 'even' | 'odd' | 'balanced' | null;

/** Gives the value of an expression at c. */
type AtCentre = (part: Expr) => PointValue;

const isEven = (u: Symmetry): boolean => u === 'even' || u === 'constant';

function symmetryAbout(expr: Expr, atCentre: AtCentre): Symmetry {
  const vanishes = (part: Expr): boolean => {
    const value = atCentre(part);
    return value.kind === 'value' && value.exact !== null && isZero(value.exact);
  };
  /** The level is the value at c, where there is one: take t = 0. */
  const balanced = (): Symmetry => (vanishes(expr) ? 'odd' : 'balanced');

  if (expr.kind === 'variable') return balanced();
  if (expr.kind === 'unary') {
    const { op, arg } = expr;
    const u = symmetryAbout(arg, atCentre);
    if (u === null || isEven(u) || op === 'neg') return u;
    if (op === 'abs') return u === 'odd' ? 'even' : null;
    if (op !== 'sin' && op !== 'cos' && op !== 'tan') return null;
    if (u === 'odd' || vanishes({ ...expr, op: 'sin' })) return op === 'cos' ? 'even' : 'odd';
    if (vanishes({ ...expr, op: 'cos' })) return op === 'sin' ? 'even' : 'odd';
    return null;
  }
  if (expr.kind !== 'binary') return 'constant';

  const { op, left, right } = expr;
  const [u, v] = [symmetryAbout(left, atCentre), symmetryAbout(right, atCentre)];
  if (u === null || v === null) return null;
  if (isEven(u) && isEven(v)) return u === v ? u : 'even';
  if (op === 'add' || op === 'sub') {
    if (u === 'even' || v === 'even') return null;
    return u === 'odd' && v === 'odd' ? 'odd' : balanced();
  }
  if (op === 'pow') {
    const value = u === 'odd' && v === 'constant' ? atCentre(right) : null;
    const exponent = value?.kind === 'value' ? rationalOf(value) : null;
    if (!exponent || exponent.d % 2n === 0n) return null;
    return exponent.n % 2n === 0n ? 'even' : 'odd';
  }
  if (u !== 'balanced' && v !== 'balanced') return u === v ? 'even' : 'odd';
  return v === 'constant' || (u === 'constant' && op === 'mul') ? balanced() : null;
}

/** True if the way that f is written proves f(c + t) = f(c − t) wherever both are defined. */
export function isEvenAbout(expr: Expr, atCentre: AtCentre): boolean {
  return isEven(symmetryAbout(expr, atCentre));
}

/** True if the way that f is written proves f(c + t) = −f(c − t) wherever both are defined. */
export function isOddAbout(expr: Expr, atCentre: AtCentre): boolean {
  return symmetryAbout(expr, atCentre) === 'odd';
}
