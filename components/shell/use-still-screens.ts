import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the system asks for less motion. Reanimated has such a hook, but Home must not load it. */
export function useStillScreens(): boolean {
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);
    return () => changes.remove();
  }, []);
  return still;
}
