import type { ComponentType } from 'react';

import type { BanachParams } from '@/lib/modules/banach/params';

export interface FigureProps {
  params: BanachParams;
}

export interface ControlsProps extends FigureProps {
  set(patch: Partial<BanachParams>): void;
}

/** What is particular to a page: its picture, and what the learner can do to it. */
export interface Interaction {
  Picture: ComponentType<FigureProps>;
  Controls: ComponentType<ControlsProps>;
  /** The picture is drawn to a chosen length of word. */
  deep?: boolean;
  /** The controls do not change the picture. */
  still?: boolean;
}
