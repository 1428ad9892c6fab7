import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { TOUCH } from '@/components/theme/tokens';
import { QuantityBadge } from '@/components/ui/badge';
import { Card, Divided, Row } from '@/components/ui/blocks';
import { QuantityText } from '@/components/ui/results';
import { Touchable } from '@/components/ui/touchable';
import { VERDICT_INKS, VerdictMark } from '@/components/ui/verdict';
import { spokenText } from '@/lib/content/certainty';
import { modeText } from '@/lib/content/convergence/modes';
import { convergenceText } from '@/lib/content/convergence/screen';
import type { Quantity } from '@/lib/math/quantity';
import type { Analysis } from '@/lib/modules/convergence/analyse';
import { MODES, type Mode } from '@/lib/modules/convergence/ids';
import type { Copy, Rich } from '@/lib/text/rich';

type Status = keyof typeof convergenceText.status;

const statusOf = (holds: boolean | null): Status =>
  holds === null ? 'undecided' : holds ? 'holds' : 'fails';

const GAUGE_IDS: Record<Mode, string> = {
  pointwise: 'probe-error',
  uniform: 'sup',
  ae: 'divergent-set',
  measure: 'bad-set',
  lp: 'lp-norm',
};

interface RowProps {
  mode: Mode;
  status: Status;
  /** How the probe fares, where the other points may fare differently. */
  atProbe: Status | null;
  quantity: Quantity | null;
  why: Rich;
  method: Copy;
}

function ModeRow({ mode, status, atProbe, quantity, why, method }: RowProps): ReactNode {
  const { colors, textScale } = useTheme();
  const [open, setOpen] = useState(false);
  const toggle = (): void => setOpen(!open);
  const text = modeText[mode];
  const verdict = convergenceText.status[status];
  return (
    <View style={status === 'fails' && { backgroundColor: colors.failsSoft }}>
      <View style={styles.row}>
        <Touchable
          aria-label={spokenText.list(text.spoken, verdict)}
          aria-expanded={open}
          testID={`mode-${mode}`}
          onPress={toggle}
          style={styles.name}
        >
          <VerdictMark tone={status} size={22} />
          <View style={styles.words}>
            <Row>
              <Txt strong>{text.name}</Txt>
              <Txt variant="caption" color={VERDICT_INKS[status]}>
                {verdict}
              </Txt>
            </Row>
            <Txt variant="caption" color="ink3">
              {text.gauge}
            </Txt>
          </View>
        </Touchable>
        <View style={[styles.value, { flexBasis: 100 * textScale }]}>
          {/* A finger can tap here too, while a screen reader hears the number on its own. */}
          <Pressable accessible={false} tabIndex={-1} onPress={toggle} style={styles.number}>
            <QuantityText
              align="right"
              name={text.spokenGauge}
              quantity={quantity}
              testID={GAUGE_IDS[mode]}
            />
            {atProbe && (
              <Txt variant="caption" color={VERDICT_INKS[atProbe]} testID="probe-status">
                {convergenceText.atProbe[atProbe]}
              </Txt>
            )}
          </Pressable>
          {quantity && <QuantityBadge of={[quantity]} method={method} />}
        </View>
      </View>
      {open && (
        <View style={styles.account} testID={`why-${mode}`}>
          <Txt variant="prose" lead={{ text: convergenceText.definition, color: 'accent' }}>
            {text.definition}
          </Txt>
          <Txt variant="prose" lead={{ text: verdict, color: VERDICT_INKS[status] }}>
            {why}
          </Txt>
        </View>
      )}
    </View>
  );
}

/** The five modes, each with its verdict and its live number. A row unfolds its reasons. */
export function Matrix({ analysis, method }: { analysis: Analysis; method: Copy }): ReactNode {
  const { holds, gauges, account, convergesAtProbe } = analysis;
  return (
    <Card flush>
      <Divided>
        {MODES.map((mode) => (
          <ModeRow
            key={mode}
            mode={mode}
            status={statusOf(holds && holds[mode])}
            atProbe={holds && mode === 'pointwise' ? statusOf(convergesAtProbe) : null}
            quantity={gauges[mode]}
            why={account.why[mode]}
            method={method}
          />
        ))}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: 10 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingLeft: 10,
    paddingVertical: 4,
    outlineOffset: -2,
  },
  words: { flexShrink: 1 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    flexGrow: 1,
    paddingLeft: 8,
  },
  number: { flex: 1, minHeight: TOUCH, alignItems: 'flex-end', justifyContent: 'center' },
  account: { gap: 4, paddingHorizontal: 12, paddingBottom: 10 },
});
