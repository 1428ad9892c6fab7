import { INVERSE, type Letter, type Word } from '@/lib/math/free-group';

export const MOST_LETTERS = 24;

export type WordFault = { cause: 'character'; at: number } | { cause: 'too-long' };
type WordReading = { ok: true; word: Word } | { ok: false; fault: WordFault };

/** A letter with an optional power, or a sign of multiplication. */
const FACTOR = /^(?:([abABe])(?:\s*\^?\s*(?:([-+]?\d+)|[({]([-+]?\d+)[)}]))?|[\s*·⋅×,、])/;

/** Reads `aB`, `a b^-1`, `ab⁻¹`, `a^{3}` and their full-width forms, without cancelling. */
export function readWord(text: string): WordReading {
  // One character for one, so that a fault's place is its place in what was typed.
  const folded = Array.from(text, (c) => c.normalize('NFKC').replace(/[−–—]/, '-'))
    .map((c) => (c.length === 1 ? c : '?'))
    .join('');
  let word = '';
  for (let i = 0; i < folded.length;) {
    const match = FACTOR.exec(folded.slice(i));
    if (!match) return { ok: false, fault: { cause: 'character', at: i + 1 } };
    const [factor, letter, bare, bracketed] = match;
    i += factor.length;
    if (!letter || letter === 'e') continue;
    const power = Number(bare ?? bracketed ?? 1);
    if (word.length + Math.abs(power) > MOST_LETTERS)
      return { ok: false, fault: { cause: 'too-long' } };
    word += (power < 0 ? INVERSE[letter as Letter] : letter).repeat(Math.abs(power));
  }
  return { ok: true, word };
}

/** Takes back the last letter or, from a text that cannot be read, the last character. */
export function withoutLast(text: string): string {
  const reading = readWord(text);
  return Array.from(reading.ok ? reading.word : text)
    .slice(0, -1)
    .join('');
}
