import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { shellText } from '@/lib/content/shell';

import { Icon } from './icon';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or failed state, in the middle of the room that it is given. */
export function Message({ icon, title, hint, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.centre, { backgroundColor: colors.paper }]}>
      <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
        <Icon of={icon} size={28} color="accent" strokeWidth={1.6} />
      </View>
      <PlainText role="heading" variant="title" style={styles.words}>
        {title}
      </PlainText>
      {hint ? (
        <PlainText color="ink2" style={styles.words}>
          {hint}
        </PlainText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.centre, { backgroundColor: colors.paper }]}>
      <ActivityIndicator aria-label={shellText.loading} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  disc: { padding: 18, marginBottom: 8, borderRadius: radius.round },
  words: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 12,
  },
});
