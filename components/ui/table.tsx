import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Txt } from '@/components/text/txt';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { TOUCH, typeScale, type TextVariant } from '@/components/theme/tokens';
import { useRoomy } from '@/components/theme/viewport';
import { describeQuantity, formatQuantity, type Format } from '@/lib/math/format';
import { memoise } from '@/lib/math/memoise';
import type { Quantity } from '@/lib/math/quantity';
import { fold } from '@/lib/text/fold';
import { unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { toRich, type Copy } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { QuantityBadge } from './badge';
import { Touchable } from './touchable';
import { useWidth } from './use-width';

export interface Column {
  title: Copy;
  /** What a screen reader calls its results; the title by default. */
  name?: string;
  format?: Format;
  method?: Copy;
  /** A result's test id is this, a hyphen and its row's key. */
  testID?: string;
}

interface TableRow {
  key: string | number;
  cells: readonly (Copy | Quantity)[];
  selected?: boolean;
  onPress?(): void;
}

interface Props {
  /** The first one names the rows. */
  columns: readonly Column[];
  rows: readonly TableRow[];
  testID?: string;
}

/** A column with its cells written out. */
interface SetColumn extends Column {
  quantities: Quantity[];
  cells: { text: Copy; label?: string; testID?: string }[];
  /** In ems: the width at which no number is broken, and at which the badge fits beside the title too. */
  needed: number;
  wanted: number;
}

/** In points: the margin at each end of a row, and what a column is allowed for rounding. */
const MARGIN = 4;
const SLACK = 2;

/** In ems: a badge's width, and the width from which words and intervals may take more lines. */
const BADGE = 3.3;
const LONG_CELL = 5;
/** In ems: the room between columns. With less, two cells read as a difference or a mixed number. */
const GAP = 0.9;

/**
 * A three-rule table. A column's header carries the badge of its least certain result. Columns that
 * do not fit continue below, beside a repeat of the first, as they would in a book.
 */
export const Table = memo(function Table({ columns, rows, testID }: Props): ReactNode {
  const variant = useRoomy() ? 'label' : 'small';
  const { textScale } = useTheme();
  const [width, onLayout] = useWidth();
  const [stub, ...rest] = columns.map((column, i) => setColumn(column, rows, i));
  const room = width - 2 * MARGIN;
  // Only a number too long for a line of its own makes the type smaller.
  const longest = stub.needed + GAP + Math.max(...rest.map((column) => column.needed));
  const { size } = typeScale[variant];
  const em = Math.min(size * textScale, Math.floor((room - 2 * SLACK) / longest));
  const gap = em * GAP;
  const stubWidth = em * stub.needed + SLACK;
  const partsFor = (ems: 'needed' | 'wanted'): PartProps['columns'][] =>
    fold(rest, (column) => gap + em * column[ems] + SLACK, room - stubWidth);
  const [tight, easy] = [partsFor('needed'), partsFor('wanted')];
  const parts = easy.length > tight.length ? tight : easy;
  return (
    <View testID={testID} onLayout={onLayout} style={styles.parts}>
      <TextLimit most={em / size}>
        {parts.map((part, i) => (
          <Part
            key={i}
            columns={[
              { item: stub, width: stubWidth },
              ...part.map(({ item, width }) => ({ item, width: width - gap })),
            ]}
            gap={gap}
            rows={rows}
            variant={variant}
          />
        ))}
      </TextLimit>
    </View>
  );
});

const isQuantity = (cell: Copy | Quantity): cell is Quantity =>
  typeof cell === 'object' && 'kind' in cell;

function setColumn(column: Column, rows: readonly TableRow[], i: number): SetColumn {
  const name = column.name ?? plain(column.title);
  const format = { decimalOnly: true, ...column.format };
  const quantities = rows.map((row) => row.cells[i]).filter(isQuantity);
  const cells = rows.map((row) => {
    const cell = row.cells[i];
    if (!isQuantity(cell)) return { text: cell };
    const formatted = formatQuantity(cell, format);
    return {
      text: formatted.main,
      label: describeQuantity(name, cell, formatted),
      testID: column.testID && `${column.testID}-${row.key}`,
    };
  });
  const title = widthOf(column.title);
  const badge = quantities.length > 0 ? BADGE : 0;
  const needed = Math.max(title, badge, ...cells.map(({ text }) => leastWidth(text)));
  return { ...column, quantities, cells, needed, wanted: Math.max(needed, title + badge) };
}

function leastWidth(text: Copy): number {
  const whole = widthOf(text);
  const rich = toRich(text);
  if (whole <= LONG_CELL || (rich.length === 1 && rich[0].kind !== 'text')) return whole;
  return Math.max(LONG_CELL, ...unbreakables(rich).map(widthOf));
}

interface PartProps {
  columns: readonly { item: SetColumn; width: number }[];
  rows: readonly TableRow[];
  gap: number;
  variant: TextVariant;
}

/** Registered once, like `textStyle`. */
const share = memoise(
  500,
  (width: number): Pick<ViewStyle, 'flexGrow' | 'flexBasis'> =>
    StyleSheet.create({ cell: { flexGrow: Math.ceil(width), flexBasis: 0 } }).cell,
);

function Part({ columns, rows, gap, variant }: PartProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.part, { borderColor: colors.ink }]}>
      <View style={[styles.row, styles.head, { columnGap: gap, borderColor: colors.outline }]}>
        {columns.map(({ item, width }, i) => (
          <View key={i} style={[styles.title, share(width), i > 0 && styles.right]}>
            <Txt variant="small" color="ink2">
              {item.title}
            </Txt>
            <QuantityBadge of={item.quantities} method={item.method} />
          </View>
        ))}
      </View>
      {rows.map(({ key, selected = false, onPress }, row) => {
        const style = [
          styles.row,
          { columnGap: gap },
          selected && { backgroundColor: colors.accentSoft },
        ];
        const content = columns.map(({ item, width }, i) => {
          const { text, label, testID } = item.cells[row];
          return (
            <Txt
              key={i}
              variant={variant}
              align={i > 0 ? 'right' : 'left'}
              label={label}
              testID={testID}
              style={share(width)}
            >
              {text}
            </Txt>
          );
        });
        return onPress ? (
          <Touchable
            key={key}
            role="radio"
            aria-checked={selected}
            onPress={onPress}
            style={[style, styles.tappable]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={key} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 20 },
  part: { borderTopWidth: 1.5, borderBottomWidth: 1.5, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: MARGIN,
    paddingVertical: 1,
  },
  head: { paddingVertical: 5, marginBottom: 2, borderBottomWidth: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  right: { justifyContent: 'flex-end' },
  tappable: { minHeight: TOUCH },
});
