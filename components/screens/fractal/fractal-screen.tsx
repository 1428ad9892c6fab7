import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { ParamSlider } from '@/components/module/param-controls';
import { useModule } from '@/components/module/use-module';
import { Plot } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { Notice, Section } from '@/components/ui/blocks';
import { ResultGrid, ResultRow, ResultTile } from '@/components/ui/results';
import { Segmented } from '@/components/ui/segmented';
import { VerdictBanner } from '@/components/ui/verdict';
import { fitText } from '@/lib/content/fractal/figures';
import { fractalLessons } from '@/lib/content/fractal/lesson';
import { fractalText as text } from '@/lib/content/fractal/screen';
import { shapeText } from '@/lib/content/fractal/shapes';
import { SHAPES } from '@/lib/math/fractals';
import { analyse } from '@/lib/modules/fractal/analyse';
import { fitFigure } from '@/lib/modules/fractal/fit-figure';
import { fractalParams, GRIDS, MAX_LEVEL } from '@/lib/modules/fractal/params';
import { stageFigure } from '@/lib/modules/fractal/stage-figure';

import { BoxTable, FOUR_PLACES } from './box-table';

const SHAPE_OPTIONS = SHAPES.map((value) => ({ value, label: shapeText[value].name }));
const GRID_OPTIONS = GRIDS.map((value) => ({
  value,
  label: text.gridOption(value),
  testID: `grid-${value}`,
}));

export function FractalScreen(): ReactNode {
  const module = useModule('fractal', fractalParams);
  const { shape, level, grid } = module.params;
  const { set } = module.controls;
  const result = analyse(module.params);
  const { rows, chosen, drawnLevel } = result;
  const lowered = drawnLevel < level;
  const { name, verdict, rule, size } = shapeText[shape];

  return (
    <ModuleLayout
      module={module}
      subtitle={name}
      caption={{ formula: name, parameters: text.caption(level, chosen.cover.count) }}
      figure={
        <>
          <Plot main figure={stageFigure(shape, drawnLevel, chosen.cover)} />
          {/* The line is always there, so that the notice does not resize the plot during a drag. */}
          <Txt
            variant="caption"
            color={lowered ? 'notice' : 'ink3'}
            testID={lowered ? 'lowered' : undefined}
            style={styles.note}
          >
            {lowered ? text.lowered(drawnLevel, level) : text.covered(chosen.cover.count)}
          </Txt>
        </>
      }
      secondFigure={{
        title: fitText.title,
        plot: <Plot figure={fitFigure(shape, result)} testID="fit-plot" />,
      }}
      reading={<LessonView lesson={fractalLessons[shape]} onTry={set} />}
    >
      <VerdictBanner {...verdict} />
      <Segmented
        label={text.shape}
        options={SHAPE_OPTIONS}
        value={shape}
        onChange={(value) => set({ shape: value })}
      />
      <View>
        <ParamSlider module={module} name="level" label={text.level} max={MAX_LEVEL[shape]} />
        <ParamSlider module={module} name="kMax" label={text.kMax} />
      </View>
      {shape === 'sierpinski' && (
        <Segmented
          label={text.grid}
          options={GRID_OPTIONS}
          value={grid}
          onChange={(value) => set({ grid: value })}
        />
      )}
      <ResultGrid>
        <ResultTile
          name={text.slope}
          quantity={result.slope}
          format={FOUR_PLACES}
          method={text.slopeMethod}
          testID="slope"
        />
        <ResultTile
          name={text.dimension}
          quantity={result.dimension}
          format={FOUR_PLACES}
          method={text.dimensionMethod}
          testID="dimension"
        />
      </ResultGrid>
      {!result.fit && (
        <Notice testID="too-few-rows">{text.tooFewRows(rows.length, result.levelForFit)}</Notice>
      )}
      <Section title={text.table} aside={text.tableHint}>
        <BoxTable rows={rows} chosen={chosen.k} onChoose={(k) => set({ k })} />
        <Txt variant="caption" color="ink3">
          {rule}
        </Txt>
        {result.cutShort && (
          <Txt variant="caption" color="ink3" testID="cut-short">
            {text.cutShort}
          </Txt>
        )}
        <ResultRow name={size.name} symbol={size.symbol} quantity={result.size} testID="size" />
        <ResultRow
          name={text.distance}
          quantity={result.distance}
          method={text.distanceMethod}
          testID="distance"
        />
      </Section>
    </ModuleLayout>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 0, marginBottom: 6 },
});
