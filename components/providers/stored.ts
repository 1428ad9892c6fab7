import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import isEqual from 'react-fast-compare';

import type { Outcome } from '@/lib/records/outcome';

import { useDevice } from './device';
import { watch } from './watch';

export interface Stored<T> {
  /** Null until the first read ends. */
  outcome: Outcome<T> | null;
  retry(): Promise<void>;
}

/** What `read` gives, kept fresh while the screen has focus. `read` must be a stable function. */
export function useStored<T>(read: () => Promise<Outcome<T>>): Stored<T> {
  const { storage } = useDevice();
  const [outcome, setOutcome] = useState<Outcome<T> | null>(null);
  useFocusEffect(
    useCallback(
      () => watch(storage, read, (next) => setOutcome((old) => (isEqual(old, next) ? old : next))),
      [storage, read],
    ),
  );
  return {
    outcome,
    async retry() {
      setOutcome(null);
      setOutcome(await read());
    },
  };
}
