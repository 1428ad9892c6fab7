import { useEffect, useMemo, useState } from 'react';

import type { Task } from '@/lib/math/task';

export interface Progress<T> {
  /** The best result so far; null until the task gives one. */
  value: T | null;
  done: boolean;
}

const FIRST_SLICE_MS = 4;
const SLICE_MS = 8;

function advance<T>(task: Task<T> | null, budget: number, value: T | null): Progress<T> {
  if (!task) return { value: null, done: true };
  const deadline = performance.now() + budget;
  do {
    const step = task.next();
    value = step.value ?? value;
    if (step.done) return { value, done: true };
  } while (performance.now() < deadline);
  return { value, done: false };
}

/**
 * Runs a task in slices between frames; a quick one ends within the render. A new `start` abandons
 * the old task, whose results are never returned for the new input. Wrap `start` in `useCallback`.
 */
export function useTask<T>(start: () => Task<T> | null): Progress<T> {
  const run = useMemo(() => {
    const task = start();
    return { task, first: advance(task, FIRST_SLICE_MS, null) };
  }, [start]);
  const [latest, setLatest] = useState<{ run: typeof run; progress: Progress<T> } | null>(null);

  useEffect(() => {
    if (run.first.done) return;
    let progress = run.first;
    let timer = setTimeout(function work() {
      const before = progress.value;
      progress = advance(run.task, SLICE_MS, before);
      if (progress.done || progress.value !== before) setLatest({ run, progress });
      if (!progress.done) timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [run]);

  return latest?.run === run ? latest.progress : run.first;
}
