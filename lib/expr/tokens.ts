import type { FunctionName } from './tree';

export const FUNCTION_NAMES = [
  'sin',
  'cos',
  'tan',
  'exp',
  'ln',
  'sqrt',
  'abs',
  'floor',
] as const satisfies FunctionName[];

export type Variable = 'x' | 'n';

export interface Token {
  /** A `name` is a constant or a variable, a `word` an unknown name, a `sign` any other character. */
  kind: 'number' | 'name' | 'function' | 'word' | 'sign' | 'end';
  /** Folded, in lower case. */
  text: string;
  /** Where it lies in the original text. */
  from: number;
  to: number;
}

const LOOKALIKES: Record<string, string> = {
  '。': '.',
  '×': '*',
  '·': '*',
  '\u22c5': '*',
  '÷': '/',
  '、': '/',
  '−': '-',
  '–': '-',
  π: 'pi',
  '……': '^',
};

const RAISED = '\u2070¹²³\u2074\u2075\u2076\u2077\u2078\u2079\u207a\u207b\u207f\u02e3';
const LOWERED = '0123456789+-nx';
const PIECE = new RegExp(`[${RAISED}]+|……|—+|[\\ud800-\\udbff][\\udc00-\\udfff]|[^]`, 'g');
const FULL_WIDTH_OFFSET = 0xfee0;

function foldPiece(piece: string): string {
  if (RAISED.includes(piece[0])) {
    return `^(${piece.replace(/./g, (raised) => LOWERED[RAISED.indexOf(raised)])})`;
  }
  if (piece >= '\uff01' && piece <= '\uff5e') {
    return String.fromCharCode(piece.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  return /[\s\u200b]/.test(piece) ? ' ' : (LOOKALIKES[piece] ?? piece);
}

/** Turns what Chinese keyboards type into ASCII. NFKC would not do: it makes 22 of 2². */
export function foldText(text: string): string {
  return text.replace(PIECE, foldPiece);
}

/** Splits a run of letters into known names, longest first; null if anything is left over. */
function splitWord(word: string, names: readonly string[]): string[] | null {
  if (word === '') return [];
  for (const name of names) {
    const rest = word.startsWith(name) && splitWord(word.slice(name.length), names);
    if (rest) return [name, ...rest];
  }
  return null;
}

const LEXEME =
  /((?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)|([a-z]+)|—+|[\ud800-\udbff][\udc00-\udfff]|\S/gi;

/** Never fails: what is not understood becomes a token that the parser will refuse in its turn. */
export function tokenise(text: string, variables: readonly Variable[]): Token[] {
  const starts: number[] = [];
  const ends: number[] = [];
  const folded = text.replace(PIECE, (piece, at: number) => {
    const ascii = foldPiece(piece);
    for (let i = 0; i < ascii.length; i++) {
      starts.push(at);
      ends.push(at + piece.length);
    }
    return ascii;
  });

  const values: string[] = ['pi', 'e', ...variables];
  const tokens: Token[] = [];
  for (const match of folded.matchAll(LEXEME)) {
    const [lexeme, number, word] = match;
    const names = word ? splitWord(word.toLowerCase(), [...FUNCTION_NAMES, ...values]) : null;
    let at = match.index;
    const push = (kind: Token['kind'], piece: string): void => {
      tokens.push({ kind, text: piece, from: starts[at], to: ends[at + piece.length - 1] });
      at += piece.length;
    };
    if (names) names.forEach((name) => push(values.includes(name) ? 'name' : 'function', name));
    else if (word || number) push(word ? 'word' : 'number', lexeme.toLowerCase());
    else push('sign', lexeme);
  }
  return [...tokens, { kind: 'end', text: '', from: text.length, to: text.length }];
}
