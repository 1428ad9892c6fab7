import {
  byteLength,
  ENTRY_LIMIT_BYTES,
  parseJson,
  type Format,
  type StoredKey,
  type Unreadable,
} from '@/lib/records/format';
import type { StorageFault } from '@/lib/records/outcome';

import type { Store } from './store';

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, cause?: unknown) {
    super(`Storage fault: ${fault}`, { cause });
    this.fault = fault;
  }
}

/** Each text has a key to itself, so it is no larger than the entry that could be read. */
const asideKey = (key: StoredKey, index: number) => `${key}.unreadable.${index + 1}`;

/** Reads the store afresh and collects changes. If `commit` fails, it puts back what was read. */
export class Transaction {
  private readonly store: Store;
  private readonly found = new Map<string, string | null>();
  private readonly changes = new Map<string, string | null>();

  constructor(store: Store) {
    this.store = store;
  }

  get changed(): boolean {
    return this.changes.size > 0;
  }

  /** The stored value. Text that does not fit the format counts as empty and is given beside it. */
  async inspect<T>(format: Format<T>): Promise<{ value: T; unreadable?: Unreadable }> {
    const { key, empty } = format;
    const text = await this.text(key);
    if (text === null) return { value: empty };
    const json = parseJson(text);
    return format.fits(json) ? { value: json } : { value: empty, unreadable: { key, text } };
  }

  async read<T>(format: Format<T>): Promise<T> {
    return (await this.inspect(format)).value;
  }

  async bytes(key: StoredKey): Promise<number> {
    return byteLength((await this.text(key)) ?? '');
  }

  /** Unreadable text under the key is set aside first. */
  async write<T>(format: Format<T>, value: T): Promise<void> {
    const { unreadable } = await this.inspect(format);
    if (unreadable) await this.setAside(unreadable);
    await this.change(format.key, JSON.stringify(value));
  }

  /** Reads nothing, so that even an entry that the device cannot read back can be deleted. */
  remove(key: StoredKey): void {
    this.changes.set(key, null);
  }

  async textsSetAside(key: StoredKey): Promise<string[]> {
    const texts: string[] = [];
    for (;;) {
      const text = await this.text(asideKey(key, texts.length));
      if (text === null) return texts;
      texts.push(text);
    }
  }

  async setAside({ key, text }: Unreadable): Promise<void> {
    const texts = await this.textsSetAside(key);
    if (!texts.includes(text)) await this.change(asideKey(key, texts.length), text, key);
  }

  /** Removes the last first, so that an interruption leaves no gap in the numbering. */
  async removeSetAside(key: StoredKey): Promise<void> {
    const { length } = await this.textsSetAside(key);
    for (let i = length - 1; i >= 0; i--) await this.change(asideKey(key, i), null);
  }

  async commit(): Promise<void> {
    const written: string[] = [];
    try {
      for (const [key, text] of this.changes) {
        await this.put(key, text);
        written.unshift(key);
      }
    } catch (cause) {
      await this.undo(written);
      throw new StorageError('write', cause);
    }
  }

  /** Stops at its own first failure: a copy set aside goes only once its original is back. */
  private async undo(keys: string[]): Promise<void> {
    try {
      for (const key of keys) await this.put(key, this.found.get(key) ?? null);
    } catch (cause) {
      throw new StorageError('write', cause);
    }
  }

  private put(key: string, text: string | null): Promise<void> {
    return text === null ? this.store.remove(key) : this.store.set(key, text);
  }

  /**
   * The limit spares text no larger than what was just read under `source`, which evidently can be
   * read. So an entry that is over the limit can still be shrunk or set aside.
   */
  private async change(key: string, text: string | null, source = key): Promise<void> {
    if (text === (await this.text(key))) return;
    const size = byteLength(text ?? '');
    if (size > ENTRY_LIMIT_BYTES && size > byteLength((await this.text(source)) ?? '')) {
      throw new StorageError('limit');
    }
    this.changes.set(key, text);
  }

  private async text(key: string): Promise<string | null> {
    if (!this.found.has(key)) {
      try {
        this.found.set(key, await this.store.get(key));
      } catch (cause) {
        throw new StorageError('read', cause);
      }
    }
    return (this.changes.has(key) ? this.changes : this.found).get(key) ?? null;
  }
}
