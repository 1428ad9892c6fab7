import type { Outcome } from '@/lib/records/outcome';

import { createStorageLock } from './storage-lock';
import type { Store } from './store';
import { StorageError, Transaction } from './transaction';

type Work<T> = (transaction: Transaction) => Promise<T>;

/** The one way to the store. Work is queued, so each piece sees all that was asked before it. */
export interface Storage {
  /** Runs `work` and discards any changes that it makes. */
  view<T>(work: Work<T>): Promise<Outcome<T>>;
  /** Runs `work` and commits its changes. After a failed read nothing is written. */
  transact<T>(work: Work<T>): Promise<Outcome<T>>;
  /** Calls `listener` after each change, until the returned function is called. */
  subscribe(listener: () => void): () => void;
}

export function createStorage(store: Store): Storage {
  const lock = createStorageLock();
  const listeners = new Set<() => void>();

  async function view<T>(work: Work<T>): Promise<Outcome<T>> {
    try {
      return { ok: true, value: await lock(() => work(new Transaction(store))) };
    } catch (error) {
      // A browser that blocks site data refuses the lock itself, before anything is read.
      return { ok: false, fault: error instanceof StorageError ? error.fault : 'read' };
    }
  }

  return {
    view,
    transact: (work) =>
      view(async (transaction) => {
        const value = await work(transaction);
        await transaction.commit();
        if (transaction.changed) listeners.forEach((listener) => listener());
        return value;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** What every service is built from. */
export interface Device {
  storage: Storage;
  now(): number;
  newId(): string;
}
