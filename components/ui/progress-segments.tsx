import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '@/components/theme/tokens';

/** A bar of equal segments, one for each colour. */
export function ProgressSegments({
  fills,
  style,
  ...rest
}: ViewProps & { fills: readonly string[] }): ReactNode {
  return (
    <View {...rest} style={[styles.bar, style]}>
      {fills.map((backgroundColor, i) => (
        <View key={i} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 4, borderRadius: radius.round },
});
