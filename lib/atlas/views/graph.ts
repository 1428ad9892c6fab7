import { expression } from '@/lib/expr/parse';
import { memoise } from '@/lib/math/memoise';
import { graphOf } from '@/lib/plot/graph';

import { mark, type Mark } from './chart';
import { visiblePart, type Domain } from './curves';
import type { Stroke } from './shapes';

const parsed = memoise(32, (text: string) => expression(text));

/**
 * The graph of an expression, with a band where it oscillates within a pixel. Points where the
 * formula is undefined are left bare, since an entry gives them values of its own.
 */
export function graph(
  f: string,
  { color = 's1', label, over, ...stroke }: Omit<Stroke, 'opacity'> & Domain = {},
): Mark {
  return (view) => {
    const x = visiblePart(view, over) ?? [0, 0];
    const { layers, legend } = graphOf(parsed(f), { ...view, x }, { color, width: 1.5, ...stroke });
    const line = mark(
      layers.filter(({ kind }) => kind !== 'dots'),
      { mark: stroke.dashed ? 'dashed' : 'line', color, label },
    )(view);
    return { ...line, legend: line.legend?.concat(legend.filter((item) => item.mark === 'area')) };
  };
}
