import { Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { CartesianChart } from 'victory-native';

import { useTheme } from '@/components/theme/theme';
import { textColor } from '@/components/theme/tokens';
import { scalesOf, type Size } from '@/lib/plot/frame';
import { GRID_WIDTH, snapLine, type PlotLayout } from '@/lib/plot/layout';

import { paintDrawing, type Materials } from './paint';
import type { Typefaces } from './typefaces';

// Victory is given the unit square, since it would round any other range of heights.
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const Y_KEYS: 'y'[] = ['y'];
const nothing = (): null => null;

/** Pictures are reference-counted, and freed once the canvas and React have both let go of them. */
function record(layout: PlotLayout, materials: Materials): SkPicture {
  const recorder = Skia.PictureRecorder();
  paintDrawing(recorder.beginRecording(), layout, materials);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

interface Props {
  layout: PlotLayout;
  size: Size;
  typefaces: Typefaces;
}

/** Victory's canvas and grid, under one picture that reaches outside the grid for ticks and dots. */
export function Chart({ layout, size, typefaces }: Props): ReactElement {
  const { colors } = useTheme();
  const { frame, grid } = layout;
  const { left, top, right, bottom } = frame;
  const { toY } = scalesOf(frame);
  const tickValues = grid.map((at) => (bottom - snapLine(toY(at), frame)) / (bottom - top));
  const picture = record(layout, {
    typefaces,
    shapeColor: (name) => colors[name],
    textColor: (name) => textColor(colors, name),
  });
  return (
    <CartesianChart
      data={CORNERS}
      xKey="x"
      yKeys={Y_KEYS}
      explicitSize={size}
      padding={{ left, top, right: size.width - right, bottom: size.height - bottom }}
      domain={{ x: [0, 1], y: [0, 1] }}
      yAxis={[
        { tickValues, tickCount: grid.length, lineColor: colors.line, lineWidth: GRID_WIDTH },
      ]}
      renderOutside={() => <Picture picture={picture} />}
    >
      {nothing}
    </CartesianChart>
  );
}
