import { createContext, use, useState, type ReactNode } from 'react';

import { createStorage, type Device } from '@/services/storage';
import type { Store } from '@/services/store';

const DeviceContext = createContext<Device | null>(null);

interface Props extends Omit<Device, 'storage'> {
  store: Store;
  children: ReactNode;
}

/** Hands in the store, the clock and the source of ids, once for the life of the app. */
export function DeviceProvider({ store, now, newId, children }: Props): ReactNode {
  const [device] = useState(() => ({ storage: createStorage(store), now, newId }));
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('Storage needs a DeviceProvider above it.');
  return device;
}
