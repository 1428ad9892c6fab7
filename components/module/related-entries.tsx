import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { Chip } from '@/components/ui/chip';
import { atlas } from '@/lib/atlas/catalogue';
import type { Counterexample } from '@/lib/atlas/entry';
import { atlasText } from '@/lib/content/atlas/text';
import type { SavableId } from '@/lib/modules/ids';

export function EntryLinks({ entries }: { entries: readonly Counterexample[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Row>
      <Txt variant="caption" color="ink3">
        {atlasText.related}
      </Txt>
      {entries.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          trailingIcon={ChevronRight}
          testID={`related-${id}`}
          onPress={() => router.push(`/atlas/${id}`)}
        />
      ))}
    </Row>
  );
}

/** Links back to the atlas entries that open a module. */
export function RelatedEntries({ module }: { module: SavableId }): ReactNode {
  return <EntryLinks entries={atlas.inModule(module)} />;
}
