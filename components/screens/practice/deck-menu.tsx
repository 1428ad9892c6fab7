import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked } from '@/components/theme/viewport';
import { Card, Divided, Row, Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Landing } from '@/components/ui/landing';
import { ListRow } from '@/components/ui/list-row';
import { practiceText as text } from '@/lib/content/practice/text';
import { PRACTICE_TOPICS, statementsIn, type Deck } from '@/lib/practice/bank';
import type { PracticeProgress } from '@/lib/records/practice-progress';

import { StatementList } from './statement-list';

interface Props {
  progress: PracticeProgress;
  /** The menu takes the place of a round. */
  returning: boolean;
  onStart(deck: Deck): void;
}

export function DeckMenu({ progress, returning, onStart }: Props): ReactNode {
  const stacked = useStacked();
  const mistakes = statementsIn('mistakes', progress);
  const done = (deck: Deck): string => {
    const all = statementsIn(deck, progress);
    return text.done(all.filter(({ id }) => progress[id]).length, all.length);
  };
  return (
    <Column>
      <Landing due={returning}>
        <Txt variant="prose">{text.intro}</Txt>
      </Landing>
      <Button
        kind="primary"
        icon={Shuffle}
        label={text.decks.mixed}
        testID="deck-mixed"
        onPress={() => onStart('mixed')}
      />
      <Section title={text.byTopic} aside={done('mixed')}>
        <Card flush>
          <Divided>
            {PRACTICE_TOPICS.map((topic) => (
              <ListRow
                key={topic}
                testID={`deck-${topic}`}
                onPress={() => onStart(topic)}
                style={styles.topic}
              >
                <Row spread style={styles.words}>
                  <Txt variant="heading" byClause={stacked} style={stacked && styles.wholeLine}>
                    {text.decks[topic]}
                  </Txt>
                  <Txt variant="caption" color="ink3">
                    {done(topic)}
                  </Txt>
                </Row>
                <Icon of={ChevronRight} size={18} color="ink3" />
              </ListRow>
            ))}
          </Divided>
        </Card>
      </Section>
      <Section title={text.decks.mistakes} aside={text.mistakeCount(mistakes.length)}>
        {mistakes.length === 0 ? (
          <Txt color="ink2">{text.mistakesEmpty}</Txt>
        ) : (
          <>
            <Button
              kind="outline"
              label={text.review}
              testID="deck-mistakes"
              onPress={() => onStart('mistakes')}
            />
            <StatementList
              statements={mistakes}
              note={({ id }) => (
                <Txt variant="caption" color="ink3">
                  {text.owed(progress[id]?.owed ?? 0)}
                </Txt>
              )}
            />
          </>
        )}
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 6 },
  words: { flex: 1 },
  wholeLine: { width: '100%' },
});
