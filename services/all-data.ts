import {
  BACKUP_LIMIT_BYTES,
  serializeBackup,
  parseBackup,
  type Backup,
  type BackupFault,
} from '@/lib/records/backup';
import { banachFormat } from '@/lib/records/banach-progress';
import { fileStamp } from '@/lib/records/clock';
import { experimentsFormat, readableExperiments } from '@/lib/records/experiment';
import { STORED_KEYS, type Format, type Unreadable } from '@/lib/records/format';
import {
  isFurther,
  mergeExperiments,
  practiceUpdates,
  settingsUpdates,
  type ImportSummary,
} from '@/lib/records/merge';
import type { Outcome } from '@/lib/records/outcome';
import { practiceFormat } from '@/lib/records/practice-progress';
import { settingsFormat, type Preference } from '@/lib/records/settings';

import type { IncomingFile } from './incoming-file';
import type { OutgoingFile } from './outgoing-file';
import type { Device } from './storage';
import type { Transaction } from './transaction';

interface Usage {
  experiments: number;
  /** What the experiments take of their limit. */
  bytes: number;
  /** Records and texts that are kept though this release cannot read them. */
  unreadable: number;
}

/** What concerns everything stored at once. */
export interface AllData {
  usage(): Promise<Outcome<Usage>>;
  exportBackup(): Promise<Outcome<OutgoingFile>>;
  /** What `importBackup` would do, its refusal at the size limit included. */
  previewImport(backup: Backup): Promise<Outcome<ImportSummary>>;
  importBackup(backup: Backup): Promise<Outcome<ImportSummary>>;
  /** Deletes everything but the settings, the app's copies of exported files included. */
  deleteAll(): Promise<Outcome>;
}

const LEARNERS_WORK: Format<unknown>[] = [experimentsFormat, banachFormat, practiceFormat];

export function createAllData(
  { storage, now, newId }: Device,
  deleteFileCopies: () => void,
): AllData {
  return {
    usage: () =>
      storage.view(async (transaction) => {
        const { experiments, unreadable } = await collect(transaction);
        const { length } = readableExperiments(experiments);
        return {
          experiments: length,
          bytes: experiments.length && (await transaction.bytes(experimentsFormat.key)),
          unreadable: experiments.length - length + unreadable.length,
        };
      }),
    exportBackup: () =>
      storage.view(async (transaction) => ({
        name: `fanlijing-${fileStamp(new Date(now()))}.json`,
        mimeType: 'application/json',
        content: serializeBackup(await collect(transaction), now()),
      })),
    previewImport: (backup) => storage.view((transaction) => mergeIn(transaction, backup, newId)),
    importBackup: (backup) =>
      storage.transact((transaction) => mergeIn(transaction, backup, newId)),
    async deleteAll() {
      const outcome = await storage.transact(async (transaction) => {
        for (const { key } of LEARNERS_WORK) transaction.remove(key);
        for (const key of STORED_KEYS) await transaction.removeSetAside(key);
      });
      try {
        deleteFileCopies();
        return outcome;
      } catch {
        return { ok: false, fault: 'write' };
      }
    },
  };
}

/** An oversized file is refused without being read. */
export async function openBackup(file: IncomingFile): Promise<Outcome<Backup, BackupFault>> {
  if (file.size > BACKUP_LIMIT_BYTES) return { ok: false, fault: { kind: 'oversized' } };
  return file.arrayBuffer().then(
    (buffer) => parseBackup(new Uint8Array(buffer)),
    () => ({ ok: false, fault: { kind: 'unopened' } }),
  );
}

async function collect(transaction: Transaction): Promise<Backup> {
  const unreadable: Unreadable[] = [];
  for (const format of [...LEARNERS_WORK, settingsFormat]) {
    const texts = new Set(await transaction.textsSetAside(format.key));
    const stillInPlace = (await transaction.inspect<unknown>(format)).unreadable;
    if (stillInPlace) texts.add(stillInPlace.text);
    for (const text of texts) unreadable.push({ key: format.key, text });
  }
  return {
    experiments: await transaction.read(experimentsFormat),
    banachProgress: await transaction.read(banachFormat),
    practiceProgress: await transaction.read(practiceFormat),
    settings: await transaction.read(settingsFormat),
    unreadable,
  };
}

async function mergeIn(
  transaction: Transaction,
  backup: Backup,
  newId: () => string,
): Promise<ImportSummary> {
  const local = await collect(transaction);

  const merge = mergeExperiments(local.experiments, backup.experiments, newId);
  const appended = merge.records.length - local.experiments.length;
  if (appended) await transaction.write(experimentsFormat, merge.records);

  const banach = isFurther(backup.banachProgress, local.banachProgress) && backup.banachProgress;
  if (banach) await transaction.write(banachFormat, banach);

  const practice = practiceUpdates(local.practiceProgress, backup.practiceProgress);
  const statements = Object.keys(practice).length;
  if (statements) {
    await transaction.write(practiceFormat, { ...local.practiceProgress, ...practice });
  }

  const chosen = settingsUpdates(local.settings, backup.settings);
  const settings = Object.keys(chosen) as Preference[];
  if (settings.length) await transaction.write(settingsFormat, { ...local.settings, ...chosen });

  const texts = backup.unreadable.filter(
    ({ key, text }) => !local.unreadable.some((kept) => kept.key === key && kept.text === text),
  );
  for (const text of texts) await transaction.setAside(text);

  return {
    added: merge.added,
    conflicts: merge.conflicts,
    present: backup.experiments.length - appended,
    banachStep: banach ? banach.step : null,
    statements,
    settings,
    unreadable: merge.skipped + texts.length,
    changesAnything: transaction.changed,
  };
}
