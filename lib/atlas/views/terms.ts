import { viewText } from '@/lib/content/atlas/views';

import { group, type Mark } from './chart';
import type { Stroke } from './shapes';

/** Term n of a sequence of functions, over faint earlier terms at about n/2, n/4 and n/8. */
export function terms(n: number, draw: (k: number, stroke: Stroke) => Mark): Mark {
  const earlier = [...new Set([8, 4, 2].map((part) => Math.ceil(n / part)))].filter((k) => k < n);
  return group(
    ...earlier.map((k, i) =>
      draw(k, { color: 'outline', width: 0.75, label: i ? undefined : viewText.earlierTerms }),
    ),
    draw(n, { label: viewText.term }),
  );
}
