import { figureText as text } from '@/lib/content/banach/figures';
import { integers } from '@/lib/math/numbers';
import type { Figure, Layer, View } from '@/lib/plot/figure';
import { span } from '@/lib/plot/viewport';
import { num } from '@/lib/text/rich';

import { UNIT_CIRCLE } from './globe';

const NATURALS = integers(0, 8);

/** ℕ moves a share of one unit to the right, and a spare point drops into the place of 0. */
export function naturalsFigure(share: number): Figure {
  const layers: Layer[] = [
    { kind: 'rule', axis: 'y', at: 0, color: 'outline', width: 1 },
    { kind: 'dots', xs: [0], ys: [0], color: 'outline', radius: 4, hollow: true },
    {
      kind: 'dots',
      xs: NATURALS.map((n) => n + share),
      ys: NATURALS.map(() => 0),
      color: 's1',
      radius: 5,
    },
    { kind: 'dots', xs: [0], ys: [1 - share], color: 's2', radius: 5 },
    { kind: 'label', x: 0, y: 1 - share, text: text.point('p'), color: 's2' },
    { kind: 'label', x: 8.6, y: -0.6, text: text.andSoOn, side: 'center', color: 'ink3' },
    ...NATURALS.map((n): Layer => ({
      kind: 'label',
      x: n,
      y: -0.6,
      text: num(n),
      side: 'center',
      color: 'ink3',
    })),
  ];
  return {
    x: [-0.3, 8.7],
    y: [-0.9, 1.6],
    axes: 'none',
    summary: text.naturals(share === 1),
    draw: () => ({ layers }),
  };
}

/** The next point, 19, would crowd 0: it falls 0.15 past three full turns. */
const LAST_DRAWN = 18;
const REACH = 1.25;
/** From a dot to the middle of its number, in points. */
const NUMBER_GAP = 18;

function numbers({ x, width }: View): Layer[] {
  const ring = Math.min(1 + (NUMBER_GAP * span(x)) / width, REACH);
  return integers(0, LAST_DRAWN).map((k) => ({
    kind: 'label',
    x: ring * Math.cos(k),
    y: ring * Math.sin(k),
    text: num(k),
    side: 'center',
    color: k === 0 ? 's2' : 'ink3',
  }));
}

/** The points at 1, 2, 3, … radians turn back by a share of one radian, toward the hole at 0. */
export function circleFigure(share: number): Figure {
  const dots = (ks: number[]) => ({
    kind: 'dots' as const,
    xs: ks.map((k) => Math.cos(k - share)),
    ys: ks.map((k) => Math.sin(k - share)),
    radius: 4.5,
  });
  const layers: Layer[] = [
    { kind: 'line', ...UNIT_CIRCLE, color: 'outline' },
    { kind: 'dots', xs: [1], ys: [0], color: 's2', radius: 5, hollow: true },
    { ...dots(integers(2, LAST_DRAWN)), color: 's1' },
    { ...dots([LAST_DRAWN + 1]), color: 's1', opacity: share },
    { ...dots([1]), color: 's2', radius: 5.5 },
    { kind: 'label', x: 0, y: 0, text: text.circleRule, side: 'center', color: 'ink' },
  ];
  return {
    x: [-REACH, REACH],
    y: [-REACH, REACH],
    plane: true,
    axes: 'none',
    summary: text.circle(share === 1),
    draw: (view) => ({
      layers: [...layers, ...numbers(view)],
      legend: [
        { mark: 'hollow', color: 's2', label: text.hole },
        { mark: 'dot', color: 's1', label: text.circlePoints(LAST_DRAWN) },
      ],
    }),
  };
}
