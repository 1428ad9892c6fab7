import svgpath from 'svgpath';

import { typeset } from '@/lib/text/typeset';

function boxOf(d: string) {
  const [xs, ys] = [[], []];
  svgpath(d).iterate((_, i, x, y) => void (i > 0 && xs.push(x) && ys.push(y)));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

test.each([
  String.raw`x^{2^n}`,
  String.raw`\sqrt{\frac{a}{b}}`,
  String.raw`\overline{ABCDEFG}`,
  String.raw`x\left|\dfrac{\dfrac11}{\dfrac11}\right|x`,
])('the outlines of %s fill the box that MathJax gives it', (source) => {
  const { width, height, depth, paths } = typeset(source, true);
  const expected = [0, depth - height, width, depth];
  boxOf(paths[0].d).forEach((side, i) => expect(Math.abs(side - expected[i])).toBeLessThan(150));
});

test('a coloured letter has its own path, to the right of the same letter in ink', () => {
  const [plain, coloured] = typeset(String.raw`x\textcolor{s2}{x}`).paths;
  const [left, top, right, bottom] = boxOf(plain.d);
  const { width } = typeset('x');
  expect([plain.color, coloured.color]).toEqual([undefined, 's2']);
  expect(boxOf(coloured.d)).toEqual([left + width, top, right + width, bottom]);
});
