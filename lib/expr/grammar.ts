import Fraction from 'fraction.js';

import { timesPowerOfTen } from '@/lib/math/rational';

import type { Token } from './tokens';
import { binary, type Expr, type FunctionName, unary } from './tree';

/** A number other than 0 lies between 10^−exponent and 10^exponent. */
export const LIMITS = { length: 300, depth: 40, digits: 40, exponent: 300 } as const;

export type Cause =
  | 'empty'
  | 'too-long'
  | 'too-deep'
  | 'too-many-digits'
  | 'number-out-of-range'
  | 'unknown-name'
  | 'unknown-sign'
  | 'missing-operand'
  | 'missing-operator'
  | 'missing-open'
  | 'missing-close'
  | 'extra-close'
  | 'ambiguous-divisor'
  | 'ambiguous-exponent'
  | 'ambiguous-tower';

/** The first token that cannot continue the input. */
export class Refusal {
  constructor(
    readonly cause: Cause,
    readonly index: number,
    /** For an ambiguity, the first tokens of the divisor or exponent before it and of its term. */
    readonly operand = index,
    readonly term = index,
  ) {}
}

function readNumber(text: string): Fraction | Cause {
  const [written, exponent = '0'] = text.split('e');
  const [whole, decimals = ''] = written.split('.');
  const all = (whole + decimals).replace(/^0+/, '');
  const digits = all.replace(/0+$/, '');
  if (digits === '') return new Fraction(0);
  if (digits.length > LIMITS.digits) return 'too-many-digits';
  const size = Number(text);
  if (size < Number(`1e-${LIMITS.exponent}`) || size > Number(`1e${LIMITS.exponent}`)) {
    return 'number-out-of-range';
  }
  const shift = Number(exponent) - decimals.length + all.length - digits.length;
  return timesPowerOfTen(BigInt(digits), shift);
}

/**
 * Recursive descent over
 *
 *     sum     = product { ("+" | "-") product }
 *     product = factor { ["*" | "/"] factor }
 *     factor  = ("+" | "-") factor | atom [ "^" factor ]
 *     atom    = number | name | function "(" sum ")" | "(" sum ")"
 */
export function readTokens(tokens: readonly Token[]): Expr | Refusal {
  let at = 0;
  let depth = 0;
  /** The first token of the exponent that the last factor ended in, unless brackets close it. */
  let exponent: number | null = null;

  const take = (sign: string): boolean => tokens[at].text === sign && ++at > 0;

  /** A token that is wrong anywhere is named as such, whatever was expected in its place. */
  function refusal(expected: Cause): Refusal {
    const { kind, text } = tokens[at];
    if (kind === 'word') return new Refusal('unknown-name', at);
    return new Refusal(
      kind === 'sign' && !'+-*/^()'.includes(text) ? 'unknown-sign' : expected,
      at,
    );
  }

  function sum(): Expr {
    let left = product();
    for (;;) {
      if (take('+')) left = binary('add', left, product());
      else if (take('-')) left = binary('sub', left, product());
      else return left;
    }
  }

  function product(): Expr {
    const term = at;
    let left = factor();
    let divisor: number | null = null;
    for (;;) {
      const { kind, text } = tokens[at];
      if (kind === 'number') throw refusal('missing-operator');
      if (kind === 'name' || kind === 'function' || text === '(') {
        if (divisor !== null) throw new Refusal('ambiguous-divisor', at, divisor, term);
        if (exponent !== null && kind === 'name' && text !== 'e') {
          throw new Refusal('ambiguous-exponent', at, exponent, term);
        }
      } else if (!take('*') && !take('/')) return left;
      divisor = text === '/' ? at : null;
      left = binary(text === '/' ? 'div' : 'mul', left, factor());
    }
  }

  function factor(): Expr {
    if (depth++ > LIMITS.depth) throw new Refusal('too-deep', at);
    let result: Expr;
    if (take('-')) result = unary('neg', factor());
    else result = take('+') ? factor() : power();
    depth--;
    return result;
  }

  function power(): Expr {
    const term = at;
    const base = atom();
    exponent = null;
    if (!take('^')) return base;
    const first = at;
    // Raised digits are read as ^(…), with every token at their one place in the text.
    const raised = tokens[first].from === tokens[first - 1].from;
    const result = binary('pow', base, raised ? atom() : factor());
    if (raised && tokens[at].text === '^') throw new Refusal('ambiguous-tower', at, first, term);
    if (tokens[first].text !== '(') exponent ??= first;
    return result;
  }

  function atom(): Expr {
    const { kind, text } = tokens[at];
    if (kind === 'number') {
      const value = readNumber(text);
      if (typeof value === 'string') throw refusal(value);
      at++;
      return { kind, value, text };
    }
    if (kind !== 'function' && kind !== 'name') return bracketed('missing-operand');
    at++;
    if (text === 'pi' || text === 'e') return { kind: 'constant', name: text };
    if (text === 'x' || text === 'n') return { kind: 'variable', name: text };
    return unary(text as FunctionName, bracketed('missing-open'));
  }

  function bracketed(otherwise: Cause): Expr {
    if (!take('(')) throw refusal(otherwise);
    const inside = sum();
    if (!take(')')) throw refusal('missing-close');
    return inside;
  }

  if (tokens.length === 1) return refusal('empty');
  try {
    const expr = sum();
    return tokens[at].kind === 'end' ? expr : refusal('extra-close');
  } catch (thrown) {
    if (thrown instanceof Refusal) return thrown;
    throw thrown;
  }
}
