import { cornersOver } from '@/lib/math/ends';
import type { Figure, Layer } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

import { chart, mark, type Mark, type Style } from './chart';

interface Row extends Style {
  /** Written beside the row. */
  name: Copy;
  /** The left and right end of each interval. A point is an interval whose ends are equal. */
  ends: readonly number[];
  /** Marks the ends as excluded, which suits a few long intervals. */
  open?: boolean;
}

/** In points. */
export const THICKNESS = { closed: 18, open: 4 };

function bars({ ends, open, color = 's1', label }: Row, y: number): Mark {
  return mark(
    (view) => {
      const point = (view.y[1] - view.y[0]) / view.height;
      const half = Math.min(0.3, (THICKNESS[open ? 'open' : 'closed'] * point) / 2);
      const corners = cornersOver(ends, y - half, y + half);
      const layers: Layer[] = [{ kind: 'rects', corners, color, opacity: 1, minWidth: 1 }];
      if (open)
        layers.push({
          kind: 'dots',
          xs: ends,
          ys: ends.map(() => y),
          color,
          hollow: true,
          radius: 3.25,
        });
      return layers;
    },
    { mark: 'block', color, label },
  );
}

/** Subsets of the line, one a row. Row i lies at height −i, for any marks drawn over them. */
export function intervalRows(
  frame: Pick<Figure, 'x' | 'zoom' | 'summary'>,
  rows: readonly Row[],
  ...marks: Mark[]
): Figure {
  const yTicks = rows.map(({ name }, i) => ({ at: -i, label: name }));
  return chart(
    { ...frame, y: [0.5 - rows.length, 0.5], yTicks, grid: false, flat: true },
    ...rows.map((row, i) => bars(row, -i)),
    ...marks,
  );
}
