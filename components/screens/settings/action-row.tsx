import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { ListRow } from '@/components/ui/list-row';
import type { TouchableProps } from '@/components/ui/touchable';
import { spokenText } from '@/lib/content/certainty';

interface Props extends TouchableProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  destructive?: boolean;
}

export function ActionRow({ icon: Icon, title, hint, destructive, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow aria-label={spokenText.list(title, hint)} {...rest} style={styles.row}>
      <View>
        <Icon size={20} strokeWidth={1.8} color={destructive ? colors.fails : colors.accent} />
      </View>
      <View style={styles.words}>
        <PlainText strong color={destructive ? 'fails' : 'ink'}>
          {title}
        </PlainText>
        <PlainText variant="caption" color="ink3">
          {hint}
        </PlainText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, borderRadius: radius.card },
  words: { flex: 1 },
});
