import type { ReactNode } from 'react';

import { ResultGrid, ResultTile } from '@/components/ui/results';
import { Segmented } from '@/components/ui/segmented';
import { VerdictBanner } from '@/components/ui/verdict';
import { censusVerdict, orbitText as text } from '@/lib/content/banach/screen';
import { exact } from '@/lib/math/quantity';
import { censusOf } from '@/lib/modules/banach/analyse';
import { orbitFigure } from '@/lib/modules/banach/sphere-figures';

import type { ControlsProps, FigureProps } from './interaction';
import { Sphere } from './sphere';

export function PolePicture({ params: { pole, depth } }: FigureProps): ReactNode {
  const name = pole ? 'q' : 'p';
  return <Sphere seenFrom={(camera) => orbitFigure({ pole, depth, phase: 0, name }, camera)} />;
}

export function PoleControls({ params: { pole, depth }, set }: ControlsProps): ReactNode {
  const census = censusOf(pole, depth);
  return (
    <>
      <Segmented
        label={text.label}
        options={[
          { value: false, label: text.free, testID: 'start-free' },
          { value: true, label: text.pole, testID: 'start-pole' },
        ]}
        value={pole}
        onChange={(chosen) => set({ pole: chosen })}
      />
      <VerdictBanner {...censusVerdict(census)} />
      <ResultGrid>
        {(['words', 'points'] as const).map((count) => (
          <ResultTile
            key={count}
            name={text[count]}
            quantity={exact(census[count])}
            method={text.method}
            testID={`orbit-${count}`}
          />
        ))}
      </ResultGrid>
    </>
  );
}
