import type Decimal from 'decimal.js';
import fc from 'fast-check';

import { enclose, slope, taylor } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { expression } from '@/lib/expr/parse';
import { fromRational } from '@/lib/expr/real';
import * as I from '@/lib/math/interval';
import { fromDouble } from '@/lib/math/rational';
import { holds, precise, Precise } from '@/tests/support/precise';

/** A text with its meaning, written apart from the parser and the table. NaN is undefined. */
interface Meant {
  text: string;
  at(x: Decimal): Decimal;
}

const UNDEFINED = new Precise(NaN);
const ROUNDING = 1e-28;

/** Skips the cases that sixty digits cannot settle: vast values, and near misses of a singular point. */
function clear(u: Decimal): Decimal {
  const miss = u.sub(u.round()).abs();
  fc.pre(u.isNaN() || (u.abs().lt(1e9) && (miss.isZero() || miss.gt(1e-20))));
  return u;
}

const UNARY: Record<string, (u: Decimal) => Decimal> = {
  'sin(#)': (u) => u.sin(),
  'cos(#)': (u) => u.cos(),
  'tan(#)': (u) => u.sin().div(u.cos()),
  'exp(#)': (u) => u.exp(),
  'ln(#)': (u) => (u.gt(0) ? u.ln() : UNDEFINED),
  'sqrt(#)': (u) => u.sqrt(),
  'abs(#)': (u) => u.abs(),
  'floor(#)': (u) => u.floor(),
  '-(#)': (u) => u.neg(),
  '(#)^3': (u) => u.pow(3),
  '(#)^-2': (u) => (u.isZero() ? UNDEFINED : u.pow(-2)),
  '(#)^1.5': (u) => u.sqrt().pow(3),
  '(#)^(1/3)': (u) => u.cbrt(),
  '(#)^(2/3)': (u) => u.cbrt().pow(2),
};

const BINARY: Record<string, (u: Decimal, v: Decimal) => Decimal> = {
  '(#)+(#)': (u, v) => u.add(v),
  '(#)-(#)': (u, v) => u.sub(v),
  '(#)*(#)': (u, v) => u.mul(v),
  '(#)/(#)': (u, v) => (v.isZero() ? UNDEFINED : u.div(v)),
  '(#)^(0x+#)': (u, v) => (u.add(v).isNaN() || (u.isZero() && v.lte(0)) ? UNDEFINED : u.pow(v)),
};

const { meant } = fc.letrec<{ meant: Meant }>((tie) => ({
  meant: fc.oneof(
    { maxDepth: 4, depthSize: 'large' },
    fc
      .constantFrom('x', 'x', 'x', 'x', '1', '2', '0.3', '0.5')
      .map((text): Meant => ({ text, at: (x) => (text === 'x' ? x : new Precise(text)) })),
    fc
      .tuple(fc.constantFrom(...Object.keys(UNARY)), tie('meant'))
      .map(([form, u]): Meant => ({
        text: form.replace('#', u.text),
        at: (x) => clear(UNARY[form](u.at(x))),
      })),
    fc
      .tuple(fc.constantFrom(...Object.keys(BINARY)), tie('meant'), tie('meant'))
      .map(([form, u, v]): Meant => ({
        text: form.replace('#', u.text).replace('#', v.text),
        at: (x) => clear(BINARY[form](u.at(x), v.at(x))),
      })),
  ),
}));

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
