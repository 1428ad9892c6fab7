import type { Lock } from './storage-lock';

/** Runs one piece of work at a time across all tabs, in the order asked. */
export function createStorageLock(): Lock {
  return async (work) => navigator.locks.request('storage', work);
}
