import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { TOUCH, type ColorName } from '@/components/theme/tokens';
import { describeQuantity, formatQuantity, type Format } from '@/lib/math/format';
import type { Quantity } from '@/lib/math/quantity';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { QuantityBadge } from './badge';
import { Touchable } from './touchable';

export interface Column {
  title: Copy;
  /** What a screen reader calls its results; the title by default. */
  name?: string;
  /** Its share of the width; 1 by default. */
  flex?: number;
  format?: Format;
  method?: Copy;
  /** A result's test id is this, a hyphen and its row's key. */
  testID?: string;
}

export interface TableRow {
  key: string | number;
  cells: readonly (Copy | Quantity)[];
  /** Tints the row. */
  tint?: ColorName;
  selected?: boolean;
  onPress?(): void;
}

interface Props {
  columns: readonly Column[];
  rows: readonly TableRow[];
  /** The width that long cells need, at normal text size. In less room the table scrolls. */
  minWidth?: number;
  testID?: string;
}

const isQuantity = (cell: Copy | Quantity): cell is Quantity =>
  typeof cell === 'object' && 'kind' in cell;

const share = ({ flex = 1 }: Column): Pick<ViewStyle, 'flexGrow' | 'flexBasis'> => ({
  flexGrow: flex,
  flexBasis: 0,
});

/**
 * A three-rule table. A column's header carries the badge of its least certain result. With large
 * text it scrolls sideways.
 */
export const Table = memo(function Table({ columns, rows, minWidth, testID }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const scrolls = textScale > 1 || minWidth !== undefined;
  const table = (
    <View
      testID={testID}
      style={[
        styles.table,
        { borderColor: colors.ink },
        scrolls && { width: (minWidth ?? 288) * textScale, flexGrow: 1 },
      ]}
    >
      <View style={[styles.row, styles.head, { borderColor: colors.outline }]}>
        {columns.map((column, i) => (
          <View key={i} style={[styles.title, share(column), i > 0 && styles.right]}>
            <Txt variant="small" color="ink2">
              {column.title}
            </Txt>
            <QuantityBadge
              of={rows.map((row) => row.cells[i]).filter(isQuantity)}
              method={column.method}
            />
          </View>
        ))}
      </View>
      {rows.map(({ key, cells, selected, tint = selected ? 'accentSoft' : undefined, onPress }) => {
        const style = [styles.row, tint && { backgroundColor: colors[tint] }];
        const content = cells.map((cell, i) => drawCell(cell, columns[i], i, key));
        return onPress ? (
          <Touchable
            key={key}
            role="radio"
            aria-checked={!!selected}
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
  if (!scrolls) return table;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {table}
    </ScrollView>
  );
});

function drawCell(
  cell: Copy | Quantity,
  column: Column,
  i: number,
  row: TableRow['key'],
): ReactNode {
  const place = { align: i > 0 ? 'right' : 'left', style: share(column) } as const;
  if (!isQuantity(cell))
    return (
      <Txt key={i} {...place}>
        {cell}
      </Txt>
    );
  const formatted = formatQuantity(cell, { decimalOnly: true, ...column.format });
  return (
    <Txt
      key={i}
      {...place}
      label={describeQuantity(column.name ?? plain(column.title), cell, formatted)}
      testID={column.testID && `${column.testID}-${row}`}
    >
      {formatted.main}
    </Txt>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1.5, borderBottomWidth: 1.5, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 1,
  },
  head: { paddingVertical: 5, marginBottom: 2, borderBottomWidth: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  right: { justifyContent: 'flex-end' },
  tappable: { minHeight: TOUCH },
  scroller: { flexGrow: 0 },
  scrolled: { flexGrow: 1 },
});
