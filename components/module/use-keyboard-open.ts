import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS tells of the keyboard before it moves, and Android only afterwards. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = (['Will', 'Did'] as const).flatMap((when) => [
      Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false)),
    ]);
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
