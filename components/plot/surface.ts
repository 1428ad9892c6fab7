import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

import type { Size } from '@/lib/plot/frame';

import type { Controls } from './controls';

/** Whether to mount the canvas. A new `generation` asks for a fresh one. */
export interface Surface {
  status: 'ready' | 'hidden' | 'unsupported';
  generation: number;
}

/** How to set up a canvas so that each of its pixels lands on one of the screen's. */
export interface CanvasFit {
  size: Size;
  /** The canvas's units to a point. */
  scale: number;
  style?: ViewStyle;
}

/** A phone's layout is in whole pixels already. */
export function fitCanvas(size: Size, _pixelRatio: number): CanvasFit {
  return { size, scale: 1 };
}

/** Reports a view's size as `onLayout` will, but at once, so that a layout effect can act on it. */
export function measureNow(host: RefObject<View | null>, report: (size: Size) => void): void {
  host.current?.measure((_x, _y, width, height) => report({ width, height }));
}

/** A phone always has a canvas, and keeps it so that the plot shows while swiping back to it. */
export function useSurface(_host: RefObject<View | null>): Surface {
  return { status: 'ready', generation: 0 };
}

/** A phone delivers no wheel or key events to a view; its buttons and actions serve instead. */
export function useWheelAndKeys(_host: RefObject<View | null>, _controls: () => Controls): void {}
