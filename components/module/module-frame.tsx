import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { MainFigureProvider } from '@/components/plot/main-figure';
import { useSettings } from '@/components/providers/settings';
import { SaveButton } from '@/components/saving/save-button';
import { useViewport } from '@/components/theme/viewport';
import { Loading } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { moduleText } from '@/lib/content/modules';
import { savingText } from '@/lib/content/saving';
import type { Fields } from '@/lib/params/define';
import type { Copy } from '@/lib/text/rich';

import { useFigureRoom } from './figure-panes';
import type { ModuleState } from './use-module';

export interface FrameProps<F extends Fields> {
  module: ModuleState<F>;
  /** The module's name by default. */
  title?: Copy;
  subtitle?: Copy;
  /** The Workbench's tab or the atlas entry's id. */
  tool?: string;
  /** What is on show: printed on an exported figure, and the start of a title to save it under. */
  caption: { formula: Copy; parameters: Copy };
  children: ReactNode;
}

/** A module's title bar with its Save button. `ModuleLayout` adds the usual body. */
export function ModuleFrame<F extends Fields>({
  module,
  title,
  subtitle,
  tool,
  caption,
  children,
}: FrameProps<F>): ReactNode {
  const { id, setOpened } = module.controls;
  const { split } = useViewport();
  const { pinnable } = useFigureRoom();
  const { update } = useSettings();
  const focused = useIsFocused();
  const section = id === 'atlas' ? undefined : id;
  useEffect(() => {
    if (section && focused) void update({ lastModule: section });
  }, [section, focused, update]);
  return (
    <Screen
      title={title ?? moduleText[id].title}
      subtitle={subtitle}
      section={section}
      seamless={!split && pinnable}
      actions={
        !module.loading && (
          <SaveButton
            draft={{ module: id, tool: tool ?? null, params: module.params }}
            suggestedTitle={savingText.suggestion(
              title ?? subtitle ?? caption.formula,
              caption.parameters,
            )}
            opened={module.opened}
            onSaved={setOpened}
          />
        )
      }
    >
      {module.loading ? <Loading /> : <MainFigureProvider>{children}</MainFigureProvider>}
    </Screen>
  );
}
