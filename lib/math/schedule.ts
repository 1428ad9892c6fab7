import type { Task } from './task';

export interface Progress<T> {
  /** The best result so far; null until the task gives one. */
  value: T | null;
  done: boolean;
}

const SLICE_MS = 8;

/** Runs a task for about `budget` milliseconds, and for one step at least. */
export function advance<T>(task: Task<T>, budget: number, value: T | null = null): Progress<T> {
  const deadline = performance.now() + budget;
  do {
    const step = task.next();
    value = step.value ?? value;
    if (step.done) return { value, done: true };
  } while (performance.now() < deadline);
  return { value, done: false };
}

interface Slicing<T> {
  report(progress: Progress<T>): void;
  fail(error: unknown): void;
  /** A task that has something to show goes no further until this many milliseconds have passed. */
  wait?: number;
}

/** Runs the rest of a task between frames, reporting each change. Returns a way to abandon it. */
export function inSlices<T>(
  task: Task<T>,
  { value }: Progress<T>,
  { report, fail, wait = 0 }: Slicing<T>,
): () => void {
  const resumption = performance.now() + wait;
  let timer: ReturnType<typeof setTimeout>;
  function later(): void {
    timer = setTimeout(work, value === null ? 0 : Math.max(0, resumption - performance.now()));
  }
  function work(): void {
    try {
      const before = value;
      const progress = advance(task, SLICE_MS, before);
      value = progress.value;
      if (!progress.done) later();
      if (progress.done || value !== before) report(progress);
    } catch (error) {
      fail(error);
    }
  }
  later();
  return () => clearTimeout(timer);
}
