import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Card } from '@/components/ui/blocks';
import { Button, IconButton } from '@/components/ui/button';
import { NumberControl } from '@/components/ui/number-control';
import { ResultRow } from '@/components/ui/results';
import { integralText as text } from '@/lib/content/integral/text';
import { shellText } from '@/lib/content/shell';

import type { Darboux } from './use-darboux';

/** One cell's ends, supremum and infimum, or else the way to choose a cell. */
export function CellInspector({
  darboux: { sums, chosen, choose },
}: {
  darboux: Darboux;
}): ReactNode {
  if (!sums?.cells) return null;
  if (chosen === null) {
    return (
      <View style={styles.hint}>
        <Txt variant="caption" color="ink3" style={styles.fill}>
          {text.tapHint}
        </Txt>
        <Button
          kind="text"
          label={text.firstCell}
          testID="inspect-cells"
          onPress={() => choose(0)}
        />
      </View>
    );
  }
  const cell = sums.cell(chosen);
  return (
    <Card testID="cell">
      <View style={styles.head}>
        <View style={styles.fill}>
          <NumberControl
            layout="stepper"
            name="cell"
            label={text.cellNumber}
            track={{ min: 1, max: sums.n, step: 1 }}
            value={chosen + 1}
            onChange={(i) => choose(i - 1)}
          />
        </View>
        <IconButton
          icon={X}
          size={18}
          color="ink3"
          label={shellText.close}
          onPress={() => choose(null)}
        />
      </View>
      <Txt variant="small" color="ink2" testID="cell-span">
        {text.cellSpan(cell)}
      </Txt>
      <ResultRow {...text.sup} quantity={cell.sup} testID="cell-sup" />
      <ResultRow {...text.inf} quantity={cell.inf} testID="cell-inf" />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
});
