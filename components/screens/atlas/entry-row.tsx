import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/plot/thumbnail';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useRoomy, useStacked } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { ListRow } from '@/components/ui/list-row';
import type { Counterexample } from '@/lib/atlas/entry';
import { highlight } from '@/lib/atlas/highlight';
import { thumbnailOf } from '@/lib/atlas/views/thumbnail';
import { topicText } from '@/lib/content/atlas/text';
import { spokenText } from '@/lib/content/certainty';
import { plain } from '@/lib/text/plain';

import { TraitLabel } from './trait-label';

const THUMBNAIL = 72;
const TRAITS_SHOWN = 3;

function Traits({ entry: { profile, topic } }: { entry: Counterexample }): ReactNode {
  if (!profile)
    return (
      <Txt variant="caption" color="ink3">
        {topicText[topic]}
      </Txt>
    );
  return (
    <Row>
      {profile.traits.slice(0, TRAITS_SHOWN).map(({ property, holds }) => (
        <TraitLabel key={property} name={profile.theory.properties[property].name} holds={holds} />
      ))}
    </Row>
  );
}

interface Props {
  entry: Counterexample;
  searched: string;
  /** The rows together form one card, which these round off. */
  first: boolean;
  last: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, searched, first, last }: Props): ReactNode {
  const { colors } = useTheme();
  const stacked = useStacked();
  const roomy = useRoomy();
  const picture = (
    <View style={[styles.picture, { backgroundColor: colors.paper }]}>
      <Thumbnail figure={thumbnailOf(entry.view)} size={THUMBNAIL} />
    </View>
  );
  return (
    <ListRow
      testID="atlas-item"
      aria-label={spokenText.list(plain(entry.name), plain(entry.point))}
      onPress={() => router.push(`/atlas/${entry.id}`)}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.line },
        first && styles.first,
        last && styles.last,
      ]}
    >
      {!stacked && picture}
      <View style={styles.words}>
        <View style={styles.name}>
          {stacked && picture}
          <Txt variant="heading" byClause={!roomy}>
            {entry.name}
          </Txt>
        </View>
        <Txt variant="small" color="ink2">
          {highlight(entry.point, searched)}
        </Txt>
        <Traits entry={entry} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: { padding: 10, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  picture: { borderRadius: radius.key, overflow: 'hidden' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
});
