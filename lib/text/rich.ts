export type Span =
  /** `underlined` strong text is what a search found. */
  | { kind: 'text'; text: string; strong?: boolean; underlined?: boolean }
  /** Typeset by MathJax and cached. It holds no Chinese, and nothing that changes during a drag. */
  | { kind: 'tex'; tex: string; display?: boolean }
  /** Digits and signs in the formulas' typeface, set as plain text, so it is cheap to change. */
  | { kind: 'number'; text: string; raised?: string; lowered?: string };

/** TeX's optional breaks, which MathJax lacks: `\allowbreak`, and `\*` between two factors. */
export const BREAK_MARK = /\\allowbreak|\\\*/g;

/** Chinese prose with formulas. */
export type Rich = readonly Span[];

/** Anything that can be shown as text. A string is always literal, so users' text is safe in one. */
export type Copy = Rich | string;

export function toRich(copy: Copy): Rich {
  return typeof copy === 'string' ? [{ kind: 'text', text: copy }] : copy;
}

const withMinus = (value: number | bigint | string): string => String(value).replace(/-/g, '−');

/** A live number, such as `num('3/4')` or `num(10, { raised: -k })`. */
export function num(
  value: number | bigint | string,
  script: { raised?: number | string; lowered?: number | string } = {},
): Rich {
  const span: Span = { kind: 'number', text: withMinus(value) };
  if (script.raised !== undefined) span.raised = withMinus(script.raised);
  if (script.lowered !== undefined) span.lowered = withMinus(script.lowered);
  return [span];
}

/** One inline formula. Never pass it text that a user typed. */
export function tex(source: string): Rich {
  return [{ kind: 'tex', tex: source }];
}

/**
 * Reads raw text with `$inline$` and `$$displayed$$` TeX and `**emphasis**`. Outside a formula an
 * inserted string stays literal, a number becomes `num` and rich text is spliced in. Inside one,
 * strings and numbers are TeX. `\textcolor{s2}{…}` colours part of a formula like its figure.
 */
export function zh(source: TemplateStringsArray, ...values: (Copy | number)[]): Rich {
  const spans: Span[] = [];
  let formula: string | null = null;
  let strong = false;
  const addText = (text: string): void => {
    if (text) spans.push(strong ? { kind: 'text', text, strong } : { kind: 'text', text });
  };
  source.raw.forEach((raw, i) => {
    for (const piece of raw.split(/(\$\$?|\*\*)/)) {
      if (piece === '$' || piece === '$$') {
        if (formula !== null) spans.push({ kind: 'tex', tex: formula, display: piece === '$$' });
        formula = formula === null ? '' : null;
      } else if (formula !== null) formula += piece;
      else if (piece === '**') strong = !strong;
      else addText(piece);
    }
    if (i === values.length) return;
    const value = values[i];
    if (formula !== null) {
      if (typeof value === 'object') throw new Error(`Rich text inside the formula ${formula}`);
      formula += value;
    } else if (typeof value === 'string') addText(value);
    else spans.push(...(typeof value === 'number' ? num(value) : value));
  });
  if (formula !== null) throw new Error(`Unclosed formula in ${source.raw.join('…')}`);
  return spans;
}
