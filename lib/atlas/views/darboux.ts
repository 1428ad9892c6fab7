import { viewText } from '@/lib/content/atlas/views';
import { linspace } from '@/lib/math/numbers';
import type { Ink, Range } from '@/lib/plot/figure';

import { group, mark, type Mark } from './chart';

/** The upper and lower Darboux rectangles of equal cells, from each cell's sup and inf. */
export function darbouxBars([a, b]: Range, sups: readonly number[], infs: readonly number[]): Mark {
  const xs = linspace(a, b, sups.length);
  const bars = (
    lower: readonly number[],
    upper: readonly number[],
    color: Ink,
    label: string,
  ): Mark =>
    mark(
      [
        { kind: 'band', xs, lower, upper, color },
        {
          kind: 'segments',
          ends: upper.flatMap((y, i) => [xs[i], y, xs[i + 1], y]),
          color,
          width: 1.25,
        },
      ],
      { mark: 'line', color, label },
    );
  return group(
    bars(infs, sups, 's2', viewText.upperSum),
    bars(
      infs.map(() => 0),
      infs,
      's3',
      viewText.lowerSum,
    ),
  );
}
