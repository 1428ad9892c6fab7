import { figureText } from '@/lib/content/convergence/figures';
import { midpoint } from '@/lib/math/interval';
import { integers, linspace } from '@/lib/math/numbers';
import type { Figure, Layer, Range } from '@/lib/plot/figure';

import { compare, ratio, type Closed } from './closed-form';
import { axisBars, probeMarks, roundUp, termLegend } from './marks';
import type { Block, Sequence, Shape, Tolerance } from './sequence';

/** One term of a sequence whose limit is 0, except perhaps at x = 1. */
interface Still {
  n: number;
  eps: number;
  x: Range;
  /** The least and the greatest height to show. */
  heights: Range;
  shape: Shape;
  earlier: readonly Shape[];
  badSet: readonly Range[];
  limitAtOne?: 0 | 1;
  probe?: { x: number; value: number; limit: number } | null;
}

/** The graph over [from, to], with a block's sides drawn in. */
function outline(shape: Shape, [from, to]: Range, cells: number): { xs: number[]; ys: number[] } {
  if (shape.kind === 'block') {
    const [left, right] = shape.base;
    return { xs: [left, left, right, right], ys: [0, shape.height, shape.height, 0] };
  }
  const xs = Array.from(linspace(from, to, cells));
  for (const corner of shape.corners ?? []) {
    if (from < corner && corner < to)
      xs.splice(Math.ceil(((corner - from) / (to - from)) * cells), 0, corner);
  }
  return { xs, ys: xs.map(shape.at) };
}

/** Ends that would overlap on screen go without their dots. */
const LEAST_DOTTED_WIDTH = 12;

function blockLayers(
  { base, height, closed }: Block,
  domain: Range,
  pointsPerUnit: number,
): Layer[] {
  const [left, right] = base;
  const ends = [domain[0], 0, left, 0, left, height, right, height, right, 0, domain[1], 0];
  const layers: Layer[] = [
    { kind: 'rects', corners: [left, 0, right, height], minWidth: 1, color: 's1', edge: 's1' },
    { kind: 'segments', ends, color: 's1', width: 2.2 },
  ];
  if ((right - left) * pointsPerUnit < LEAST_DOTTED_WIDTH) return layers;
  const dots = { kind: 'dots', xs: base, radius: 3, color: 's1' } as const;
  return [...layers, { ...dots, ys: [height, height], hollow: !closed }];
}

const FAINT = { color: 's1', opacity: 0.3 } as const;

export function stillFigure(still: Still): Figure {
  const { n, eps, x, heights, shape, earlier, badSet, limitAtOne, probe } = still;
  const margin = 0.05 * (heights[1] - heights[0]);
  const y: Range = [heights[0] - margin, heights[1] + margin];
  return {
    x,
    y,
    zoom: { minWidth: 1e-4 * (x[1] - x[0]) },
    summary: figureText.termSummary(n),
    draw(view) {
      const [from, to] = view.x;
      const cells = Math.ceil(Math.min(view.columns, view.width));
      const layers: Layer[] = [{ kind: 'rects', corners: [x[0], -eps, x[1], eps], color: 's3' }];
      for (const term of earlier) {
        const points = outline(term, view.x, Math.ceil(cells / 4));
        layers.push({ kind: 'line', ...points, ...FAINT, width: 1 });
      }
      if (shape.kind === 'block') layers.push(...blockLayers(shape, x, view.width / (to - from)));
      else {
        for (const piece of badSet) {
          const [left, right] = [Math.max(piece[0], from), Math.min(piece[1], to)];
          if (left >= right) continue;
          const { xs, ys } = outline(
            shape,
            [left, right],
            Math.ceil((cells * (right - left)) / (to - from)),
          );
          layers.push({
            kind: 'polygons',
            xs: [...xs, right, left],
            ys: [...ys, 0, 0],
            color: 's1',
          });
        }
        layers.push({ kind: 'line', ...outline(shape, view.x, cells), color: 's1', width: 2.2 });
      }
      layers.push(
        { kind: 'segments', ends: [x[0], 0, x[1], 0], color: 's2', width: 1.8, dashed: true },
        axisBars(badSet, 0, y),
      );
      if (limitAtOne) {
        const dot = { kind: 'dots', xs: [1], radius: 3.4, color: 's2' } as const;
        layers.push({ ...dot, ys: [0], hollow: true }, { ...dot, ys: [1] });
      }
      if (probe) layers.push(...probeMarks(probe.x, probe.value, probe.limit));
      const legend = termLegend(n, Boolean(probe));
      if (earlier.length > 0) legend.push({ mark: 'line', ...FAINT, label: figureText.earlier });
      return { layers, legend };
    },
  };
}

const LANDMARKS = [1, 2, 3, 5, 8, 13, 21, 34, 55, 89, 144];
const TRAIL = 5;

/** The terms just before the nth. */
export const trailOf = (n: number): number[] => integers(Math.max(1, n - TRAIL), n - 1);

/** Some terms before the nth, spread out by ratio. */
const landmarksBefore = (n: number): number[] => LANDMARKS.filter((k) => k < n).slice(-TRAIL);

/** f_n with its limit, the ε-band and the bad set. */
export function termFigure(sequence: Sequence, n: number, eps: Tolerance, probe?: Closed): Figure {
  const { limitAtOne } = sequence;
  const shape = sequence.shape(n);
  const block = shape.kind === 'block' ? shape : null;
  const x = probe ? midpoint(probe.bounds) : 0;
  const value = probe && sequence.valueAt(n, probe);
  const tolerance = midpoint(eps.bounds);
  return stillFigure({
    n,
    eps: tolerance,
    x: [0, Math.min(sequence.end, 1.15 * roundUp(Math.max(10, n, x)))],
    heights: [sequence.floor, roundUp(block?.height ?? 1)],
    shape,
    // The closed blocks are the ones that travel.
    earlier: (block?.closed ? trailOf(n) : landmarksBefore(n)).map(sequence.shape),
    badSet: sequence.badMeasure(n, eps).bounds.hi > 0 ? [sequence.badSet(n, tolerance)] : [],
    limitAtOne,
    probe: value && {
      x,
      value: midpoint(value.bounds),
      limit: compare(probe, ratio(1)) === 0 ? limitAtOne : 0,
    },
  });
}
