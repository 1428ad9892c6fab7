import type { SavableId } from '@/lib/modules/ids';

import type { Experiment } from './experiment';

/** Makes full-width and half-width forms, and capital and small letters, alike. */
const fold = (text: string) => text.normalize('NFKC').toLowerCase();

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** The experiments of `module`, or of any if it is null, whose title or note has every word. */
export function searchExperiments(
  experiments: Experiment[],
  module: SavableId | null,
  words: string[],
): Experiment[] {
  const ofModule = module ? experiments.filter((e) => e.module === module) : experiments;
  if (!words.length) return ofModule;
  return ofModule.filter(({ title, note }) => {
    const text = fold(`${title}\n${note}`);
    return words.every((word) => text.includes(word));
  });
}

export interface Run {
  text: string;
  matches: boolean;
}

/** More characters than two lines hold on the widest screen. */
const EXCERPT_LENGTH = 240;

/**
 * The text as one line, split where it matches a word. If the first match comes after more than
 * `lead` characters, the excerpt starts that many before it.
 */
export function excerpt(text: string, words: string[], lead = Infinity): Run[] {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const matching = matchingCharacters(characters, words);
  const start = Math.max(0, matching.indexOf(true) - lead);
  const runs: Run[] = start ? [{ text: '…', matches: false }] : [];
  characters.slice(start, start + EXCERPT_LENGTH).forEach((character, i) => {
    const matches = matching[start + i];
    const last = runs[runs.length - 1];
    if (last?.matches === matches) last.text += character;
    else runs.push({ text: character, matches });
  });
  return runs;
}

function matchingCharacters(characters: string[], words: string[]): boolean[] {
  const matching = characters.map(() => false);
  if (!words.length) return matching;
  // Folding changes lengths (… becomes three dots), so each folded unit remembers its character.
  const folded = characters.map(fold);
  const owners = folded.flatMap((units, i) => Array<number>(units.length).fill(i));
  const text = folded.join('');
  for (const word of words) {
    for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + word.length)) {
      matching.fill(true, owners[at], owners[at + word.length - 1] + 1);
    }
  }
  return matching;
}
