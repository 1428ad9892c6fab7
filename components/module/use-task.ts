import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { advance, inSlices, type Progress } from '@/lib/math/schedule';
import type { Task } from '@/lib/math/task';

const FIRST_SLICE_MS = 4;
/** Inputs this close together are a drag, whose next step would throw any refinement away. */
const REST_MS = 200;

/** Hands an error from a timer or a frame to the error boundary, which sees only React's own calls. */
export function useFailure(): (error: unknown) => void {
  const [, setState] = useState();
  return useCallback(
    (error) =>
      setState(() => {
        throw error;
      }),
    [],
  );
}

/**
 * Runs a task in slices between frames; a quick one ends within the render. A new `start` abandons
 * the old task, whose results are never returned for the new input. Wrap `start` in `useCallback`.
 */
export function useTask<T>(start: () => Task<T> | null): Progress<T> {
  const run = useMemo(() => {
    const task = start();
    return { task, first: task ? advance(task, FIRST_SLICE_MS) : { value: null, done: true } };
  }, [start]);
  const [latest, setLatest] = useState<{ run: typeof run; progress: Progress<T> } | null>(null);
  const fail = useFailure();
  const lastInput = useRef(-Infinity);

  useEffect(() => {
    const now = performance.now();
    const wait = now - lastInput.current < REST_MS ? REST_MS : 0;
    lastInput.current = now;
    if (!run.task || run.first.done) return;
    const report = (progress: Progress<T>): void => setLatest({ run, progress });
    return inSlices(run.task, run.first, { report, fail, wait });
  }, [run, fail]);

  return latest?.run === run ? latest.progress : run.first;
}
