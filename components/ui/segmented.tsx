import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Touchable } from './touchable';

interface Props<T> {
  /** The name of the whole choice, for screen readers. */
  label: string;
  options: readonly { value: T; label: Copy; testID?: string }[];
  value: T;
  onChange(value: T): void;
}

/** One choice among a few. The options wrap when they do not fit. */
export function Segmented<T extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={plain(option.label)}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.face, chosen && { backgroundColor: colors.accent }]}>
              <Txt align="center" strong={chosen} color={chosen ? 'onAccent' : 'ink2'}>
                {option.label}
              </Txt>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field + 2 },
  option: { flexGrow: 1, minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', padding: 4 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.key,
  },
});
