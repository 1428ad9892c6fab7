import {
  createPicture,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import { textColor, type ColorName, type Palette } from '@/components/theme/tokens';
import { memoise } from '@/lib/math/memoise';
import type { Drawing } from '@/lib/plot/layout';
import type { Pen } from '@/lib/plot/pen';
import { DASH, type Shape } from '@/lib/plot/shapes';

import { measurer, writeCaption } from './lettering';
import type { Typefaces } from './typefaces';

interface Materials {
  typefaces: Typefaces;
  colors: Palette;
}

// A canvas copies what it is given, so one set of tools serves every drawing. On the web they live
// in WebAssembly's memory, which no garbage collector frees, and are slow to set up.
const builder = Skia.PathBuilder.Make();
const rect = Skia.XYWHRect(0, 0, 0, 0);
const fill = Skia.Paint();
const stroke = memoise(4, (dashed: boolean, join: StrokeJoin) => {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(join);
  if (dashed) paint.setPathEffect(Skia.PathEffect.MakeDash(DASH, 0));
  return paint;
});
const parsed = memoise(64, (color: string) => Skia.Color(color));

function tinted(paint: SkPaint, color: string, opacity = 1): SkPaint {
  paint.setColor(parsed(color));
  paint.setAlphaf(opacity);
  return paint;
}

/** Above this many corners, round joins cost far more than they show. */
const FEW_CORNERS = 100;

/**
 * One call a point is the quickest way into Skia: 20,000 points take half the time of an SVG string
 * or a list of commands, and a fifth of `addPoly`. The methods are bound once because on a phone
 * every lookup on the builder crosses into C++. Dots and rectangles bypass the path: the GPU
 * batches them, whereas a path of thousands takes quadratic time to build and is filled by the CPU.
 */
function paintShapes(canvas: SkCanvas, shapes: readonly Shape[], colors: Palette): void {
  const paintOf = ({ color, opacity, stroke: line }: Shape, join: StrokeJoin): SkPaint => {
    const paint = line ? stroke(line.dashed ?? false, join) : fill;
    if (line) paint.setStrokeWidth(line.width);
    return tinted(paint, colors[color], opacity);
  };
  const drawCircle = canvas.drawCircle.bind(canvas);
  const drawRect = canvas.drawRect.bind(canvas);
  const place = rect.setXYWH.bind(rect);
  let paint = fill;
  const pen: Pen = {
    moveTo: builder.moveTo.bind(builder),
    lineTo: builder.lineTo.bind(builder),
    addCircle: (x, y, radius) => drawCircle(x, y, radius, paint),
    addRect(x, y, width, height) {
      place(x, y, width, height);
      drawRect(rect, paint);
    },
  };
  for (const shape of shapes) {
    paint = paintOf(shape, StrokeJoin.Round);
    shape.trace(pen);
    const corners = builder.countPoints();
    if (corners === 0) continue;
    const path = builder.detach();
    canvas.drawPath(path, corners > FEW_CORNERS ? paintOf(shape, StrokeJoin.Bevel) : paint);
    path.dispose();
  }
}

/** Paints a drawing, for the screen and for exported images alike. */
export function paintDrawing(
  canvas: SkCanvas,
  { shapes, captions }: Drawing,
  { typefaces, colors }: Materials,
): void {
  paintShapes(canvas, shapes, colors);
  for (const { text, style, x, y } of captions.filter(({ halo }) => halo)) {
    const { width, ascent, descent } = measurer(typefaces)(text, style);
    const box = { x: x - 1, y: y - ascent, width: width + 2, height: ascent + descent };
    canvas.drawRRect({ rect: box, rx: 3, ry: 3 }, tinted(fill, colors.surface, 0.75));
  }
  for (const caption of captions) {
    writeCaption(canvas, typefaces, caption, (name = caption.color) =>
      tinted(fill, textColor(colors, name as ColorName)),
    );
  }
}

export const BLANK = createPicture(() => {});

const recorder = Skia.PictureRecorder();

/** Pictures are reference-counted, and freed once the canvas and the script have both let go. */
export function record(drawing: Drawing, scale: number, materials: Materials): SkPicture {
  const canvas = recorder.beginRecording();
  canvas.scale(scale, scale);
  paintDrawing(canvas, drawing, materials);
  return recorder.finishRecordingAsPicture();
}
