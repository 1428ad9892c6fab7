import { enclose } from '@/lib/expr/enclose';
import { valueAt } from '@/lib/expr/evaluate';
import { compareReals, fromRational } from '@/lib/expr/real';
import type { Expr } from '@/lib/expr/tree';
import { inspect, resultOf } from '@/lib/integration/inspect';
import * as I from '@/lib/math/interval';
import { bounds, exact, none, type Quantity } from '@/lib/math/quantity';
import { fromDecimal, fromDouble } from '@/lib/math/rational';
import type { Task } from '@/lib/math/task';
import type { Range } from '@/lib/plot/figure';

import type { TypedTerm } from './typed';

/** {|f_n − f| > ε} contains the `inside` pieces, and lies within those and the `unsettled` ones. */
export interface BadSet {
  measure: Quantity;
  inside: Range[];
  unsettled: Range[];
}

const WHOLE: I.Interval = { lo: 0, hi: 1 };
/** Cells are dyadic and no shorter than 2⁻⁴⁰, so their lengths add up exactly in doubles. */
const DEPTH = 40;
const MOST_CELLS = 12_000;
const CELLS_A_SLICE = 24;

function classify(
  g: Expr,
  cell: I.Interval,
  eps: I.Interval,
): 'inside' | 'outside' | 'undefined' | null {
  const side = (range: I.Interval): 'inside' | 'outside' | null => {
    const size = I.abs(range);
    if (size.lo > eps.hi) return 'inside';
    return size.hi <= eps.lo ? 'outside' : null;
  };
  const range = enclose(g, cell);
  if (range.defined !== 'everywhere') return range.defined === 'nowhere' ? 'undefined' : null;
  const plain = side(range);
  if (plain || !range.continuous) return plain;
  return side(resultOf(inspect(g, cell)).range);
}

function joined(cells: I.Interval[]): Range[] {
  const pieces: [number, number][] = [];
  for (const { lo, hi } of cells.sort((a, b) => a.lo - b.lo)) {
    const last = pieces[pieces.length - 1];
    if (last?.[1] === lo) last[1] = hi;
    else pieces.push([lo, hi]);
  }
  return pieces;
}

const lengthOf = (cells: I.Interval[]): number =>
  cells.reduce((sum, { lo, hi }) => sum + (hi - lo), 0);

/** Bisects [0, 1] until each cell is proven to lie on one side of ε, or the budget is spent. */
export function* badSetOf({ difference, error }: TypedTerm, tolerance: number): Task<BadSet> {
  const eps = fromRational(fromDecimal(tolerance));
  // Intervals cannot settle a constant error that equals ε, as 1/n does at n = 10.
  const level = valueAt(error, { exact: null, bounds: WHOLE });
  let open = level.kind === 'value' && compareReals(level, eps) === 0 ? [] : [WHOLE];
  const inside: I.Interval[] = [];
  for (let depth = 0, visited = 0; depth < DEPTH && visited + open.length <= MOST_CELLS; depth++) {
    const halves: I.Interval[] = [];
    for (const cell of open) {
      const side = classify(difference, cell, eps.bounds);
      if (side === 'undefined') return { measure: none('undefined'), inside: [], unsettled: [] };
      const middle = I.midpoint(cell);
      if (side === 'inside') inside.push(cell);
      else if (!side) halves.push({ lo: cell.lo, hi: middle }, { lo: middle, hi: cell.hi });
      if (++visited % CELLS_A_SLICE === 0) yield;
    }
    open = halves;
  }
  const least = lengthOf(inside);
  return {
    measure: open.length > 0 ? bounds(least, least + lengthOf(open)) : exact(fromDouble(least)),
    inside: joined(inside),
    unsettled: joined(open),
  };
}
