import { viewText } from '@/lib/content/atlas/views';
import { doublingUpTo } from '@/lib/math/numbers';

import { group, type Mark } from './chart';
import type { Stroke } from './shapes';

/** Term n of a sequence of functions, over faint earlier terms at about n/2, n/4 and n/8. */
export function terms(n: number, draw: (k: number, stroke: Stroke) => Mark): Mark {
  const earlier = doublingUpTo(n).slice(0, -1);
  return group(
    ...earlier.map((k, i) =>
      draw(k, { color: 'outline', width: 0.75, label: i ? undefined : viewText.earlierTerms }),
    ),
    draw(n, { label: viewText.term }),
  );
}
