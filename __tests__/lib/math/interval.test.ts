import fc from 'fast-check';
import Fraction from 'fraction.js';

import * as I from '@/lib/math/interval';
import { fromDouble } from '@/lib/math/rational';
import { down, up } from '@/lib/math/rounding';
import { holds, precise, Precise } from '@/tests/support/precise';

const doubles = (size: number) =>
  fc.oneof(
    fc.double({ min: -size, max: size, noNaN: true }),
    fc.integer({ min: -40, max: 40 }).map((k) => k / 4),
    fc.integer({ min: -9999, max: 9999 }).map((k) => k / 1000),
    fc.integer({ min: -20, max: 20 }).map((k) => (k * Math.PI) / 2),
  );

/** An interval and a point of it, which is often an end. */
const sampled = (size: number) =>
  fc.tuple(doubles(size), doubles(size), doubles(size), fc.nat(3)).map(([a, b, c, pick]) => {
    const sorted = [a, b, c].sort((p, q) => p - q);
    return pick === 3
      ? { u: I.point(a), x: a }
      : { u: { lo: sorted[0], hi: sorted[2] }, x: sorted[pick] };
  });

test.each(['add', 'sub', 'mul', 'div'] as const)('%s holds the true result', (op) => {
  fc.assert(
    fc.property(sampled(Number.MAX_VALUE), sampled(Number.MAX_VALUE), (p, q) => {
      fc.pre(op !== 'div' || q.x !== 0);
      return holds(I[op](p.u, q.u), precise(p.x)[op](precise(q.x)));
    }),
    { numRuns: 1500 },
  );
});

test.each(['sin', 'cos', 'tan', 'exp', 'ln', 'sqrt'] as const)('%s holds the true value', (op) => {
  fc.assert(
    fc.property(sampled(1e9), ({ u, x }) => {
      fc.pre(x > 0 || (op !== 'ln' && op !== 'sqrt'));
      const at = precise(x);
      return holds(I[op](u), op === 'tan' ? at.sin().div(at.cos()) : at[op]());
    }),
    { numRuns: 300 },
  );
});

test('powers hold the true value', () => {
  fc.assert(
    fc.property(sampled(1e6), sampled(200), fc.integer({ min: -9, max: 9 }), (p, q, k) => {
      fc.pre(p.x !== 0);
      expect(holds(I.powInt(p.u, k), precise(p.x).pow(k))).toBe(true);
      return p.x < 0 || holds(I.pow(p.u, q.u), precise(p.x).pow(precise(q.x)));
    }),
    { numRuns: 300 },
  );
});

test('exact results stay exact', () => {
  expect(I.sub(I.ONE, I.square(I.point(-1)))).toEqual(I.ZERO);
  expect(I.scale(I.point(0.1), 2)).toEqual(I.point(0.2));
  expect(I.div(I.point(3), I.point(4))).toEqual(I.point(0.75));
  expect(I.sqrt({ lo: 0, hi: 2.25 })).toEqual({ lo: 0, hi: 1.5 });
  expect([I.exp(I.ZERO), I.cos(I.ZERO)]).toEqual([I.ONE, I.ONE]);
  expect([I.ln(I.ONE), I.sin(I.ZERO), I.tan(I.ZERO)]).toEqual([I.ZERO, I.ZERO, I.ZERO]);
  expect(I.fromFraction(new Fraction(3, 8))).toEqual(I.point(0.375));
});

test('rounding moves by one double', () => {
  expect([down(1), up(1)]).toEqual([1 - 2 ** -53, 1 + 2 ** -52]);
  expect([down(-1), up(-1)]).toEqual([-1 - 2 ** -52, -1 + 2 ** -53]);
});

test.each(['mul', 'div'] as const)('%s of two doubles is at most one double wide', (op) => {
  const ordinary = doubles(1e100).filter((x) => Math.abs(x) > 1e-100);
  fc.assert(
    fc.property(ordinary, ordinary, (a, b) => {
      const { lo, hi } = I[op](I.point(a), I.point(b));
      const truth = fromDouble(a)[op](fromDouble(b));
      const sides = [lo, hi].map((end) => fromDouble(end).compare(truth));
      expect([hi, ...sides]).toEqual(sides[0] === 0 ? [lo, 0, 0] : [up(lo), -1, 1]);
    }),
    { numRuns: 1000 },
  );
});

test('a factor too large to split, or a product about to overflow, still rounds outward', () => {
  for (const [a, b] of [
    [1.1e305, 1e-7 / 3],
    [1e-7 / 7, -1.7e308],
    [Math.sqrt(Number.MAX_VALUE), Math.sqrt(Number.MAX_VALUE) * (1 - 1e-12)],
    [1.1e-160, 1e-150 / 3],
  ]) {
    expect(holds(I.mul(I.point(a), I.point(b)), precise(a).mul(precise(b)))).toBe(true);
  }
});

test('underflow is not zero, and overflow is not infinity', () => {
  expect(I.square(I.point(1e-200))).toEqual({ lo: 0, hi: Number.MIN_VALUE });
  expect(I.exp(I.point(-1000)).hi).toBeGreaterThan(0);
  expect(I.square(I.point(1e200))).toEqual({ lo: Number.MAX_VALUE, hi: Infinity });
  expect(I.exp(I.point(1000)).lo).toBeLessThan(Infinity);
});

test('unbounded arguments never give NaN or an empty interval', () => {
  const ends = [-Infinity, -2, 0, 1, 2, Infinity];
  const all = ends
    .flatMap((lo) => ends.map((hi) => ({ lo, hi })))
    .filter(({ lo, hi }) => lo <= hi && lo < Infinity && hi > -Infinity);
  const results = all.flatMap((u) => [
    ...[I.sin, I.cos, I.tan, I.exp, I.ln, I.sqrt].map((f) => f(u)),
    ...all.flatMap((v) => [I.add, I.sub, I.mul, I.div, I.pow].map((f) => f(u, v))),
  ]);
  expect(results.filter(({ lo, hi }) => !(lo <= hi && lo < Infinity && hi > -Infinity))).toEqual(
    [],
  );
});

test('the constants hold π and e', () => {
  expect(holds(I.PI, Precise.acos(-1))).toBe(true);
  expect(holds(I.E, Precise.exp(1))).toBe(true);
});
