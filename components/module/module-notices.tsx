import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Notice } from '@/components/ui/blocks';
import { Disclosure } from '@/components/ui/disclosure';
import { shellText } from '@/lib/content/shell';
import type { Fields } from '@/lib/params/define';

import type { ModuleState } from './use-module';

/** Why the screen fell back to defaults, and the note of the experiment that it came from. */
export function ModuleNotices({
  warning,
  opened,
}: Pick<ModuleState<Fields>, 'warning' | 'opened'>): ReactNode {
  return (
    <>
      {warning && <Notice testID="params-warning">{warning}</Notice>}
      {opened?.note ? (
        <Disclosure tag={shellText.note} title={opened.title} byClause={false} testID="opened-note">
          <Txt color="ink2">{opened.note}</Txt>
        </Disclosure>
      ) : null}
    </>
  );
}
