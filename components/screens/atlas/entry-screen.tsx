import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModuleLayout } from '@/components/module/module-layout';
import { useModule } from '@/components/module/use-module';
import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { Notice } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { NumberControl } from '@/components/ui/number-control';
import { ResultGrid, ResultTile } from '@/components/ui/results';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { VerdictBanner } from '@/components/ui/verdict';
import { atlas } from '@/lib/atlas/catalogue';
import type { Counterexample } from '@/lib/atlas/entry';
import { entryParams } from '@/lib/atlas/entry-params';
import { present } from '@/lib/atlas/views/present';
import type { Choice, Slider } from '@/lib/atlas/views/view';
import { atlasText } from '@/lib/content/atlas/text';
import { moduleText } from '@/lib/content/modules';
import { shellText } from '@/lib/content/shell';

import { EntryReading } from './entry-reading';

interface ControlProps {
  name: string;
  control: Slider | Choice;
  value: string | number;
  onChange(value: string | number): void;
}

function Control({ name, control, value, onChange }: ControlProps): ReactNode {
  if (!('options' in control)) {
    return (
      <NumberControl
        name={name}
        label={control.label}
        track={control}
        value={Number(value)}
        onChange={onChange}
      />
    );
  }
  const options = Object.entries(control.options).map(([option, label]) => ({
    value: option,
    label,
    testID: `${name}-${option}`,
  }));
  return (
    <Segmented label={control.label} options={options} value={String(value)} onChange={onChange} />
  );
}

function Entry({ entry }: { entry: Counterexample }): ReactNode {
  const { id, name, claim, view } = entry;
  const module = useModule('atlas', entryParams(view));
  const { figure, readouts, settings } = present(view, module.params);
  return (
    <ModuleLayout
      module={module}
      tool={id}
      title={name}
      caption={{ formula: '', parameters: settings }}
      figure={
        <View style={styles.pane}>
          <View style={[styles.pane, figure.flat && styles.flat]}>
            <Plot main figure={figure} />
          </View>
        </View>
      }
      reading={<EntryReading entry={entry} />}
    >
      <VerdictBanner tone="fails" title={atlasText.falseClaim} reason={claim} />
      {Object.entries(view.controls).map(([key, control]) => (
        <Control
          key={key}
          name={key}
          control={control}
          value={module.params[key]}
          onChange={(value) => module.controls.set({ [key]: value })}
        />
      ))}
      <Txt color="ink2" lead={{ text: shellText.tries, color: 'accent' }}>
        {view.lookFor}
      </Txt>
      <ResultGrid>
        {readouts.map((readout, i) => (
          <ResultTile key={i} {...readout} testID={`readout-${i + 1}`} />
        ))}
      </ResultGrid>
      {view.schematic ? (
        <Notice testID="schematic">{atlasText.schematicNote(view.schematic)}</Notice>
      ) : null}
    </ModuleLayout>
  );
}

export function AtlasEntryScreen(): ReactNode {
  const entry = atlas.find(useLocalSearchParams<{ id: string }>().id);
  if (entry) return <Entry key={entry.id} entry={entry} />;
  return (
    <Screen title={moduleText.atlas.title}>
      <Message icon={SearchX} title={atlasText.missing} hint={shellText.notFoundHint}>
        <Button kind="primary" label={atlasText.browse} onPress={() => router.replace('/atlas')} />
      </Message>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center' },
  flat: { maxHeight: 420 },
});
