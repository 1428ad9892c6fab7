import Decimal from 'decimal.js';

import { expression } from '@/lib/expr/parse';
import { refine } from '@/lib/expr/refine';
import { BALL_UNIT } from '@/lib/math/ball';

const D = Decimal.clone({ precision: 640 });
const pi = D.acos(-1);

test.each<[string, () => Decimal]>([
  ['pi/4', () => pi.div(4)],
  ['1/e', () => D.exp(-1)],
  ['(1-sqrt(5))/2', () => D.sub(1, D.sqrt(5)).div(2)],
  ['ln(2)', () => D.ln(2)],
  ['ln(1e-30)', () => D.ln(10).mul(-30)],
  ['(pi/3)^101', () => pi.div(3).pow(101)],
  ['2^(1/3)', () => D.cbrt(2)],
  ['(-2)^(1/3)', () => D.cbrt(-2)],
  ['(-2)^(2/3)', () => D.cbrt(4)],
  ['(1-pi)^3', () => D.sub(1, pi).pow(3)],
  ['(1-pi)^-2', () => D.sub(1, pi).pow(-2)],
  ['sin(pi/5)', () => D.sub(10, D.sqrt(20)).sqrt().div(4)],
  ['cos(1001*pi/12)', () => D.sqrt(2).sub(D.sqrt(6)).div(4)],
  ['tan(-pi/8)', () => D.sub(1, D.sqrt(2))],
  ['abs(floor(-pi)+pi)', () => D.sub(4, pi)],
  ['exp(-100)*1e43', () => D.exp(-100).mul('1e43')],
])('%s is enclosed to 550 digits', (text, truth) => {
  const { centre, radius } = refine(expression(text, []));
  const miss = truth().mul(String(BALL_UNIT)).sub(String(centre)).abs();
  expect(miss.lte(String(radius))).toBe(true);
  expect(radius * 10n ** 550n < BALL_UNIT).toBe(true);
});

test.each([
  'floor(sqrt(2)^2)',
  '1/sin(pi)',
  'ln(sin(pi))',
  '(-2)^(1/2)',
  '(-8)^(3^-1)',
  'exp(1e6)',
])('%s gets no digits that might be wrong', (text) =>
  expect(refine(expression(text, []))).toBeNull(),
);
