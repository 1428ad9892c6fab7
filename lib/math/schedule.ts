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

/** Runs the rest of a task between frames, reporting each change. Returns a way to abandon it. */
export function inSlices<T>(
  task: Task<T>,
  { value }: Progress<T>,
  report: (progress: Progress<T>) => void,
  fail: (error: unknown) => void,
): () => void {
  let timer = setTimeout(function work() {
    try {
      const progress = advance(task, SLICE_MS, value);
      if (!progress.done) timer = setTimeout(work);
      if (progress.done || progress.value !== value) report(progress);
      value = progress.value;
    } catch (error) {
      fail(error);
    }
  });
  return () => clearTimeout(timer);
}
