import type { BanachProgress } from './banach-progress';
import { toExperiment, type Experiment } from './experiment';
import { isJsonObject, type JsonObject } from './format';
import { toStatementProgress } from './practice-progress';
import { chosenSettings, type Preference, type Settings } from './settings';

/** Equal for equal JSON, whatever the order of its keys. */
function canonical(json: unknown): string {
  return JSON.stringify(json, (_key, value: unknown) =>
    isJsonObject(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
}

/** Equal for one state of one experiment, also once an import has given it another id. */
function fingerprint(record: unknown): string {
  const experiment = toExperiment(record);
  if (!experiment) return canonical({ record });
  const { id, copyOf, module, tool, title, note, params } = experiment;
  return canonical([copyOf ?? id, module, tool, title, note, params]);
}

interface ExperimentMerge {
  records: unknown[];
  /** Experiments that the device lacked. */
  added: Experiment[];
  /** Other states of experiments that it has. They join them under new ids. */
  conflicts: Experiment[];
  /** How many records came along that this release cannot show. */
  skipped: number;
}

/** Only ever appends, and appends nothing that is there already. */
export function mergeExperiments(
  local: unknown[],
  incoming: unknown[],
  newId: () => string,
): ExperimentMerge {
  const merge: ExperimentMerge = { records: [...local], added: [], conflicts: [], skipped: 0 };
  const present = new Set(local.map(fingerprint));
  const ids = new Set(local.map((record) => toExperiment(record)?.id));
  for (const record of incoming) {
    if (present.has(fingerprint(record))) continue;
    const experiment = toExperiment(record);
    if (!experiment) {
      merge.records.push(record);
      merge.skipped++;
    } else if (ids.has(experiment.id)) {
      const identity = { id: newId(), copyOf: experiment.copyOf ?? experiment.id };
      merge.records.push({ ...(record as JsonObject), ...identity });
      merge.conflicts.push({ ...experiment, ...identity });
    } else {
      ids.add(experiment.id);
      merge.records.push(record);
      merge.added.push(experiment);
    }
  }
  return merge;
}

/** The further step wins: merely opening the walkthrough on a new phone is the later visit. */
export function isFurther(incoming: BanachProgress, local: BanachProgress): boolean {
  return (incoming?.step ?? -1) > (local?.step ?? -1);
}

/**
 * The entries that an import changes. Counts take their maximum, since sums would grow with every
 * import, and the later answer says what is owed.
 */
export function practiceUpdates(local: JsonObject, incoming: JsonObject): JsonObject {
  const mine = new Map(Object.entries(local));
  return Object.fromEntries(
    Object.entries(incoming)
      .map(([id, record]) => [id, mergeStatement(mine.get(id), record)] as const)
      .filter(([id, merged]) => canonical(merged) !== canonical(mine.get(id))),
  );
}

function mergeStatement(local: unknown, incoming: unknown): unknown {
  const mine = toStatementProgress(local);
  const theirs = toStatementProgress(incoming);
  if (!theirs) return local ?? incoming;
  if (!mine) return incoming;
  return {
    ...((theirs.updatedAt > mine.updatedAt ? incoming : local) as JsonObject),
    seen: Math.max(mine.seen, theirs.seen),
    right: Math.max(mine.right, theirs.right),
  };
}

/** The incoming settings that nobody has chosen on this device. Its last module stays its own. */
export function settingsUpdates(local: JsonObject, incoming: JsonObject): Partial<Settings> {
  const chosen = chosenSettings(local);
  return Object.fromEntries(
    Object.entries(chosenSettings(incoming)).filter(
      ([name]) => name !== 'lastModule' && !(name in chosen),
    ),
  );
}

/** What an import adds to a device. */
export interface ImportSummary extends Pick<ExperimentMerge, 'added' | 'conflicts'> {
  /** Experiments in the file that the device has already. */
  present: number;
  /** The step that the Banach–Tarski walkthrough moves on to, if it does. */
  banachStep: number | null;
  statements: number;
  settings: Preference[];
  /** Records and texts that are kept though this release cannot read them. */
  unreadable: number;
  changesAnything: boolean;
}
