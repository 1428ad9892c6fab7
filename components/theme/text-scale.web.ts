import { useState } from 'react';

/** The browser's font size setting, relative to its usual 16 pixels. */
export function useSystemTextScale(): number {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  );
  return scale;
}
