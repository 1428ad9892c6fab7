import { quantityOfReal } from '@/lib/expr/quantities';
import { exact, type Quantity } from '@/lib/math/quantity';

import { blankCells } from './cells';
import { Partition } from './partition';
import type { DarbouxSums, Place } from './results';
import { stepIntegral, stepSums } from './step';
import { thomaeSums } from './thomae';

export type BuiltIn = 'dirichlet' | 'thomae' | 'step';

/** Every cell holds both rationals and irrationals. */
function dirichletSums(partition: Partition): DarbouxSums {
  const cells = blankCells(partition.n);
  cells.supLo.fill(1);
  cells.supHi.fill(1);
  const length = quantityOfReal(partition.length);
  return {
    n: partition.n,
    upper: length,
    lower: exact(0),
    gap: length,
    cells,
    cell: (i) => ({
      from: partition.edge(i),
      to: partition.edge(i + 1),
      sup: exact(1),
      inf: exact(0),
    }),
  };
}

const SUMS = { dirichlet: dirichletSums, thomae: thomaeSums, step: stepSums };

/** The Darboux sums on n equal closed cells of [a, b], where a < b. */
export function builtInSums(fn: BuiltIn, a: Place, b: Place, n: number): DarbouxSums {
  return SUMS[fn](new Partition(a, b, n));
}

/** The Lebesgue integral. Dirichlet's and Thomae's functions are 0 outside the null set ℚ. */
export function builtInIntegral(fn: BuiltIn, a: Place, b: Place): Quantity {
  return fn === 'step' ? stepIntegral(a, b) : exact(0);
}
