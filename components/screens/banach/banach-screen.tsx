import { useEffect, type ReactNode } from 'react';

import { ModuleFrame } from '@/components/module/module-frame';
import { ModuleNotices } from '@/components/module/module-notices';
import { ShareRow } from '@/components/module/share-row';
import { useModule } from '@/components/module/use-module';
import { useBanachProgress, type BanachProgressAccess } from '@/components/providers/progress';
import { TextLimit } from '@/components/theme/theme';
import { Loading } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { banachText as text } from '@/lib/content/banach/screen';
import { steps } from '@/lib/content/banach/steps';
import { moduleText } from '@/lib/content/modules';
import { banachParams } from '@/lib/modules/banach/params';

import { StepProgress, StepButtons } from './navigation';
import { Page } from './page';
import { Pager } from './pager';

export function BanachScreen(): ReactNode {
  const { loaded, step, setStep } = useBanachProgress();
  if (loaded) return <Walkthrough resumeAt={step ?? 0} remember={setStep} />;
  return (
    <Screen title={moduleText.banach.title} section="banach">
      <Loading />
    </Screen>
  );
}

interface Props {
  /** The step to open when neither a link nor a saved experiment names one. */
  resumeAt: number;
  remember: BanachProgressAccess['setStep'];
}

function Walkthrough({ resumeAt, remember }: Props): ReactNode {
  const module = useModule('banach', banachParams, { step: resumeAt });
  const { params, controls, loading, warning, opened } = module;
  const { step } = params;
  const caption = { formula: steps[step].formula, parameters: text.named(step) };
  const goTo = (next: number): void => controls.set({ step: next });

  useEffect(() => {
    if (!loading) void remember(step).then(({ ok }) => ok || toast(text.progressLost));
  }, [step, loading, remember]);

  // Given a title, the frame suggests saving under that and not under the formula.
  return (
    <ModuleFrame module={module} title={moduleText.banach.title} caption={caption}>
      <StepProgress step={step} />
      <Pager index={step} count={steps.length} onChange={goTo}>
        {(index) => (
          <Page
            step={index}
            params={params}
            set={controls.set}
            notices={<ModuleNotices warning={warning} opened={opened} />}
            sharing={<ShareRow module={module} caption={caption} />}
          />
        )}
      </Pager>
      <TextLimit>
        <StepButtons step={step} onChange={goTo} />
      </TextLimit>
    </ModuleFrame>
  );
}
