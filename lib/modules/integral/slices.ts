import Fraction from 'fraction.js';

import { STEP_SPANS } from '@/lib/darboux/curve';
import type { Problem } from '@/lib/darboux/problem';
import { minus, plus, times, within, ZERO } from '@/lib/expr/arithmetic';
import { quantityOfReal } from '@/lib/expr/quantities';
import { fromRational, type Real } from '@/lib/expr/real';
import { darbouxSums } from '@/lib/integration/darboux';
import { stepMeasures } from '@/lib/integration/step';
import { fromFraction } from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import type { Quantity } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';
import { inStages, quietly, type Task } from '@/lib/math/task';
import { graphOf } from '@/lib/plot/graph';

import { preimagesOf } from './preimages';

/** The set where from ≤ f < to. The lowest slice has no floor, and the highest no ceiling. */
export interface Slice {
  from: Fraction | null;
  to: Fraction | null;
  /** The height that it has in the Lebesgue sum. */
  level: Fraction;
  measure: Real;
  set:
    | { kind: 'stretches'; ends: number[] }
    /** The fractions of [a, b] whose reduced denominators lie in a range, which may be empty. */
    | { kind: 'fractions'; least: number; most: number }
    | { kind: 'rationals' | 'irrationals' | 'all-but-finitely-many' };
}

export interface Slicing {
  slices: Slice[];
  /** Σ level × measure; null where f is not proven bounded, since the slices then miss some of it. */
  sum: Quantity | null;
}

type Band = Pick<Slice, 'from' | 'to' | 'level'>;

const holds = ({ from, to }: Band, value: number): boolean => !from?.gt(value) && !to?.lte(value);

function bandsOf(bottom: Fraction, top: Fraction, count: number): Band[] {
  const level = (k: number): Fraction => top.sub(bottom).mul(k).div(count).add(bottom);
  return integers(0, count - 1).map((k) => ({
    from: k === 0 ? null : level(k),
    to: k === count - 1 ? null : level(k + 1),
    level: level(k),
  }));
}

const floorOfInverse = ({ n, d }: Fraction): number => Number(d / n);

function builtInSlices({ fn, a, b, x }: Problem, count: number): Slice[] {
  const length = minus(b, a);
  return bandsOf(new Fraction(0), new Fraction(fn === 'step' ? 4 : 1), count).map((band): Slice => {
    if (fn === 'step') {
      const measures = stepMeasures(a, b).filter((_, k) => holds(band, STEP_SPANS[k].value));
      const spans = STEP_SPANS.filter(
        ({ from, to, value }) => holds(band, value) && from <= x[1] && to > x[0],
      );
      const ends = spans.flatMap(({ from, to }) => [Math.max(from, x[0]), Math.min(to, x[1])]);
      return {
        ...band,
        measure: measures.reduce((sum, part) => plus(sum, part), ZERO),
        set: { kind: 'stretches', ends },
      };
    }
    if (!band.from)
      return {
        ...band,
        measure: length,
        set: { kind: fn === 'thomae' ? 'all-but-finitely-many' : 'irrationals' },
      };
    if (fn === 'dirichlet')
      return {
        ...band,
        measure: ZERO,
        set: band.to ? { kind: 'stretches', ends: [] } : { kind: 'rationals' },
      };
    // from ≤ 1/q < to exactly when ⌊1/to⌋ < q ≤ ⌊1/from⌋.
    const least = band.to ? floorOfInverse(band.to) + 1 : 1;
    return {
      ...band,
      measure: ZERO,
      set: { kind: 'fractions', least, most: floorOfInverse(band.from) },
    };
  });
}

/** Round numbers around [least, most], ignoring an excess that is only slack in the bounds. */
function roundRange(least: number, most: number): [Fraction, Fraction] {
  const spread = most / 2 - least / 2;
  const size = spread > 1e-6 * Math.abs(most) ? spread : Math.abs(most) || 1;
  const unit = Number(`1e${Math.max(-300, Math.floor(Math.log10(size)))}`);
  const bottom = Math.floor(least / unit + 1e-3);
  const top = Math.max(bottom + 1, Math.ceil(most / unit - 1e-3));
  return [fromDecimal(unit).mul(bottom), fromDecimal(unit).mul(top)];
}

const lebesgueSum = (slices: Slice[]): Quantity =>
  quantityOfReal(
    slices.reduce(
      (sum, { level, measure }) => plus(sum, times(fromRational(level), measure)),
      ZERO,
    ),
  );

/** Lebesgue's way: cuts the y-axis into equal slices and measures the preimage of each. */
export function* slicingOf(problem: Problem, count: number): Task<Slicing> {
  if (problem.fn !== 'expr') {
    const slices = builtInSlices(problem, count);
    return { slices, sum: lebesgueSum(slices) };
  }
  const { integrand, x } = problem;
  const { cells } = yield* quietly(darbouxSums(integrand, 1));
  const bounded = cells && Number.isFinite(cells.infLo[0]) && Number.isFinite(cells.supHi[0]);
  const [least, most] = bounded
    ? [cells.infLo[0], cells.supHi[0]]
    : yield* quietly(
        inStages((attempt) => graphOf(integrand.f, { x, columns: 200, moving: true, attempt }).y),
      );
  const bands = bandsOf(...roundRange(least, most), count);
  const preimages = yield* preimagesOf(
    integrand,
    bands.slice(1).map(({ level }) => fromFraction(level)),
  );
  const slices = bands.map((band, k): Slice => ({
    ...band,
    measure: within(preimages[k].measure),
    set: { kind: 'stretches', ends: preimages[k].stretches },
  }));
  return { slices, sum: bounded ? lebesgueSum(slices) : null };
}
