import { viewText } from '@/lib/content/atlas/views';
import { memoise, oncePer } from '@/lib/math/memoise';
import { integers, linspace } from '@/lib/math/numbers';
import { roundUp } from '@/lib/modules/convergence/marks';
import type { Layer, Range } from '@/lib/plot/figure';
import type { Copy } from '@/lib/text/rich';

import { chart, group, mark, type Mark } from './chart';
import { squareAndGraph, ticks, type Panel } from './panels';
import { caption, dots, polyline, region, RULED, UNIT_SQUARE, type Point } from './shapes';
import type { Showing } from './view';

/** A function of two variables on a square. Its shading is kept, so declare it only once. */
export interface Surface {
  f(x: number, y: number): number;
  /** The range of x and of y. */
  side: Range;
  /** The size of value that gets the deepest shade. The graph along a path is at least this tall. */
  peak: number;
  /** f(0, 0), to be marked where f is discontinuous there. A path must then reach it at t = 0. */
  atOrigin?: number;
  summary: string;
}

interface Path {
  at(t: number): Point;
  /** The range of the parameter t. */
  over: Range;
  /** The t of the point to look at. */
  probe?: number;
  label: Copy;
}

const CELLS = 120;
const SHADES = 5;
const PATH_STEPS = 400;
const SAMPLES_A_POINT = 2;
/** This close to the origin, f along a path has its limit to within what can be drawn. */
const NEARLY_ZERO = 1e-9;
/** A height that passes a round number by this share of it has only been rounded up. */
const ROUNDING = 1e-9;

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

const SIGNS = [
  { sign: 1, color: 's1', label: viewText.positive },
  { sign: -1, color: 's3', label: viewText.negative },
] as const;

/** For each sign that f takes, the runs of every shade. */
const shadesOf = oncePer(({ f, side: [from, to], peak }: Surface) => {
  const centre = (i: number): number => from + ((i + 0.5) * (to - from)) / CELLS;
  const values = new Float64Array(CELLS * CELLS).map((_, i) =>
    f(centre(i % CELLS), centre(Math.floor(i / CELLS))),
  );
  return SIGNS.map(({ sign, ...style }) => ({
    sign,
    ...style,
    shades: integers(1, SHADES).map((k) => runsAbove(values, sign, ((k - 0.5) * peak) / SHADES)),
  })).filter(({ shades }) => shades[0].length > 0);
});

/** The map between two corners. They stay put during a drag, for the figure and its thumbnail. */
const shadingOf = oncePer((surface: Surface) =>
  memoise(2, (x0: number, y0: number, x1: number, y1: number): Mark => {
    const placed = (part: number, i: number): number =>
      i % 2 ? y0 + part * (y1 - y0) : x0 + part * (x1 - x0);
    const marks = shadesOf(surface).map(({ shades, color, label }) => {
      const layers = shades.map((runs): Layer => ({
        kind: 'rects',
        corners: runs.map(placed),
        color,
        opacity: 0.16,
      }));
      return mark(layers, { mark: 'area', color, label });
    });
    return group(...marks);
  }),
);

const share = (value: number, [from, to]: Range): number => (value - from) / (to - from);

/** A shaded map of a surface with a path across it, and the whole graph of f along that path. */
export function surfaceWithPath(surface: Surface, path: Path): Omit<Showing, 'readouts'> {
  const { f, side, peak, atOrigin, summary } = surface;
  const { at, over, probe, label } = path;
  const ts = Array.from(linspace(...over, PATH_STEPS));
  const heightAt = (t: number): number => f(...at(t));
  const highest =
    Math.max(...ts.map(heightAt).filter(Number.isFinite).map(Math.abs)) * (1 - ROUNDING);
  const top = highest > peak ? roundUp(highest) : peak;

  const onMap = (t: number): Point => {
    const [x, y] = at(t);
    return [share(x, side), share(y, side)];
  };
  const map = (panel: Panel): Mark =>
    group(
      shadingOf(surface)(...panel([0, 0]), ...panel([1, 1])),
      polyline(ts.map(onMap).map(panel), { color: 's2', label }),
    );

  const both: Mark = (view) => {
    const { square, graph, stacked } = squareAndGraph(view);
    const onGraph = (t: number, y: number): Point => graph([share(t, over), share(y, [-top, top])]);
    const axis = over.map((t) => onGraph(t, 0));
    const steps = Math.ceil(Math.max(PATH_STEPS, SAMPLES_A_POINT * view.width));
    const samples = Array.from(linspace(...over, steps), (t): Point => [t, heightAt(t)]);
    const areas = shadesOf(surface).map(({ sign, color }) => {
      const edge = samples.map(([t, y]) => onGraph(t, sign * y > 0 ? y : 0));
      return region([axis[0], ...edge, axis[1]], { color });
    });
    const point = (t: number, y: number): Point[] => [square(onMap(t)), onGraph(t, y)];
    const origin = (value: number): Mark[] => {
      const limit = heightAt(NEARLY_ZERO);
      return [
        ...(Math.abs(limit - value) > top / 1000
          ? [dots([onGraph(0, limit)], { hollow: true, radius: 3 })]
          : []),
        dots(point(0, value), { color: 'ink', radius: 3, label: viewText.atOrigin }),
      ];
    };
    return group(
      polyline(UNIT_SQUARE.map(square), RULED),
      map(square),
      ticks(square, side, side),
      caption(square(stacked ? [1, 0.85] : [0.5, 1]), viewText.map, stacked ? 'e' : 'n', 'ink3'),
      ...areas,
      polyline(axis, RULED),
      polyline([graph([0, 1]), graph([0, 0]), graph([1, 0])], RULED),
      ticks(graph, over, [-top, 0, top]),
      caption(graph([0.5, stacked ? 0 : 1]), viewText.alongPath, stacked ? 's' : 'n', 'ink3'),
      polyline(
        samples.map(([t, y]) => onGraph(t, y)),
        { color: 's2' },
      ),
      ...(atOrigin === undefined ? [] : origin(atOrigin)),
      ...(probe === undefined
        ? []
        : [dots(point(probe, heightAt(probe)), { label: viewText.probe })]),
    )(view);
  };

  const frame = { x: [0, 1], y: [0, 1], axes: 'none', summary } as const;
  return {
    thumbnail: chart(
      { ...frame, plane: true },
      map((point) => point),
    ),
    figure: chart(frame, both),
  };
}
