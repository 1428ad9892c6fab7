import { Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { CartesianChart } from 'victory-native';

import type { Size } from '@/lib/plot/frame';

import { fitCanvas } from './surface';

// Victory is given the unit square, since it would round any other range of heights.
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const Y_KEYS: 'y'[] = ['y'];
// The grid is part of the picture: on the web each of Victory's own lines leaks paints every frame.
const NO_AXIS = [{ tickCount: 0, lineWidth: 0 }];

export interface CanvasProps extends Size {
  pixelRatio: number;
  picture: SharedValue<SkPicture>;
}

/** Victory's canvas. Skia follows the shared value, so a new picture renders nothing in React. */
export const Canvas = memo(function Canvas({
  pixelRatio,
  picture,
  ...points
}: CanvasProps): ReactElement {
  const { size, style } = fitCanvas(points, pixelRatio);
  return (
    <View style={[size, style]}>
      <CartesianChart data={CORNERS} xKey="x" yKeys={Y_KEYS} yAxis={NO_AXIS} explicitSize={size}>
        {() => <Picture picture={picture} />}
      </CartesianChart>
    </View>
  );
});
