import {
  _default as withDefault,
  enum as oneOf,
  gte,
  int,
  lte,
  minLength,
  nullable,
  nullish,
  object,
  optional,
  pipe,
  string,
  transform,
  unknown,
  type infer as Infer,
} from 'zod/mini';

import { SAVABLE_IDS } from '@/lib/modules/ids';

import type { Format } from './format';

/** Milliseconds since 1970, as far as a `Date` reaches. */
const timestamp = int().check(gte(0), lte(8.64e15));

const experimentSchema = object({
  id: string().check(minLength(1)),
  module: oneOf(SAVABLE_IDS),
  tool: withDefault(nullable(string()), null),
  title: string(),
  note: pipe(
    nullish(string()),
    transform((note) => note ?? ''),
  ),
  /** Opaque here. The module validates it when the experiment is opened. */
  params: optional(unknown()),
  createdAt: timestamp,
  updatedAt: timestamp,
  /** On the incoming side of an import conflict, the id that both sides once had. */
  copyOf: optional(string()),
});

export type Experiment = Infer<typeof experimentSchema>;

/** The state of a module, before it has a title. */
export type ExperimentDraft = Pick<Experiment, 'module' | 'tool' | 'params'>;

export const experimentsFormat: Format<unknown[]> = {
  key: 'experiments',
  empty: [],
  fits: Array.isArray,
};

/** Null for a record that is damaged, or of a module that this release lacks. */
export function toExperiment(record: unknown): Experiment | null {
  return experimentSchema.safeParse(record).data ?? null;
}

/** The records that can be shown, last changed first. Of two with one id, the first counts. */
export function readableExperiments(records: unknown[]): Experiment[] {
  const byId = new Map<string, Experiment>();
  for (const record of records) {
    const experiment = toExperiment(record);
    if (experiment && !byId.has(experiment.id)) byId.set(experiment.id, experiment);
  }
  return [...byId.values()].reverse().sort((a, b) => b.updatedAt - a.updatedAt);
}

/** The route that opens an experiment in its module. */
export function experimentLink({ id, module, tool }: Experiment): string {
  const path = module === 'atlas' ? `atlas/${encodeURIComponent(tool ?? '')}` : module;
  return `/${path}?saved=${encodeURIComponent(id)}`;
}
