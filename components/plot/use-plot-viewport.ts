import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/components/theme/tokens';
import type { Figure, Range } from '@/lib/plot/figure';
import { between, looksSame, viewportOf, type Viewport } from '@/lib/plot/viewport';

type Change = (viewport: Viewport) => Viewport;

interface Pose {
  viewport: Viewport;
  moving: boolean;
}

export interface ViewportControl {
  /** Where the plot last came to rest. */
  resting: Viewport;
  now(): Pose;
  /** Calls `draw` at once and whenever the viewport moves, until the returned function is called. */
  follow(draw: (pose: Pose) => void): () => void;
  /** One step of a gesture. It is drawn at once, unless steps come faster than frames. */
  move(change: Change): void;
  /** Ends a gesture, and reports the window if it moved. */
  release(): void;
  /** Animates a change, and reports the window on arrival. */
  glide(change: Change): void;
}

interface Flight {
  from: Viewport;
  to: Viewport;
  /** The clock's value at take-off. It gains 1 during the flight. */
  start: number;
  byUser: boolean;
}

const TIMING = {
  duration: TRANSITION_MS,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.System,
};

/** Steps this close share a frame, as those of two fingers do. */
const CROWDED_MS = 4;
/** For this long after two such steps, every step waits for the next frame. */
const WARY_MS = 50;

/** Holds the part of the figure on show, outside React while it moves: a frame renders nothing. */
export function usePlotViewport(
  figure: Figure,
  window: Range | undefined,
  onWindowChange: ((window: Range) => void) | undefined,
): ViewportControl {
  const home = `${figure.x} ${viewportOf(figure).middle}`;
  const opening = { home, viewport: viewportOf(figure, window) };
  const [state, setState] = useState(opening);
  if (state.home !== home) setState(opening);
  const resting = (state.home === home ? state : opening).viewport;

  const latest = useRef(resting);
  const follower = useRef<(pose: Pose) => void>(null);
  const flight = useRef<Flight | null>(null);
  const flights = useRef(0);
  const frame = useRef<number | null>(null);
  const held = useRef(false);
  const steps = useRef({ last: -Infinity, crowded: -Infinity });
  const report = useRef(onWindowChange);
  const clock = useSharedValue(0);

  const stop = (): void => {
    if (frame.current !== null) cancelAnimationFrame(frame.current);
    frame.current = null;
    flight.current = null;
    held.current = false;
  };

  const now = useCallback(
    (): Pose => ({ viewport: latest.current, moving: held.current || flight.current !== null }),
    [],
  );
  const follow = useCallback(
    (draw: (pose: Pose) => void) => {
      follower.current = draw;
      draw(now());
      return () => void (follower.current = null);
    },
    [now],
  );

  const show = (next: Viewport): void => {
    latest.current = next;
    follower.current?.(now());
  };

  const showSoon = (): void => {
    const time = performance.now();
    if (time - steps.current.last < CROWDED_MS) steps.current.crowded = time;
    if (frame.current === null) {
      const draw = (): void => {
        frame.current = null;
        show(latest.current);
      };
      if (time - steps.current.crowded > WARY_MS) draw();
      else frame.current = requestAnimationFrame(draw);
    }
    steps.current.last = performance.now();
  };

  const arrive = (at: Viewport, byUser: boolean): void => {
    stop();
    show(at);
    setState((last) => ({ ...last, viewport: at }));
    if (byUser) report.current?.(at.x);
  };

  const tick = (time: number): void => {
    if (!flight.current) return;
    const { from, to, start, byUser } = flight.current;
    if (time >= start + 1) arrive(to, byUser);
    else if (time > start) show(between(from, to, time - start));
  };
  useAnimatedReaction(
    () => clock.get(),
    (time, before) => {
      if (time !== before) scheduleOnRN(tick, time);
    },
  );

  const fly = (to: Viewport, byUser: boolean): void => {
    if (looksSame(latest.current, to)) return arrive(to, byUser);
    stop();
    // Each flight has its own stretch of the clock, so late ticks of the last one are told apart.
    flights.current += 1;
    const start = 2 * flights.current;
    flight.current = { from: latest.current, to, start, byUser };
    clock.set(start);
    clock.set(
      withTiming(start + 1, TIMING, (finished) => {
        if (finished) scheduleOnRN(tick, start + 1);
      }),
    );
  };

  useLayoutEffect(() => {
    report.current = onWindowChange;
  });

  const restart = useEffectEvent(() => {
    stop();
    latest.current = resting;
  });
  useLayoutEffect(() => {
    restart();
    return () => restart();
  }, [home]);

  const obey = useEffectEvent((from: number, to: number) => {
    const { x, middle } = latest.current;
    if (!held.current && (flight.current || x[0] !== from || x[1] !== to)) {
      fly({ x: [from, to], middle }, false);
    }
  });
  const from = window?.[0];
  const to = window?.[1];
  useEffect(() => {
    if (from !== undefined && to !== undefined) obey(from, to);
  }, [from, to]);

  return {
    resting,
    now,
    follow,
    move: (change) => {
      flight.current = null;
      held.current = true;
      latest.current = change(latest.current);
      showSoon();
    },
    release: () => {
      if (held.current) arrive(latest.current, true);
    },
    glide: (change) => fly(change(flight.current?.to ?? latest.current), true),
  };
}
