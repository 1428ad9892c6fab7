import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import licences from '@/assets/licences.json';
import { PlainText } from '@/components/text/plain-text';
import { Divider } from '@/components/ui/blocks';
import { Disclosure } from '@/components/ui/disclosure';
import { aboutText } from '@/lib/content/about';

/** A folded card for each licence: who holds what, and then the terms that they share, once. */
export function Licences(): ReactNode {
  return licences.map(({ licence, texts }) => {
    const covered = new Set(texts.flatMap(({ credits }) => credits.flatMap(({ names }) => names)));
    const [shortest] = [...texts[0].credits[0].names].sort((a, b) => a.length - b.length);
    return (
      <Disclosure key={licence} tag={licence} title={aboutText.covered(shortest, covered.size)}>
        {texts.map(({ credits, terms }) => (
          <Fragment key={terms}>
            <Divider />
            {credits.map(({ names, holder }) => (
              <View key={holder}>
                <PlainText variant="small">{names.join(', ')}</PlainText>
                <SmallPrint text={holder} />
              </View>
            ))}
            <SmallPrint text={terms} />
          </Fragment>
        ))}
      </Disclosure>
    );
  });
}

function SmallPrint({ text }: { text: string }): ReactNode {
  if (!text) return null;
  return (
    <PlainText selectable variant="caption" color="ink2">
      {text}
    </PlainText>
  );
}
