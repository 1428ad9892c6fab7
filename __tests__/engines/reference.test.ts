import Fraction from 'fraction.js';

import { exact, infinite, middleOf, none, type Quantity } from '@/lib/math/quantity';
import { ENGINES, evaluateOn } from '@/tests/support/engines';
import { claimed, expectPinned, expectToHold } from '@/tests/support/integration';
import { holds } from '@/tests/support/precise';
import { tables } from '@/tests/support/reference';

const answers = {};

beforeAll(() => {
  const prelude = `import { answerAll } from '@/tests/support/reference'`;
  for (const engine of ENGINES) answers[engine] = evaluateOn(engine, 'answerAll()', prelude);
}, 600_000);

/** Checks each engine's answer to each row of a table. */
function testRows(name: keyof typeof tables, title: string, check): void {
  describe.each(ENGINES)('on %s', (engine) => {
    const { rows } = tables[name];
    test.each(rows)(title, (row) => check(row, answers[engine][name][rows.indexOf(row)]));
  });
}

testRows('boxes', '$shape at level $level meets $N boxes of side $grid^-$k', (row, found) => {
  expect(found.count).toBe(row.N);
  expect(found.slope).toMatchObject(
    row.slope === null
      ? { kind: 'none' }
      : { kind: 'estimate', value: expect.closeTo(Number(row.slope), 9) },
  );
});

testRows('cantorPoints', '$x has the address $digits and the image $image', (row, found) => {
  expect(row).toEqual({ kind: 'point', x: row.x, ...found });
});

testRows('fatCantorSets', 'the fat set with r = $r has length $length at $level', (row, found) => {
  expect(row).toEqual({ kind: 'fat', r: row.r, level: row.level, ...found });
});

function expectExactly(quantity: Quantity, decimal: string): void {
  expect(quantity.kind).toBe('exact');
  const { lo, hi } = claimed(quantity);
  expect(lo).toBeLessThanOrEqual(Number(decimal));
  expect(hi).toBeGreaterThanOrEqual(Number(decimal));
  expect(hi - lo).toBeLessThanOrEqual(1e-11 * Math.abs(Number(decimal)));
}

testRows('sequences', '$sequence at n = $n, p = $p, ε = $eps has its distances', (row, found) => {
  expect(found.remarks).toEqual([]);
  expectExactly(found.gauges.uniform, row.sup);
  expectExactly(found.gauges.measure, row.measure);
  expectExactly(found.gauges.lp, row.norm);
  expectExactly(found.atX, row.fnAtX);
  expect(found.modes.sort()).toEqual(row.modes.map((mode) => mode.toLowerCase()).sort());
});

testRows('darboux', '$expr on [$a, $b] with n = $n has U = $U and L = $L', (row, found) => {
  for (const { upper, lower } of found.passes) {
    expectToHold(upper, row.U);
    expectToHold(lower, row.L);
  }
  expectPinned(found.passes.at(-1).upper, row.U);
  expectPinned(found.passes.at(-1).lower, row.L);
  expectPinned(found.integral, row.integral);
});

testRows('expressions', '$text at $x is $value', ({ text, value, errorAt }, found) => {
  if (value === undefined) return expect(found).toEqual({ errorAt });
  expect(found.kind).toBe(value === 'undefined' ? 'undefined' : 'value');
  if (found.kind !== 'value') return;
  const size = Math.max(1, Math.abs(Number(value)));
  expect(holds(found.bounds, value, 1e-19 * size)).toBe(true);
  expect(found.bounds.hi - found.bounds.lo).toBeLessThan(1e-11 * size);
  // Doubles put 100 × 0.29 just below 29, which is why points are evaluated exactly.
  expect(found.sampled).toBeCloseTo(text === 'floor(100*x)' ? 28 : Number(value), 9);
});

testRows('thomae', 'Thomae’s function on [$a, $b] with n = $n has U = $U', (row, found) => {
  expect([found.upper.kind, found.lower]).toEqual(['exact', exact(0)]);
  expectPinned(found.upper, row.U, 11);
  if (row.exact) expect(found.upper).toEqual(exact(new Fraction(row.exact)));
  expect(Math.round(1 / found.leastSup)).toBe(row.maxQ);
});

const KINDS: Record<string, string> = {
  bounded: 'integrable',
  unbounded: 'unbounded',
  'undefined-on-an-interval': 'undefined',
};

const NOT_NUMBERS: Record<string, Quantity> = {
  '+inf': infinite(1),
  '-inf': infinite(-1),
  none: none('does-not-exist'),
  null: none('undefined'),
};

testRows('verdicts', '$expr on [$a, $b] is $class, with the integral $lebesgue', (row, found) => {
  const truth = String(row.lebesgue);
  expect(found.kind).toBe(KINDS[row.class]);
  if (truth in NOT_NUMBERS) expect(found.lebesgue).toEqual(NOT_NUMBERS[truth]);
  else expectPinned(found.lebesgue, truth, row.expr.includes('floor(1/x)') ? 5 : 6);
});

testRows('volumes', '$expr on [$a, $b] has the $method volume $volume', (row, found) => {
  expectPinned(found.volume, row.volume);
  expect(middleOf(found.midpoint) / Number(row.midpoint)).toBeCloseTo(1, 12);
});

/** |sin(bⁿπt)| for n < count. */
function sizes(t: Fraction, b: number, count: number): number[] {
  let r = t.n % t.d;
  return Array.from({ length: count }, () => {
    const size = Math.sin((Math.PI * Number(2n * r < t.d ? r : t.d - r)) / Number(t.d));
    r = (r * BigInt(b)) % t.d;
    return size;
  });
}

/**
 * The most that a bound may miss by for scale · Σ aⁿ Π sin(bⁿπt): (3M + 32)·2⁻⁵³·Σ|term| over M
 * terms, and for the full series a tail below 1e-13.
 */
function allowance(row, scale: number, angles: Fraction[]): number {
  const a = Number(row.a);
  const full = row.N === 'inf';
  const M = full ? Math.ceil(Math.log((1e-13 * (1 - a)) / scale) / Math.log(a)) : row.N;
  const factors = angles.map((t) => sizes(t, row.b, M));
  let total = 0;
  for (let n = 0; n < M; n++)
    total += factors.reduce((term, list) => term * list[n], scale * a ** n);
  return (3 * M + 32) * 2 ** -53 * total + (full ? 1e-13 : 0);
}

function expectEnclosed(quantity: Quantity, truth: string, allowed: number): void {
  if (quantity.kind !== 'bounds') return expect([quantity, Number(truth)]).toEqual([exact(0), 0]);
  expect(holds({ lo: quantity.lower, hi: quantity.upper }, truth, 1e-38)).toBe(true);
  expect(quantity.upper - quantity.lower).toBeLessThanOrEqual(2 * allowed);
}

testRows('weierstrassValues', 'W(a = $a, b = $b, N = $N) at $x is $value', (row, found) => {
  expectEnclosed(found, row.value, allowance(row, 1, [new Fraction(row.x).add(1, 2)]));
});

testRows(
  'weierstrassQuotients',
  'W(a = $a, b = $b, N = $N) at $x0, k = $k, has its three quotients',
  (row, [forward, backward, central]) => {
    const x = new Fraction(row.x0);
    const h = new Fraction(1n, 10n ** BigInt(row.k));
    const half = h.div(2);
    expectEnclosed(forward, row.forward, allowance(row, 2 * 10 ** row.k, [x.add(half), half]));
    expectEnclosed(backward, row.backward, allowance(row, 2 * 10 ** row.k, [x.sub(half), half]));
    expectEnclosed(central, row.central, allowance(row, 10 ** row.k, [x, h]));
  },
);
