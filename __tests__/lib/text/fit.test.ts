import { piecesFor, scaleOf } from '@/lib/text/fit';
import { plain } from '@/lib/text/plain';
import { zh } from '@/lib/text/rich';
import { typeset } from '@/lib/text/typeset';
import { widthOf } from '@/lib/text/width';
import { allPassages } from '@/tests/support/passages';

const linesAt = (column, rich) => piecesFor(rich, column).map(plain);

test('only the formula gives way in a piece that is too wide', () => {
  const formula = widthOf(zh`$abcdef$`);
  expect(scaleOf(zh`$abcdef$。`, formula + 1)).toBe(1);
  expect(scaleOf(zh`$abcdef$。`, formula / 2 + 1)).toBeCloseTo(0.5, 9);
});

test('the punctuation after a formula counts toward its line', () => {
  const column = widthOf(zh`$abcd=wxyz$`);
  expect(linesAt(column, zh`$abcd=wxyz$`)).toEqual(['abcd=wxyz']);
  expect(linesAt(column, zh`$abcd=wxyz$。`)).toEqual(['abcd=', 'wxyz。']);
});

test('as a last resort a short side takes a line, and its sign with it', () => {
  expect(linesAt(6, zh`$$f=-abcdefuvwxyz$$`)).toEqual(['f=', '−abcdefuvwxyz']);
  expect(linesAt(6, zh`$abcdefuvwxyz<1$。`)).toEqual(['abcdefuvwxyz', '<1。']);
});

test('a sign never stands alone', () => {
  expect(linesAt(1, zh`$$abcdef=uvwxyz$$`)).toEqual(['abcdef', '=uvwxyz']);
  expect(linesAt(1, zh`$abcdef\iff uvwxyz$`)).toEqual(['abcdef⟺', 'uvwxyz']);
});

test('a marked product shows its sign only where it breaks', () => {
  expect(linesAt(9, zh`$$abcdef\*(uvwxyz)$$`)).toEqual(['abcdef(uvwxyz)']);
  expect(linesAt(6, zh`$$abcdef\*(uvwxyz)$$`)).toEqual(['abcdef', '×(uvwxyz)']);
  expect(linesAt(6, zh`$abcdef\*(uvwxyz)$`)).toEqual(['abcdef×', '(uvwxyz)']);
});

test('brackets break only at a mark', () => {
  expect(linesAt(5, zh`$(abcdef+uvwxyz)$`)).toEqual(['(abcdef+uvwxyz)']);
  expect(linesAt(5, zh`$(abcdef,\allowbreak uvwxyz)$`)).toEqual(['(abcdef,', 'uvwxyz)']);
});

test('marks leave an unbroken formula as it was', () => {
  expect(typeset(String.raw`\pi\*r(a\allowbreak-b)`)).toEqual(typeset(String.raw`\pi r(a-b)`));
});

test('in a card on a 320-point screen at 200%, every formula keeps 85% of its size', () => {
  // The gutter, the card's padding and its border, on both sides; prose is 32 points.
  const column = (320 - 2 * (16 + 12 + 1)) / 32;
  const letters = (rich) => plain(rich).replace(/[× ]/g, '');
  const passages = allPassages();
  expect(passages.length).toBeGreaterThan(1000);
  const shrunk = passages.flatMap((passage) => {
    const pieces = piecesFor(passage, column);
    expect(letters(pieces.flat())).toBe(letters(passage));
    return pieces.filter((piece) => scaleOf(piece, column) < 0.85).map(plain);
  });
  expect(shrunk).toEqual([]);
});
