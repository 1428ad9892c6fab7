import { columns, type Columns } from './columns';
import type { Ink, Layer, LayerOf } from './figure';
import { scalesOf, type Frame } from './frame';
import { clipBox, polygon, polyline, type Pen } from './pen';

/** One path in points, already cut to its frame. The canvas and the SVG thumbnails paint these. */
export interface Shape {
  color: Ink;
  opacity: number;
  /** Without a stroke the shape is filled. */
  stroke?: { width: number; dashed?: boolean };
  trace(pen: Pen): void;
}

const AREA_OPACITY = 0.18;
/** The lengths of a dash and of the gap after it. */
export const DASH = [5, 3.5];
const LINE_WIDTH = 1.5;
const EDGE_WIDTH = 0.75;
const THIN = 2.5;
const DOT_RADIUS = 3.5;
/** A dot of at least this radius marks a place, and a rim of background parts it from the curve. */
const MARKER_RADIUS = 3.5;
const RIM = 1.5;

function traceStrokes(layer: LayerOf<'line' | 'segments' | 'rule'>, frame: Frame, pen: Pen): void {
  const { toX, toY } = scalesOf(frame);
  const { to, lift } = polyline(frame, pen);
  if (layer.kind === 'line') {
    const { xs, ys } = layer;
    for (let i = 0; i < xs.length; i++) to(toX(xs[i]), toY(ys[i]));
  } else if (layer.kind === 'segments') {
    const { ends } = layer;
    for (let i = 0; i < ends.length; i += 4) {
      if (i > 0 && (ends[i] !== ends[i - 2] || ends[i + 1] !== ends[i - 1])) lift();
      to(toX(ends[i]), toY(ends[i + 1]));
      to(toX(ends[i + 2]), toY(ends[i + 3]));
    }
  } else if (layer.axis === 'x') {
    to(toX(layer.at), frame.bottom);
    to(toX(layer.at), frame.top);
  } else {
    to(frame.left, toY(layer.at));
    to(frame.right, toY(layer.at));
  }
  lift();
}

function eachBox(layer: LayerOf<'band' | 'rects'>, frame: Frame, add: Columns['add']): void {
  const { toX, toY } = scalesOf(frame);
  const minWidth = layer.kind === 'rects' ? (layer.minWidth ?? 0) : 0;
  const minHeight = layer.kind === 'band' ? (layer.minHeight ?? 0) : 0;
  const box = (x0: number, y0: number, x1: number, y1: number): void => {
    if (Number.isNaN(x0 + y0 + x1 + y1)) return;
    const left = x0 < x1 ? x0 : x1;
    const right = x0 < x1 ? x1 : x0;
    const top = y0 < y1 ? y0 : y1;
    const bottom = y0 < y1 ? y1 : y0;
    const wider = right - left < minWidth ? (minWidth - (right - left)) / 2 : 0;
    const taller = bottom - top < minHeight ? (minHeight - (bottom - top)) / 2 : 0;
    add(left - wider, top - taller, right + wider, bottom + taller);
  };
  if (layer.kind === 'band') {
    const { xs, lower, upper } = layer;
    for (let i = 0; i < xs.length - 1; i++) {
      box(toX(xs[i]), toY(upper[i]), toX(xs[i + 1]), toY(lower[i]));
    }
  } else {
    const { corners } = layer;
    for (let i = 0; i < corners.length; i += 4) {
      box(toX(corners[i]), toY(corners[i + 1]), toX(corners[i + 2]), toY(corners[i + 3]));
    }
  }
}

function eachPolygon(
  { xs, ys }: LayerOf<'polygons'>,
  frame: Frame,
  visit: (corners: number[]) => void,
): void {
  const { toX, toY } = scalesOf(frame);
  const corners: number[] = [];
  let n = 0;
  for (let i = 0; i <= xs.length; i++) {
    if (i < xs.length && !Number.isNaN(xs[i]) && !Number.isNaN(ys[i])) {
      corners[n++] = toX(xs[i]);
      corners[n++] = toY(ys[i]);
    } else if (n > 0) {
      corners.length = n;
      visit(corners);
      n = 0;
    }
  }
}

type AreaLayer = LayerOf<'band' | 'rects' | 'polygons'>;

function traceArea(layer: AreaLayer, frame: Frame, pen: Pen): void {
  if (layer.kind === 'polygons') {
    eachPolygon(layer, frame, (corners) => polygon(frame, pen, corners));
  } else {
    const { add, finish } = columns(frame, pen);
    eachBox(layer, frame, add);
    finish();
  }
}

/** True when most of the rectangles are thin and touch the one before. */
function isCrowded(layer: LayerOf<'rects'>, frame: Frame): boolean {
  let majority = 0;
  let end = NaN;
  eachBox(layer, frame, (left, _top, right) => {
    majority += right - left < THIN && Math.abs(left - end) < THIN ? 1 : -1;
    end = right;
  });
  return majority > 0;
}

/** Edges are cut as lines are, so that none appears where an area merely leaves the view. */
function traceEdges(layer: AreaLayer, frame: Frame, pen: Pen): void {
  const { to, lift } = polyline(frame, pen);
  const across = (from: number, until: number, y: number): void => {
    to(from, y);
    to(until, y);
  };
  if (layer.kind === 'polygons') {
    eachPolygon(layer, frame, (corners) => {
      for (let i = 0; i < corners.length; i += 2) to(corners[i], corners[i + 1]);
      to(corners[0], corners[1]);
      lift();
    });
    return;
  }
  // The sides of a band's columns, or of many thin rectangles, would paint the area solid.
  if (layer.kind === 'rects' && !isCrowded(layer, frame)) {
    eachBox(layer, frame, (left, top, right, bottom) => {
      across(left, right, top);
      across(right, left, bottom);
      to(left, top);
      lift();
    });
    return;
  }
  for (const upper of [true, false]) {
    let endX = NaN;
    let endY = NaN;
    eachBox(layer, frame, (left, top, right, bottom) => {
      const y = upper ? top : bottom;
      const leaps = layer.kind === 'rects' && Math.abs(y - endY) > THIN;
      if (leaps || Math.abs(left - endX) > 1e-6) lift();
      across(left, (endX = right), (endY = y));
    });
    lift();
  }
}

/** A dot is drawn whole if its centre is in view, even on the frame's border. */
function dotShapes(layer: LayerOf<'dots'>, frame: Frame): Shape[] {
  const { xs, ys, radius = DOT_RADIUS, color, opacity = 1 } = layer;
  const { toX, toY } = scalesOf(frame);
  const { left, top, right, bottom } = clipBox(frame);
  const circles = (grow: number) => (pen: Pen) => {
    for (let i = 0; i < xs.length; i++) {
      const x = toX(xs[i]);
      const y = toY(ys[i]);
      if (!(x >= left && x <= right && y >= top && y <= bottom)) continue;
      pen.addCircle(x, y, (typeof radius === 'number' ? radius : radius[i]) + grow);
    }
  };
  const backing = (grow: number): Shape => ({ color: 'surface', opacity, trace: circles(grow) });
  const dots: Shape = { color, opacity, trace: circles(0) };
  if (layer.hollow) return [backing(0), { ...dots, stroke: { width: LINE_WIDTH } }];
  return typeof radius === 'number' && radius >= MARKER_RADIUS ? [backing(RIM), dots] : [dots];
}

/** The paths that draw a layer, from back to front. Labels are placed with the other text. */
export function shapesOf(layer: Layer, frame: Frame): Shape[] {
  if (layer.kind === 'label') return [];
  const { color, opacity } = layer;
  switch (layer.kind) {
    case 'line':
    case 'segments':
    case 'rule': {
      const stroke = { width: layer.width ?? LINE_WIDTH, dashed: layer.dashed };
      return [
        { color, opacity: opacity ?? 1, stroke, trace: (pen) => traceStrokes(layer, frame, pen) },
      ];
    }
    case 'band':
    case 'rects':
    case 'polygons': {
      const shapes: Shape[] = [
        { color, opacity: opacity ?? AREA_OPACITY, trace: (pen) => traceArea(layer, frame, pen) },
      ];
      if (layer.edge) {
        shapes.push({
          color: layer.edge,
          opacity: 1,
          stroke: { width: EDGE_WIDTH },
          trace: (pen) => traceEdges(layer, frame, pen),
        });
      }
      return shapes;
    }
    case 'dots':
      return dotShapes(layer, frame);
  }
}

export function leavesMark(shape: Shape): boolean {
  let marked = false;
  const mark = (): void => void (marked = true);
  shape.trace({ moveTo() {}, lineTo: mark, addCircle: mark, addRect: mark });
  return marked;
}
