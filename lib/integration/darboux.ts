import { enclose } from '@/lib/expr/enclose';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import type { Interval } from '@/lib/math/interval';
import { enclosed, infinite, none } from '@/lib/math/quantity';
import type { Task } from '@/lib/math/task';

import { areaOf, copyCells, extremum } from './cells';
import { cellEnds, isBlurred } from './edges';
import { Extremes } from './extremes';
import type { Findings } from './findings';
import type { Integrand } from './integrand';
import { Site } from './local/site';
import { monotoneRuns } from './monotone';
import { Pace } from './pace';
import { Partition } from './partition';
import { FORM_COST } from './piece';
import type { CellBounds, DarbouxSums } from './results';
import { sketch } from './sketch';

/** The budget of branch and bound: for one cell, and for all of them together. */
const MAX_ROUNDS = 1024;
const MAX_REFINEMENTS = 6000;
const MAX_EXACT_EDGES = 64;

function sumsOf(cells: CellBounds, partition: Partition, findings: Findings): DarbouxSums {
  const { supLo, supHi, infLo, infHi } = cells;
  const above = findings.positive.bounded === false;
  const below = findings.negative.bounded === false;
  const upper = areaOf(supLo, supHi, partition);
  const lower = areaOf(infLo, infHi, partition);
  const gap = I.sub(upper, lower);
  return {
    n: partition.n,
    upper: above ? infinite(1) : enclosed(upper),
    lower: below ? infinite(-1) : enclosed(lower),
    gap: above || below ? infinite(1) : enclosed({ lo: Math.max(gap.lo, 0), hi: gap.hi }),
    cells,
    cell: (i) => ({
      from: partition.edge(i),
      to: partition.edge(i + 1),
      sup: extremum(supLo[i], supHi[i]),
      inf: extremum(infLo[i], infHi[i]),
    }),
  };
}

function noSums(why: 'undefined' | 'undecided', partition: Partition): DarbouxSums {
  const nothing = none(why);
  const unknown = none('undecided');
  return {
    n: partition.n,
    upper: nothing,
    lower: nothing,
    gap: nothing,
    cells: null,
    cell: (i) => ({
      from: partition.edge(i),
      to: partition.edge(i + 1),
      sup: unknown,
      inf: unknown,
    }),
  };
}

/** Every value on cell i is in `range`, its sup is at least `supLo` and its inf at most `infHi`. */
function narrow(cells: CellBounds, i: number, range: Interval, supLo: number, infHi: number): void {
  if (range.hi < cells.supHi[i]) cells.supHi[i] = range.hi;
  if (range.lo > cells.infLo[i]) cells.infLo[i] = range.lo;
  if (supLo > cells.supLo[i]) cells.supLo[i] = supLo;
  if (infHi < cells.infHi[i]) cells.infHi[i] = infHi;
}

/** Pins each cell on which f is monotone by the values at its edges, and returns the others. */
function* pinMonotone(
  f: Expr,
  partition: Partition,
  cells: CellBounds,
): Generator<undefined, number[], void> {
  const pace = new Pace(f);
  let exactEdges = 0;
  const valueAtEdge = (i: number): Interval => {
    const value = enclose(f, partition.bounds(i));
    if (!isBlurred(value) || exactEdges++ >= MAX_EXACT_EDGES) return value;
    const exact = new Site(f, partition.edge(i)).value;
    return exact.kind === 'value' ? I.intersect(value, exact.bounds) : value;
  };

  const others: number[] = [];
  for (const { first, end, monotone } of yield* monotoneRuns(f, partition)) {
    if (!monotone) {
      others.push(first);
      continue;
    }
    let left = valueAtEdge(first);
    for (let i = first; i < end; i++) {
      const right = valueAtEdge(i + 1);
      narrow(
        cells,
        i,
        I.hull(left, right),
        Math.max(left.lo, right.lo),
        Math.min(left.hi, right.hi),
      );
      left = right;
      if (pace.spend(2)) yield;
    }
  }
  return others;
}

/**
 * Proven Darboux sums on n equal closed cells, with sup and inf over the points where f is defined.
 * Once the verdict and the local forms are known, the first result comes at once, whatever n is.
 */
export function* darbouxSums(integrand: Integrand, n: number): Task<DarbouxSums> {
  const { f, a, b } = integrand;
  const findings = yield* integrand.findings();
  const partition = new Partition(a, b, n);
  const { verdict, sites } = findings;
  if (verdict.kind === 'undefined' || verdict.kind === 'undecided')
    return noSums(verdict.kind, partition);

  const cells = yield* sketch(f, partition, findings);
  const snapshot = (): DarbouxSums => sumsOf(copyCells(cells), partition, findings);
  yield snapshot();

  const pace = new Pace(f);
  const endsOf = cellEnds(f, partition, sites);
  let open: { i: number; search: Extremes }[] = [];
  for (const i of yield* pinMonotone(f, partition, cells)) {
    const search = new Extremes(f, endsOf(i), sites);
    while (search.prepare()) if (pace.spend(FORM_COST)) yield;
    open.push({ i, search });
  }

  // Each pass gives every open cell twice as many rounds as the last.
  for (
    let rounds = 1, left = open.length + pace.budget(MAX_REFINEMENTS);
    open.length > 0;
    rounds *= 2
  ) {
    const share = Math.min(rounds, Math.floor(left / open.length));
    if (share === 0 || rounds > MAX_ROUNDS / 2) break;
    if (rounds > 1) yield snapshot();
    const unfinished: typeof open = [];
    for (const cell of open) {
      const { i, search } = cell;
      let used = 0;
      for (; used < share && search.refine(); used++) if (pace.spend(FORM_COST)) yield;
      narrow(cells, i, search.range(), search.supLo, search.infHi);
      if (used === share) unfinished.push(cell);
      left -= used;
      if (pace.spend(1)) yield;
    }
    open = unfinished;
  }
  return sumsOf(cells, partition, findings);
}
