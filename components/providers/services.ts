import { useMemo } from 'react';

import { createAllData, type AllData } from '@/services/all-data';
import { createExperiments, type Experiments } from '@/services/experiments';
import { deleteFileCopies } from '@/services/file-copies';

import { useDevice } from './device';

/** These validate with zod, which Home must not wait for: it uses `settings` and `progress`. */
export function useServices(): { experiments: Experiments; allData: AllData } {
  const device = useDevice();
  return useMemo(
    () => ({
      experiments: createExperiments(device),
      allData: createAllData(device, deleteFileCopies),
    }),
    [device],
  );
}
