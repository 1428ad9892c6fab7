import { unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { zh } from '@/lib/text/rich';
import { typeset } from '@/lib/text/typeset';

test('an inserted string is never read as TeX or emphasis', () => {
  const title = '<b>$\\frac12$</b> **x**';
  expect(zh`${title}`).toEqual([{ kind: 'text', text: title }]);
});

test('punctuation stays with the formula or word that it touches', () => {
  const pieces = unbreakables(zh`设 $x>0$，由（Hardy）知。`).map(plain);
  expect(pieces).toEqual(['设 ', 'x>0，', '由', '（Hardy）', '知。']);
});

test('a formula reads as one line', () => {
  expect(typeset(String.raw`\frac{x^2+1}{\sqrt{y}}`).text).toBe('(x^2+1)/√y');
  expect(typeset(String.raw`\sum_{n=0}^{N}a_n`, true).text).toBe('∑_(n=0)^Na_n');
});

test('bad TeX and characters without an outline are errors', () => {
  expect(() => typeset('\\nonsense')).toThrow('Undefined control sequence');
  expect(() => typeset('\\text{有理数}')).toThrow('TeX font lacks');
});
