import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked, useViewport } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { IconButton } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Segmented } from '@/components/ui/segmented';
import { atlas } from '@/lib/atlas/catalogue';
import { conditionOn, cycle, type AtlasParams } from '@/lib/atlas/params';
import type { Kind, Theory } from '@/lib/atlas/theory';
import { atlasText } from '@/lib/content/atlas/text';
import { spokenText } from '@/lib/content/certainty';
import { plain } from '@/lib/text/plain';

import { TraitChip } from './trait-label';

interface Props {
  params: AtlasParams;
  theory: Theory;
  onChange(patch: Partial<AtlasParams>): void;
}

const KIND_OPTIONS: { value: Kind | 'all'; label: string; testID: string }[] = [
  { value: 'all', label: atlasText.everything, testID: 'kind-all' },
  ...atlas.theories.map(({ kind, name }) => ({ value: kind, label: name, testID: `kind-${kind}` })),
];

/** One scrolling line on a phone, until it is unfolded. */
function PropertyChips({ params, theory, onChange }: Props): ReactNode {
  const { tablet, split } = useViewport();
  const [unfolded, setUnfolded] = useState(false);
  const { has, lacks } = params;
  const chips = Object.entries(theory.properties).map(([id, { name }]) => {
    const holds = conditionOn({ has, lacks }, id);
    return (
      <TraitChip
        key={id}
        label={name}
        holds={holds}
        aria-label={spokenText.list(plain(name), atlasText.chipState(holds))}
        testID={`property-${id}`}
        onPress={() => onChange(cycle({ has, lacks }, id))}
      />
    );
  });
  if (tablet || split) return <Row>{chips}</Row>;
  return (
    <View style={styles.strip}>
      {unfolded ? (
        <Row style={styles.fill}>{chips}</Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}
        >
          {chips}
        </ScrollView>
      )}
      <IconButton
        icon={unfolded ? ChevronUp : ChevronDown}
        color="accent"
        label={unfolded ? atlasText.fold : atlasText.unfold}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={styles.flush}
      />
    </View>
  );
}

export function Filters(props: Props): ReactNode {
  const { params, onChange } = props;
  const stacked = useStacked();
  const kind = params.kind ?? 'all';
  return (
    <View style={styles.filters}>
      <SearchField
        label={atlasText.search}
        placeholder={stacked ? atlasText.search : atlasText.searchHint}
        value={params.q}
        onChangeText={(q) => onChange({ q })}
        testID="atlas-search"
      />
      <Segmented
        label={atlasText.kind}
        options={KIND_OPTIONS}
        value={kind}
        onChange={(chosen) =>
          chosen !== kind &&
          onChange({ kind: chosen === 'all' ? null : chosen, has: [], lacks: [] })
        }
      />
      <View role="group" aria-label={atlasText.properties}>
        <PropertyChips {...props} />
        <Txt variant="caption" color="ink3">
          {atlasText.chipHint}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8 },
  strip: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  line: { gap: 8 },
  flush: { marginRight: -8 },
});
