import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import type { Copy } from '@/lib/text/rich';

const HOLDS = { tone: 'holds', icon: Check } as const;
const FAILS = { tone: 'fails', icon: X } as const;

/** A property's name after a tick or a cross. */
export function TraitLabel({ name, holds }: { name: Copy; holds: boolean }): ReactNode {
  const { tone, icon } = holds ? HOLDS : FAILS;
  return (
    <View style={styles.label}>
      <Icon of={icon} size={12} strokeWidth={2.6} color={tone} />
      <Txt variant="caption" color={tone}>
        {name}
      </Txt>
    </View>
  );
}

/** The same as a chip, which is plain where nothing is known or asked. */
export function TraitChip({
  holds,
  ...chip
}: ComponentProps<typeof Chip> & { holds: boolean | undefined }): ReactNode {
  return <Chip {...chip} {...(holds !== undefined && (holds ? HOLDS : FAILS))} />;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
});
