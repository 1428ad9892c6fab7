import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useType } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { fold } from '@/lib/text/fold';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { Touchable } from './touchable';
import { useWidth } from './use-width';

interface Props<T> {
  /** The name of the whole choice, for screen readers. */
  label: string;
  options: readonly { value: T; label: Copy; testID?: string }[];
  value: T;
  onChange(value: T): void;
}

/** One choice among a few. Options that do not fit on a line are dealt into even rows. */
export function Segmented<T extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  const em = useType({}).size;
  const [width, onLayout] = useWidth();
  const rows = fold(
    options,
    (option) => Math.max(TOUCH, em * widthOf(option.label) + 4 * INSET),
    width,
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.group, { backgroundColor: colors.sunken }]}
    >
      {rows.map((row, i) => (
        <View key={i} style={styles.row}>
          {row.map(({ item: option, width: share }) => {
            const chosen = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={chosen}
                aria-label={plain(option.label)}
                testID={option.testID}
                onPress={() => onChange(option.value)}
                style={[styles.option, { flexGrow: share - 2 * INSET }]}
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
      ))}
    </View>
  );
}

const INSET = 4;

const styles = StyleSheet.create({
  group: { borderRadius: radius.field + 2 },
  row: { flexDirection: 'row' },
  option: { flexBasis: 0, minHeight: TOUCH, padding: INSET },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
  },
});
