import { breakFormulas, halvesOf } from './formula-breaks';
import { unbreakables } from './line-breaks';
import type { Rich, Span } from './rich';
import { widthOf } from './width';

/** A formula up to this much wider than its room reads better shrunk than broken. */
const OVERRUN = 1.1;
/** Below this share of its size, even an awkward break reads better. */
const LEAST_SCALE = 0.85;

const isFormula = (span: Span): boolean => span.kind === 'tex';

/** The unbreakable pieces of running text, with its formulas cut to suit a column of so many ems. */
export function piecesFor(rich: Rich, column: number): Span[][] {
  return unbreakables(breakFormulas(rich, OVERRUN * column)).flatMap((piece) =>
    eased(piece, column),
  );
}

/** The share of its size that a piece's formula keeps. The punctuation beside it does not shrink. */
export function scaleOf(piece: Rich, column: number): number {
  const excess = widthOf(piece) - column;
  return excess > 0 && piece.some(isFormula) ? 1 - excess / widthOf(piece.filter(isFormula)) : 1;
}

/** Halves a piece as evenly as it allows, until the parts fit. */
function eased(piece: Span[], column: number): Span[][] {
  const at = piece.findIndex(isFormula);
  const formula = piece[at];
  if (formula?.kind !== 'tex' || scaleOf(piece, column) >= LEAST_SCALE) return [piece];
  const widest = (parts: Span[][]): number => Math.max(...parts.map(widthOf));
  const [best] = halvesOf(formula)
    .map(([head, tail]) => [
      [...piece.slice(0, at), head],
      [tail, ...piece.slice(at + 1)],
    ])
    .sort((p, q) => widest(p) - widest(q));
  return best ? best.flatMap((part) => eased(part, column)) : [piece];
}
