import { parse } from '@/lib/expr/parse';
import { substitute } from '@/lib/expr/substitute';
import { binary, type Expr, unary } from '@/lib/expr/tree';
import { memoise } from '@/lib/math/memoise';

export const TERM_VARIABLES = ['x', 'n'] as const;

export interface TypedTerm {
  n: number;
  term: Expr;
  limit: Expr;
  /** f_n − f. */
  difference: Expr;
  /** |f_n − f|. */
  error: Expr;
}

/** It returns the same object for a recent n, and so keeps what has been compiled for it. */
export type TypedSequence = (n: number) => TypedTerm;

/** The sequence that two fields spell, or null while either has an error. */
export const typedSequence = memoise(
  2,
  (termText: string, limitText: string): TypedSequence | null => {
    const general = parse(termText, TERM_VARIABLES);
    const target = parse(limitText);
    if (!general.ok || !target.ok) return null;
    return memoise(32, (n: number): TypedTerm => {
      const term = substitute(general.expr, 'n', n);
      const difference = binary('sub', term, target.expr);
      return { n, term, limit: target.expr, difference, error: unary('abs', difference) };
    });
  },
  (...texts) => JSON.stringify(texts),
);
