import { TERMS } from '@/lib/content/terms';

import type { Rich, Span } from './rich';

const NEVER_STARTS_LINE = /^[ ，。、：；？！）》”’…,.:;?!)\]%]/;
const NEVER_ENDS_LINE = /[（《“‘([]$/;
const WORD_OR_CHARACTER = /[!-~À-ɏ]+|[^]/gu;
/** The characters that a line of the title bar holds on the narrowest phone, with the largest text. */
const SHORTEST_LINE = 5;
const TERM = [...TERMS]
  .sort((p, q) => q.length - p.length)
  .map((term) => (term.length < SHORTEST_LINE ? `${term}的?` : term))
  .join('|');
const BETWEEN_TERMS = `(?:(?!${TERM}|[不非的])[\u3400-\u9fff])+的?`;
/** A title's unit. It takes in a negation before it, and a 的 or a hyphen after it. */
const PHRASE = new RegExp(
  `[不非]?(?:${TERM}|${BETWEEN_TERMS})-?|${WORD_OR_CHARACTER.source}`,
  'gu',
);

/**
 * Cuts rich text into the smallest pieces between which a line may break. A formula or a Latin word
 * stays whole, and punctuation stays with what it opens or closes. The last line, and one before a
 * displayed formula, gets at least two characters.
 */
export function unbreakables(rich: Rich): Span[][] {
  const runs: Span[][][] = [[]];
  for (const piece of piecesOf(rich, WORD_OR_CHARACTER)) {
    if (isDisplayed(piece[0])) runs.push([]);
    runs[runs.length - 1].push(piece);
  }
  return runs.flatMap(withoutOrphan);
}

function piecesOf(rich: Rich, unit: RegExp): Span[][] {
  const pieces: Span[][] = [];
  for (const span of rich) {
    const atoms: Span[] =
      span.kind === 'text'
        ? (span.text.match(unit) ?? []).map((text) => ({ ...span, text }))
        : [span];
    for (const atom of atoms) {
      const piece = pieces[pieces.length - 1];
      const last = piece?.[piece.length - 1];
      if (last && isDisplayed(last) && atom.kind === 'text' && atom.text === ' ') continue;
      if (!last || !staysWith(last, atom)) pieces.push([atom]);
      else if (last.kind === 'text' && atom.kind === 'text' && last.strong === atom.strong) {
        last.text += atom.text;
      } else piece.push(atom);
    }
  }
  return pieces;
}

function withoutOrphan(pieces: Span[][]): Span[][] {
  const [before, last] = pieces.slice(-2);
  if (last && isShort(last[0]) && (isShort(before[0]) || isPhrase(before[0])))
    before.push(...pieces.pop()!);
  return pieces;
}

const isDisplayed = (span: Span): boolean => span.kind === 'tex' && Boolean(span.display);

const isPhrase = (span: Span): boolean =>
  span.kind === 'text' && /^[\u3400-\u9fff]{2}/.test(span.text);

/** One Chinese character, or a formula about as short. */
const isShort = (span: Span): boolean =>
  span.kind === 'tex'
    ? /^\w{1,3}$/.test(span.tex) && !span.display
    : /^[\u3400-\u9fff]/.test(span.text) && !isPhrase(span);

/**
 * Groups a title's phrases by clause, or by the halves of a double name. Where a clause must be
 * broken, terms stay whole, no single character ends it, and 不 stays with what it negates.
 */
export function clauses(rich: Rich): Span[][][] {
  const found: Span[][][] = [];
  let before = '，';
  for (const piece of piecesOf(rich, PHRASE)) {
    const text = piece.map((span) => (span.kind === 'tex' ? '' : span.text)).join('');
    if (/[，、：；-]$/.test(before) || text.startsWith('（')) found.push([]);
    const clause = found[found.length - 1];
    if (before.trim() === '不' && clause.length > 0) clause[clause.length - 1].push(...piece);
    else clause.push(piece);
    before = text;
  }
  return found.map(withoutOrphan);
}

function staysWith(before: Span, after: Span): boolean {
  if ([before, after].some(isDisplayed)) return false;
  return (
    (after.kind !== 'tex' && NEVER_STARTS_LINE.test(after.text)) ||
    (before.kind === 'text' && NEVER_ENDS_LINE.test(before.text))
  );
}
