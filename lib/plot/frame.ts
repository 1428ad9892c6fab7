import { clamp } from '@/lib/math/numbers';

import type { Figure, Range, View } from './figure';
import { centre, span, type Point, type Viewport } from './viewport';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in points, with y growing downward. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The drawing area, and the ranges that it shows. */
export interface Frame extends Box {
  x: Range;
  y: Range;
  /** The side of a device pixel, in points. */
  pixel: number;
}

/** Stands in for infinity, in points: far enough to keep slopes, near enough to keep precision. */
const FAR = 1e12;

type Scale = (value: number) => number;

function scale([from, to]: Range, start: number, end: number): Scale {
  // Halving first keeps the widest range of doubles from overflowing.
  const slope = (end - start) / 2 / (to / 2 - from / 2);
  return (value) => {
    const at = start + (value - from) * slope;
    return at > FAR ? FAR : at < -FAR ? -FAR : at;
  };
}

/** Converts to points in doubles: a window of width 1e-6 holds only a few dozen float32 values. */
export function scalesOf(frame: Frame): { toX: Scale; toY: Scale } {
  return {
    toX: scale(frame.x, frame.left, frame.right),
    toY: scale(frame.y, frame.bottom, frame.top),
  };
}

/** A movement on screen, in the figure's coordinates. */
export function figureVector(frame: Frame, dx: number, dy: number): Point {
  return {
    x: (dx / (frame.right - frame.left)) * span(frame.x),
    y: (dy / (frame.top - frame.bottom)) * span(frame.y),
  };
}

/** The visible point of the figure nearest to a place on screen. */
export function figurePoint(frame: Frame, at: Point): Point {
  const { x, y } = figureVector(
    frame,
    clamp(at.x, frame.left, frame.right) - frame.left,
    clamp(at.y, frame.top, frame.bottom) - frame.bottom,
  );
  return { x: Math.min(frame.x[0] + x, frame.x[1]), y: frame.y[0] + y };
}

/**
 * What a drawing area shows. A plane figure is widened one way to keep both axes at one scale. It
 * stands on its x-axis if it has one, and is otherwise centred.
 */
export function fitView(
  figure: Figure,
  { x, middle }: Viewport,
  area: Box,
): Omit<View, 'columns' | 'moving'> {
  const width = area.right - area.left;
  const height = area.bottom - area.top;
  if (!figure.plane) return { x, y: figure.y, width, height };
  const unit = span(x) * Math.max(1 / width, span(figure.y) / span(figure.x) / height);
  const around = (at: number, points: number): Range => [
    at - (unit * points) / 2,
    at + (unit * points) / 2,
  ];
  const spare = unit * height - (span(x) * span(figure.y)) / span(figure.x);
  const lift = figure.axes === 'none' ? 0 : spare / 2;
  return { x: around(centre(x), width), y: around(middle + lift, height), width, height };
}

/** Opens up the heights of a constant function, which would otherwise have no scale. */
export function drawableHeights(y: Range): Range {
  if (!Number.isFinite(y[0]) || !Number.isFinite(y[1])) return [-1, 1];
  if (Math.abs(span(y)) > 1e-290) return y;
  const room = Math.max(Math.abs(y[0]) / 2, 1);
  return [y[0] - room, y[0] + room];
}
