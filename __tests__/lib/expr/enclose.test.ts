import fc from 'fast-check';

import { enclose, slope, taylor } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { expression } from '@/lib/expr/parse';
import { fromRational } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import { fromDouble } from '@/lib/math/rational';
import { holds, precise } from '@/tests/support/precise';
import { numeral, randomExpression, X } from '@/tests/support/random-expression';

const ROUNDING = 1e-28;

const meant = randomExpression([X, X, X, X, ...['1', '2', '0.3', '0.5'].map(numeral)], 4);

const cells = fc
  .tuple(fc.integer({ min: -24, max: 24 }), fc.constantFrom(7, 8), fc.constantFrom(1e-3, 0.125, 2))
  .map(([k, parts, width]) => ({ lo: k / parts, hi: k / parts + width }));

const RUNS = { numRuns: 500 };

test('bounds hold the true value, and what they say of definedness is true', () => {
  fc.assert(
    fc.property(meant, cells, fc.nat(2), ({ text, at }, cell, pick) => {
      const x = [cell.lo, I.midpoint(cell), cell.hi][pick];
      const truth = at(precise(x));
      const range = enclose(expression(text), cell);
      const value = valueAt(expression(text), fromRational(fromDouble(x)));
      if (truth.isNaN()) return range.defined !== 'everywhere' && value.kind !== 'value';
      if (range.defined === 'nowhere' || value.kind === 'undefined') return false;
      return holds(range, truth, ROUNDING) && holds(value.bounds, truth, ROUNDING);
    }),
    RUNS,
  );
});

test('the slope holds the difference quotient, and the series obeys Taylor’s theorem', () => {
  fc.assert(
    fc.property(meant, cells, fc.integer({ min: 1, max: 6 }), ({ text, at }, cell, order) => {
      const f = expression(text);
      const [a, b] = [precise(cell.lo), precise(cell.hi)];
      const [start, end] = [at(a), at(b)];
      fc.pre(!start.add(end).isNaN());
      expect(holds(slope(f, cell), end.sub(start).div(b.sub(a)), ROUNDING)).toBe(true);

      const across = taylor(f, cell, order);
      const atStart = taylor(f, I.point(cell.lo), order);
      if (!across || !atStart) return;
      const h = I.sub(I.point(cell.hi), I.point(cell.lo));
      const sum = atStart
        .slice(0, order)
        .reduceRight((rest, c) => I.add(c, I.mul(h, rest)), across[order]);
      expect(holds(sum, end, ROUNDING)).toBe(true);
    }),
    RUNS,
  );
});

test.each([
  ['tan(x)', [0, 1, 0, 1 / 3, 0, 2 / 15]],
  ['ln(1+x)', [0, 1, -1 / 2, 1 / 3, -1 / 4, 1 / 5]],
  ['exp(sin(x))', [1, 1, 1 / 2, 0, -1 / 8, -1 / 15]],
  ['(1+x)^(1+x)', [1, 1, 1, 1 / 2, 1 / 3, 1 / 12]],
  ['1/sqrt(1-4x)', [1, 2, 6, 20, 70, 252]],
])('%s has its textbook series at 0', (text, coefficients) => {
  const series = taylor(expression(text), I.point(0), 5) ?? [];
  expect(series.map(({ lo, hi }) => [lo, hi])).toEqual(
    coefficients.map((c) => [expect.closeTo(c, 10), expect.closeTo(c, 10)]),
  );
});

test.each([
  ['sqrt(1-x^2)', -1, 1, 'everywhere', true, false],
  ['abs(x)', 0, 1, 'everywhere', true, true],
  ['abs(x)', -1, 1, 'everywhere', true, false],
  ['floor(x)', 0, 1, 'everywhere', false, false],
  ['tan(x)', 0, 2, 'maybe', false, false],
  ['x^x', -0.9, -0.1, 'nowhere', false, false],
  ['x+tan(pi/2)', 0, 1, 'nowhere', false, false],
])('%s on [%d, %d] is defined %s', (text, lo, hi, defined, continuous, smooth) => {
  expect(enclose(expression(text), { lo, hi })).toMatchObject({ defined, continuous });
  expect(taylor(expression(text), { lo, hi }, 2) !== null).toBe(smooth);
});
