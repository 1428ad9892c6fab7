import fc from 'fast-check';
import Fraction from 'fraction.js';

import { constant } from '@/lib/expr/constant';
import { type BuiltIn, builtInIntegral, builtInSums } from '@/lib/integration/built-in';
import type { DarbouxSums } from '@/lib/integration/results';
import { integers } from '@/lib/math/numbers';
import { exact } from '@/lib/math/quantity';
import { num } from '@/lib/text/rich';
import { expectPinned, expectToHold } from '@/tests/support/integration';
import { Precise } from '@/tests/support/precise';

const sums = (fn: BuiltIn, a: string, b: string, n: number): DarbouxSums =>
  builtInSums(fn, constant(a), constant(b), n);

const PI = Precise.acos(-1);

describe('Dirichlet’s function', () => {
  test('has U = b − a, L = 0 and the integral 0', () => {
    expect(sums('dirichlet', '0', '1', 100)).toMatchObject({ upper: exact(1), lower: exact(0) });
    expect(builtInIntegral('dirichlet', constant('0'), constant('1'))).toEqual(exact(0));
  });

  test('keeps an irrational length exact', () => {
    const { upper } = sums('dirichlet', '1', 'pi/2', 7);
    expect(upper).toMatchObject({ kind: 'exact', value: { form: num('π/2-1') } });
    expectPinned(upper, PI.div(2).sub(1), 12);
  });
});

describe('Thomae’s function', () => {
  test.each([
    ['0', 'pi/2', new Precise(0), PI.div(2), 200],
    ['1/4', 'pi', new Precise(0.25), PI, 61],
    ['-pi', 'pi', PI.neg(), PI, 40],
    ['-e', 'e', Precise.exp(1).neg(), Precise.exp(1), 30],
    ['sqrt(2)', 'sqrt(3)', Precise.sqrt(2), Precise.sqrt(3), 100],
  ])('on [%s, %s] agrees with a search of q = 1, 2, … in every cell', (a, b, from, to, n) => {
    const result = sums('thomae', a, b, n);
    const edges = integers(0, n).map((i) =>
      from
        .mul(n - i)
        .add(to.mul(i))
        .div(n),
    );
    let heights = new Precise(0);
    for (let i = 0; i < n; i++) {
      let q = 1;
      while (
        edges[i]
          .mul(q)
          .ceil()
          .gt(edges[i + 1].mul(q))
      )
        q++;
      heights = heights.add(Precise.div(1, q));
      expect(result.cell(i).attainedAt).toEqual(new Fraction(edges[i].mul(q).ceil().toNumber(), q));
    }
    expect(result.upper.kind).toBe('exact');
    expectPinned(result.upper, heights.mul(to.sub(from)).div(n), 11);
  });

  test('has a shared edge in both of its cells', () => {
    const { cell } = sums('thomae', '0', '1', 10);
    expect([cell(4).attainedAt, cell(5).attainedAt]).toEqual([
      new Fraction(1, 2),
      new Fraction(1, 2),
    ]);
  });

  test('stays exact on cells finer than doubles can tell apart', () => {
    const { cell, upper } = sums('thomae', '1', '1+1e-30', 2);
    expect(cell(1).sup).toEqual(exact(new Fraction(1n, 10n ** 30n)));
    expectPinned(upper, '5e-31');
  });

  test('gives bounds where rounding hides which cell holds a fraction', () => {
    const { upper } = sums('thomae', '-e/4', 'e/2', 9);
    expect(upper.kind).toBe('bounds');
    // The cells' least denominators are 2, 3, 1, 1, 3, 2, 4, 1 and 3.
    expectToHold(upper, Precise.exp(1).div(12).mul(5.25));
  });
});

describe('the step function', () => {
  test.each([2, 3, 4, 12, 100, 2000])('has U − L = 3/%i on [0, 1]', (n) => {
    expect(sums('step', '0', '1', n).gap).toEqual(exact(new Fraction(3, n)));
  });

  test('has the integral 25/12 on [0, 1], and π + 1/12 on [0, π/2]', () => {
    expect(builtInIntegral('step', constant('0'), constant('1'))).toEqual(
      exact(new Fraction(25, 12)),
    );
    expect(builtInIntegral('step', constant('0'), constant('pi/2'))).toMatchObject({
      value: { form: num('π+1/12') },
    });
  });

  test('has the sums that its values at the edges and the jumps give', () => {
    const jumps = [new Fraction(1, 3), new Fraction(3, 4)];
    const s = (x: Fraction): number => (x.lt(jumps[0]) ? 1 : x.lt(jumps[1]) ? 3 : 2);
    const count = fc.integer({ min: 1, max: 24 });
    fc.assert(
      fc.property(fc.integer({ min: -12, max: 12 }), count, count, (start, length, n) => {
        const width = new Fraction(length, 12 * n);
        let [sups, infs] = [0, 0];
        for (let i = 0; i < n; i++) {
          const from = width.mul(i).add(start, 12);
          const to = from.add(width);
          const values = [from, to, ...jumps.filter((x) => from.lte(x) && x.lte(to))].map(s);
          sups += Math.max(...values);
          infs += Math.min(...values);
        }
        expect(sums('step', `${start}/12`, `${start + length}/12`, n)).toMatchObject({
          upper: exact(width.mul(sups)),
          lower: exact(width.mul(infs)),
        });
      }),
    );
  });
});
