import { AppState } from 'react-native';

import type { Storage } from '@/services/storage';

/**
 * Reads now, after each change, and when the app comes to the front, since another tab may have
 * written meanwhile. The returned function stops it.
 */
export function watch<T>(
  storage: Storage,
  read: () => Promise<T>,
  onRead: (value: T) => void,
): () => void {
  let watching = true;
  const refresh = async () => {
    const value = await read();
    if (watching) onRead(value);
  };
  const unsubscribe = storage.subscribe(refresh);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refresh();
  });
  void refresh();
  return () => {
    watching = false;
    unsubscribe();
    appState.remove();
  };
}
