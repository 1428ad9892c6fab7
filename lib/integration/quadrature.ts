import { ZERO } from '@/lib/expr/arithmetic';
import { valueAt } from '@/lib/expr/evaluate';
import { isOddAbout } from '@/lib/expr/symmetry';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import type { Task } from '@/lib/math/task';

import { areaRule, isWithinNoise, NOISE } from './area';
import type { Integrand } from './integrand';
import type { Site } from './local/site';
import { Pace } from './pace';
import { type End, endAt, halve, type Piece } from './piece';
import { comparePlaces, mirrored } from './places';

/** The relative width that is accepted after so much work, in interval evaluations of f. */
const TARGETS = [
  { work: 0, width: 1e-11 },
  { work: 3000, width: 1e-9 },
  { work: 30_000, width: 2e-8 },
];
const MAX_WORK = 400_000;
/** Enough halvings to reach the least double from 1. */
const MAX_ROUNDS = 1100;
/** An integral that cancels to less than this share of Σ|piece| is judged against that share. */
const CANCELLED = 1e-4;

interface Measured extends Piece {
  area: Interval;
  /** How much halving could gain; 0 if it cannot. */
  gain: number;
}

function piecesBetween({ a, b }: Integrand, sites: readonly Site[]): Piece[] {
  const ends: End[] = sites.map(endAt);
  if (!sites.some(({ at }) => comparePlaces(at, a) === 0)) ends.unshift({ bounds: a.bounds });
  if (!sites.some(({ at }) => comparePlaces(at, b) === 0)) ends.push({ bounds: b.bounds });
  return ends.slice(1).map((to, i) => ({ from: ends[i], to }));
}

/**
 * Ever tighter bounds on ∫f, which must be proven finite, with `sites` those of its findings. The
 * width is judged against the integral plus `beside`, the size of whatever it will be added to.
 */
export function* quadrature(
  integrand: Integrand,
  sites: readonly Site[],
  beside = 0,
): Task<Interval> {
  const { f, a, b } = integrand;
  const centred = comparePlaces(mirrored(a), b) === 0;
  if (centred && isOddAbout(f, (part) => valueAt(part, ZERO))) return I.ZERO;

  const pace = new Pace(f);
  const areaOf = areaRule(f, sites);
  let fresh = piecesBetween(integrand, sites);
  let pieces: Measured[] = [];
  let best = I.ENTIRE;
  for (let round = 0, spent = 0; round < MAX_ROUNDS && spent < pace.budget(MAX_WORK); round++) {
    for (const piece of fresh) {
      const { area, cost } = areaOf(piece);
      const settled = isWithinNoise(area) || !halve(piece);
      pieces.push({ from: piece.from, to: piece.to, area, gain: settled ? 0 : I.width(area) });
      spent += cost;
      if (pace.spend(cost)) yield;
    }

    let [total, size, worst] = [I.ZERO, 0, 0];
    for (const { area, gain } of pieces) {
      total = I.add(total, area);
      size += I.abs(area).lo;
      if (gain > worst) worst = gain;
      if (pace.spend(0.25)) yield;
    }
    best = I.intersect(best, total);
    const width = I.width(best);
    const scale = Math.max(I.abs(best).lo + beside, CANCELLED * size);
    const enough = TARGETS.some((target) => spent >= target.work && width <= target.width * scale);
    const overflows = size > 1e290 && width === Infinity;
    if (enough || overflows || worst === 0 || width <= NOISE * size) break;
    yield I.isBounded(best) ? best : undefined;

    const measured = pieces;
    [fresh, pieces] = [[], []];
    for (const piece of measured) {
      if (piece.gain > 0 && piece.gain >= worst / 16) fresh.push(...(halve(piece) ?? [piece]));
      else pieces.push(piece);
      if (pace.spend(0.25)) yield;
    }
  }
  return best;
}
