import { memoise } from './memoise';

/** The generators of the free group F. A capital is an inverse: A = a⁻¹ and B = b⁻¹. */
export const LETTERS = ['a', 'A', 'b', 'B'] as const;
export type Letter = (typeof LETTERS)[number];

/** A string of letters. The empty one is the identity e. */
export type Word = string;

export const INVERSE: Record<Letter, Letter> = { a: 'A', A: 'a', b: 'B', B: 'b' };

export function lettersOf(word: Word): Letter[] {
  return word.split('') as Letter[];
}

interface Cancellation {
  reduced: Word;
  /** The places of the letters that cancel. Each pair is adjacent once the earlier ones are gone. */
  pairs: [left: number, right: number][];
}

export function cancel(word: Word): Cancellation {
  const kept: number[] = [];
  const pairs: Cancellation['pairs'] = [];
  lettersOf(word).forEach((letter, i) => {
    const last = kept[kept.length - 1];
    if (word[last] === INVERSE[letter]) {
      kept.pop();
      pairs.push([last, i]);
    } else kept.push(i);
  });
  return { reduced: kept.map((i) => word[i]).join(''), pairs };
}

/** The product gw, for a reduced w. */
export function multiply(g: Letter, w: Word): Word {
  return w[0] === INVERSE[g] ? w.slice(1) : g + w;
}

/** The 2·3ⁿ − 1 reduced words of length at most n, shortest first. */
export const wordsUpTo: (n: number) => readonly Word[] = memoise(10, (n: number) => {
  if (n === 0) return [''];
  const shorter = wordsUpTo(n - 1);
  const longest = shorter
    .filter((w) => w.length === n - 1)
    .flatMap((w) => LETTERS.filter((g) => !w.endsWith(INVERSE[g])).map((g) => w + g));
  return [...shorter, ...longest];
});

export const PIECES = [1, 2, 3, 4] as const;
export type Piece = (typeof PIECES)[number];

/** A reduced word's first letter gives its piece, except that e, A, A², … belong to P₁. */
export function pieceOf(w: Word): Piece {
  return /^A*$/.test(w) ? 1 : PIECES[LETTERS.indexOf(w[0] as Letter)];
}

export type FreeGenerator = 'a' | 'b';

/** F = P₁ ⊔ aP₂ = P₃ ⊔ bP₄. */
export const REASSEMBLIES: Record<FreeGenerator, { stays: Piece; moves: Piece }> = {
  a: { stays: 1, moves: 2 },
  b: { stays: 3, moves: 4 },
};
