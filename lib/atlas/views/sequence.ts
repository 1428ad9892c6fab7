import Fraction from 'fraction.js';

import { figureText } from '@/lib/content/convergence/figures';
import { modeText } from '@/lib/content/convergence/modes';
import { integers } from '@/lib/math/numbers';
import { toDouble } from '@/lib/math/rational';
import { ratio, toQuantity, typedPoint, type Closed } from '@/lib/modules/convergence/closed-form';
import type { Mode } from '@/lib/modules/convergence/ids';
import type { Block, Sequence, Tolerance } from '@/lib/modules/convergence/sequence';
import { stillFigure, termFigure } from '@/lib/modules/convergence/term-figure';
import type { Figure } from '@/lib/plot/figure';
import type { Rich } from '@/lib/text/rich';

import { overlay } from './chart';
import { boxes } from './shapes';
import { defineView, type EntryView, type Readout, type Slider } from './view';

/** The ε of every entry's band. */
export const TOLERANCE: Tolerance = ratio(new Fraction(1, 10), '0.1');

export function termSlider(initial: number, max: number): Slider {
  return { label: figureText.termControl, min: 1, max, step: 1, initial, logarithmic: max > 100 };
}

/** The number that a mode of convergence watches. */
export function gauge(mode: Mode, value: Closed | null): Readout {
  const { spokenGauge: name, gauge: symbol } = modeText[mode];
  return { name, symbol, quantity: toQuantity(value) };
}

interface Options {
  n: Slider;
  lookFor: Rich;
  readouts(n: number): Readout[];
}

/** A built-in sequence of the convergence module. */
export function sequenceView(sequence: Sequence, { n, lookFor, readouts }: Options): EntryView {
  return defineView({
    controls: { n },
    lookFor,
    show: (at) => ({ figure: termFigure(sequence, at.n, TOLERANCE), readouts: readouts(at.n) }),
  });
}

/** One on [0, 1], with a point to watch that starts at `x`. */
export function probedSequenceView(
  sequence: Sequence,
  { n, x, lookFor, readouts }: Options & { x: number },
): EntryView {
  return defineView({
    controls: { n, x: { label: figureText.probeControl, min: 0, max: 1, step: 0.01, initial: x } },
    lookFor,
    show(at) {
      const probe = typedPoint(String(at.x));
      return {
        figure: termFigure(sequence, at.n, TOLERANCE, probe),
        readouts: [gauge('pointwise', sequence.errorAt(at.n, probe)), ...readouts(at.n)],
      };
    },
  });
}

/** The first n of a row of blocks on [0, ∞), of which the kth starts at x = k. */
export function marchingBlocks(
  n: number,
  size: (k: number) => { width: number; height: number },
): Figure {
  const block = (k: number): Block => {
    const { width, height } = size(k);
    return { kind: 'block', base: [k, k + width], height, closed: true };
  };
  const eps = toDouble(TOLERANCE.rational);
  const shape = block(n);
  const trail = integers(1, n - 1)
    .map(block)
    .flatMap(({ base, height }) => [base[0], 0, base[1], height]);
  const figure = stillFigure({
    n,
    eps,
    x: [0, Math.max(10, n + 2)],
    heights: [0, 1],
    shape,
    earlier: [],
    badSet: shape.height > eps ? [shape.base] : [],
  });
  return overlay(
    figure,
    boxes(trail, { color: 'outline', label: n > 1 ? figureText.earlier : undefined }),
  );
}
