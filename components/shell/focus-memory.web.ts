import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';

/** When a screen is returned to, gives the focus back to the control by which it was left. */
export function FocusMemory({ children }: { children: ReactNode }): ReactNode {
  const leftBy = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      leftBy.current?.focus({ preventScroll: true });
      const note = ({ target }: FocusEvent): void => {
        const control = target as HTMLElement;
        // A field would bring up a phone's keyboard, and a sheet will have closed.
        if (!control.closest('input, textarea, [aria-modal]')) leftBy.current = control;
      };
      document.addEventListener('focusin', note);
      return () => document.removeEventListener('focusin', note);
    }, []),
  );
  return children;
}
