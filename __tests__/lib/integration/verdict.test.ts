import { constant } from '@/lib/expr/constant';
import { expression } from '@/lib/expr/parse';
import { exactText } from '@/lib/expr/quantities';
import { integrandOf, typedIntegrand } from '@/lib/integration/integrand';
import type { Integral, Place } from '@/lib/integration/results';
import { integralOf } from '@/lib/integration/verdict';
import { bounds, infinite, none } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { expectPinned, expectToHold, resultsOf } from '@/tests/support/integration';
import { Precise } from '@/tests/support/precise';

const PI = Precise.acos(-1);
const LN2 = Precise.ln(2);
const EULER = new Precise('0.57721566490153286060651');
/** Si(1) and Ci(1), from Abramowitz and Stegun's series 5.2.14 and 5.2.16. */
const SI = new Precise('0.94608307036718301494135');
const CI = new Precise('0.33740392290096813466265');

const solve = (f: string, a: string, b: string): Integral =>
  finish(integralOf(typedIntegrand(f, a, b)));

const names = (places: Place[]): (string | null)[] =>
  places.map(({ exact }) => exact && exactText(exact));

describe('a bounded function is integrable, whatever its holes', () => {
  test.each([
    ['(x-2)/(x-2)', '1', '3', ['2'], 2],
    ['(x^2-1)/(x-1)', '0', '2', ['1'], 4],
    ['(1-cos(x))/x^2', '0', '1', ['0'], SI.add(Precise.cos(1)).sub(1)],
    ['(x-sin(x))/x^3', '0', '1', ['0'], SI.add(Precise.cos(1)).add(Precise.sin(1)).div(2).sub(1)],
    ['1/sin(x)-1/x', '0', 'pi/2', ['0'], Precise.div(4, PI).ln()],
    ['tan(x)*cos(x)', '0', 'pi', ['π/2'], 2],
    ['(x-1)/ln(x)', '0', '1', ['0', '1'], LN2],
    ['ln(x)*ln(1-x)', '0', '1', ['0', '1'], Precise.sub(2, PI.pow(2).div(6))],
    ['exp(-1/x)/x^3', '0', '1', ['0'], Precise.exp(-1).mul(2)],
    ['exp(1/x)/(1+exp(1/x))', '-1', '1', ['0'], 1],
    ['(x^2-2)/(x-sqrt(2))', '0', '2', [null], Precise.sqrt(8).add(2)],
    ['sin(1/x)', '0', '1', ['0'], Precise.sin(1).sub(CI)],
    ['2x*sin(1/x)-cos(1/x)', '0', '1', ['0'], Precise.sin(1)],
    ['sin(1/x)^2+cos(1/x)^2', '0', '1', ['0'], 1],
    ['(x^4-4)/(x^2-2)', '-2', '1', [null], 9],
    ['x^0', '-1', '1', ['0'], 2],
  ])('%s on [%s, %s]', (f, a, b, holes, integral) => {
    const { verdict, lebesgue } = solve(f, a, b);
    expect(verdict).toMatchObject({ kind: 'integrable', continuous: false });
    expect(verdict.kind === 'integrable' && names(verdict.holes)).toEqual(holes);
    expectPinned(lebesgue, integral);
  });

  test.each([
    ['1/x-floor(1/x)', Precise.sub(1, EULER)],
    ['(-1)^floor(1/x)', Precise.sub(1, LN2.mul(2))],
    ['1/floor(1/x)', PI.pow(2).div(6).sub(1)],
  ])('%s on [0, 1], with its infinitely many jumps', (f, integral) => {
    const { verdict, lebesgue } = solve(f, '0', '1');
    expect(verdict.kind).toBe('integrable');
    expectPinned(lebesgue, integral, 1);
  });
});

describe('continuity', () => {
  test.each([
    ['sqrt(x-0.3)', '0.3', '1.3', Precise.div(2, 3)],
    ['sqrt(x-x^2)', '0', '1', PI.div(8)],
    ['sqrt(2-x^2)', '-sqrt(2)', 'sqrt(2)', PI],
    ['sqrt(1-2x^2)', '-1/sqrt(2)', 'sqrt(2)/2', PI.div(Precise.sqrt(8))],
    ['sqrt(1-ln(x))/x', '1', 'e', Precise.div(2, 3)],
    ['sqrt(x^2-2x+1)', '0', '2', 1],
    ['sqrt(1-cos(x))', '0', '2pi', Precise.sqrt(32)],
    ['x*sin(1000x)', '0', 'pi', PI.div(-1000)],
    ['sin(200x)*cos(101x)', '0', 'pi', Precise.div(400, 200 ** 2 - 101 ** 2)],
    ['1/x', '1e-30', '1', Precise.ln(10).mul(30)],
    ['cos(x)', '0', '1e9', Precise.sin(1e9)],
  ])('is proven of %s on [%s, %s]', (f, a, b, integral) => {
    const { verdict, lebesgue } = solve(f, a, b);
    expect(verdict).toEqual({ kind: 'integrable', continuous: true, holes: [] });
    expectPinned(lebesgue, integral);
  });

  test('is not claimed across a jump next to the end of a root', () => {
    expect(solve('sqrt(x-0.3)*floor(20x)', '0.3', '0.4').verdict).toMatchObject({
      continuous: false,
    });
  });
});

describe('an unbounded function is not Riemann integrable', () => {
  test.each([
    ['tan(x)', '0', '2', ['π/2'], none('does-not-exist')],
    ['tan(x)', '0', 'pi/2', ['π/2'], infinite(1)],
    ['tan(x+1)', '0', '4', ['π/2-1', '3π/2-1'], none('does-not-exist')],
    ['1/(x^2-2x+1)', '0', '3', ['1'], infinite(1)],
    ['1/(x^2-2)^2', '0', '2', [null], infinite(1)],
    ['1/(exp(x)-2)', '0', '1', [null], none('does-not-exist')],
    ['1/(e-x)', 'e', '3', [null], infinite(-1)],
    ['1/(x-sin(x))', '0', '1', ['0'], infinite(1)],
    ['1/(x*ln(x))', '0', '0.5', ['0'], infinite(-1)],
    ['x^(-1.000001)', '0', '1', ['0'], infinite(1)],
    ['1+1e-300/x', '0', '1', ['0'], infinite(1)],
    ['x^100*exp(1/x)', '-1', '1', ['0'], infinite(1)],
    ['floor(1/x)', '0', '1', ['0'], infinite(1)],
    ['(1+sin(1/x))/x', '0', '1', ['0'], infinite(1)],
    ['1/(sin(x)-cos(x))', '0', 'pi/4', ['π/4'], infinite(-1)],
    ['abs(sin(1/x))/x', '0', '1', ['0'], infinite(1)],
    ['2x*sin(1/x^2)-2/x*cos(1/x^2)', '0', '1', ['0'], none('does-not-exist')],
  ])('%s on [%s, %s] has no finite integral', (f, a, b, poles, integral) => {
    const { verdict, lebesgue } = solve(f, a, b);
    expect(verdict.kind === 'unbounded' && names(verdict.poles)).toEqual(poles);
    expect(lebesgue).toEqual(integral);
  });

  test.each([
    ['1/sqrt(1-x^2)', '-1', '1', PI],
    ['1/sqrt(abs(x^2-2))', '0', '2', PI.div(2).add(Precise.sqrt(2).add(1).ln())],
    ['x^(-0.999)', '0', '1', 1000],
    ['x^(-1/pi)', '0', '1', PI.div(PI.sub(1))],
    ['x^(-1/3)', '-8', '1', -4.5],
    ['1/(x*ln(x)^2)', '0', '0.5', Precise.div(1, LN2)],
    ['ln(x)^4', '0', '1', 24],
    ['ln(sin(x))', '0', 'pi', PI.mul(LN2).neg()],
    ['ln(-ln(x))', '0', '1', EULER.neg()],
    ['sqrt(tan(x))', '0', 'pi/2', PI.div(Precise.sqrt(2))],
  ])('%s on [%s, %s] is still Lebesgue integrable', (f, a, b, integral) => {
    const results = resultsOf(integralOf(typedIntegrand(f, a, b)));
    for (const { verdict, lebesgue } of results) {
      expect(verdict.kind).toBe('unbounded');
      if (lebesgue) expectToHold(lebesgue, integral);
    }
    expectPinned(results[results.length - 1].lebesgue, integral);
  });
});

describe('a function that is undefined on a subinterval', () => {
  test.each([
    ['x^0.5', '-4', '4', ['-4', '0'], { a: '0' }],
    ['ln(x-0.316)', '0', '1', ['0', '0.316'], { a: '0.316' }],
    ['sqrt(1-3x)', '0', '1', ['1/3', '1'], { b: '1/3' }],
    ['sqrt(sin(x))', '0', '7', ['π', '2π'], { b: 'pi' }],
    ['sqrt(2-x^2)', '-3', '2', ['-3', null], { a: '-1.414213', b: '1.414213' }],
    ['1/floor(x)', '0', '3', ['0', '1'], { a: '1' }],
    ['1/(x-x)', '0', '1', ['0', '1'], null],
  ])(
    '%s on [%s, %s] has it named, with an interval that avoids it',
    (f, a, b, stretch, narrowed) => {
      const { verdict, lebesgue } = solve(f, a, b);
      expect(lebesgue).toEqual(none('undefined'));
      if (verdict.kind !== 'undefined') throw new Error(verdict.kind);
      expect([names([verdict.from, verdict.to]), verdict.narrowed]).toEqual([stretch, narrowed]);
      const next = { a, b, ...narrowed };
      if (narrowed) expect(solve(f, next.a, next.b).lebesgue?.kind).toBe('bounds');
    },
  );
});

test('an odd function has the integral 0 on a symmetric interval only if it has an integral', () => {
  expect(solve('x^3*cos(x)', '-e', 'e').lebesgue).toEqual(bounds(0, 0));
  expect(solve('1/x^3', '-1', '1').lebesgue).toEqual(none('does-not-exist'));
});

test('derivatives that overflow cost digits but not soundness', () => {
  expectPinned(solve('1/x', '1e-100', '1').lebesgue, Precise.ln(10).mul(100), 4);
});

test('overflow is not unboundedness, and underflow is not a division by zero', () => {
  expect(solve('exp(1000x)', '0', '1')).toMatchObject({
    verdict: { kind: 'integrable' },
    lebesgue: { kind: 'bounds', upper: Infinity },
  });
  expect(solve('9^9^9^9', '0', '1').verdict.kind).toBe('integrable');
  expect(['integrable', 'undecided']).toContain(solve('1/exp(-x)', '0', '1000').verdict.kind);
});

test.each([
  ['tan(x)', '0', '1.5707963267948966'],
  ['1/(x-0.3)', '0.3+1e-30', '1'],
  ['1/(x+10^-400)', '0', '1'],
  ['1/((x-0.3)^2+1e-40)', '0', '1'],
  ['(sin(1/x)^2+cos(1/x)^2-1)/x', '0', '1'],
  ['(abs(sin(1/x))-sin(1/x))*(abs(sin(1/x))+sin(1/x))/x', '0', '1'],
  ['sin(pi*floor(1/x))/x', '0', '1'],
])('%s on [%s, %s] only looks unbounded, and is not called so', (f, a, b) => {
  expect(['integrable', 'undecided']).toContain(
    finish(typedIntegrand(f, a, b).findings()).verdict.kind,
  );
});

test('a task that is abandoned does not spoil the proof for the next', () => {
  const integrand = integrandOf(expression('tan(x)'), constant('0'), constant('20'));
  const abandoned = integralOf(integrand);
  expect(abandoned.next()).toEqual({ done: false, value: undefined });
  abandoned.return({ verdict: { kind: 'undecided', near: 0 }, lebesgue: null });
  expect(finish(integralOf(integrand)).verdict).toMatchObject({ poles: { length: 6 } });
});
