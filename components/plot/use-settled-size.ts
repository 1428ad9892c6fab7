import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/plot/frame';

const SETTLE_MS = 80;

/**
 * A view's size: a larger one only when the resize pauses, since on the web each costs Skia a
 * graphics context that it never frees.
 */
export function useSettledSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onLayout = (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    clearTimeout(timer.current);
    // A screen that the web has hidden measures 0 by 0.
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    const grows = size && (width > size.width || height > size.height);
    if (grows) timer.current = setTimeout(() => setSize({ width, height }), SETTLE_MS);
    else setSize({ width, height });
  };
  return [size, onLayout];
}
