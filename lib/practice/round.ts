import type { CandidateId } from '@/lib/content/practice/candidates';
import type { PracticeProgress } from '@/lib/records/practice-progress';

import { statementsIn, type Deck } from './bank';
import type { Statement } from './statement';

const ROUND_LENGTH = 10;

export interface Question extends Statement {
  options: CandidateId[];
}

export type Mark = 'right' | 'wrong' | 'wrong-pick';

function sortedBy<T>(items: readonly T[], rank: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, rank: rank(item) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/**
 * Deals the statements seen least, in random order. A round holds one side of a pair at most,
 * since its answer shows the other.
 */
export function dealRound(
  deck: Deck,
  progress: PracticeProgress,
  random: () => number,
): Question[] {
  const fresh = sortedBy(
    statementsIn(deck, progress),
    ({ id }) => (progress[id]?.seen ?? 0) + random(),
  );
  const single = fresh.filter(
    ({ pair }, i) => fresh.findIndex((other) => other.pair === pair) === i,
  );
  return sortedBy(single.slice(0, ROUND_LENGTH), random).map((statement) => ({
    ...statement,
    options: sortedBy([statement.pair.counterexample, ...statement.pair.decoys], random),
  }));
}

/** Null until the question is wholly answered: a false statement needs its counterexample too. */
export function markOf(
  { isTrue, pair }: Statement,
  said: boolean | null,
  picked: CandidateId | null,
): Mark | null {
  if (said === null || (!isTrue && picked === null)) return null;
  if (said !== isTrue) return 'wrong';
  return isTrue || picked === pair.counterexample ? 'right' : 'wrong-pick';
}
