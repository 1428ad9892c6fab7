import fc from 'fast-check';

import { curveOf, enclosingBand } from '@/lib/math/weierstrass/band';
import type { Range } from '@/lib/plot/figure';
import { quickSum } from '@/tests/support/weierstrass';

const share = fc.integer({ min: 0, max: 1e6 }).map((k) => k / 1e6);

const series = fc.record({
  a: fc.integer({ min: 5, max: 95 }).map((A) => A / 100),
  b: fc.integer({ min: 1, max: 10 }).map((k) => 2 * k + 1),
  N: fc.oneof(
    fc.integer({ min: 1, max: 8 }),
    fc.integer({ min: 1, max: 30 }),
    fc.constant(Infinity),
  ),
});

const window = fc.tuple(share, share).map(([zoom, place]): Range => {
  const width = 1e-6 * 4e6 ** zoom;
  const from = -2 + place * (4 - width);
  return [from, from + width];
});

test('the band covers its window and contains the graph', () => {
  const places = fc.array(fc.tuple(share, share), { minLength: 30, maxLength: 30 });
  const columns = fc.constantFrom(200, 500, 1000);
  fc.assert(
    fc.property(
      series,
      window,
      columns,
      fc.constantFrom(1, 3, 8),
      places,
      (W, [from, to], count, parts, points) => {
        const { xs, lower, upper } = enclosingBand(W, [from, to], count, parts);
        expect(xs[0]).toBeLessThanOrEqual(from);
        expect(xs[count]).toBeGreaterThanOrEqual(to);
        return points.every(([column, within]) => {
          const i = Math.round(column * (count - 1));
          const y = quickSum(W, xs[i] + within * (xs[i + 1] - xs[i]));
          return lower[i] <= y && y <= upper[i];
        });
      },
    ),
    { numRuns: 600 },
  );
});

test('the band reaches the peak at 0 and the trough at 1, where every term is extreme', () => {
  fc.assert(
    fc.property(series, window, share, (W, [from, to], place) => {
      const height = (1 - W.a ** W.N) / (1 - W.a);
      const around = (x: number) =>
        enclosingBand(W, [x - place * (to - from), x + (1 - place) * (to - from)], 200, 8);
      return Math.max(...around(0).upper) >= height && Math.min(...around(1).lower) <= -height;
    }),
  );
});

test.each([1, 1e-3, 1e-6])('at width %p the band is under 10%% taller than the graph', (width) => {
  const W = { a: 0.5, b: 13, N: 30 };
  const { xs, lower, upper } = enclosingBand(W, [0.3 - 0.3 * width, 0.3 + 0.7 * width], 360, 8);
  // At j/bᵐ every term from the m-th on is (−1)ʲaⁿ, so those points come close to the extremes.
  const m = Math.ceil(Math.log(30 / (xs[1] - xs[0])) / Math.log(13));
  const rest = (0.5 ** m - 0.5 ** 30) / 0.5;
  let [drawn, attained] = [0, 0];
  for (let i = 0; i < 360; i++) {
    const values = [];
    for (let j = Math.ceil(xs[i] * 13 ** m); j <= xs[i + 1] * 13 ** m; j++) {
      let y = j % 2 ? -rest : rest;
      for (let n = 0; n < m; n++)
        y += 0.5 ** n * Math.cos((Math.PI * (j % (2 * 13 ** (m - n)))) / 13 ** (m - n));
      values.push(y);
    }
    const [least, most] = [Math.min(...values), Math.max(...values)];
    expect([lower[i] <= least, most <= upper[i]]).toEqual([true, true]);
    drawn += upper[i] - lower[i];
    attained += most - least;
  }
  expect(drawn / attained).toBeLessThan(1.1);
});

test('the line passes through values of the partial sum', () => {
  fc.assert(
    fc.property(series, window, (whole, range) => {
      const W = { ...whole, N: Math.min(whole.N, 30) };
      const { xs, ys } = curveOf(W, range, 10);
      return xs.every((x, i) => Math.abs(ys[i] - quickSum(W, x)) < 1e-12);
    }),
  );
});
