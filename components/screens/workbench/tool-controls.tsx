import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow, ParamField, ParamSlider } from '@/components/module/param-controls';
import type { ModuleState } from '@/components/module/use-module';
import { ResultRow } from '@/components/ui/results';
import { Segmented } from '@/components/ui/segmented';
import { integralText } from '@/lib/content/integral/text';
import { quotientText, volumeText, workbenchText } from '@/lib/content/workbench/text';
import type { workbenchParams } from '@/lib/modules/workbench/params';
import type { Probe } from '@/lib/modules/workbench/quotients';

interface Props {
  module: ModuleState<typeof workbenchParams.fields>;
  probe: Probe | null;
}

/** The fields of the other tabs are hidden, not removed, so that unfinished text survives in them. */
export function ToolControls({ module, probe }: Props): ReactNode {
  const { tool, method, fx0 } = module.params;
  const { set } = module.controls;
  return (
    <>
      <View style={tool !== 'diffquot' && styles.hidden}>
        <FieldRow>
          <ParamField module={module} name="x0" label={quotientText.x0} />
          <View style={styles.value}>
            {probe && (
              <ResultRow
                {...quotientText.value}
                quantity={probe.value}
                format={{ digits: 6 }}
                testID="probe-value"
              />
            )}
          </View>
        </FieldRow>
        <FieldRow style={probe?.defined !== false && fx0 === null && styles.hidden}>
          <ParamField
            module={module}
            name="fx0"
            label={quotientText.fx0}
            placeholder={quotientText.fx0Placeholder}
          />
        </FieldRow>
        <FieldRow>
          <ParamField module={module} name="hList" list label={quotientText.steps} />
        </FieldRow>
      </View>
      <View style={tool === 'diffquot' && styles.hidden}>
        <FieldRow>
          <ParamField module={module} name="a" label={integralText.a} />
          <ParamField module={module} name="b" label={integralText.b} />
        </FieldRow>
        <ParamSlider module={module} name="n" label={integralText.n} />
        <View style={tool !== 'darboux' && styles.hidden}>
          <ParamSlider module={module} name="m" label={workbenchText.m} />
        </View>
      </View>
      {tool === 'volume' && (
        <Segmented
          label={volumeText.picker}
          options={volumeText.methods}
          value={method}
          onChange={(value) => set({ method: value })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  value: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: 50,
    justifyContent: 'center',
    padding: 4,
  },
});
