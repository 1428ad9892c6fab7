import { useCallback, type ReactNode } from 'react';

import { useTask } from '@/components/module/use-task';
import { Plot } from '@/components/plot/plot';
import type { ConvergenceParams } from '@/lib/modules/convergence/params';
import { trendFigure, trendOf } from '@/lib/modules/convergence/trend';
import type { TypedSequence } from '@/lib/modules/convergence/typed';

interface Props extends Pick<ConvergenceParams, 'n' | 'p' | 'eps'> {
  sequence: TypedSequence;
}

/** How a typed sequence's distances from its limit change with n. */
export function TrendPlot({ sequence, n, p, eps }: Props): ReactNode {
  const trend = useTask(useCallback(() => trendOf(sequence, p, eps), [sequence, p, eps]));
  return <Plot figure={trendFigure(trend.value ?? [], n)} testID="trend-plot" />;
}
