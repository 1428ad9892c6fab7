import { lettersOf, wordsUpTo, type Letter, type Word } from './free-group';
import { memoise } from './memoise';

export type Vector = readonly [x: number, y: number, z: number];

/**
 * Integers (x, y, z) that stand for the direction of (x, y√2, z). A letter triples that vector's
 * length, so doubles hold them exactly for words of up to 30 letters.
 */
export type Triple = Vector;

/** No word but e fixes this point. */
export const FREE_POINT: Triple = [0, 1, 0];
export const POLE_OF_B: Triple = [1, 0, 0];

const ACTIONS: Record<Letter, (p: Triple) => Triple> = {
  a: ([x, y, z]) => [x - 4 * y, 2 * x + y, 3 * z],
  A: ([x, y, z]) => [x + 4 * y, y - 2 * x, 3 * z],
  b: ([x, y, z]) => [3 * x, y - 2 * z, 4 * y + z],
  B: ([x, y, z]) => [3 * x, y + 2 * z, z - 4 * y],
};

/** The rightmost letter acts first. */
export function act(word: Word, start: Triple): Triple {
  return lettersOf(word).reduceRight((p, letter) => ACTIONS[letter](p), start);
}

export function onSphere([x, y, z]: Triple): Vector {
  const length = Math.sqrt(x * x + 2 * y * y + z * z);
  return [x / length, (y * Math.SQRT2) / length, z / length];
}

const ANGLE = Math.acos(1 / 3);

/** A share of a letter's rotation, in floating point, for drawing: a is about z, and b about x. */
export function partTurn(letter: Letter, share: number): (v: Vector) => Vector {
  const angle = (letter === 'a' || letter === 'b' ? share : -share) * ANGLE;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return letter === 'a' || letter === 'A'
    ? (v) => [cos * v[0] - sin * v[1], sin * v[0] + cos * v[1], v[2]]
    : (v) => [v[0], cos * v[1] - sin * v[2], sin * v[1] + cos * v[2]];
}

export interface OrbitPoint {
  at: Vector;
  /** Every word that leads here, shortest first. */
  words: Word[];
}

/** The points reached by words of length at most n, told apart exactly over the denominator 3ⁿ. */
export const orbit = memoise(6, (start: Triple, n: number): readonly OrbitPoint[] => {
  const triples = new Map<Word, Triple>();
  const points = new Map<string, OrbitPoint>();
  for (const word of wordsUpTo(n)) {
    const triple = act(word.slice(0, 1), triples.get(word.slice(1)) ?? start);
    triples.set(word, triple);
    const key = triple.map((value) => value * 3 ** (n - word.length)).join();
    const known = points.get(key);
    if (known) known.words.push(word);
    else points.set(key, { at: onSphere(triple), words: [word] });
  }
  return [...points.values()];
});
