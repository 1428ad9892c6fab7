import type { Box, Frame } from './frame';
import type { Point } from './viewport';

/** Receives an outline in points, to draw it with Skia or to write it as SVG. Both close what they fill. */
export interface Pen {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  addCircle(x: number, y: number, radius: number): void;
  addRect(x: number, y: number, width: number, height: number): void;
  /**
   * A quicker way to fill many touching columns, which rounds their edges to whole pixels. The
   * corners come in pairs from left to right, the top before the bottom.
   */
  addColumns?(corners: Point[]): void;
}

/** The drawing area with a hair to spare, so that rounding drops nothing lying on its border. */
export function clipBox({ left, top, right, bottom }: Box): Box {
  const hair = 0.01;
  return { left: left - hair, top: top - hair, right: right + hair, bottom: bottom + hair };
}

interface Polyline {
  /** Continues the line; a NaN breaks it. */
  to(x: number, y: number): void;
  lift(): void;
}

/**
 * Draws the parts of a line inside the frame (Liang–Barsky). Of consecutive points in one column
 * of pixels it keeps the first, highest, lowest and last, which light the same pixels as all.
 */
export function polyline(frame: Frame, pen: Pen): Polyline {
  const { left, top, right, bottom } = clipBox(frame);
  const { pixel } = frame;
  let lastX = NaN;
  let lastY = NaN;
  let inside = false;
  let columnX = 0;
  let columnY = 0;
  let low = 0;
  let high = 0;
  let held = false;

  function release(): void {
    held = false;
    if (low < columnY && low < lastY) pen.lineTo(columnX, low);
    if (high > columnY && high > lastY) pen.lineTo(lastX, high);
    pen.lineTo(lastX, lastY);
  }

  function cross(x: number, y: number): void {
    const dx = x - lastX;
    const dy = y - lastY;
    // A zero step divides to ±∞, which accepts or rejects a segment parallel to that border.
    const enter = Math.max(
      0,
      ((dx < 0 ? right : left) - lastX) / dx,
      ((dy < 0 ? bottom : top) - lastY) / dy,
    );
    const leave = Math.min(
      1,
      ((dx < 0 ? left : right) - lastX) / dx,
      ((dy < 0 ? top : bottom) - lastY) / dy,
    );
    if (!(enter <= leave)) return;
    if (!inside) pen.moveTo(lastX + enter * dx, lastY + enter * dy);
    pen.lineTo(lastX + leave * dx, lastY + leave * dy);
  }

  function to(x: number, y: number): void {
    const visible = x > left && x < right && y > top && y < bottom;
    if (visible && inside && x - columnX < pixel && columnX - x < pixel) {
      held = true;
      if (y < low) low = y;
      else if (y > high) high = y;
    } else {
      if (held) release();
      if (visible && inside) pen.lineTo(x, y);
      else if (!Number.isNaN(lastX + lastY)) cross(x, y);
      else if (visible) pen.moveTo(x, y);
      columnX = x;
      columnY = low = high = y;
    }
    lastX = x;
    lastY = y;
    inside = visible;
  }

  return { to, lift: () => to(NaN, NaN) };
}

/** Keeps the part of a polygon where `sign * (coordinate - limit) ≥ 0` (Sutherland–Hodgman). */
function cut(corners: number[], axis: 0 | 1, limit: number, sign: 1 | -1): number[] {
  const kept: number[] = [];
  for (let i = 0, j = corners.length - 2; i < corners.length; j = i, i += 2) {
    const before = sign * (corners[j + axis] - limit);
    const after = sign * (corners[i + axis] - limit);
    if (before < 0 !== after < 0) {
      const t = before / (before - after);
      kept.push(
        corners[j] + t * (corners[i] - corners[j]),
        corners[j + 1] + t * (corners[i + 1] - corners[j + 1]),
      );
    }
    if (after >= 0) kept.push(corners[i], corners[i + 1]);
  }
  return kept;
}

/** Fills the part of a polygon, given as x, y pairs, that lies in the box. */
export function polygon({ left, top, right, bottom }: Box, pen: Pen, corners: number[]): void {
  let whole = true;
  for (let i = 0; whole && i < corners.length; i += 2) {
    const y = corners[i + 1];
    whole = corners[i] >= left && corners[i] <= right && y >= top && y <= bottom;
  }
  const kept = whole
    ? corners
    : cut(cut(cut(cut(corners, 0, left, 1), 0, right, -1), 1, top, 1), 1, bottom, -1);
  if (kept.length < 6) return;
  pen.moveTo(kept[0], kept[1]);
  for (let i = 2; i < kept.length; i += 2) pen.lineTo(kept[i], kept[i + 1]);
}
