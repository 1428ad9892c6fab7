import { useCallback, useMemo } from 'react';

import type { ModuleState } from '@/components/module/use-module';
import { useTask } from '@/components/module/use-task';
import { unposedFigure } from '@/lib/darboux/figure';
import type { Integrand } from '@/lib/integration/integrand';
import type { Volume, VolumeMethod } from '@/lib/integration/results';
import { volumeOf } from '@/lib/integration/volume';
import { inStages } from '@/lib/math/task';
import type { workbenchParams, WorkbenchParams } from '@/lib/modules/workbench/params';
import {
  type Probe,
  probeOf,
  quickRow,
  type QuotientRow,
  quotientRows,
} from '@/lib/modules/workbench/quotients';
import { secantFigure } from '@/lib/modules/workbench/secant-figure';
import { drawnSlices, solidFigure } from '@/lib/modules/workbench/solid-figure';
import {
  type ConvergenceRow,
  convergenceTable,
  type MidpointVolume,
  midpointVolume,
} from '@/lib/modules/workbench/volumes';
import type { Figure } from '@/lib/plot/figure';

export type Workbench = ModuleState<typeof workbenchParams.fields>;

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

export interface Solid {
  proven: Volume | null;
  midpoint: MidpointVolume | null;
  table: ConvergenceRow[] | null;
  figure: Figure;
}

/** Only the midpoint sum and the drawing depend on n, so dragging it never restarts the proof. */
export function useSolid(integrand: Integrand | null, method: VolumeMethod, n: number): Solid {
  const proven = useTask(
    useCallback(() => integrand && volumeOf(integrand, method), [integrand, method]),
  ).value;
  const table = useTask(
    useCallback(() => integrand && convergenceTable(integrand, method), [integrand, method]),
  ).value;
  const midpoint = useTask<MidpointVolume>(
    useCallback(() => integrand && midpointVolume(integrand, method, n), [integrand, method, n]),
  ).value;
  const count = drawnSlices(method, n);
  const thinned = count < n;
  const figure = useTask(
    useCallback(
      () =>
        integrand && inStages((attempt) => solidFigure(integrand, method, count, thinned, attempt)),
      [integrand, method, count, thinned],
    ),
  ).value;
  return { proven, midpoint, table, figure: figure ?? unposedFigure };
}
