import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Touchable } from './touchable';

interface Props {
  label: Copy;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** A switch whose label is part of its touch area. */
export function Toggle({ label, value, onChange, testID }: Props): ReactNode {
  const { colors, iconScale } = useTheme();
  const thumb = 20 * iconScale;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={plain(label)}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Txt color="ink2">{label}</Txt>
      <View
        style={[
          styles.track,
          { width: 2.3 * thumb },
          value
            ? { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.sunken, borderColor: colors.outline },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { width: thumb, height: thumb, backgroundColor: value ? colors.onAccent : colors.ink3 },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    minHeight: TOUCH,
    maxWidth: '100%',
  },
  track: { padding: 3, borderWidth: 1, borderRadius: radius.round },
  thumb: { borderRadius: radius.round },
});
