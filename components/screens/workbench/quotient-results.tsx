import type { ReactNode } from 'react';

import { Txt } from '@/components/text/txt';
import { Notice, Section } from '@/components/ui/blocks';
import { type Column, Table } from '@/components/ui/table';
import { quotientText as text } from '@/lib/content/workbench/text';
import { formatQuantity } from '@/lib/math/format';
import { QUOTIENT_KINDS, type QuotientRow } from '@/lib/modules/workbench/quotients';
import type { Rich } from '@/lib/text/rich';

import type { Quotients } from './use-tools';

const FORMAT = { digits: 6, decimalOnly: true };

/** In points: a digit, a Chinese character, and the room between two columns. */
const DIGIT = 7.8;
const CHARACTER = 14;
const SPACING = 8;
/** Words longer than this take two lines. */
const WIDEST_WORDS = 5;

function widthOf(cell: Rich): number {
  return cell.reduce((width, span) => {
    if (span.kind === 'number')
      return width + DIGIT * (span.text.length + (span.raised?.length ?? 0));
    return (
      width +
      CHARACTER * (span.kind === 'text' ? Math.min(span.text.length, WIDEST_WORDS) : WIDEST_WORDS)
    );
  }, SPACING);
}

/** Each column is as wide as its longest number, so that none is broken across lines. */
function columnsFor(rows: QuotientRow[]): (Column & { flex: number })[] {
  const widest = (cell: (row: QuotientRow) => Rich): number =>
    Math.max(...rows.map(cell).map(widthOf));
  return [
    { ...text.h, flex: widest(({ h }) => text.step(h)) },
    ...QUOTIENT_KINDS.map((kind) => ({
      ...text[kind],
      format: FORMAT,
      method: text.method,
      testID: kind,
      flex: Math.max(
        CHARACTER * WIDEST_WORDS,
        widest((row) => formatQuantity(row[kind], FORMAT).main),
      ),
    })),
  ];
}

interface Props extends Pick<Quotients, 'probe' | 'rows'> {
  fx0: string | null;
  chosen: number;
  onChoose(row: number): void;
}

export function QuotientResults({ probe, rows, fx0, chosen, onChoose }: Props): ReactNode {
  if (!probe || !rows) return null;
  const columns = columnsFor(rows);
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
          columns={columns}
          minWidth={columns.reduce((width, { flex }) => width + flex, 0)}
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
