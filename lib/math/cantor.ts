import Fraction from 'fraction.js';

import { integers } from './numbers';
import { toDouble } from './rational';

/** What is left of [0,1] when every level takes a centred open gap out of every piece. */
export interface CantorSet {
  /** The length of each of the 2ⁿ closed intervals of stage n. */
  piece(n: number): Fraction;
  /** The limit of the stages' lengths. */
  measure: Fraction;
}

export const middleThirds: CantorSet = {
  piece: (n) => new Fraction(1n, 3n ** BigInt(n)),
  measure: new Fraction(0),
};

/** Level n takes gaps of 2r/4ⁿ, r/2ⁿ in all, so stage n has length 1 − r + r/2ⁿ. Needs 0 < r < 1. */
export function fatCantor(r: Fraction): CantorSet {
  const measure = new Fraction(1).sub(r);
  return { piece: (n) => measure.add(r.div(2 ** n)).div(2 ** n), measure };
}

export function stageLength(set: CantorSet, n: number): Fraction {
  return set.piece(n).mul(2 ** n);
}

/** The length of one piece at each of the levels 0 to `level`, for drawing. */
export function pieceLengths(set: CantorSet, level: number): number[] {
  return integers(0, level).map((n) => toDouble(set.piece(n)));
}

/**
 * For each stage, the left and right ends of its pieces that meet [from, to], in order. A stage
 * whose pieces are shorter than `finest` is the same array as the one before.
 */
export function stagePieces(
  lengths: readonly number[],
  [from, to]: readonly [number, number] = [0, 1],
  finest = 0,
): number[][] {
  const stages = [[0, 1]];
  for (let n = 1; n < lengths.length; n++) {
    const parents = stages[n - 1];
    const length = lengths[n];
    if (length < finest) {
      stages.push(parents);
      continue;
    }
    const ends: number[] = [];
    for (let i = 0; i < parents.length; i += 2) {
      if (parents[i] + length >= from) ends.push(parents[i], parents[i] + length);
      if (parents[i + 1] - length <= to) ends.push(parents[i + 1] - length, parents[i + 1]);
    }
    stages.push(ends);
  }
  return stages;
}

/** The left and right end of each piece of stage n. */
export function pieceEnds(set: CantorSet, n: number): number[] {
  return stagePieces(pieceLengths(set, n))[n];
}

/** The left and right end of each gap of the levels 1 to n. */
export function gapEnds(set: CantorSet, n: number): number[] {
  return pieceEnds(set, n).slice(1, -1);
}

/** The piece of each level that a path passes through, from level 0. */
export function piecesAlong(
  path: string,
  lengths: readonly number[],
): [from: number, to: number][] {
  const pieces: [number, number][] = [[0, 1]];
  for (let n = 0; n < path.length; n++) {
    const [from, to] = pieces[n];
    pieces.push(path[n] === '0' ? [from, from + lengths[n + 1]] : [to - lengths[n + 1], to]);
  }
  return pieces;
}

/** The Cantor function in doubles, for drawing: 0 to the left of [0,1] and 1 to its right. */
export function staircase(x: number): number {
  let height = 0;
  for (let rise = 0.5, t = x; rise > 2 ** -53 && t > 0; rise /= 2) {
    if (t >= 1) return height + 2 * rise;
    t *= 3;
    if (t < 1) continue;
    height += rise;
    t -= 2;
  }
  return height;
}
