import type { Range, View } from '@/lib/plot/figure';
import { num } from '@/lib/text/rich';

import { group, type Mark } from './chart';
import { caption, polyline, RULED, type Point } from './shapes';

/** Carries the unit square to a part of a figure whose own ranges are both [0, 1]. */
export type Panel = (point: Point) => Point;

/** In points. Each leaves room for labels at the largest size that they take. */
const ROOM = { tick: 4, line: 28, shortNumber: 44, longNumber: 78, overhang: 8 };
/** Of the height that two stacked panels share. */
const SQUARE_SHARE = 0.6;
/** In points. A larger square would show the cells of its shading. */
const LARGEST_SQUARE = 240;

/** A square and a graph. They stand side by side in a wide view, and otherwise the square is on top. */
export function squareAndGraph({ width, height }: View): {
  square: Panel;
  graph: Panel;
  stacked: boolean;
} {
  const panel =
    (left: number, bottom: number, across: number, up: number): Panel =>
    ([x, y]) => [(left + x * across) / width, (bottom + y * up) / height];
  const { line, shortNumber, longNumber, overhang } = ROOM;
  const shared = {
    across: width - shortNumber - longNumber - overhang,
    up: height - 2 * (line + overhang),
  };
  const beside = Math.min(shared.across / 2, height - 2 * line, LARGEST_SQUARE);
  const above = Math.min(SQUARE_SHARE * shared.up, width - 2 * longNumber, LARGEST_SQUARE);
  if (above >= beside) {
    return {
      square: panel((width - above) / 2, height - ROOM.tick - above, above, above),
      graph: panel(longNumber, line, width - longNumber - overhang, shared.up - above),
      stacked: true,
    };
  }
  const left = shortNumber + shared.across / 2 - beside;
  const bottom = (height - beside) / 2;
  return {
    square: panel(left, bottom, beside, beside),
    graph: panel(left + beside + longNumber, bottom, beside, beside),
    stacked: false,
  };
}

/** Numbers spread evenly along the bottom of a panel and up its left side. */
export function ticks(panel: Panel, xs: Range, ys: readonly number[]): Mark {
  return (view) => {
    const tick = (at: Point, value: number, side: 's' | 'w'): Mark => {
      const [x, y] = panel(at);
      const end: Point =
        side === 's' ? [x, y - ROOM.tick / view.height] : [x - ROOM.tick / view.width, y];
      return group(polyline([[x, y], end], RULED), caption(end, num(value), side, 'ink3'));
    };
    return group(
      ...xs.map((value, i) => tick([i, 0], value, 's')),
      ...ys.map((value, i) => tick([0, i / (ys.length - 1)], value, 'w')),
    )(view);
  };
}
