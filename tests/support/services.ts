import type { Outcome } from '@/lib/records/outcome';
import { createAllData } from '@/services/all-data';
import { createExperiments } from '@/services/experiments';
import type { IncomingFile } from '@/services/incoming-file';
import { createBanach, createPractice } from '@/services/progress';
import { createStorage } from '@/services/storage';

import { memoryStore } from './memory-store';

let ids = 0;

/** The services of one device, over a memory store and a clock that ticks when read. */
export function memoryServices(options?: Parameters<typeof memoryStore>[0]) {
  const store = memoryStore(options);
  const storage = createStorage(store);
  let time = Date.UTC(2027, 0, 1);
  const device = { storage, now: () => ++time, newId: () => `id-${++ids}` };
  return {
    store,
    storage,
    experiments: createExperiments(device),
    banach: createBanach(device),
    practice: createPractice(device),
    allData: createAllData(device, () => {}),
  };
}

/** The value of an outcome that must succeed. */
export async function succeeded<T>(pending: Promise<Outcome<T, unknown>>): Promise<T> {
  const outcome = await pending;
  if (!outcome.ok) throw new Error(`Unexpected fault: ${JSON.stringify(outcome.fault)}`);
  return outcome.value;
}

export function incomingFile(content: string | Uint8Array): IncomingFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'backup.json', size: bytes.length, arrayBuffer: async () => bytes.buffer };
}
