import fc from 'fast-check';

import { cancel, LETTERS, multiply, pieceOf, wordsUpTo } from '@/lib/math/free-group';

const PAIR = /aA|Aa|bB|Bb/;
const piece = (n: number, depth: number) => wordsUpTo(depth).filter((w) => pieceOf(w) === n);

test('there are 2·3⁸ − 1 reduced words of length at most 8', () => {
  expect(new Set(wordsUpTo(8)).size).toBe(2 * 3 ** 8 - 1);
  expect(wordsUpTo(8).filter((w) => w.length > 8 || PAIR.test(w))).toEqual([]);
});

test('the four pieces partition the words up to length 8', () => {
  const inTail = (w: string) => w === 'A'.repeat(w.length);
  const definitions = [
    (w: string) => w[0] === 'a' || inTail(w),
    (w: string) => w[0] === 'A' && !inTail(w),
    (w: string) => w[0] === 'b',
    (w: string) => w[0] === 'B',
  ];
  const sets = definitions.map((holds) => wordsUpTo(8).filter(holds));
  expect(sets.flat().sort()).toEqual([...wordsUpTo(8)].sort());
  expect([1, 2, 3, 4].map((n) => piece(n, 8))).toEqual(sets);
});

test.each([
  [1, 'a', 2],
  [3, 'b', 4],
] as const)('P%i and %sP%i hold each word up to length 8 exactly once', (stays, g, moves) => {
  const copy = [...piece(stays, 8), ...piece(moves, 9).map((w) => multiply(g, w))];
  expect(copy.sort()).toEqual([...wordsUpTo(8)].sort());
});

test('cancelling in any order leaves the same word', () => {
  const words = fc.string({ unit: fc.constantFrom(...LETTERS), maxLength: 24, size: 'max' });
  fc.assert(
    fc.property(words, fc.infiniteStream(fc.nat()), (word, picks) => {
      let left = word;
      while (PAIR.test(left)) {
        const places = [...left.matchAll(/(?=aA|Aa|bB|Bb)/g)];
        const { index } = places[picks.next().value % places.length];
        left = left.slice(0, index) + left.slice(index + 2);
      }
      expect(cancel(word).reduced).toBe(left);
    }),
  );
});

test('nested pairs cancel from the inside', () => {
  expect(cancel('abaABB')).toEqual({
    reduced: 'aB',
    pairs: [
      [2, 3],
      [1, 4],
    ],
  });
});
