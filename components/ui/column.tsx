import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewport } from '@/components/theme/viewport';

/** The style of a reading column: gutters, a limit on its width and room for the home bar. */
export function useColumnStyle(): ViewStyle {
  const { gutter, gap } = useViewport();
  const { bottom } = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    gap,
    paddingHorizontal: gutter,
    paddingTop: gap,
    paddingBottom: bottom + 24,
  };
}

/** A scrolling reading column. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={useColumnStyle()}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** A row of buttons fixed under a `Column`. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useColumnStyle(), { flexDirection: 'row', paddingBottom: bottom + 12 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
