import { useCallback, useMemo, useState } from 'react';

import { useTask } from '@/components/module/use-task';
import { cellAt, darbouxFigure, unposedFigure } from '@/lib/darboux/figure';
import { judge, type Judgement, type Problem, sumsOf, type Unposed } from '@/lib/darboux/problem';
import type { DarbouxSums, SampledSums } from '@/lib/integration/results';
import { missedCell, sampledSums } from '@/lib/integration/sampled';
import type { Figure } from '@/lib/plot/figure';

export interface Darboux {
  problem: Problem | Unposed;
  /** Samples to a cell. */
  m: number;
  judgement: Judgement | null;
  sums: DarbouxSums | null;
  sampled: SampledSums | null;
  missed: number | null;
  /** The index of the cell under inspection. */
  chosen: number | null;
  choose(cell: number | null): void;
  figure: Figure;
  onTap(point: { x: number }): void;
}

/** Everything that is shown of one function's Darboux sums, each part as soon as it is proven. */
export function useDarboux(problem: Problem | Unposed, n: number, m = 50): Darboux {
  const posed = problem.fn && problem;
  const judgement = useTask(useCallback(() => posed && judge(posed), [posed])).value;
  const { value: sums, done: settled } = useTask(
    useCallback(() => posed && sumsOf(posed, n), [posed, n]),
  );
  const proven = settled ? sums : null;
  const sampled = useTask(
    useCallback(
      () =>
        proven && posed?.fn === 'expr'
          ? sampledSums(posed.integrand, proven.n, m, proven.cells)
          : null,
      [proven, posed, m],
    ),
  ).value;
  const missed = useMemo(() => sampled && sums && missedCell(sampled, sums), [sampled, sums]);

  // A share of the interval, so that the choice stays at its place when n changes.
  const [share, setShare] = useState<number | null>(null);
  const chosen = share === null ? null : cellAt([0, 1], n, share);
  const choose = (cell: number | null): void => setShare(cell === null ? null : (cell + 0.5) / n);
  const figure = useMemo(
    () => (posed ? darbouxFigure(posed, sums, { chosen, missed }) : unposedFigure),
    [posed, sums, chosen, missed],
  );
  const onTap = ({ x }: { x: number }): void => choose(posed && cellAt(posed.x, n, x));
  return { problem, m, judgement, sums, sampled, missed, chosen, choose, figure, onTap };
}
