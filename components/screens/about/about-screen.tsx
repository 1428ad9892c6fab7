import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { BadgeMark } from '@/components/ui/badge';
import { Card, Divided, Row, Section } from '@/components/ui/blocks';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { aboutText } from '@/lib/content/about';
import { certaintyText } from '@/lib/content/certainty';
import { shellText } from '@/lib/content/shell';

import { Licences } from './licences';

export function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={aboutText.title}>
      <Column>
        <Row spread>
          <Txt variant="wordmark">{shellText.name}</Txt>
          {version ? (
            <Txt variant="small" color="ink3">
              {aboutText.version(version)}
            </Txt>
          ) : null}
        </Row>
        <Txt variant="prose">{aboutText.summary}</Txt>
        <Section title={aboutText.privacy}>
          {aboutText.privacyPromises.map((promise) => (
            <Txt key={promise} variant="prose">
              {promise}
            </Txt>
          ))}
        </Section>
        <Section title={aboutText.badges}>
          <Card>
            <Divided>
              {(['exact', 'bounds', 'estimate'] as const).map((certainty) => (
                <View key={certainty} style={styles.badge}>
                  <BadgeMark certainty={certainty} />
                  <Txt color="ink2">{certaintyText[certainty].meaning}</Txt>
                </View>
              ))}
            </Divided>
          </Card>
          <Txt variant="prose">{aboutText.verdicts}</Txt>
        </Section>
        <Section title={aboutText.licences}>
          <Txt variant="caption" color="ink3">
            {aboutText.licencesHint}
          </Txt>
          <Licences />
        </Section>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', gap: 6, paddingVertical: 2 },
});
