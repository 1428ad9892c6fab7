import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH, type ColorName } from '@/components/theme/tokens';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface Look {
  shape: 'block' | 'pill' | 'bare';
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const LOOKS = {
  primary: { shape: 'block', ink: 'onAccent', fill: 'accent' },
  danger: { shape: 'block', ink: 'onAccent', fill: 'fails' },
  outline: { shape: 'block', ink: 'ink', edge: 'outline' },
  soft: { shape: 'pill', ink: 'accent', fill: 'accentSoft' },
  text: { shape: 'bare', ink: 'accent' },
} satisfies Record<string, Look>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  kind?: keyof typeof LOOKS;
}

export function Button({ label, icon, kind = 'soft', style, ...rest }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { shape, ink, fill, edge }: Look = LOOKS[kind];
  return (
    <Touchable aria-label={label} {...rest} style={[styles.touch, style]}>
      <View
        style={[
          styles.face,
          styles[shape],
          fill && { backgroundColor: colors[fill] },
          edge && { borderWidth: 1, borderColor: colors[edge] },
        ]}
      >
        {icon && <Icon of={icon} size={shape === 'block' ? 18 : 15} color={ink} />}
        <PlainText
          variant={VARIANTS[shape]}
          color={ink}
          strong={shape !== 'bare'}
          style={styles.label}
        >
          {label}
        </PlainText>
      </View>
    </Touchable>
  );
}

const VARIANTS = { block: 'input', pill: 'label', bare: 'small' } as const;

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  size = 22,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.touch, styles.centred, style]}>
      <Icon of={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touch: { minWidth: TOUCH, minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  centred: { alignItems: 'center' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  block: { minHeight: 48, paddingHorizontal: 20, paddingVertical: 8, borderRadius: radius.card },
  pill: {
    minHeight: 34,
    marginVertical: 4,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: radius.round,
  },
  bare: { gap: 4, paddingHorizontal: 2 },
  label: { flexShrink: 1, textAlign: 'center' },
});
