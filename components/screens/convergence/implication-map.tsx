import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, TOUCH } from '@/components/theme/tokens';
import { Card, Section } from '@/components/ui/blocks';
import { Segmented } from '@/components/ui/segmented';
import { Touchable } from '@/components/ui/touchable';
import { VerdictMark } from '@/components/ui/verdict';
import { modeText } from '@/lib/content/convergence/modes';
import { mapText } from '@/lib/content/convergence/map';
import { MODES } from '@/lib/modules/convergence/ids';
import { implications, type Implication } from '@/lib/modules/convergence/implications';
import { mapFigure } from '@/lib/modules/convergence/map-figure';
import type { ConvergenceParams } from '@/lib/modules/convergence/params';

import { PairAnswer } from './pair-answer';

const DOMAINS = [
  { value: true, label: mapText.finite, testID: 'map-finite' },
  { value: false, label: mapText.infinite, testID: 'map-infinite' },
];

interface TableProps {
  pairs: readonly Implication[];
  chosen: number;
  onChoose(pair: Pick<Implication, 'from' | 'to'>): void;
}

function PairTable({ pairs, chosen, onChoose }: TableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.table, { borderColor: colors.ink }]}>
      <View aria-hidden style={[styles.row, styles.head, { borderColor: colors.outline }]}>
        <View style={styles.side} />
        {MODES.map((to) => (
          <View key={to} style={styles.column}>
            <Txt variant="caption" color="ink2" align="center">
              {modeText[to].short}
            </Txt>
          </View>
        ))}
      </View>
      {MODES.map((from) => (
        <View key={from} style={styles.row}>
          <View aria-hidden style={styles.side}>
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

interface Props extends Pick<ConvergenceParams, 'finite' | 'from' | 'to'> {
  onChange(patch: Partial<ConvergenceParams>): void;
}

/** Which modes imply which, as the atlas deduces it. */
export function ImplicationMap({ finite, from, to, onChange }: Props): ReactNode {
  const { textScale } = useTheme();
  const pairs = implications(finite);
  const chosen = pairs.findIndex((pair) => pair.from === from && pair.to === to);
  return (
    <Section title={mapText.title}>
      <Segmented<boolean>
        label={mapText.domain}
        options={DOMAINS}
        value={finite}
        onChange={(value) => onChange({ finite: value })}
      />
      <Card style={styles.diagram}>
        <Plot figure={mapFigure(pairs, pairs[chosen])} height={160 + 60 * textScale} testID="map" />
      </Card>
      <Txt variant="caption" color="ink3">
        {mapText.hint}
      </Txt>
      <View role="radiogroup" aria-label={mapText.title}>
        <PairTable pairs={pairs} chosen={chosen} onChoose={onChange} />
      </View>
      <PairAnswer key={chosen} pair={pairs[chosen]} onLoad={(sequence) => onChange({ sequence })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingTop: 0, paddingBottom: 4, paddingHorizontal: 8 },
  table: { borderTopWidth: 1, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  head: { paddingVertical: 6, borderBottomWidth: StyleSheet.hairlineWidth },
  side: { width: 48 },
  column: { flex: 1, alignItems: 'center' },
  cell: { minHeight: TOUCH, justifyContent: 'center' },
  ring: { padding: 6, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
});
