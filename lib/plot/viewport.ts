import { clamp } from '@/lib/math/numbers';

import type { Figure, Range } from './figure';

export interface Point {
  x: number;
  y: number;
}

/** The part of a figure on show. Only a plane figure moves its `middle`, the height at the centre. */
export interface Viewport {
  x: Range;
  middle: number;
}

type Extent = Pick<Figure, 'x' | 'y' | 'plane' | 'zoom'>;

export function span(range: Range): number {
  return range[1] - range[0];
}

export function centre(range: Range): number {
  return range[0] / 2 + range[1] / 2;
}

export function viewportOf(figure: Extent, x: Range = figure.x): Viewport {
  return { x, middle: figure.plane ? centre(figure.y) : 0 };
}

function allowedWidth({ x, zoom }: Extent, width: number): number {
  return zoom ? clamp(width, zoom.minWidth, span(zoom.limits ?? x)) : span(x);
}

/** Slides a viewport back inside the figure's limits, keeping its width. */
function confined(figure: Extent, from: number, width: number, middle: number): Viewport {
  const [min, max] = figure.zoom?.limits ?? figure.x;
  const left = Math.max(min, Math.min(from, max - width));
  const x: Range = [left, left >= max - width ? max : left + width];
  if (!figure.plane) return { x, middle: 0 };
  const slack = (span(figure.y) / 2) * Math.max(0, 1 - width / span(figure.x));
  return { x, middle: clamp(middle, centre(figure.y) - slack, centre(figure.y) + slack) };
}

function restingAnchor(figure: Extent, { x, middle }: Viewport): Point {
  const focus = figure.zoom?.focus;
  // A little over half, since a focus may lie on the figure's edge.
  const reach = 0.501 * span(x);
  const inView =
    focus &&
    Math.abs(focus.x - centre(x)) <= reach &&
    (!figure.plane || Math.abs(focus.y - middle) <= (reach * span(figure.y)) / span(figure.x));
  return inView ? focus : { x: centre(x), y: middle };
}

/** Magnifies by `factor`, as far as the figure allows, while `anchor` keeps its place on screen. */
export function zoomed(figure: Extent, from: Viewport, factor: number, anchor?: Point): Viewport {
  const { x, y } = anchor ?? restingAnchor(figure, from);
  const width = allowedWidth(figure, span(from.x) / factor);
  const ratio = width / span(from.x);
  return confined(figure, x + (from.x[0] - x) * ratio, width, y + (from.middle - y) * ratio);
}

/** Moves the viewport by a vector in the figure's coordinates. */
export function panned(figure: Extent, from: Viewport, by: Point): Viewport {
  return confined(figure, from.x[0] + by.x, span(from.x), from.middle + by.y);
}

/**
 * The viewport at time t of a flight from 0 to 1. The width changes geometrically and the ends
 * move in step with it, so the point that both viewports show at the same place stays there.
 */
export function between(from: Viewport, to: Viewport, t: number): Viewport {
  const ratio = span(from.x) / span(to.x);
  const left = Math.abs(ratio - 1) < 1e-6 ? 1 - t : (ratio ** (1 - t) - 1) / (ratio - 1);
  const mix = (start: number, end: number): number => end + (start - end) * left;
  return {
    x: [mix(from.x[0], to.x[0]), mix(from.x[1], to.x[1])],
    middle: mix(from.middle, to.middle),
  };
}

/** True when two viewports differ by about a pixel at most. */
export function looksSame(a: Viewport, b: Viewport): boolean {
  const apart = Math.max(
    Math.abs(a.x[0] - b.x[0]),
    Math.abs(a.x[1] - b.x[1]),
    Math.abs(a.middle - b.middle),
  );
  return apart <= 1e-3 * Math.min(span(a.x), span(b.x));
}
