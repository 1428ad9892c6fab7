import { clamp } from '@/lib/math/numbers';

import { placeLabels, type Caption, type Measure, type TextStyle } from './captions';
import type { Figure, Ink, LegendItem, Scene, Tick, Ticks, View } from './figure';
import { drawableHeights, fitView, scalesOf, type Box, type Frame, type Size } from './frame';
import { leavesMark, shapesOf, type Shape } from './shapes';
import { chooseTicks } from './ticks';
import { looksSame, viewportOf, type Viewport } from './viewport';

/** Everything to paint, in points: the shapes from back to front, then the text. */
export interface Drawing {
  shapes: readonly Shape[];
  captions: readonly Caption[];
}

/** What is said in words beside a drawing. */
export interface PlotNotes {
  legend: readonly LegendItem[];
  /** The window has been moved to where none of the series is. */
  astray: boolean;
}

export interface PlotLayout extends Drawing {
  view: View;
  frame: Frame;
  notes: PlotNotes;
}

interface PlotSetting extends Size, Pick<View, 'attempt'> {
  viewport: Viewport;
  columns: number;
  moving: boolean;
  pixelRatio: number;
  /** The system's text size. */
  textScale?: number;
  measure: Measure;
}

/** Larger text than this would crowd out the figure itself. */
const MAX_TEXT_SCALE = 1.3;
const TICK_LENGTH = 4;
/** Room for a dot on the border of the drawing area. */
const MARGIN = 7;
const GUTTER = 30;
const BACKDROP = new Set<Ink>(['outline', 'line', 'surface']);

function tickStyle({ textScale = 1 }: PlotSetting): TextStyle {
  return { size: Math.round(12 * Math.min(textScale, MAX_TEXT_SCALE)), face: 'math' };
}

function drawingArea({ axes = 'both' }: Figure, setting: PlotSetting, gutter: number): Box {
  const { width, height } = setting;
  const axisHeight = TICK_LENGTH + tickStyle(setting).size + 5;
  const left = axes === 'both' ? gutter : MARGIN;
  return {
    left,
    top: MARGIN,
    right: Math.max(left + 1, width - MARGIN),
    bottom: Math.max(MARGIN + 1, height - (axes === 'none' ? MARGIN : axisHeight)),
  };
}

/**
 * Where a line one point wide starts: on a border between pixels. Such lines are filled as
 * rectangles, because Skia strokes a path of several on the CPU, over all the area between them.
 */
function snapLine(at: number, { pixel }: Frame): number {
  return Math.round((at - 0.5) / pixel) * pixel;
}

function horizontalAxis(ticks: Ticks, frame: Frame, setting: PlotSetting): Drawing {
  const { width, measure } = setting;
  const style = tickStyle(setting);
  const { toX } = scalesOf(frame);
  const chosen = chooseTicks(ticks, {
    range: frame.x,
    length: frame.right - frame.left,
    spacing: ticks === 'auto' ? 56 : 30,
    extent: (label) => measure(label, style).width + (typeof ticks === 'string' ? 16 : 5),
  }).sort((a, b) => toX(a.at) - toX(b.at));
  const captions: Caption[] = [];
  let end = -Infinity;
  for (const { at, label } of chosen) {
    const room = measure(label, style).width;
    // A label at either end is pushed inward, and gives way if it then meets its neighbour.
    const x = clamp(toX(at) - room / 2, 0, width - room);
    if (x < end + 4) continue;
    end = x + room;
    captions.push({
      text: label,
      style,
      x,
      y: frame.bottom + TICK_LENGTH + style.size + 1,
      color: 'ink3',
    });
  }
  const y = snapLine(frame.bottom, frame);
  const line: Shape = {
    color: 'outline',
    opacity: 1,
    trace(pen) {
      pen.addRect(frame.left, y, frame.right - frame.left, 1);
      for (const { at } of chosen) pen.addRect(snapLine(toX(at), frame), y, 1, TICK_LENGTH + 0.5);
    },
  };
  return { shapes: [line], captions };
}

function verticalTicks(figure: Figure, scene: Scene, view: View, style: TextStyle): Tick[] {
  if ((figure.axes ?? 'both') !== 'both') return [];
  return chooseTicks(scene.yTicks ?? 'auto', {
    range: view.y,
    length: view.height,
    spacing: 40,
    extent: () => (typeof scene.yTicks === 'object' ? style.size - 1 : 30),
  });
}

function gridLines(ticks: Tick[], frame: Frame): Shape {
  const { toY } = scalesOf(frame);
  return {
    color: 'line',
    opacity: 0.75,
    trace(pen) {
      for (const { at } of ticks) {
        pen.addRect(frame.left, snapLine(toY(at), frame), frame.right - frame.left, 1);
      }
    },
  };
}

/** Asks a figure for its scene and sets it out with its axes in a canvas of the given size. */
export function layOut(figure: Figure, setting: PlotSetting): PlotLayout {
  const { viewport, columns, moving, attempt, measure } = setting;
  const style = tickStyle(setting);
  const sample = (area: Box): { scene: Scene; view: View; ticks: Tick[] } => {
    const asked = { ...fitView(figure, viewport, area), columns, moving, attempt };
    const scene = figure.draw(asked);
    const view = figure.plane ? asked : { ...asked, y: drawableHeights(scene.y ?? asked.y) };
    return { scene, view, ticks: verticalTicks(figure, scene, view, style) };
  };

  // The gutter depends on the labels, and they on the scene. Widening it only squeezes a graph,
  // but a plane figure must be fitted again.
  const first = sample(drawingArea(figure, setting, GUTTER));
  const widest = Math.max(0, ...first.ticks.map(({ label }) => measure(label, style).width));
  const gutter = Math.max(GUTTER, Math.ceil(widest) + MARGIN);
  const area = drawingArea(figure, setting, gutter);
  const { scene, view, ticks } = figure.plane && gutter > GUTTER ? sample(area) : first;

  const frame: Frame = { ...area, x: view.x, y: view.y, pixel: 1 / setting.pixelRatio };
  const { toY } = scalesOf(frame);
  const bare = figure.axes === 'none';
  const axis = bare ? null : horizontalAxis(scene.xTicks ?? 'auto', frame, setting);
  const heights = ticks.map(({ at, label }): Caption => ({
    text: label,
    style,
    x: frame.left - MARGIN - measure(label, style).width,
    y: toY(at) + style.size / 3,
    color: 'ink3',
  }));
  const labelBounds: Box = {
    left: ticks.length > 0 ? frame.left + 2 : 0,
    top: 0,
    right: setting.width,
    bottom: bare ? setting.height : frame.bottom - 2,
  };
  const series = scene.layers.flatMap((layer) => shapesOf(layer, frame));
  const astray =
    figure.zoom !== undefined &&
    !moving &&
    !looksSame(viewport, viewportOf(figure)) &&
    !series.some((shape) => !BACKDROP.has(shape.color) && leavesMark(shape));
  return {
    view: { ...view, width: frame.right - frame.left },
    frame,
    notes: { legend: scene.legend ?? [], astray },
    shapes: [
      ...(scene.grid === false ? [] : [gridLines(ticks, frame)]),
      ...(axis?.shapes ?? []),
      ...series,
    ],
    captions: [
      ...(axis?.captions ?? []),
      ...heights,
      ...placeLabels(
        scene.layers,
        frame,
        labelBounds,
        { size: style.size + 1, face: 'sans' },
        measure,
      ),
    ],
  };
}
