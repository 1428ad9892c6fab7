import fc from 'fast-check';
import { openSync } from 'fontkit';

import { fold, inColumns } from '@/lib/text/fold';
import { num } from '@/lib/text/rich';
import { MATH_SCALE, widthOf } from '@/lib/text/width';

const widths = (needs, room) =>
  fold(needs, Number, room).map((line) => line.map(({ width }) => width));

test('items share a line equally, unless one needs more', () => {
  expect(widths([10, 20, 30], 120)).toEqual([[40, 40, 40]]);
  expect(widths([10, 70, 30], 120)).toEqual([[20, 70, 30]]);
});

test('nine items, four of which fit on a line, make three lines of three', () => {
  expect(widths(Array(9).fill(30), 120)).toEqual(Array(3).fill([40, 40, 40]));
});

test('every item keeps its place and gets what it needs, and every line is full', () => {
  const need = fc.integer({ min: 1, max: 150 });
  fc.assert(
    fc.property(fc.array(need, { minLength: 1, maxLength: 20 }), need, (needs, room) => {
      const lines = fold(needs, Number, room);
      expect(lines.flat().map(({ item }) => item)).toEqual(needs);
      for (const { item, width } of lines.flat())
        expect(width).toBeGreaterThanOrEqual(Math.min(item, room));
      for (const line of lines)
        expect(line.reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(room);
    }),
    { seed: 1 },
  );
});

test('the widest item decides the columns, and the last line is as full as it can be', () => {
  const lengths = (room) =>
    inColumns([...Array(8).fill(10), 30], Number, room).map((line) => line.length);
  expect(lengths(120)).toEqual([3, 3, 3]);
  expect(lengths(240)).toEqual([5, 4]);
  expect(lengths(20)).toEqual(Array(9).fill(1));
});

test.each([
  'floor',
  '−4.641×10',
  '≈\u00a00.1317',
  '[−0.25,\u00a07]',
  '32/243',
  '≤\u00a01',
  '+∞',
  '10*',
])('the width of %s is that of its glyphs', (text) => {
  const font = openSync('assets/fonts/math.ttf');
  const excess =
    widthOf(num(text)) - (MATH_SCALE * font.layout(text).advanceWidth) / font.unitsPerEm;
  expect(excess).toBeGreaterThan(-1e-9);
  expect(excess).toBeLessThan(0.05);
});
