import { topicText } from '@/lib/content/atlas/text';
import { oncePer } from '@/lib/math/memoise';
import { BREAK_MARK, toRich, type Copy } from '@/lib/text/rich';

import type { Pinyin } from './atlas';
import type { Counterexample } from './entry';
import { wordFor } from './theory';

/** Drops what people type in many ways: case, width, accents, spaces, brackets and punctuation. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/√/g, 'sqrt')
    .replace(/π/g, 'pi')
    .replace(/[\s\u0300-\u036f\u200b-\u201f\u3001\u3002\u2212()[\]{}^*\\'"·×,.;:?!-]/g, '');
}

function sourceOf(copy: Copy): string {
  return toRich(copy)
    .map((span) => (span.kind === 'tex' ? span.tex.replace(BREAK_MARK, '') : span.text))
    .join('');
}

const withoutFormulas = (copy: Copy): string =>
  sourceOf(toRich(copy).filter(({ kind }) => kind !== 'tex'));

interface Index {
  names: string[];
  point: string;
  rest: string[];
}

const indexOf = oncePer(
  ({ name, aliases, point, claim, topic, profile }: Counterexample): Index => ({
    names: [name, ...aliases].map(sourceOf).map(fold),
    point: fold(withoutFormulas(point)),
    rest: [
      claim,
      topicText[topic],
      ...(profile?.traits.map((trait) => wordFor(profile.theory, trait)) ?? []),
    ]
      .map(withoutFormulas)
      .map(fold),
  }),
);

const NEVER = /$./;

/** Scores entries against one folded word: 0 is no match, and a name outranks a description. */
function scorer(word: string, pinyin: Pinyin): (entry: Counterexample) => number {
  // A keyboard has v for ü, which the syllables spell as u.
  const letters = /^[a-z]{2,80}$/.test(word) ? [...word.replace(/([ln])v/g, '$1u')] : null;
  const spelled = letters ? new RegExp(`\\b${letters.join(' ?')}`) : NEVER;
  const initials = letters ? new RegExp(`^${letters.join('[a-z]* ')}`) : NEVER;
  return (entry) => {
    const { names, point, rest } = indexOf(entry);
    const [pointSyllables = '', ...nameSyllables] = pinyin[entry.id] ?? [];
    if (names.includes(word)) return 5;
    if (names.some((name) => name.includes(word))) return 4;
    if (nameSyllables.some((name) => spelled.test(name) || initials.test(name))) return 3;
    if (point.includes(word) || spelled.test(pointSyllables)) return 2;
    return rest.some((text) => text.includes(word)) ? 1 : 0;
  };
}

/** Chinese characters end a Latin word as a space does. */
const WORD = /[\u4e00-\u9fff]+|[^\u4e00-\u9fff\s,;\uff0c\uff1b\u3001]+/g;

export const wordsOf = (text: string): string[] => [...new Set(text.match(WORD))].filter(fold);

/** The entries that match the text as one phrase, or else in every word, best first. */
export function search(
  entries: readonly Counterexample[],
  text: string,
  pinyin: Pinyin,
): readonly Counterexample[] {
  if (!text.trim()) return entries;
  if (!fold(text)) return [];
  const phrase = scorer(fold(text), pinyin);
  const words = wordsOf(text).map((word) => scorer(fold(word), pinyin));
  const inEveryWord = (entry: Counterexample): boolean =>
    words.length > 1 && words.every((word) => word(entry));
  return entries
    .map((entry, place) => ({ entry, place, score: phrase(entry) }))
    .filter(({ entry, score }) => score > 0 || inEveryWord(entry))
    .sort((a, b) => b.score - a.score || a.place - b.place)
    .map(({ entry }) => entry);
}
