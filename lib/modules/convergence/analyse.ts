import { customAccount } from '@/lib/content/convergence/custom';
import { accounts, typedAccount, type Account } from '@/lib/content/convergence/sequences';
import { constant } from '@/lib/expr/constant';
import { valueAt } from '@/lib/expr/evaluate';
import { quantityOfValue } from '@/lib/expr/quantities';
import { exact, infinite, none, type Quantity } from '@/lib/math/quantity';
import { fromDecimal } from '@/lib/math/rational';
import type { Figure } from '@/lib/plot/figure';

import { builtIn } from './built-in';
import { ratio, toQuantity, typedPoint, wholeNumber } from './closed-form';
import type { Distances } from './distances';
import type { BuiltInId, Mode } from './ids';
import type { ConvergenceParams } from './params';
import { termFigure } from './term-figure';
import { thresholdFigure, waitingOf, type Waiting } from './threshold-figure';
import type { TypedTerm } from './typed';
import { typedFigure } from './typed-figure';

export interface Analysis {
  account: Account;
  /** Whether the whole sequence converges to f in each mode; null if that is undecided. */
  holds: Record<Mode, boolean> | null;
  convergesAtProbe: boolean | null;
  /** The number that each mode watches; null while it is being computed. */
  gauges: Record<Mode, Quantity | null>;
  figure: Figure;
  /** For a built-in sequence. */
  thresholds?: Thresholds;
  /** Whether a typed f_n or f has no value on a whole subinterval. */
  undefinedPiece?: boolean;
}

/** The least N(ε, x), at the probe and over the whole domain. */
export interface Thresholds {
  waiting: Waiting;
  atProbe: Quantity;
  overall: Quantity;
  figure: Figure;
}

export function analyse(id: BuiltInId, params: ConvergenceParams): Analysis {
  const { n } = params;
  const sequence = builtIn(id, params);
  const p = fromDecimal(params.p);
  const eps = ratio(fromDecimal(params.eps), String(params.eps));
  const x = typedPoint(params.x);
  const holds = sequence.holds(p);
  const threshold = sequence.threshold(eps, x);
  const deadline = sequence.deadline(eps);
  const figure = termFigure(sequence, n, eps, x);
  const unknown = none(threshold ? 'does-not-exist' : 'undecided');
  const unbounded = holds.pointwise ? infinite(1) : none('does-not-exist');
  return {
    account: id === 'custom' ? customAccount(holds) : accounts[id],
    holds,
    convergesAtProbe: holds.pointwise || (threshold && threshold !== 'never'),
    gauges: {
      pointwise: toQuantity(sequence.errorAt(n, x)),
      uniform: toQuantity(sequence.sup(n)),
      ae: exact(sequence.divergent),
      measure: toQuantity(sequence.badMeasure(n, eps)),
      lp: toQuantity(sequence.norm(n, p)),
    },
    figure,
    thresholds: {
      waiting: waitingOf(sequence, eps),
      atProbe: threshold && threshold !== 'never' ? wholeNumber(threshold) : unknown,
      overall: deadline ? wholeNumber(deadline) : unbounded,
      figure: thresholdFigure(sequence, n, eps, x, figure.x),
    },
  };
}

/** No finite n decides a limit, so a typed sequence gets numbers and no ticks. */
export function analyseTyped(
  term: TypedTerm,
  { eps, x }: ConvergenceParams,
  { sup, badSet, norm }: Distances,
): Analysis {
  const error = valueAt(term.error, constant(x));
  return {
    account: typedAccount,
    holds: null,
    convergesAtProbe: null,
    gauges: {
      pointwise: quantityOfValue(error),
      uniform: sup,
      ae: none('undecided'),
      measure: badSet && badSet.measure,
      lp: norm,
    },
    figure: typedFigure(term, eps, constant(x), badSet),
    undefinedPiece: sup?.kind === 'none' && sup.why === 'undefined',
  };
}
