import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Card, Row } from '@/components/ui/blocks';
import { NamedRow } from '@/components/ui/results';
import { TextField } from '@/components/ui/text-field';
import { letterName } from '@/lib/content/banach/figures';
import { wordText as text } from '@/lib/content/banach/screen';
import { spokenText } from '@/lib/content/certainty';
import { cancel, lettersOf, type Word } from '@/lib/math/free-group';
import { readWord, withoutLast } from '@/lib/modules/banach/read-word';
import { vertexOf, walkFigure } from '@/lib/modules/banach/tree-figures';

import type { ControlsProps, FigureProps } from './interaction';
import { LetterKeys, WordRow } from './letters';
import { useHoldPage } from './pager';
import { useMotion } from './use-motion';

const STEP_MS = 300;

export function WordPicture({ params }: FigureProps): ReactNode {
  const reading = readWord(params.word);
  const word = reading.ok ? reading.word : '';
  const end = vertexOf(cancel(word).reduced);
  const walker = { x: useMotion(end.x, STEP_MS), y: useMotion(end.y, STEP_MS) };
  return <Plot main figure={walkFigure(word, walker)} />;
}

export function WordControls({ params: { word: typed }, set }: ControlsProps): ReactNode {
  const reading = readWord(typed);
  const holdPage = useHoldPage();
  const write = (word: string): void => set({ word });
  return (
    <View style={styles.builder}>
      <LetterKeys
        names={text}
        empty={typed === ''}
        onLetter={(letter) => write(typed + letter)}
        onErase={() => write(withoutLast(typed))}
        onClear={() => write('')}
      />
      <TextField
        {...holdPage}
        wraps
        hideLabel
        variant="control"
        label={text.field}
        value={typed}
        onChangeText={write}
        after={
          <Txt variant="caption" color="ink3">
            {text.hint}
          </Txt>
        }
        error={reading.ok ? null : text.fault(reading.fault)}
        testID="word-input"
        errorTestID="word-error"
      />
      {reading.ok && <Cancelling word={reading.word} />}
    </View>
  );
}

/** The word as written, with its pairs struck out from the inside outward, and what is left. */
function Cancelling({ word }: { word: Word }): ReactNode {
  const { reduced, pairs } = cancel(word);
  const count = text.cancelled(pairs.length);
  return (
    <Card style={styles.card}>
      <NamedRow
        name={count}
        accessible
        role="math"
        aria-label={spokenText.list(text.spoken(word), count)}
        testID="cancelled"
      >
        <Row style={styles.letters}>
          {lettersOf(word).map((letter, i) => {
            const pair = pairs.find((places) => places.includes(i));
            return (
              <View key={i} style={styles.letter}>
                <Txt variant="prose" color={pair ? 'ink3' : 'ink'}>
                  {letterName[letter]}
                </Txt>
                {pair && <Strike enclosed={(pair[1] - pair[0] - 1) / 2} />}
              </View>
            );
          })}
        </Row>
      </NamedRow>
      <WordRow name={text.reduced} word={reduced} />
    </Card>
  );
}

/** A stroke that is drawn after those of the pairs that its own pair encloses. */
function Strike({ enclosed }: { enclosed: number }): ReactNode {
  const { colors } = useTheme();
  const drawn = useSharedValue(0);
  useEffect(
    () => drawn.set(withDelay((enclosed * STEP_MS) / 2, withTiming(1, { duration: STEP_MS }))),
    [drawn, enclosed],
  );
  const stroke = useAnimatedStyle(() => ({
    transform: [{ rotate: '-35deg' }, { scaleX: drawn.get() }],
  }));
  return <Animated.View style={[styles.strike, { backgroundColor: colors.s2 }, stroke]} />;
}

const styles = StyleSheet.create({
  builder: { gap: 6 },
  card: { gap: 0, paddingVertical: 6 },
  letters: { columnGap: 4, flexShrink: 1 },
  letter: { justifyContent: 'center' },
  strike: { position: 'absolute', left: -2, right: -2, height: 1.5, borderRadius: 1 },
});
