import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast as sonner, Toaster } from 'sonner-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';

/** Shows a passing message, and speaks it. */
export function toast(message: string): void {
  sonner.custom(<Toast message={message} />, { id: 'message' });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactNode {
  return (
    <View style={styles.layer}>
      <Toaster position="bottom-center" />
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
