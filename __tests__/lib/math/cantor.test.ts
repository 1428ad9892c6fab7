import { middleThirds, pieceLengths, stagePieces, staircase } from '@/lib/math/cantor';

test('stage 2 of the middle-thirds set is four ninths', () => {
  const ends = stagePieces(pieceLengths(middleThirds, 2))[2];
  expect(ends).toEqual([0, 1, 2, 3, 6, 7, 8, 9].map((i) => expect.closeTo(i / 9, 14)));
});

test('a window keeps exactly the pieces that meet it', () => {
  const ends = stagePieces(pieceLengths(middleThirds, 2), [0.3, 0.7])[2];
  expect(ends).toEqual([2, 3, 6, 7].map((i) => expect.closeTo(i / 9, 14)));
});

test('pieces stay whole once their gaps are too fine to show', () => {
  const stages = stagePieces(pieceLengths(middleThirds, 12), [0, 1], 0.01);
  expect(stages[12].length / 2).toBe(16);
});

test.each([
  [-1, 0],
  [0, 0],
  [0.1, 1 / 5],
  [0.25, 1 / 3],
  [0.5, 1 / 2],
  [0.8, 3 / 4],
  [1, 1],
  [2, 1],
])('the staircase at %d is %d', (x, height) => {
  expect(staircase(x)).toBeCloseTo(height, 9);
});
