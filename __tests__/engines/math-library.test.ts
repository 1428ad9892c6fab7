// Proven bounds assume that these functions err by at most 2 ulp; see lib/math/rounding.ts.
import { integers } from '@/lib/math/numbers';
import { ENGINES, evaluateOn } from '@/tests/support/engines';
import { precise } from '@/tests/support/precise';

/** Points spread evenly, but on no grid, between two numbers. */
const spread = (from: number, to: number, stride = Math.SQRT2): number[] =>
  integers(1, 80).map((i) => from + (to - from) * ((i * stride) % 1));

const powersOfTen = (from: number, to: number): number[] => spread(from, to).map((k) => 10 ** k);
const nearOne = powersOfTen(-15, -1).map((x, i) => (i % 2 ? 1 + x : 1 - x));
const alone = (...lists: number[][]): number[][] => lists.flat().map((x) => [x]);
const paired = (xs: number[], ys: number[]): number[][] => xs.map((x, i) => [x, ys[i]]);

// A poor reduction of the angle shows at large arguments, and next to the multiples of π/2.
const quarterTurns = powersOfTen(0, 12).map((k) => (Math.round(k) * Math.PI) / 2);
const angles = alone(spread(-7, 7), powersOfTen(-20, 40), quarterTurns);
const powers = [
  ...paired(spread(0, 1), spread(1, 200, Math.E).map(Math.round)),
  ...paired(powersOfTen(-20, 20), spread(-15, 15, Math.E)),
  ...nearOne.map((x) => [x, 100 / (x - 1)]),
];

describe.each([
  ['Math.sin(x)', 'sin', angles],
  ['Math.cos(x)', 'cos', angles],
  ['Math.exp(x)', 'exp', alone(spread(-745, 709), spread(-2, 2), powersOfTen(-20, 0))],
  ['Math.log(x)', 'ln', alone(powersOfTen(-320, 308), spread(0, 4), nearOne)],
  ['Math.pow(x, y)', 'pow', powers],
  ['x ** y', 'pow', powers],
])('%s', (call, method, points) => {
  test.each(ENGINES)('errs by at most 2 ulp on %s', (engine) => {
    const found = evaluateOn(engine, `${JSON.stringify(points)}.map(([x, y]) => ${call})`);
    const misses = points.filter(([x, ...rest], i) => {
      const truth = precise(x)[method](...rest.map(precise));
      const size = truth.abs().toNumber();
      const nearest = 2 ** Math.round(Math.log2(size));
      const ulp = Math.max(
        (nearest > size ? nearest / 2 : nearest) * Number.EPSILON,
        Number.MIN_VALUE,
      );
      return !truth
        .sub(precise(found[i]))
        .abs()
        .lte(precise(2 * ulp));
    });
    expect(misses).toEqual([]);
  });
});
