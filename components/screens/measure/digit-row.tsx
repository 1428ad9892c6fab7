import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { QuantityBadge } from '@/components/ui/badge';
import { Row } from '@/components/ui/blocks';
import { QuantityText } from '@/components/ui/results';
import { spokenDigits } from '@/lib/content/measure/address';
import type { Quantity } from '@/lib/math/quantity';
import type { Expansion } from '@/lib/modules/measure/digits';

interface Props {
  label: string;
  expansion: Expansion;
  /** What a screen reader calls the sum of the digits. */
  name: string;
  sum: Quantity;
  testID: string;
}

/** An expansion, a digit to a cell with a bar over its period, and the number that it sums to. */
export function DigitRow({ label, expansion, name, sum, testID }: Props): ReactNode {
  const { colors } = useTheme();
  const stacked = useStacked();
  const { lead, period, echo, more } = expansion;
  const inPeriod = (i: number): boolean => i >= lead.length && i < lead.length + period.length;
  return (
    <Row>
      <View
        accessible
        role="math"
        aria-label={spokenDigits(label, lead, period, more)}
        testID={`${testID}-digits`}
        style={[styles.expansion, !stacked && styles.beside]}
      >
        <PlainText variant="caption" color="ink2" style={styles.label}>
          {label}
        </PlainText>
        <View style={styles.digits}>
          <PlainText variant="control">0.</PlainText>
          {[...(lead + period + echo)].map((digit, i) => (
            <View key={i} style={[styles.place, inPeriod(i) && { borderColor: colors.ink2 }]}>
              <View style={[styles.cell, { backgroundColor: colors.sunken }]}>
                <PlainText variant="control" color={digit === '0' ? 'ink' : 'fails'}>
                  {digit}
                </PlainText>
              </View>
            </View>
          ))}
          {(more || period !== '') && <PlainText variant="control">...</PlainText>}
        </View>
      </View>
      <View style={styles.sum}>
        <QuantityText name={name} quantity={sum} testID={testID} />
        <QuantityBadge of={[sum]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  expansion: { columnGap: 4, rowGap: 12, flexShrink: 1, maxWidth: '100%', paddingBottom: 3 },
  label: { flexShrink: 0, marginTop: 6 },
  digits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 3,
    flexShrink: 1,
  },
  place: { paddingTop: 2, paddingHorizontal: 1, borderTopWidth: 1, borderColor: 'transparent' },
  cell: { paddingHorizontal: 3.5, borderRadius: radius.badge },
  sum: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto', flexShrink: 1 },
});
