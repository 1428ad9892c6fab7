import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ExportFigureButton } from '@/components/plot/export-figure-button';
import { MainFigureProvider } from '@/components/plot/main-figure';
import { useSettings } from '@/components/providers/settings';
import { SaveButton } from '@/components/saving/save-button';
import { Txt } from '@/components/text/txt';
import { useViewport } from '@/components/theme/viewport';
import { Notice, Row } from '@/components/ui/blocks';
import { Disclosure } from '@/components/ui/disclosure';
import { Loading } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { moduleText } from '@/lib/content/modules';
import { savingText } from '@/lib/content/saving';
import { shellText } from '@/lib/content/shell';
import type { Fields } from '@/lib/params/define';
import type { Copy } from '@/lib/text/rich';

import { CopyLinkButton } from './copy-link-button';
import { FigurePanes, useFigureRoom, type PanesProps } from './figure-panes';
import { RelatedEntries } from './related-entries';
import type { ModuleState } from './use-module';

interface FrameProps<F extends Fields> {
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

/** Why the screen fell back to defaults, and the note of the experiment that it came from. */
export function ModuleNotices({
  warning,
  opened,
}: Pick<ModuleState<Fields>, 'warning' | 'opened'>): ReactNode {
  return (
    <>
      {warning && <Notice testID="params-warning">{warning}</Notice>}
      {opened?.note ? (
        <Disclosure tag={shellText.note} title={opened.title} testID="opened-note">
          <Txt color="ink2">{opened.note}</Txt>
        </Disclosure>
      ) : null}
    </>
  );
}

export function ShareRow<F extends Fields>({
  module: { params, controls },
  title,
  tool,
  caption,
}: Omit<FrameProps<F>, 'children'>): ReactNode {
  return (
    <Row>
      <CopyLinkButton
        path={controls.id === 'atlas' ? `atlas/${tool}` : controls.id}
        query={controls.definition.toQuery(params)}
      />
      <ExportFigureButton title={title ?? moduleText[controls.id].title} {...caption} />
    </Row>
  );
}

export function ModuleLayout<F extends Fields>({
  figure,
  secondFigure,
  reading,
  children,
  ...frame
}: FrameProps<F> & PanesProps): ReactNode {
  return (
    <ModuleFrame {...frame}>
      <FigurePanes
        figure={figure}
        secondFigure={secondFigure}
        reading={
          <>
            {reading}
            <RelatedEntries module={frame.module.controls.id} />
            <ShareRow {...frame} />
          </>
        }
      >
        <ModuleNotices warning={frame.module.warning} opened={frame.module.opened} />
        {children}
      </FigurePanes>
    </ModuleFrame>
  );
}
