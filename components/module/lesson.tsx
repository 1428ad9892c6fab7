import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked } from '@/components/theme/viewport';
import { Card, Divided, Section } from '@/components/ui/blocks';
import { Disclosure, Paragraphs } from '@/components/ui/disclosure';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Lesson } from '@/lib/content/lesson';
import { shellText } from '@/lib/content/shell';

import { useScrollToTop } from './scroll-to-top';

interface Props<P> {
  lesson: Lesson<P>;
  onTry(params: Partial<P>): void;
}

export function LessonView<P>({ lesson, onTry }: Props<P>): ReactNode {
  const stacked = useStacked();
  const scrollToTop = useScrollToTop();
  return (
    <>
      <View style={styles.reading}>
        <Txt variant="prose" lead={{ text: shellText.intuition, color: 'fails' }}>
          {lesson.intuition}
        </Txt>
        <Txt variant="prose" lead={{ text: shellText.truth, color: 'accent' }}>
          {lesson.truth}
        </Txt>
      </View>
      <Section title={shellText.tries}>
        <Card flush>
          <Divided>
            {lesson.tries.map(({ title, lookFor, params }, i) => (
              <ListRow
                key={i}
                testID={`try-${i + 1}`}
                onPress={() => {
                  onTry(params);
                  scrollToTop();
                }}
                style={styles.suggestion}
              >
                <View style={styles.words}>
                  <Txt strong color="accent" byClause={stacked}>
                    {title}
                  </Txt>
                  <Txt variant="small" color="ink2">
                    {lookFor}
                  </Txt>
                </View>
                <Icon of={ChevronRight} size={18} color="ink3" />
              </ListRow>
            ))}
          </Divided>
        </Card>
      </Section>
      {lesson.proofs.map(({ title, paragraphs }, i) => (
        <Disclosure key={i} tag={shellText.proof} title={title} testID={`proof-${i + 1}`}>
          <Paragraphs>{paragraphs}</Paragraphs>
        </Disclosure>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reading: { gap: 4, marginVertical: 4 },
  suggestion: {
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
