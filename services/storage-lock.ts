import { Mutex } from 'async-mutex';

export type Lock = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs one piece of work at a time, in the order asked. */
export function createStorageLock(): Lock {
  const mutex = new Mutex();
  return (work) => mutex.runExclusive(work);
}
