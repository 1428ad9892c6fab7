import { REASSEMBLIES, type FreeGenerator, type Piece } from '@/lib/math/free-group';
import { clamp } from '@/lib/math/numbers';
import type { Ink } from '@/lib/plot/figure';

import type { Move } from './params';

export const PIECE_INKS: Record<Piece, Ink> = { 1: 's2', 2: 's1', 3: 's3', 4: 's4' };

/** The moves lie on one line, so that going from one to the other first undoes the first. */
export const PHASES: Record<Move, number> = { a: 1, none: 0, b: -1 };

interface Pose {
  by: FreeGenerator;
  /** How much of the move the piece has made, from 0 to 1. */
  share: number;
  opacity: number;
}

/** Where a piece stands at a phase. The two that take no part fade early. */
export function poseOf(piece: Piece, phase: number): Pose {
  const by = phase < 0 ? 'b' : 'a';
  const { stays, moves } = REASSEMBLIES[by];
  const share = Math.abs(phase);
  return {
    by,
    share: piece === moves ? share : 0,
    opacity: piece === moves || piece === stays ? 1 : clamp(1 - 4 * share, 0, 1),
  };
}
