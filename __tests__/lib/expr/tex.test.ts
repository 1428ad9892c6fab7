import fc from 'fast-check';

import { expression } from '@/lib/expr/parse';
import { toTex, toTexPieces } from '@/lib/expr/tex';
import { typeset } from '@/lib/text/typeset';
import { numeral, randomExpression, X } from '@/tests/support/random-expression';

const read = (text: string) => toTexPieces(expression(text)).map((piece) => typeset(piece).text);

test.each([
  ['2x-x^2+1/x', ['2', 'x', '−x^2', '+1/x']],
  ['(x+1)(x-(2+x))', ['(x+1)', '(x−(2+x))']],
  ['abs(x+1)', ['|x+1|']],
])('%s may break only outside its brackets', (text, pieces) => {
  expect(read(text)).toEqual(pieces);
});

test('the pieces of a formula read as the whole does', () => {
  fc.assert(
    fc.property(randomExpression([X, numeral('2')], 3), ({ text }) => {
      expect(read(text).join('')).toBe(typeset(toTex(expression(text))).text);
    }),
  );
});
