import type Fraction from 'fraction.js';

export type FunctionName = 'sin' | 'cos' | 'tan' | 'exp' | 'ln' | 'sqrt' | 'abs' | 'floor';
type UnaryOperator = FunctionName | 'neg';
type BinaryOperator = 'add' | 'sub' | 'mul' | 'div' | 'pow';
export type Operator = UnaryOperator | BinaryOperator;

/** An expression as it was typed. Nothing is simplified, since that could fill a hole. */
export type Expr =
  | { kind: 'number'; value: Fraction; text: string }
  | { kind: 'constant'; name: 'pi' | 'e' }
  | { kind: 'variable'; name: 'x' | 'n' }
  | { kind: 'unary'; op: UnaryOperator; arg: Expr }
  | { kind: 'binary'; op: BinaryOperator; left: Expr; right: Expr };

export function unary(op: UnaryOperator, arg: Expr): Expr {
  return { kind: 'unary', op, arg };
}

export function binary(op: BinaryOperator, left: Expr, right: Expr): Expr {
  return { kind: 'binary', op, left, right };
}

export function operatorOf(expr: Expr): Operator | null {
  return expr.kind === 'unary' || expr.kind === 'binary' ? expr.op : null;
}
