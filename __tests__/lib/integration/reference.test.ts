import { darbouxSums } from '@/lib/integration/darboux';
import { typedIntegrand } from '@/lib/integration/integrand';
import type { VolumeMethod } from '@/lib/integration/results';
import { integralOf } from '@/lib/integration/verdict';
import { volumeOf } from '@/lib/integration/volume';
import { infinite, none, type Quantity } from '@/lib/math/quantity';
import { finish } from '@/lib/math/task';
import darboux from '@/tests/reference/darboux.json';
import verdicts from '@/tests/reference/verdicts.json';
import volumes from '@/tests/reference/volume.json';
import { expectPinned, expectToHold, resultsOf } from '@/tests/support/integration';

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

test.each(verdicts.cases)('$expr on [$a, $b] is $class, with the integral $lebesgue', (row) => {
  const { verdict, lebesgue } = finish(integralOf(typedIntegrand(row.expr, row.a, row.b)));
  const truth = String(row.lebesgue);
  expect(verdict.kind).toBe(KINDS[row.class]);
  if (truth in NOT_NUMBERS) expect(lebesgue).toEqual(NOT_NUMBERS[truth]);
  else expectPinned(lebesgue, truth, row.expr.includes('floor(1/x)') ? 5 : 6);
});

test.each(darboux.cases)('$expr on [$a, $b] with n = $n has U = $U and L = $L', (row) => {
  const integrand = typedIntegrand(row.expr, row.a, row.b);
  const results = resultsOf(darbouxSums(integrand, row.n));
  for (const { upper, lower } of results) {
    expectToHold(upper, row.U);
    expectToHold(lower, row.L);
  }
  expectPinned(results[results.length - 1].upper, row.U);
  expectPinned(results[results.length - 1].lower, row.L);
  expectPinned(finish(integralOf(integrand)).lebesgue, row.integral);
});

test.each(volumes.cases)('$expr on [$a, $b] has the $method volume $volume', (row) => {
  const integrand = typedIntegrand(row.expr, row.a, row.b);
  expectPinned(finish(volumeOf(integrand, row.method as VolumeMethod)).volume, row.volume);
});
