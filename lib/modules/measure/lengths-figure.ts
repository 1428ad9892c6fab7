import { lengthsText } from '@/lib/content/measure/figures';
import { middleThirds, pieceLengths, type CantorSet } from '@/lib/math/cantor';
import { integers } from '@/lib/math/numbers';
import { toDouble } from '@/lib/math/rational';
import type { Figure, Ink, Layer, Scene } from '@/lib/plot/figure';

/** The total length of stages 0 to `last` of both sets, with `level` marked. */
export function lengthsFigure(fat: CantorSet, level: number, last: number): Figure {
  const xs = integers(0, last);
  const series = (set: CantorSet, color: Ink, hollow: boolean): Layer[] => {
    const ys = pieceLengths(set, last).map((length, n) => length * 2 ** n);
    return [
      { kind: 'line', xs, ys, color, width: 1.5 },
      { kind: 'dots', xs, ys, color, hollow, radius: xs.map((n) => (n === level ? 5 : 3)) },
    ];
  };
  const scene: Scene = {
    layers: [
      { kind: 'rule', axis: 'x', at: level, color: 'outline', dashed: true, width: 1 },
      { kind: 'rule', axis: 'y', at: toDouble(fat.measure), color: 's2', dashed: true },
      ...series(middleThirds, 's1', false),
      ...series(fat, 's3', true),
    ],
    xTicks: 'integers',
    legend: [
      { mark: 'dot', color: 's1', label: lengthsText.thin },
      { mark: 'hollow', color: 's3', label: lengthsText.fat },
      { mark: 'dashed', color: 's2', label: lengthsText.limit },
      { mark: 'dashed', color: 'outline', label: lengthsText.level },
    ],
  };
  return { x: [0, last], y: [0, 1], summary: lengthsText.summary, draw: () => scene };
}
