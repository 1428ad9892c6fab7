import { runInNewContext } from 'node:vm';

import { CLOSURES } from '@/lib/expr/closures';
import { expression } from '@/lib/expr/parse';
import { sample } from '@/lib/expr/sample';

const over = (u, v) => (v === 0 ? NaN : u / v);

/** Operands that have shortcuts, and one that has none. */
const OPERANDS = {
  x: (x) => x,
  '0': () => 0,
  '0.75': () => 0.75,
  '0.75+x': (x) => 0.75 + x,
  'x-3': (x) => x - 3,
  'x^2': (x) => x * x,
  '3x': (x) => 3 * x,
  '-x': (x) => -x,
  '3/x': (x) => over(3, x),
  'x/3': (x) => x / 3,
  '1+x^2': (x) => 1 + x * x,
  '3x+1': (x) => 3 * x + 1,
  'sqrt(x)': Math.sqrt,
};
const ARITHMETIC = {
  '(#)+(#)': (u, v) => u + v,
  '(#)-(#)': (u, v) => u - v,
  '(#)*(#)': (u, v) => u * v,
  '(#)/(#)': over,
};
const FUNCTIONS = {
  'sin(#)+exp(#)': (u, v) => Math.sin(u) + Math.exp(v),
  'ln(#)*(#)^3': (u, v) => (u > 0 ? Math.log(u) : NaN) * v ** 3,
};
const XS = [-2.5, -0.75, 0, 0.1, 1, 3, Math.SQRT2, Math.PI, -1 / 3, 0.7, 1.9];

function expectSamples(form, op, matcher) {
  for (const [left, u] of Object.entries(OPERANDS)) {
    for (const [right, v] of Object.entries(OPERANDS)) {
      const text = form.replace('#', left).replace('#', right);
      const expected = XS.map((x) => matcher(op(u(x), v(x))));
      const values = sample(expression(text), Float64Array.from(XS));
      expect([text, ...values]).toEqual([text, ...expected]);
    }
  }
}

test.each(Object.entries(ARITHMETIC))(
  '%s rounds as doubles do, whatever its operands',
  (form, op) => {
    expectSamples(form, op, (y) => y);
  },
);

test.each(Object.entries(FUNCTIONS))('%s is sampled right, whatever its operands', (form, op) => {
  expectSamples(form, op, (y) =>
    Number.isNaN(y) ? NaN : expect.closeTo(y, 13 - Math.log10(1 + Math.abs(y))),
  );
});

test.each(Object.keys(CLOSURES))('the closure for %s rounds as the formula does', (form) => {
  const letters = { u: ['cos(x)', 'exp(x)', 'tan(x)'], c: ['0.7', '1.3'], g: ['sin'] };
  const text = form.replace(/[ucg]/g, (letter) => letters[letter].shift()).replace('²', '^2');
  const formula = runInNewContext(`with (Math) (x) => ${text.replace('^', '**')}`);
  const built = jest.spyOn(CLOSURES, form);
  const xs = Float64Array.of(0.1, 0.3, 1 / 3, 0.9, Math.SQRT2);
  expect(sample(expression(text), xs)).toEqual(xs.map((x) => formula(x)));
  expect(built).toHaveBeenCalled();
  built.mockRestore();
});
