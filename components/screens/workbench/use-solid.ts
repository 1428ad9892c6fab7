import { useCallback } from 'react';

import { useTask } from '@/components/module/use-task';
import { unposedFigure } from '@/lib/darboux/figure';
import type { Integrand } from '@/lib/integration/integrand';
import type { Volume, VolumeMethod } from '@/lib/integration/results';
import { volumeOf } from '@/lib/integration/volume';
import { inStages } from '@/lib/math/task';
import { drawnSlices, solidFigure } from '@/lib/modules/workbench/solid-figure';
import {
  type ConvergenceRow,
  convergenceTable,
  type MidpointVolume,
  midpointVolume,
} from '@/lib/modules/workbench/volumes';
import type { Figure } from '@/lib/plot/figure';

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
