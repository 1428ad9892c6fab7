import Fraction from 'fraction.js';

import { shapeText } from '@/lib/content/fractal/shapes';
import { boxCover, finestK, type Cover } from '@/lib/math/box-count';
import { FRACTALS, intPower, type Shape } from '@/lib/math/fractals';
import * as I from '@/lib/math/interval';
import { leastSquares, type Line } from '@/lib/math/least-squares';
import { memoise } from '@/lib/math/memoise';
import { integers } from '@/lib/math/numbers';
import { bounds, closedForm, estimate, exact, none, type Quantity } from '@/lib/math/quantity';

import type { FractalParams } from './params';

export const SEGMENT_BUDGET = 20_000;
const LEAST_ROWS = 3;

export interface BoxRow {
  k: number;
  cover: Cover;
  /** ln(1/ε) and ln N(ε). */
  x: number;
  y: number;
  /** The slope from the row before. */
  step: Quantity | null;
}

export interface FractalAnalysis {
  rows: BoxRow[];
  chosen: BoxRow;
  /** True when kMax asks for boxes smaller than a piece of the figure. */
  cutShort: boolean;
  /** Null with fewer than three rows. */
  fit: Line | null;
  /** The lowest level that has a fit. */
  levelForFit: number;
  slope: Quantity;
  dimension: Quantity;
  /** The stage's length, or its share of the first triangle's area. */
  size: Quantity;
  /** A bound on the Hausdorff distance from the stage to the limit. */
  distance: Quantity;
  /** Below the chosen level when that and its boxes would exceed the budget. */
  drawnLevel: number;
}

/**
 * From one stage to the next, the size is multiplied by `growth`. The limit is within `reach`
 * times a piece's length of a stage: half a gap, the height of a bump, or a hole's inradius.
 */
const STAGES: Record<Shape, { growth: Fraction; reach: I.Interval }> = {
  cantor: { growth: new Fraction(2, 3), reach: I.div(I.ONE, I.point(6)) },
  koch: { growth: new Fraction(4, 3), reach: I.div(I.sqrt(I.point(3)), I.point(6)) },
  sierpinski: { growth: new Fraction(3, 4), reach: I.div(I.sqrt(I.point(3)), I.point(12)) },
};

/** The parameters allow fewer than 150 covers, so each is counted once and kept. */
const coverOf = memoise(150, boxCover);

/** The d with copies · base⁻ᵈ = 1. */
export function similarityDimension(shape: Shape): I.Interval {
  const { copies, base } = FRACTALS[shape];
  return I.div(I.ln(I.point(copies)), I.ln(I.point(base)));
}

export function analyse({ shape, level, kMax, grid, k }: FractalParams): FractalAnalysis {
  const { copies, base, edges } = FRACTALS[shape];
  const last = Math.min(kMax, finestK(shape, level, grid));
  const rows = integers(0, last)
    .map((i) => coverOf(shape, level, grid, i))
    .map((cover, i, all) => ({
      k: i,
      cover,
      x: Math.log(cover.across),
      y: Math.log(cover.count),
      step:
        i > 0 ? estimate(Math.log(cover.count / all[i - 1].count) / Math.log(grid), 'fit') : null,
    }));
  const chosen = rows[Math.min(k, last)];
  const fit =
    rows.length < LEAST_ROWS
      ? null
      : leastSquares(
          rows.map((row) => row.x),
          rows.map((row) => row.y),
        );

  let levelForFit = 0;
  while (finestK(shape, levelForFit, grid) + 1 < LEAST_ROWS) levelForFit++;
  let drawnLevel = level;
  while (edges * intPower(copies, drawnLevel) + chosen.cover.count > SEGMENT_BUDGET) drawnLevel--;

  const { growth, reach } = STAGES[shape];
  return {
    rows,
    chosen,
    cutShort: last < kMax,
    fit,
    levelForFit,
    slope: fit ? estimate(fit.slope, 'fit') : none('undecided'),
    dimension: closedForm(shapeText[shape].dimension, similarityDimension(shape)),
    size: exact(growth.pow(level)),
    distance: bounds(-Infinity, I.div(reach, I.point(intPower(base, level))).hi),
    drawnLevel,
  };
}
