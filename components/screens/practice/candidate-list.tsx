import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useStacked } from '@/components/theme/viewport';
import { Card, Divided } from '@/components/ui/blocks';
import { Landing } from '@/components/ui/landing';
import { ListRow } from '@/components/ui/list-row';
import { candidates, type CandidateId } from '@/lib/content/practice/candidates';
import { practiceText as text } from '@/lib/content/practice/text';
import { plain } from '@/lib/text/plain';

interface Props {
  /** Whether the learner judged the statement false. */
  rightly: boolean;
  options: readonly CandidateId[];
  onPick(id: CandidateId): void;
}

/** Asks which of four objects refutes a false statement. */
export function CandidateList({ rightly, options, onPick }: Props): ReactNode {
  const stacked = useStacked();
  return (
    <>
      <Landing>
        <Txt variant="small" strong color={rightly ? 'holds' : 'fails'}>
          {text.judged(rightly)}
        </Txt>
        <Txt variant="heading" heading byClause>
          {text.pick}
        </Txt>
      </Landing>
      <Card flush>
        <Divided>
          {options.map((id, i) => (
            <ListRow
              key={id}
              testID="candidate"
              aria-label={plain(candidates[id])}
              onPress={() => onPick(id)}
              style={stacked ? styles.stacked : styles.option}
            >
              <View>
                <Txt variant="control" color="accent">
                  {'ABCD'[i]}
                </Txt>
              </View>
              <Txt variant="prose">{candidates[id]}</Txt>
            </ListRow>
          ))}
        </Divided>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: 14, paddingHorizontal: 16, paddingVertical: 12 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', padding: 12 },
});
