import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { spokenText } from '@/lib/content/certainty';
import type { Verdict } from '@/lib/content/lesson';
import type { Certainty } from '@/lib/math/quantity';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';

import { Badge } from './badge';

export const VERDICT_INKS = {
  holds: 'holds',
  fails: 'fails',
  finding: 'accent',
  undecided: 'notice',
} as const;

const STROKES = {
  holds: 'M7 12.4l3.4 3.4L17 8.8',
  fails: 'M8 8l8 8M16 8l-8 8',
  undecided: 'M9.2 9.4a2.9 2.9 0 1 1 4.3 2.6c-.9.5-1.5 1-1.5 1.8M12 17.4v.1',
  finding: 'M12 5v.1M4 18v.1M20 18v.1',
};

/** A round tick, a square cross, a question mark or ∴: the shape tells them apart without colour. */
export function VerdictMark({
  tone,
  size = 26,
}: {
  tone: Verdict['tone'];
  size?: number;
}): ReactNode {
  const { colors, iconScale } = useTheme();
  const ink = colors[VERDICT_INKS[tone]];
  const bare = tone === 'finding';
  return (
    <View aria-hidden>
      <Svg width={size * iconScale} height={size * iconScale} viewBox="0 0 24 24">
        {tone === 'fails' ? (
          <Rect x={1} y={1} width={22} height={22} rx={6} fill={ink} />
        ) : (
          !bare && <Circle cx={12} cy={12} r={12} fill={ink} />
        )}
        <Path
          d={STROKES[tone]}
          fill="none"
          stroke={bare ? ink : colors.onAccent}
          strokeWidth={bare ? 4.6 : 2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface Props extends Verdict {
  certainty?: Certainty;
  method?: Copy;
  testID?: string;
}

export function VerdictBanner({
  tone,
  title,
  reason,
  certainty,
  method,
  testID = 'verdict',
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const ink = VERDICT_INKS[tone];
  const stacked = useStacked();
  return (
    <View
      style={[styles.banner, !stacked && styles.beside, { backgroundColor: colors[`${ink}Soft`] }]}
    >
      {!stacked && <VerdictMark tone={tone} />}
      <View
        accessible
        role="group"
        aria-label={spokenText.list(plain(title), plain(reason))}
        testID={testID}
        style={!stacked && styles.fill}
      >
        <View style={[styles.beside, certainty && !stacked && { marginRight: 36 * textScale }]}>
          {stacked && <VerdictMark tone={tone} size={22} />}
          <Txt byClause variant="heading" color={ink} style={styles.fill}>
            {title}
          </Txt>
        </View>
        <Txt variant="small" color="ink2">
          {reason}
        </Txt>
      </View>
      {certainty && (
        <View style={stacked ? styles.below : styles.corner}>
          <Badge certainty={certainty} method={method} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: radius.card },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: 13, right: 12 },
  below: { alignSelf: 'flex-end', marginVertical: 3 },
});
