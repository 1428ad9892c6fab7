import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { ColorName } from '@/components/theme/tokens';
import type { Drawing } from '@/lib/plot/layout';
import { DASH, type Shape } from '@/lib/plot/shapes';

import { measurer, writeCaption } from './lettering';
import type { Typefaces } from './typefaces';

export interface Materials {
  typefaces: Typefaces;
  shapeColor(name: ColorName): string;
  textColor(name: ColorName): string;
}

/** Above this many corners, round joins cost far more than they show. */
const FEW_CORNERS = 100;

/**
 * One call a point is the quickest way into Skia: 20,000 points take half the time of an SVG string
 * or a list of commands, and a fifth of `addPoly`. The methods are bound once because on a phone
 * every lookup on the builder crosses into C++. Dots and rectangles bypass the path: the GPU
 * batches them, whereas a path of thousands takes quadratic time to build and is filled by the CPU.
 */
function paintShape(canvas: SkCanvas, shape: Shape, paint: SkPaint): void {
  const dashes = shape.stroke?.dashed ? Skia.PathEffect.MakeDash(DASH, 0) : null;
  paint.setStyle(shape.stroke ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(shape.stroke?.width ?? 0);
  paint.setPathEffect(dashes);
  const drawCircle = canvas.drawCircle.bind(canvas);
  const drawRect = canvas.drawRect.bind(canvas);
  const builder = Skia.PathBuilder.Make();
  shape.trace({
    moveTo: builder.moveTo.bind(builder),
    lineTo: builder.lineTo.bind(builder),
    addCircle: (x, y, radius) => drawCircle(x, y, radius, paint),
    addRect: (x, y, width, height) => drawRect({ x, y, width, height }, paint),
    close: builder.close.bind(builder),
  });
  const path = builder.detach();
  paint.setStrokeJoin(path.countPoints() > FEW_CORNERS ? StrokeJoin.Bevel : StrokeJoin.Round);
  canvas.drawPath(path, paint);
  // On the web these live in WebAssembly's memory, which no garbage collector frees.
  for (const used of [builder, path, dashes]) used?.dispose();
}

/** Paints a drawing, for the screen and for exported images alike. */
export function paintDrawing(
  canvas: SkCanvas,
  { shapes, captions }: Drawing,
  { typefaces, shapeColor, textColor }: Materials,
): void {
  const paint = Skia.Paint();
  const tinted = (color: string, opacity = 1): SkPaint => {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    return paint;
  };
  for (const shape of shapes) {
    paintShape(canvas, shape, tinted(shapeColor(shape.color), shape.opacity));
  }
  paint.setStyle(PaintStyle.Fill);
  paint.setPathEffect(null);
  for (const { text, style, x, y } of captions.filter(({ halo }) => halo)) {
    const { width, ascent, descent } = measurer(typefaces)(text, style);
    const rect = { x: x - 1, y: y - ascent, width: width + 2, height: ascent + descent };
    canvas.drawRRect({ rect, rx: 3, ry: 3 }, tinted(shapeColor('surface'), 0.75));
  }
  for (const caption of captions) {
    writeCaption(canvas, typefaces, caption, (name = caption.color) =>
      tinted(textColor(name as ColorName), caption.opacity),
    );
  }
  paint.dispose();
}
