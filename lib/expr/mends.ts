import type { Refusal } from './grammar';
import type { Token } from './tokens';

/** Functions that the language lacks but can spell, with # for the bracketed argument. */
const SPELLINGS = new Map([
  ['log', 'ln#'],
  ['in', 'ln#'],
  ['lg', '(ln#/ln(10))'],
  ['tg', 'tan#'],
  ['cot', '(cos#/sin#)'],
  ['sec', '(1/cos#)'],
  ['csc', '(1/sin#)'],
  ['sinh', '((exp#-exp(-#))/2)'],
  ['cosh', '((exp#+exp(-#))/2)'],
  ['tanh', '(1-2/(exp(2#)+1))'],
  ['ceil', '(-floor(-#))'],
  ['cbrt', '(#^(1/3))'],
]);

/** Other brackets, with their closing partner and what they may have meant. */
const BRACKETS = new Map([
  ['[', { close: ']', meanings: ['floor(', '('] }],
  ['【', { close: '】', meanings: ['floor(', '('] }],
  ['\u230a', { close: '\u230b', meanings: ['floor('] }],
  ['{', { close: '}', meanings: ['('] }],
]);

const isValue = ({ kind }: Token): boolean => kind === 'number' || kind === 'name';

/** Guesses at what was meant, as whole texts. Each mends the refused place alone. */
export function guessMends(text: string, tokens: readonly Token[], refusal: Refusal): string[] {
  const { cause, index: at, operand, term } = refusal;
  const end = tokens.length - 1;
  const sign = (i: number): string => tokens[i]?.text ?? '';
  /** The original text of the tokens from i up to j. */
  const cut = (i: number, j: number): string => text.slice(tokens[i].from, tokens[j].from).trim();
  const swap = (i: number, j: number, middle: string): string =>
    text.slice(0, tokens[i].from) + middle + text.slice(tokens[j].from);

  function partner(open: number, close: string): number | null {
    for (let i = open + 1, depth = 1; i < end; i++) {
      const closes = close !== '|' || isValue(tokens[i - 1]) || /[)|]/.test(sign(i - 1));
      if (sign(i) === close && closes && i > open + depth) depth--;
      else if (sign(i) === sign(open)) depth++;
      if (depth === 0) return i;
    }
    return null;
  }

  /** These three return the token after what starts at i, or i itself if nothing does. */
  function afterAtom(i: number): number {
    if (isValue(tokens[i])) return i + 1;
    const open = tokens[i].kind === 'function' ? i + 1 : i;
    const close = sign(open) === '(' ? partner(open, ')') : null;
    if (close !== null) return close + 1;
    return open > i ? afterRun(open) : i;
  }

  function afterFactor(i: number): number {
    const next = afterAtom(sign(i) === '-' ? i + 1 : i);
    return next > i && sign(next) === '^' ? afterFactor(next + 1) : next;
  }

  /** An argument as it is written by hand: the 2x of sin 2x, but only the x of sin x cos x. */
  function afterRun(i: number): number {
    const next = afterFactor(i);
    return next > i && tokens[next].kind === 'name' ? afterRun(next) : next;
  }

  /** Rewrites the tokens from `first` through the argument that starts at `arg`. */
  function respell(first: number, arg: number, spelling: string, after = afterRun): string[] {
    const next = sign(arg) === '(' ? afterAtom(arg) : after(arg);
    if (next === arg) return [];
    const argument = sign(arg) === '(' ? cut(arg, next) : `(${cut(arg, next)})`;
    return [swap(first, next, spelling.split('#').join(argument))];
  }

  function mendName(): string[] {
    const equals = tokens.findIndex((token) => token.text === '=');
    if (at === 0 && equals > 0) return [cut(equals + 1, end)];
    const word = sign(at);
    const base = sign(at + 1) === '_' ? at + 2 : at + 1;
    if (word === 'log' && tokens[base].kind === 'number') {
      const toBase = sign(base + 1) === '-' ? [] : respell(at, base + 1, `(ln#/ln(${sign(base)}))`);
      return sign(base + 1) === '(' ? toBase : [...toBase, ...respell(at, at + 1, 'ln#')];
    }
    const spelling = SPELLINGS.get(word);
    if (spelling) return respell(at, at + 1, spelling);
    if (word.endsWith('x') && SPELLINGS.has(word.slice(0, -1))) {
      return [swap(at, at + 1, `${word.slice(0, -1)} x`)];
    }
    if (word[0] === 'x' && word.length > 2) return [swap(at, at + 1, `x*${word.slice(1)}`)];
    return word === 't' ? [swap(at, at + 1, 'x')] : [];
  }

  function mendSign(): string[] {
    const bad = sign(at);
    const bracket = bad === '|' ? { close: '|', meanings: ['abs('] } : BRACKETS.get(bad);
    if (bracket) {
      const close = partner(at, bracket.close);
      if (close === null) return [];
      return bracket.meanings.map((open) => swap(at, close + 1, `${open}${cut(at + 1, close)})`));
    }
    if (bad === '√') return [afterAtom, afterRun].flatMap((to) => respell(at, at + 1, 'sqrt#', to));
    if (bad[0] === '—') return [swap(at, at + 1, '-')];
    if (bad === ',' && tokens[at - 1]?.kind === 'number' && tokens[at + 1].kind === 'number') {
      const groups = /^\d{3}\b/.test(sign(at + 1)) && sign(at - 1) !== '0';
      return (groups ? ['', '.'] : ['.']).map((mark) => cut(0, at) + mark + cut(at + 1, end));
    }
    return at === end - 1 && /[=.,;]/.test(bad) ? [cut(0, at)] : [];
  }

  switch (cause) {
    case 'unknown-name':
      return mendName();
    case 'unknown-sign':
      return mendSign();
    case 'missing-close':
      return [`${text.trimEnd()})`];
    case 'extra-close':
      return [swap(at, at + 1, '')];
    case 'missing-operand':
      return sign(at) === '*' && sign(at - 1) === '*' ? [swap(at - 1, at + 1, '^')] : [];
    case 'missing-operator':
      if (sign(at)[0] === '.') return [];
      return ['*', tokens[at - 1].kind === 'number' ? '' : '^'].map(
        (operator) => cut(0, at) + operator + cut(at, end),
      );
    case 'missing-open': {
      if (sign(at) !== '^') return respell(at - 1, at, `${sign(at - 1)}#`);
      // sin^-1 means the inverse function, so only a plain number is moved.
      const [power, arg] = sign(at + 1) === '(' ? [at + 2, at + 4] : [at + 1, at + 2];
      if (afterAtom(at + 1) !== arg || tokens[power].kind !== 'number') return [];
      return respell(at - 1, arg, `${sign(at - 1)}#^${sign(power)}`);
    }
    case 'ambiguous-divisor':
    case 'ambiguous-exponent': {
      const next = afterRun(at);
      const apart = cause === 'ambiguous-divisor' ? `(${cut(term, at)})` : `${cut(term, at)}*`;
      return [swap(operand, next, `(${cut(operand, next)})`), swap(term, at, apart)];
    }
    case 'ambiguous-tower': {
      const raised = tokens.slice(operand, at).map((token) => token.text);
      const lowered = raised.length === 3 ? raised[1] : raised.join('');
      const next = afterFactor(at + 1);
      return [
        swap(term, at, `(${cut(term, at)})`),
        swap(operand, next, `^(${lowered}${cut(at, next)})`),
      ];
    }
    default:
      return [];
  }
}
