import { useRef, useState } from 'react';

import type { Outcome, StorageFault } from '@/lib/records/outcome';

interface Write {
  /** Why the last write failed. */
  fault: StorageFault | null;
  /** Does nothing while a write is under way, so that a double tap writes once. */
  run<T>(write: () => Promise<Outcome<T>>, onDone: (value: T) => void): Promise<void>;
}

export function useWrite(): Write {
  const [fault, setFault] = useState<StorageFault | null>(null);
  const busy = useRef(false);
  return {
    fault,
    async run(write, onDone) {
      if (busy.current) return;
      busy.current = true;
      setFault(null);
      const outcome = await write();
      // A sheet closes on success, and takes no second tap in the frame that it has left.
      busy.current = outcome.ok;
      if (outcome.ok) onDone(outcome.value);
      else setFault(outcome.fault);
    },
  };
}
