import { Skia, type SkCanvas, type SkFont, type SkPaint } from '@shopify/react-native-skia';

import { memoise } from '@/lib/math/memoise';
import type { Caption, Measure, TextExtent, TextStyle } from '@/lib/plot/captions';
import type { Outlines } from '@/lib/text/outlines';
import { toRich, type Copy } from '@/lib/text/rich';
import { typeset } from '@/lib/text/typeset';
import { MATH_SCALE, SCRIPT_SCALE } from '@/lib/text/width';

import type { Typefaces } from './typefaces';

interface Letters {
  text: string;
  font: SkFont;
  fontName: string;
  rise: number;
}

/** Letters in one font, or one formula, placed from the start of the line's baseline. */
type Run = { x: number } & (Letters | { paths: Outlines; scale: number });

const fonts = new Map<string, { font: SkFont; advances: Map<string, number | null> }>();

/** A letter's font and width, or null if the typeface lacks it. */
function glyph(
  typefaces: Typefaces,
  { face, size }: TextStyle,
  letter: string,
): { font: SkFont; fontName: string; advance: number } | null {
  const fontName = face + size;
  let entry = fonts.get(fontName);
  if (!entry) {
    entry = { font: Skia.Font(typefaces[face], size), advances: new Map() };
    entry.font.setLinearMetrics(true);
    fonts.set(fontName, entry);
  }
  const { font, advances } = entry;
  let advance = advances.get(letter);
  if (advance === undefined) {
    const ids = font.getGlyphIDs(letter);
    advance = ids[0] ? font.getGlyphWidths(ids)[0] : null;
    advances.set(letter, advance);
  }
  return advance === null ? null : { font, fontName, advance };
}

type Line = TextExtent & { runs: Run[] };

function setLine(typefaces: Typefaces, copy: Copy, style: TextStyle): Line {
  const line = {
    runs: [] as Run[],
    width: 0,
    ascent: style.size * 0.85,
    descent: style.size * 0.2,
  };
  const mathSize = style.face === 'math' ? style.size : style.size * MATH_SCALE;

  const write = (text: string, { face, size }: TextStyle, rise = 0): void => {
    let run: (Run & Letters) | undefined;
    for (const letter of text) {
      const found =
        glyph(typefaces, { face, size }, letter) ??
        glyph(typefaces, { face: face === 'math' ? 'sans' : 'math', size }, letter);
      if (!found) run = undefined;
      else if (run?.font === found.font) run.text += letter;
      else line.runs.push((run = { x: line.width, text: letter, rise, ...found }));
      line.width += found?.advance ?? size / 4;
    }
  };

  for (const span of toRich(copy)) {
    if (span.kind === 'text') write(span.text, style);
    else if (span.kind === 'number') {
      const script: TextStyle = { face: 'math', size: mathSize * SCRIPT_SCALE };
      write(span.text, { face: 'math', size: mathSize });
      write(span.lowered ?? '', script, -0.18 * mathSize);
      write(span.raised ?? '', script, 0.38 * mathSize);
    } else {
      const { width, height, depth, paths } = typeset(span.tex);
      const scale = mathSize / 1000;
      line.runs.push({ x: line.width, paths, scale });
      line.width += width * scale;
      line.ascent = Math.max(line.ascent, (height - depth) * scale);
      line.descent = Math.max(line.descent, depth * scale);
    }
  }
  return line;
}

/** A label is measured several times before it is written. */
const linesOf = memoise(
  100,
  (_: Copy): Partial<Record<string, Line>> => ({}),
  (copy) => copy,
);

function lineOf(typefaces: Typefaces, copy: Copy, style: TextStyle): Line {
  return (linesOf(copy)[style.face + style.size] ??= setLine(typefaces, copy, style));
}

export function measurer(typefaces: Typefaces): Measure {
  return (text, style) => lineOf(typefaces, text, style);
}

// The same labels return in every frame, and Skia keeps its own work on a blob or a path it knows.
const dispose = (made: { dispose(): void } | null): void => made?.dispose();
const blobOf = memoise(
  300,
  ({ text, font }: Letters) => Skia.TextBlob.MakeFromText(text, font),
  ({ text, fontName }) => `${fontName} ${text}`,
  dispose,
);
const pathOf = memoise(
  100,
  (outline: string) => Skia.Path.MakeFromSVGString(outline),
  (outline) => outline,
  dispose,
);

/** Writes a caption. `paintFor` is given the colour that a part of a formula asks for, if any. */
export function writeCaption(
  canvas: SkCanvas,
  typefaces: Typefaces,
  { text, style, x, y }: Caption,
  paintFor: (color?: string) => SkPaint,
): void {
  for (const run of lineOf(typefaces, text, style).runs) {
    if ('text' in run) {
      canvas.drawTextBlob(blobOf(run), x + run.x, y - run.rise, paintFor());
      continue;
    }
    canvas.save();
    canvas.translate(x + run.x, y);
    canvas.scale(run.scale, run.scale);
    for (const { d, color } of run.paths) {
      const path = pathOf(d);
      if (path) canvas.drawPath(path, paintFor(color));
    }
    canvas.restore();
  }
}
