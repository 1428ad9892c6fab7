import {
  BlendMode,
  createPicture,
  PaintStyle,
  Skia,
  StrokeJoin,
  VertexMode,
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
const dashes = Skia.PathEffect.MakeDash(DASH, 0);

/** A fill or, given a width, a stroke. */
const paintIn = memoise(
  100,
  (color: string, opacity: number, width?: number, dashed?: boolean, bevel?: boolean) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    if (width === undefined) return paint;
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeJoin(bevel ? StrokeJoin.Bevel : StrokeJoin.Round);
    if (dashed) paint.setPathEffect(dashes);
    return paint;
  },
  (...settings) => settings.join(),
  (paint) => paint.dispose(),
);

/** Above this many corners, round joins cost far more than they show. */
const FEW_CORNERS = 100;

/**
 * One call a point is the quickest way into Skia: 20,000 points take half the time of an SVG string
 * or a list of commands, and a fifth of `addPoly`. The methods are bound once because on a phone
 * every lookup on the builder crosses into C++. Dots and rectangles bypass the path: the GPU
 * batches them, whereas a path of thousands takes quadratic time to build and is filled by the CPU.
 */
function paintShapes(canvas: SkCanvas, shapes: readonly Shape[], colors: Palette): void {
  const paintOf = ({ color, opacity, stroke }: Shape, bevel: boolean): SkPaint =>
    paintIn(colors[color], opacity, stroke?.width, stroke?.dashed, bevel);
  const drawCircle = canvas.drawCircle.bind(canvas);
  const drawRect = canvas.drawRect.bind(canvas);
  const place = rect.setXYWH.bind(rect);
  let paint: SkPaint;
  const pen: Pen = {
    moveTo: builder.moveTo.bind(builder),
    lineTo: builder.lineTo.bind(builder),
    addCircle: (x, y, radius) => drawCircle(x, y, radius, paint),
    addRect(x, y, width, height) {
      place(x, y, width, height);
      drawRect(rect, paint);
    },
    addColumns(corners) {
      const mesh = Skia.MakeVertices(VertexMode.TriangleStrip, corners);
      canvas.drawVertices(mesh, BlendMode.Src, paint);
      mesh.dispose();
    },
  };
  for (const shape of shapes) {
    paint = paintOf(shape, false);
    shape.trace(pen);
    const corners = builder.countPoints();
    if (corners === 0) continue;
    const path = builder.detach();
    canvas.drawPath(path, corners > FEW_CORNERS ? paintOf(shape, true) : paint);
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
    canvas.drawRRect({ rect: box, rx: 3, ry: 3 }, paintIn(colors.surface, 0.75));
  }
  for (const caption of captions) {
    writeCaption(canvas, typefaces, caption, (name = caption.color) =>
      paintIn(textColor(colors, name as ColorName), 1),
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
