import { tidyTitle, type Caption } from '@/lib/records/caption';
import {
  experimentsFormat,
  readableExperiments,
  toExperiment,
  type Experiment,
  type ExperimentDraft,
} from '@/lib/records/experiment';
import { isJsonObject } from '@/lib/records/format';
import type { Outcome } from '@/lib/records/outcome';

import type { Device } from './storage';

export interface ExperimentList {
  /** Last changed first. */
  experiments: Experiment[];
  /** How many records are kept but cannot be shown. */
  skipped: number;
  /** Whether the stored text as a whole is not a list. */
  unreadable: boolean;
}

type Content = ExperimentDraft & Caption;

export interface Experiments {
  list(): Promise<Outcome<ExperimentList>>;
  /** Null if it is missing or cannot be read. */
  find(id: string): Promise<Experiment | null>;
  create(content: Content): Promise<Outcome<Experiment>>;
  /** If `opened` has since been changed or deleted, as in another tab, this saves a new one. */
  update(opened: Experiment, content: Content): Promise<Outcome<Experiment>>;
  /** Gives false if the experiment is gone. */
  rename(id: string, title: string): Promise<Outcome<boolean>>;
  remove(id: string): Promise<Outcome>;
}

/** The stored record itself, with any fields that this release does not know. */
function recordOf(records: unknown[], id: string): Experiment | undefined {
  return records.find(
    (record): record is Experiment =>
      isJsonObject(record) && record.id === id && toExperiment(record) !== null,
  );
}

function tidy({ module, tool, title, note, params }: Content): Content {
  return { module, tool, title: tidyTitle(title), note, params };
}

export function createExperiments({ storage, now, newId }: Device): Experiments {
  /** Lets `change` alter a fresh copy of the records, which is then stored. */
  const edit = <T>(change: (records: unknown[]) => T) =>
    storage.transact(async (transaction) => {
      const records = [...(await transaction.read(experimentsFormat))];
      const result = change(records);
      await transaction.write(experimentsFormat, records);
      return result;
    });

  function add(records: unknown[], content: Content): Experiment {
    const time = now();
    const experiment = { id: newId(), ...tidy(content), createdAt: time, updatedAt: time };
    records.push(experiment);
    return experiment;
  }

  /** `updatedAt` grows even if the clock was put back, since `update` tells versions by it. */
  const revise = (record: Experiment, patch: Partial<Content>): Experiment =>
    Object.assign(record, patch, { updatedAt: Math.max(now(), record.updatedAt + 1) });

  return {
    list: () =>
      storage.view(async (transaction) => {
        const { value: records, unreadable } = await transaction.inspect(experimentsFormat);
        const experiments = readableExperiments(records);
        const skipped = records.length - experiments.length;
        return { experiments, skipped, unreadable: unreadable !== undefined };
      }),
    async find(id) {
      const records = await storage.view((transaction) => transaction.read(experimentsFormat));
      return records.ok ? toExperiment(recordOf(records.value, id)) : null;
    },
    create: (content) => edit((records) => add(records, content)),
    update: (opened, content) =>
      edit((records) => {
        const record = recordOf(records, opened.id);
        return record?.updatedAt === opened.updatedAt
          ? revise(record, tidy(content))
          : add(records, content);
      }),
    rename: (id, title) =>
      edit((records) => {
        const record = recordOf(records, id);
        if (record) revise(record, { title: tidyTitle(title) });
        return record !== undefined;
      }),
    remove: (id) =>
      edit((records) => {
        const record = recordOf(records, id);
        if (record) records.splice(records.indexOf(record), 1);
      }),
  };
}
