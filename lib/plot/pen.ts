import type { Box, Frame } from './frame';
import type { Point } from './viewport';

/** Receives an outline in points, to draw it with Skia or to write it as SVG. Both close what they fill. */
export interface Pen {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  addCircle(x: number, y: number, radius: number): void;
  addRect(x: number, y: number, width: number, height: number): void;
  /**
   * A quicker way to fill many touching columns, which rounds their edges to whole pixels. Each has
   * four corners: top and bottom on the left, then on the right.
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

export interface Columns {
  /** Needs left ≤ right and top ≤ bottom; a NaN leaves the column out. */
  add(left: number, top: number, right: number, bottom: number): void;
  finish(): void;
}

/** From this many columns in a row, the eye follows their outline and not any one edge. */
const MANY_COLUMNS = 150;

/**
 * Fills upright rectangles, cut to the frame. Neighbours that touch meet between two pixels, so no
 * seam shows, and those that share a column of pixels become their hull, so no spike is lost.
 */
export function columns(frame: Frame, pen: Pen): Columns {
  const { pixel } = frame;
  const xs: number[] = [];
  const tops: number[] = [];
  const bottoms: number[] = [];
  let n = 0;

  function finish(): void {
    const many = n >= MANY_COLUMNS && xs[n] - xs[0] >= MANY_COLUMNS * pixel;
    const corners: Point[] | null = many && pen.addColumns ? [] : null;
    let left = xs[0];
    let top = Infinity;
    let bottom = -Infinity;
    for (let i = 0; i < n; i++) {
      if (tops[i] < top) top = tops[i];
      if (bottoms[i] > bottom) bottom = bottoms[i];
      const right = i === n - 1 ? xs[n] : Math.round(xs[i + 1] / pixel) * pixel;
      if (i < n - 1 && (right - left < pixel / 2 || xs[n] - right < pixel / 2)) continue;
      if (corners) {
        // Rounding could erase anything thinner than a pixel.
        if (top < bottom && bottom - top < pixel) {
          top = (top + bottom - pixel) / 2;
          bottom = top + pixel;
        }
        corners.push(
          { x: left, y: top },
          { x: left, y: bottom },
          { x: right, y: top },
          { x: right, y: bottom },
        );
      } else if (top < bottom) pen.addRect(left, top, right - left, bottom - top);
      left = right;
      top = Infinity;
      bottom = -Infinity;
    }
    if (corners) pen.addColumns?.(corners);
    n = 0;
  }

  function add(left: number, top: number, right: number, bottom: number): void {
    if (left < frame.left) left = frame.left;
    if (right > frame.right) right = frame.right;
    if (top < frame.top) top = frame.top;
    if (bottom > frame.bottom) bottom = frame.bottom;
    if (!(left < right && top <= bottom)) return;
    if (n > 0) {
      const last = n - 1;
      const gap = left - xs[n];
      if (top === tops[last] && bottom === bottoms[last] && gap < 1e-6 && left >= xs[last]) {
        if (right > xs[n]) xs[n] = right;
        return;
      }
      if (gap > 1e-6 || gap < -1e-6) finish();
    }
    xs[n] = left;
    tops[n] = top;
    bottoms[n] = bottom;
    xs[++n] = right;
  }

  return { add, finish };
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
