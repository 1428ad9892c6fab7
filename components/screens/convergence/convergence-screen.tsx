import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonView } from '@/components/module/lesson';
import { ModuleLayout } from '@/components/module/module-layout';
import { PlayButton } from '@/components/module/play-button';
import { useModule } from '@/components/module/use-module';
import { Plot, type PlotProps } from '@/components/plot/plot';
import { Txt } from '@/components/text/txt';
import { Notice } from '@/components/ui/blocks';
import { VerdictBanner } from '@/components/ui/verdict';
import { lessons } from '@/lib/content/convergence/lesson';
import { captionOf, convergenceText as text } from '@/lib/content/convergence/screen';
import { sequenceText, typedAccount } from '@/lib/content/convergence/sequences';
import { unposedFigure } from '@/lib/darboux/figure';
import { convergenceParams, LAST_TERM } from '@/lib/modules/convergence/params';
import { typedSequence } from '@/lib/modules/convergence/typed';
import { snapProbe } from '@/lib/plot/snap';

import { Controls } from './controls';
import { ImplicationMap } from './implication-map';
import { Matrix } from './matrix';
import { ThresholdResults } from './threshold-results';
import { TrendPlot } from './trend-plot';
import { useAnalysis } from './use-analysis';

/** Early terms differ most, so they stay longest. */
const dwellMs = (n: number): number => 700 / Math.sqrt(n);

export function ConvergenceScreen(): ReactNode {
  const module = useModule('convergence', convergenceParams);
  const { params } = module;
  const { set } = module.controls;
  const { sequence, n, p, eps } = params;
  const typed = sequence === 'typed' ? typedSequence(params.expr, params.limit) : null;
  const analysis = useAnalysis(params, typed && typed(n));
  const thresholds = analysis?.thresholds;
  const { title, reason } = analysis?.account ?? typedAccount;
  const placeProbe: PlotProps['onTap'] = ({ x }, view) => set({ x: snapProbe(x, view.x) });

  return (
    <ModuleLayout
      module={module}
      subtitle={sequenceText[sequence].name}
      caption={captionOf(params)}
      figure={
        <>
          <View style={styles.heading}>
            <Txt style={styles.formula}>{sequenceText[sequence].formula}</Txt>
            <PlayButton
              value={n}
              first={1}
              last={LAST_TERM}
              intervalMs={dwellMs(n)}
              onChange={(next) => set({ n: next })}
            />
          </View>
          <Plot main figure={analysis?.figure ?? unposedFigure} onTap={placeProbe} />
        </>
      }
      secondFigure={
        thresholds
          ? {
              title: text.thresholdTitle,
              plot: <Plot figure={thresholds.figure} testID="threshold-plot" onTap={placeProbe} />,
            }
          : typed && {
              title: text.trendTitle,
              plot: <TrendPlot sequence={typed} n={n} p={p} eps={eps} />,
            }
      }
      reading={
        <>
          {thresholds && <ThresholdResults {...thresholds} />}
          <LessonView key={sequence} lesson={lessons[sequence]} onTry={set} />
          <ImplicationMap finite={params.finite} from={params.from} to={params.to} onChange={set} />
        </>
      }
    >
      <VerdictBanner
        tone={analysis?.holds ? 'finding' : 'undecided'}
        title={title}
        reason={reason}
      />
      <Controls module={module} />
      {analysis?.undefinedPiece && <Notice testID="undefined-piece">{text.undefinedPiece}</Notice>}
      {analysis && (
        <>
          <Matrix analysis={analysis} method={text.methods[typed ? 'typed' : 'builtIn']} />
          <Txt variant="caption" color="ink3">
            {text.matrixNote}
          </Txt>
        </>
      )}
    </ModuleLayout>
  );
}

const styles = StyleSheet.create({
  // The button's touch area reaches past the slim row.
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -4 },
  formula: { flex: 1 },
});
