import type { ReactNode } from 'react';

import { Table, type Column } from '@/components/ui/table';
import { boxSide } from '@/lib/content/fractal/figures';
import { fractalText as text } from '@/lib/content/fractal/screen';
import { exact } from '@/lib/math/quantity';
import type { BoxRow } from '@/lib/modules/fractal/analyse';
import { num } from '@/lib/text/rich';

export const FOUR_PLACES = { decimals: 4 };

const COLUMNS: Column[] = [
  { title: text.k },
  { title: text.side },
  { title: text.boxes, testID: 'boxes' },
  { title: text.step, format: FOUR_PLACES, method: text.stepMethod, testID: 'step' },
];

interface Props {
  rows: readonly BoxRow[];
  chosen: number;
  onChoose(k: number): void;
}

export function BoxTable({ rows, chosen, onChoose }: Props): ReactNode {
  return (
    <Table
      columns={COLUMNS}
      rows={rows.map(({ k, cover, step }) => ({
        key: k,
        cells: [num(k), boxSide(cover.across), exact(cover.count), step ?? '—'],
        selected: k === chosen,
        onPress: () => onChoose(k),
      }))}
    />
  );
}
