import type { ReactNode } from 'react';

import { useSettings } from '@/components/providers/settings';
import { Txt } from '@/components/text/txt';
import { Section } from '@/components/ui/blocks';
import { Segmented } from '@/components/ui/segmented';
import { toast } from '@/components/ui/toast';
import { settingNames, settingsText } from '@/lib/content/settings';
import { choicesOf, type Preference, type Settings } from '@/lib/records/settings';
import type { Copy } from '@/lib/text/rich';

export function Preferences(): ReactNode {
  const { windowAngle } = useSettings().settings;
  return (
    <>
      <Choice name="theme" labels={settingsText.themes} />
      <Choice
        name="sampleDensity"
        labels={settingsText.densities}
        hint={settingsText.densityHint}
      />
      <Choice
        name="windowAngle"
        labels={settingsText.angles}
        hint={settingsText.angleHints[windowAngle]}
      />
    </>
  );
}

interface Props<Name extends Preference> {
  name: Name;
  labels: Record<Settings[Name], Copy>;
  hint?: Copy;
}

function Choice<Name extends Preference>({ name, labels, hint }: Props<Name>): ReactNode {
  const { settings, update } = useSettings();

  async function choose(value: Settings[Name]): Promise<void> {
    const outcome = await update({ [name]: value });
    if (!outcome.ok) toast(settingsText.updateFailed);
  }

  return (
    <Section title={settingNames[name]}>
      <Segmented
        label={settingNames[name]}
        options={choicesOf[name].map((value) => ({ value, label: labels[value] }))}
        value={settings[name]}
        onChange={choose}
      />
      {hint ? (
        <Txt variant="caption" color="ink3">
          {hint}
        </Txt>
      ) : null}
    </Section>
  );
}
