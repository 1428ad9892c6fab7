import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius, typeScale } from '@/components/theme/tokens';
import { useStacked } from '@/components/theme/viewport';
import { describeAdjustment, describeRefusal } from '@/lib/content/params';
import { shellText } from '@/lib/content/shell';
import { real } from '@/lib/params/fields';
import { placesOf, stepBy, type Track } from '@/lib/params/track';
import { plain } from '@/lib/text/plain';
import type { Copy } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import { IconButton } from './button';
import { Slider } from './slider';
import { FieldError, Input } from './text-field';
import { toast } from './toast';
import { useDraft } from './use-draft';

export interface NumberControlProps {
  label: Copy;
  track: Track;
  value: number;
  onChange(value: number): void;
  /** `full` has a slider, − and +. Two `half` ones, without − and +, share a `Row`. */
  layout?: 'full' | 'half' | 'stepper';
  /** Gives the test ids `slider-NAME` and `value-NAME`. */
  name?: string;
  /** For a point that is typed exactly and never snaps. `commit` returns why a text is refused. */
  exact?: { text: string; commit(text: string): string | null };
}

/** The least width that − and + add to a stepper. */
const STEPS = 64;

/** A number on a track, which can be dragged, stepped or typed. Typed values are clamped. */
export const NumberControl = memo(function NumberControl({
  label,
  track,
  value,
  onChange,
  layout = 'full',
  name,
  exact,
}: NumberControlProps): ReactNode {
  const { colors, textScale } = useTheme();
  const crowded = useStacked();
  const stacked = crowded && layout === 'full';
  const spoken = plain(label);
  const places = placesOf(track);
  const shown = exact?.text ?? value.toFixed(places).replace('-', '−');
  const { input, error } = useDraft(shown, (text) => {
    if (exact) return exact.commit(text);
    const reading = real({ ...track, initial: value }).read(text);
    if (!reading.ok) return describeRefusal(reading.refusal);
    if (reading.adjusted) toast(describeAdjustment(reading.adjusted, String(reading.value)));
    onChange(reading.value);
    return null;
  });
  const characters = Math.max(
    4,
    Math.min(shown.length, 12),
    ...[track.min, track.max].map((end) => end.toFixed(places).length),
  );
  const width = (characters * 9 + 8) * textScale;
  const stepButton = (steps: 1 | -1): ReactNode =>
    layout !== 'half' && (
      <IconButton
        icon={steps > 0 ? Plus : Minus}
        size={15}
        color="ink2"
        label={(steps > 0 ? shellText.increase : shellText.decrease)(spoken)}
        disabled={steps > 0 ? value >= track.max : value <= track.min}
        onPress={() => onChange(stepBy(track, value, steps))}
        style={styles.step}
      />
    );
  const slider = layout !== 'stepper' && (
    <Slider
      label={spoken}
      track={track}
      value={value}
      onChange={onChange}
      testID={name && `slider-${name}`}
    />
  );
  return (
    <View
      style={[
        styles.whole,
        layout === 'half' && { flexGrow: 1, flexBasis: 96 * textScale + width },
      ]}
    >
      <View style={[styles.row, stacked && styles.spread]}>
        <Txt color="ink2" style={layout === 'full' && { minWidth: 62 * textScale }}>
          {label}
        </Txt>
        {!stacked && slider}
        <View style={styles.stepper}>
          <View
            style={[
              styles.well,
              { backgroundColor: colors.sunken },
              error !== null && { borderWidth: 2, borderColor: colors.fails },
            ]}
          />
          {stepButton(-1)}
          <Input
            {...input}
            variant="control"
            label={shellText.typeValue(spoken)}
            testID={name && `value-${name}`}
            style={[
              styles.value,
              { width, height: 26 * textScale },
              error !== null && styles.refused,
            ]}
          />
          {stepButton(1)}
        </View>
      </View>
      {stacked && slider}
      {error && (
        // Were it wider than its stepper, it would push the next control off the line.
        <View
          style={
            layout === 'stepper' &&
            !crowded && {
              maxWidth: typeScale.label.size * textScale * widthOf(label) + width + STEPS,
            }
          }
        >
          <FieldError>{error}</FieldError>
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  whole: { maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  spread: { justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  well: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: radius.field },
  step: { marginHorizontal: -6 },
  value: { textAlign: 'center', borderRadius: radius.field, outlineOffset: -4 },
  // The well's border takes the place of the focus ring, as in a text field.
  refused: { outlineStyle: 'solid', outlineWidth: 0 },
});
