import { enclose } from '@/lib/expr/enclose';
import { approximate } from '@/lib/expr/real';
import { sample } from '@/lib/expr/sample';
import type { Expr } from '@/lib/expr/tree';
import * as I from '@/lib/math/interval';
import { clamp } from '@/lib/math/numbers';
import { estimate, none, type Quantity } from '@/lib/math/quantity';
import type { Task } from '@/lib/math/task';

import type { Integrand } from './integrand';
import { Site } from './local/site';
import { monotoneRuns } from './monotone';
import { Pace } from './pace';
import { Partition } from './partition';
import type { CellBounds, DarbouxSums, SampledSums } from './results';

const SAMPLES_PER_BATCH = 1024;
/** Fewer samples than this cost less than trying to prove them needless. */
const FEW_SAMPLES = 400;
/** The budget for checking samples that rounding may have spoilt, in interval evaluations. */
const MAX_CHECKING = 100_000;
const EXACT_COST = 20;

/** Samples on an even grid, with those that may sit on a jump, a hole or a pole worked out exactly. */
class Sampler {
  undefinedCount = 0;
  private budget = MAX_CHECKING;
  private readonly f: Expr;
  private readonly grid: Partition;
  readonly perCell: number;
  private readonly pace: Pace;

  constructor({ f, a, b }: Integrand, n: number, perCell: number) {
    this.f = f;
    this.grid = new Partition(a, b, n * perCell);
    this.perCell = perCell;
    this.pace = new Pace(f);
  }

  /** The values at points `first` to `last` of the grid. */
  *batch(first: number, last: number): Generator<undefined, Float64Array, void> {
    const { f, grid, perCell } = this;
    const [start, length] = [approximate(grid.a), approximate(grid.length)];
    const xs = new Float64Array(last - first + 1);
    for (let k = first; k <= last; k++) xs[k - first] = start + (length * k) / grid.n;
    const ys = sample(f, xs);
    yield;

    const runs = [[first, last]];
    for (let run = runs.pop(); run && this.budget > 0; run = runs.pop()) {
      const [from, to] = run;
      const { defined, continuous } = enclose(f, I.hull(grid.bounds(from), grid.bounds(to)));
      // Inside a cell, either side of a jump gives a value that f does take there.
      const hasEdge = Math.ceil(from / perCell) * perCell <= to;
      const doubtful = defined === 'maybe' || (!continuous && hasEdge);
      if (defined === 'nowhere') {
        ys.fill(NaN, from - first, to - first + 1);
        this.undefinedCount += to - from + 1;
      } else if (doubtful && from < to) {
        const middle = (from + to) >> 1;
        runs.push([from, middle], [middle + 1, to]);
      } else if (doubtful) {
        const { value } = new Site(f, grid.edge(from));
        if (value.kind === 'undefined') this.undefinedCount++;
        if (value.kind !== 'undecided') {
          ys[from - first] = value.kind === 'value' ? approximate(value) : NaN;
        }
      }
      const cost = from === to && doubtful ? EXACT_COST : 2;
      this.budget -= cost;
      if (this.pace.spend(cost)) yield;
    }
    return ys;
  }
}

/**
 * Sums from the largest and least of m ≥ 2 evenly spaced samples of each cell, its edges included.
 * Where f is monotone those are the two at the edges, and no others are taken.
 * Cancellation can give a sample that f never takes, so each is held to its cell's `proven` range.
 */
export function* sampledSums(
  integrand: Integrand,
  n: number,
  m: number,
  proven: CellBounds | null = null,
): Task<SampledSums> {
  const partition = new Partition(integrand.a, integrand.b, n);
  const all = new Sampler(integrand, n, m - 1);
  const edges = new Sampler(integrand, n, 1);
  const max = new Float64Array(n);
  const min = new Float64Array(n);
  let [upper, lower, gap] = [0, 0, 0];
  let [y] = yield* all.batch(0, 0);

  /** Takes in the cells first ≤ i < end, from their samples after the first edge. */
  const tally = (first: number, end: number, ys: Float64Array): void => {
    const perCell = ys.length / (end - first);
    for (let i = first, k = 0; i < end; i++) {
      let most = y >= -Infinity ? y : -Infinity;
      let least = y <= Infinity ? y : Infinity;
      for (let j = 0; j < perCell; j++) {
        const value = ys[k++];
        if (value > most) most = value;
        if (value < least) least = value;
      }
      y = ys[k - 1];
      if (proven && least <= most) {
        most = clamp(most, proven.infLo[i], proven.supHi[i]);
        least = clamp(least, proven.infLo[i], proven.supHi[i]);
      }
      upper += max[i] = most < least ? NaN : most;
      lower += min[i] = most < least ? NaN : least;
      gap += most - least;
    }
  };

  for (const run of yield* monotoneRuns(integrand.f, partition, Math.ceil(FEW_SAMPLES / m))) {
    const sampler = run.monotone ? edges : all;
    const { perCell } = sampler;
    const cellsPerBatch = Math.ceil(SAMPLES_PER_BATCH / perCell);
    for (let first = run.first; first < run.end; first += cellsPerBatch) {
      const end = Math.min(first + cellsPerBatch, run.end);
      tally(first, end, yield* sampler.batch(first * perCell + 1, end * perCell));
    }
  }

  const { verdict } = yield* integrand.findings();
  const width = approximate(partition.width());
  const area = (heights: number): Quantity => {
    if (verdict.kind === 'undefined') return none('undefined');
    return Number.isFinite(heights * width)
      ? estimate(heights * width, 'sampling')
      : none('undecided');
  };
  const { undefinedCount } = all;
  return { n, upper: area(upper), lower: area(lower), gap: area(gap), max, min, undefinedCount };
}

/**
 * The cell in which sampling is proven to miss the most, if either sampled sum is off by a unit of
 * its last digit shown.
 */
export function missedCell(sampled: SampledSums, proven: DarbouxSums, digits = 4): number | null {
  const { cells, n } = proven;
  if (!cells || sampled.n !== n) return null;

  const missOf = (
    bounds: Float64Array,
    samples: Float64Array,
    sign: 1 | -1,
  ): { i: number; by: number } => {
    const worst = { i: 0, by: 0 };
    let [missed, sum, size] = [0, 0, 0];
    for (let i = 0; i < n; i++) {
      const by = sign * (bounds[i] - samples[i]);
      if (by > 0) missed += by;
      if (by > worst.by) Object.assign(worst, { i, by });
      sum += samples[i];
      size += Math.abs(samples[i]);
    }
    // The second term stands for rounding in the samples, where their sum is about 0.
    const visible = missed > Math.abs(sum) * 10 ** (1 - digits) + size * 1e-12;
    return visible ? worst : { i: 0, by: 0 };
  };

  const [above, below] = [
    missOf(cells.supLo, sampled.max, 1),
    missOf(cells.infHi, sampled.min, -1),
  ];
  const worst = above.by >= below.by ? above : below;
  return worst.by > 0 ? worst.i : null;
}
