import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { DarbouxResults } from '@/components/darboux/results';
import { useDarboux } from '@/components/darboux/use-darboux';
import { DarbouxVerdict } from '@/components/darboux/verdict';
import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { FieldRow, ParamField, ParamSlider } from '@/components/module/param-controls';
import { useModule } from '@/components/module/use-module';
import { useTask } from '@/components/module/use-task';
import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { Button } from '@/components/ui/button';
import { ExpressionField } from '@/components/ui/expression-field';
import { Segmented } from '@/components/ui/segmented';
import { integralLessons } from '@/lib/content/integral/lesson';
import { integralText as text } from '@/lib/content/integral/text';
import { unposedFigure } from '@/lib/darboux/figure';
import { problemOf } from '@/lib/darboux/problem';
import { integralParams, MAX_CELLS } from '@/lib/modules/integral/params';
import { slicingOf } from '@/lib/modules/integral/slices';
import { sliceAt, slicesFigure } from '@/lib/modules/integral/slices-figure';
import { trendFigure, trendOf } from '@/lib/modules/integral/trend';

import { SlicePanel } from './slice-panel';

export function IntegralScreen(): ReactNode {
  const module = useModule('integral', integralParams);
  const { fn, expr, a, b, n, cut, slices, slice } = module.params;
  const { set } = module.controls;
  const darboux = useDarboux(problemOf(fn, expr, a, b), n);
  const posed = darboux.problem.fn && darboux.problem;
  const sliced = cut === 'y' ? posed : null;
  const slicing = useTask(
    useCallback(() => sliced && slicingOf(sliced, slices), [sliced, slices]),
  ).value;
  const trend = useTask(useCallback(() => posed && trendOf(posed), [posed])).value;
  const integral = darboux.judgement?.lebesgue ?? null;
  const verdict = <DarbouxVerdict darboux={darboux} onNarrow={set} />;

  return (
    <ModuleLayout
      module={module}
      subtitle={text.names[fn]}
      caption={{ formula: text.formula(fn, posed), parameters: text.caption(module.params) }}
      figure={
        <Plot
          main
          figure={sliced ? slicesFigure(sliced, slicing, slice) : darboux.figure}
          onTap={slicing ? ({ y }) => set({ slice: sliceAt(slicing, y) }) : darboux.onTap}
        />
      }
      secondFigure={{
        title: text.trend,
        note: text.trendNote,
        plot: (
          <Plot
            testID="trend"
            figure={posed ? trendFigure(trend ?? [], darboux.sums, integral) : unposedFigure}
            actions={
              <Button
                kind="text"
                label={text.double}
                testID="double-n"
                disabled={!posed || 2 * n > MAX_CELLS}
                onPress={() => set({ n: 2 * n, cut: 'x' })}
              />
            }
          />
        ),
      }}
      reading={<LessonView lesson={integralLessons[fn]} onTry={set} />}
    >
      {fn !== 'expr' && verdict}
      <Segmented
        label={text.picker}
        options={text.functions}
        value={fn}
        onChange={(value) => set({ fn: value })}
      />
      {fn === 'expr' && (
        <>
          <ExpressionField
            label={text.f}
            value={expr}
            onChange={(value) => set({ expr: value })}
            examples={text.examples}
          />
          {/* Its height changes with each key, which above the keys would move them. */}
          {verdict}
        </>
      )}
      <Segmented
        label={text.cut}
        options={text.cuts}
        value={cut}
        onChange={(value) => set({ cut: value })}
      />
      <View>
        {cut === 'x' ? (
          <ParamSlider module={module} name="n" label={text.n} />
        ) : (
          <>
            <ParamSlider module={module} name="slices" label={text.slices} />
            <ParamSlider module={module} name="slice" label={text.slice} max={slices} />
          </>
        )}
        <FieldRow>
          <ParamField module={module} name="a" label={text.a} />
          <ParamField module={module} name="b" label={text.b} />
        </FieldRow>
      </View>
      {sliced ? (
        <SlicePanel darboux={darboux} slicing={slicing} chosen={slice} />
      ) : (
        <DarbouxResults darboux={darboux} />
      )}
      {fn !== 'expr' && (
        <Txt variant="small" color="ink2">
          {text.definitions[fn]}
        </Txt>
      )}
    </ModuleLayout>
  );
}
