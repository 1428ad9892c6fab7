import { useEffect, useRef, useState } from 'react';

import type { Size } from '@/lib/plot/frame';

const SETTLE_MS = 80;

/**
 * A view's size, and where to report it. A larger one is taken only when the resize pauses, since
 * on the web each costs Skia a graphics context that it never frees.
 */
export function useSettledSize(): [Size | null, (measured: Size) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const report = ({ width, height }: Size): void => {
    clearTimeout(timer.current);
    // A screen that the web has hidden measures 0 by 0.
    if (!(width > 0 && height > 0) || (width === size?.width && height === size.height)) return;
    const grows = size && (width > size.width || height > size.height);
    if (grows) timer.current = setTimeout(() => setSize({ width, height }), SETTLE_MS);
    else setSize({ width, height });
  };
  return [size, report];
}
