import { useDeferredValue, useEffect, useState } from 'react';

const LULL_MS = 100;

/**
 * Turns true for good in a deferred render, which waits while `changing` changes. React starts such
 * a render afresh after every urgent one, so during a drag it would cost each frame and never end.
 */
export function useFirstLull(changing: unknown): boolean {
  const [rested, setRested] = useState(() => changing);
  const [past, setPast] = useState(false);
  const come = useDeferredValue(past || rested === changing, false);
  if (come && !past) setPast(true);
  useEffect(() => {
    if (come) return;
    const timer = setTimeout(() => setRested(() => changing), LULL_MS);
    return () => clearTimeout(timer);
  }, [come, changing]);
  return come;
}
