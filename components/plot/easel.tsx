import type { SkPicture } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/lib/plot/frame';

import { Canvas } from './canvas';

export interface EaselProps extends Size {
  pixelRatio: number;
  picture: SkPicture;
}

/** Shows a picture on a canvas of its own. */
export function Easel({ picture, ...fit }: EaselProps): ReactElement {
  const shown = useSharedValue(picture);
  useLayoutEffect(() => shown.set(picture), [shown, picture]);
  return <Canvas {...fit} picture={shown} />;
}
