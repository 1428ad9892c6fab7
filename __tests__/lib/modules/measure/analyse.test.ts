import Fraction from 'fraction.js';

import { fatCantor, middleThirds } from '@/lib/math/cantor';
import { exact } from '@/lib/math/quantity';
import { analyse } from '@/lib/modules/measure/analyse';
import { builtPoint, closeUp, tapAt } from '@/lib/modules/measure/moves';
import { measureParams } from '@/lib/modules/measure/params';
import { probeAt } from '@/lib/modules/measure/probe';
import { rowsFigure } from '@/lib/modules/measure/rows-figure';
import type { Ink, Scene, View } from '@/lib/plot/figure';

const view: View = { x: [0, 1], y: [0, 1], width: 320, height: 180, columns: 500, moving: false };

/** The left and right ends of the bars of one colour on row n. */
function bars({ layers }: Scene, color: Ink, n: number): number[][] {
  return layers.flatMap((layer) => {
    if (layer.kind !== 'rects' || layer.color !== color) return [];
    const c = Array.from(layer.corners);
    return c.flatMap((x, i) =>
      i % 4 === 0 && Math.abs(c[i + 1] + c[i + 3] + 2 * n) < 1e-9 ? [[x, c[i + 2]]] : [],
    );
  });
}

function rowsAround(text: string, level: number, x = view.x): Scene {
  return rowsFigure(middleThirds, level, probeAt(text)).draw({ ...view, x });
}

test('level 5 has 32 intervals of total length 32/243', () => {
  expect(analyse({ ...measureParams.defaults, level: 5 })).toMatchObject({
    count: exact(32),
    length: exact(new Fraction(32, 243)),
    limit: exact(0),
  });
});

test('r = 0.61 means 61/100', () => {
  expect(analyse({ level: 11, fat: true, r: 0.61 })).toMatchObject({
    length: exact(new Fraction(79933, 204800)),
    limit: exact(new Fraction(39, 100)),
  });
});

test('a close-up at level 12 is a valid state that shows one interval, nearly edge to edge', () => {
  const params = measureParams.change(measureParams.defaults, closeUp(probeAt('1/4'), 12));
  expect(measureParams.parse(params)).toEqual(params);
  const row = bars(rowsAround('1/4', 12, [params.x0, params.x1]), 's1', 12);
  expect(row).toEqual([[132860, 132861].map((i) => expect.closeTo(i / 3 ** 12, 14))]);
  expect(3 ** -12 / (params.x1 - params.x0)).toBeGreaterThan(0.8);
});

test('a removed point shows the gap that took it, and its path stops above', () => {
  const scene = rowsAround('0.2', 5);
  expect(bars(scene, 's3', 2)).toEqual([[expect.closeTo(1 / 9, 14), expect.closeTo(2 / 9, 14)]]);
  expect([1, 2].map((n) => bars(scene, 's2', n).length)).toEqual([1, 0]);
});

test('a close-up adds the rows that lead to a gap', () => {
  expect(closeUp(probeAt('0.2510'), 3).level).toBe(10);
});

test('a tap beside 1/4 means 1/4, unless the zoom tells them apart', () => {
  expect(tapAt(0.2512, view).probePoint).toBe('1/4');
  const near = new Fraction(tapAt(0.2512, { ...view, x: [0.25, 0.26] }).probePoint!);
  expect(Math.abs(near.valueOf() - 0.2512)).toBeLessThan(1e-4);
});

test('left, right leads to 1/4 when repeated, and otherwise to 2/9', () => {
  expect(builtPoint('01', true)).toEqual(new Fraction(1, 4));
  expect(builtPoint('01', false)).toEqual(new Fraction(2, 9));
});

test('a link whose window is reversed opens on all of [0,1]', () => {
  expect(measureParams.fromQuery({ x0: '0.7', x1: '0.2' }).params).toMatchObject({ x0: 0, x1: 1 });
});

test('a new probe keeps the zoom only while it is in view, and ends a backward run', () => {
  const zoomed = { ...measureParams.defaults, x0: 0.2, x1: 0.3, image: '1/3' };
  expect(measureParams.change(zoomed, { probePoint: '2/9' })).toMatchObject({
    x0: 0.2,
    image: null,
  });
  expect(measureParams.change(zoomed, { probePoint: '3/4' })).toMatchObject({ x0: 0, x1: 1 });
  expect(measureParams.parse(zoomed)).toEqual(zoomed);
});

test('a fat set shows every gap between pieces that can be seen, however thin', () => {
  const row = bars(rowsFigure(fatCantor(new Fraction(1, 10)), 5).draw(view), 's1', 5);
  expect(row).toHaveLength(32);
  const gaps = row.slice(1).map(([from], i) => (from - row[i][1]) * view.width);
  expect(Math.min(...gaps)).toBeCloseTo(1, 9);
});
