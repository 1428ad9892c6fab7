import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  label: Copy;
  /** Colours a chosen chip. */
  tone?: 'accent' | 'holds' | 'fails';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, tone, icon, trailingIcon, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = tone ?? 'ink2';
  return (
    <Touchable aria-label={plain(label)} {...rest} style={[styles.touch, style]}>
      <View
        style={[
          styles.face,
          { borderColor: colors[tone ?? 'outline'] },
          tone && { backgroundColor: colors[`${tone}Soft`] },
        ]}
      >
        {icon && <Icon of={icon} size={14} color={ink} />}
        <Txt variant="small" color={ink}>
          {label}
        </Txt>
        {trailingIcon && <Icon of={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touch: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
