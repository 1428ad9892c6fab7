import { memoise } from '@/lib/math/memoise';

import { type Cause, LIMITS, readTokens, Refusal } from './grammar';
import { guessMends } from './mends';
import { tokenise, type Variable } from './tokens';
import type { Expr } from './tree';

export interface ExprError {
  /** The last three befall a constant that is well formed but names no usable number. */
  cause: Cause | 'undefined-value' | 'undecided-value' | 'value-out-of-range';
  /** The 0-based index of the first bad token in the original text; its length if it ends early. */
  at: number;
  /** That token as it was typed; empty at the end of the text. */
  token: string;
  /** Whole texts to offer in its place, each of which parses. */
  mends: string[];
}

type Parsed = { ok: true; expr: Expr } | { ok: false; error: ExprError };

const MAX_MENDS = 2;
const MAX_ATTEMPTS = 24;

/** Follows guesses depth first, since a habit such as sinx tends to recur within one text. */
function findMends(text: string, variables: readonly Variable[]): string[] {
  const mends = new Set<string>();
  const pending = [text];
  for (let attempt = 0; attempt < MAX_ATTEMPTS && mends.size < MAX_MENDS; attempt++) {
    const guess = pending.shift();
    if (guess === undefined) break;
    if (guess.length > LIMITS.length) continue;
    const tokens = tokenise(guess, variables);
    const read = readTokens(tokens);
    if (!(read instanceof Refusal)) mends.add(guess);
    // The choice offered is about the first error, so later ones take their likeliest mend.
    else
      pending.unshift(...guessMends(guess, tokens, read).slice(0, attempt === 0 ? MAX_MENDS : 1));
  }
  return [...mends];
}

/** The same text gives the same tree, and so reuses whatever was worked out for it. */
const readText = memoise(200, (text: string, variables: readonly Variable[]): Parsed => {
  const tokens = tokenise(text, variables);
  const read = readTokens(tokens);
  if (!(read instanceof Refusal)) return { ok: true, expr: read };
  const { from, to } = tokens[read.index];
  const mends = findMends(text, variables);
  return { ok: false, error: { cause: read.cause, at: from, token: text.slice(from, to), mends } };
});

/** Reads typed text. It never throws, and `LIMITS` keep it quick on any input. */
export function parse(text: string, variables: readonly Variable[] = ['x']): Parsed {
  const at = LIMITS.length;
  if (text.length <= at) return readText(text, variables);
  return { ok: false, error: { cause: 'too-long', at, token: text[at], mends: [] } };
}

/** The tree of a text that is known to be valid. */
export function expression(text: string, variables?: readonly Variable[]): Expr {
  const parsed = parse(text, variables);
  if (!parsed.ok) throw new Error(`Not an expression (${parsed.error.cause}): ${text}`);
  return parsed.expr;
}
