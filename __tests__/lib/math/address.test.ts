import fc from 'fast-check';
import Fraction from 'fraction.js';

import { addressBetween, addressOf, gapAt, MAX_STEPS, pointAt } from '@/lib/math/address';

const ternary = (x: string) => addressOf(new Fraction(x), 3);
const steps = (minLength: number) =>
  fc.string({ unit: fc.constantFrom('0', '1'), minLength, maxLength: 20 });

test('a point built from any path is a member, and its address leads back to it', () => {
  fc.assert(
    fc.property(steps(0), steps(1), fc.constantFrom(2, 3), (path, period, base) => {
      const x = pointAt(path, period, base);
      const address = addressOf(x, base);
      return address.kind === 'periodic' && pointAt(address.path, address.period, base).equals(x);
    }),
  );
});

test('both ends of a gap stay, and its midpoint goes', () => {
  fc.assert(
    fc.property(steps(0), (path) => {
      const [left, right] = gapAt(path);
      expect(addressOf(left, 3)).toEqual({ kind: 'periodic', path: `${path}0`, period: '1' });
      expect(addressOf(right, 3)).toEqual({ kind: 'periodic', path: `${path}1`, period: '0' });
      expect(addressOf(left.add(right).div(2), 3)).toEqual({ kind: 'removed', path });
    }),
  );
});

test('a point removed only after the last step taken is not called a member', () => {
  const x = new Fraction(1n, 2n * 3n ** BigInt(MAX_STEPS));
  expect(addressOf(x, 3)).toEqual({ kind: 'cut', path: '0'.repeat(MAX_STEPS) });
});

test('points between two of one gap are removed, but between two gaps they may stay', () => {
  expect(addressBetween(ternary('0.4'), ternary('0.6'))).toEqual({ kind: 'removed', path: '' });
  expect(addressBetween(ternary('0.2'), ternary('0.28'))).toEqual({ kind: 'cut', path: '0' });
});
