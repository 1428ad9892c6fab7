import { figureText } from '@/lib/content/convergence/figures';
import { midpoint } from '@/lib/math/interval';
import { integers, linspace } from '@/lib/math/numbers';
import type { Figure, Layer, LegendItem, Range } from '@/lib/plot/figure';

import type { Closed } from './closed-form';
import { PROBE_KEY, probeMarks, roundUp } from './marks';
import type { Sequence, Tolerance } from './sequence';

/** Whether N(ε, x) has a bound that serves every x, has none, or exists almost nowhere. */
export type Waiting = 'bounded' | 'unbounded' | 'never';

export function waitingOf(sequence: Sequence, eps: Tolerance): Waiting {
  if (sequence.divergent) return 'never';
  return sequence.deadline(eps) ? 'bounded' : 'unbounded';
}

const LEAST_ROWS = 50;

/** N(ε, x) against x. Where there is no N, the bad sets are stacked instead, the nth at height n. */
export function thresholdFigure(
  sequence: Sequence,
  n: number,
  eps: Tolerance,
  probe: Closed,
  x: Range,
): Figure {
  const waiting = waitingOf(sequence, eps);
  const deadline = sequence.deadline(eps);
  const tolerance = midpoint(eps.bounds);
  const at = midpoint(probe.bounds);
  const here = sequence.threshold(eps, probe);
  // On [0, ∞) an unbounded N grows only as x does, and it too should leave by the top.
  const rows = sequence.end === Infinity ? x[1] / 2 : LEAST_ROWS;
  const top = roundUp(deadline ? 1.2 * Math.max(deadline.hi, n) : Math.max(rows, n));
  const y: Range = [0, 1.04 * top];
  return {
    x,
    y,
    summary: figureText.thresholdSummary[waiting],
    draw(view) {
      const layers: Layer[] = [];
      const legend: LegendItem[] = [];
      if (waiting === 'never') {
        const corners = integers(1, top).flatMap((k) => {
          const [from, to] = sequence.badSet(k, tolerance);
          return [from, k - 0.5, to, k + 0.5];
        });
        layers.push({ kind: 'rects', corners, color: 's2', opacity: 0.8 });
        legend.push({ mark: 'block', color: 's2', label: figureText.badSets });
      } else {
        const xs = linspace(...x, Math.ceil(Math.min(view.columns, view.width)));
        // N may soar within a pixel of an end of the domain, and then jump at the end itself.
        xs[0] += Number.MIN_VALUE;
        xs[xs.length - 1] *= 1 - Number.EPSILON;
        const ys = xs.map((point) => Math.min(sequence.roughThreshold(tolerance, point), 2 * top));
        layers.push(
          { kind: 'polygons', xs: [...xs, x[1], x[0]], ys: [...ys, 0, 0], color: 's1' },
          { kind: 'line', xs, ys, color: 's1', width: 1.8 },
        );
        legend.push({ mark: 'line', color: 's1', label: figureText.threshold });
      }
      layers.push({ kind: 'rule', axis: 'y', at: n, color: 'ink3', width: 1, dashed: true });
      legend.push({ mark: 'dashed', color: 'ink3', label: figureText.currentTerm });
      if (deadline) {
        layers.push({ kind: 'rule', axis: 'y', at: deadline.hi, color: 's3', width: 1.8 });
        legend.push({ mark: 'line', color: 's3', label: figureText.deadline });
      }
      const height = here && here !== 'never' ? here.lo : Infinity;
      layers.push(...probeMarks(at, Math.min(height, 2 * top), 0));
      legend.push(height > y[1] ? { ...PROBE_KEY, mark: 'dashed' } : PROBE_KEY);
      return { layers, legend, yTicks: 'integers' };
    },
  };
}
