import { MODULE_IDS } from '@/lib/modules/ids';

import { isJsonObject, type Format, type JsonObject } from './format';

const SETTING_CHOICES = {
  theme: ['system', 'light', 'dark'],
  sampleDensity: [200, 500, 1000],
  /** The angle that πx sweeps across the default Weierstrass window, in units of π. */
  windowAngle: [1, 2, 4],
  lastModule: [null, ...MODULE_IDS],
} as const;

export type Settings = {
  -readonly [Name in keyof typeof SETTING_CHOICES]: (typeof SETTING_CHOICES)[Name][number];
};

/** The settings that the learner chooses. */
export type Preference = Exclude<keyof Settings, 'lastModule'>;

export const choicesOf: { [Name in Preference]: readonly Settings[Name][] } = SETTING_CHOICES;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  sampleDensity: 500,
  windowAngle: 1,
  lastModule: null,
};

/** Holds only the settings that have been chosen. */
export const settingsFormat: Format<JsonObject> = {
  key: 'settings',
  empty: {},
  fits: isJsonObject,
};

/** The stored settings that are valid. One bad value does not spoil the others. */
export function chosenSettings(stored: JsonObject): Partial<Settings> {
  return Object.fromEntries(
    Object.entries<readonly unknown[]>(SETTING_CHOICES)
      .filter(([name, choices]) => choices.includes(stored[name]))
      .map(([name]) => [name, stored[name]]),
  );
}
