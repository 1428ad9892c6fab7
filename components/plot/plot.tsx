import { useEffectEvent, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { TOUCH } from '@/components/theme/tokens';
import { Button } from '@/components/ui/button';
import { plotText } from '@/lib/content/plot';
import { shellText } from '@/lib/content/shell';
import type { Figure, Range } from '@/lib/plot/figure';
import { describePlot } from '@/lib/plot/summary';

import { controlsOf, type Command, type PlotHandlers } from './controls';
import { Easel } from './easel';
import { Gestures } from './gestures';
import { Legend } from './legend';
import { useRegisterMainFigure } from './main-figure';
import { measureNow, useSurface, useWheelAndKeys } from './surface';
import { useTypefaces } from './typefaces';
import { useDrawing } from './use-drawing';
import { useLatest } from './use-latest';
import { usePlotViewport } from './use-plot-viewport';
import { useSettledSize } from './use-settled-size';
import { ZoomButtons } from './zoom-buttons';

export interface PlotProps extends PlotHandlers {
  figure: Figure;
  /** Includes the legend. Without it the plot fills its parent. */
  height?: number;
  /** The plot glides to each new value. Without it, the plot keeps a window of its own. */
  window?: Range;
  /** Called once a gesture, key or button has finished moving the window. */
  onWindowChange?: (window: Range) => void;
  /** Keeps no room for a legend while the first drawing is awaited. */
  noLegend?: boolean;
  /** More buttons for the legend's row. */
  actions?: ReactNode;
  /** Marks the plot that the screen's export button saves. */
  main?: boolean;
  testID?: string;
}

/** A live figure with its axes, legend and zoom buttons. Its background is clear. */
export function Plot(props: PlotProps): ReactElement {
  const { figure, height, window, onWindowChange, actions, main = false, testID = 'plot' } = props;
  const host = useRef<View>(null);
  const [size, reportSize] = useSettledSize();
  const { typefaces, retry } = useTypefaces();
  const { status, generation } = useSurface(host);
  const pixelRatio = useWindowDimensions().scale;
  const control = usePlotViewport(figure, window, onWindowChange);
  const { resting: viewport, follow } = control;
  const { picture, layout, notes } = useDrawing(figure, follow, { size, pixelRatio, typefaces });
  const hasLegend = notes ? notes.legend.length > 0 : !props.noLegend;

  // The legend comes from the drawing and takes room from it. `onLayout` would tell of that only
  // after a frame had shown the drawing cut off.
  const remeasure = useEffectEvent(() => measureNow(host, reportSize));
  useLayoutEffect(() => {
    if (notes) remeasure();
  }, [notes]);

  const current = controlsOf(figure, layout, control, props);
  const controls = useLatest(current);
  const commands = Object.keys(current.commands) as Command[];
  useWheelAndKeys(host, controls);
  useRegisterMainFigure(main, { figure, viewport });

  return (
    <View style={height === undefined ? styles.fill : { height }}>
      <View
        ref={host}
        testID={testID}
        style={styles.fill}
        collapsable={false}
        accessible
        role="img"
        aria-label={describePlot(figure, viewport)}
        tabIndex={commands.length > 0 ? 0 : undefined}
        accessibilityActions={commands.map((name) => ({ name, label: plotText[name] }))}
        onAccessibilityAction={({ nativeEvent }) =>
          controls().commands[nativeEvent.actionName as Command]?.()
        }
        onLayout={({ nativeEvent }) => reportSize(nativeEvent.layout)}
      >
        <View style={styles.canvas}>
          {status === 'ready' && size && notes && (
            <Easel key={generation} {...size} pixelRatio={pixelRatio} picture={picture} />
          )}
        </View>
        <Gestures
          tap={Boolean(props.onTap)}
          pinch={Boolean(figure.zoom)}
          drag={current.commands.up ? 'free' : figure.zoom ? 'sideways' : 'none'}
          controls={controls}
        />
      </View>
      {status === 'ready' && notes?.astray && (
        <View role="status" style={[styles.message, styles.untouchable]}>
          <Txt variant="small" color="ink3" align="center">
            {plotText.astray}
          </Txt>
        </View>
      )}
      {(status === 'unsupported' || retry) && (
        <View role="alert" style={styles.message}>
          <Txt variant="small" color="notice" align="center">
            {retry ? plotText.noFonts : plotText.noWebGl}
          </Txt>
          {retry && <Button label={shellText.retry} onPress={retry} />}
        </View>
      )}
      {Boolean(hasLegend || figure.zoom || actions) && (
        <View style={styles.footer}>
          <Legend items={notes?.legend ?? []} />
          <View style={styles.buttons}>
            {actions}
            {figure.zoom && (
              <ZoomButtons
                canZoomIn={Boolean(current.commands.zoomIn)}
                canZoomOut={Boolean(current.commands.zoomOut)}
                controls={controls}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const FOOTER = 30;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
  message: {
    position: 'absolute',
    inset: 0,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { flexDirection: 'row', alignItems: 'center', minHeight: FOOTER },
  // The buttons' touch areas reach past the slim row.
  buttons: { flexDirection: 'row', alignItems: 'center', marginVertical: (FOOTER - TOUCH) / 2 },
});
