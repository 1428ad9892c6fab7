import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useViewport } from '@/components/theme/viewport';

/** A view's width and its `onLayout`. Until it is measured, it is taken to span the column. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const { column, gutter } = useViewport();
  const [measured, setMeasured] = useState(0);
  return [
    // A view on a covered screen measures 0.
    measured || column - 2 * gutter,
    ({ nativeEvent }) => setMeasured(nativeEvent.layout.width),
  ];
}
