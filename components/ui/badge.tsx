import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { certaintyText, estimateMethods, methodLead, spokenText } from '@/lib/content/certainty';
import { certaintyOf, type Certainty, type Quantity } from '@/lib/math/quantity';
import type { Copy } from '@/lib/text/rich';

import { Sheet } from './sheet';
import { Touchable } from './touchable';

/** The look of a badge, for places that are already tappable or that explain it. */
export function BadgeMark({ certainty }: { certainty: Certainty }): ReactNode {
  const { colors } = useTheme();
  const look = {
    exact: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
    bounds: { borderColor: colors.accent },
    estimate: { borderColor: colors.notice, borderStyle: 'dashed' as const },
  };
  return (
    <View style={[styles.mark, look[certainty]]}>
      <PlainText
        variant="badge"
        strong={certainty === 'exact'}
        color={certainty === 'estimate' ? 'notice' : 'accent'}
      >
        {certaintyText[certainty].name}
      </PlainText>
    </View>
  );
}

/** Tapping it says what the badge means and, given a `method`, how this result was found. */
export function Badge({ certainty, method }: { certainty: Certainty; method?: Copy }): ReactNode {
  const [open, setOpen] = useState(false);
  const { name, meaning } = certaintyText[certainty];
  return (
    <>
      <Touchable
        aria-label={spokenText.explainBadge(name)}
        onPress={() => setOpen(true)}
        style={styles.touch}
      >
        <BadgeMark certainty={certainty} />
      </Touchable>
      <Sheet visible={open} title={name} onClose={() => setOpen(false)}>
        <Txt variant="prose">{meaning}</Txt>
        {method ? (
          <Txt variant="prose" lead={{ text: methodLead, color: 'accent' }}>
            {method}
          </Txt>
        ) : null}
      </Sheet>
    </>
  );
}

/** The badge of the least certain of some results. */
export function QuantityBadge({
  of,
  method,
}: {
  of: readonly Quantity[];
  method?: Copy;
}): ReactNode {
  const guess = of.find((quantity) => quantity.kind === 'estimate');
  if (guess) return <Badge certainty="estimate" method={method ?? estimateMethods[guess.method]} />;
  const certainties = of.map(certaintyOf);
  const weakest = (['bounds', 'exact'] as const).find((certainty) =>
    certainties.includes(certainty),
  );
  return weakest && <Badge certainty={weakest} method={method} />;
}

const styles = StyleSheet.create({
  touch: { paddingVertical: 13, marginVertical: -13, paddingHorizontal: 6, marginHorizontal: -6 },
  mark: { paddingHorizontal: 4, borderWidth: 1, borderRadius: radius.badge },
});
