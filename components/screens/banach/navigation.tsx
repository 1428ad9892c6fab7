import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardOpen } from '@/components/module/use-keyboard-open';
import { useFigureRoom } from '@/components/module/figure-panes';
import { useTheme } from '@/components/theme/theme';
import { useViewport } from '@/components/theme/viewport';
import { Button, IconButton } from '@/components/ui/button';
import { ProgressSegments } from '@/components/ui/progress-segments';
import { Sheet } from '@/components/ui/sheet';
import { banachText as text } from '@/lib/content/banach/screen';
import { integers } from '@/lib/math/numbers';
import { BANACH_STEPS } from '@/lib/records/banach-progress';

import { StepList } from './step-list';

const ALL_STEPS = integers(0, BANACH_STEPS - 1);

export function StepProgress({ step }: { step: number }): ReactNode {
  const { colors } = useTheme();
  const { gutter, split } = useViewport();
  const { pinnable } = useFigureRoom();
  return (
    <ProgressSegments
      fills={ALL_STEPS.map((each) => (each <= step ? colors.accent : colors.line))}
      accessible
      role="progressbar"
      aria-label={text.progress}
      aria-valuemin={1}
      aria-valuemax={BANACH_STEPS}
      aria-valuenow={step + 1}
      aria-valuetext={text.named(step)}
      style={[
        { backgroundColor: colors.surface, borderColor: colors.line, paddingHorizontal: gutter },
        (split || !pinnable) && styles.ruled,
      ]}
    />
  );
}

interface Props {
  step: number;
  onChange(step: number): void;
}

/** Previous, Next and the contents. They give their room to the keyboard while it is open. */
export function StepButtons({ step, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const { gutter } = useViewport();
  const { bottom } = useSafeAreaInsets();
  const [listing, setListing] = useState(false);
  const last = step === BANACH_STEPS - 1;
  if (useKeyboardOpen()) return null;
  return (
    <View
      style={[
        styles.bar,
        { borderColor: colors.line, paddingHorizontal: gutter, paddingBottom: Math.max(bottom, 8) },
      ]}
    >
      <View style={styles.buttons}>
        <IconButton
          icon={List}
          label={text.contents}
          color="ink2"
          testID="contents"
          onPress={() => setListing(true)}
          style={styles.contents}
        />
        <Button
          kind="outline"
          label={text.previous}
          disabled={step === 0}
          testID="previous"
          onPress={() => onChange(step - 1)}
          style={styles.previous}
        />
        <Button
          kind="primary"
          label={last ? text.finish : text.next}
          testID={last ? 'finish' : 'next'}
          onPress={() => (last ? router.dismissTo('/') : onChange(step + 1))}
          style={styles.next}
        />
      </View>
      <Sheet visible={listing} title={text.contents} onClose={() => setListing(false)}>
        <StepList
          label={text.contents}
          offered={ALL_STEPS}
          value={step}
          onChange={(chosen) => {
            setListing(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingTop: 6, paddingBottom: 6, borderBottomWidth: 1 },
  bar: { alignItems: 'center', paddingTop: 8, borderTopWidth: 1 },
  buttons: { flexDirection: 'row', gap: 8, width: '100%', maxWidth: 520 },
  contents: { marginLeft: -8, marginRight: -4 },
  previous: { flexShrink: 1 },
  next: { flexGrow: 1, flexShrink: 1 },
});
