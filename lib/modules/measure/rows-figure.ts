import { pointLabel, rowsText } from '@/lib/content/measure/figures';
import { firstSteps } from '@/lib/math/address';
import {
  middleThirds,
  pieceLengths,
  piecesAlong,
  stagePieces,
  type CantorSet,
} from '@/lib/math/cantor';
import { integers } from '@/lib/math/numbers';
import type { Figure, Layer, LegendItem, View } from '@/lib/plot/figure';
import { fractionTicks } from '@/lib/plot/fraction-ticks';
import { num } from '@/lib/text/rich';

import type { Probe } from './probe';

/** About half of one middle-thirds piece of level 12. */
export const NARROWEST_WINDOW = 1e-6;
const THICKEST_BAR = 22;
const THINNEST_BAR = 0.5;
/** A fat set's gaps shrink far faster than its pieces, which would otherwise look unbroken. */
const HAIRLINE = 1;
const LABEL_ROOM = 20;

/** One layer of bars for each stage, parted by gaps of at least `hairline` points. */
function rowLayers(
  lengths: readonly number[],
  half: number,
  hairline: number,
  view: View,
): Layer[] {
  const point = (view.x[1] - view.x[0]) / view.width;
  return stagePieces(lengths, view.x, (THINNEST_BAR + 4 * hairline) * point).map(
    (ends, n, stages) => {
      const corners: number[] = [];
      for (let i = 0; i < ends.length; i += 2) {
        const limit = (ends[i + 2] ?? Infinity) - hairline * point;
        corners.push(ends[i], -n - half, Math.min(ends[i + 1], limit), half - n);
      }
      // Bars that stand for finer pieces are paler, the less of them the stage keeps.
      const drawn = stages.indexOf(ends);
      const share = (2 ** (n - drawn) * lengths[n]) / lengths[drawn];
      return {
        kind: 'rects',
        corners,
        color: 's1',
        opacity: 0.3 + 0.7 * share,
        minWidth: THINNEST_BAR,
      };
    },
  );
}

/** Stages 0 to `level` of a Cantor set as stacked rows. Row n lies at height −n. */
export function rowsFigure(set: CantorSet, level: number, probe?: Probe): Figure {
  const thin = set === middleThirds;
  const lengths = pieceLengths(set, level);
  const trail = piecesAlong(probe ? firstSteps(probe.address, level) : '', lengths);
  const gapRow = probe?.address.kind === 'removed' && trail.length <= level ? trail.length : null;

  const legend: LegendItem[] = [{ mark: 'block', color: 's1', label: rowsText.kept }];
  if (!thin) legend.push({ mark: 'none', color: 'ink3', label: rowsText.widened });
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
      const layers = rowLayers(lengths, half, thin ? 0 : HAIRLINE, view);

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
        xTicks: thin ? fractionTicks(view, 3) : 'auto',
        yTicks: integers(0, level)
          .filter((n) => pitch >= 13 || n % 2 === level % 2)
          .map((n) => ({ at: -n, label: num(n) })),
      };
    },
  };
}
