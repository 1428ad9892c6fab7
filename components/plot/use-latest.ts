import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and returns the value of the last render. */
export function useLatest<T>(value: T): () => T {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
