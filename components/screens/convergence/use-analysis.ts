import { useCallback } from 'react';

import { useTask } from '@/components/module/use-task';
import { analyse, analyseTyped, type Analysis } from '@/lib/modules/convergence/analyse';
import { badSetOf } from '@/lib/modules/convergence/bad-set';
import { normOf, supOf } from '@/lib/modules/convergence/distances';
import type { ConvergenceParams } from '@/lib/modules/convergence/params';
import type { TypedTerm } from '@/lib/modules/convergence/typed';

/** Null while a typed sequence has an error. Its numbers arrive between frames, each on its own. */
export function useAnalysis(params: ConvergenceParams, term: TypedTerm | null): Analysis | null {
  const { sequence, p, eps } = params;
  const sup = useTask(useCallback(() => term && supOf(term), [term])).value;
  const badSet = useTask(useCallback(() => term && badSetOf(term, eps), [term, eps])).value;
  const norm = useTask(useCallback(() => term && normOf(term, p), [term, p])).value;
  if (sequence !== 'typed') return analyse(sequence, params);
  return term && analyseTyped(term, params, { sup, badSet, norm });
}
