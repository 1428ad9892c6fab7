import fc from 'fast-check';

import { lessons } from '@/lib/content/convergence/lesson';
import { formatQuantity } from '@/lib/math/format';
import { integers } from '@/lib/math/numbers';
import { exact, infinite, middleOf, none } from '@/lib/math/quantity';
import { analyse } from '@/lib/modules/convergence/analyse';
import { builtIn } from '@/lib/modules/convergence/built-in';
import { BUILT_IN_IDS, type BuiltInId } from '@/lib/modules/convergence/ids';
import { convergenceParams, type ConvergenceParams } from '@/lib/modules/convergence/params';
import { plain } from '@/lib/text/plain';
import { drawOnPhone } from '@/tests/bench/draw';
import { Precise } from '@/tests/support/precise';

const at = (sequence: BuiltInId, params: Partial<ConvergenceParams> = {}) =>
  analyse(sequence, { ...convergenceParams.defaults, ...params, sequence });

test('the sup for xⁿ is exactly 1, though the error at 1 is 0', () => {
  for (const n of [1, 50, 200]) {
    expect(at('power', { n, x: '1' }).gauges).toMatchObject({
      uniform: exact(1),
      pointwise: exact(0),
    });
  }
});

test.each([
  ['tent', { n: 10, eps: 0.1 }],
  ['flat', { n: 16, eps: 0.5 }],
  ['custom', { n: 100, eps: 0.1, alpha: -0.5 }],
  ['custom', { n: 25, eps: 0.04, alpha: -1 }],
] as const)('a height of exactly ε is not above it: %s %j', (id, params) => {
  expect(at(id, params).gauges.measure).toEqual(exact(0));
  expect(middleOf(at(id, { ...params, n: params.n - 1 }).gauges.measure!)).toBeGreaterThan(0);
  expect(at(id, params).thresholds!.overall).toEqual(exact(params.n));
});

test('the default custom sequence stops converging in Lp at p = 2', () => {
  expect([1.5, 2].map((p) => at('custom', { p }).holds!.lp)).toEqual([true, false]);
});

test.each([
  ['typewriter', { x: 'pi/4' }, false],
  ['alternating', { x: '1' }, false],
  ['alternating', { x: '0.999999999999999999999' }, true],
  ['custom', { alpha: 0, beta: 0, x: '0.5' }, false],
  ['custom', { alpha: 0, beta: 0, x: '0' }, true],
  ['custom', { alpha: 0, beta: 0, x: '1' }, true],
] as const)('convergence at the probe: %s %j', (id, params, converges) => {
  expect(at(id, params).convergesAtProbe).toBe(converges);
});

test('a point that cannot be told from the end of a block has no claimed value', () => {
  expect(at('custom', { n: 2, beta: 0.5, x: '1/sqrt(2)' }).gauges.pointwise).toEqual(
    none('undecided'),
  );
});

test.each([
  ['power', 'pointwise', { n: 12 }, '0.9^12 ≈ 0.2824'],
  ['power', 'pointwise', { n: 200, x: '0.01' }, '1×10^−400'],
  ['power', 'pointwise', { n: 3, x: 'pi/4' }, '(pi/4)^3 ≈ 0.4845'],
  ['power', 'measure', { n: 12 }, '1 − 0.1^1/12 ≈ 0.1746'],
  ['power', 'measure', { n: 2, eps: 0.25 }, '1/2 = 0.5'],
  ['power', 'lp', { n: 12 }, '1/5 = 0.2'],
  ['spike', 'lp', { n: 8, p: 3 }, '4'],
] as const)('%s writes its %s number at %j as %s', (id, mode, params, written) => {
  const { main, aside = [] } = formatQuantity(at(id, params).gauges[mode]!);
  expect(`${plain(main)} ${plain(aside)}`.replace(/\s/g, ' ').trim()).toBe(written);
});

describe('the least N(ε, x)', () => {
  /** Whether |f_n(x) − f(x)| > ε, straight from the definitions. */
  function isBad({ sequence, eps, alpha, beta, x: text }: ConvergenceParams, n: number): boolean {
    const x = new Precise(text);
    // n^e > y, by fourth powers and without division.
    const exceeds = (e: number, y: number | string) =>
      new Precise(n)
        .pow(Math.max(4 * e, 0))
        .gt(new Precise(y).pow(4).mul(new Precise(n).pow(Math.max(-4 * e, 0))));
    const block = (a: number, b: number) => x.gt(0) && exceeds(a, eps) && exceeds(-b, text);
    if (sequence === 'power') return x.lt(1) && x.pow(n).gt(eps);
    if (sequence === 'tent') return x.mul(2).sub(1).abs().neg().add(1).gt(new Precise(eps).mul(n));
    if (sequence === 'escape') return x.gte(n) && x.lte(n + 1);
    if (sequence === 'flat') return block(-0.25, -1);
    return sequence === 'spike' ? block(1, 1) : block(alpha, beta);
  }

  test('comes just after the last term that is bad at x', () => {
    const steps = (min: number, max: number, size: number) =>
      fc.integer({ min, max }).map((k) => k / size);
    const settings = fc.record({
      sequence: fc.constantFrom('power', 'spike', 'tent', 'custom', 'escape', 'flat'),
      eps: steps(1, 99, 100),
      hundredths: fc.integer({ min: 0, max: 100 }),
      alpha: steps(-4, 8, 4),
      beta: steps(1, 8, 4),
    });
    fc.assert(
      fc.property(settings, ({ hundredths, ...chosen }) => {
        const sequence = builtIn(chosen.sequence, chosen);
        const x = hundredths / (sequence.end > 1 ? 2 : 100);
        const params = { ...convergenceParams.defaults, ...chosen, x: String(x) };
        const { atProbe } = at(chosen.sequence, params).thresholds!;
        const N = middleOf(atProbe);
        expect(atProbe).toEqual(exact(N));
        if (N > 1) expect(isBad(params, N - 1)).toBe(true);
        expect(integers(N, N + 55).filter((n) => isBad(params, n))).toEqual([]);
        expect(Math.abs(sequence.roughThreshold(chosen.eps, x) - N)).toBeLessThanOrEqual(1);
      }),
      { numRuns: 300 },
    );
  });

  test.each([
    ['power', { x: '0.9' }, 22],
    ['power', { x: '0.99' }, 230],
    ['power', { x: '0.9', eps: 0.81 }, 2],
    ['power', { x: '0.1', eps: 0.1 }, 1],
    ['alternating', { x: '0.95' }, 45],
    ['flat', { x: '200' }, 10_000],
    ['flat', { x: '15', eps: 0.5 }, 1],
  ] as const)('of %s at %j is %d', (id, params, N) => {
    expect(at(id, params).thresholds!.atProbe).toEqual(exact(N));
  });

  test.each(BUILT_IN_IDS)('of %s is bounded exactly if the convergence is uniform', (id) => {
    const { holds, thresholds } = at(id);
    expect(thresholds!.overall.kind === 'exact').toBe(holds!.uniform);
  });

  test.each(BUILT_IN_IDS.filter((id) => id !== 'typewriter'))(
    'of %s is drawn up to its sup, or out of the frame',
    (id) => {
      const quarters = (from: number, to: number) =>
        id === 'custom' ? integers(4 * from, 4 * to).map((k) => k / 4) : [1];
      const exponents = quarters(-1, 2).flatMap((alpha) =>
        quarters(alpha < 0 ? 0 : 0.25, 2).map((beta) => ({ alpha, beta })),
      );
      for (const shape of exponents) {
        for (const eps of [0.01, 0.33, 0.99]) {
          for (const n of [1, 40, 200]) {
            const { figure, overall } = at(id, { ...shape, eps, n }).thresholds!;
            const highest = Math.max(
              ...drawOnPhone(figure).layers.find(({ kind }) => kind === 'line').ys,
            );
            if (overall.kind === 'exact') expect(highest).toBe(middleOf(overall));
            else expect(highest).toBeGreaterThan(figure.y[1]);
          }
        }
      }
    },
  );

  test('is unbounded for xⁿ, and does not exist for the typewriter', () => {
    expect(at('power').thresholds!.overall).toEqual(infinite(1));
    expect(at('typewriter').thresholds!.atProbe).toEqual(none('does-not-exist'));
  });
});

test.each(['0', '1', '1e-300', '1e-30', '1-1e-25', 'pi/4', 'sin(1)', 'exp(-800)'])(
  'every number can be printed at x = %s',
  (text) => {
    const { x } = convergenceParams.fromQuery({ x: text }).params;
    for (const id of BUILT_IN_IDS) {
      const { gauges, thresholds } = at(id, { x, n: 199, beta: 0.25 });
      for (const quantity of [gauges.pointwise!, thresholds!.atProbe]) {
        expect(formatQuantity(quantity).spoken).not.toMatch(/NaN|Infinity|负无穷|^-/);
      }
    }
  },
);

test('the probe stays in the domain of the chosen sequence', () => {
  const far = convergenceParams.fromQuery({ sequence: 'escape', x: '50' });
  expect(far).toMatchObject({ params: { x: '50' }, remarks: [] });
  expect(convergenceParams.change(far.params, { sequence: 'power' }).x).toBe('1');
  expect(convergenceParams.fromQuery({ x: '50' }).remarks).toEqual([
    { kind: 'clamped', name: 'x', value: '1' },
  ]);
});

test('every suggested setting is valid as it stands', () => {
  for (const [sequence, { tries }] of Object.entries(lessons)) {
    for (const { params } of tries)
      expect(convergenceParams.parse({ sequence, ...params })).toMatchObject(params);
  }
});
