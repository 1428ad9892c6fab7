import { boxCover, finestK } from '@/lib/math/box-count';

test('boxes that the Cantor set only touches are not counted', () => {
  expect(boxCover('cantor', 4, 3, 1).runs).toEqual([0, 0, 1, 0, 2, 3]);
});

test('no box is smaller than a piece', () => {
  expect(finestK('koch', 5, 3)).toBe(5);
  expect(finestK('sierpinski', 8, 2)).toBe(8);
  expect([1, 2, 3, 4, 7, 8].map((n) => finestK('sierpinski', n, 3))).toEqual([0, 1, 1, 2, 4, 5]);
});
