import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useType } from '@/components/text/plain-text';
import { Txt } from '@/components/text/txt';
import { Row } from '@/components/ui/blocks';
import { NumberControl, type NumberControlProps } from '@/components/ui/number-control';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/components/ui/use-draft';
import type { Fields, ValuesOf } from '@/lib/params/define';
import type { Field, NumberField } from '@/lib/params/fields';
import { plain } from '@/lib/text/plain';
import { num, type Copy } from '@/lib/text/rich';
import { widthOf } from '@/lib/text/width';

import type { ModuleState } from './use-module';

interface SliderProps<F extends Fields> extends Pick<NumberControlProps, 'label' | 'layout'> {
  module: ModuleState<F>;
  name: { [K in keyof F]: F[K] extends NumberField ? K : never }[keyof F] & string;
  /** A lower maximum that other parameters impose. */
  max?: number;
}

/** The slider, stepper and typed value of a `real` or `integer` parameter. */
export function ParamSlider<F extends Fields>({
  module: { params, controls },
  name,
  max,
  ...rest
}: SliderProps<F>): ReactNode {
  const field = controls.definition.fields[name] as Field<unknown> as NumberField;
  return (
    <NumberControl
      {...rest}
      name={name}
      track={max === undefined ? field : { ...field, max }}
      value={params[name] as number}
      onChange={(value) => controls.set({ [name]: value } as Partial<ValuesOf<F>>)}
    />
  );
}

/** The part of a field's width that holds no text. */
const PADDING = 34;

interface FieldProps<F extends Fields> {
  module: ModuleState<F>;
  name: keyof F & string;
  label: Copy;
  placeholder?: string;
  /** For values parted by commas, which may take several lines. */
  list?: boolean;
}

/** A typed parameter, such as a point or a list of steps. Put one or more in a `FieldRow`. */
export function ParamField<F extends Fields>({
  module: { params, controls },
  name,
  label,
  placeholder,
  list,
}: FieldProps<F>): ReactNode {
  const written = controls.definition.fields[name].write(params[name]);
  // A line may break after a hyphen, but not after a minus sign.
  const shown = list ? written.replace(/,/g, ', ').replace(/-/g, '−') : written;
  const labelWidth = useType({ variant: 'small' }).size * widthOf(label);
  const valueWidth = useType({ variant: 'control' }).size * Math.max(3, widthOf(num(shown)));
  const { input, error } = useDraft(shown, (text) => controls.type(name, text));
  return (
    <TextField
      {...input}
      hideLabel
      wraps={list}
      variant="control"
      label={plain(label)}
      placeholder={placeholder}
      error={error}
      before={
        <Txt variant="small" color="ink2" style={styles.label}>
          {label}
        </Txt>
      }
      testID={`value-${name}`}
      style={!list && [styles.value, { flexBasis: valueWidth }]}
      // A long value takes a wider share of the row, so that all of it shows.
      containerStyle={[styles.field, { flexBasis: labelWidth + valueWidth + PADDING }]}
    />
  );
}

export function FieldRow({ style, ...rest }: ViewProps): ReactNode {
  return <Row top {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { rowGap: 6, paddingVertical: 3 },
  // Yoga ignores the basis of a lone child that both grows and shrinks, so its row would not wrap.
  field: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 0 },
  value: { textAlign: 'right' },
});
