import { breakFormulas } from '@/lib/text/formula-breaks';
import { plain } from '@/lib/text/plain';
import { zh } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';
import { allPassages } from '@/tests/support/passages';

const linesAt = (room, rich) => breakFormulas(rich, room).map((line) => plain([line]));

test('a formula that fits, and all text, is left alone', () => {
  const rich = zh`${'a = b + c'} 即 $$abcdef=uvwxyz$$`;
  expect(breakFormulas(rich, 9)).toEqual(rich);
});

test('a displayed formula breaks before a relation, and one in running text after it', () => {
  expect(linesAt(5, zh`$$abcdef\le uvwxyz$$`)).toEqual(['abcdef', '≤uvwxyz']);
  expect(linesAt(5, zh`$abcdef\le uvwxyz$`)).toEqual(['abcdef≤', 'uvwxyz']);
});

test('a gap comes before an implication, that before a relation, and a sum last', () => {
  expect(linesAt(9, zh`$$abc=def,\qquad u=vwxyz$$`)).toEqual(['abc=def,', 'u=vwxyz']);
  expect(linesAt(9, zh`$$abc=def\Rightarrow u=vwxyz$$`)).toEqual(['abc=def', '⇒u=vwxyz']);
  expect(linesAt(9, zh`$$abc+def=u+vwxyz$$`)).toEqual(['abc+def', '=u+vwxyz']);
  expect(linesAt(6, zh`$$y=abcdef-uvwxyz$$`)).toEqual(['y=abcdef', '−uvwxyz']);
});

test.each([
  String.raw`{abcdef=uvwxyz}`,
  String.raw`\sum_{abcdefghi=rstuvwxyz}abcdef`,
  String.raw`\{abcdef<uvwxyz\}`,
  String.raw`(abcdef+uvwxyz,1]`,
  String.raw`\left.abcdef+uvwxyz\right|`,
  String.raw`\|abcdef-|u|-vwxyz\|`,
  String.raw`\begin{aligned}abcdef&=uvwxyz\end{aligned}`,
  String.raw`abcdef\not=uvwxyz`,
  String.raw`abcdef:=uvwxyz`,
  String.raw`abcdef,-uvwxyz`,
  String.raw`f=-abcdefuvwxyz=1`,
])('%s stays whole', (tex) => {
  expect(breakFormulas([{ kind: 'tex', tex, display: true }], 1)).toHaveLength(1);
});

test('a minus that starts a line stays the sign of its number', () => {
  expect(breakFormulas(zh`$abcdef=-uvwxyz$`, 5)[1].tex).toBe('-uvwxyz');
  expect(breakFormulas(zh`$$abcdef,\qquad-uvwxyz$$`, 5)[1].tex).toBe('-uvwxyz');
});

test('a style holds for every line', () => {
  const lines = breakFormulas(zh`$$\textstyle\sum abcdef=\sum uvwxyz$$`, 7);
  expect(lines.map(({ tex }) => tex.startsWith('\\textstyle'))).toEqual([true, true]);
});

test('every formula in the content reads the same when broken, with its brackets whole', () => {
  const formulas = allPassages()
    .flat()
    .filter(({ kind }) => kind === 'tex')
    .map((span) => [span])
    .filter((formula) => widthOf(formula) > 6);
  expect(formulas.length).toBeGreaterThan(300);
  for (const formula of formulas) {
    for (const room of [6, 10, 18]) {
      const lines = linesAt(room, formula);
      expect(lines.join('')).toBe(plain(formula));
      for (const line of lines)
        expect(line.split(/[([{]/)).toHaveLength(line.split(/[)\]}]/).length);
    }
  }
});
