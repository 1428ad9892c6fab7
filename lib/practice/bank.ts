import { continuityPairs } from '@/lib/content/practice/continuity';
import { convergencePairs } from '@/lib/content/practice/convergence';
import { derivativePairs } from '@/lib/content/practice/derivative';
import { integralPairs } from '@/lib/content/practice/integral';
import { measurePairs } from '@/lib/content/practice/measure';
import { seriesPairs } from '@/lib/content/practice/series';
import type { PracticeProgress } from '@/lib/records/practice-progress';

import { statementsOf, type Statement } from './statement';

const byTopic = {
  continuity: statementsOf(continuityPairs),
  derivative: statementsOf(derivativePairs),
  integral: statementsOf(integralPairs),
  series: statementsOf(seriesPairs),
  measure: statementsOf(measurePairs),
  convergence: statementsOf(convergencePairs),
};

type PracticeTopic = keyof typeof byTopic;
export const PRACTICE_TOPICS = Object.keys(byTopic) as PracticeTopic[];

export const statements = Object.values(byTopic).flat();

export type Deck = PracticeTopic | 'mixed' | 'mistakes';

export function statementsIn(deck: Deck, progress: PracticeProgress): Statement[] {
  if (deck === 'mistakes') return statements.filter(({ id }) => progress[id]?.owed);
  return deck === 'mixed' ? statements : byTopic[deck];
}
