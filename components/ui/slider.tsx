import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { shareOf, stepBy, valueAt, type Track } from '@/lib/params/track';

import { onKeys } from './keys';

interface Props {
  label: string;
  track: Track;
  value: number;
  onChange(value: number): void;
  testID?: string;
}

const THUMB = 26;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A bare slider. A tap or a sideways drag sets it; a vertical drag scrolls the page. */
export function Slider({ label, track, value, onChange, testID }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const follow = ({ x }: { x: number }): void =>
    onChange(valueAt(track, (x - THUMB / 2) / (width - THUMB)));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .failOffsetY([-10, 10])
      .onStart(follow)
      .onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(follow),
  );
  const step = (steps: number): void => onChange(stepBy(track, value, steps));
  const filled = `${100 * shareOf(track, value)}%` as const;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        // Phones take only whole numbers here, and speak the text.
        {...(Platform.OS === 'web' && {
          'aria-valuemin': track.min,
          'aria-valuemax': track.max,
          'aria-valuenow': value,
        })}
        aria-valuetext={String(value)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...onKeys({
          ArrowLeft: () => step(-1),
          ArrowDown: () => step(-1),
          ArrowRight: () => step(1),
          ArrowUp: () => step(1),
          PageDown: () => step(-10),
          PageUp: () => step(10),
          Home: () => onChange(track.min),
          End: () => onChange(track.max),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        testID={testID}
        style={[styles.touch, { minWidth: 64 * textScale }]}
      >
        <View style={[styles.track, { backgroundColor: colors.line }]}>
          <View style={[styles.track, { width: filled, backgroundColor: colors.accent }]} />
          <View
            style={[
              styles.thumb,
              { left: filled, borderColor: colors.accent, backgroundColor: colors.surface },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touch: {
    flexGrow: 1,
    height: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    cursor: 'pointer',
  },
  track: { height: 4, borderRadius: radius.round, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB / 2,
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
