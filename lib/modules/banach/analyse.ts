import {
  multiply,
  pieceOf,
  REASSEMBLIES,
  wordsUpTo,
  type FreeGenerator,
  type Piece,
  type Word,
} from '@/lib/math/free-group';
import { memoise } from '@/lib/math/memoise';
import { act, FREE_POINT, orbit, POLE_OF_B, type OrbitPoint, type Triple } from '@/lib/math/orbit';

export interface Cover {
  /** The number of words shorter than the depth. */
  total: number;
  /** How many of them lie in the piece that stays, and how many in the moved one. */
  stayed: number;
  moved: number;
}

/** A move shortens each word of its piece by a letter, so depth n covers depth n − 1. */
export const coverOf = memoise(10, (g: FreeGenerator, depth: number): Cover => {
  const { stays, moves } = REASSEMBLIES[g];
  const targets = wordsUpTo(depth - 1);
  const images = new Set(
    wordsUpTo(depth)
      .filter((w) => pieceOf(w) === moves)
      .map((w) => multiply(g, w)),
  );
  return {
    total: targets.length,
    stayed: targets.filter((w) => pieceOf(w) === stays).length,
    moved: targets.filter((w) => images.has(w)).length,
  };
});

interface Landing {
  triple: Triple;
  /** y mod 3. Back at the start after n ≥ 1 letters, y would be 3ⁿ. */
  remainder: number;
}

export function landingOf(word: Word): Landing {
  const triple = act(word, FREE_POINT);
  return { triple, remainder: ((triple[1] % 3) + 3) % 3 };
}

export function orbitOf(pole: boolean, depth: number): readonly OrbitPoint[] {
  return orbit(pole ? POLE_OF_B : FREE_POINT, depth);
}

/** The pieces that claim a point. In a free orbit there is one. */
export function claimsOn({ words }: OrbitPoint): Piece[] {
  return words.map(pieceOf).filter((piece, i, all) => all.indexOf(piece) === i);
}

export interface Census {
  words: number;
  points: number;
  /** Points that more than one piece claims. */
  disputed: number;
}

export const censusOf = memoise(10, (pole: boolean, depth: number): Census => {
  const points = orbitOf(pole, depth);
  return {
    words: wordsUpTo(depth).length,
    points: points.length,
    disputed: points.filter((point) => claimsOn(point).length > 1).length,
  };
});
