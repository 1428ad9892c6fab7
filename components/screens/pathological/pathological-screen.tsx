import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { FieldRow, ParamField, ParamSlider } from '@/components/module/param-controls';
import { useModule } from '@/components/module/use-module';
import { Plot } from '@/components/plot/plot';
import { useSettings } from '@/components/providers/settings';
import { Txt } from '@/components/text/txt';
import { Notice, Section } from '@/components/ui/blocks';
import { VerdictBanner } from '@/components/ui/verdict';
import { growthText } from '@/lib/content/pathological/figures';
import { pathologicalLesson } from '@/lib/content/pathological/lesson';
import { pathologicalText as text, verdictOf } from '@/lib/content/pathological/screen';
import { analyse } from '@/lib/modules/pathological/analyse';
import { graphFigure } from '@/lib/modules/pathological/figure';
import { growthFigure } from '@/lib/modules/pathological/growth-figure';
import { pathologicalParams } from '@/lib/modules/pathological/params';
import { endsOf, HOME_WINDOWS } from '@/lib/modules/pathological/window';
import { snapProbe } from '@/lib/plot/snap';

import { ProbePanel } from './probe-panel';
import { ZoomActions } from './zoom-actions';

export function PathologicalScreen(): ReactNode {
  const home = HOME_WINDOWS[useSettings().settings.windowAngle];
  const module = useModule('pathological', pathologicalParams, endsOf(home));
  const { params, controls } = module;
  const { a, b, probeX, table } = params;
  const analysis = analyse(params);
  const growth = growthFigure(analysis);
  const formula = table === 'partial' ? text.partialFormula : text.fullFormula;

  return (
    <ModuleLayout
      module={module}
      subtitle={text.subtitle}
      caption={{ formula, parameters: text.parameters(params) }}
      figure={
        <>
          <Txt align="center">{formula}</Txt>
          <Plot
            main
            figure={graphFigure(analysis, probeX, home)}
            window={analysis.window}
            onWindowChange={(window) => controls.set(endsOf(window))}
            onTap={({ x }, view) => controls.set({ probeX: snapProbe(x, view.x) })}
          />
        </>
      }
      secondFigure={
        growth && { title: growthText.title, plot: <Plot figure={growth} testID="growth-plot" /> }
      }
      reading={
        <>
          <Section title={text.window} aside={text.windowWidth}>
            <FieldRow>
              <ParamField module={module} name="x0" label={text.x0} />
              <ParamField module={module} name="x1" label={text.x1} />
            </FieldRow>
          </Section>
          <LessonView lesson={pathologicalLesson} onTry={controls.set} />
        </>
      }
    >
      <VerdictBanner {...verdictOf({ a, b })} certainty="exact" method={text.verdictMethod} />
      <View>
        <ParamSlider module={module} name="a" label={text.a} />
        <ParamSlider module={module} name="b" label={text.b} />
        <ParamSlider module={module} name="N" label={text.N} />
        <ZoomActions params={params} analysis={analysis} onChange={controls.set} />
      </View>
      {analysis.cappedAt !== null && (
        <Notice testID="cap-notice">{text.capped(analysis.cappedAt, analysis.shown.N)}</Notice>
      )}
      <ProbePanel module={module} analysis={analysis} />
    </ModuleLayout>
  );
}
