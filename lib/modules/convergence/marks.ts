import { figureText } from '@/lib/content/convergence/figures';
import { cornersOver } from '@/lib/math/ends';
import type { Layer, LegendItem, Range } from '@/lib/plot/figure';

const ROUND_STEPS = [1, 2, 5, 10];

/** The least of 1, 2, 5, 10, 20… that reaches `size`. An axis that moves in jumps shows growth. */
export function roundUp(size: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(size, 1)));
  return unit * (ROUND_STEPS.find((step) => step * unit >= size) ?? 10);
}

/** A bar along the line y = `level` over each piece, wide enough to see however short it is. */
export function axisBars(pieces: readonly Range[], level: number, y: Range, opacity = 1): Layer {
  const half = 0.014 * (y[1] - y[0]);
  const corners = cornersOver(pieces.flat(), level - half, level + half);
  return { kind: 'rects', corners, minWidth: 3, color: 's2', opacity };
}

/** The point (x, value), tied to the level below or above it. */
export function probeMarks(x: number, value: number, level: number): Layer[] {
  return [
    { kind: 'segments', ends: [x, level, x, value], color: 's4', width: 1, dashed: true },
    { kind: 'dots', xs: [x], ys: [value], radius: 4.5, color: 's4' },
  ];
}

export const PROBE_KEY: LegendItem = { mark: 'dot', color: 's4', label: figureText.probe };

export function termLegend(n: number, probed: boolean): LegendItem[] {
  return [
    { mark: 'line', color: 's1', label: figureText.term(n) },
    { mark: 'dashed', color: 's2', label: figureText.limit },
    { mark: 'area', color: 's3', label: figureText.band },
    { mark: 'block', color: 's2', label: figureText.badSet },
    ...(probed ? [PROBE_KEY] : []),
  ];
}
