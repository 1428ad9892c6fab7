import type { ReactElement } from 'react';

import type { Figure } from '@/lib/plot/figure';
import { thumbnailShapes } from '@/lib/plot/miniature';

import { SvgShapes } from './svg-shapes';

/** A square picture of a figure on a clear background, without axes or labels. */
export function Thumbnail({ figure, size }: { figure: Figure; size: number }): ReactElement {
  const box = { width: size, height: size };
  return <SvgShapes shapes={thumbnailShapes(figure, box)} {...box} />;
}
