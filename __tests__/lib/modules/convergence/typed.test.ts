import { figureText } from '@/lib/content/convergence/figures';
import { toTex } from '@/lib/expr/tex';
import { exact, infinite, none, provenRange, type Quantity } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { analyseTyped } from '@/lib/modules/convergence/analyse';
import { badSetOf } from '@/lib/modules/convergence/bad-set';
import { normOf, supOf } from '@/lib/modules/convergence/distances';
import { convergenceParams } from '@/lib/modules/convergence/params';
import { trendFigure, trendOf } from '@/lib/modules/convergence/trend';
import { typedSequence } from '@/lib/modules/convergence/typed';
import { drawOnPhone } from '@/tests/bench/draw';
import reference from '@/tests/reference/convergence.json';

function measure(expr: string, limit: string, n: number, { p = 2, eps = 0.1, x = '0.5' } = {}) {
  const term = typedSequence(expr, limit)!(n);
  const distances = {
    sup: finish(supOf(term)),
    badSet: finish(badSetOf(term, eps)),
    norm: finish(normOf(term, p)),
  };
  return analyseTyped(term, { ...convergenceParams.defaults, p, eps, x }, distances);
}

/** The slack allows for the rounding of the expected double itself. */
function expectEnclosed(quantity: Quantity | null, value: number): void {
  const { lo, hi } = provenRange(quantity!)!;
  expect(lo).toBeLessThanOrEqual(value * (1 + 1e-13));
  expect(hi).toBeGreaterThanOrEqual(value * (1 - 1e-13));
  expect(hi - lo).toBeLessThanOrEqual(2e-5 * value + 1e-10);
}

const SPELLINGS: Record<string, string> = {
  power: 'x^n',
  alternating: '(-x)^n',
  tent: '(1-abs(2x-1))/n',
};

test.each(reference.cases.filter(({ sequence }) => sequence in SPELLINGS))(
  'typing $sequence encloses its reference values at n = $n, p = $p, ε = $eps',
  (row) => {
    const { gauges } = measure(SPELLINGS[row.sequence], '0', row.n, {
      p: Number(row.p),
      eps: Number(row.eps),
    });
    expectEnclosed(gauges.uniform, Number(row.sup));
    expectEnclosed(gauges.measure, Number(row.measure));
    expectEnclosed(gauges.lp, Number(row.norm));
  },
);

test('a typed sequence gets no ticks', () => {
  expect(measure('x/n', '0', 200)).toMatchObject({
    holds: null,
    convergesAtProbe: null,
    gauges: { ae: none('undecided') },
  });
});

test('nx/(1 + n²x²) has its peak of 1/2, and exceeds ε between the roots of a quadratic', () => {
  const { gauges } = measure('n*x/(1+(n*x)^2)', '0', 200, { p: 1 });
  expectEnclosed(gauges.uniform, 0.5);
  expectEnclosed(gauges.measure, Math.sqrt(96) / 200);
  expectEnclosed(gauges.lp, Math.log(1 + 200 ** 2) / 400);
});

test('(1 + x/n)ⁿ is furthest from eˣ at 1', () => {
  const { gauges } = measure('(1+x/n)^n', 'exp(x)', 8, { p: 1 });
  expectEnclosed(gauges.uniform, Math.E - 1.125 ** 8);
  expectEnclosed(gauges.lp, Math.E - 1 - (8 / 9) * (1.125 ** 9 - 1));
});

test('|sin 2πnx| exceeds 1/2 on two thirds of the interval', () => {
  const { gauges } = measure('sin(2*pi*n*x)', '0', 20, { eps: 0.5 });
  expectEnclosed(gauges.measure, 2 / 3);
  expectEnclosed(gauges.lp, Math.SQRT1_2);
});

test('a spike far thinner than a pixel is not missed', () => {
  const { gauges } = measure('exp(-(n^3*(x-1/3))^2)', '0', 100, { p: 1 });
  expectEnclosed(gauges.uniform, 1);
  expectEnclosed(gauges.measure, 2e-6 * Math.sqrt(Math.LN10));
  expectEnclosed(gauges.lp, 1e-6 * Math.sqrt(Math.PI));
});

test('the sup of xⁿ − ⌊x⌋ is 1 although no point attains it', () => {
  expectEnclosed(measure('x^n', 'floor(x)', 50).gauges.uniform, 1);
});

test('1/(n√x) is unbounded, in L¹ and not in L²', () => {
  const { gauges } = measure('1/(n*sqrt(x))', '0', 20, { x: '0' });
  expect(gauges).toMatchObject({
    pointwise: none('undefined'),
    uniform: infinite(1),
    lp: infinite(1),
  });
  expectEnclosed(gauges.measure, 0.25);
  expectEnclosed(measure('1/(n*sqrt(x))', '0', 20, { p: 1 }).gauges.lp, 0.1);
});

test('a constant error of exactly ε is nowhere above it', () => {
  expect([9, 10].map((n) => measure('1/n', '0', n).gauges.measure)).toEqual([exact(1), exact(0)]);
});

test('a term with no value on a subinterval has no distances', () => {
  const nothing = none('undefined');
  expect(measure('sqrt(x-1/n)', '0', 4)).toMatchObject({
    undefinedPiece: true,
    gauges: { uniform: nothing, measure: nothing, lp: nothing },
  });
});

test('n is a name in the term alone', () => {
  expect(typedSequence('x', 'n')).toBeNull();
  expect(typedSequence('sin(x', '0')).toBeNull();
});

test('the trend of x/n encloses 1/n from the first term to the 200th', () => {
  const points = finish(trendOf(typedSequence('x/n', '0')!, 1, 0.1));
  expect([points[0].n, points[points.length - 1].n]).toEqual([1, 200]);
  for (const { n, sup, badMeasure, norm } of points) {
    for (const [range, value] of [
      [sup, 1 / n],
      [badMeasure, Math.max(0, 10 - n) / 10],
      [norm, 0.5 / n],
    ] as const) {
      expect(range!.lo).toBeLessThanOrEqual(value);
      expect(range!.hi).toBeGreaterThanOrEqual(value);
    }
  }
});

test('a line break in either field never makes two sequences one', () => {
  const limits = [typedSequence('x\n+1', '+2'), typedSequence('x', '+1\n+2')].map((sequence) =>
    toTex(sequence!(1).limit),
  );
  expect(limits).toEqual(['2', '1+2']);
});

test.each([
  ['1/(n*x)', true],
  ['x/n', false],
])('the trend of %s says that it leaves values out: %s', (expr, said) => {
  const { legend } = drawOnPhone(
    trendFigure(finish(trendOf(typedSequence(expr, '0')!, 1, 0.1)), 1),
  );
  expect(legend.some(({ label }) => label === figureText.leftOut)).toBe(said);
});
