import { Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { memo, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { CartesianChart } from 'victory-native';

import { useTheme } from '@/components/theme/theme';
import { textColor } from '@/components/theme/tokens';
import type { Size } from '@/lib/plot/frame';
import type { PlotLayout } from '@/lib/plot/layout';

import { paintDrawing, type Materials } from './paint';
import { fitCanvas } from './surface';
import type { Typefaces } from './typefaces';

// Victory is given the unit square, since it would round any other range of heights.
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const Y_KEYS: 'y'[] = ['y'];
// The grid is part of the picture: on the web each of Victory's own lines leaks paints every frame.
const NO_AXIS = [{ tickCount: 0, lineWidth: 0 }];

/** Pictures are reference-counted, and freed once the canvas and React have both let go of them. */
function record(layout: PlotLayout, scale: number, materials: Materials): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.scale(scale, scale);
  paintDrawing(canvas, layout, materials);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

interface Props {
  layout: PlotLayout;
  size: Size;
  typefaces: Typefaces;
}

/** A laid-out plot, as one picture on Victory's canvas. */
export function Chart({ layout, size, typefaces }: Props): ReactElement {
  const { colors } = useTheme();
  const pixelRatio = 1 / layout.frame.pixel;
  const picture = record(layout, fitCanvas(size, pixelRatio).scale, {
    typefaces,
    shapeColor: (name) => colors[name],
    textColor: (name) => textColor(colors, name),
  });
  const shown = useSharedValue(picture);
  useLayoutEffect(() => shown.set(picture), [shown, picture]);
  return <Easel {...size} pixelRatio={pixelRatio} picture={shown} />;
}

interface EaselProps extends Size {
  pixelRatio: number;
  picture: SharedValue<SkPicture>;
}

/** Skia follows the shared value by itself, so a new picture renders nothing in React. */
const Easel = memo(function Easel({ pixelRatio, picture, ...points }: EaselProps): ReactElement {
  const { size, style } = fitCanvas(points, pixelRatio);
  return (
    <View style={[size, style]}>
      <CartesianChart data={CORNERS} xKey="x" yKeys={Y_KEYS} yAxis={NO_AXIS} explicitSize={size}>
        {() => <Picture picture={picture} />}
      </CartesianChart>
    </View>
  );
});
