import type { ReactNode } from 'react';

import type { Fields } from '@/lib/params/define';

import { FigurePanes, type PanesProps } from './figure-panes';
import { ModuleFrame, type FrameProps } from './module-frame';
import { ModuleNotices } from './module-notices';
import { RelatedEntries } from './related-entries';
import { ShareRow } from './share-row';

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
