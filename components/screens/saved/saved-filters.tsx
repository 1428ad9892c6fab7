import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/theme/theme';
import { useViewport } from '@/components/theme/viewport';
import { Chip } from '@/components/ui/chip';
import { useColumnStyle } from '@/components/ui/column';
import { SearchField } from '@/components/ui/search-field';
import { moduleText } from '@/lib/content/modules';
import { savedText } from '@/lib/content/saved';
import type { SavableId } from '@/lib/modules/ids';

interface Props {
  query: string;
  onQuery(query: string): void;
  modules: SavableId[];
  /** Null stands for all of them. */
  module: SavableId | null;
  onModule(module: SavableId | null): void;
}

export function SavedFilters({ query, onQuery, modules, module, onModule }: Props): ReactNode {
  const { colors } = useTheme();
  const { gutter, tablet } = useViewport();
  const column = useColumnStyle();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <View style={[column, styles.content]}>
        <SearchField
          label={savedText.search}
          placeholder={savedText.search}
          value={query}
          onChangeText={onQuery}
          testID="saved-search"
        />
        <ScrollView
          horizontal={!tablet}
          scrollEnabled={!tablet}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -gutter }}
        >
          <View
            role="radiogroup"
            aria-label={savedText.filter}
            style={[styles.chips, tablet && styles.wrapped, { paddingHorizontal: gutter }]}
          >
            {[null, ...modules].map((id) => (
              <Chip
                key={String(id)}
                role="radio"
                aria-checked={id === module}
                tone={id === module ? 'accent' : undefined}
                label={id ? moduleText[id].title : savedText.allModules}
                onPress={() => onModule(id)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { gap: 4, paddingTop: 0, paddingBottom: 4 },
  chips: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
});
