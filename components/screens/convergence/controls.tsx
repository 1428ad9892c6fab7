import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParamSlider } from '@/components/module/param-controls';
import type { ModuleState } from '@/components/module/use-module';
import { Row } from '@/components/ui/blocks';
import { Disclosure } from '@/components/ui/disclosure';
import { ExpressionField } from '@/components/ui/expression-field';
import { NumberControl } from '@/components/ui/number-control';
import { Segmented } from '@/components/ui/segmented';
import { convergenceText } from '@/lib/content/convergence/screen';
import { sequenceText } from '@/lib/content/convergence/sequences';
import { constant } from '@/lib/expr/constant';
import { parse } from '@/lib/expr/parse';
import { SEQUENCE_IDS } from '@/lib/modules/convergence/ids';
import { probeTrack, type convergenceParams } from '@/lib/modules/convergence/params';
import { TERM_VARIABLES } from '@/lib/modules/convergence/typed';

const OPTIONS = SEQUENCE_IDS.map((id) => ({
  value: id,
  label: sequenceText[id].name,
  testID: `sequence-${id}`,
}));

const labels = convergenceText.controls;

export function Controls({
  module,
}: {
  module: ModuleState<typeof convergenceParams.fields>;
}): ReactNode {
  const { sequence, x, expr, limit } = module.params;
  const { set, type } = module.controls;
  const commitProbe = (text: string): string | null => type('x', text);
  return (
    <>
      <Segmented
        label={convergenceText.picker}
        options={OPTIONS}
        value={sequence}
        onChange={(id) => set({ sequence: id })}
      />
      {sequence === 'typed' && (
        <>
          <ExpressionField
            label={labels.expr}
            value={expr}
            variables={TERM_VARIABLES}
            onChange={(text) => set({ expr: text })}
          />
          <Disclosure
            title={convergenceText.limitIs(limit, parse(limit).ok)}
            initiallyOpen={!parse(limit).ok}
            testID="limit"
          >
            <ExpressionField
              label={labels.limit}
              value={limit}
              testID="limit"
              onChange={(text) => set({ limit: text })}
            />
          </Disclosure>
        </>
      )}
      <View>
        {sequence === 'custom' && (
          <Row top style={styles.pair}>
            <ParamSlider module={module} name="alpha" label={labels.alpha} layout="half" />
            <ParamSlider module={module} name="beta" label={labels.beta} layout="half" />
          </Row>
        )}
        <Row top style={styles.pair}>
          <ParamSlider module={module} name="n" label={labels.n} layout="half" />
          <ParamSlider module={module} name="p" label={labels.p} layout="half" />
        </Row>
        <Row top style={styles.pair}>
          <ParamSlider module={module} name="eps" label={labels.eps} layout="half" />
          <NumberControl
            name="x"
            label={labels.x}
            layout="half"
            track={probeTrack(sequence)}
            value={constant(x).approx}
            exact={{ text: x, commit: commitProbe }}
            onChange={(value) => set({ x: String(value) })}
          />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: 16 },
});
