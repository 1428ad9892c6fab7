import { enclose } from '@/lib/expr/enclose';
import type { Integrand } from '@/lib/integration/integrand';
import { Pace } from '@/lib/integration/pace';
import type { Interval } from '@/lib/math/interval';
import { addDown, addUp } from '@/lib/math/rounding';

interface Preimage {
  measure: { lo: number; hi: number };
  /** Stretches proven to lie in it, apart from a null set: from and to of each. */
  stretches: number[];
}

const MAX_VISITS = 6000;
const MAX_DEPTH = 32;

/**
 * The sets on which f lies between neighbouring `cuts`, the lower included, and beyond the first
 * and the last. A cell whose bounds fall between two cuts counts in full; one that stays doubtful
 * counts towards the upper bound of every set that it might meet.
 */
export function* preimagesOf(
  integrand: Integrand,
  cuts: readonly Interval[],
): Generator<undefined, Preimage[], void> {
  const { f, a, b } = integrand;
  const holesAreNull = (yield* integrand.findings()).verdict.kind === 'integrable';
  const pace = new Pace(f);
  const sets: Preimage[] = [...cuts, null].map(() => ({
    measure: { lo: 0, hi: 0 },
    stretches: [],
  }));
  let cells: Interval[] = [{ lo: a.bounds.lo, hi: b.bounds.hi }];
  for (let depth = 0, visited = 0; cells.length > 0; depth++) {
    visited += cells.length;
    const final = depth === MAX_DEPTH || visited + 2 * cells.length > MAX_VISITS;
    const halves: Interval[] = [];
    for (const cell of cells) {
      if (pace.spend(1)) yield;
      const range = enclose(f, cell);
      if (range.defined === 'nowhere') continue;
      const lowest = cuts.filter((cut) => cut.hi <= range.lo).length;
      const highest = cuts.filter((cut) => cut.lo <= range.hi).length;
      const settled = lowest === highest && (holesAreNull || range.defined === 'everywhere');
      if (!settled && !final) {
        const middle = (cell.lo + cell.hi) / 2;
        halves.push({ lo: cell.lo, hi: middle }, { lo: middle, hi: cell.hi });
        continue;
      }
      for (const { measure } of sets.slice(lowest, highest + 1)) {
        measure.hi = addUp(measure.hi, addUp(cell.hi, -cell.lo));
      }
      if (!settled) continue;
      const { measure, stretches } = sets[lowest];
      const inside = addDown(Math.min(cell.hi, b.bounds.lo), -Math.max(cell.lo, a.bounds.hi));
      measure.lo = addDown(measure.lo, Math.max(0, inside));
      stretches.push(cell.lo, cell.hi);
    }
    cells = halves;
  }
  return sets;
}
