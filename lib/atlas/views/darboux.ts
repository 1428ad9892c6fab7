import { viewText } from '@/lib/content/atlas/views';
import { linspace } from '@/lib/math/numbers';
import type { Ink, Range } from '@/lib/plot/figure';

import { group, mark, type Mark } from './chart';

type Heights = readonly number[];

/** Each equal cell's sup and inf, with the gap between the two Darboux sums shaded. */
export function darbouxBars([a, b]: Range, sups: Heights, infs: Heights): Mark {
  const xs = linspace(a, b, sups.length);
  const bars = (
    level: Heights,
    lower: Heights,
    upper: Heights,
    color: Ink,
    label: string,
  ): Mark => {
    const ends = level.flatMap((y, i) => [xs[i], y, xs[i + 1], y]);
    return mark(
      [
        { kind: 'band', xs, lower, upper, color },
        { kind: 'segments', ends, color, width: 1.25 },
      ],
      { mark: 'line', color, label },
    );
  };
  // What both sums count reaches from the axis to the nearer of the two.
  const below = sups.map((y) => Math.min(y, 0));
  const above = infs.map((y) => Math.max(y, 0));
  return group(
    bars(sups, infs, sups, 's2', viewText.upperSum),
    bars(infs, below, above, 's3', viewText.lowerSum),
    mark([], { mark: 'area', color: 's2', label: viewText.gap }),
  );
}
