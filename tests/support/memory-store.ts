import type { Store } from '@/services/store';

/** Fails always, never, or for the keys that the function picks. */
type Failure = boolean | ((key: string) => boolean);

interface Faults {
  failReads: Failure;
  failWrites: Failure;
}

/** The faults can be switched at any time. */
export interface MemoryStore extends Store, Faults {
  entries: Map<string, string>;
  /** The parsed value under a key, or null. */
  json(key: string): unknown;
}

interface Options extends Partial<Faults> {
  /** What is stored at the start: strings as they are, anything else as JSON. */
  initial?: Record<string, unknown>;
}

export function memoryStore({
  initial = {},
  failReads = false,
  failWrites = false,
}: Options = {}): MemoryStore {
  const entries = new Map(
    Object.entries(initial).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const attempt = async (fault: keyof Faults, key: string) => {
    const failure = store[fault];
    if (typeof failure === 'function' ? failure(key) : failure) throw new Error(`${fault}: ${key}`);
  };
  const store: MemoryStore = {
    entries,
    failReads,
    failWrites,
    json: (key) => JSON.parse(entries.get(key) ?? 'null'),
    async get(key) {
      await attempt('failReads', key);
      return entries.get(key) ?? null;
    },
    async set(key, json) {
      await attempt('failWrites', key);
      entries.set(key, json);
    },
    async remove(key) {
      await attempt('failWrites', key);
      entries.delete(key);
    },
  };
  return store;
}
