/** The seven modules, in the order of their § numbers. Each id is also its route. */
export const MODULE_IDS = [
  'pathological',
  'integral',
  'measure',
  'convergence',
  'fractal',
  'banach',
  'workbench',
] as const;

export type ModuleId = (typeof MODULE_IDS)[number];

/** Everything that can be saved. An atlas entry is stored with its id as `tool`. */
export const SAVABLE_IDS = [...MODULE_IDS, 'atlas'] as const;

export type SavableId = (typeof SAVABLE_IDS)[number];

export function sectionMark(id: ModuleId): string {
  return `§${MODULE_IDS.indexOf(id) + 1}`;
}
