import { integralText as text } from '@/lib/content/integral/text';
import { STEPS } from '@/lib/integration/step';
import { thomaePoints } from '@/lib/math/farey';
import { linspace } from '@/lib/math/numbers';
import { toDouble } from '@/lib/math/rational';
import type { Ink, Layer, LegendItem, Range, View } from '@/lib/plot/figure';
import { graphOf } from '@/lib/plot/graph';

import type { Problem } from './problem';

interface Curve {
  layers: Layer[];
  y: Range;
  legend: LegendItem[];
}

/** A window of width w holds about 0.3·w·Q² fractions with denominators up to Q. */
export function drawableDenominator([from, to]: Range): number {
  return Math.min(5000, Math.floor(60 / Math.sqrt(to - from)));
}

/** A row of dots that stands for a dense set of points at one height. */
export function denseRow({ x, width }: View, y: number, color: Ink, spacing: number): Layer {
  const xs = linspace(x[0], x[1], Math.ceil(width / spacing));
  return { kind: 'dots', xs, ys: xs.map(() => y), radius: 1.3, color };
}

function thomaeCurve(view: View): Curve {
  const most = drawableDenominator(view.x);
  if (most === 0) {
    return {
      layers: [denseRow(view, 1, 's1', 2)],
      y: [-0.03, 1.05],
      legend: [{ mark: 'dot', color: 's1', label: text.legend.thomae(1) }],
    };
  }
  const { xs, ys } = thomaePoints(view.x, 1, most);
  const top = ys[0] ?? 1 / most;
  return {
    layers: [
      { kind: 'dots', xs, ys, radius: ys.map((y) => 0.3 + 3.1 * Math.sqrt(y / top)), color: 's1' },
    ],
    y: [-0.03 * top, 1.05 * top],
    legend: [{ mark: 'dot', color: 's1', label: text.legend.thomae(most) }],
  };
}

/** Where the step function takes each of its values. */
export const STEP_SPANS = STEPS.map(({ from, value }, k) => {
  const next = STEPS[k + 1]?.from;
  return { from: from ? toDouble(from) : -Infinity, to: next ? toDouble(next) : Infinity, value };
});

function stepCurve([a, b]: Range): Curve {
  const spans = STEP_SPANS.filter(({ from, to }) => from <= b && to > a);
  const ends = (side: 'from' | 'to'): Layer => {
    const shown = spans.filter((span) => span[side] >= a && span[side] <= b);
    return {
      kind: 'dots',
      xs: shown.map((span) => span[side]),
      ys: shown.map(({ value }) => value),
      radius: 3.4,
      hollow: side === 'to',
      color: 's1',
    };
  };
  const treads = spans.flatMap(({ from, to, value }) => [
    Math.max(from, a),
    value,
    Math.min(to, b),
    value,
  ]);
  return {
    layers: [{ kind: 'segments', ends: treads, width: 2.5, color: 's1' }, ends('from'), ends('to')],
    y: [0, 3.3],
    legend: [{ mark: 'line', color: 's1', label: text.legend.graph }],
  };
}

/** The graph of the function under study. */
export function curveOf(problem: Problem, view: View): Curve {
  switch (problem.fn) {
    case 'dirichlet':
      return {
        layers: [denseRow(view, 1, 's1', 7), denseRow(view, 0, 's1', 3.5)],
        y: [-0.06, 1.1],
        legend: [{ mark: 'dot', color: 's1', label: text.legend.dirichlet }],
      };
    case 'thomae':
      return thomaeCurve(view);
    case 'step':
      return stepCurve(problem.x);
    case 'expr': {
      const { layers, y, legend } = graphOf(problem.integrand.f, view, { domain: problem.x });
      return {
        layers,
        y: [Math.min(y[0], 0), Math.max(y[1], 0)],
        legend: [{ mark: 'line', color: 's1', label: text.legend.graph }, ...legend],
      };
    }
  }
}
