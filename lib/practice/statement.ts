import type { CandidateId } from '@/lib/content/practice/candidates';
import type { Rich } from '@/lib/text/rich';

interface Side {
  text: Rich;
  reason: Rich;
}

/** Two statements that differ in one condition. */
export interface Pair {
  /** Progress is stored under it, so it never changes. */
  id: string;
  false: Side;
  true: Side;
  /** The atlas entry that refutes the false side. */
  counterexample: CandidateId;
  /** Each fails the false side's hypothesis or satisfies its conclusion. */
  decoys: readonly [CandidateId, CandidateId, CandidateId];
}

export interface Statement extends Side {
  id: string;
  isTrue: boolean;
  pair: Pair;
}

export function statementsOf(pairs: readonly Pair[]): Statement[] {
  return pairs.flatMap((pair) =>
    [true, false].map((isTrue) => ({
      ...pair[`${isTrue}`],
      id: `${pair.id}/${isTrue}`,
      isTrue,
      pair,
    })),
  );
}
