import fc from 'fast-check';
import Fraction from 'fraction.js';

import { simplestBetween } from '@/lib/math/simplest';

test('the descent finds the fraction that a search by denominator finds first', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 3000 }), fc.nat(40), (from, length) => {
      let q = 1;
      while (Math.ceil((from * q) / 840) * 840 > (from + length) * q) q++;
      const found = simplestBetween(new Fraction(from, 840), new Fraction(from + length, 840));
      return found.equals(new Fraction(Math.ceil((from * q) / 840), q));
    }),
  );
});
