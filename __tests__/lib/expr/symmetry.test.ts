import { constant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { expression } from '@/lib/expr/parse';
import { isOddAbout } from '@/lib/expr/symmetry';

const isOdd = (text: string) =>
  isOddAbout(expression(text), (part) => valueAt(part, constant('0')));

test.each(['x', '-x^3', 'sin(1/x)', 'x*cos(x)+tan(x)', 'x/abs(x)', 'x*exp(x^2)', 'x^(1/3)'])(
  '%s is proven odd',
  (text) => expect(isOdd(text)).toBe(true),
);

test.each([
  '1',
  'x+1',
  'x^2',
  'x+x^2',
  'floor(x)',
  'sin(1/x)+1',
  '2*(x+1)',
  'sin(x+1)',
  'exp(x)-1',
])('%s is not taken for odd', (text) => expect(isOdd(text)).toBe(false));
