import { enclosed, infinite, none, type Quantity } from '@/lib/math/quantity';
import { mapTask, type Task } from '@/lib/math/task';

import type { Findings } from './findings';
import type { Integrand } from './integrand';
import { quadrature } from './quadrature';
import type { Integral } from './results';

/** ∫f⁺ − ∫f⁻, or null if both are finite. So a principal value never passes for an integral. */
function withoutQuadrature({ verdict, defined, positive, negative }: Findings): Quantity | null {
  if (verdict.kind === 'undefined') return none('undefined');
  if (!defined || positive.integrable === null || negative.integrable === null) {
    return none('undecided');
  }
  if (positive.integrable) return negative.integrable ? null : infinite(-1);
  return negative.integrable ? infinite(1) : none('does-not-exist');
}

/** Whether f is Riemann integrable, and its Lebesgue integral. The verdict never changes once given. */
export function* integralOf(integrand: Integrand): Task<Integral> {
  const findings = yield* integrand.findings();
  const { verdict, sites } = findings;
  const lebesgue = withoutQuadrature(findings);
  if (lebesgue) return { verdict, lebesgue };
  yield { verdict, lebesgue: null };
  return yield* mapTask(quadrature(integrand, sites), (area) => ({
    verdict,
    lebesgue: enclosed(area),
  }));
}
