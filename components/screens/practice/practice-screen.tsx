import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePracticeProgress } from '@/components/providers/progress';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Card, Divided, Row, Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Loading } from '@/components/ui/message';
import { Column, Screen } from '@/components/ui/screen';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { practiceText as text } from '@/lib/content/practice/text';
import { shellText } from '@/lib/content/shell';
import { PRACTICE_TOPICS, statementsIn, type Deck } from '@/lib/practice/bank';
import { dealRound, type Question } from '@/lib/practice/round';
import type { PracticeProgress } from '@/lib/records/practice-progress';

import { RoundView } from './round-view';
import { StatementList } from './statement-list';

export function PracticeScreen(): ReactNode {
  const { loaded, progress, record } = usePracticeProgress();
  const [round, setRound] = useState<{ deck: Deck; questions: Question[]; number: number } | null>(
    null,
  );
  const start = (deck: Deck): void =>
    setRound({
      deck,
      questions: dealRound(deck, progress, Math.random),
      number: (round?.number ?? 0) + 1,
    });
  const leave = (): void => setRound(null);
  useHardwareBack(round ? leave : undefined);
  return (
    <Screen
      title={shellText.practice}
      subtitle={round ? text.decks[round.deck] : shellText.practiceSummary}
      actions={round && <Button kind="text" label={text.leave} onPress={leave} />}
    >
      {!loaded && <Loading />}
      {loaded && !round && <Menu progress={progress} onStart={start} />}
      {round && (
        <RoundView
          key={round.number}
          questions={round.questions}
          record={record}
          onAgain={
            statementsIn(round.deck, progress).length > 0 ? () => start(round.deck) : undefined
          }
          onLeave={leave}
        />
      )}
    </Screen>
  );
}

function Menu({
  progress,
  onStart,
}: {
  progress: PracticeProgress;
  onStart(deck: Deck): void;
}): ReactNode {
  const { colors } = useTheme();
  const mistakes = statementsIn('mistakes', progress);
  const done = (deck: Deck): string => {
    const all = statementsIn(deck, progress);
    return text.done(all.filter(({ id }) => progress[id]).length, all.length);
  };
  return (
    <Column>
      <Txt variant="prose">{text.intro}</Txt>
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
                  <Txt variant="heading">{text.decks[topic]}</Txt>
                  <Txt variant="caption" color="ink3">
                    {done(topic)}
                  </Txt>
                </Row>
                <ChevronRight size={18} color={colors.ink3} />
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
});
