import type { Rich, Span } from './rich';

const NEVER_STARTS_LINE = /^[ ，。、：；？！）》”’…,.:;?!)\]%]/;
const NEVER_ENDS_LINE = /[（《“‘([]$/;
const WORD_OR_CHARACTER = /[!-~À-ɏ]+|[^]/gu;

/**
 * Cuts rich text into the smallest pieces between which a line may break. A formula or a Latin word
 * stays whole, and punctuation stays with what it opens or closes.
 */
export function unbreakables(rich: Rich): Span[][] {
  const pieces: Span[][] = [];
  for (const span of rich) {
    const atoms: Span[] =
      span.kind === 'text'
        ? (span.text.match(WORD_OR_CHARACTER) ?? []).map((text) => ({ ...span, text }))
        : [span];
    for (const atom of atoms) {
      const piece = pieces[pieces.length - 1];
      const last = piece?.[piece.length - 1];
      if (!last || !staysWith(last, atom)) pieces.push([atom]);
      else if (last.kind === 'text' && atom.kind === 'text' && last.strong === atom.strong) {
        last.text += atom.text;
      } else piece.push(atom);
    }
  }
  return pieces;
}

function staysWith(before: Span, after: Span): boolean {
  if ([before, after].some((span) => span.kind === 'tex' && span.display)) return false;
  return (
    (after.kind === 'text' && NEVER_STARTS_LINE.test(after.text)) ||
    (before.kind === 'text' && NEVER_ENDS_LINE.test(before.text))
  );
}
