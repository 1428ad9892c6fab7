import { CONTINUOUS, MAYBE, NOWHERE, type Regularity, SMOOTH } from '@/lib/expr/operation';
import { programOf } from '@/lib/expr/program';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';

/** What is proven of one step of an expression on a cell. */
export interface Reading {
  regularity: Regularity;
  range: Interval;
  /** These three mean something only if the step is continuous. */
  slope: Interval;
  first: Interval;
  last: Interval;
}

const BY_KIND = { value: SMOOTH, undecided: MAYBE, undefined: NOWHERE } as const;

function flat(regularity: Regularity, range: Interval, slope: Interval): Reading {
  return { regularity, range, slope, first: range, last: range };
}

/**
 * Interval evaluation in which the mean value theorem narrows every step before the next uses it.
 * Plain intervals cannot see that x − x² ≥ 0 just right of 0, however small the cell.
 */
export function inspect(f: Expr, cell: Interval): Reading[] {
  const half = { lo: 0, hi: I.scale(I.point(I.width(cell)), 0.5).hi };
  const readings: Reading[] = [];
  for (const step of programOf(f)) {
    if (step.kind === 'x') {
      const [first, last] = [I.point(cell.lo), I.point(cell.hi)];
      readings.push({ regularity: SMOOTH, range: cell, slope: I.ONE, first, last });
      continue;
    }
    if (step.kind === 'constant') {
      const { value } = step;
      const range = value.kind === 'undefined' ? I.ENTIRE : value.bounds;
      readings.push(flat(BY_KIND[value.kind], range, I.ZERO));
      continue;
    }
    const { operation } = step;
    const u = readings[step.u];
    const v = readings[step.v];
    const own = operation.regularity?.(u.range, v.range) ?? SMOOTH;
    const regularity = Math.min(own, u.regularity, v.regularity) as Regularity;
    const plain = operation.interval(u.range, v.range);
    if (regularity < CONTINUOUS) {
      readings.push(flat(regularity, plain, I.ENTIRE));
      continue;
    }
    const slope = operation.series([u.range, u.slope], [v.range, v.slope], plain)[1];
    const first = I.intersect(plain, operation.interval(u.first, v.first));
    const last = I.intersect(plain, operation.interval(u.last, v.last));
    const drift = slope.lo >= 0 || slope.hi <= 0 ? I.ZERO : I.mul(slope, half);
    const range = I.intersect(plain, I.hull(I.add(first, drift), I.sub(last, drift)));
    readings.push({ regularity, range, slope, first, last });
  }
  return readings;
}

/** The reading of the whole expression, which is its last step. */
export function resultOf(readings: readonly Reading[]): Reading {
  return readings[readings.length - 1];
}
