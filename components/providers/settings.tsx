import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';

import type { Outcome } from '@/lib/records/outcome';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/records/settings';
import { readSettings, updateSettings } from '@/services/settings';

import { useDevice } from './device';
import { watch } from './watch';

interface SettingsAccess {
  settings: Settings;
  /** `settings` follows once the change is stored, so it never shows what a restart would lose. */
  update(patch: Partial<Settings>): Promise<Outcome>;
}

const SettingsContext = createContext<SettingsAccess | null>(null);

/** Shows its children once the settings are read, so that the wrong theme never flashes. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useDevice();
  const [settings, setSettings] = useState<Settings | null>(null);
  const update = useCallback(
    (patch: Partial<Settings>) => updateSettings(storage, patch),
    [storage],
  );

  useEffect(() => {
    const adopt = (read: Outcome<Settings>) =>
      setSettings((old) =>
        read.ok && !isEqual(old, read.value) ? read.value : (old ?? DEFAULT_SETTINGS),
      );
    return watch(storage, () => readSettings(storage), adopt);
  }, [storage]);

  return settings && <SettingsContext value={{ settings, update }}>{children}</SettingsContext>;
}

export function useSettings(): SettingsAccess {
  const access = use(SettingsContext);
  if (!access) throw new Error('useSettings needs a SettingsProvider above it.');
  return access;
}
