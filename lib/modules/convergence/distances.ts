import { constant } from '@/lib/expr/constant';
import { expression } from '@/lib/expr/parse';
import { binary } from '@/lib/expr/tree';
import { darbouxSums } from '@/lib/integration/darboux';
import { integrandOf } from '@/lib/integration/integrand';
import { integralOf } from '@/lib/integration/verdict';
import { fromFraction, pow } from '@/lib/math/interval';
import { enclosed, provenRange, type Quantity } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';
import { mapTask, type Task } from '@/lib/math/task';

import type { BadSet } from './bad-set';
import type { TypedTerm } from './typed';

const UNIT_INTERVAL = [constant('0'), constant('1')] as const;

/** How far a typed f_n lies from f, in three senses. Each is null until it has been computed. */
export interface Distances {
  sup: Quantity | null;
  badSet: BadSet | null;
  norm: Quantity | null;
}

/** sup |f_n − f| is the upper Darboux sum of the error with [0, 1] as its only cell. */
export function supOf({ error }: TypedTerm): Task<Quantity> {
  return mapTask(darbouxSums(integrandOf(error, ...UNIT_INTERVAL), 1), ({ upper }) => upper);
}

export function normOf({ difference, error }: TypedTerm, p: number): Task<Quantity | null> {
  // An even power needs no absolute value, and without one it stays smooth where the sign changes.
  const integrand = binary('pow', p % 2 === 0 ? difference : error, expression(String(p)));
  const exponent = fromFraction(fromDecimal(p).inverse());
  return mapTask(integralOf(integrandOf(integrand, ...UNIT_INTERVAL)), ({ lebesgue }) => {
    const area = lebesgue && provenRange(lebesgue);
    return area ? enclosed(pow(area, exponent)) : lebesgue;
  });
}
