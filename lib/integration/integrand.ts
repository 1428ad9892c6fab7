import { constant } from '@/lib/expr/constant';
import { expression } from '@/lib/expr/parse';
import type { Expr } from '@/lib/expr/tree';
import { memoise } from '@/lib/math/memoise';
import { Job } from '@/lib/math/task';

import { type Findings, judge } from './findings';
import type { Place } from './results';
import { survey } from './survey';

/** An expression on [a, b], where a < b. */
export interface Integrand {
  f: Expr;
  a: Place;
  b: Place;
  /** Worked out once. A task that is abandoned leaves its progress to the next. */
  findings(): Generator<undefined, Findings, void>;
}

function* examine(f: Expr, a: Place, b: Place): Generator<undefined, Findings, void> {
  return judge(yield* survey(f, a, b), f, a, b);
}

export function integrandOf(f: Expr, a: Place, b: Place): Integrand {
  const job = new Job(examine(f, a, b));
  return { f, a, b, findings: () => job.rest() };
}

/** For texts that are known to be valid. The same texts give the same object, and so one proof. */
export const typedIntegrand = memoise(
  8,
  (f: string, a: string, b: string): Integrand =>
    integrandOf(expression(f), constant(a), constant(b)),
  (...texts) => JSON.stringify(texts),
);
