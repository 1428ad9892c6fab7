import { enclose } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

import { integralOfForm, rangeOf } from './local/form';
import type { Site } from './local/site';
import { MODEL_COST, modelIntegral, modelOf, modelRange } from './model';
import { hullOf, localForm, type Piece } from './piece';
import { type Wave, waveIntegral, wavesOf } from './waves';

/** Rounding alone leaves about this relative width. */
export const NOISE = 2e-14;
/** Over more radians than this, integration by parts does better than Taylor's theorem. */
const FAST_TURN = 4;
const PLAIN_COST = 5;

export function isWithinNoise(area: Interval): boolean {
  return I.width(area) < (NOISE / 2) * I.magnitude(area);
}

const lengthOf = ({ from, to }: Piece): Interval => I.abs(I.sub(to.bounds, from.bounds));

function byTaylor(f: Expr, piece: Piece): Interval | null {
  const isAbs = f.kind === 'unary' && f.op === 'abs';
  const model = modelOf(isAbs ? f.arg : f, hullOf(piece));
  if (!model) return null;
  const area = modelIntegral(model, piece.from.bounds, piece.to.bounds);
  if (!isAbs) return area;
  // ∫|g| exceeds |∫g| by at most twice the area on either side of the axis. This stays tight where
  // g is 0 in disguise, and |g| cannot be proven smooth.
  const { lo, hi } = modelRange(model);
  const excess = { lo: 0, hi: 2 * Math.max(0, Math.min(-lo, hi)) };
  return I.add(I.abs(area), I.mul(excess, lengthOf(piece)));
}

function byWaves(waves: readonly Wave[], piece: Piece): Interval | null {
  const cell = hullOf(piece);
  const fast = waves.filter(({ phase }) => phase && I.width(enclose(phase, cell)) > FAST_TURN);
  if (fast.length === 0) return null;
  let sum = I.ZERO;
  for (const wave of waves) {
    const area = fast.includes(wave)
      ? waveIntegral(wave, piece.from.bounds, piece.to.bounds)
      : byTaylor(wave.whole, piece);
    if (!area) return null;
    sum = I.add(sum, area);
  }
  return sum;
}

function byForm(piece: Piece, sites: readonly Site[]): Interval {
  const local = localForm(piece, sites);
  if (!local) return I.ENTIRE;
  const { form, near, far } = local;
  const boxed = I.mul(rangeOf(form, I.hull(near, far)), lengthOf(piece));
  return I.intersect(boxed, integralOfForm(form, near, far));
}

/** Bounds ∫f over one piece by every rule that applies, at a cost in interval evaluations of f. */
export function areaRule(
  f: Expr,
  sites: readonly Site[],
): (piece: Piece) => { area: Interval; cost: number } {
  const waves = wavesOf(f);
  return (piece) => {
    const range = enclose(f, hullOf(piece));
    let area = I.mul(range, lengthOf(piece));
    const mayBeSmooth = range.continuous && !isWithinNoise(area);
    const waved = mayBeSmooth && byWaves(waves, piece);
    const smooth = mayBeSmooth && (waved || byTaylor(f, piece));
    if (smooth) area = I.intersect(area, smooth);
    if (!isWithinNoise(area)) area = I.intersect(area, byForm(piece, sites));
    const models = waved ? 2 * waves.length : smooth ? 1 : 0;
    return { area, cost: PLAIN_COST + models * MODEL_COST };
  };
}
