import { programOf } from '@/lib/expr/program';
import type { Expr } from '@/lib/expr/tree';

/** About a millisecond of interval operations on an engine without a JIT. */
const OPERATIONS_PER_SLICE = 400;
const SHORT_PROGRAM = 8;

/** Tells a task when to yield. It counts work, not time, so results never depend on the device. */
export class Pace {
  private readonly size: number;
  private spent = 0;

  constructor(f: Expr) {
    this.size = programOf(f).length;
  }

  /** A budget meant for a short expression, cut so that a long one takes no longer. */
  budget(count: number): number {
    return Math.ceil(count * Math.min(1, SHORT_PROGRAM / this.size));
  }

  /** Records work worth this many interval evaluations of f, and says whether a slice is over. */
  spend(evaluations: number): boolean {
    this.spent += evaluations * this.size;
    if (this.spent < OPERATIONS_PER_SLICE) return false;
    this.spent = 0;
    return true;
  }
}
