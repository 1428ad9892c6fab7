/**
 * A long computation that can be paused and abandoned. It yields about every millisecond of work,
 * either nothing or a result that is already sound, and returns its best result.
 */
export type Task<T> = Generator<T | undefined, T, void>;

/** Runs a task to its end in one go. */
export function finish<T>(task: Generator<unknown, T, void>): T {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** A task as one stage of another: it pauses as before, but keeps its partial results to itself. */
export function* quietly<T>(task: Generator<unknown, T, void>): Generator<undefined, T, void> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield;
  }
}

export function* mapTask<T, U>(task: Task<T>, map: (value: T) => U): Task<U> {
  for (;;) {
    const step = task.next();
    if (step.done) return map(step.value);
    yield step.value === undefined ? undefined : map(step.value);
  }
}
