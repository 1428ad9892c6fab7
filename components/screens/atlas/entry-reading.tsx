import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryLinks } from '@/components/module/related-entries';
import { Txt } from '@/components/text/txt';
import { Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { Disclosure, Paragraphs } from '@/components/ui/disclosure';
import { atlas } from '@/lib/atlas/catalogue';
import type { Counterexample } from '@/lib/atlas/entry';
import { atlasText } from '@/lib/content/atlas/text';
import { moduleText } from '@/lib/content/modules';
import { shellText } from '@/lib/content/shell';

import { Traits } from './traits';

export function EntryReading({ entry }: { entry: Counterexample }): ReactNode {
  const { construction, proof, repair, profile, module } = entry;
  return (
    <>
      <Section title={atlasText.construction}>
        <Paragraphs>{construction}</Paragraphs>
      </Section>
      <Disclosure tag={shellText.proof} title={atlasText.whyFalse} testID="proof-1">
        <Paragraphs>{proof}</Paragraphs>
      </Disclosure>
      <Txt variant="prose" lead={{ text: atlasText.repair, color: 'holds' }}>
        {repair}
      </Txt>
      {profile && <Traits profile={profile} />}
      {module && (
        <Button
          kind="outline"
          label={atlasText.openIn(moduleText[module.id].title)}
          testID="open-module"
          onPress={() => router.push({ pathname: `/${module.id}`, params: module.query })}
        />
      )}
      <EntryLinks entries={atlas.relatedTo(entry)} />
    </>
  );
}
