import { imageText, pointLabel } from '@/lib/content/measure/figures';
import { middleThirds, pieceEnds } from '@/lib/math/cantor';
import type { Figure, Layer, LegendItem } from '@/lib/plot/figure';
import { fractionTicks } from '@/lib/plot/fraction-ticks';

import type { Probe } from './probe';

/** Further pieces would be too thin to follow from one line to the other. */
const DEEPEST = 4;
const TOP = 0.72;
const BAR = 0.07;

/** The pieces of a stage, each joined to the interval that its points fill on a second [0,1]. */
export function imageFigure(level: number, { point, image }: Probe): Figure {
  const shown = Math.min(level, DEEPEST);
  const ends = pieceEnds(middleThirds, shown);
  const count = ends.length / 2;

  // Neighbouring images touch, so alternate pieces take alternate shades.
  const layers = [0, 1].flatMap((parity): Layer[] => {
    const [xs, ys, pieces, images]: number[][] = [[], [], [], []];
    for (let i = parity; i < count; i += 2) {
      const [from, to] = [ends[2 * i], ends[2 * i + 1]];
      xs.push(from, to, (i + 1) / count, i / count, NaN);
      ys.push(TOP, TOP, BAR, BAR, NaN);
      pieces.push(from, TOP, to, TOP + BAR);
      images.push(i / count, 0, (i + 1) / count, BAR);
    }
    return [
      { kind: 'polygons', xs, ys, color: 's1', opacity: parity ? 0.12 : 0.22 },
      { kind: 'rects', corners: pieces, color: 's1', opacity: 1 },
      { kind: 'rects', corners: images, color: 's3', opacity: parity ? 0.65 : 1 },
    ];
  });
  const [x, y] = [point.at, image.at];
  layers.push(
    { kind: 'segments', ends: [x, TOP, y, BAR], color: 's2', width: 1.5 },
    { kind: 'dots', xs: [x, y], ys: [TOP + BAR / 2, BAR / 2], color: 's2', radius: 4.5 },
    { kind: 'label', x, y: TOP + BAR, text: pointLabel(point), color: 's2', side: 'n' },
    {
      kind: 'label',
      x: y,
      y: BAR,
      text: imageText.image(image),
      color: 's2',
      side: y < 0.5 ? 'ne' : 'nw',
    },
  );
  const legend: LegendItem[] = [
    { mark: 'block', color: 's1', label: imageText.pieces(shown) },
    { mark: 'block', color: 's3', label: imageText.images },
  ];
  return {
    x: [0, 1],
    y: [0, 1],
    axes: 'x',
    summary: imageText.summary,
    draw: (view) => ({ layers, legend, xTicks: fractionTicks(view, 2) }),
  };
}
