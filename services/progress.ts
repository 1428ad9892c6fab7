import { banachFormat, type BanachProgress } from '@/lib/records/banach-progress';
import type { Outcome } from '@/lib/records/outcome';
import {
  afterAnswer,
  practiceFormat,
  readablePractice,
  toStatementProgress,
  type PracticeProgress,
} from '@/lib/records/practice-progress';

import type { Device } from './storage';

interface BanachService {
  read(): Promise<Outcome<BanachProgress>>;
  setStep(step: number): Promise<Outcome>;
  reset(): Promise<Outcome>;
}

export function createBanach({ storage, now }: Device): BanachService {
  return {
    read: () => storage.view((transaction) => transaction.read(banachFormat)),
    setStep: (step) =>
      storage.transact((transaction) =>
        transaction.write(banachFormat, { step, updatedAt: now() }),
      ),
    reset: () => storage.transact(async (transaction) => transaction.remove(banachFormat.key)),
  };
}

interface PracticeService {
  read(): Promise<Outcome<PracticeProgress>>;
  record(statementId: string, wasRight: boolean): Promise<Outcome>;
}

export function createPractice({ storage, now }: Device): PracticeService {
  return {
    read: () =>
      storage.view(async (transaction) => readablePractice(await transaction.read(practiceFormat))),
    record: (id, wasRight) =>
      storage.transact(async (transaction) => {
        const stored = await transaction.read(practiceFormat);
        const progress = afterAnswer(toStatementProgress(stored[id]), wasRight, now());
        await transaction.write(practiceFormat, { ...stored, [id]: progress });
      }),
  };
}
