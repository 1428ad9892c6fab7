import { useMemo } from 'react';

import type { Outcome } from '@/lib/records/outcome';
import type { PracticeProgress } from '@/lib/records/practice-progress';
import { createBanach, createPractice } from '@/services/progress';

import { useDevice } from './device';
import { useStored } from './stored';

export interface BanachProgressAccess {
  /** False until the first read ends. A failed read counts as no progress. */
  loaded: boolean;
  /** The step last visited, 0–7, or null if there is none. */
  step: number | null;
  setStep(step: number): Promise<Outcome>;
  reset(): Promise<Outcome>;
}

export function useBanachProgress(): BanachProgressAccess {
  const device = useDevice();
  const { read, setStep, reset } = useMemo(() => createBanach(device), [device]);
  const { outcome } = useStored(read);
  const step = outcome?.ok && outcome.value ? outcome.value.step : null;
  return { loaded: outcome !== null, step, setStep, reset };
}

interface PracticeProgressAccess {
  /** False until the first read ends. A failed read counts as no progress. */
  loaded: boolean;
  progress: PracticeProgress;
  record(statementId: string, wasRight: boolean): Promise<Outcome>;
}

const NO_PROGRESS: PracticeProgress = {};

export function usePracticeProgress(): PracticeProgressAccess {
  const device = useDevice();
  const { read, record } = useMemo(() => createPractice(device), [device]);
  const { outcome } = useStored(read);
  return { loaded: outcome !== null, progress: outcome?.ok ? outcome.value : NO_PROGRESS, record };
}
