import { Children, createContext, use, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { typeScale, type TextVariant } from '@/components/theme/tokens';
import { useRoomy, useStacked } from '@/components/theme/viewport';
import { shellText } from '@/lib/content/shell';
import { describeQuantity, formatQuantity, type Format } from '@/lib/math/format';
import type { Quantity } from '@/lib/math/quantity';
import { unbreakables } from '@/lib/text/line-breaks';
import { zh, type Copy, type Rich } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { QuantityBadge } from './badge';
import { Card } from './blocks';

interface ResultProps {
  /** Plain words, which a screen reader hears before the value. */
  name: string;
  /** A formula shown after the name. */
  symbol?: Copy;
  /** Null while it is being computed. */
  quantity: Quantity | null;
  format?: Format;
  /** How it was found, for the badge's explanation. */
  method?: Copy;
  testID?: string;
}

/** The room for a result in the narrowest tile, at normal text size. */
const TILE_ROOM = 126;

/** Words and intervals are set smaller than a number, and a long number as small as a tile needs. */
function resultVariant({ kind }: Quantity, text: Rich): TextVariant {
  const long = kind === 'none' || (kind === 'bounds' && text.length > 1);
  if (!long && typeScale.result.size * widthOf(text) <= TILE_ROOM) return 'result';
  const widest = Math.max(...unbreakables(text).map(widthOf));
  const sizes = ['prose', 'label', 'small'] as const;
  return sizes.find((variant) => typeScale[variant].size * widest <= TILE_ROOM) ?? 'caption';
}

/** A result's value alone, with its whole spoken label. Show a badge near it. */
export function QuantityText({
  name,
  quantity,
  format,
  testID,
  variant = 'label',
  align,
}: ResultProps & { variant?: TextVariant; align?: 'right' }): ReactNode {
  const { colors } = useTheme();
  if (!quantity)
    return (
      <ActivityIndicator
        aria-label={shellText.computing}
        color={colors.ink3}
        style={styles.pending}
      />
    );
  const formatted = formatQuantity(quantity, format);
  return (
    <View
      accessible
      role="math"
      aria-label={describeQuantity(name, quantity, formatted)}
      testID={testID}
      style={[styles.value, align && { justifyContent: 'flex-end' }]}
    >
      <Txt variant={variant === 'result' ? resultVariant(quantity, formatted.main) : variant}>
        {formatted.main}
      </Txt>
      {formatted.aside && (
        <Txt variant="small" color="ink2">
          {formatted.aside}
        </Txt>
      )}
    </View>
  );
}

const titleOf = ({ name, symbol }: ResultProps): Copy => (symbol ? zh`${name} ${symbol}` : name);

/** A name with its value at the end of the line or, with large text, under it and apart from the next. */
export function NamedRow({
  name,
  children,
  ...rest
}: Omit<ViewProps, 'style'> & { name: Copy }): ReactNode {
  const stacked = useStacked();
  return (
    <View {...rest} style={stacked ? styles.stacked : styles.row}>
      <Txt variant="small" color="ink2">
        {name}
      </Txt>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

export function ResultRow(props: ResultProps): ReactNode {
  return (
    <NamedRow name={titleOf(props)}>
      <QuantityText {...props} />
      {props.quantity && <QuantityBadge of={[props.quantity]} method={props.method} />}
    </NamedRow>
  );
}

/** A tile tells the height of its head and hears its neighbour's, so their values start level. */
const HeadContext = createContext<{ beside: number; report(height: number): void } | null>(null);

/** A card of `ResultTile`s, one to a child, and two to a row where they fit. */
export function ResultGrid({ children }: { children: ReactNode }): ReactNode {
  const [heads, setHeads] = useState<Record<number, number>>({});
  const tiles = Children.toArray(children);
  return (
    <Card flush>
      <View style={styles.grid}>
        {tiles.map((tile, i) => {
          const neighbour = i % 2 === 0 ? i + 1 : i - 1;
          const beside = neighbour < tiles.length ? (heads[neighbour] ?? 0) : 0;
          const report = (height: number): void => setHeads((known) => ({ ...known, [i]: height }));
          return (
            <HeadContext key={i} value={{ beside, report }}>
              {tile}
            </HeadContext>
          );
        })}
      </View>
    </Card>
  );
}

export function ResultTile({ note, ...result }: ResultProps & { note?: Copy }): ReactNode {
  const { colors } = useTheme();
  const head = use(HeadContext);
  const stacked = useStacked();
  const width = stacked ? '100%' : '50%';
  const paddingHorizontal = useRoomy() || stacked ? 12 : 8;
  return (
    <View style={[styles.tile, { borderColor: colors.line, width, paddingHorizontal }]}>
      <View style={!stacked && { minHeight: head?.beside }}>
        <View
          style={styles.tileHead}
          onLayout={({ nativeEvent }) => head?.report(nativeEvent.layout.height)}
        >
          <Txt variant="caption" color="ink2">
            {titleOf(result)}
          </Txt>
          {result.quantity && <QuantityBadge of={[result.quantity]} method={result.method} />}
        </View>
      </View>
      <QuantityText {...result} variant="result" />
      {note ? (
        <Txt variant="caption" color="ink3">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    flexShrink: 1,
  },
  pending: { alignSelf: 'flex-start', height: 30 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: 30,
  },
  stacked: { paddingVertical: 7 },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  // Every tile has a top and a left rule; the card hides the outer ones.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: 9,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  tileHead: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 2,
  },
});
