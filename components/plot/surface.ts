import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Controls } from './controls';

/** Whether to mount the canvas. A new `generation` asks for a fresh one. */
export interface Surface {
  status: 'ready' | 'hidden' | 'unsupported';
  generation: number;
}

/** A phone always has a canvas, and keeps it so that the plot shows while swiping back to it. */
export function useSurface(_host: RefObject<View | null>): Surface {
  return { status: 'ready', generation: 0 };
}

/** A phone delivers no wheel or key events to a view; its buttons and actions serve instead. */
export function useWheelAndKeys(_host: RefObject<View | null>, _controls: () => Controls): void {}
