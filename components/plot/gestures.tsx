import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import type { Controls } from './controls';

interface Wanted {
  tap: boolean;
  pinch: boolean;
  /** A sideways drag leaves the vertical one to the page. */
  drag: 'none' | 'sideways' | 'free';
}

/** How far a finger moves before its direction is judged, in points. */
const SLOP = 6;

// The handlers run on the JavaScript thread, where the figure is sampled.
function recognise(wanted: Wanted, controls: () => Controls): ComposedGesture {
  // The web reports a pinch's focal point in the page's coordinates, but touches in the view's.
  let focus = { x: 0, y: 0 };
  let active = 0;
  const begin = (): void => void active++;
  const end = (): void => {
    // A gesture may have begun under the handlers of an earlier render.
    active = Math.max(0, active - 1);
    if (active === 0) controls().release();
  };

  const pinch = Gesture.Pinch().runOnJS(true);
  pinch.onStart(begin).onEnd(end);
  pinch.onTouchesMove(({ allTouches: [one, other] }) => {
    if (other) focus = { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 };
  });
  pinch.onChange(({ scaleChange }) => {
    if (scaleChange > 0) controls().zoom?.(scaleChange, focus);
  });

  const pan = Gesture.Pan().withTestId('plot-pan').runOnJS(true).averageTouches(true);
  if (wanted.drag === 'free') pan.minDistance(SLOP);
  else pan.activeOffsetX([-SLOP, SLOP]).failOffsetY([-2 * SLOP, 2 * SLOP]);
  pan.onStart(begin).onEnd(end);
  pan.onChange(({ changeX, changeY }) => controls().drag?.(changeX, changeY));

  const tap = Gesture.Tap().withTestId('plot-tap').runOnJS(true).maxDistance(SLOP);
  tap.onEnd(({ x, y }, success) => {
    if (success) controls().tap?.({ x, y });
  });

  // Left out, not disabled: on the web a disabled handler clears the view's `touch-action`.
  const moves = [...(wanted.pinch ? [pinch] : []), ...(wanted.drag === 'none' ? [] : [pan])];
  return Gesture.Race(Gesture.Simultaneous(...moves), ...(wanted.tap ? [tap] : []));
}

interface Props extends Wanted {
  controls: () => Controls;
}

/** A clear sheet over its parent. It has no children, so redrawing the plot leaves it alone. */
export function Gestures({ tap, pinch, drag, controls }: Props): ReactElement {
  return (
    <GestureDetector
      gesture={recognise({ tap, pinch, drag }, controls)}
      touchAction={drag === 'free' ? 'none' : drag === 'sideways' ? 'pan-y' : 'manipulation'}
    >
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
