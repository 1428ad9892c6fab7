import { useCallback, useMemo } from 'react';

import { useTask } from '@/components/module/use-task';
import { unposedFigure } from '@/lib/darboux/figure';
import type { WorkbenchParams } from '@/lib/modules/workbench/params';
import {
  type Probe,
  probeOf,
  quickRow,
  type QuotientRow,
  quotientRows,
} from '@/lib/modules/workbench/quotients';
import { secantFigure } from '@/lib/modules/workbench/secant-figure';
import type { Figure } from '@/lib/plot/figure';

export interface Quotients {
  probe: Probe | null;
  rows: QuotientRow[] | null;
  figure: Figure;
}

export function useQuotients({ tool, expr, x0, fx0, hList, row }: WorkbenchParams): Quotients {
  const probe = useMemo(
    () => (tool === 'diffquot' ? probeOf(expr, x0, fx0) : null),
    [tool, expr, x0, fx0],
  );
  const rows = useTask(
    useCallback(() => probe && quotientRows(probe, hList), [probe, hList]),
  ).value;
  const chosen = rows?.[row - 1];
  const figure = useMemo(
    () => (probe ? secantFigure(probe, chosen ?? quickRow(probe, hList[row - 1])) : unposedFigure),
    [probe, chosen, hList, row],
  );
  return { probe, rows, figure };
}
