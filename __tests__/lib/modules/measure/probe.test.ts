import type Decimal from 'decimal.js';
import fc from 'fast-check';
import Fraction from 'fraction.js';

import type { Quantity } from '@/lib/math/quantity';
import { probeAt, probeOnto } from '@/lib/modules/measure/probe';
import { holds, Precise } from '@/tests/support/precise';

/** Σ 2bₖ·3⁻ᵏ over the first 100 binary digits of y. */
function preimage(y: Decimal): Decimal {
  const bits = BigInt(y.times(new Precise(2).pow(100)).floor().toFixed())
    .toString(2)
    .padStart(100, '0');
  return Precise.sum(
    ...[...bits].map((bit, k) => new Precise(3).pow(-k - 1).times(2 * Number(bit))),
  );
}

function expectTightly(quantity: Quantity, value: Decimal): void {
  if (quantity.kind !== 'bounds') throw new Error(`Expected bounds, not ${quantity.kind}`);
  expect(holds({ lo: quantity.lower, hi: quantity.upper }, value)).toBe(true);
  expect(quantity.upper - quantity.lower).toBeLessThan(1e-14 * quantity.upper);
}

test('1/3 and 2/3 are the two ends of one gap, and 1/4 is no end', () => {
  const end = { kind: 'gap-end', level: 1 };
  expect(probeAt('1/3').standing).toEqual({ ...end, side: 'left', twin: new Fraction(2, 3) });
  expect(probeAt('2/3').standing).toEqual({ ...end, side: 'right', twin: new Fraction(1, 3) });
  expect(probeAt('1/4').standing).toEqual({ kind: 'turning', period: 2 });
  expect(probeAt('1').standing).toEqual({ kind: 'outer-end' });
});

test('pi/4 falls in the gap (7/9, 8/9), where the Cantor function is exactly 3/4', () => {
  const { standing, image, point } = probeAt('pi/4');
  expect(standing).toEqual({
    kind: 'removed',
    level: 2,
    gap: [new Fraction(7, 9), new Fraction(8, 9)],
  });
  expect(image.fraction).toEqual(new Fraction(3, 4));
  expect(point.quantity.kind).toBe('bounds');
});

test('an irrational point too near a member for doubles to tell is still decided', () => {
  expect(probeAt('1/3+pi/10^30').standing).toMatchObject({ kind: 'removed', level: 1 });
  // Near 1/3 the set is a mirror image of itself at scale 3⁻⁶⁰, and pi/4 goes at level 2.
  expect(probeAt('1/3-pi/4/3^60').standing).toMatchObject({ kind: 'removed', level: 62 });
});

test.each(['(sin(1)^2+cos(1)^2)/4', '(sin(1)^2+cos(1)^2)/3'])(
  '%s is a member that no enclosure can prove one, so it is undecided',
  (text) => expect(probeAt(text).standing).toMatchObject({ kind: 'undecided', rational: false }),
);

test('a member with a period of 200 digits is proved one, and its image is enclosed', () => {
  const { standing, image } = probeAt('2/(3^200-1)');
  expect(standing).toEqual({ kind: 'turning', period: 200 });
  expectTightly(image.quantity, new Precise(1).div(new Precise(2).pow(200).minus(1)));
});

test('running backwards finds a member with the given image', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), fc.nat(), (q, p) => {
      const y = new Fraction(p % (q + 1), q);
      const forwards = probeAt(probeOnto(y.toFraction()).point.fraction!.toFraction());
      expect(forwards.address.kind).toBe('periodic');
      expect(forwards.image.fraction).toEqual(y);
    }),
  );
});

test('a period too long to finish is cut short, and the point is still enclosed', () => {
  const { standing, point } = probeOnto('1/1000003');
  expect(standing).toEqual({ kind: 'built', steps: 10_000, rational: true });
  expectTightly(point.quantity, preimage(new Precise(1).div(1_000_003)));
});

test('an irrational image has an enclosed point', () => {
  expectTightly(probeOnto('pi/4').point.quantity, preimage(Precise.atan(1)));
});
