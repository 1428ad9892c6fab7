import * as entries from '@/lib/content/atlas/generated/entries';
import { steps } from '@/lib/content/banach/steps';
import { clauses, unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { num, toRich, zh } from '@/lib/text/rich';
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

test('the line before a displayed formula gets two characters', () => {
  expect(unbreakables(zh`于是令$$x=1$$`).map(plain)).toEqual(['于', '是令', 'x=1']);
});

test('the line after a displayed formula starts without a space', () => {
  expect(unbreakables(zh`$$x=1$$ 于是得证`).map(plain)).toEqual(['x=1', '于', '是', '得证']);
});

test.each([
  ['经典条件不成立，但非必要', '经典条件 不成立，|但 非必要'],
  ['黎曼不可积（无界）', '黎曼不可积|（无界）'],
  ['不含区间，测度却为正', '不含 区间，|测度 却 为正'],
  ['不属于康托尔集', '不属于 康托尔集'],
  ['逐点收敛，但不一致收敛', '逐点收敛，|但 不一致收敛'],
  ['巴拿赫-塔斯基悖论', '巴拿赫-|塔斯基 悖论'],
  ['越来越陡的台阶', '越来越陡的 台阶'],
  ['并为开区间的闭区间列', '并为 开区间的 闭区间列'],
])('the title %s breaks by clause, then by term, and never after 不', (title, breaks) => {
  const found = clauses(zh`${title}`).map((clause) => clause.map(plain).join(' '));
  expect(found.join('|')).toBe(breaks);
});

test('a title loses nothing by being cut up, and no phrase of it outgrows the narrowest line', () => {
  const titles = [
    ...Object.values(entries).map(({ name }) => name),
    ...steps.map(({ title }) => title),
  ];
  for (const title of titles) {
    const phrases = clauses(toRich(title)).flat().map(plain);
    expect(phrases.join('')).toBe(plain(title));
    expect(phrases.join(' ')).not.toMatch(/\p{Script=Han}{6}/u);
  }
});

test('a formula reads as one line', () => {
  expect(typeset(String.raw`\frac{x^2+1}{\sqrt{y}}`).text).toBe('(x^2+1)/√y');
  expect(typeset(String.raw`\sum_{n=0}^{N}a_n`, true).text).toBe('∑_(n=0)^Na_n');
});

test('bad TeX and characters without an outline are errors', () => {
  expect(() => typeset('\\nonsense')).toThrow('Undefined control sequence');
  expect(() => typeset('\\text{有理数}')).toThrow('TeX font lacks');
});
