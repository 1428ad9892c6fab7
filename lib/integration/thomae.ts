import Fraction from 'fraction.js';

import { times } from '@/lib/expr/arithmetic';
import { quantityOfReal } from '@/lib/expr/quantities';
import { fromRational, rationalOf, type Real } from '@/lib/expr/real';
import { fromFraction } from '@/lib/math/interval';
import { closedForm, enclosed, exact, type Quantity } from '@/lib/math/quantity';
import { fromDouble } from '@/lib/math/rational';
import { guessSimplest, type Mediant, simplestBetween } from '@/lib/math/simplest';
import { tex } from '@/lib/text/rich';

import { areaOf, blankCells } from './cells';
import type { Partition } from './partition';
import type { DarbouxSums } from './results';

/** Sums with a longer denominator are shown as their formula, which is as exact and far quicker. */
const LONGEST_DENOMINATOR = 10n ** 40n;
/** 1/q in doubles, times these, is below and above the true 1/q. */
const BELOW = 1 - 2 ** -51;
const ABOVE = 1 + 2 ** -51;

/** The simplest fraction that may lie in a cell, and the simplest that is proven to. */
interface Simplest {
  possible: Fraction;
  certain: Fraction | null;
}

function fractionsAround(edge: Real): [Fraction, Fraction] {
  const q = rationalOf(edge);
  return q ? [q, q] : [fromDouble(edge.bounds.lo), fromDouble(edge.bounds.hi)];
}

function descend(partition: Partition, i: number): Simplest {
  const [outerFrom, from] = fractionsAround(partition.edge(i));
  const [to, outerTo] = fractionsAround(partition.edge(i + 1));
  const possible = simplestBetween(outerFrom, outerTo);
  if (from.lte(possible) && possible.lte(to)) return { possible, certain: possible };
  return { possible, certain: from.lte(to) ? simplestBetween(from, to) : null };
}

/** Σ 1/q, or null once its denominator grows long. */
function sumOfReciprocals(denominators: Float64Array): Fraction | null {
  const counts = new Map<number, number>();
  for (let i = 0; i < denominators.length && counts.size <= 128; i++) {
    counts.set(denominators[i], (counts.get(denominators[i]) ?? 0) + 1);
  }
  if (counts.size > 128) return null;
  let sum = new Fraction(0);
  for (const [q, count] of counts) {
    if (!Number.isSafeInteger(q) || sum.d > LONGEST_DENOMINATOR) return null;
    sum = sum.add(count, q);
  }
  return sum;
}

/** The sup on a cell is 1/q for the least denominator q in it, and the inf is 0. */
export function thomaeSums(partition: Partition): DarbouxSums {
  const { n, slack } = partition;
  const xs = partition.doubles();
  const cells = blankCells(n);
  const denominators = new Float64Array(n);
  const guess: Mediant = { p: 0, q: 1, below: 0, above: 0 };
  let decided = true;

  for (let i = 0; i < n; i++) {
    const lo = xs[i] - slack;
    const hi = xs[i + 1] + slack;
    // A mediant is the simplest fraction of any cell that holds it and neither neighbour.
    if (guessSimplest(lo, hi, guess) && guess.below < lo && hi < guess.above) {
      const { p, q } = guess;
      const x = p / q;
      const afterStart = x > xs[i] + slack || (partition.compare(p, q, i) ?? -1) >= 0;
      const beforeEnd = x < xs[i + 1] - slack || (partition.compare(p, q, i + 1) ?? 1) <= 0;
      if (afterStart && beforeEnd) {
        denominators[i] = q;
        cells.supLo[i] = (1 / q) * BELOW;
        cells.supHi[i] = (1 / q) * ABOVE;
        continue;
      }
    }
    const { possible, certain } = descend(partition, i);
    decided &&= certain?.d === possible.d;
    denominators[i] = Number(possible.d);
    cells.supLo[i] = certain ? fromFraction(new Fraction(1n, certain.d)).lo : 0;
    cells.supHi[i] = fromFraction(new Fraction(1n, possible.d)).hi;
  }

  const upperSum = (): Quantity => {
    const area = areaOf(cells.supLo, cells.supHi, partition);
    if (!decided) return enclosed(area);
    const heights = sumOfReciprocals(denominators);
    const sum = heights && quantityOfReal(times(fromRational(heights), partition.width()));
    if (sum?.kind === 'exact') return sum;
    return closedForm(tex(String.raw`\sum\Delta x/q_i`), area);
  };
  const upper = upperSum();

  return {
    n,
    upper,
    lower: exact(0),
    gap: upper,
    cells,
    cell(i) {
      const { possible, certain } = descend(partition, i);
      const cell = { from: partition.edge(i), to: partition.edge(i + 1), inf: exact(0) };
      return certain?.d === possible.d
        ? { ...cell, sup: exact(new Fraction(1n, certain.d)), attainedAt: certain }
        : { ...cell, sup: enclosed({ lo: cells.supLo[i], hi: cells.supHi[i] }) };
    },
  };
}
