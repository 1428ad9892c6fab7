import { useDeferredValue, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CopyLinkButton } from '@/components/module/copy-link-button';
import { ModuleNotices } from '@/components/module/module-notices';
import { useModule } from '@/components/module/use-module';
import { useTheme } from '@/components/theme/theme';
import { useViewport } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { Column, useColumnStyle } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { browse } from '@/lib/atlas/browse';
import { atlas } from '@/lib/atlas/catalogue';
import { atlasParams } from '@/lib/atlas/params';
import { moduleText } from '@/lib/content/modules';

import { AnswerView } from './answer';
import { EntryRow } from './entry-row';
import { Filters } from './filters';

export function AtlasScreen(): ReactNode {
  const { colors } = useTheme();
  const { split } = useViewport();
  const column = useColumnStyle();
  const { params, controls, warning } = useModule('atlas', atlasParams);
  // New rows draw their thumbnails, which must not hold up typing.
  const settled = useDeferredValue(params);
  const browsing = browse(atlas, settled);
  const { entries, theory } = browsing;
  const filters = <Filters params={params} theory={theory} onChange={controls.set} />;

  return (
    <Screen title={moduleText.atlas.title}>
      <View style={styles.panes}>
        {split && (
          <View
            style={[styles.side, { backgroundColor: colors.surface, borderColor: colors.line }]}
          >
            <Column>{filters}</Column>
          </View>
        )}
        <FlatList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <EntryRow
              entry={item}
              searched={settled.q}
              first={index === 0}
              last={index === entries.length - 1}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              {!split && filters}
              <ModuleNotices warning={warning} opened={null} />
              <AnswerView
                {...browsing}
                searched={settled.q.trim() !== ''}
                onChange={controls.set}
              />
            </View>
          }
          ListFooterComponent={
            <Row style={styles.footer}>
              <CopyLinkButton path="atlas" query={atlasParams.toQuery(params)} />
            </Row>
          }
          initialNumToRender={7}
          maxToRenderPerBatch={4}
          windowSize={9}
          keyboardShouldPersistTaps="handled"
          testID="atlas-list"
          style={styles.list}
          contentContainerStyle={[column, styles.joined]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: '42%', maxWidth: 460, borderRightWidth: 1 },
  list: { flex: 1 },
  header: { gap: 12, paddingBottom: 12 },
  footer: { paddingTop: 12 },
  joined: { gap: 0 },
});
