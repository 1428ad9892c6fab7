import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { radius } from '@/components/theme/tokens';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { TouchableProps } from '@/components/ui/touchable';
import { spokenText } from '@/lib/content/certainty';

interface Props extends TouchableProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  destructive?: boolean;
}

export function ActionRow({ icon, title, hint, destructive, ...rest }: Props): ReactNode {
  return (
    <ListRow aria-label={spokenText.list(title, hint)} {...rest} style={styles.row}>
      <Icon of={icon} size={20} strokeWidth={1.8} color={destructive ? 'fails' : 'accent'} />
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
