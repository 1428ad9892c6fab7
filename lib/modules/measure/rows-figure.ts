import { pointLabel, rowsText } from '@/lib/content/measure/figures';
import { firstSteps } from '@/lib/math/address';
import { middleThirds, pieceLengths, stagePieces, type CantorSet } from '@/lib/math/cantor';
import { integers } from '@/lib/math/numbers';
import type { Figure, Layer, LegendItem, Range } from '@/lib/plot/figure';
import { fractionTicks } from '@/lib/plot/fraction-ticks';
import { num } from '@/lib/text/rich';

import type { Probe } from './probe';

/** About half of one middle-thirds piece of level 12. */
export const NARROWEST_WINDOW = 1e-6;
const THICKEST_BAR = 22;
const LABEL_ROOM = 20;

/** The piece of each level that a path passes through, from level 0. */
export function piecesAlong(path: string, lengths: readonly number[]): Range[] {
  const pieces: Range[] = [[0, 1]];
  for (let n = 0; n < path.length; n++) {
    const [from, to] = pieces[n];
    pieces.push(path[n] === '0' ? [from, from + lengths[n + 1]] : [to - lengths[n + 1], to]);
  }
  return pieces;
}

/** A bar whose gaps are too fine to draw is paler, the less of it the stage keeps. */
function rowLayer(ends: readonly number[], share: number, bottom: number, top: number): Layer {
  const corners: number[] = [];
  for (let i = 0; i < ends.length; i += 2) corners.push(ends[i], bottom, ends[i + 1], top);
  return { kind: 'rects', corners, color: 's1', opacity: 0.3 + 0.7 * share, minWidth: 0.5 };
}

/** Stages 0 to `level` of a Cantor set as stacked rows. Row n lies at height −n. */
export function rowsFigure(set: CantorSet, level: number, probe?: Probe): Figure {
  const lengths = pieceLengths(set, level);
  const trail = piecesAlong(probe ? firstSteps(probe.address, level) : '', lengths);
  const gapRow = probe?.address.kind === 'removed' && trail.length <= level ? trail.length : null;

  const legend: LegendItem[] = [{ mark: 'block', color: 's1', label: rowsText.kept }];
  if (probe) legend.push({ mark: 'block', color: 's2', label: rowsText.path });
  if (gapRow) legend.push({ mark: 'area', color: 's3', label: rowsText.gap });

  return {
    x: [0, 1],
    y: [-level - 0.5, 0.5],
    zoom: { minWidth: NARROWEST_WINDOW, focus: { x: probe?.point.at ?? 0, y: 0 } },
    summary: rowsText.summary(level),
    draw(view) {
      const room = probe ? Math.min(LABEL_ROOM, view.height / 4) : 0;
      const pitch = (view.height - room) / (level + 1);
      const floor = -level - 0.5 - room / pitch;
      const half = Math.min(0.3, THICKEST_BAR / 2 / pitch);
      const point = (view.x[1] - view.x[0]) / view.width;

      const layers = stagePieces(lengths, view.x, point / 2).map((ends, n, stages) => {
        const drawn = stages.indexOf(ends);
        return rowLayer(
          ends,
          (2 ** (n - drawn) * lengths[n]) / lengths[drawn],
          -n - half,
          half - n,
        );
      });

      if (gapRow) {
        const from = trail[gapRow - 1][0] + lengths[gapRow];
        const to = trail[gapRow - 1][1] - lengths[gapRow];
        const top = half - gapRow;
        layers.push(
          { kind: 'rects', corners: [from, floor, to, top], color: 's3' },
          { kind: 'rects', corners: [from, top - 2 * half, to, top], color: 's3', edge: 's3' },
        );
      }
      if (probe) {
        const corners = trail
          .slice(1)
          .flatMap(([from, to], i) => [from, -i - 1 - half, to, half - i - 1]);
        const x = probe.point.at;
        layers.push(
          { kind: 'rects', corners, color: 's2', opacity: 1, minWidth: 1.5 },
          { kind: 'segments', ends: [x, 1 - trail.length - half, x, floor], color: 's2', width: 1 },
          { kind: 'dots', xs: [x], ys: [floor], color: 's2', radius: 4.5 },
          {
            kind: 'label',
            x,
            y: floor,
            text: pointLabel(probe.point),
            color: 's2',
            side: x - view.x[0] < view.x[1] - x ? 'ne' : 'nw',
          },
        );
      }

      return {
        layers,
        legend,
        y: [floor, 0.5],
        grid: false,
        xTicks: set === middleThirds ? fractionTicks(view, 3) : 'auto',
        yTicks: integers(0, level)
          .filter((n) => pitch >= 13 || n % 2 === level % 2)
          .map((n) => ({ at: -n, label: num(n) })),
      };
    },
  };
}
