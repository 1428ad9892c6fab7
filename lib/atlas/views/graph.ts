import { expression } from '@/lib/expr/parse';
import { graphOf } from '@/lib/plot/graph';

import { mark, type Mark } from './chart';
import type { Domain } from './curves';
import type { Stroke } from './shapes';

/**
 * The graph of an expression, with a band where it oscillates within a pixel. Points where the
 * formula is undefined are left bare, since an entry gives them values of its own.
 */
export function graph(
  f: string,
  { color = 's1', label, over, ...stroke }: Omit<Stroke, 'opacity'> & Domain = {},
): Mark {
  return (view) => {
    const style = { color, width: 1.5, domain: over, ...stroke };
    const { layers, legend } = graphOf(expression(f), view, style);
    const line = mark(
      layers.filter(({ kind }) => kind !== 'dots'),
      { mark: stroke.dashed ? 'dashed' : 'line', color, label },
    )(view);
    return { ...line, legend: line.legend?.concat(legend.filter((item) => item.mark === 'area')) };
  };
}
