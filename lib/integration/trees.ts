import type { BinaryOperator, Expr, UnaryOperator } from '@/lib/expr/tree';

export type Operator = UnaryOperator | BinaryOperator;

export function unary(op: UnaryOperator, arg: Expr): Expr {
  return { kind: 'unary', op, arg };
}

export function binary(op: BinaryOperator, left: Expr, right: Expr): Expr {
  return { kind: 'binary', op, left, right };
}

export function operatorOf(expr: Expr): Operator | null {
  return expr.kind === 'unary' || expr.kind === 'binary' ? expr.op : null;
}

/** 1 if the way that f is written makes it even, −1 if odd, and otherwise 0. */
export function parityOf(f: Expr): number {
  if (f.kind === 'variable') return -1;
  if (f.kind === 'unary') {
    const inner = parityOf(f.arg);
    if (inner >= 0 || f.op === 'neg' || f.op === 'sin' || f.op === 'tan') return inner;
    return f.op === 'cos' || f.op === 'abs' ? 1 : 0;
  }
  if (f.kind !== 'binary') return 1;
  const [u, v] = [parityOf(f.left), parityOf(f.right)];
  if (f.op === 'mul' || f.op === 'div') return u * v;
  if (f.op !== 'pow' || u === 1) return u === v ? u : 0;
  if (u === 0 || f.right.kind !== 'number' || f.right.value.d !== 1n) return 0;
  return f.right.value.n % 2n === 0n ? 1 : -1;
}
