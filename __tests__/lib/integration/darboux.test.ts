import { darbouxSums } from '@/lib/integration/darboux';
import { typedIntegrand } from '@/lib/integration/integrand';
import type { DarbouxSums, SampledSums } from '@/lib/integration/results';
import { missedCell, sampledSums } from '@/lib/integration/sampled';
import { integers } from '@/lib/math/numbers';
import { bounds, estimate, infinite, middleOf, none } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { claimed, expectPinned, resultsOf } from '@/tests/support/integration';
import { Precise } from '@/tests/support/precise';

const proven = (f: string, a: string, b: string, n: number): DarbouxSums =>
  finish(darbouxSums(typedIntegrand(f, a, b), n));

const sampled = (f: string, a: string, b: string, n: number, m = 50): SampledSums =>
  finish(sampledSums(typedIntegrand(f, a, b), n, m));

const PI = Precise.acos(-1);
const SPIKE = 'exp(-1e8*(x-0.3)^2)';
const ROOTS = Precise.sum(...integers(1, 100).map((k) => Precise.sqrt(k))).div(125);

describe('proven sums', () => {
  test.each([
    ['2^x', '0', '1', 1, 2, 1],
    ['sqrt(x-1)', '1', '5', 100, ROOTS, ROOTS.sub(0.08)],
    [SPIKE, '0', '1', 7, Precise.div(1, 7), 0],
    ['(x-2)/(x-2)', '1', '3', 4, 2, 2],
    ['exp(x)*exp(-x)', '0', '1', 10, 1, 1],
    ['x-floor(x)', '0', '3', 3, 3, 0],
    ['floor(x)*(x-floor(x))', '0.5', '1.5', 1, 0.5, 0],
    ['floor(x)+floor(-x)', '0.5', '2', 3, 0, -1.5],
    ['floor(x^2)+floor(-x^2)', '1.1', '1.7', 3, -0.4, -0.6],
    ['floor(2000x)', '0', '1', 2000, 1000.5, 999.5],
    ['floor(sin(x))', '0', 'pi', 4, PI.div(2), 0],
    ['floor(2x+sin(ln(abs(x))))', '-1', '1', 1, 4, -4],
    ['floor(ln(x))', '1', 'e', 1, Precise.exp(1).sub(1), 0],
    ['abs(x)/x', '-1', '2', 3, 1, 1],
    ['2+x^(1/3)', '-pi', 'pi', 2, PI.cbrt().add(4).mul(PI), Precise.sub(4, PI.cbrt()).mul(PI)],
    ['(1+x)^(1/x)', '0', '1', 1, Precise.exp(1), 2],
    ['-1/ln(x)', '0', '1/2', 1, Precise.div(0.5, Precise.ln(2)), 0],
    ['1/(x^2+1e-12)', '-1', '1', 1, 2e12, Precise.div(2, '1.000000000001')],
  ])('of %s on [%s, %s] with n = %i', (f, a, b, n, upper, lower) => {
    const sums = proven(f, a, b, n);
    expectPinned(sums.upper, upper);
    expectPinned(sums.lower, lower);
  });

  test.each([
    ['sin(x)', '0', 'pi'],
    ['x^2', '-1', '2'],
    ['abs(x-0.97)', '0', '2'],
  ])('give exactly 0 for the inf of %s on [%s, %s]', (f, a, b) => {
    expect(proven(f, a, b, 1).lower).toEqual(bounds(0, 0));
  });

  test('pin U − L even where it is far smaller than U', () => {
    expectPinned(proven('1000+x*(1-x)', '0', '1', 2000).gap, 0.5 / 2000);
  });

  test.each([1, 7, 2000])('are infinite across the pole of tan, with n = %i', (n) => {
    const sums = proven('tan(x)', '0', '2', n);
    expect(sums).toMatchObject({ upper: infinite(1), lower: infinite(-1), gap: infinite(1) });
    const pole = Math.floor((Math.PI / 4) * n);
    expect(sums.cell(pole)).toMatchObject({ sup: infinite(1), inf: infinite(-1) });
    expect(sums.cells?.supHi.filter((sup) => sup === Infinity)).toHaveLength(1);
  });

  test('keep the finite side of an unbounded function', () => {
    const sums = proven('abs(1/(x-1))', '0', '2', 4);
    expect(sums.upper).toEqual(infinite(1));
    expectPinned(sums.lower, 3);
  });

  test('give each side of a pole on an edge to its own cell', () => {
    const { cell } = proven('1/(x-0.3)', '0', '1', 10);
    expect([cell(2).inf, cell(3).sup]).toEqual([infinite(-1), infinite(1)]);
    expectPinned(cell(2).sup, -10);
    expectPinned(cell(3).inf, 10);
  });

  test('do not exist where the function is undefined on a subinterval', () => {
    expect(proven('x^0.5', '-4', '4', 8)).toMatchObject({ upper: none('undefined'), cells: null });
  });

  test.each(['x^3-2x', 'sin(x)/x', 'abs(x)^x'])(
    'of %s are within 1% from the first result',
    (f) => {
      const [{ upper, lower }] = resultsOf(darbouxSums(typedIntegrand(f, '-0.5', '1'), 2000));
      for (const { lo, hi } of [upper, lower].map(claimed)) {
        expect(hi - lo).toBeLessThan(0.01 * Math.abs(hi));
      }
    },
  );
});

describe('sampled sums', () => {
  test('are estimates that include both edges of each cell', () => {
    expect(sampled('2^x', '0', '1', 1, 2)).toMatchObject({
      upper: estimate(2, 'sampling'),
      lower: estimate(1, 'sampling'),
    });
  });

  test.each([
    ['1+sin(x)/2', (x) => 1 + Math.sin(x) / 2],
    ['abs(x-1)*cos(40x)', (x) => Math.abs(x - 1) * Math.cos(40 * x)],
    ['sin(1/(x+0.001))', (x) => Math.sin(1 / (x + 0.001))],
  ])('of %s skip no sample that would have counted', (text, f) => {
    const { max, min } = sampled(text, '0', '6', 300, 41);
    for (const i of integers(0, 299)) {
      const values = integers(0, 40).map((j) => f((6 * (40 * i + j)) / 12_000));
      expect(max[i]).toBeCloseTo(Math.max(...values), 10);
      expect(min[i]).toBeCloseTo(Math.min(...values), 10);
    }
  });

  test('gain no false jump from an edge that rounds down', () => {
    expect([...sampled('floor(100x)', '0', '1', 100).min]).toEqual(integers(0, 99));
  });

  test.each([
    ['tan(x)', '0', 'pi', 1, 3, 1],
    ['1/(x-0.3)', '0', '1', 10, 50, 1],
    ['x^0.5', '-4', '4', 8, 11, 40],
    ['x^0.5', '-4', '4', 2000, 200, 199_000],
  ])('of %s on [%s, %s] count each undefined point once', (f, a, b, n, m, count) => {
    const { undefinedCount, max } = sampled(f, a, b, n, m);
    expect(undefinedCount).toBe(count);
    expect(max.some((value) => value > 1e6)).toBe(false);
  });

  test.each([
    [SPIKE, '1', 7, 2],
    ['tan(x)', '2', 10, 7],
    ['x^2', '1', 10, null],
    ['sin(x)', '2pi', 100, null],
    ['exp(x)*exp(-x)-1', '1', 10, null],
  ])('of %s on [0, %s] with n = %i miss something in cell %p', (f, b, n, cell) => {
    expect(missedCell(sampled(f, '0', b, n), proven(f, '0', b, n))).toBe(cell);
  });
});

test('cancellation cannot put the sampled sums outside the true ones', () => {
  // The function is 1/24 − x²/720 + …, but doubles give it values in the millions here.
  const integrand = typedIntegrand('(cos(x)-1+x^2/2)/x^4', '0', '0.001');
  const { cells } = finish(darbouxSums(integrand, 2));
  const { upper, lower } = finish(sampledSums(integrand, 2, 200, cells));
  expect(middleOf(upper) * 24_000).toBeCloseTo(1, 5);
  expect(middleOf(lower) * 24_000).toBeCloseTo(1, 5);
});

test('sums that overflow keep their bound on the other side', () => {
  const { upper, lower } = proven('exp(x)', '0', '1000', 10);
  for (const sum of [upper, lower]) {
    expect(sum.kind === 'bounds' && [sum.lower > 1e307, sum.upper]).toEqual([true, Infinity]);
  }
});
