import { modeText } from '@/lib/content/convergence/modes';
import { mapText } from '@/lib/content/convergence/map';
import { linspace } from '@/lib/math/numbers';
import type { Figure, Ink, Layer, LegendItem, View } from '@/lib/plot/figure';

import { MODES, type Mode } from './ids';
import type { Implication } from './implications';

type Point = readonly [x: number, y: number];

/** Half the size of a mode's box, in points. */
const BOX: Point = [33, 14];
const HEAD = 7;

/** In points, from the lower left corner. */
function placesIn({ width, height }: View): Record<Mode, Point> {
  const [left, right, low, high] = [BOX[0] + 2, width - BOX[0] - 2, BOX[1] + 2, height - 62];
  return {
    uniform: [left, high],
    pointwise: [width / 2, high],
    ae: [right, high],
    lp: [left, low],
    measure: [right, low],
  };
}

/** Where the ray from a box's centre towards a point leaves the box, with a small gap. */
function exit([x, y]: Point, towards: Point): Point {
  const [dx, dy] = [towards[0] - x, towards[1] - y];
  const t = Math.min((BOX[0] + 4) / Math.abs(dx), (BOX[1] + 4) / Math.abs(dy));
  return [x + t * dx, y + t * dy];
}

/** An arrow between two boxes that bows towards `control`, as its shaft and its head. */
function arrow(from: Point, control: Point, to: Point): { shaft: Point[]; head: Point[] } {
  const [start, tip] = [exit(from, control), exit(to, control)];
  const along = (t: number, i: number): number =>
    (1 - t) ** 2 * start[i] + 2 * t * (1 - t) * control[i] + t ** 2 * tip[i];
  const heading = Math.atan2(tip[1] - control[1], tip[0] - control[0]);
  const barb = (turn: number): Point => [
    tip[0] - HEAD * Math.cos(heading + turn),
    tip[1] - HEAD * Math.sin(heading + turn),
  ];
  return {
    shaft: Array.from(linspace(0, 1, 24), (t) => [along(t, 0), along(t, 1)]),
    head: [barb(0.5), tip, barb(-0.5)],
  };
}

const KEYS = {
  always: { mark: 'line', color: 's1', label: mapText.legend.always },
  finiteOnly: { mark: 'hollow', color: 's3', label: mapText.legend.finiteOnly },
  partial: { mark: 'dashed', color: 's2', label: mapText.legend.partial },
} satisfies Record<string, LegendItem>;

const theoremsOf = (pair: Implication) => (pair.holds ? pair.chain : pair.partial);

/** An arrow for each single theorem between two modes. Those behind the chosen pair are bold. */
export function mapFigure(pairs: readonly Implication[], chosen: Implication): Figure {
  return {
    x: [0, 1],
    y: [0, 1],
    axes: 'none',
    summary: mapText.summary,
    draw(view) {
      const places = placesIn(view);
      const path = (points: Point[]): { xs: number[]; ys: number[] } => ({
        xs: points.map(([x]) => x / view.width),
        ys: points.map(([, y]) => y / view.height),
      });
      const layers: Layer[] = [];
      const keys = new Set<LegendItem>();
      for (const pair of pairs.filter((each) => theoremsOf(each).length === 1)) {
        const [theorem] = theoremsOf(pair);
        const [from, to] = [places[pair.from], places[pair.to]];
        const level = from[1] === to[1];
        const bow: Point = pair.holds ? [0, 0] : level ? [0, 64] : [-30, 0];
        const { shaft, head } = arrow(
          from,
          [(from[0] + to[0]) / 2 + bow[0], (from[1] + to[1]) / 2 + bow[1]],
          to,
        );
        const key = pair.holds
          ? KEYS[pair.needsFiniteMeasure ? 'finiteOnly' : 'always']
          : KEYS.partial;
        const stroke = {
          color: key.color,
          width: theoremsOf(chosen).includes(theorem) ? 2.8 : 1.3,
        };
        layers.push(
          { kind: 'line', ...path(shaft), ...stroke, dashed: !pair.holds },
          { kind: 'line', ...path(head), ...stroke },
        );
        keys.add(key);
        if (key === KEYS.finiteOnly)
          layers.push({ kind: 'dots', ...path([shaft[12]]), color: key.color, hollow: true });
        if (pair.holds) continue;
        const { xs, ys } = path([shaft[level ? 12 : 17]]);
        const text = mapText.converses[theorem.id];
        layers.push({
          kind: 'label',
          x: xs[0],
          y: ys[0],
          text,
          side: level ? 'n' : 'w',
          color: key.color,
        });
      }
      for (const mode of MODES) {
        const [x, y] = places[mode];
        const { xs, ys } = path([
          [x - BOX[0], y - BOX[1]],
          [x + BOX[0], y + BOX[1]],
          [x, y],
        ]);
        const color: Ink = mode === chosen.from || mode === chosen.to ? 's1' : 'outline';
        layers.push(
          {
            kind: 'rects',
            corners: [xs[0], ys[0], xs[1], ys[1]],
            color,
            edge: color,
            opacity: color === 's1' ? 0.18 : 0.04,
          },
          {
            kind: 'label',
            x: xs[2],
            y: ys[2],
            text: modeText[mode].short,
            side: 'center',
            color: 'ink',
          },
        );
      }
      return { layers, legend: Object.values(KEYS).filter((key) => keys.has(key)) };
    },
  };
}
