import type Decimal from 'decimal.js';

import { constant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { expression } from '@/lib/expr/parse';
import { isEvenAbout } from '@/lib/expr/symmetry';
import { formatQuantity } from '@/lib/math/format';
import { finish } from '@/lib/math/task';
import { tenths, workbenchParams } from '@/lib/modules/workbench/params';
import { probeOf, QUOTIENT_KINDS, quotientRows } from '@/lib/modules/workbench/quotients';
import { secantFigure } from '@/lib/modules/workbench/secant-figure';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';
import { holds, Precise } from '@/tests/support/precise';

function shown(text: string, x0: string, h: string, fx0: string | null = null): string[] {
  const [row] = finish(quotientRows(probeOf(text, x0, fx0)!, [h]));
  return QUOTIENT_KINDS.map(
    (kind) => formatQuantity(row[kind], { digits: 6, decimalOnly: true }).spoken,
  );
}

test.each([
  ['abs(x-1)', '1', '1e-8', ['1', '-1', '0']],
  ['x^2', '1e6', '1e-9', ['2000000.000000001', '1999999.999999999', '2000000']],
  ['floor(100x)', '0.29', '1e-3', ['0', '1000', '500']],
  ['sqrt(x)', '0', '0.01', ['10', '无定义', '无定义']],
  ['1/x', '0', '0.1', ['无定义', '无定义', '100']],
  ['floor(x^2)', 'sqrt(2)', '0.1', ['0', '10', '5']],
  ['sqrt(2-x^2)', 'sqrt(2)', '1', ['无定义', '-1.35219', '无定义']],
  ['1/(x-e)', 'e', '0.1', ['无定义', '无定义', '100.000']],
  ['abs(x-sqrt(2))', 'sqrt(2)', '0.1', ['1.00000', '-1.00000', '0']],
  ['floor(cos(x))', '0', '1e-8', ['-1.00000 乘 10 的 8 次方', '1.00000 乘 10 的 8 次方', '0']],
  ['sin(x)', 'pi/2', '0.1', ['-0.0499583', '0.0499583', '0']],
  ['sin(x)^2+cos(x)^2', '1', '0.1', Array(3).fill('舍入误差已淹没结果')],
])('%s at %s with h = %s has the quotients %j', (text, x0, h, quotients) => {
  expect(shown(text, x0, h)).toEqual(quotients);
});

test('a supplied value fills a hole, and never replaces a value', () => {
  expect(shown('x*sin(pi/x)', '0', '1e-4', '0')).toEqual(['0', '0', '0']);
  expect(shown('x*sin(pi/x)', '0', '2/401', '0')).toEqual(['1', '-1', '0']);
  expect(shown('x', '0', '0.1', '5')).toEqual(['1', '1', '1']);
  expect(shown('floor(ln(x))', 'e', '0.1', '5')).toEqual(['0', '10', '5']);
  // The value is 1, although no rule here shows it.
  expect(probeOf('floor(sin(x)^2+cos(x)^2)', '1', '5')).toMatchObject({
    defined: null,
    supplied: null,
  });
});

const PI = Precise.acos(-1);

test.each<[string, string, Decimal.Value, (x: Decimal) => Decimal, string?]>([
  ['sin(x)', '1', 1, (x) => x.sin()],
  ['cos(x)', '0', 0, (x) => x.cos()],
  ['sin(x)', 'pi/2', PI.div(2), (x) => x.sub(PI.div(2)).cos()],
  ['abs(sin(x))', 'pi', PI, (x) => x.sub(PI).sin().abs()],
  ['x^x', '0.3', '0.3', (x) => x.pow(x)],
  ['ln(x)', '1e9', 1e9, (x) => x.ln()],
  ['ln(x)/x', 'e', Precise.exp(1), (x) => x.ln().div(x)],
  ['abs(x-0.3)+exp(x)', '0.3', '0.3', (x) => x.sub('0.3').abs().add(x.exp())],
  ['(x-sin(x))^(1/3)', '0', 0, (x) => x.sub(x.sin()).cbrt()],
  ['x^3/(1-cos(x))', '0', 0, (x) => (x.isZero() ? x : x.pow(3).div(x.cos().neg().add(1))), '0'],
  ['sin(x)/x', '0', 0, (x) => (x.isZero() ? x.add(1) : x.sin().div(x)), '1'],
  ['x^2sin(1/x)', '0', 0, (x) => (x.isZero() ? x : x.pow(-1).sin().mul(x).mul(x)), '0'],
])('%s at %s has six right digits down to h = 1e-12', (text, x0, centre, f, fx0 = undefined) => {
  const steps = tenths(12);
  finish(quotientRows(probeOf(text, x0, fx0 ?? null)!, steps)).forEach((row, i) => {
    const h = new Precise(steps[i]);
    const [left, middle, right] = [-1, 0, 1].map((side) => f(h.mul(side).add(centre)));
    const truths = [right.sub(middle), middle.sub(left), right.sub(left).div(2)];
    QUOTIENT_KINDS.forEach((kind, k) => {
      const [found, truth] = [row[kind], truths[k].div(h)];
      if (found.kind !== 'bounds') {
        expect([formatQuantity(found).spoken, truth.abs().lt(1e-40)]).toEqual(['0', true]);
      } else {
        expect(holds({ lo: found.lower, hi: found.upper }, truth)).toBe(true);
        expect(found.upper - found.lower).toBeLessThan(1e-7 * truth.abs().toNumber());
      }
    });
  });
});

test.each([
  ['cos(x)', 'pi', true],
  ['exp(-(x-0.3)^2)', '0.3', true],
  ['x*sin(1/x)', '0', true],
  ['(2x-1)^(2/3)', '1/2', true],
  ['sin(x)', 'pi', false],
  ['cos(x)+x', '0', false],
  ['abs(1+x)', '0', false],
  ['abs(floor(x))', '0', false],
  ['cos(1+1/x)', '0', false],
  ['abs(1/(1+x)-1)', '0', false],
])('%s is even about %s: %s', (text, centre, even) => {
  expect(isEvenAbout(expression(text), (part) => valueAt(part, constant(centre)))).toBe(even);
});

test('a step of 0 is refused', () => {
  expect(workbenchParams.fields.hList.read('0.1,0').ok).toBe(false);
});

test('the legend names the graph and each secant', () => {
  const probe = probeOf('x^2', '1', null)!;
  const [row] = finish(quotientRows(probe, ['1']));
  const { legend } = drawOnPhone(secantFigure(probe, row));
  const keys = legend!.map(({ color, label }) => `${color} ${plain(label)}`);
  expect(keys).toEqual(['s1 f', 's2 向前', 's3 向后', 's4 中心']);
});

test('each secant is drawn through its two points', () => {
  const probe = probeOf('x^2', '1', null)!;
  const [row] = finish(quotientRows(probe, ['1']));
  const secants = drawOnPhone(secantFigure(probe, row)).layers.filter(
    (layer) => layer.kind === 'line' && layer.xs.length === 2,
  );
  // y = 3x − 2, y = x and y = 2x, from x = −3 to 5.
  expect(secants).toMatchObject([{ ys: [-11, 13] }, { ys: [-3, 5] }, { ys: [-6, 10] }]);
});

test.each([
  [
    'x^2',
    '1',
    [
      { text: '向前', x: 2, y: 4 },
      { text: '向后', x: 0, y: 0 },
    ],
  ],
  ['sqrt(x)', '0', [{ text: '向前', x: 1, y: 1 }]],
])('each one-sided secant of %s at %s is named at its own point', (text, x0, names) => {
  const probe = probeOf(text, x0, null)!;
  const [row] = finish(quotientRows(probe, ['1']));
  const { layers } = drawOnPhone(secantFigure(probe, row));
  expect(layers.filter(({ kind }) => kind === 'label')).toMatchObject(names);
});

test.each([
  ['2/5、2/41、2/401', ['2/5', '2/41', '2/401']],
  ['0.1、0.01', ['0.1', '0.01']],
  ['1、3，pi、100', ['1/3', 'pi/100']],
])('the steps %s are read as %j', (text, value) => {
  expect(workbenchParams.fields.hList.read(text)).toMatchObject({ ok: true, value });
});
