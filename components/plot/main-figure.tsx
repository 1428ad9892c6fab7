import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { Figure } from '@/lib/plot/figure';
import type { Viewport } from '@/lib/plot/viewport';

import { useLatest } from './use-latest';

interface MainFigure {
  figure: Figure;
  viewport: Viewport;
}

/** A plot is read on demand, so that moving it re-renders nothing around it. */
type Reader = () => MainFigure;

const ReadContext = createContext<Reader | undefined>(undefined);
const RegisterContext = createContext<Dispatch<SetStateAction<Reader[]>> | null>(null);

/** Connects a screen's `<Plot main>` with its export button. */
export function MainFigureProvider({ children }: { children: ReactNode }): ReactElement {
  const [readers, setReaders] = useState<Reader[]>([]);
  return (
    <RegisterContext value={setReaders}>
      <ReadContext value={readers[0]}>{children}</ReadContext>
    </RegisterContext>
  );
}

/** Reads the screen's main plot as it stands; undefined while the screen has none. */
export function useMainFigure(): Reader | undefined {
  return use(ReadContext);
}

export function useRegisterMainFigure(main: boolean, current: MainFigure): void {
  const register = use(RegisterContext);
  const read = useLatest(current);
  useEffect(() => {
    if (!main || !register) return;
    register((readers) => [...readers, read]);
    return () => register((readers) => readers.filter((other) => other !== read));
  }, [main, register, read]);
}
