import { expression } from '@/lib/expr/parse';
import { sample } from '@/lib/expr/sample';

const over = (u, v) => (v === 0 ? NaN : u / v);

/** One operand of each form that has a shortcut, and one that has none. */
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
  'sqrt(x)': Math.sqrt,
};
const OPERATIONS = {
  '(#)+(#)': (u, v) => u + v,
  '(#)-(#)': (u, v) => u - v,
  '(#)*(#)': (u, v) => u * v,
  '(#)/(#)': over,
  'sin(#)+exp(#)': (u, v) => Math.sin(u) + Math.exp(v),
  'ln(#)*(#)^3': (u, v) => (u > 0 ? Math.log(u) : NaN) * v ** 3,
};
const XS = [-2.5, -0.75, 0, 0.1, 1, 3];

test.each(Object.entries(OPERATIONS))(
  '%s is sampled right for every form of operand',
  (form, op) => {
    for (const [left, u] of Object.entries(OPERANDS)) {
      for (const [right, v] of Object.entries(OPERANDS)) {
        const text = form.replace('#', left).replace('#', right);
        const expected = XS.map((x) => op(u(x), v(x))).map((y) =>
          Number.isNaN(y) ? NaN : expect.closeTo(y, 13 - Math.log10(1 + Math.abs(y))),
        );
        expect([text, ...sample(expression(text), Float64Array.from(XS))]).toEqual([
          text,
          ...expected,
        ]);
      }
    }
  },
);
