import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { toast as sonner, Toaster } from 'sonner-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius, TRANSITION_MS } from '@/components/theme/tokens';

/** Shows a passing message, and speaks it. */
export function toast(message: string): void {
  sonner.custom(<Toast message={message} />, { id: 'message' });
  AccessibilityInfo.announceForAccessibility(message);
}

/** On the web Reanimated runs only its own animations, and sonner's default is a custom one. */
const FADE = { enter: FadeIn.duration(TRANSITION_MS), exit: FadeOut.duration(TRANSITION_MS) };

export function Toasts(): ReactNode {
  return (
    <View style={styles.layer}>
      <Toaster position="bottom-center" animation={FADE} />
    </View>
  );
}

function Toast({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="alert" testID="toast" style={[styles.toast, { backgroundColor: colors.ink }]}>
      <PlainText color="paper">{message}</PlainText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'center',
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.field,
  },
});
