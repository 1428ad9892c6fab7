import { figureText } from '@/lib/content/pathological/figures';
import { memoise } from '@/lib/math/memoise';
import { clamp } from '@/lib/math/numbers';
import { middleOf } from '@/lib/math/quantity';
import { curveOf, enclosingBand, type Band } from '@/lib/math/weierstrass/band';
import { amplitudeFrom, regimeOf, type Series } from '@/lib/math/weierstrass/series';
import type { Figure, Layer, LayerOf, LegendItem, Range, Scene, View } from '@/lib/plot/figure';
import { wholeRange } from '@/lib/plot/graph-heights';
import { centre, span } from '@/lib/plot/viewport';

import { rowInView, type Analysis, type Probe } from './analyse';
import { drawnTerms, MIN_WIDTH, REACH } from './window';

/** Enough to keep the classic band within about a tenth of the graph's true range. */
const CELLS_A_COLUMN = 12;
const SAMPLES_A_HALF_WAVE = 4;
/** A half wave narrower than this many points is within a quarter of one of its chord. */
const STRAIGHT_HALF_WAVE = 2.3;
const BAND = { color: 's1', opacity: 0.26 } as const;
/** A band thinner than this many points, as that of a smooth W is, would hardly show. */
const THINNEST_BAND = 3;

/** Heights that hold every value, with room beneath for the probe's label. */
function heightsFor(lists: readonly ArrayLike<number>[], least: number): Range {
  const [low, high] = wholeRange(...lists);
  const middle = (low + high) / 2;
  const height = Math.max(high - low, least);
  return [middle - 0.66 * height, middle + 0.56 * height];
}

/** A partial sum at about every point of the view's width, and at each crest and trough of its last term. */
function lineOf(series: Series, { x, width, columns }: View): LayerOf<'line'> {
  const frequency = series.b ** (series.N - 1);
  const halfWaves = span(x) * frequency;
  // Under the classic condition the last term is far the steepest, so the sum turns where it does.
  const zigzag = width < STRAIGHT_HALF_WAVE * halfWaves && regimeOf(series) === 'classic';
  const samples = Math.max(SAMPLES_A_HALF_WAVE, Math.round(clamp(width, 1, columns) / halfWaves));
  const density = frequency * (zigzag ? 1 : samples);
  const [first, last] = [Math.floor(x[0] * density), Math.ceil(x[1] * density)];
  const curve = curveOf(series, [first / density, last / density], last - first);
  return { kind: 'line', ...curve, color: 's1', width: width < 5 * halfWaves ? 1 : 1.6 };
}

/** A pale stroke along the middle of a band that is too thin to see. */
function thickening({ xs, lower, upper }: Band, y: Range, view: View): Layer[] {
  let total = 0;
  for (let i = 0; i < lower.length; i++) total += upper[i] - lower[i];
  if ((total / lower.length / span(y)) * view.height >= THINNEST_BAND) return [];
  const middles = lower.map((_, i) => (xs[i] + xs[i + 1]) / 2);
  const ys = lower.map((low, i) => (low + upper[i]) / 2);
  return [{ kind: 'line', xs: middles, ys, ...BAND, width: THINNEST_BAND }];
}

const legendOf = memoise(1, (drawn: number, N: number): LegendItem[] => [
  { mark: 'line', color: 's1', label: figureText.line(drawn) },
  { mark: 'area', color: 's1', label: figureText.band(N) },
]);

/** The band of `whole`, and within it the line of those of the first N terms that the view resolves. */
function graphScene(whole: Series, N: number, view: View): Scene & { y: Range } {
  const width = span(view.x);
  const band = enclosingBand(whole, view.x, view.columns, CELLS_A_COLUMN);
  const drawn = drawnTerms({ ...whole, N }, width);
  const line = lineOf({ ...whole, N: drawn }, view);
  // Never flatter than the window is wide, so that a smooth crest straightens as it is magnified.
  const y = heightsFor([band.lower, band.upper, line.ys], Math.min(width, 1));
  return {
    y,
    layers: [
      { kind: 'band', ...band, ...BAND },
      ...(drawn < whole.N ? thickening(band, y, view) : []),
      line,
    ],
    legend: legendOf(drawn, whole.N),
  };
}

/** The graph of a partial sum or of the full series, which can be magnified to a width of 1e-6. */
export function weierstrassFigure(series: Series, x: Range): Figure {
  const height = amplitudeFrom(series, 0);
  return {
    x,
    y: [-height, height],
    zoom: { minWidth: MIN_WIDTH, limits: [-REACH, REACH] },
    summary: figureText.summary(series),
    draw: (view) => graphScene(series, series.N, view),
  };
}

function secantLayers({ table }: Analysis, probe: Probe, y: number, view: View): Layer[] {
  const row = rowInView(probe, view.x);
  if (!row) return [];
  const sides = [
    { ...row.backward, color: 's3', dashed: true },
    { ...row.forward, color: 's2', dashed: false },
  ] as const;
  return [
    ...sides.flatMap(({ step, slope, color, dashed }): Layer[] => {
      const xs = [probe.x, probe.x + step];
      const ys = [y, y + step * middleOf(slope)];
      return [
        { kind: 'line', xs, ys, color: 'surface', width: 4.5, opacity: 0.85 },
        { kind: 'line', xs, ys, color, dashed, width: 2 },
        { kind: 'dots', xs: [xs[1]], ys: [ys[1]], color, radius: 3.5 },
      ];
    }),
    {
      kind: 'label',
      x: view.x[0],
      y: view.y[0],
      side: 'ne',
      color: 'ink3',
      text: figureText.secants(table, row.index),
    },
  ];
}

/** The module's main figure: the graph, the probe and, close to it, its two secants. */
export function graphFigure(analysis: Analysis, probeText: string | null, home: Range): Figure {
  const { series, shown, table, probe } = analysis;
  const graph = weierstrassFigure(shown, home);
  return {
    ...graph,
    summary: graph.summary + figureText.probeSummary(probeText),
    draw(view) {
      const scene = graphScene(shown, series.N, view);
      if (!probe || probeText === null || probe.x < view.x[0] || probe.x > view.x[1]) return scene;
      const { x } = probe;
      const y = middleOf((table === 'partial' ? probe.partial : probe.limit).value);
      const side = x > centre(view.x) + span(view.x) / 8 ? 'nw' : 'ne';
      return {
        ...scene,
        layers: [
          ...scene.layers,
          { kind: 'rule', axis: 'x', at: x, color: 's2', dashed: true, width: 1.2 },
          { kind: 'label', x, y: scene.y[0], side, color: 's2', text: figureText.probe(probeText) },
          ...secantLayers(analysis, probe, y, { ...view, y: scene.y }),
          { kind: 'dots', xs: [x], ys: [y], color: 's2', radius: 5 },
        ],
      };
    },
  };
}
