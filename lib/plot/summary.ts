import { plotText } from '@/lib/content/plot';
import { clamp } from '@/lib/math/numbers';

import type { Figure } from './figure';
import { looksSame, span, viewportOf, type Viewport } from './viewport';

/** What a screen reader hears: the summary, and the window once it has been moved. */
export function describePlot(figure: Figure, viewport: Viewport): string {
  if (looksSame(viewport, viewportOf(figure))) return figure.summary;
  const decimals = clamp(2 - Math.floor(Math.log10(span(viewport.x))), 0, 20);
  const [from, to] = viewport.x.map((end) =>
    end.toFixed(decimals).replace(/\.0*$|(\.\d*?)0+$/, '$1'),
  );
  return plotText.zoomed(figure.summary, from, to);
}
