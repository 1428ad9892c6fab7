import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/blocks';
import { Segmented } from '@/components/ui/segmented';
import { mapText } from '@/lib/content/convergence/map';
import { implications } from '@/lib/modules/convergence/implications';
import { mapFigure } from '@/lib/modules/convergence/map-figure';
import type { ConvergenceParams } from '@/lib/modules/convergence/params';

import { PairAnswer } from './pair-answer';
import { PairTable } from './pair-table';

const DOMAINS = [
  { value: true, label: mapText.finite, testID: 'map-finite' },
  { value: false, label: mapText.infinite, testID: 'map-infinite' },
];

/** The largest scale at which the table's names and five touch areas fit the narrowest phone. */
const TABLE_SCALE = 1.375;
/** The largest at which the modes' names fit their boxes. */
const MAP_SCALE = 1.1;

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
        <TextLimit most={MAP_SCALE}>
          <Plot
            figure={mapFigure(pairs, pairs[chosen])}
            height={160 + 60 * textScale}
            testID="map"
          />
        </TextLimit>
      </Card>
      <Txt variant="caption" color="ink3">
        {mapText.hint}
      </Txt>
      <TextLimit most={TABLE_SCALE}>
        <PairTable pairs={pairs} chosen={chosen} onChoose={onChange} />
      </TextLimit>
      <PairAnswer key={chosen} pair={pairs[chosen]} onLoad={(sequence) => onChange({ sequence })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingTop: 0, paddingBottom: 4, paddingHorizontal: 8 },
});
