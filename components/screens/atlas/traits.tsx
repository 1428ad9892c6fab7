import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Divider, Row, Section } from '@/components/ui/blocks';
import { Sheet } from '@/components/ui/sheet';
import { factsOf } from '@/lib/atlas/atlas';
import { chainTo } from '@/lib/atlas/chain';
import type { Profile } from '@/lib/atlas/entry';
import { wordFor } from '@/lib/atlas/theory';
import { atlasText } from '@/lib/content/atlas/text';
import { spokenText } from '@/lib/content/certainty';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Chain } from './chain';
import { TraitChip } from './trait-label';

function titleOf(profile: Profile, id: string): Copy {
  const fact = factsOf(profile).get(id);
  return fact ? wordFor(profile.theory, fact) : profile.theory.properties[id].name;
}

function Reasons({
  profile,
  id,
  onClose,
}: {
  profile: Profile;
  id: string;
  onClose(): void;
}): ReactNode {
  const { theory, traits } = profile;
  const { name, definition } = theory.properties[id];
  const fact = factsOf(profile).get(id);
  return (
    <Sheet visible title={titleOf(profile, id)} onClose={onClose} testID="trait-sheet">
      {fact ? (
        <Chain theory={theory} traits={traits} steps={chainTo(fact)} />
      ) : (
        <Txt variant="prose">{atlasText.undecidedReason}</Txt>
      )}
      <Divider />
      <Txt color="ink2" lead={{ text: atlasText.definition, color: 'accent' }}>
        {atlasText.defines(name, definition)}
      </Txt>
    </Sheet>
  );
}

/** Every property of the entry's kind. Tapping one shows why it holds or fails. */
export function Traits({ profile }: { profile: Profile }): ReactNode {
  const [chosen, setChosen] = useState<string | null>(null);
  const { theory, traits, subject } = profile;
  const facts = factsOf(profile);
  const stated = traits.map(({ property }) => property);
  const others = Object.keys(theory.properties).filter((id) => !stated.includes(id));
  const where = (holds?: boolean): string[] =>
    others.filter((id) => facts.get(id)?.holds === holds);
  const groups = [
    { title: atlasText.stated, ids: stated },
    { title: atlasText.deduced, ids: [...where(true), ...where(false)] },
    { title: atlasText.undecided, ids: where(undefined) },
  ].filter(({ ids }) => ids.length > 0);

  return (
    <Section title={atlasText.properties} aside={atlasText.traitsHint}>
      {subject && (
        <Txt variant="small" color="ink2">
          {atlasText.subject(subject)}
        </Txt>
      )}
      {groups.map(({ title, ids }) => (
        <View key={title}>
          <Txt variant="caption" color="ink3">
            {title}
          </Txt>
          <Row>
            {ids.map((id) => (
              <TraitChip
                key={id}
                label={theory.properties[id].name}
                holds={facts.get(id)?.holds}
                aria-label={spokenText.list(plain(titleOf(profile, id)), title)}
                testID={`trait-${id}`}
                onPress={() => setChosen(id)}
              />
            ))}
          </Row>
        </View>
      ))}
      {chosen && <Reasons profile={profile} id={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
