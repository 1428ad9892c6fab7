import type { Frame } from './frame';
import type { Pen } from './pen';
import type { Point } from './viewport';

export interface Columns {
  /** Needs left ≤ right and top ≤ bottom; a NaN leaves the column out. */
  add(left: number, top: number, right: number, bottom: number): void;
  finish(): void;
}

/** From this many columns in a row, the eye follows their outline and not any one edge. */
const MANY_COLUMNS = 150;

/**
 * Fills upright rectangles, cut to the frame. Neighbours that touch meet between two pixels, so no
 * seam shows, and a column of pixels that several share shows their hull, so no spike is lost.
 */
export function columns(frame: Frame, pen: Pen): Columns {
  const { pixel } = frame;
  const xs: number[] = [];
  const tops: number[] = [];
  const bottoms: number[] = [];
  let n = 0;
  let corners: Point[] | null = null;
  /** The last column of pixels that a long run filled. The next must not fill it again. */
  let filled = NaN;

  function fill(left: number, top: number, right: number, bottom: number): void {
    if (!corners) {
      if (top < bottom) pen.addRect(left, top, right - left, bottom - top);
      return;
    }
    // Rounding could erase anything thinner than a pixel.
    if (top < bottom && bottom - top < pixel) {
      top = (top + bottom - pixel) / 2;
      bottom = top + pixel;
    }
    // A pixel is filled if its centre is, so between two others a column one pixel wide needs no more.
    if (right - left < 1.5 * pixel && left > xs[0] && right < xs[n]) right -= pixel / 2;
    else corners.push({ x: left, y: top }, { x: left, y: bottom });
    corners.push({ x: right, y: top }, { x: right, y: bottom });
  }

  function finish(): void {
    const many = n >= MANY_COLUMNS && xs[n] - xs[0] >= MANY_COLUMNS * pixel;
    corners = many && pen.addColumns ? [] : null;
    if (corners) {
      const first = Math.floor(xs[0] / pixel + 1e-6);
      xs[0] = (first === filled ? first + 1 : first) * pixel;
      filled = Math.floor(xs[n] / pixel - 1e-6);
      xs[n] = (filled + 1) * pixel;
    }
    const lastPixel = (Math.round(xs[n] / pixel) - 1) * pixel;
    let left = xs[0];
    // The hull of the columns that wait to share the pixel after `left`.
    let top = Infinity;
    let bottom = -Infinity;
    for (let i = 0; i < n; i++) {
      const shared = top <= bottom;
      if (tops[i] < top) top = tops[i];
      if (bottoms[i] > bottom) bottom = bottoms[i];
      const end = i < n - 1 ? Math.round(xs[i + 1] / pixel) * pixel : xs[n];
      const right = i < n - 1 && end > lastPixel ? lastPixel : end;
      if (i < n - 1 && right - left < pixel / 2) continue;
      if (shared && right - left > 1.75 * pixel) {
        const next = (Math.round(left / pixel) + 1) * pixel;
        fill(left, top, next, bottom);
        fill(next, tops[i], right, bottoms[i]);
      } else fill(left, top, right, bottom);
      left = right;
      top = right < end ? tops[i] : Infinity;
      bottom = right < end ? bottoms[i] : -Infinity;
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
