import { clauses, unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { num, zh } from '@/lib/text/rich';
import { typeset } from '@/lib/text/typeset';

test('an inserted string is never read as TeX or emphasis', () => {
  const title = '<b>$\\frac12$</b> **x**';
  expect(zh`${title}`).toEqual([{ kind: 'text', text: title }]);
});

test('punctuation stays with the formula or word that it touches', () => {
  const pieces = unbreakables(zh`设 $x>0$，由（Hardy）知。`).map(plain);
  expect(pieces).toEqual(['设 ', 'x>0，', '由', '（Hardy）', '知。']);
});

test('a last line gets two characters, and an interval breaks only after its comma', () => {
  expect(unbreakables(zh`处处稠密。`).map(plain)).toEqual(['处', '处', '稠密。']);
  const interval = ['[1', ', ', '2', ']'].flatMap((part) => num(part));
  expect(unbreakables(interval).map(plain)).toEqual(['[1, ', '2]']);
});

test('the line after a displayed formula starts without a space', () => {
  expect(unbreakables(zh`$$x=1$$ 于是得证`).map(plain)).toEqual(['x=1', '于', '是', '得证']);
});

test.each([
  ['经典条件不成立，但非必要', '经 典 条 件 不成立，|但 非 必要'],
  ['黎曼不可积（无界）', '黎 曼 不可积|（无 界）'],
  ['不含区间，测度却为正', '不含 区间，|测 度 却 为正'],
])('the title %s breaks by clause, and never after 不', (title, breaks) => {
  const found = clauses(zh`${title}`).map((clause) => clause.map(plain).join(' '));
  expect(found.join('|')).toBe(breaks);
});

test('a formula reads as one line', () => {
  expect(typeset(String.raw`\frac{x^2+1}{\sqrt{y}}`).text).toBe('(x^2+1)/√y');
  expect(typeset(String.raw`\sum_{n=0}^{N}a_n`, true).text).toBe('∑_(n=0)^Na_n');
});

test('bad TeX and characters without an outline are errors', () => {
  expect(() => typeset('\\nonsense')).toThrow('Undefined control sequence');
  expect(() => typeset('\\text{有理数}')).toThrow('TeX font lacks');
});
