import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { TextLimit } from '@/components/theme/theme';
import { Row } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { useColumnStyle } from '@/components/ui/column';
import { useLanding } from '@/components/ui/landing';
import { Message } from '@/components/ui/message';
import { savedText } from '@/lib/content/saved';
import { SAVABLE_IDS, type SavableId } from '@/lib/modules/ids';
import type { Experiment } from '@/lib/records/experiment';
import { searchExperiments, searchWords } from '@/lib/records/search';

import type { Selection } from './experiment-sheet';
import { SavedFilters } from './saved-filters';
import { SavedRow, type RowActions } from './saved-row';

interface Props extends RowActions {
  experiments: Experiment[];
  notice: ReactNode;
}

/** Only the rows near the viewport exist, so a long list opens as fast as a short one. */
export function SavedList({ experiments, notice, onOpen, onSelect }: Props): ReactNode {
  const column = useColumnStyle();
  const [query, setQuery] = useState('');
  const [module, setModule] = useState<SavableId | null>(null);
  const words = searchWords(useDeferredValue(query));
  const found = searchExperiments(experiments, module, words);
  const modules = SAVABLE_IDS.filter(
    (id) => id === module || experiments.some((e) => e.module === id),
  );

  // A row that is deleted, or renamed and so moved to the top, hands the focus to its successor.
  const [selected, setSelected] = useState<(Experiment & { index: number }) | null>(null);
  const latest = experiments.find(({ id }) => id === selected?.id);
  const left =
    selected !== null &&
    (!latest || (latest.updatedAt !== selected.updatedAt && selected.index > 0));
  const landing = useLanding(left);
  const heir = left && Math.min(selected.index, found.length - 1);

  function select(selection: Selection, index: number): void {
    setSelected({ ...selection.experiment, index });
    onSelect(selection);
  }

  function showAll(): void {
    setQuery('');
    setModule(null);
  }

  return (
    <>
      <TextLimit>
        <SavedFilters
          query={query}
          onQuery={setQuery}
          modules={modules}
          module={module}
          onModule={setModule}
        />
      </TextLimit>
      <FlatList
        data={found}
        renderItem={({ item, index }) => (
          <SavedRow
            landing={index === heir ? landing : undefined}
            experiment={item}
            words={words}
            onOpen={onOpen}
            onSelect={(selection) => select(selection, index)}
          />
        )}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            <Row spread aria-live="polite">
              <Txt variant="small" color="ink3" testID="saved-count">
                {savedText.count(found.length)}
              </Txt>
              <Txt variant="small" color="ink3">
                {savedText.order}
              </Txt>
            </Row>
          </View>
        }
        ListEmptyComponent={
          <Message icon={SearchX} title={savedText.noMatch} hint={savedText.noMatchHint}>
            <Button label={savedText.showAll} onPress={showAll} />
          </Message>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The list measures its rows to place the ones left out, and would not count a gap.
  list: { gap: 0, flexGrow: 1 },
  header: { gap: 12, marginBottom: 8 },
});
