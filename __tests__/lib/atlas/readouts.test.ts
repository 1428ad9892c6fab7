import { atlas } from '@/lib/atlas/catalogue';
import { fractionsUpTo } from '@/lib/math/farey';
import { isFraction, type Quantity } from '@/lib/math/quantity';
import { toDouble } from '@/lib/math/rational';

function endsOf(quantity: Quantity): number[] {
  if (quantity.kind === 'bounds') return [quantity.lower, quantity.upper];
  if (quantity.kind !== 'exact') throw new Error(`A readout is ${quantity.kind}`);
  const { value } = quantity;
  return isFraction(value) ? [toDouble(value)] : [value.lower, value.upper];
}

function readoutsOf(id: string, values: Record<string, number | string>): number[][] {
  return atlas
    .find(id)!
    .view.show(values)
    .readouts.map(({ quantity }) => endsOf(quantity));
}

const { PI, SQRT1_2, sqrt, exp, log } = Math;

test.each<[string, Record<string, number | string>, number[]]>([
  ['cantor-function', { n: 5 }, [32 / 243, 1]],
  ['cantor-set', { n: 3 }, [8 / 27, 8]],
  ['fat-cantor-set', { n: 2 }, [5 / 32, 5 / 8]],
  ['fat-cantor-indicator', { n: 2 }, [3 / 16, 1 / 16]],
  ['cantor-homeomorphism', { n: 2 }, [4 / 9, 13 / 9]],
  ['cantor-gaps', { n: 3 }, [7 / 27, 7 / 27 - 1 / 4]],
  // (3/10, 7/10), (7/30, 13/30) and (37/60, 43/60) join into one interval.
  ['small-dense-open-set', { n: 3, eps: 0.8 }, [17 / 60, 29 / 60]],
  ['small-dense-open-set', { n: 2, eps: 0.2 }, [0.45, 0.15]],
  ['reciprocal-set', { k: 40 }, [80, log(80) / log(1600)]],
  ['rationals', { q: 5 }, [11, 1 / 5]],
  ['irrationals', { n: 100 }, [0.01, 0.7]],
  ['vitali-set', { a: 0.02, n: 51 }, [1.02, -0.02]],
  ['koch-curve', { n: 3 }, [64, 64 / 27]],
  ['peano-curve', { n: 2 }, [81, SQRT1_2 / 9]],
  ['thomae', { N: 5 }, [11, SQRT1_2 - 2 / 3]],
  ['x-sin-reciprocal', { n: 7 }, [2 / (15 * PI), -1]],
  ['sin-reciprocal', { n: 3 }, [2 / (13 * PI), 2]],
  ['sin-square', { n: 1 }, [PI / (sqrt(2.5 * PI) + sqrt(3.5 * PI)), 2]],
  ['x2-sin-reciprocal', { of: 'f', n: 4 }, [1 / (4 * PI), -1]],
  ['positive-slope-wiggle', { n: 9 }, [1 / (18 * PI), -1]],
  ['wiggly-minimum', { n: 4 }, [2 / (4 * PI) ** 4, (2 / PI - 1) / (4 * PI) ** 2]],
  // 0.3 is 0.01001… in binary, and the slope is the count of zeros less the count of ones.
  ['takagi', { x: 0.3, m: 5 }, [2, 1]],
  // Si(π), the Wilbraham–Gibbs constant.
  ['sinc-integral', { n: 1 }, [1.851937051982466, 1.851937051982466]],
  ['flat-function', { k: 3, x: 0.5 }, [exp(-4), 8 * exp(-4)]],
  ['runge', { n: 2, x: 0.4 }, [1 / 5, 1 / 5 - (1 - 4)]],
  ['ramp', { k: 0.35 }, [0]],
  ['ramp', { k: -0.5 }, [1 / 4]],
  ['x-cos-reciprocal', { n: 2 }, [5 / 6, 3 / 2 + 5 / 6]],
  ['x2-sin-reciprocal-square', { n: 1 }, [8 / (3 * PI), 8 / (3 * PI)]],
  ['reciprocal-root', { delta: 0.01 }, [1.8, log(100)]],
  ['harmonic-series', { k: 2 }, [1 / 4, 7 / 12, 25 / 12]],
  ['parabola-ridge', { path: 'parabola', t: 0.75 }, [15 / 16, 1 / 2]],
  ['nested-open-intervals', { x: 0.2 }, [5, 1 / 5]],
])('%s at %j reads as its closed forms', (id, values, expected) => {
  const readouts = readoutsOf(id, values);
  expect(readouts).toHaveLength(expected.length);
  readouts.forEach((ends, i) => ends.forEach((end) => expect(end).toBeCloseTo(expected[i], 12)));
});

test('the mean of sin(1/x) over [0, 1/10] is sin 10 − 10 Ci(10)', () => {
  let cosineIntegral = 0.5772156649015329 + log(10);
  for (let k = 2, term = 1; k < 80; k += 2) {
    term *= -100 / (k * (k - 1));
    cosineIntegral += term / k;
  }
  const [[lower, upper]] = readoutsOf('darboux-without-primitive', { h: 0.1 });
  expect(lower).toBeLessThan(Math.sin(10) - 10 * cosineIntegral);
  expect(upper).toBeGreaterThan(Math.sin(10) - 10 * cosineIntegral);
});

test('the fractions up to a denominator come reduced and in order', () => {
  expect(fractionsUpTo(1).join(' ')).toBe('0,1 1,1');
  expect(fractionsUpTo(4).join(' ')).toBe('0,1 1,4 1,3 1,2 2,3 3,4 1,1');
});
