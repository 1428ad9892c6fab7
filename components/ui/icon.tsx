import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/components/theme/theme';
import type { ColorName } from '@/components/theme/tokens';

interface Props {
  of: LucideIcon;
  /** At normal text size. */
  size: number;
  /** A colour of the theme, or a fixed one for an icon on artwork. */
  color: ColorName | { fixed: string };
  strokeWidth?: number;
}

/** An icon that grows with the text. The words or the button that it belongs to carry its meaning. */
export function Icon({ of: Shape, size, color, strokeWidth }: Props): ReactNode {
  const { colors, iconScale } = useTheme();
  return (
    <View aria-hidden>
      <Shape
        size={size * iconScale}
        color={typeof color === 'string' ? colors[color] : color.fixed}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
