import { useState, type ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Card, Notice } from '@/components/ui/blocks';
import { NamedRow, ResultRow } from '@/components/ui/results';
import { turnText as text } from '@/lib/content/banach/screen';
import { multiply } from '@/lib/math/free-group';
import { exact } from '@/lib/math/quantity';
import { landingOf } from '@/lib/modules/banach/analyse';
import { MOST_TURNS } from '@/lib/modules/banach/params';
import { trailFigure } from '@/lib/modules/banach/sphere-figures';
import { num } from '@/lib/text/rich';

import type { ControlsProps, FigureProps } from './interaction';
import { LetterKeys, WordRow } from './letters';
import { Sphere } from './sphere';
import { useMotion } from './use-motion';

const TURN_MS = 500;

export function TurnPicture({ params: { turns } }: FigureProps): ReactNode {
  // Undone rotations are kept, so that the point can travel back along them.
  const [route, setRoute] = useState(turns);
  if (!route.endsWith(turns)) setRoute(turns);
  const made = useMotion(turns.length, TURN_MS);
  return <Sphere seenFrom={(camera) => trailFigure(route, made, camera)} />;
}

export function TurnControls({ params: { turns }, set }: ControlsProps): ReactNode {
  const { triple, remainder } = landingOf(turns);
  return (
    <>
      <LetterKeys
        names={text}
        refuses={(letter) => multiply(letter, turns).length > MOST_TURNS}
        empty={turns === ''}
        onLetter={(letter) => set({ turns: multiply(letter, turns) })}
        onErase={() => set({ turns: turns.slice(1) })}
        onClear={() => set({ turns: '' })}
      />
      <Card style={{ gap: 0, paddingVertical: 6 }}>
        <WordRow name={text.word} word={turns} />
        <NamedRow name={text.triple}>
          <Txt variant="prose" testID="triple">
            {num(`(${triple.join(', ')})`)}
          </Txt>
        </NamedRow>
        <ResultRow
          name={text.remainder}
          symbol={text.remainderSymbol}
          quantity={exact(remainder)}
          method={text.method}
          testID="remainder"
        />
        <Txt variant="caption" color="ink3">
          {text.test}
        </Txt>
      </Card>
      {turns.length === MOST_TURNS && <Notice testID="cap-notice">{text.full}</Notice>}
    </>
  );
}
