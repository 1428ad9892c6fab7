import { integralText } from '@/lib/content/integral/text';
import { darbouxFigure } from '@/lib/darboux/figure';
import { intervalFault, problemOf, sumsOf } from '@/lib/darboux/problem';
import { rationalOf } from '@/lib/expr/real';
import { thomaePoints } from '@/lib/math/farey';
import { middleOf } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { slicingOf } from '@/lib/modules/integral/slices';
import { trendFigure, trendOf } from '@/lib/modules/integral/trend';
import { drawOnPhone } from '@/tests/bench/draw';
import darboux from '@/tests/reference/darboux.json';
import thomae from '@/tests/reference/thomae.json';
import verdicts from '@/tests/reference/verdicts.json';

const sliced = (fn, expr, a, b, count) => finish(slicingOf(problemOf(fn, expr, a, b), count));

test('an interval must run upward and be wide enough to draw', () => {
  expect(intervalFault('1', '1')).toBe('reversed');
  expect(intervalFault('pi', '3')).toBe('reversed');
  expect(intervalFault('3.141592653589793', 'pi')).toBe('too-narrow');
  expect(intervalFault('1', '1+1e-14')).toBe('too-narrow');
  for (const { a, b } of [...darboux.cases, ...thomae.cases, ...verdicts.cases]) {
    expect(intervalFault(a, b)).toBeNull();
  }
});

test('the step function takes 1, 2 and 3 on sets of measure 1/3, 1/4 and 5/12', () => {
  const { slices, sum } = sliced('step', '', '0', '1', 4);
  expect(slices.map(({ measure }) => rationalOf(measure).toFraction())).toEqual([
    '0',
    '1/3',
    '1/4',
    '5/12',
  ]);
  expect(sum.value.toFraction()).toBe('25/12');
});

test("Thomae's function lies in [1/4, 1/2) at denominators 3 and 4", () => {
  const { set, measure } = sliced('thomae', '', '0', '1', 4).slices[1];
  expect(thomaePoints([0, 1], set.least, set.most).xs).toEqual([1 / 3, 2 / 3, 1 / 4, 3 / 4]);
  expect(measure.bounds).toEqual({ lo: 0, hi: 0 });
});

test.each([
  ['x^2', '0', '1', [0.5, Math.SQRT1_2 - 0.5, Math.sqrt(0.75) - Math.SQRT1_2, 1 - Math.sqrt(0.75)]],
  ['sin(x)', '0', '2pi', [2, 1, 1, 2].map((k) => (k * Math.PI) / 3)],
  ['floor(4x)', '0', '1', [0.25, 0.25, 0.25, 0.25]],
])('the preimages of %s have the measures of their closed forms', (expr, a, b, expected) => {
  sliced('expr', expr, a, b, 4).slices.forEach(({ measure: { bounds } }, k) => {
    expect(bounds.lo).toBeLessThanOrEqual(expected[k]);
    expect(bounds.hi).toBeGreaterThanOrEqual(expected[k]);
    expect(bounds.hi - bounds.lo).toBeLessThan(1e-7);
  });
});

test('an unbounded function gets no Lebesgue sum', () => {
  expect(sliced('expr', '1/x', '0', '1', 4).sum).toBeNull();
});

test('the upper sum of x on [0, 1] is (n + 1)/2n all along the trend', () => {
  for (const { n, upper } of finish(trendOf(problemOf('expr', 'x', '0', '1')))) {
    expect(middleOf(upper)).toBeCloseTo((n + 1) / (2 * n), 10);
  }
});

test('a spike keeps its full height when cells are merged for drawing', () => {
  const problem = problemOf('expr', 'exp(-1e8*(x-0.3)^2)', '0', '1');
  const figure = darbouxFigure(problem, finish(sumsOf(problem, 1999)), {
    chosen: null,
    missed: null,
  });
  const [upper] = figure.draw({
    x: [0, 1],
    y: [0, 1],
    width: 300,
    height: 200,
    columns: 200,
  }).layers;
  expect(Math.max(...upper.corners.filter((_, i) => i % 4 === 3))).toBeCloseTo(1, 6);
});

test('the trend says which sum is infinite, since it cannot draw it', () => {
  const keys = (expr) => {
    const sums = finish(sumsOf(problemOf('expr', expr, '0', '1'), 4));
    return drawOnPhone(trendFigure([], sums, null))
      .legend.slice(0, 2)
      .map(({ label }) => label);
  };
  const { upper, lower, infinite } = integralText.legend;
  expect(keys('1/sqrt(x)')).toEqual([infinite.upper, lower]);
  expect(keys('ln(x)')).toEqual([upper, infinite.lower]);
});
