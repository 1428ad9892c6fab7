/** For drawing, a union of intervals is a flat list of ends: left, right, left, right, … */

/** Points, as intervals whose two ends are equal. */
export function pointEnds(xs: readonly number[]): number[] {
  return xs.flatMap((x) => [x, x]);
}

/** Rectangles between two heights, one over each interval: x0, y0, x1, y1 for each. */
export function cornersOver(ends: readonly number[], bottom: number, top: number): number[] {
  return ends.flatMap((x, i) => [x, i % 2 ? top : bottom]);
}
