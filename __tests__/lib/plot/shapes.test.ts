import fc from 'fast-check';

import { linspace } from '@/lib/math/numbers';
import type { Layer } from '@/lib/plot/figure';
import type { Frame } from '@/lib/plot/frame';
import { svgPath } from '@/lib/plot/miniature';
import { shapesOf } from '@/lib/plot/shapes';

const unit: Frame = { left: 0, top: 0, right: 100, bottom: 100, x: [0, 1], y: [0, 1], pixel: 1 };
const color = 's1';
const paths = (layer: Layer, frame = unit): string[] => shapesOf(layer, frame).map(svgPath);
const line = (xs: ArrayLike<number>, ys: ArrayLike<number>, frame = unit): string =>
  paths({ kind: 'line', xs, ys, color }, frame)[0];

test('an undefined point is a gap', () => {
  expect(line([0, 0.2, 0.5, 0.8, 1], [0, 0.2, NaN, 0.8, 1])).toBe('M0 100L20 80M80 20L100 0');
});

test('a line from far outside keeps its slope in a window of width 1e-6', () => {
  const frame: Frame = { ...unit, x: [0.3, 0.300001], y: [0.3, 0.300002] };
  expect(line([-2, 2], [-2, 2], frame)).toMatch(/^M-0.01 100(.01)?L100.01 (50|49.99)$/);
});

test('a line to infinity leaves the view upright', () => {
  expect(line([0.4, 0.5, 0.6], [0.5, Infinity, 0.5])).toBe('M40 50L40 -0.01M60 -0.01L60 50');
});

test('a line that passes outside a corner, or along outside a side, is not drawn', () => {
  expect(line([-1, 0.2], [0.5, 3])).toBe('');
  expect(line([-1, 2], [2, 2])).toBe('');
});

test('100,000 samples become a few points a pixel, and keep a spike one sample wide', () => {
  const xs = linspace(0, 1, 100_000);
  const d = line(
    xs,
    xs.map((_, i) => (i === 43_217 ? 0.9 : 0.5)),
  );
  expect(d.split('L').length).toBeLessThan(400);
  expect(d).toMatch(/L43(\.\d+)? 10L/);
});

test('what is painted of a band covers every column of it, to within a pixel', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 100 }), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(heights, (tops) => {
      const xs = linspace(0, 1, tops.length);
      const upper = tops.map((top) => top / 100);
      const [d] = paths({ kind: 'band', xs, upper, lower: upper.map((y) => y - 0.01), color });
      const rects = [...d.matchAll(/M([\d.]+) ([\d.]+)h([\d.]+)v([\d.]+)/g)].map((found) =>
        found.map(Number),
      );
      return tops.every((top, i) => {
        const [x, y] = [50 * (xs[i] + xs[i + 1]), 100.5 - top];
        return rects.some(([, l, t, w, h]) => l - 1 <= x && x <= l + w + 1 && t < y && y < t + h);
      });
    }),
  );
});

test('a spike thinner than a pixel is painted, and does not raise the long flat beside it', () => {
  const places = fc.array(fc.constantFrom(0, 1, 2, 497, 500, 503, 997, 998, 999), { maxLength: 3 });
  fc.assert(
    fc.property(places, fc.constantFrom(1, 1 / 1.5, 1 / 3), (spikes, pixel) => {
      const xs = linspace(0, 1, 1000);
      const upper = xs.map((_, i) => (spikes.includes(i) ? 1 : 0.25));
      const band = { kind: 'band', xs, upper, lower: xs.map(() => 0), color };
      const tall = [];
      let width = 0;
      shapesOf(band, { ...unit, pixel })[0].trace({
        addRect(left, top, w) {
          width += w;
          if (top < 50) tall.push([left, left + w]);
        },
      });
      const near = (i, ends) => ends.every((end) => Math.abs(end - i / 10) <= 2 * pixel);
      expect(width).toBeCloseTo(100, 9);
      expect(tall.filter((ends) => !spikes.some((i) => near(i, ends)))).toEqual([]);
      expect(spikes.filter((i) => !tall.some((ends) => near(i, ends)))).toEqual([]);
    }),
  );
});

test('a rectangle is cut to the view, and has no edge along the cut', () => {
  const [area, edge] = paths({
    kind: 'rects',
    corners: [0.2, 0.5, 0.4, Infinity],
    color,
    edge: color,
  });
  expect(area).toBe('M20 0h20v50H20Z');
  expect(edge).toBe('M40 -0.01L40 50L20 50L20 -0.01');
});

test('a rectangle of no width is drawn at its least width', () => {
  expect(paths({ kind: 'rects', corners: [0.5, 0, 0.5, 1], minWidth: 2, color })).toEqual([
    'M49 0h2v100H49Z',
  ]);
});

test('only the thin columns of a band grow to its least height', () => {
  const columns = { xs: [0, 0.5, 1], lower: [0.5, 0.2], upper: [0.5, 0.8] };
  expect(paths({ kind: 'band', ...columns, minHeight: 2, color })).toEqual([
    'M0 49h50v2H0ZM50 20h50v60H50Z',
  ]);
});

test('a triangle around the whole view fills exactly the view', () => {
  const [d] = paths({ kind: 'polygons', xs: [-1e6, 1e6, 0], ys: [-1e6, -1e6, 1e6], color });
  expect(new Set(d.match(/\d+ \d+/g))).toEqual(new Set(['0 0', '100 0', '100 100', '0 100']));
});

test('a dot on the border is drawn, and one beyond it is not', () => {
  const [d] = paths({ kind: 'dots', xs: [1, 1.01], ys: [1, 1], radius: 2, color });
  expect(d.match(/M[^a]+/g)).toEqual(['M98 0']);
});
