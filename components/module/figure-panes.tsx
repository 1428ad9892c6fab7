import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/text/txt';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { useViewport } from '@/components/theme/viewport';
import { Card, Section } from '@/components/ui/blocks';
import { useColumnStyle } from '@/components/ui/column';
import { clamp } from '@/lib/math/numbers';
import type { Copy } from '@/lib/text/rich';

import { ScrollerContext } from './scroll-to-top';
import { useFirstLull } from './use-first-lull';
import { useKeyboardOpen } from './use-keyboard-open';

interface TitledPlot {
  title: Copy;
  plot: ReactNode;
  /** A caption under it. */
  note?: Copy;
}

export interface PanesProps {
  /** The main plot, which fills the room that it is given, and anything pinned with it. */
  figure: ReactNode;
  /** A second plot, without a height: under the first on a wide tablet, else after `children`. */
  secondFigure?: TitledPlot | null;
  /** Notices, verdict, controls and results. */
  children: ReactNode;
  /** Further tools, then the lesson. */
  reading?: ReactNode;
}

interface Props extends PanesProps {
  /** Stands over a figure that is not pinned, which on a short screen gives up height for it. */
  heading?: ReactNode;
}

const TITLE_BAR = 52;
const PINNED_SHARE = 0.45;
const LEAST_FIGURE = 230;
/** A figure that scrolls with the column can afford to be this much taller. */
const UNPINNED_EXTRA = 40;

const leastAt = (textScale: number): number => LEAST_FIGURE + 160 * Math.max(0, textScale - 1);

/** The height that a pinned figure may take, and the least that it needs. */
export function useFigureRoom(): { room: number; least: number; pinnable: boolean } {
  const { textScale } = useTheme();
  const { height, split } = useViewport();
  const insets = useSafeAreaInsets();
  const room = Math.floor(height * PINNED_SHARE) - TITLE_BAR - insets.top;
  const least = leastAt(textScale);
  return { room, least, pinnable: split || room >= least };
}

/** Pins the figure above a scrolling column or, in landscape, beside it. */
export function FigurePanes({
  heading,
  figure,
  secondFigure,
  children,
  reading,
}: Props): ReactNode {
  const { colors, iconScale } = useTheme();
  const { height, split, tablet, column, gutter } = useViewport();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const keyboardOpen = useKeyboardOpen();
  const scroller = useRef<ScrollView>(null);
  // The reading holds most of the formulas, so it follows once the figure and controls are up.
  const opened = useFirstLull(children);

  const { room, least, pinnable: pinned } = useFigureRoom();
  // A figure's own text stops growing where icons do.
  const full = leastAt(iconScale) + UNPINNED_EXTRA;
  const loose = heading ? clamp(Math.floor(height / 2), LEAST_FIGURE, full) : full;
  const tall = pinned ? room : loose;
  // A keyboard takes about the figure's height, so the column moves up by that and the field stays
  // in view. The figure keeps its place in the tree, and with it its canvas and zoom.
  const stowed = keyboardOpen && pinned && !split && !tablet;
  const both = split && tablet && height >= 3 * least;

  const pane = (
    <View
      aria-hidden={stowed}
      style={[
        { backgroundColor: colors.surface, borderColor: colors.line, paddingHorizontal: gutter },
        split
          ? [
              styles.beside,
              { paddingTop: tablet ? 16 : 4, paddingBottom: insets.bottom + (tablet ? 8 : 0) },
            ]
          : [styles.above, { height: tall }, !pinned && styles.unpinned],
        stowed && [styles.stowed, { marginTop: -tall }],
      ]}
    >
      <View style={styles.main}>
        <TextLimit>{figure}</TextLimit>
      </View>
      {both && secondFigure && <SecondFigure {...secondFigure} height={0.34 * height} />}
    </View>
  );

  return (
    <ScrollerContext value={scroller}>
      <View style={[styles.main, split && styles.split]}>
        {pinned && pane}
        <ScrollView
          ref={scroller}
          testID="column"
          keyboardShouldPersistTaps="handled"
          style={split ? { flexGrow: 0, width: column } : styles.main}
        >
          {!pinned && heading && (
            <View
              style={[
                styles.unpinned,
                { backgroundColor: colors.surface, paddingHorizontal: gutter },
              ]}
            >
              <TextLimit>{heading}</TextLimit>
            </View>
          )}
          {!pinned && pane}
          <View style={columnStyle}>
            {children}
            {!both && secondFigure && (
              <Card style={styles.second}>
                <SecondFigure {...secondFigure} height={least + (tablet ? 90 : 30)} />
              </Card>
            )}
            {opened && reading}
          </View>
        </ScrollView>
      </View>
    </ScrollerContext>
  );
}

function SecondFigure({ title, plot, note, height }: TitledPlot & { height: number }): ReactNode {
  return (
    <Section title={title}>
      <View style={{ height }}>
        <TextLimit>{plot}</TextLimit>
      </View>
      {note ? (
        <Txt variant="caption" color="ink3" style={styles.note}>
          {note}
        </Txt>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  split: { flexDirection: 'row' },
  // In front, since the touch areas of the plot's buttons reach over the column.
  above: { borderBottomWidth: 1, zIndex: 1 },
  unpinned: { paddingTop: 8 },
  stowed: { opacity: 0, pointerEvents: 'none' },
  beside: { flex: 1, gap: 8, borderRightWidth: 1 },
  note: { marginBottom: 8 },
  second: { paddingBottom: 4 },
});
