import { expression } from '@/lib/expr/parse';
import type { Range } from '@/lib/plot/figure';
import { graphOf } from '@/lib/plot/graph';

import { mark, type Mark } from './chart';
import { visiblePart, type Domain } from './curves';
import type { Stroke } from './shapes';

/** Rounds a window outward, to the same ends for many steps of a slider that moves it. */
function rounded([from, to]: Range): Range {
  const unit = 2 ** Math.floor(Math.log2(to - from) - 1);
  return [Math.floor(from / unit) * unit, Math.ceil(to / unit) * unit];
}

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
    const around = visiblePart({ ...view, x: rounded(view.x) }, over) ?? x;
    const { layers, legend } = graphOf(
      expression(f),
      { ...view, x, around },
      { color, width: 1.5, ...stroke },
    );
    const line = mark(
      layers.filter(({ kind }) => kind !== 'dots'),
      { mark: stroke.dashed ? 'dashed' : 'line', color, label },
    )(view);
    return { ...line, legend: line.legend?.concat(legend.filter((item) => item.mark === 'area')) };
  };
}
