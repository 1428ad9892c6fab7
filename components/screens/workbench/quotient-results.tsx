import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Notice, Section } from '@/components/ui/blocks';
import { type Column, Table } from '@/components/ui/table';
import { quotientText as text } from '@/lib/content/workbench/text';
import { QUOTIENT_KINDS } from '@/lib/modules/workbench/quotients';

import type { Quotients } from './use-quotients';

const COLUMNS: Column[] = [
  text.h,
  ...QUOTIENT_KINDS.map((kind) => ({
    ...text[kind],
    format: { digits: 6 },
    method: text.method,
    testID: kind,
  })),
];

interface Props extends Pick<Quotients, 'probe' | 'rows'> {
  fx0: string | null;
  chosen: number;
  onChoose(row: number): void;
}

export function QuotientResults({ probe, rows, fx0, chosen, onChoose }: Props): ReactNode {
  if (!probe || !rows) return null;
  return (
    <>
      {probe.defined === null && <Notice testID="undecided-value">{text.undecidedValue}</Notice>}
      {probe.defined === false && fx0 === null && (
        <Notice testID="needs-value">{text.needsValue}</Notice>
      )}
      {probe.defined && fx0 !== null && <Notice testID="unused-value">{text.unusedValue}</Notice>}
      <Section title={text.title} aside={text.hint}>
        <Table
          testID="quotients"
          columns={COLUMNS}
          rows={rows.map((row, i) => ({
            key: i + 1,
            cells: [text.step(row.h), row.forward, row.backward, row.central],
            selected: i + 1 === chosen,
            onPress: () => onChoose(i + 1),
          }))}
        />
        <Txt variant="caption" color="ink3">
          {text.definitions}
        </Txt>
      </Section>
    </>
  );
}
