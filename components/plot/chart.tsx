import { Skia, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/theme/theme';
import { textColor } from '@/components/theme/tokens';
import type { Size } from '@/lib/plot/frame';
import type { PlotLayout } from '@/lib/plot/layout';

import { Easel } from './easel';
import { paintDrawing, type Materials } from './paint';
import { fitCanvas } from './surface';
import type { Typefaces } from './typefaces';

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
  return <Easel {...size} pixelRatio={pixelRatio} picture={picture} />;
}
