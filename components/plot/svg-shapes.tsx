import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';
import type { Size } from '@/lib/plot/frame';
import { svgPath } from '@/lib/plot/miniature';
import { DASH, type Shape } from '@/lib/plot/shapes';

/** A small, decorative drawing. It is SVG because a page may hold only 16 WebGL canvases. */
export function SvgShapes({ shapes, width, height }: { shapes: Shape[] } & Size): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        {shapes.map((shape, i) => (
          <Path
            key={i}
            d={svgPath(shape)}
            {...(shape.stroke
              ? {
                  fill: 'none',
                  stroke: colors[shape.color],
                  strokeOpacity: shape.opacity,
                  strokeWidth: shape.stroke.width,
                  strokeLinejoin: 'round',
                  strokeDasharray: shape.stroke.dashed ? DASH : undefined,
                }
              : { fill: colors[shape.color], fillOpacity: shape.opacity })}
          />
        ))}
      </Svg>
    </View>
  );
}
