import { useMemo, type ReactNode } from 'react';

import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { FieldRow, ParamField, ParamSlider } from '@/components/module/param-controls';
import { useModule } from '@/components/module/use-module';
import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { Card, Row, Section } from '@/components/ui/blocks';
import { ResultGrid, ResultTile } from '@/components/ui/results';
import { Toggle } from '@/components/ui/toggle';
import { VerdictBanner } from '@/components/ui/verdict';
import { addressText, builderText } from '@/lib/content/measure/address';
import { lengthsText } from '@/lib/content/measure/figures';
import { fatLesson, thinLesson } from '@/lib/content/measure/lesson';
import { fatText, measureText as text, thinText } from '@/lib/content/measure/screen';
import { analyse, analyseProbe } from '@/lib/modules/measure/analyse';
import { imageFigure } from '@/lib/modules/measure/image-figure';
import { lengthsFigure } from '@/lib/modules/measure/lengths-figure';
import { tapAt, walkTo } from '@/lib/modules/measure/moves';
import { MAX_LEVEL, measureParams, windowParams } from '@/lib/modules/measure/params';
import { rowsFigure } from '@/lib/modules/measure/rows-figure';

import { AddressPanel } from './address-panel';
import { PointBuilder } from './point-builder';

export function MeasureScreen(): ReactNode {
  const module = useModule('measure', measureParams);
  const { textScale } = useTheme();
  const { level, fat, r, probePoint, image, x0, x1 } = module.params;
  const { set } = module.controls;
  const probe = useMemo(() => analyseProbe(probePoint, image), [probePoint, image]);
  const stage = useMemo(() => analyse({ level, fat, r }), [level, fat, r]);
  const setText = fat ? fatText : thinText;

  return (
    <ModuleLayout
      module={module}
      subtitle={setText.name}
      caption={{ formula: setText.name, parameters: text.caption(module.params, probe.point) }}
      figure={
        <Plot
          main
          figure={rowsFigure(stage.set, level, fat ? undefined : probe)}
          window={[x0, x1]}
          onWindowChange={(window) => set(windowParams(window))}
          onTap={fat ? undefined : ({ x }, view) => set(tapAt(x, view))}
        />
      }
      secondFigure={{
        title: lengthsText.title,
        plot: <Plot figure={lengthsFigure(stage.fatSet, level, MAX_LEVEL)} testID="lengths-plot" />,
      }}
      reading={<LessonView key={setText.name} lesson={fat ? fatLesson : thinLesson} onTry={set} />}
    >
      <VerdictBanner {...setText.verdict} />
      <Row spread top>
        <ParamSlider module={module} name="level" label={text.level} layout="stepper" />
        <Toggle label={fatText.name} value={fat} onChange={(on) => set({ fat: on })} testID="fat" />
      </Row>
      {fat && <ParamSlider module={module} name="r" label={text.r} />}
      <ResultGrid>
        <ResultTile {...text.count} quantity={stage.count} testID="count" />
        <ResultTile
          name={text.length}
          symbol={setText.length}
          quantity={stage.length}
          testID="length"
        />
        {fat && <ResultTile name={text.piece} quantity={stage.piece} testID="piece" />}
        {fat && <ResultTile {...text.limit} quantity={stage.limit} testID="limit" />}
      </ResultGrid>
      {!fat && (
        <>
          <Card>
            <Section title={addressText.title} aside={addressText.hint}>
              <FieldRow>
                <ParamField
                  // While the map runs backwards, the last typed point is not the probe.
                  module={
                    image === null
                      ? module
                      : { ...module, params: { ...module.params, probePoint: '' } }
                  }
                  name="probePoint"
                  label={addressText.pointField}
                  placeholder="p/q"
                />
                <ParamField
                  module={module}
                  name="image"
                  label={addressText.imageField}
                  placeholder="p/q"
                />
              </FieldRow>
              <AddressPanel probe={probe} onMove={set} />
            </Section>
          </Card>
          <Card>
            <Section title={builderText.title}>
              <PointBuilder
                probe={probe}
                onBuild={(choices, repeat) => set(walkTo(choices, repeat))}
              />
            </Section>
          </Card>
          <Card>
            <Section title={addressText.mapTitle} aside={addressText.mapHint}>
              <Plot
                figure={imageFigure(level, probe)}
                height={150 + 40 * textScale}
                testID="image-plot"
              />
              <Txt variant="small" color="ink2">
                {addressText.onto}
              </Txt>
            </Section>
          </Card>
        </>
      )}
    </ModuleLayout>
  );
}
