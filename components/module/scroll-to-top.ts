import { createContext, use, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(null);

/** Brings the verdict and controls back into view, after something far below has changed them. */
export function useScrollToTop(): () => void {
  const scroller = use(ScrollerContext);
  const animated = !useReducedMotion();
  return () => scroller?.current?.scrollTo({ y: 0, animated });
}
