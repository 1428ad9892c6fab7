import { fitText } from '@/lib/content/fractal/figures';
import type { Shape } from '@/lib/math/fractals';
import { midpoint } from '@/lib/math/interval';
import type { Figure, Layer, LegendItem } from '@/lib/plot/figure';

import { similarityDimension, type FractalAnalysis } from './analyse';

/** The width in points that a dot needs for a label of its own. */
const LABEL_ROOM = 48;

/** ln N against ln(1/ε), with the fitted line and a line whose slope is the dimension. */
export function fitFigure(shape: Shape, { rows, chosen, fit }: FractalAnalysis): Figure {
  const last = rows[rows.length - 1];
  const dimension = midpoint(similarityDimension(shape));
  const right = Math.max(2, Math.ceil(last.x + 0.3));
  const top = Math.ceil(Math.max(dimension * right, last.y + 0.5));

  const marks: Layer[] = [
    {
      kind: 'segments',
      ends: [0, 0, right, dimension * right],
      color: 's3',
      dashed: true,
      width: 1.5,
    },
  ];
  const legend: LegendItem[] = [
    { mark: 'dashed', color: 's3', label: fitText.reference(shape) },
    { mark: 'dot', color: 's1', label: fitText.rows },
  ];
  if (fit) {
    const ends = [0, fit.intercept, right, fit.intercept + fit.slope * right];
    marks.unshift({ kind: 'segments', ends, color: 's1', width: 1.5 });
    legend.unshift({ mark: 'line', color: 's1', label: fitText.fit });
  }
  marks.push(
    {
      kind: 'dots',
      xs: rows.map(({ x }) => x),
      ys: rows.map(({ y }) => y),
      color: 's1',
      radius: 4,
    },
    { kind: 'dots', xs: [chosen.x], ys: [chosen.y], color: 's2', radius: 5.5 },
    { kind: 'label', x: 0, y: top, text: fitText.y, side: 'se', color: 'ink3' },
    { kind: 'label', x: right, y: 0, text: fitText.x, side: 'nw', color: 'ink3' },
  );

  return {
    x: [0, right],
    y: [0, top],
    summary: fitText.summary,
    draw({ width }) {
      const labels = rows
        .filter((row) => row === chosen || (row.k > 0 && width >= LABEL_ROOM * rows.length))
        .map(({ k, x, y }): Layer => ({
          kind: 'label',
          x,
          y: Math.max(y, dimension * x),
          text: fitText.row(k),
          side: 'nw',
          color: k === chosen.k ? 's2' : 'ink3',
        }));
      return { layers: [...marks, ...labels], legend, xTicks: 'integers', yTicks: 'integers' };
    },
  };
}
