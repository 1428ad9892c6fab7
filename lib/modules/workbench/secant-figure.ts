import { quotientText as text } from '@/lib/content/workbench/text';
import { approximate } from '@/lib/expr/real';
import { middleOf } from '@/lib/math/quantity';
import type { Figure, Ink, Layer, LegendItem, Range } from '@/lib/plot/figure';
import { graphOf } from '@/lib/plot/graph';
import { framed, wholeRange } from '@/lib/plot/graph-heights';

import { type Probe, QUOTIENT_KINDS, type QuotientKind, type QuotientRow } from './quotients';

const INKS: Record<QuotientKind, Ink> = { forward: 's2', backward: 's3', central: 's4' };

/** How many steps the window reaches on either side of x₀. */
const REACH = 4;
/** A window narrower than this share of x₀ holds too few doubles to draw in. */
const FINEST = 1e-11;

/** The graph near x₀, magnified to suit one row's step, with that row's three secants. */
export function secantFigure({ f, x0, supplied }: Probe, row: QuotientRow): Figure {
  const [centre, h] = [x0.approx, row.h.approx];
  const finest = FINEST * Math.abs(centre);
  const half = Math.max(REACH * h, finest);
  const around = (reach: number): Range => [centre - reach, centre + reach];
  const xs = [centre - h, centre, centre + h];
  const ys = row.values.map((value) => (value.kind === 'value' ? approximate(value) : NaN));
  const secants = QUOTIENT_KINDS.map((kind) => ({ kind, slope: middleOf(row[kind]) })).filter(
    ({ slope }) => Number.isFinite(slope),
  );
  const dot = (i: number, color: Ink): Layer => ({
    kind: 'dots',
    xs: [xs[i]],
    ys: [ys[i]],
    color,
    radius: 4,
  });
  // The two solid secants are named, each from below at its own point.
  const names = secants
    .filter(({ kind }) => kind !== 'central')
    .map(({ kind, slope }): Layer => {
      const i = kind === 'forward' ? 2 : 0;
      const side = slope > 0 ? 'se' : 'sw';
      return { kind: 'label', x: xs[i], y: ys[i], text: text[kind].title, side, color: INKS[kind] };
    });

  return {
    x: around(half),
    y: [-1, 1],
    zoom: { minWidth: Math.max(h / 4, finest), limits: around(Math.max(10, 8 * half)) },
    summary: text.summary(row),
    draw(view) {
      const graph = graphOf(f, view, { width: 2.5 });
      const lines = secants.map(({ kind, slope }): Layer => {
        const through = kind === 'central' ? 0 : 1;
        const heights = view.x.map((x) => ys[through] + slope * (x - xs[through]));
        return {
          kind: 'line',
          xs: view.x,
          ys: heights,
          color: INKS[kind],
          width: 1.25,
          dashed: kind === 'central',
        };
      });
      const keys = secants.map(({ kind }): LegendItem => ({
        mark: kind === 'central' ? 'dashed' : 'line',
        color: INKS[kind],
        label: text[kind].title,
      }));
      // The only undefined point may be the one that the learner has just given a value.
      const filled = supplied !== null && graph.undefinedPoints === 1;
      const notes = graph.legend.filter(({ mark }) => !filled || mark === 'area');
      const inView = ys.filter((_, i) => xs[i] >= view.x[0] && xs[i] <= view.x[1]);
      const outside = inView.some((y) => y < graph.y[0] || y > graph.y[1]);
      return {
        layers: [...graph.layers, ...lines, dot(0, 's3'), dot(2, 's2'), dot(1, 'ink'), ...names],
        y: outside ? framed(wholeRange(graph.y, inView)) : graph.y,
        legend: [{ mark: 'line', color: 's1', label: text.graph }, ...keys, ...notes],
      };
    },
  };
}
