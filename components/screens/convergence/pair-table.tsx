import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useType } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { Touchable } from '@/components/ui/touchable';
import { useWidth } from '@/components/ui/use-width';
import { VerdictMark } from '@/components/ui/verdict';
import { mapText } from '@/lib/content/convergence/map';
import { modeText } from '@/lib/content/convergence/modes';
import { MODES } from '@/lib/modules/convergence/ids';
import type { Implication } from '@/lib/modules/convergence/implications';

/** The longest name of a mode, in ems. */
const NAME = 4;

interface Props {
  pairs: readonly Implication[];
  chosen: number;
  onChoose(pair: Pick<Implication, 'from' | 'to'>): void;
}

/** Whether each row's mode implies each column's. In narrow columns the names run downward. */
export function PairTable({ pairs, chosen, onChoose }: Props): ReactNode {
  const { colors } = useTheme();
  const em = useType({ variant: 'caption' }).size;
  const [width, onLayout] = useWidth();
  const side = { width: Math.ceil(NAME * em) };
  const downward = (width - side.width) / MODES.length < side.width;
  return (
    <View
      role="radiogroup"
      aria-label={mapText.title}
      onLayout={onLayout}
      style={[styles.table, { borderColor: colors.ink }]}
    >
      <View aria-hidden style={[styles.row, styles.head, { borderColor: colors.outline }]}>
        <View style={side} />
        {MODES.map((to) => (
          <View key={to} style={styles.column}>
            <Txt
              variant="caption"
              color="ink2"
              align="center"
              style={downward && { maxWidth: 1.5 * em }}
            >
              {modeText[to].short}
            </Txt>
          </View>
        ))}
      </View>
      {MODES.map((from) => (
        <View key={from} style={styles.row}>
          <View aria-hidden style={side}>
            <Txt variant="caption" color="ink2">
              {modeText[from].short}
            </Txt>
          </View>
          {MODES.map((to) => {
            const index = pairs.findIndex((pair) => pair.from === from && pair.to === to);
            if (index < 0) return <View key={to} style={styles.column} />;
            const { holds } = pairs[index];
            return (
              <Touchable
                key={to}
                role="radio"
                aria-checked={index === chosen}
                aria-label={mapText.cell(modeText[from].spoken, modeText[to].spoken, holds)}
                testID={`pair-${from}-${to}`}
                onPress={() => onChoose({ from, to })}
                style={[styles.column, styles.cell]}
              >
                <View
                  style={[
                    styles.ring,
                    index === chosen && {
                      borderColor: colors.accent,
                      backgroundColor: colors.surface,
                    },
                  ]}
                >
                  <VerdictMark tone={holds ? 'holds' : 'fails'} size={20} />
                </View>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1.5, borderBottomWidth: 1.5 },
  row: { flexDirection: 'row', alignItems: 'center' },
  head: { alignItems: 'flex-end', paddingVertical: 6, borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center' },
  cell: { minHeight: TOUCH, justifyContent: 'center' },
  ring: { padding: 5, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
});
