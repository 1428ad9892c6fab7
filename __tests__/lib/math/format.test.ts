import Decimal from 'decimal.js';
import fc from 'fast-check';
import Fraction from 'fraction.js';

import { describeQuantity, formatQuantity } from '@/lib/math/format';
import { bounds, estimate, exact, infinite, none } from '@/lib/math/quantity';
import { fromDouble, toDouble } from '@/lib/math/rational';
import { plain } from '@/lib/text/plain';
import { tex } from '@/lib/text/rich';

const shown = (quantity, format) => {
  const { main, aside } = formatQuantity(quantity, format);
  return [main, aside].filter(Boolean).map(plain).join(' ').replaceAll('\u00a0', ' ');
};

test.each([
  [exact(32), '32'],
  [exact(0), '0'],
  [exact(new Fraction(32, 243)), '32/243 ≈ 0.1317'],
  [exact(new Fraction(-2, 5)), '−2/5 = −0.4'],
  [exact(new Fraction(2000000000000001n, 1000000000n)), '2000000.000000001'],
  [exact(new Fraction(130933549, 750449700)), '≈ 0.1745'],
  [exact(new Fraction(10n ** 400n, 3n)), '≈ 3.333×10^399'],
  [exact({ form: tex('\\pi'), lower: 3.14159, upper: 3.1416 }), 'π ≈ 3.142'],
  [bounds(11552.11, 11552.12), '1.155×10^4'],
  [bounds(9.99996, 9.99997), '10.00'],
  [bounds(1.23449999, 1.23450001), '1.2345'],
  [bounds(0.81472, 0.81488), '[0.8147, 0.8149]'],
  [bounds(-0.81488, -0.81472), '[−0.8149, −0.8147]'],
  [bounds(-Infinity, 0.00119991), '≤ 0.001200'],
  [bounds(-Infinity, Infinity), '未能判定'],
  [estimate(NaN, 'float'), '未能判定'],
  [infinite(-1), '−∞'],
])('a quantity shows only digits that are known (%#)', (quantity, text) => {
  expect(shown(quantity)).toBe(text);
});

test('a slope takes four decimal places', () => {
  expect(shown(estimate(1.27168, 'fit'), { decimals: 4 })).toBe('≈ 1.2717');
  expect(shown(estimate(0.63093, 'fit'), { decimals: 4 })).toBe('≈ 0.6309');
});

test('a screen reader hears name, value and badge', () => {
  expect(describeQuantity('总长度', exact(new Fraction(32, 243)))).toBe('总长度，0.1317，精确');
  expect(describeQuantity('差商', bounds(-46410001, -46410000))).toBe(
    '差商，-4.641 乘 10 的 7 次方，严格界',
  );
  expect(describeQuantity('上和', bounds(0.81472, 0.81488))).toBe('上和，0.8147 到 0.8149，严格界');
  expect(describeQuantity('上和', infinite(1))).toBe('上和，正无穷，精确');
  expect(describeQuantity('积分', none('undecided'))).toBe('积分，未能判定');
});

const doubles = fc.double({ noNaN: true, noDefaultInfinity: true });

test('printed ends enclose the bounds, and printed digits are those of both ends', () => {
  const Wide = Decimal.clone({ precision: 1200 });
  const exactly = (x) => {
    const q = fromDouble(x);
    return new Wide(String(q.s * q.n)).div(String(q.d));
  };
  fc.assert(
    fc.property(doubles, fc.integer({ min: 0, max: 8 }), (x, k) => {
      const [lower, upper] = [x, x * (1 - 10 ** -k)].sort((p, q) => p - q);
      const ends = formatQuantity(bounds(lower, upper))
        .spoken.replace(/ 乘 10 的 (\S+) 次方/g, 'e$1')
        .split(' 到 ');
      if (ends.length === 2) return exactly(lower).gte(ends[0]) && exactly(upper).lte(ends[1]);
      const count = ends[0].replace(/e.*|\D/g, '').replace(/^0+(?=.)/, '').length;
      return [lower, upper].every((end) => exactly(end).toSignificantDigits(count).eq(ends[0]));
    }),
    { numRuns: 300 },
  );
});

test('a double survives the trip through a fraction, however long that is', () => {
  fc.assert(fc.property(doubles, (x) => toDouble(fromDouble(x)) === x));
  expect(toDouble(new Fraction(10n ** 1300n + 1n, 3n * 10n ** 1300n))).toBe(1 / 3);
});
