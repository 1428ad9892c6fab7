import { Line, Picture, Skia, type SkPaint, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CartesianChart } from 'victory-native';

import { useTheme } from '@/components/theme/theme';
import { textColor } from '@/components/theme/tokens';
import { scalesOf, type Size } from '@/lib/plot/frame';
import { GRID_WIDTH, snapLine, type PlotLayout } from '@/lib/plot/layout';

import { paintDrawing, type Materials } from './paint';
import { fitCanvas } from './surface';
import type { Typefaces } from './typefaces';

// Victory is given the unit square, since it would round any other range of heights.
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const Y_KEYS: 'y'[] = ['y'];
const NO_AXIS = [{ tickCount: 0, lineWidth: 0 }];

const gridPaints = new Map<string, SkPaint>();

/** On the web an element with a `color`, as Victory's own grid has, leaks paints on every frame. */
function gridPaint(color: string, width: number): SkPaint {
  let paint = gridPaints.get(color + width);
  if (!paint) {
    paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width);
    gridPaints.set(color + width, paint);
  }
  return paint;
}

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

/** Victory's canvas and grid, under one picture that reaches outside the grid for ticks and dots. */
export function Chart({ layout, size: points, typefaces }: Props): ReactElement {
  const { colors } = useTheme();
  const { frame, grid } = layout;
  const { size, scale, style } = fitCanvas(points, 1 / frame.pixel);
  const picture = record(layout, scale, {
    typefaces,
    shapeColor: (name) => colors[name],
    textColor: (name) => textColor(colors, name),
  });
  // A point to spare keeps Victory's clip from halving a grid line on the border.
  const top = frame.top - 1;
  const bottom = frame.bottom + 1;
  const { toY } = scalesOf(frame);
  const levels = grid.map((at) => (bottom - snapLine(toY(at), frame)) / (bottom - top));
  const paint = gridPaint(colors.line, GRID_WIDTH * scale);
  return (
    <View style={[size, style]}>
      <CartesianChart
        data={CORNERS}
        xKey="x"
        yKeys={Y_KEYS}
        explicitSize={size}
        padding={{
          left: frame.left * scale,
          top: top * scale,
          right: size.width - frame.right * scale,
          bottom: size.height - bottom * scale,
        }}
        domain={{ x: [0, 1], y: [0, 1] }}
        yAxis={NO_AXIS}
        renderOutside={() => <Picture picture={picture} />}
      >
        {({ yScale, chartBounds: { left, right } }) =>
          levels
            .map((level) => yScale(level))
            .map((y, i) => <Line key={i} p1={{ x: left, y }} p2={{ x: right, y }} paint={paint} />)
        }
      </CartesianChart>
    </View>
  );
}
