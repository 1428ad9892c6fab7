import { viewText } from '@/lib/content/atlas/views';
import { oncePer } from '@/lib/math/memoise';
import { integers, linspace } from '@/lib/math/numbers';
import type { Layer, Range } from '@/lib/plot/figure';
import { num, type Copy } from '@/lib/text/rich';

import { chart, group, mark, type Mark } from './chart';
import { caption, dots, polyline, RULED, UNIT_SQUARE, type Point } from './shapes';
import type { Showing } from './view';

/** A function of two variables on a square. Its shading is kept, so declare it only once. */
export interface Surface {
  f(x: number, y: number): number;
  /** The range of x and of y. */
  side: Range;
  /** The size of value that gets the deepest shade, and tops the graph beside the map. */
  peak: number;
  summary: string;
}

interface Path {
  at(t: number): Point;
  /** The range of the parameter t. */
  over: Range;
  /** The t of the point to look at. */
  probe: number;
  label: Copy;
}

const CELLS = 120;
const SHADES = 5;
const PATH_STEPS = 400;
/** The map fills the unit square, and the graph of f along the path a like square this far right. */
const GRAPH_LEFT = 1.3;

/** The runs of cells, row by row, where the sign times the value exceeds the level. */
function runsAbove(values: Float64Array, sign: number, level: number): number[] {
  const corners: number[] = [];
  for (let row = 0; row < CELLS; row++) {
    for (let column = 0, start = -1; column <= CELLS; column++) {
      const inside = column < CELLS && sign * values[row * CELLS + column] > level;
      if (inside === start >= 0) continue;
      if (!inside) corners.push(start / CELLS, row / CELLS, column / CELLS, (row + 1) / CELLS);
      start = inside ? column : -1;
    }
  }
  return corners;
}

const shading = oncePer(({ f, side: [from, to], peak }: Surface): Mark => {
  const centre = (i: number): number => from + ((i + 0.5) * (to - from)) / CELLS;
  const values = new Float64Array(CELLS * CELLS).map((_, i) =>
    f(centre(i % CELLS), centre(Math.floor(i / CELLS))),
  );
  const shades = (sign: number, color: 's1' | 's3', label: Copy): Mark => {
    const layers = integers(1, SHADES)
      .map((k) => runsAbove(values, sign, ((k - 0.5) * peak) / SHADES))
      .filter((corners) => corners.length > 0)
      .map((corners): Layer => ({ kind: 'rects', corners, color, opacity: 0.16 }));
    return mark(layers, { mark: 'area', color, label: layers.length > 0 ? label : undefined });
  };
  return group(shades(1, 's1', viewText.positive), shades(-1, 's3', viewText.negative));
});

const tick = (at: Point, value: number, side: 's' | 'w'): Mark =>
  caption(at, num(value), side, 'ink3');

/** A shaded map of a surface with a path across it, beside the graph of f along that path. */
export function surfaceWithPath(surface: Surface, path: Path): Omit<Showing, 'readouts'> {
  const { f, side, peak, summary } = surface;
  /** NaN outside the range, which breaks a line there. */
  const share = (value: number, [from, to]: Range): number => {
    const part = (value - from) / (to - from);
    return Math.abs(part - 0.5) < 0.501 ? part : NaN;
  };
  const onMap = (t: number): Point => [share(path.at(t)[0], side), share(path.at(t)[1], side)];
  const onGraph = (t: number): Point => [
    GRAPH_LEFT + share(t, path.over),
    share(f(...path.at(t)), [-peak, peak]),
  ];
  const ts = Array.from(linspace(...path.over, PATH_STEPS));

  const map = group(shading(surface), polyline(ts.map(onMap), { color: 's2', label: path.label }));
  const frame = { plane: true, axes: 'none', summary } as const;
  return {
    thumbnail: chart({ ...frame, x: [0, 1], y: [0, 1] }, map),
    figure: chart(
      { ...frame, x: [-0.15, GRAPH_LEFT + 1.02], y: [-0.16, 1.16] },
      map,
      UNIT_SQUARE,
      polyline(
        [
          [GRAPH_LEFT, 0],
          [GRAPH_LEFT, 1],
        ],
        RULED,
      ),
      polyline(
        [
          [GRAPH_LEFT, 0.5],
          [GRAPH_LEFT + 1, 0.5],
        ],
        RULED,
      ),
      ...side.flatMap((end, i) => [tick([i, 0], end, 's'), tick([0, i], end, 'w')]),
      ...path.over.map((end, i) => tick([GRAPH_LEFT + i, 0], end, 's')),
      ...[-peak, 0, peak].map((value, i) => tick([GRAPH_LEFT, i / 2], value, 'w')),
      caption([0.5, 1], viewText.map, 'n', 'ink3'),
      caption([GRAPH_LEFT + 0.5, 1], viewText.alongPath, 'n', 'ink3'),
      polyline(ts.map(onGraph), { color: 's2' }),
      dots([onMap(path.probe), onGraph(path.probe)]),
    ),
  };
}
