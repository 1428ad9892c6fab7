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

/** A computation that several callers may advance in turn. It has a `result` once it has ended. */
export class Job<T> {
  result: T | undefined;
  private readonly task: Generator<unknown, T, void>;

  constructor(task: Generator<unknown, T, void>) {
    this.task = task;
  }

  *rest(): Generator<undefined, T, void> {
    while (this.result === undefined) {
      const step = this.task.next();
      if (step.done) this.result = step.value;
      else yield;
    }
    return this.result;
  }
}

/** The job's result if it comes within this frame. Otherwise the caller is run again once it has. */
export type Attempt = <T>(job: Job<T>) => T | undefined;

const ATTEMPT_MS = 8;

/** What `make` gives at once and, if it had to do without some jobs, again when they have ended. */
export function* inStages<T>(make: (attempt?: Attempt) => T, now = Date.now): Task<T> {
  const deadline = now() + ATTEMPT_MS;
  const late: Job<unknown>[] = [];
  const draft = make((job) => {
    const rest = job.rest();
    while (!rest.next().done && now() < deadline);
    if (job.result === undefined) late.push(job);
    return job.result;
  });
  if (late.length === 0) return draft;
  yield draft;
  for (const job of late) yield* job.rest();
  return make();
}
