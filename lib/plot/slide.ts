import { shellText } from '@/lib/content/shell';
import { unbreakables } from '@/lib/text/line-breaks';
import { plain } from '@/lib/text/plain';
import { toRich, type Copy, type Span } from '@/lib/text/rich';

import type { Caption, Measure, TextStyle } from './captions';
import type { Figure, Ink, Range } from './figure';
import { layOut, type Drawing, type PlotLayout } from './layout';
import { markShapes, markSize } from './miniature';
import type { Shape } from './shapes';
import { viewportOf } from './viewport';

export interface Slide {
  figure: Figure;
  window?: Range;
  /** The height at the centre of a zoomed plane figure. */
  middle?: number;
  title: Copy;
  formula: Copy;
  parameters: Copy;
}

/** A drawing across the slide, with its own top left corner as the origin. */
interface Block extends Drawing {
  height: number;
}

/** 16:9 in points. Small, so that text of the app's size is large on a projector. */
export const SLIDE = { width: 720, height: 405, margin: 24, pixelRatio: 4 };
const WIDTH = SLIDE.width - 2 * SLIDE.margin;
const GAP = 8;
const LEAST_PLOT_HEIGHT = 200;
const LEGEND_LINE = 18;
const SMALL: TextStyle = { size: 12, face: 'sans' };

/** Cuts a piece that no line can hold, such as a long expression, into its letters. */
function letters(piece: Span[]): Span[][] {
  return piece.flatMap((span): Span[][] =>
    span.kind === 'tex' || (span.kind === 'number' && (span.raised ?? span.lowered))
      ? [[span]]
      : [...span.text].map((text) => [{ ...span, text }]),
  );
}

function paragraph(copy: Copy, size: number, color: Ink, width: number, measure: Measure): Block {
  const style: TextStyle = { size, face: 'sans' };
  const lines: Span[][] = [];
  let used = Infinity;
  for (const word of unbreakables(toRich(copy))) {
    for (const piece of measure(word, style).width > width ? letters(word) : [word]) {
      const room = measure(piece, style).width;
      if (used + room > width) {
        lines.push([]);
        used = 0;
      }
      lines[lines.length - 1].push(...piece);
      used += room;
    }
  }
  let height = 0;
  const captions = lines.map((text): Caption => {
    const { ascent, descent } = measure(text, style);
    const y = height + ascent;
    height = y + descent + GAP;
    return { text, style, color, x: 0, y };
  });
  return { shapes: [], captions, height };
}

function legendBlock({ notes: { legend } }: PlotLayout, measure: Measure): Block {
  const shapes: Shape[] = [];
  let x = 0;
  let y = GAP;
  const captions = legend.map((item): Caption => {
    const indent = markSize(item).width + 4;
    const room = indent + measure(item.label, SMALL).width;
    if (x > 0 && x + room > WIDTH) [x, y] = [0, y + LEGEND_LINE];
    shapes.push(...markShapes(item, { x, y }));
    const start = x + indent;
    x += room + 2 * GAP;
    return { text: item.label, style: SMALL, color: 'ink', x: start, y: y + 10.5 };
  });
  return { shapes, captions, height: legend.length > 0 ? y + SMALL.size : 0 };
}

/** The blocks of an exported image, from the top. Very long text makes the slide taller. */
export function layOutSlide(slide: Slide, measure: Measure): Block[] {
  const { figure, window, middle = viewportOf(figure).middle } = slide;
  const signed = WIDTH - measure(shellText.name, SMALL).width;
  const signature: Caption = {
    text: shellText.name,
    style: SMALL,
    color: 'ink3',
    x: signed,
    y: 15,
  };
  const heading: Block[] = [
    { shapes: [], captions: [signature], height: 0 },
    paragraph(slide.title, 18, 'ink', signed - GAP, measure),
    paragraph(slide.formula, 14, 'ink', WIDTH, measure),
    paragraph(slide.parameters, SMALL.size, 'ink3', WIDTH, measure),
  ];
  const free = heading.reduce((rest, { height }) => rest - height, SLIDE.height - 2 * SLIDE.margin);
  const plotAbove = (footer: number): PlotLayout & Block => {
    const height = Math.max(LEAST_PLOT_HEIGHT, free - footer);
    const viewport = { x: window ?? figure.x, middle };
    const { pixelRatio } = SLIDE;
    const setting = { width: WIDTH, height, viewport, columns: 1000, moving: false };
    return { ...layOut(figure, { ...setting, pixelRatio, measure }), height };
  };
  const oneLine = GAP + SMALL.size;
  const trial = plotAbove(oneLine);
  const footer = legendBlock(trial, measure).height;
  const plot = footer === oneLine ? trial : plotAbove(footer);
  return [...heading, plot, legendBlock(plot, measure)];
}

/** The app's name and the title's words, which every file system accepts. */
export function slideFileName(title: Copy): string {
  const words = plain(title).match(/[\w\u4e00-\u9fff]+/g) ?? [];
  return `${[shellText.name, ...words].join('-').slice(0, 60)}.png`;
}
