import {
  builtInLebesgueReason,
  builtInVerdict,
  integrabilityVerdict,
  lebesgueReason,
} from '@/lib/content/integration';
import type { Verdict } from '@/lib/content/lesson';
import { compareConstants, constant } from '@/lib/expr/constant';
import { parse } from '@/lib/expr/parse';
import { type BuiltIn, builtInIntegral, builtInSums } from '@/lib/integration/built-in';
import { darbouxSums } from '@/lib/integration/darboux';
import { type Integrand, typedIntegrand } from '@/lib/integration/integrand';
import type { DarbouxSums, Integral, Place } from '@/lib/integration/results';
import { integralOf } from '@/lib/integration/verdict';
import { memoise } from '@/lib/math/memoise';
import type { Quantity } from '@/lib/math/quantity';
import { mapTask, type Task } from '@/lib/math/task';
import type { Range } from '@/lib/plot/figure';
import type { Rich } from '@/lib/text/rich';

/** A function on [a, b], ready to integrate. */
export type Problem = { a: Place; b: Place; x: Range } & (
  { fn: BuiltIn } | { fn: 'expr'; integrand: Integrand }
);

type IntervalFault = 'reversed' | 'too-narrow';

export interface Unposed {
  fn: null;
  fault: IntervalFault | 'expression';
}

/** Doubles cannot draw cells of an interval much narrower than this share of its ends' size. */
const LEAST_RELATIVE_WIDTH = 1e-12;

export function intervalFault(a: string, b: string): IntervalFault | null {
  const [from, to] = [constant(a), constant(b)];
  const order = compareConstants(from, to);
  if (order !== -1) return order === null ? 'too-narrow' : 'reversed';
  const size = Math.max(Math.abs(from.approx), Math.abs(to.approx), 1e-18);
  return to.approx - from.approx < LEAST_RELATIVE_WIDTH * size ? 'too-narrow' : null;
}

/** The same inputs give the same object, so work done for one n serves the next. */
export const problemOf = memoise(
  8,
  (fn: BuiltIn | 'expr', text: string, from: string, to: string): Problem | Unposed => {
    const fault =
      intervalFault(from, to) ?? (fn === 'expr' && !parse(text).ok ? 'expression' : null);
    if (fault) return { fn: null, fault };
    const [a, b] = [constant(from), constant(to)];
    const interval = { a, b, x: [a.approx, b.approx] as const };
    return fn === 'expr'
      ? { ...interval, fn, integrand: typedIntegrand(text, from, to) }
      : { ...interval, fn };
  },
  (...inputs) => JSON.stringify(inputs),
);

/** What does not depend on the partition. */
export interface Judgement {
  verdict: Verdict;
  lebesgue: Quantity | null;
  lebesgueReason: Rich;
  /** New ends that leave out a stretch where f is undefined. */
  narrowed?: { a?: string; b?: string } | null;
}

export function* judge(problem: Problem): Task<Judgement> {
  if (problem.fn !== 'expr') {
    const { fn, a, b } = problem;
    return {
      verdict: builtInVerdict(fn),
      lebesgue: builtInIntegral(fn, a, b),
      lebesgueReason: builtInLebesgueReason(fn),
    };
  }
  return yield* mapTask(integralOf(problem.integrand), (integral: Integral) => ({
    verdict: integrabilityVerdict(integral.verdict),
    lebesgue: integral.lebesgue,
    lebesgueReason: integral.lebesgue ? lebesgueReason(integral) : [],
    narrowed: integral.verdict.kind === 'undefined' ? integral.verdict.narrowed : null,
  }));
}

export function* sumsOf(problem: Problem, n: number): Task<DarbouxSums> {
  if (problem.fn === 'expr') return yield* darbouxSums(problem.integrand, n);
  return builtInSums(problem.fn, problem.a, problem.b, n);
}
