/** `read` and `write` are the device's refusals; `limit` is the app's own size limit. */
export type StorageFault = 'read' | 'write' | 'limit';

export type Outcome<T = void, Fault = StorageFault> =
  { ok: true; value: T } | { ok: false; fault: Fault };
