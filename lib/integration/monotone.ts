import { slope } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';

import { Pace } from './pace';
import type { Partition } from './partition';

/** The cells first ≤ i < end. */
interface Run {
  first: number;
  end: number;
  /** f is proven defined, continuous and monotone on them. */
  monotone: boolean;
}

/** All cells in order, as runs. A doubtful run is halved while it has more than `shortest` cells. */
export function* monotoneRuns(
  f: Expr,
  partition: Partition,
  shortest = 1,
): Generator<undefined, Run[], void> {
  const pace = new Pace(f);
  const runs: Run[] = [];
  const open = [[0, partition.n]];
  for (let run = open.pop(); run; run = open.pop()) {
    const [first, end] = run;
    const rate = slope(f, I.hull(partition.bounds(first), partition.bounds(end)));
    if (pace.spend(4)) yield;
    const monotone = rate.lo >= 0 || rate.hi <= 0;
    const middle = (first + end) >> 1;
    if (monotone || end - first <= shortest) runs.push({ first, end, monotone });
    else open.push([middle, end], [first, middle]);
  }
  return runs;
}
