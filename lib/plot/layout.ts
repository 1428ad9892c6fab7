import { clamp } from '@/lib/math/numbers';

import { placeLabels, type Caption, type Measure, type TextStyle } from './captions';
import type { Figure, LegendItem, Scene, Tick, Ticks, View } from './figure';
import { drawableHeights, fitView, scalesOf, type Box, type Frame, type Size } from './frame';
import { shapesOf, type Shape } from './shapes';
import { chooseTicks } from './ticks';
import type { Viewport } from './viewport';

/** Everything to paint, in points: the shapes from back to front, then the text. */
export interface Drawing {
  shapes: readonly Shape[];
  captions: readonly Caption[];
}

export interface PlotLayout extends Drawing {
  view: View;
  frame: Frame;
  legend: readonly LegendItem[];
}

export interface PlotSetting extends Size {
  viewport: Viewport;
  columns: number;
  moving: boolean;
  pixelRatio: number;
  measure: Measure;
}

const TICK: TextStyle = { size: 12, face: 'math' };
const TICK_LENGTH = 4;
/** Room for a dot on the border of the drawing area. */
const MARGIN = 7;
const AXIS_HEIGHT = 21;
const GUTTER = 30;

function drawingArea({ axes = 'both' }: Figure, { width, height }: Size, gutter: number): Box {
  const left = axes === 'both' ? gutter : MARGIN;
  return {
    left,
    top: MARGIN,
    right: Math.max(left + 1, width - MARGIN),
    bottom: Math.max(MARGIN + 1, height - (axes === 'none' ? MARGIN : AXIS_HEIGHT)),
  };
}

/** Moves a line one point wide so that it starts on a border between pixels. */
function snapLine(at: number, { pixel }: Frame): number {
  return Math.round((at - 0.5) / pixel) * pixel + 0.5;
}

function horizontalAxis(ticks: Ticks, frame: Frame, { width, measure }: PlotSetting): Drawing {
  const { toX } = scalesOf(frame);
  const chosen = chooseTicks(ticks, {
    range: frame.x,
    length: frame.right - frame.left,
    spacing: ticks === 'auto' ? 56 : 30,
    extent: (label) => measure(label, TICK).width + (typeof ticks === 'string' ? 16 : 5),
  }).sort((a, b) => toX(a.at) - toX(b.at));
  const captions: Caption[] = [];
  let end = -Infinity;
  for (const { at, label } of chosen) {
    const room = measure(label, TICK).width;
    // A label at either end is pushed inward, and gives way if it then meets its neighbour.
    const x = clamp(toX(at) - room / 2, 0, width - room);
    if (x < end + 4) continue;
    end = x + room;
    captions.push({ text: label, style: TICK, x, y: frame.bottom + 17, color: 'ink3' });
  }
  const y = snapLine(frame.bottom, frame);
  const line: Shape = {
    color: 'outline',
    opacity: 1,
    stroke: { width: 1 },
    trace(pen) {
      pen.moveTo(frame.left, y);
      pen.lineTo(frame.right, y);
      for (const { at } of chosen) {
        const x = snapLine(toX(at), frame);
        pen.moveTo(x, y);
        pen.lineTo(x, y + TICK_LENGTH);
      }
    },
  };
  return { shapes: [line], captions };
}

function verticalTicks(figure: Figure, scene: Scene, view: View): Tick[] {
  if ((figure.axes ?? 'both') !== 'both') return [];
  return chooseTicks(scene.yTicks ?? 'auto', {
    range: view.y,
    length: view.height,
    spacing: 40,
    extent: () => (typeof scene.yTicks === 'object' ? TICK.size - 1 : 30),
  });
}

function gridLines(ticks: Tick[], frame: Frame): Shape {
  const { toY } = scalesOf(frame);
  return {
    color: 'line',
    opacity: 0.75,
    stroke: { width: 1 },
    trace(pen) {
      for (const { at } of ticks) {
        const y = snapLine(toY(at), frame);
        pen.moveTo(frame.left, y);
        pen.lineTo(frame.right, y);
      }
    },
  };
}

/** Asks a figure for its scene and sets it out with its axes in a canvas of the given size. */
export function layOut(figure: Figure, setting: PlotSetting): PlotLayout {
  const { viewport, columns, moving, measure } = setting;
  const sample = (area: Box): { scene: Scene; view: View; ticks: Tick[] } => {
    const asked = { ...fitView(figure, viewport, area), columns, moving };
    const scene = figure.draw(asked);
    const view = figure.plane ? asked : { ...asked, y: drawableHeights(scene.y ?? asked.y) };
    return { scene, view, ticks: verticalTicks(figure, scene, view) };
  };

  // The gutter depends on the labels, and they on the scene. Widening it only squeezes a graph,
  // but a plane figure must be fitted again.
  const first = sample(drawingArea(figure, setting, GUTTER));
  const widest = Math.max(0, ...first.ticks.map(({ label }) => measure(label, TICK).width));
  const gutter = Math.max(GUTTER, Math.ceil(widest) + MARGIN);
  const area = drawingArea(figure, setting, gutter);
  const { scene, view, ticks } = figure.plane && gutter > GUTTER ? sample(area) : first;

  const frame: Frame = { ...area, x: view.x, y: view.y, pixel: 1 / setting.pixelRatio };
  const { toY } = scalesOf(frame);
  const bare = figure.axes === 'none';
  const axis = bare ? null : horizontalAxis(scene.xTicks ?? 'auto', frame, setting);
  const heights = ticks.map(({ at, label }): Caption => ({
    text: label,
    style: TICK,
    x: frame.left - MARGIN - measure(label, TICK).width,
    y: toY(at) + TICK.size / 3,
    color: 'ink3',
  }));
  const labelBounds: Box = {
    left: ticks.length > 0 ? frame.left + 2 : 0,
    top: 0,
    right: setting.width,
    bottom: bare ? setting.height : frame.bottom - 2,
  };
  return {
    view: { ...view, width: frame.right - frame.left },
    frame,
    legend: scene.legend ?? [],
    shapes: [
      ...(scene.grid === false ? [] : [gridLines(ticks, frame)]),
      ...(axis?.shapes ?? []),
      ...scene.layers.flatMap((layer) => shapesOf(layer, frame)),
    ],
    captions: [
      ...(axis?.captions ?? []),
      ...heights,
      ...placeLabels(scene.layers, frame, labelBounds, measure),
    ],
  };
}
