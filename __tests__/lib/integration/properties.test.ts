import type Decimal from 'decimal.js';
import fc from 'fast-check';

import { constant } from '@/lib/expr/constant';
import { expression } from '@/lib/expr/parse';
import { darbouxSums } from '@/lib/integration/darboux';
import { typedIntegrand } from '@/lib/integration/integrand';
import { expand } from '@/lib/integration/local/expand';
import { rangeOf } from '@/lib/integration/local/form';
import { valuation } from '@/lib/integration/local/valuation';
import { integralOf } from '@/lib/integration/verdict';
import * as I from '@/lib/math/interval';
import { integers } from '@/lib/math/numbers';
import { finish } from '@/lib/math/task';
import { claimed, resultsOf } from '@/tests/support/integration';
import { holds, precise, Precise } from '@/tests/support/precise';
import {
  applied,
  type Meant,
  numeral,
  randomExpression,
  X,
} from '@/tests/support/random-expression';

const ROUNDING = 1e-25;
const RUNS = Number(process.env.RUNS ?? 1);

/** Leaves that vanish, jump or blow up at 0, 0.3 or 1, so that most cases need a local form. */
const meant = randomExpression(
  [
    X,
    X,
    applied('(#)-(#)', X, numeral('0.3')),
    applied('(#)-(#)', numeral('1'), X),
    applied('(#)/(#)', numeral('1'), X),
    applied('sin(#)', X),
    applied('ln(#)', applied('abs(#)', X)),
    applied('floor(#)', applied('(#)*(#)', numeral('3'), X)),
    applied('(#)-(#)', applied('(#)*(#)', X, X), numeral('0.5')),
    ...['1', '2'].map(numeral),
  ],
  3,
);

const intervals = fc.constantFrom(
  ['0', '1'],
  ['-1', '1'],
  ['0.3', '2'],
  ['0.1', '0.3'],
  ['1', '4'],
);

/** The true value, NaN if undefined, or null where sixty digits cannot tell. */
function valueOf({ at }: Meant, x: Decimal): Decimal | null {
  try {
    return at(x);
  } catch (error) {
    if (fc.PreconditionFailure.isFailure(error)) return null;
    throw error;
  }
}

const between = (from: Decimal.Value, to: Decimal.Value, share: Decimal.Value): Decimal =>
  Precise.sub(to, from).mul(share).add(from);

test('a local form holds the true value at every distance within its radius', () => {
  const zones = fc.record({
    t: fc.constantFrom(2, 4, 10).map((bits) => ({ lo: 0, hi: 2 ** -bits })),
    terms: fc.constantFrom(2, 3, 6),
  });
  const points = fc.constantFrom('0', '0', '0.3', '1');
  fc.assert(
    fc.property(meant, points, fc.constantFrom(-1, 1), zones, (f, c, direction, zone) => {
      const tree = expression(f.text);
      const form = expand(tree, valuation(tree, constant(c)), direction, zone);
      fc.pre(form !== null);
      for (const t of [0.999, 0.37, 1.3e-3].map((share) => share * zone.t.hi)) {
        const truth = valueOf(f, precise(direction * t).add(c));
        if (!truth) continue;
        expect(truth.isNaN()).toBe(form === 'undefined');
        if (form === 'undefined') continue;
        expect(holds(rangeOf(form, I.point(t)), truth, ROUNDING)).toBe(true);
        expect(holds(rangeOf(form, zone.t), truth, ROUNDING)).toBe(true);
      }
    }),
    { numRuns: 400 * RUNS },
  );
});

test('f has no value on the stretch named as undefined, and has values if it is integrable', () => {
  fc.assert(
    fc.property(meant, intervals, (f, [a, b]) => {
      const { verdict, range } = finish(typedIntegrand(f.text, a, b).findings());
      for (const share of [1.23e-4, 0.4567, 0.99987]) {
        if (verdict.kind === 'undefined') {
          const x = between(precise(verdict.from.bounds.hi), precise(verdict.to.bounds.lo), share);
          expect(valueOf(f, x)?.isNaN()).not.toBe(false);
        }
        const truth = verdict.kind === 'integrable' && valueOf(f, between(a, b, share));
        if (truth) expect(holds(range, truth, ROUNDING)).toBe(true);
      }
    }),
    { numRuns: 100 * RUNS },
  );
});

test('every cell’s bounds hold true values and agree with those of its thirds, at every stage', () => {
  fc.assert(
    fc.property(
      meant,
      intervals,
      fc.constantFrom(1, 3, 10, 70),
      fc.nat(69),
      (f, [a, b], n, pick) => {
        const integrand = typedIntegrand(f.text, a, b);
        const fine = finish(darbouxSums(integrand, 3 * n)).cells;
        fc.pre(fine !== null);
        const samples = [0, pick % n].flatMap((i) =>
          [1.23e-6, 0.4567, 0.99987].map((share) => ({
            i,
            truth: valueOf(f, between(a, b, Precise.add(i, share).div(n))),
          })),
        );
        for (const { cells } of resultsOf(darbouxSums(integrand, n))) {
          const { supLo, supHi, infLo, infHi } = cells!;
          const escapes = samples.filter(
            ({ i, truth }) =>
              truth?.isFinite() && !holds({ lo: infLo[i], hi: supHi[i] }, truth, ROUNDING),
          );
          const disagreeing = integers(0, n - 1).filter((i) => {
            const thirds = (column: Float64Array): Float64Array =>
              column.subarray(3 * i, 3 * i + 3);
            const sup =
              Math.max(supLo[i], ...thirds(fine.supLo)) <=
              Math.min(supHi[i], Math.max(...thirds(fine.supHi)));
            const inf =
              Math.min(infHi[i], ...thirds(fine.infHi)) >=
              Math.max(infLo[i], Math.min(...thirds(fine.infLo)));
            return !sup || !inf;
          });
          expect([...escapes, ...disagreeing]).toEqual([]);
        }
      },
    ),
    { numRuns: 40 * RUNS },
  );
});

test('an integral is the sum of its parts, and lies between the Darboux sums', () => {
  fc.assert(
    fc.property(meant, intervals, ({ text }, [a, b]) => {
      const cut = `(3*(${a})+4*(${b}))/7`;
      const areas = [
        [a, b],
        [a, cut],
        [cut, b],
      ].map(([from, to]) => finish(integralOf(typedIntegrand(text, from, to))).lebesgue);
      fc.pre(areas.every((area) => area?.kind !== 'none'));
      if (areas[0]?.kind === 'infinite')
        return void expect(areas.slice(1)).toContainEqual(areas[0]);
      const [whole, left, right] = areas.map(claimed);
      expect(I.contains(I.sub(whole, I.add(left, right)), 0)).toBe(true);
      const { upper, lower } = finish(darbouxSums(typedIntegrand(text, a, b), 200));
      if (upper.kind === 'bounds') expect(whole.lo).toBeLessThanOrEqual(upper.upper);
      if (lower.kind === 'bounds') expect(whole.hi).toBeGreaterThanOrEqual(lower.lower);
    }),
    { numRuns: 25 * RUNS },
  );
});
