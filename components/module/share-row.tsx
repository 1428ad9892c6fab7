import type { ReactNode } from 'react';

import { ExportFigureButton } from '@/components/plot/export-figure-button';
import { Row } from '@/components/ui/blocks';
import { moduleText } from '@/lib/content/modules';
import type { Fields } from '@/lib/params/define';

import { CopyLinkButton } from './copy-link-button';
import type { FrameProps } from './module-frame';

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
