import type { Outcome } from '@/lib/records/outcome';
import {
  chosenSettings,
  DEFAULT_SETTINGS,
  settingsFormat,
  type Settings,
} from '@/lib/records/settings';

import type { Storage } from './storage';

export function readSettings(storage: Storage): Promise<Outcome<Settings>> {
  return storage.view(async (transaction) => ({
    ...DEFAULT_SETTINGS,
    ...chosenSettings(await transaction.read(settingsFormat)),
  }));
}

export function updateSettings(storage: Storage, patch: Partial<Settings>): Promise<Outcome> {
  return storage.transact(async (transaction) =>
    transaction.write(settingsFormat, { ...(await transaction.read(settingsFormat)), ...patch }),
  );
}
