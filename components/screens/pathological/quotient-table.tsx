import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Table, type Column } from '@/components/ui/table';
import { probeText as text } from '@/lib/content/pathological/screen';
import { rowInView, type Analysis, type Probe } from '@/lib/modules/pathological/analyse';
import type { TableKind } from '@/lib/modules/pathological/params';
import { num } from '@/lib/text/rich';

function columnsFor(prefix: string, third: 'central' | 'floor'): Column[] {
  return [
    { title: third === 'floor' ? text.m : text.k },
    ...(['forward', 'backward', third] as const).map((name) => ({
      ...text[name],
      method: name === 'floor' ? text.floorMethod : text.quotientMethod,
      testID: prefix + name,
    })),
  ];
}

const COLUMNS: Record<TableKind, Column[]> = {
  partial: columnsFor('', 'central'),
  limit: columnsFor('limit-', 'central'),
  witness: columnsFor('witness-', 'floor'),
};

/** The tinted row is the one whose secants the plot shows. */
export function QuotientTable({
  probe,
  table,
  window,
}: { probe: Probe } & Pick<Analysis, 'table' | 'window'>): ReactNode {
  const drawn = rowInView(probe, window);
  return (
    <>
      <Table
        testID="quotients"
        columns={COLUMNS[table]}
        rows={probe.rows.map(({ index, forward, backward, third, settling }) => ({
          key: index,
          cells: [
            settling ? text.settlingRow(index) : num(index),
            forward.slope,
            backward.slope,
            third,
          ],
          selected: index === drawn?.index,
        }))}
      />
      <Txt variant="caption" color="ink3" testID="table-note">
        {probe.rows.some((row) => row.settling) ? text.settling : text.notes[table]}
      </Txt>
    </>
  );
}
