import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Slow enough to follow one point with the eye, since here the movement is the argument. */
const MOVE_MS = 1100;

/** A number that travels to each new target, rendering on the way. Reduced motion makes it jump. */
export function useMotion(target: number, duration = MOVE_MS): number {
  const [value, setValue] = useState(target);
  const clock = useSharedValue(target);
  useEffect(() => clock.set(withTiming(target, { duration })), [clock, target, duration]);
  useAnimatedReaction(
    () => clock.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(setValue, now);
    },
  );
  return value;
}
