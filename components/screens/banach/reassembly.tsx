import type { ReactNode } from 'react';

import { Plot } from '@/components/plot/plot';
import { Segmented } from '@/components/ui/segmented';
import { VerdictBanner } from '@/components/ui/verdict';
import { coverVerdict, moveText } from '@/lib/content/banach/screen';
import { coverOf } from '@/lib/modules/banach/analyse';
import { MOVES } from '@/lib/modules/banach/params';
import { PHASES } from '@/lib/modules/banach/pieces';
import { orbitFigure } from '@/lib/modules/banach/sphere-figures';
import { piecesFigure } from '@/lib/modules/banach/tree-figures';

import type { ControlsProps, FigureProps } from './interaction';
import { Sphere } from './sphere';
import { useMotion } from './use-motion';

/** The same two reassemblies act on the tree, as shifts, and on an orbit, as rotations. */
function Moves({ name, params, set }: ControlsProps & { name: 'shift' | 'rotate' }): ReactNode {
  const move = params[name];
  const { depth } = params;
  return (
    <>
      <Segmented
        label={moveText.label}
        options={MOVES.map((value) => ({
          value,
          label: moveText[name][value],
          testID: `move-${value}`,
        }))}
        value={move}
        onChange={(chosen) => set({ [name]: chosen })}
      />
      {move !== 'none' && (
        <VerdictBanner
          {...coverVerdict(name, move, depth, coverOf(move, depth))}
          certainty="exact"
        />
      )}
    </>
  );
}

export function TreePicture({ params: { depth, shift } }: FigureProps): ReactNode {
  return <Plot main figure={piecesFigure(depth, useMotion(PHASES[shift]))} />;
}

export function TreeControls(props: ControlsProps): ReactNode {
  return <Moves name="shift" {...props} />;
}

export function OrbitPicture({ params: { depth, rotate } }: FigureProps): ReactNode {
  const phase = useMotion(PHASES[rotate]);
  return (
    <Sphere seenFrom={(camera) => orbitFigure({ pole: false, depth, phase, name: 'm' }, camera)} />
  );
}

export function OrbitControls(props: ControlsProps): ReactNode {
  return <Moves name="rotate" {...props} />;
}
