import { figureText } from '@/lib/content/convergence/figures';
import { isBounded, midpoint, width, type Interval } from '@/lib/math/interval';
import { provenRange, type Quantity } from '@/lib/math/quantity';
import { mapTask, type Task } from '@/lib/math/task';
import type { Figure, Layer, LegendItem } from '@/lib/plot/figure';
import { num } from '@/lib/text/rich';

import { badSetOf } from './bad-set';
import { normOf, supOf } from './distances';
import { LAST_TERM } from './params';
import type { TypedSequence } from './typed';

const TERMS = [1, 2, 3, 5, 8, 12, 20, 31, 50, 81, 125, LAST_TERM];
const TICKS = [1, 10, 100, 2, 5, 20, 50, LAST_TERM];

const SERIES = [
  { name: 'sup', color: 's1', dashed: false },
  { name: 'badMeasure', color: 's2', dashed: true },
  { name: 'norm', color: 's3', dashed: false },
] as const;

/** Enclosures of the three distances at one n; null for one that is infinite or unknown. */
type TrendPoint = { n: number } & Record<(typeof SERIES)[number]['name'], Interval | null>;

/** A plot cannot show a finer share of a height than this. */
const VISIBLE = 0.004;

function* roughly(task: Task<Quantity | null>): Generator<undefined, Interval | null, void> {
  for (;;) {
    const { done, value } = task.next();
    const range = value ? provenRange(value) : null;
    const finite = range && isBounded(range) ? range : null;
    if (done || (finite && width(finite) <= VISIBLE * finite.hi)) return finite;
    yield;
  }
}

/** The distances at a dozen values of n, spread evenly by ratio. It yields each as it is found. */
export function* trendOf(sequence: TypedSequence, p: number, eps: number): Task<TrendPoint[]> {
  let points: TrendPoint[] = [];
  for (const n of TERMS) {
    const term = sequence(n);
    const sup = yield* roughly(supOf(term));
    const badMeasure = yield* roughly(mapTask(badSetOf(term, eps), ({ measure }) => measure));
    const norm = yield* roughly(normOf(term, p));
    points = [...points, { n, sup, badMeasure, norm }];
    yield points;
  }
  return points;
}

/** The distances against n on a logarithmic axis. A vertical bar spans each enclosure. */
export function trendFigure(points: readonly TrendPoint[], current: number): Figure {
  const top =
    Math.max(0, ...points.flatMap((point) => SERIES.map(({ name }) => point[name]?.hi ?? 0))) || 1;
  const xs = points.map(({ n }) => Math.log(n));
  const layers = SERIES.flatMap(({ name, color, dashed }): Layer[] => {
    const ranges = points.map((point) => point[name]);
    const ys = ranges.map((range) => (range ? midpoint(range) : NaN));
    const ends = ranges.flatMap((range, i) => (range ? [xs[i], range.lo, xs[i], range.hi] : []));
    return [
      { kind: 'line', xs, ys, color, dashed, width: 1.4 },
      { kind: 'segments', ends, color, width: 1.4 },
      { kind: 'dots', xs, ys, color, radius: 2.6 },
    ];
  });
  const legend = SERIES.map(({ name, color, dashed }): LegendItem => ({
    mark: dashed ? 'dashed' : 'line',
    color,
    label: figureText.trendLegend[name],
  }));
  if (points.some((point) => SERIES.some(({ name }) => !point[name])))
    legend.push({ mark: 'none', color: 'ink3', label: figureText.leftOut });
  const at = Math.log(current);
  return {
    x: [0, Math.log(LAST_TERM)],
    y: [0, 1.1 * top],
    summary: figureText.trendSummary,
    draw: () => ({
      layers: [
        { kind: 'rule', axis: 'x', at, color: 'ink3', width: 1, dashed: true },
        ...layers,
        {
          kind: 'label',
          x: at,
          y: 1.1 * top,
          text: figureText.currentTerm,
          side: 'se',
          color: 'ink3',
        },
      ],
      xTicks: TICKS.map((n) => ({ at: Math.log(n), label: num(n) })),
      legend,
    }),
  };
}
