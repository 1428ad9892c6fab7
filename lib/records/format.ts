export type JsonObject = Record<string, unknown>;

export const STORED_KEYS = [
  'experiments',
  'banachProgress',
  'practiceProgress',
  'settings',
] as const;

export type StoredKey = (typeof STORED_KEYS)[number];

/**
 * The outer shape of the JSON under one key. What it holds stays as it was written, and is checked
 * piece by piece when shown, so that a rewrite drops nothing that this release cannot read.
 */
export interface Format<T> {
  key: StoredKey;
  empty: T;
  fits(json: unknown): json is T;
}

/** Text found under `key` that was not JSON of its format. */
export interface Unreadable {
  key: StoredKey;
  text: string;
}

/**
 * The most UTF-8 bytes under one key. Android reads an entry through a cursor window, 1 MiB on some
 * devices; it would accept a larger write and then fail every read.
 */
export const ENTRY_LIMIT_BYTES = 1_000_000;

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isJsonObject(json: unknown): json is JsonObject {
  return typeof json === 'object' && json !== null && !Array.isArray(json);
}

export function isCount(json: unknown): json is number {
  return Number.isSafeInteger(json) && (json as number) >= 0;
}

/** `undefined`, which no JSON denotes, for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
