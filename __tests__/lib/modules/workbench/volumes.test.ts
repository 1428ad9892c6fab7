import { typedIntegrand } from '@/lib/integration/integrand';
import type { VolumeMethod } from '@/lib/integration/results';
import { volumeOf } from '@/lib/integration/volume';
import { infinite, middleOf, none } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { solidFigure } from '@/lib/modules/workbench/solid-figure';
import { outlineOf } from '@/lib/modules/workbench/solid-outline';
import { convergenceTable, headlineVolume, midpointVolume } from '@/lib/modules/workbench/volumes';

const sumOf = (expr: string, a: string, b: string, method: string, n: number) =>
  finish(midpointVolume(typedIntegrand(expr, a, b), method as VolumeMethod, n));

test('a midpoint on a jump takes the value at the jump', () => {
  // The radii are 1, 3, …, 99, whose squares add up to 166650.
  expect(middleOf(sumOf('floor(100x)', '0', '1', 'disk', 50).volume)).toBeCloseTo(
    3333 * Math.PI,
    8,
  );
});

test('a midpoint on a pole is skipped, although rounding would give it a value', () => {
  expect(sumOf('1/(x-0.15)', '0', '1', 'disk', 10).skipped).toBe(1);
  expect(sumOf('tan(x)', '0', 'pi', 'disk', 1).skipped).toBe(1);
});

test('cancellation in doubles does not spoil a sum that can be worked exactly', () => {
  // For f(x) = x on [0, 1], the midpoint sum is π(1/3 − 1/(12n²)).
  const { volume } = sumOf('(x+1e16)-1e16', '0', '1', 'disk', 10);
  expect(middleOf(volume)).toBeCloseTo(Math.PI * (1 / 3 - 1 / 1200), 12);
});

test.each([
  ['(1-cos(x))/x^2', '1e-8'],
  ['sin(x)^2+cos(x)^2-1', '1'],
  ['(exp(x)+1e15)-1e15', '1'],
])('the sums of %s up to %s are said to be lost to rounding', (expr, b) => {
  for (const method of ['disk', 'shell']) {
    expect(sumOf(expr, '0', b, method, 10).volume).toEqual(none('lost-to-rounding'));
  }
});

test('a shell whose radius is exactly |a| is swept from both sides', () => {
  expect(middleOf(sumOf('x', '-0.3', '0.6', 'shell', 1).volume)).toBeCloseTo(
    2 * Math.PI * 0.3 * 0.6 * 0.6,
    12,
  );
});

test('the table shows no change where every n gives the same sum', () => {
  const rows = finish(convergenceTable(typedIntegrand('1/x', '0', '1'), 'shell'));
  expect(rows.map(({ n, change }) => [n, change && middleOf(change)])).toEqual([
    [10, null],
    [100, 0],
    [1000, 0],
  ]);
});

test.each([
  ['1/sqrt(x)', '0', infinite(1)],
  ['sqrt(x)', '-1', none('undefined')],
])('the finite midpoint sum of %s from %s is never the headline', (expr, a, headline) => {
  const midpoint = sumOf(expr, a, '1', 'disk', 10);
  const stages = [...volumeOf(typedIntegrand(expr, a, '1'), 'disk')];
  expect(stages.filter((stage) => headlineVolume(stage ?? null, midpoint))).toEqual([]);
  expect(headlineVolume(finish(volumeOf(typedIntegrand(expr, a, '1'), 'disk')), midpoint)).toEqual(
    headline,
  );
});

test('a small disk behind a large one leaves no edge', () => {
  const large = { from: 1, to: 2, radius: 10 };
  const strokes = (cylinders: (typeof large)[]) =>
    outlineOf(cylinders, 0.5).edges.us.filter(Number.isFinite);
  expect(strokes([large, { from: 0, to: 1, radius: 1 }])).toEqual(strokes([large]));
});

test('where equal disks meet, rounding leaves no gap in the seam', () => {
  const disks = [0.2, 0.1].map((from) => ({ from, to: from + 0.1, radius: 0.7 }));
  const { us, vs } = outlineOf(disks, 0.3).edges;
  const onSeam = (u: number, i: number) =>
    u < 0.199 && Math.abs(Math.hypot((u - 0.2) / 0.3, vs[i]) - 0.7) < 1e-9;
  // Each disk draws the 19 inner points of that half circle.
  expect(us.filter(onSeam)).toHaveLength(38);
});

test.each(['0', '1/x', 'ln(-1)', '9^9^9^9', 'exp(1000x)'])(
  'the solid of %s has a finite window',
  (expr) => {
    for (const method of ['disk', 'shell'] as const) {
      const { x, y } = solidFigure(typedIntegrand(expr, '-1', '1'), method, 9, false);
      expect([x, y].map(([from, to]) => to - from > 0 && to - from < Infinity)).toEqual([
        true,
        true,
      ]);
    }
  },
);
