import { held, type Typeset } from './operation';
import { OPERATIONS } from './operations';
import type { Expr } from './tree';

/** A number's text has passed the tokeniser, so it holds digits, a point and an exponent alone. */
function typesetNumber(text: string): Typeset {
  const [written, exponent] = text.split('e');
  const digits = written.replace(/^\./, '0.').replace(/\.$/, '');
  if (exponent === undefined) return { tex: digits, binding: 'atom' };
  const power = `10^{${Number(exponent)}}`;
  if (digits === '1') return { tex: power, binding: 'power' };
  return { tex: `${digits}\\times${power}`, binding: 'product' };
}

function typeset(expr: Expr): Typeset {
  switch (expr.kind) {
    case 'number':
      return typesetNumber(expr.text);
    case 'constant':
    case 'variable':
      return { tex: expr.name === 'pi' ? '\\pi' : expr.name, binding: 'atom' };
    case 'unary': {
      const arg = typeset(expr.arg);
      return OPERATIONS[expr.op].tex(arg, arg);
    }
    case 'binary':
      return OPERATIONS[expr.op].tex(typeset(expr.left), typeset(expr.right));
  }
}

/** The expression as it was read. It is built from the tree, so no typed text reaches TeX. */
export function toTex(expr: Expr): string {
  return typeset(expr).tex;
}

const BREAKS_BEFORE = new Set(['add', 'sub', 'mul']);

/** The same formula cut between its outermost terms and factors, where a line may break. */
export function toTexPieces(expr: Expr): string[] {
  const whole = toTex(expr);
  if (expr.kind !== 'binary' || !BREAKS_BEFORE.has(expr.op)) return [whole];
  const left = typeset(expr.left);
  const start = whole.startsWith(left.tex) ? left.tex : held(left, 'atom');
  // The empty group keeps the space before a sign.
  const rest = `{}${whole.slice(start.length)}`;
  return start === left.tex ? [...toTexPieces(expr.left), rest] : [start, rest];
}
