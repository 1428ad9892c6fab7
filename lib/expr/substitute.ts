import { fromDecimal } from '@/lib/math/rational';

import type { Expr } from './tree';

/** Puts an expression, or a non-negative number, in place of a variable. */
export function substitute(expr: Expr, name: 'x' | 'n', value: Expr | number): Expr {
  switch (expr.kind) {
    case 'variable':
      if (expr.name !== name) return expr;
      if (typeof value !== 'number') return value;
      return { kind: 'number', value: fromDecimal(value), text: String(value) };
    case 'unary':
      return { ...expr, arg: substitute(expr.arg, name, value) };
    case 'binary':
      return {
        ...expr,
        left: substitute(expr.left, name, value),
        right: substitute(expr.right, name, value),
      };
    default:
      return expr;
  }
}
