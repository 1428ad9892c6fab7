import type Decimal from 'decimal.js';
import fc from 'fast-check';

import { pathologicalLesson } from '@/lib/content/pathological/lesson';
import { verdictOf } from '@/lib/content/pathological/screen';
import { exact, middleOf, none } from '@/lib/math/quantity';
import { regimeOf } from '@/lib/math/weierstrass/series';
import { analyse, rowInView } from '@/lib/modules/pathological/analyse';
import { graphFigure } from '@/lib/modules/pathological/figure';
import { growthFigure } from '@/lib/modules/pathological/growth-figure';
import { pathologicalParams, type PathologicalParams } from '@/lib/modules/pathological/params';
import { onNewestTerm } from '@/lib/modules/pathological/window';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';
import { holds } from '@/tests/support/precise';
import { Long, LONG_PI, longSum, quickSum } from '@/tests/support/weierstrass';

const at = (patch: Partial<PathologicalParams>) =>
  analyse({ ...pathologicalParams.defaults, ...patch });

function expectSharp({ lower, upper }: any, truth: Decimal, slack = 0): void {
  expect(holds({ lo: lower, hi: upper }, truth.toString(), slack)).toBe(true);
  expect(upper - lower).toBeLessThan(1e-9 * truth.abs().toNumber());
}

test.each([
  [0.33, 3, 'smooth'],
  [0.2, 5, 'hardy'],
  [0.38, 15, 'hardy'],
  [0.44, 13, 'classic'],
])('a = %p and b = %p fall in the %s case', (a, b, regime) => {
  expect(regimeOf({ a, b })).toBe(regime);
  expect(verdictOf({ a, b }).title).toMatch(
    regime === 'classic' ? '经典条件成立' : '经典条件不成立',
  );
});

test.each([9, 10, 20, 30])('with %p terms the one-sided quotients at 0.3 grow row by row', (N) => {
  for (const side of ['forward', 'backward']) {
    const sizes = at({ N }).probe.rows.map((row) => Math.abs(middleOf(row[side].slope)));
    expect(sizes).toEqual([...new Set(sizes)].sort((u, v) => u - v));
  }
});

test('at the defaults both one-sided quotients end above 1e7', () => {
  const { forward, backward } = at({}).probe.rows[9];
  expect(Math.min(-middleOf(forward.slope), middleOf(backward.slope))).toBeGreaterThan(1e7);
});

test('at an integer the central quotients and the derivative of W_N are exactly 0', () => {
  const { rows, partial } = at({ probeX: '-1', table: 'limit' }).probe;
  expect([partial.derivative, ...rows.map((row) => row.third)]).toEqual(Array(11).fill(exact(0)));
});

test('a quotient too small for a double is not called exactly 0', () => {
  const { rows } = at({ probeX: '1e-200*1e-115', kMax: 12 }).probe;
  expect(rows[11].third.kind).toBe('bounds');
});

test('rows finer than the last term are marked, and approach the derivative', () => {
  const { rows, partial } = at({ N: 3, kMax: 12 }).probe;
  expect(rows.filter((row) => !row.settling).map((row) => row.index)).toEqual([1, 2]);
  const slope = [0, 1, 2].reduce(
    (sum, n) =>
      sum.sub(
        LONG_PI.mul(6.5 ** n).mul(
          LONG_PI.mul(13 ** n)
            .mul(0.3)
            .sin(),
        ),
      ),
    new Long(0),
  );
  expectSharp(partial.derivative, slope);
  expect(middleOf(rows[11].forward.slope)).toBeCloseTo(slope.toNumber(), 6);
});

test('W has the derivative −π/(1 + 3a) at 1/2 for b = 3 and ab < 1, and none from ab = 1', () => {
  expectSharp(at({ a: 0.33, b: 3, probeX: '1/2' }).probe.limit.derivative, LONG_PI.div(-1.99));
  expect(at({ a: 0.2, b: 5 }).probe.limit.derivative).toEqual(none('does-not-exist'));
});

describe.each([
  ['pi/4', LONG_PI.div(4)],
  ['-sqrt(2)', Long.sqrt(2).neg()],
  ['0.1234567890123456789012345', new Long('0.1234567890123456789012345')],
])('at %s', (probeX, x) => {
  test('all 30 terms of the roughest sum count', () => {
    const W = { a: 0.95, b: 21, N: 30 };
    const { partial, rows } = at({ ...W, probeX, kMax: 12 }).probe;
    expectSharp(partial.value, longSum(W, x));
    expectSharp(rows[11].forward.slope, longSum(W, x.add(1e-12)).sub(longSum(W, x)).mul(1e12));
  });

  test('one term keeps its digits at h = 1e-12', () => {
    const W = { a: 0.5, b: 3, N: 1 };
    const { rows } = at({ ...W, probeX, kMax: 12 }).probe;
    expectSharp(
      rows[11].backward.slope,
      longSum(W, x)
        .sub(longSum(W, x.sub(1e-12)))
        .mul(1e12),
    );
  });

  test('the signs are right for b ≡ 3 (mod 4)', () => {
    const W = { a: 0.8, b: 7, N: 12 };
    const { partial, rows } = at({ ...W, probeX }).probe;
    expectSharp(partial.value, longSum(W, x));
    expectSharp(
      rows[2].third,
      longSum(W, x.add(1e-3))
        .sub(longSum(W, x.sub(1e-3)))
        .mul(500),
    );
    expectSharp(rows[2].forward.slope, longSum(W, x.add(1e-3)).sub(longSum(W, x)).mul(1000));
  });

  test('the full series and its quotient over Weierstrass’s step are enclosed', () => {
    const W = { a: 0.5, b: 13, N: 75 };
    const { limit, rows } = at({ probeX, table: 'witness' }).probe;
    const y = x
      .mul(13 ** 4)
      .sub(0.5)
      .ceil()
      .sub(1)
      .div(13 ** 4);
    const value = longSum(W, x);
    expectSharp(limit.value, value, 1e-20);
    expectSharp(rows[3].backward.slope, longSum(W, y).sub(value).div(y.sub(x)), 1e-15);
  });

  test('the roughest full series is known to 1e-7', () => {
    const { lower, upper } = at({ a: 0.95, b: 21, probeX }).probe.limit.value as any;
    expect(upper - lower).toBeLessThan(1e-7);
  });
});

test('a rational point in disguise gets bounds that hold its exact results', () => {
  const results = (patch: Partial<PathologicalParams>): any[] => {
    const { partial, limit, rows } = at({ a: 0.95, b: 19, N: 30, kMax: 12, ...patch }).probe;
    return [
      partial.value,
      partial.derivative,
      limit.value,
      ...rows.map((row) => row.forward.slope),
    ];
  };
  for (const table of ['partial', 'limit', 'witness'] as const) {
    const truths = results({ table, probeX: '2/7' }).map(middleOf);
    const found = results({ table, probeX: 'sqrt(2)*sqrt(2)/7' });
    expect(
      found.filter(({ lower, upper }, i) => !(lower <= truths[i] && truths[i] <= upper)),
    ).toEqual([]);
  }
});

test('a point known only to a double’s precision gets wider bounds that still hold', () => {
  const W = { a: 0.5, b: 21, N: 30 };
  const { partial, rows } = at({ ...W, probeX: 'pi/4+sqrt(0)', table: 'witness' }).probe;
  const { lower, upper } = partial.value as any;
  expect(holds({ lo: lower, hi: upper }, longSum(W, LONG_PI.div(4)).toString())).toBe(true);
  expect(upper - lower).toBeLessThan(0.01);
  expect(rows[9].forward.slope).toEqual(none('undecided'));
});

test('Weierstrass’s two quotients have opposite signs and at least the promised size', () => {
  const classic = fc
    .record({
      a: fc.integer({ min: 28, max: 95 }).map((A) => A / 100),
      b: fc.integer({ min: 3, max: 10 }).map((k) => 2 * k + 1),
    })
    .filter(({ a, b }) => a * b > 1 + 1.5 * Math.PI);
  const place = fc.oneof(
    fc.constantFrom('0', '1/2', '-1/2', '1/3', 'e/2', 'sqrt(2)*sqrt(2)/4'),
    fc.integer({ min: -2e6, max: 2e6 }).map((k) => `${k}/1000000`),
  );
  fc.assert(
    fc.property(classic, place, ({ a, b }, probeX) => {
      for (const { index, forward, backward, third } of at({
        a,
        b,
        probeX,
        kMax: 12,
        table: 'witness',
      }).probe.rows) {
        const [right, left] = [middleOf(forward.slope), middleOf(backward.slope)];
        const promised = (a * b) ** index * (2 / 3 - Math.PI / (a * b - 1));
        expect(middleOf(third) / promised).toBeCloseTo(1, 9);
        expect(right * left).toBeLessThan(0);
        expect(Math.min(Math.abs(right), Math.abs(left))).toBeGreaterThan(promised);
      }
    }),
    { numRuns: 40 },
  );
});

test('the line holds 3 terms at the defaults, and the notice comes once a phase passes 1e15', () => {
  const { legend } = drawOnPhone(graphFigure(at({}), '0.3', [0, 1]));
  expect(legend.map(({ label }) => plain(label))).toEqual(['前 3 项', '10 项的严格界']);
  // 13¹³π = 9.5e14 and 13¹⁴π = 1.2e16.
  expect([
    at({ N: 14 }).cappedAt,
    at({ N: 15 }).cappedAt,
    at({ N: 14, x0: '-2' }).cappedAt,
  ]).toEqual([null, 3, 2]);
});

test.each([
  [0.1234, 1, 3],
  [-0.777, 1e-3, 5],
  [1.5001, 1e-6, 8],
])('from %d, the line %d wide meets every crest and trough of its last term', (from, width, N) => {
  const { layers } = drawOnPhone(graphFigure(at({}), null, [from, from + width]));
  const { xs, ys } = layers.at(-1);
  const frequency = 13 ** (N - 1);
  expect([xs[0] <= from, xs.at(-1) >= from + width]).toEqual([true, true]);
  for (let k = Math.ceil(from * frequency); k <= (from + width) * frequency; k++) {
    const i = xs.findIndex((x) => Math.abs(x * frequency - k) < 1e-3);
    expect(ys[i]).toBeCloseTo(quickSum({ a: 0.5, b: 13, N }, k / frequency), 5);
  }
});

test('a smooth W, whose band is too thin to see, is stroked too', () => {
  const strokes = (patch) =>
    drawOnPhone(graphFigure(at(patch), null, [0, 1])).layers.filter(({ kind }) => kind === 'line');
  const [{ xs, ys }, partial] = strokes({ a: 0.2, b: 3, N: 1, table: 'limit' });
  expect(partial.ys[0]).toBe(1);
  xs.forEach((x, i) => expect(ys[i]).toBeCloseTo(quickSum({ a: 0.2, b: 3, N: 30 }, x), 3));
  expect(strokes({ table: 'limit' })).toHaveLength(1);
});

test('near the probe, the secants end on the graph at x₀ ± h', () => {
  const { layers } = drawOnPhone(graphFigure(at({}), '0.3', [0.2985, 0.3015]));
  const dots = layers.flatMap((layer) =>
    layer.kind === 'dots' ? [[layer.xs[0], layer.ys[0]]] : [],
  );
  expect(dots).toEqual(
    [0.299, 0.301, 0.3].map((x) => [
      expect.closeTo(x, 12),
      expect.closeTo(quickSum(pathologicalParams.defaults, x), 7),
    ]),
  );
});

test('the log–log plot has a dot for each row, and is absent without rows', () => {
  const dots = drawOnPhone(growthFigure(at({}))).layers.findLast((layer) => layer.kind === 'dots');
  expect([dots.xs[9], dots.ys[9]]).toEqual([
    expect.closeTo(-10, 9),
    expect.closeTo(Math.log10(4.641e7), 3),
  ]);
  expect(growthFigure(at({ probeX: null }))).toBeNull();
  expect(growthFigure(at({ b: 3, table: 'witness' }))).toBeNull();
});

test('each suggestion is a valid setting whose window shows secants', () => {
  for (const { params } of pathologicalLesson.tries) {
    expect(pathologicalParams.parse(params)).toEqual(params);
    const { probe, window } = at(params);
    expect(rowInView(probe, window)).toBeDefined();
  }
});

test.each([3, 5, 7, 9, 11, 13, 15, 17, 19, 21])(
  'at b = %i, playing N is said to be at its end on its last step alone',
  (b) => {
    const played = (N: number) =>
      at({ b, N, ...onNewestTerm({ ...pathologicalParams.defaults, b, N }) });
    const { deepest, atDeepest } = at({ b, N: 30 });
    expect(atDeepest).toBe(false);
    expect([played(deepest - 1).atDeepest, played(deepest).atDeepest]).toEqual([false, true]);
  },
);
