import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked } from '@/components/theme/viewport';
import { Row } from '@/components/ui/blocks';
import { Button, IconButton } from '@/components/ui/button';
import { Key } from '@/components/ui/maths-keys';
import { NamedRow } from '@/components/ui/results';
import { figureText, letterName } from '@/lib/content/banach/figures';
import { wordText } from '@/lib/content/banach/screen';
import { spokenText } from '@/lib/content/certainty';
import { LETTERS, lettersOf, type Letter, type Word } from '@/lib/math/free-group';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

interface KeysProps {
  /** What a screen reader hears for each key. */
  names: { letter(letter: Letter): string; erase: string };
  refuses?(letter: Letter): boolean;
  empty: boolean;
  onLetter(letter: Letter): void;
  onErase(): void;
  onClear(): void;
}

export function LetterKeys({
  names,
  refuses,
  empty,
  onLetter,
  onErase,
  onClear,
}: KeysProps): ReactNode {
  const stacked = useStacked();
  return (
    <View style={styles.keys}>
      {LETTERS.map((letter) => (
        <Key
          key={letter}
          face={letterName[letter]}
          aria-label={names.letter(letter)}
          disabled={refuses?.(letter)}
          testID={`letter-${letter}`}
          onPress={() => onLetter(letter)}
          style={stacked ? styles.quarter : styles.key}
        />
      ))}
      <IconButton
        icon={Delete}
        color="ink2"
        label={names.erase}
        disabled={empty}
        onPress={onErase}
      />
      <Button kind="text" label={wordText.clear} disabled={empty} onPress={onClear} />
    </View>
  );
}

/** A named word, set letter by letter so that no new formula is typeset as it changes. */
export function WordRow({ name, word }: { name: Copy; word: Word }): ReactNode {
  return (
    <NamedRow
      name={name}
      accessible
      role="math"
      aria-label={spokenText.list(plain(name), wordText.spoken(word))}
      testID="word"
    >
      <Row style={styles.word}>
        {lettersOf(word).map((letter, i) => (
          <Txt key={i} variant="prose">
            {letterName[letter]}
          </Txt>
        ))}
        {word === '' && <Txt variant="prose">{figureText.identity}</Txt>}
      </Row>
    </NamedRow>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -2.5,
  },
  key: { flexBasis: 0 },
  quarter: { flexBasis: '24%' },
  word: { columnGap: 1, flexShrink: 1 },
});
