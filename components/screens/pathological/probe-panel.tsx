import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldRow, ParamField, ParamSlider } from '@/components/module/param-controls';
import type { ModuleState } from '@/components/module/use-module';
import { Notice, Section } from '@/components/ui/blocks';
import { Button } from '@/components/ui/button';
import { ResultRow } from '@/components/ui/results';
import { Segmented } from '@/components/ui/segmented';
import { probeText as text } from '@/lib/content/pathological/screen';
import type { Analysis, Probe } from '@/lib/modules/pathological/analyse';
import { pathologicalParams, TABLES } from '@/lib/modules/pathological/params';

import { QuotientTable } from './quotient-table';

interface Props {
  module: ModuleState<typeof pathologicalParams.fields>;
  analysis: Analysis;
}

const OPTIONS = TABLES.map((value) => ({
  value,
  label: text.tables[value],
  testID: `table-${value}`,
}));

const CLASSIC = { a: pathologicalParams.defaults.a, b: pathologicalParams.defaults.b };

/** The probe's place, its table of quotients, and the values and derivatives there. */
export function ProbePanel({ module, analysis: { probe, table, window } }: Props): ReactNode {
  const { set } = module.controls;
  return (
    <Section title={text.title} aside={text.steps[table]}>
      <FieldRow>
        <ParamField
          module={module}
          name="probeX"
          label={text.place}
          placeholder={text.placeholder}
        />
        <ParamSlider
          module={module}
          name="kMax"
          layout="stepper"
          label={table === 'witness' ? text.witnessRows : text.rows}
        />
      </FieldRow>
      <Segmented
        label={text.tableChoice}
        options={OPTIONS}
        value={table}
        onChange={(choice) => set({ table: choice })}
      />
      {!probe ? (
        <Notice tone="accent" testID="no-probe">
          {text.absent}
        </Notice>
      ) : probe.rows.length > 0 ? (
        <QuotientTable probe={probe} table={table} window={window} />
      ) : (
        <Notice
          testID="needs-classic"
          action={<Button kind="text" label={text.toClassic} onPress={() => set(CLASSIC)} />}
        >
          {text.needsClassic}
        </Notice>
      )}
      {probe && <Values {...probe} />}
    </Section>
  );
}

function Values({ partial, limit }: Probe): ReactNode {
  const method = text.valueMethod;
  return (
    <View>
      <ResultRow
        {...text.partialValue}
        quantity={partial.value}
        method={method}
        testID="probe-value"
      />
      <ResultRow {...text.limitValue} quantity={limit.value} method={method} testID="limit-value" />
      <ResultRow
        {...text.partialDerivative}
        quantity={partial.derivative}
        method={method}
        testID="derivative"
      />
      <ResultRow
        {...text.limitDerivative}
        quantity={limit.derivative}
        method={limit.derivative.kind === 'none' ? text.noDerivativeMethod : method}
        testID="limit-derivative"
      />
    </View>
  );
}
