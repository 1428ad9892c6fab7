import fc from 'fast-check';

import { describeExprError } from '@/lib/content/expr';
import { compareConstants, constant, foldText, readConstant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { expression, type ExprError, parse } from '@/lib/expr/parse';
import { rationalOf } from '@/lib/expr/real';
import { sample } from '@/lib/expr/sample';
import { substitute } from '@/lib/expr/substitute';
import { toTex } from '@/lib/expr/tex';

function errorOf(text: string): ExprError {
  const parsed = parse(text);
  if (parsed.ok) throw new Error(`${text} was accepted`);
  return parsed.error;
}

function exactly(text: string, x: string): string | undefined {
  const value = valueAt(expression(text), constant(x));
  return value.kind === 'value' ? rationalOf(value)?.toFraction() : value.kind;
}

test.each([
  ['(x)(5)+1', '2', '11'],
  ['-x^4', '2', '-16'],
  ['3*x^-2', '2', '3/4'],
  ['x²', '3', '9'],
  ['2³x', '5', '40'],
  ['2^x²', '3', '512'],
  ['2^(-x)x', '3', '3/8'],
  ['x⁻¹', '4', '1/4'],
  ['sqrt(x)', '4/9', '2/3'],
  ['x^0.2', '-32', '-2'],
  ['x^(3^-1)', '-8', 'undefined'],
  ['sin(x)+cos(2x)', 'pi/6', '1'],
  ['tan(x)', '-5pi/4', '-1'],
  ['x/pi', '3pi', '3'],
  ['0*exp(x)', '1', '0'],
  ['(-1)^(1e300+1)', '0', '-1'],
  ['floor(sqrt(x)^2)', '2', 'undecided'],
  ['1/(exp(x)-e)', '1', 'undecided'],
])('%s at %s is exactly %s', (text, x, value) => {
  expect(exactly(text, x)).toBe(value);
});

test.each([
  ['sin(x', 5, ['sin(x)']],
  ['x*4 5', 4, ['x*4*5', 'x*45']],
  ['x2', 1, ['x*2', 'x^2']],
  ['1/2x', 3, ['1/(2x)', '(1/2)x']],
  ['1+e^2x', 5, ['1+e^(2x)', '1+e^2*x']],
  ['x²^3', 2, ['(x²)^3', 'x^(2^3)']],
  ['2sin(x)⁻¹^3+1', 9, ['2(sin(x)⁻¹)^3+1', '2sin(x)^((-1)^3)+1']],
  ['sinx', 3, ['sin(x)']],
  ['sin2xcosx+1', 3, ['sin(2x)cos(x)+1']],
  ['sin^2(x)', 3, ['sin(x)^2']],
  ['sin²x', 3, ['sin(x)^2']],
  ['sin^-1(x)', 3, []],
  ['log(x)', 0, ['ln(x)']],
  ['xlogx', 0, ['x*ln(x)']],
  ['log2(x)', 0, ['(ln(x)/ln(2))']],
  ['log2x', 0, ['(ln(x)/ln(2))', 'ln(2x)']],
  ['log_2 x', 0, ['(ln(x)/ln(2))']],
  ['log2-x', 0, ['ln(2)-x']],
  ['|x|', 0, ['abs(x)']],
  ['||x|-1|+|x|', 0, ['abs(abs(x)-1)+abs(x)']],
  ['ln|x|', 2, ['ln(abs(x))']],
  ['x**2', 2, ['x^2']],
  ['√x', 0, ['sqrt(x)']],
  ['√2x', 0, ['sqrt(2)x', 'sqrt(2x)']],
  ['[x]', 0, ['floor(x)', '(x)']],
  ['e^{2x}', 2, ['e^(2x)']],
  ['y=x', 0, ['x']],
  ['f(x) = x²', 0, ['x²']],
  ['1——x', 1, ['1-x']],
  ['0，5x', 1, ['0.5x']],
  ['x)', 1, ['x']],
])('%s is refused at %i and mended to %j', (text, at, mends) => {
  expect(errorOf(text)).toMatchObject({ at, mends });
});

test('an error names its place, counting from 1', () => {
  expect(describeExprError(errorOf('sin(x'))).toBe('第 6 个字符处缺少右括号');
});

test('n outside the term of a sequence is told where it belongs', () => {
  expect(describeExprError(errorOf('x/n'))).toMatch(/^第 3 个字符处不能用 n.*极限函数/);
});

test('input past a limit is refused, and a tower of powers only overflows', () => {
  expect(errorOf('1e999999999').cause).toBe('number-out-of-range');
  expect(errorOf('1e-999999999').cause).toBe('number-out-of-range');
  expect(errorOf('1'.repeat(41)).cause).toBe('too-many-digits');
  expect(errorOf('('.repeat(10_000)).cause).toBe('too-long');
  expect(errorOf(`${'('.repeat(41)}x${')'.repeat(41)}`).cause).toBe('too-deep');
  expect(exactly(`${'('.repeat(40)}x${')'.repeat(40)}`, '1')).toBe('1');
  expect(valueAt(expression('9^9^9^9'), constant('0'))).toMatchObject({
    kind: 'value',
    bounds: { hi: Infinity },
  });
});

test('no text makes the parser throw, and every mend parses', () => {
  const pieces = [...'x1.e+-*/^()|[]{}√=,²π（。 _t', 'sin', 'log', 'sinh', '……', '——', '1e9', '😀'];
  const mathematical = fc.array(fc.constantFrom(...pieces)).map((list) => list.join(''));
  fc.assert(
    fc.property(fc.oneof(mathematical, mathematical, fc.string({ unit: 'binary' })), (text) => {
      const parsed = parse(text);
      if (parsed.ok) return expect(toTex(parsed.expr)).not.toMatch(/undefined|NaN/);
      const { at, token, mends } = parsed.error;
      expect(text.startsWith(token, at) && at <= text.length).toBe(true);
      expect(describeExprError(parsed.error)).toContain(`第 ${at + 1} 个字符`);
      expect(mends.filter((mend) => !parse(mend).ok)).toEqual([]);
    }),
    { numRuns: 5000 },
  );
});

test.each([
  ['-x^2', '-x^{2}'],
  ['(-x)^2', '\\left(-x\\right)^{2}'],
  ['1-(x-1)', '1-\\left(x-1\\right)'],
  ['1--2x', '1-\\left(-2 x\\right)'],
  ['2*3', '2\\cdot 3'],
  ['2(1/3)', '2\\cdot \\frac{1}{3}'],
  ['2πx', '2 \\pi x'],
  ['2e3^x', '\\left(2\\times10^{3}\\right)^{x}'],
])('%s is echoed as %s', (text, tex) => {
  expect(toTex(expression(text))).toBe(tex);
});

test('n is a name only where it is asked for', () => {
  expect(errorOf('nx').cause).toBe('unknown-name');
  const third = substitute(expression('nx^n', ['x', 'n']), 'n', 3);
  expect([...sample(third, Float64Array.of(-1, 2))]).toEqual([-3, 24]);
});

describe('constants', () => {
  test('are read as typed on a Chinese keyboard', () => {
    expect(foldText('－１。５×１０²')).toBe('-1.5*10^(2)');
    expect(constant('１、３').rational?.toFraction()).toBe('1/3');
    expect(constant('π÷2')).toMatchObject({ rational: null, approx: Math.PI / 2 });
  });

  test.each([
    ['x', 'unknown-name'],
    ['tan(pi/2)', 'undefined-value'],
    ['sin(1e300)', 'undecided-value'],
    ['9^9^9^9', 'value-out-of-range'],
  ])('%s is refused as %s', (text, cause) => {
    expect(readConstant(text)).toMatchObject({ ok: false, error: { cause } });
  });

  test.each([
    ['0.1+0.2', '0.3', 0],
    ['1+1e-30', '1', 1],
    ['pi', 'pi+1e-30', -1],
    ['e', 'E', 0],
    ['sqrt(2)^2', '2', null],
  ])('%s against %s gives %s', (a, b, order) => {
    expect(compareConstants(constant(a), constant(b))).toBe(order);
  });
});
