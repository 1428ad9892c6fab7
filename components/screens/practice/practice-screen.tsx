import { useState, type ReactNode } from 'react';

import { usePracticeProgress } from '@/components/providers/progress';
import { Button } from '@/components/ui/button';
import { Loading } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { practiceText as text } from '@/lib/content/practice/text';
import { shellText } from '@/lib/content/shell';
import { statementsIn, type Deck } from '@/lib/practice/bank';
import { dealRound, type Question } from '@/lib/practice/round';

import { DeckMenu } from './deck-menu';
import { RoundView } from './round-view';

export function PracticeScreen(): ReactNode {
  const { loaded, progress, record } = usePracticeProgress();
  const [round, setRound] = useState<{ deck: Deck; questions: Question[] } | null>(null);
  const [started, setStarted] = useState(0);

  function start(deck: Deck): void {
    setRound({ deck, questions: dealRound(deck, progress, Math.random) });
    setStarted(started + 1);
  }

  const leave = (): void => setRound(null);
  useHardwareBack(round ? leave : undefined);
  return (
    <Screen
      title={shellText.practice}
      subtitle={round ? text.decks[round.deck] : shellText.practiceSummary}
      actions={round && <Button kind="text" label={text.leave} onPress={leave} />}
    >
      {!loaded && <Loading />}
      {loaded && !round && <DeckMenu progress={progress} returning={started > 0} onStart={start} />}
      {round && (
        <RoundView
          key={started}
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
