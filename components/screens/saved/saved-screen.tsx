import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/components/providers/services';
import { useStored, type Stored } from '@/components/providers/stored';
import { Notice } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { useColumnStyle } from '@/components/ui/column';
import { useLanding } from '@/components/ui/landing';
import { Loading, Message } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { savedText } from '@/lib/content/saved';
import { shellText } from '@/lib/content/shell';
import { experimentLink, type Experiment } from '@/lib/records/experiment';
import type { ExperimentList } from '@/services/experiments';

import { ExperimentSheet, type Selection } from './experiment-sheet';
import { SavedList } from './saved-list';

export function SavedScreen(): ReactNode {
  const router = useRouter();
  const column = useColumnStyle();
  const stored = useStored(useServices().experiments.list);
  const [selection, setSelection] = useState<Selection | null>(null);
  const experiments = stored.outcome?.ok ? stored.outcome.value.experiments : [];
  const open = (experiment: Experiment) => router.push(experimentLink(experiment));
  const [hadRows, setHadRows] = useState(false);
  if (!hadRows && experiments.length > 0) setHadRows(true);
  const wayOn = useLanding(hadRows && experiments.length === 0);

  return (
    <Screen title={shellText.saved} seamless={experiments.length > 0}>
      {!stored.outcome ? (
        <Loading />
      ) : experiments.length > 0 ? (
        <SavedList
          experiments={experiments}
          notice={<ReadNotice {...stored} />}
          onOpen={open}
          onSelect={setSelection}
        />
      ) : (
        <ScrollView contentContainerStyle={[column, styles.grow]}>
          <ReadNotice {...stored} />
          <Message icon={Bookmark} title={savedText.empty} hint={savedText.emptyHint}>
            <Button
              {...wayOn}
              kind="primary"
              label={shellText.home}
              onPress={() => router.dismissTo('/')}
            />
          </Message>
        </ScrollView>
      )}
      {selection && <ExperimentSheet {...selection} onOpen={open} onSelect={setSelection} />}
    </Screen>
  );
}

/** Says why the list may hold less than was saved. */
function ReadNotice({ outcome, retry }: Stored<ExperimentList>): ReactNode {
  if (!outcome) return null;
  if (!outcome.ok) {
    return (
      <Notice tone="fails" action={<Button kind="text" label={shellText.retry} onPress={retry} />}>
        {savedText.readFailed}
      </Notice>
    );
  }
  const { unreadable, skipped } = outcome.value;
  if (unreadable) return <Notice>{savedText.unreadable}</Notice>;
  return skipped > 0 && <Notice>{savedText.skipped(skipped)}</Notice>;
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
