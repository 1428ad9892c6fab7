import { typedIntegrand } from '@/lib/integration/integrand';
import type { VolumeMethod } from '@/lib/integration/results';
import { volumeOf } from '@/lib/integration/volume';
import { infinite, none, type Quantity } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import { expectPinned } from '@/tests/support/integration';
import { Precise } from '@/tests/support/precise';

const PI = Precise.acos(-1);

const volume = (method: VolumeMethod, f: string, a: string, b: string): Quantity | null =>
  finish(volumeOf(typedIntegrand(f, a, b), method)).volume;

test.each([
  ['disk', 'sqrt(2-x^2)', '-sqrt(2)', 'sqrt(2)', Precise.sqrt(128).div(3)],
  ['shell', 'sqrt(2-x^2)', '-sqrt(2)', 'sqrt(2)', Precise.sqrt(32).div(3)],
  ['shell', 'cos(x)', '-pi/2', 'pi/2', PI.sub(2)],
  ['shell', 'sin(x)/x', '-pi', 'pi', 4],
  ['disk', 'floor(x)', '0', '3', 5],
  ['shell', 'floor(x)', '-2', '2', 10],
  ['disk', 'x^(-1/4)', '0', '1', 2],
  ['disk', 'ln(x)', '0', '1', 2],
  ['disk', '1/x', '1', '1e9', '0.999999999'],
  ['shell', '1/x', '0', '1', 2],
  ['shell', '1/x', '-1', '2', 6],
  ['shell', '1/abs(x)', '-1', '2', 4],
  ['shell', '1/sqrt(1-x^2)', '-1', '1', 2],
] as const)('the %s volume of %s on [%s, %s] is π times %s', (method, f, a, b, multiple) => {
  expectPinned(volume(method, f, a, b), PI.mul(multiple));
});

test.each([
  ['disk', '1/sqrt(x)', '0', '1'],
  ['disk', 'tan(x)', '0', '2'],
  ['disk', 'sin(1/x)/x+1', '0', '1'],
  ['shell', '1/x^2', '-1', '1'],
  ['shell', '1/(x+1)', '-2', '3'],
] as const)('the %s volume of %s on [%s, %s] is infinite', (method, f, a, b) => {
  expect(volume(method, f, a, b)).toEqual(infinite(1));
});

test('squaring a root does not give a solid where the root is undefined', () => {
  expect(volume('disk', 'sqrt(x)', '-1', '1')).toEqual(none('undefined'));
});
