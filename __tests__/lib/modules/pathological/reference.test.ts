import Fraction from 'fraction.js';

import { exact, type Quantity } from '@/lib/math/quantity';
import { readingsAt } from '@/lib/modules/pathological/readings';
import quotients from '@/tests/reference/weierstrass_quotients.json';
import values from '@/tests/reference/weierstrass_values.json';
import { holds } from '@/tests/support/precise';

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

const seriesOf = (row) => ({ a: Number(row.a), N: row.N === 'inf' ? Infinity : row.N });

test.each(values.cases)('W(a = $a, b = $b, N = $N) at $x is $value', (row) => {
  const allowed = allowance(row, 1, [new Fraction(row.x).add(1, 2)]);
  expectEnclosed(readingsAt(row.x, row.b).value(seriesOf(row)), row.value, allowed);
});

test.each(quotients.cases)(
  'W(a = $a, b = $b, N = $N) at $x0, k = $k, has its three quotients',
  (row) => {
    const x = new Fraction(row.x0);
    const h = new Fraction(1n, 10n ** BigInt(row.k));
    const half = h.div(2);
    const read = readingsAt(row.x0, row.b).quotients(row.k);
    const allowed = {
      forward: allowance(row, 2 * 10 ** row.k, [x.add(half), half]),
      backward: allowance(row, 2 * 10 ** row.k, [x.sub(half), half]),
      central: allowance(row, 10 ** row.k, [x, h]),
    };
    for (const side of Object.keys(allowed))
      expectEnclosed(read[side](seriesOf(row)), row[side], allowed[side]);
  },
);
