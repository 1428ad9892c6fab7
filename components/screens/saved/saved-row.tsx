import BookOpen from 'lucide-react-native/icons/book-open';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, Text, View } from 'react-native';

import { useDevice } from '@/components/providers/device';
import { PlainText, type TypeProps } from '@/components/text/plain-text';
import { useTheme } from '@/components/theme/theme';
import { artColors, moduleColors, radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { IconButton } from '@/components/ui/button';
import { CardArt } from '@/components/ui/card-art';
import type { LandingProps } from '@/components/ui/landing';
import { Touchable } from '@/components/ui/touchable';
import { spokenText } from '@/lib/content/certainty';
import { moduleText } from '@/lib/content/modules';
import { recentText, savedText } from '@/lib/content/saved';
import type { SavableId } from '@/lib/modules/ids';
import type { Experiment } from '@/lib/records/experiment';
import { excerpt, type Run } from '@/lib/records/search';

import type { Selection } from './experiment-sheet';
import { SwipeActions } from './swipe-actions';

export interface RowActions {
  onOpen(experiment: Experiment): void;
  onSelect(selection: Selection): void;
}

interface Props extends RowActions {
  experiment: Experiment;
  words: string[];
  landing?: LandingProps;
}

/** Characters shown before a match deep in a note: few enough to leave it on the first line. */
const LEAD = 8;
const THUMBNAIL = 60;

export const SavedRow = memo(function SavedRow({
  experiment,
  words,
  landing,
  onOpen,
  onSelect,
}: Props): ReactNode {
  const { colors } = useTheme();
  const stacked = useStacked();
  const { now } = useDevice();
  const { title, module, updatedAt, copyOf } = experiment;
  const note = excerpt(experiment.note, words, LEAD);
  const facts = [
    moduleText[module].title,
    recentText(updatedAt, now()),
    ...(copyOf ? [savedText.imported] : []),
  ];
  return (
    <SwipeActions onAction={(task) => onSelect({ experiment, task })}>
      {(unlessSwiped) => (
        <View style={[styles.row, { backgroundColor: colors.surface }]}>
          <Touchable
            {...landing}
            testID="saved-item"
            aria-label={spokenText.list(title, ...facts, note.map((run) => run.text).join(''))}
            onPress={() => unlessSwiped(() => onOpen(experiment))}
            style={styles.main}
          >
            {!stacked && <Thumbnail module={module} />}
            <View style={styles.words}>
              <Excerpt variant="heading" runs={excerpt(title, words)} />
              {note.length > 0 && <Excerpt variant="small" color="ink2" runs={note} />}
              <Row style={styles.facts}>
                {facts.map((fact) => (
                  <PlainText key={fact} variant="caption" color="ink3">
                    {fact}
                  </PlainText>
                ))}
              </Row>
            </View>
          </Touchable>
          <IconButton
            icon={EllipsisVertical}
            size={20}
            color="ink3"
            label={savedText.more(title)}
            onPress={() => unlessSwiped(() => onSelect({ experiment, task: 'view' }))}
            style={styles.more}
          />
        </View>
      )}
    </SwipeActions>
  );
}, isEqual);

function Thumbnail({ module }: { module: SavableId }): ReactNode {
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: moduleColors[module] }]}>
      {module === 'atlas' ? (
        <BookOpen size={30} strokeWidth={1.2} color={artColors.stroke} />
      ) : (
        <CardArt id={module} width={THUMBNAIL} height={THUMBNAIL - 6} />
      )}
    </View>
  );
}

function Excerpt({ runs, ...type }: TypeProps & { runs: Run[] }): ReactNode {
  const { colors } = useTheme();
  const marked = { color: colors.accent, backgroundColor: colors.accentSoft };
  return (
    <PlainText {...type} numberOfLines={2}>
      {runs.map(({ text, matches }, i) =>
        matches ? (
          <Text key={i} style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </PlainText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    padding: 10,
    paddingRight: 0,
    borderRadius: radius.card,
    outlineOffset: -2,
    userSelect: 'none',
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  facts: { columnGap: 12 },
  more: { borderRadius: radius.card, outlineOffset: -2 },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    overflow: 'hidden',
  },
});
