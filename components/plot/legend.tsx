import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { TextLimit } from '@/components/theme/theme';
import type { LegendItem } from '@/lib/plot/figure';
import { markShapes, markSize } from '@/lib/plot/miniature';

import { SvgShapes } from './svg-shapes';

function Entries({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <TextLimit>
      <View style={styles.legend}>
        {items.map((item, i) => (
          <View key={i} style={styles.entry}>
            {item.mark !== 'none' && <SvgShapes shapes={markShapes(item)} {...markSize(item)} />}
            <View style={styles.label}>
              <Txt variant="caption" color="ink2">
                {item.label}
              </Txt>
            </View>
          </View>
        ))}
      </View>
    </TextLimit>
  );
}

/** Every frame brings a new list that nearly always says the same, so it is compared by value. */
export const Legend = memo(Entries, isEqual);

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 3,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
