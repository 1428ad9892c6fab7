import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useServices } from '@/components/providers/services';
import { useStored } from '@/components/providers/stored';
import { Card, Notice, Section } from '@/components/ui/blocks';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { aboutText } from '@/lib/content/about';
import { settingsText } from '@/lib/content/settings';
import { shellText } from '@/lib/content/shell';

import { ActionRow } from './action-row';
import { Backups } from './backups';
import { Deletions } from './deletions';
import { Preferences } from './preferences';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { outcome } = useStored(useServices().allData.usage);
  const usage = outcome?.ok ? outcome.value : undefined;
  return (
    <Screen title={shellText.settings}>
      <Column>
        <Preferences />
        <Section
          title={settingsText.data}
          aside={usage && settingsText.usage(usage.experiments, usage.bytes)}
        >
          {usage?.unreadable ? <Notice>{settingsText.unreadable(usage.unreadable)}</Notice> : null}
          <Backups />
          <Deletions />
        </Section>
        <Section title={aboutText.title}>
          <Card flush>
            <ActionRow
              role="link"
              icon={Info}
              title={aboutText.link}
              hint={aboutText.linkHint}
              onPress={() => router.push('/about')}
            />
          </Card>
        </Section>
      </Column>
    </Screen>
  );
}
