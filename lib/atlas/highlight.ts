import { NEGATING_PREFIXES } from '@/lib/content/atlas/text';
import { toRich, type Copy, type Rich, type Span } from '@/lib/text/rich';

import { wordsOf } from './search';

function underline(span: Span, word: string): Span[] {
  if (span.kind !== 'text' || span.underlined || !span.text.includes(word)) return [span];
  const at = span.text.indexOf(word);
  const from = at > 0 && NEGATING_PREFIXES.includes(span.text[at - 1]) ? at - 1 : at;
  const to = at + word.length;
  return [
    { ...span, text: span.text.slice(0, from) },
    { ...span, text: span.text.slice(from, to), strong: true, underlined: true },
    ...underline({ ...span, text: span.text.slice(to) }, word),
  ];
}

/** Underlines the words of a search wherever they stand in the copy. */
export function highlight(copy: Copy, text: string): Rich {
  return wordsOf(text).reduce(
    (rich, word) => rich.flatMap((span) => underline(span, word)),
    toRich(copy),
  );
}
