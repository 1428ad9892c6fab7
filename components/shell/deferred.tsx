import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactNode,
} from 'react';

import { loadSkia } from '@/components/plot/load-skia';
import { Loading } from '@/components/ui/message';

import type { Screens } from './chunk';

let screens: Screens | null = null;
const listeners = new Set<() => void>();

/**
 * Loads everything but Home. It is one chunk, because Metro moves whatever two chunks share, here
 * Skia and MathJax, into a third that loads before Home can paint.
 */
export async function loadScreens(): Promise<void> {
  if (screens) return;
  const [{ openScreens }] = await Promise.all([import('./chunk'), loadSkia()]);
  screens = openScreens();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const useScreens = (): Screens | null => useSyncExternalStore(subscribe, () => screens);

/** The route component of a screen that loads on demand. */
export function deferred(name: keyof Screens & `${string}Screen`): () => ReactNode {
  return function DeferredScreen() {
    const loaded = useScreens();
    const [failure, setFailure] = useState<unknown>(null);
    useEffect(() => void loadScreens().catch(setFailure), []);
    if (failure) throw failure;
    if (!loaded) return <Loading />;
    const Content = loaded[name] as ComponentType;
    return <Content />;
  };
}

/** Toasts come only from deferred screens, so their layer arrives with them. */
export function DeferredToasts(): ReactNode {
  const loaded = useScreens();
  return loaded && <loaded.Toasts />;
}
