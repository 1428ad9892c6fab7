import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/components/theme/tokens';

interface Props {
  index: number;
  count: number;
  onChange(index: number): void;
  children(index: number): ReactNode;
}

const TIMING = { duration: TRANSITION_MS, easing: Easing.out(Easing.quad) };
/** Longer than a plot's, so that a drag which starts on the sphere is the sphere's. */
const SLOP = 20;
/** The edge of the screen, where a swipe means "back". */
const EDGE = 20;
/** A swipe turns the page if, coasting this long, it would cross this share of the width. */
const COAST_S = 0.15;
const TURNING_SHARE = 0.25;

const HeldContext = createContext<SharedValue<boolean> | null>(null);

/** Props that keep the page still while a field has the focus, where a drag selects text. */
export function useHoldPage(): { onFocus(): void; onBlur(): void } {
  const held = use(HeldContext);
  useEffect(() => () => held?.set(false), [held]);
  return { onFocus: () => held?.set(true), onBlur: () => held?.set(false) };
}

/** Pages that slide sideways. At rest only one is mounted, since each may hold a canvas. */
export function Pager({ index, count, onChange, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  /** The page at the left edge; a fraction while two are in view. */
  const position = useSharedValue(index);
  const [{ current, beside }, setShown] = useState({ current: index, beside: index });
  if (current !== index) setShown({ current: index, beside: current });

  useEffect(() => {
    const settle = (): void =>
      setShown((shown) => (shown.current === index ? { current: index, beside: index } : shown));
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(
      withTiming(index, TIMING, (finished) => {
        if (finished) scheduleOnRN(settle);
      }),
    );
  }, [index, position]);

  /** The page that a drag is uncovering, or null. */
  const uncovered = useSharedValue<number | null>(null);
  const show = (page: number): void => setShown((shown) => ({ ...shown, beside: page }));
  useAnimatedReaction(
    () => uncovered.get(),
    (page, before) => {
      if (page !== null && page !== before) scheduleOnRN(show, page);
    },
  );

  const held = useSharedValue(false);
  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .maxPointers(1)
    .hitSlop({ left: -EDGE })
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      if (held.get()) return;
      const at = clamp(index - clamp(translationX / width, -1, 1), 0, count - 1);
      position.set(at);
      uncovered.set(index + Math.sign(at - index));
    })
    .onEnd(({ translationX, velocityX }, released) => {
      const way = Math.sign(position.get() - index);
      const reach = (-way * (translationX + COAST_S * velocityX)) / width;
      const target = released && reach > TURNING_SHARE ? index + way : index;
      uncovered.set(null);
      position.set(
        withTiming(target, TIMING, (finished) => {
          if (finished) scheduleOnRN(show, target);
        }),
      );
      if (target !== index) scheduleOnRN(onChange, target);
    });

  const pages = beside === index ? [index] : [Math.min(index, beside), Math.max(index, beside)];
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window} collapsable={false} testID="pager">
        {pages.map((page) => (
          <Slide key={page} page={page} position={position} width={width} current={page === index}>
            <HeldContext value={held}>{children(page)}</HeldContext>
          </Slide>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlideProps {
  page: number;
  position: SharedValue<number>;
  width: number;
  current: boolean;
  children: ReactNode;
}

function Slide({ page, position, width, current, children }: SlideProps): ReactNode {
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!current} testID="page" style={[StyleSheet.absoluteFill, offset]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
