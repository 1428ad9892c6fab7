import type { Rich, Span } from './rich';

const NEVER_STARTS_LINE = /^[ ，。、：；？！）》”’…,.:;?!)\]%]/;
const NEVER_ENDS_LINE = /[（《“‘([]$/;
const WORD_OR_CHARACTER = /[!-~À-ɏ]+|[^]/gu;

/**
 * Cuts rich text into the smallest pieces between which a line may break. A formula or a Latin word
 * stays whole, and punctuation stays with what it opens or closes. The last line gets at
 * least two characters.
 */
export function unbreakables(rich: Rich): Span[][] {
  return withoutOrphan(piecesOf(rich));
}

function piecesOf(rich: Rich): Span[][] {
  const pieces: Span[][] = [];
  for (const span of rich) {
    const atoms: Span[] =
      span.kind === 'text'
        ? (span.text.match(WORD_OR_CHARACTER) ?? []).map((text) => ({ ...span, text }))
        : [span];
    for (const atom of atoms) {
      const piece = pieces[pieces.length - 1];
      const last = piece?.[piece.length - 1];
      if (last?.kind === 'tex' && last.display && atom.kind === 'text' && atom.text === ' ')
        continue;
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
  if (last && isShort(last[0]) && isShort(before[0])) before.push(...pieces.pop()!);
  return pieces;
}

/** One Chinese character, or a formula about as short. */
const isShort = (span: Span): boolean =>
  span.kind === 'tex'
    ? /^\w{1,3}$/.test(span.tex) && !span.display
    : /^[\u3400-\u9fff]/.test(span.text);

/**
 * Groups a title's unbreakable pieces by clause, or by the halves of a double name. Where a clause must be broken, it leaves no single
 * character on a line, and 不 stays with what it negates.
 */
export function clauses(rich: Rich): Span[][][] {
  const found: Span[][][] = [];
  let before = '，';
  for (const piece of piecesOf(rich)) {
    const text = piece.map((span) => (span.kind === 'tex' ? '' : span.text)).join('');
    if (/[，-]$/.test(before) || text.startsWith('（')) found.push([]);
    const clause = found[found.length - 1];
    if (before.trim() === '不' && clause.length > 0) clause[clause.length - 1].push(...piece);
    else clause.push(piece);
    before = text;
  }
  return found.map(withoutOrphan);
}

function staysWith(before: Span, after: Span): boolean {
  if ([before, after].some((span) => span.kind === 'tex' && span.display)) return false;
  return (
    (after.kind !== 'tex' && NEVER_STARTS_LINE.test(after.text)) ||
    (before.kind === 'text' && NEVER_ENDS_LINE.test(before.text))
  );
}
