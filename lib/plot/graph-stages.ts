import { programOf } from '@/lib/expr/program';
import type { Expr } from '@/lib/expr/tree';
import { memoise } from '@/lib/math/memoise';
import { clamp } from '@/lib/math/numbers';
import { finish, Job } from '@/lib/math/task';

import type { Range, View } from './figure';
import { type Outline, outline } from './graph-outline';
import { span } from './viewport';

export type GraphView = Pick<View, 'x' | 'columns' | 'moving' | 'attempt'>;

const HALVINGS = { resting: 1200, moving: 300 };
const MOVING_COLUMNS = 250;
const FEWEST_COLUMNS = 200;
const DRAFT_COLUMNS = 64;
/** A longer expression gets fewer columns and halvings, so that typing it stays responsive. */
const AFFORDABLE_STEPS = 16;
/** The share of a window that an earlier outline must cover to stand in for its own. */
const LEAST_COVER = 2 / 3;

interface Work {
  job(from: number, to: number, columns: number, budget: number): Job<Outline>;
  /** The outline that was finished last. */
  latest?: Outline;
  /** Goes on though the window has moved, or a long gesture would finish nothing. */
  pending?: Job<Outline>;
}

/** The work on an expression, by its domain. Dragging a slider often redraws the same graph. */
const workOn = memoise(
  8,
  (expr: Expr) =>
    memoise(2, (_domain: Range): Work => ({
      job: memoise(5, (...grid) => new Job(outline(expr, ...grid))),
    })),
  (expr) => expr,
);

function canStandIn({ columnEnds: xs }: Outline, x: Range): boolean {
  const covered = Math.min(xs[xs.length - 1], x[1]) - Math.max(xs[0], x[0]);
  return covered >= LEAST_COVER * span(x) && DRAFT_COLUMNS * (xs[1] - xs[0]) <= span(x);
}

/**
 * The outline over a window within the domain. While a slow one is under way, that of a nearby
 * window stands in for it, or else a rough draft.
 */
export function outlineNow(
  expr: Expr,
  domain: Range,
  { x, columns, moving, attempt }: GraphView,
): Outline {
  const work = workOn(expr)(domain);
  const effort = Math.min(1, AFFORDABLE_STEPS / programOf(expr).length);
  const most = moving ? Math.min(columns, MOVING_COLUMNS) : columns;
  const halvings = effort * HALVINGS[moving ? 'moving' : 'resting'];
  const job = work.job(...x, clamp(Math.round(effort * most), FEWEST_COLUMNS, most), halvings);
  if (!attempt || job.result) {
    work.pending = undefined;
    return (work.latest = finish(job.rest()));
  }

  const earlier = work.pending && attempt(work.pending);
  const own = attempt(job);
  work.latest = own ?? earlier ?? work.latest;
  if (own || earlier) work.pending = undefined;
  if (own) return own;
  work.pending ??= job;
  if (work.latest && canStandIn(work.latest, x)) return work.latest;
  return finish(work.job(...x, Math.ceil(effort * DRAFT_COLUMNS), 0).rest());
}
