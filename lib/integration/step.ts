import Fraction from 'fraction.js';

import { known, minus, plus, times, within, ZERO } from '@/lib/expr/arithmetic';
import { quantityOfReal } from '@/lib/expr/quantities';
import { compareReals, fromRational, type Real } from '@/lib/expr/real';
import type { Quantity } from '@/lib/math/quantity';

import { blankCells } from './cells';
import type { Partition } from './partition';
import type { DarbouxSums } from './results';

/** The step function takes each value from its `from`, which is included, up to the next. */
export const STEPS: readonly { from: Fraction | null; value: number }[] = [
  { from: null, value: 1 },
  { from: new Fraction(1, 3), value: 3 },
  { from: new Fraction(3, 4), value: 2 },
];

const JUMPS = STEPS.flatMap(({ from, value }, k) =>
  from ? [{ at: from, rise: value - STEPS[k - 1].value }] : [],
);

/** The step on which each edge stands. A doubtful comparison counts as `doubt`. */
function stepsOfEdges(partition: Partition, doubt: -1 | 1): Uint8Array {
  const steps = new Uint8Array(partition.n + 1);
  JUMPS.forEach(({ at }, k) => {
    let [before, reached] = [-1, partition.n + 1];
    while (reached - before > 1) {
      const i = (before + reached) >> 1;
      if ((partition.compare(Number(at.n), Number(at.d), i) ?? doubt) <= 0) reached = i;
      else before = i;
    }
    steps.fill(k + 1, reached);
  });
  return steps;
}

/** The largest and the least value on steps `first` to `last`, at [first][last]. */
const SPANS = STEPS.map((_, first) =>
  STEPS.map((__, last) => {
    const values = STEPS.slice(first, last + 1).map(({ value }) => value);
    return { most: Math.max(...values), least: Math.min(...values) };
  }),
);

export function stepSums(partition: Partition): DarbouxSums {
  const { n } = partition;
  const [earliest, latest] = [stepsOfEdges(partition, 1), stepsOfEdges(partition, -1)];
  const cells = blankCells(n);
  const { supLo, supHi, infLo, infHi } = cells;
  const sups = { lo: 0, hi: 0 };
  const infs = { lo: 0, hi: 0 };
  for (let i = 0; i < n; i++) {
    const possible = SPANS[earliest[i]][latest[i + 1]];
    const certain = SPANS[latest[i]][earliest[i + 1]];
    sups.hi += supHi[i] = possible.most;
    infs.lo += infLo[i] = possible.least;
    sups.lo += supLo[i] = certain.most > possible.least ? certain.most : possible.least;
    infs.hi += infHi[i] = certain.least < possible.most ? certain.least : possible.most;
  }

  const width = partition.width();
  const area = (lo: number, hi: number): Quantity =>
    quantityOfReal(times(within({ lo, hi }), width));
  return {
    n,
    upper: area(sups.lo, sups.hi),
    lower: area(infs.lo, infs.hi),
    gap: area(Math.max(0, sups.lo - infs.hi), sups.hi - infs.lo),
    cells,
    cell: (i) => ({
      from: partition.edge(i),
      to: partition.edge(i + 1),
      sup: quantityOfReal(within({ lo: supLo[i], hi: supHi[i] })),
      inf: quantityOfReal(within({ lo: infLo[i], hi: infHi[i] })),
    }),
  };
}

function positivePart(u: Real): Real {
  const sign = compareReals(u, ZERO);
  if (sign === null) return within({ lo: 0, hi: u.bounds.hi });
  return sign > 0 ? u : ZERO;
}

/** For each step, the length of its part within [a, b]. */
export function stepMeasures(a: Real, b: Real): Real[] {
  const beyond = (x: Real): Real => minus(positivePart(minus(b, x)), positivePart(minus(a, x)));
  const tails = STEPS.map(({ from }) => (from ? beyond(fromRational(from)) : minus(b, a)));
  return tails.map((tail, k) => minus(tail, tails[k + 1] ?? ZERO));
}

export function stepIntegral(a: Real, b: Real): Quantity {
  return quantityOfReal(
    stepMeasures(a, b).reduce(
      (sum, measure, k) => plus(sum, times(known(STEPS[k].value), measure)),
      ZERO,
    ),
  );
}
