import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { baselineDrop } from '@/components/theme/fonts';
import { useTheme } from '@/components/theme/theme';
import { textColor, type ColorName } from '@/components/theme/tokens';
import { typeset } from '@/lib/text/typeset';
import { MATH_SCALE } from '@/lib/text/width';

import type { Type } from './plain-text';

/** Room around the drawing for strokes that leave their box, in thousandths of an em. */
const BLEED = 60;

interface Props extends Type {
  tex: string;
  display?: boolean;
}

/**
 * A formula in a box one line high, on that line's baseline. One wider than its column shrinks
 * to fit. The box has no margins: in a wrapping row Yoga ignores them when it centres, and their
 * rounding can break a line that just fits.
 */
export const Formula = memo(function Formula({
  tex,
  display,
  face,
  size,
  line,
  color,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { width, height, depth, paths } = typeset(tex, display);
  const unit = (size * MATH_SCALE) / 1000;
  const tall = height * unit;
  const above = line / 2 + baselineDrop[face] * size - (height - depth) * unit;
  const below = line - above - tall;
  const excess = Math.max(0, -above, -below);
  const [top, bottom] = display ? [size / 2, size / 2] : [above + excess, below + excess];
  const bleed = BLEED * unit;
  return (
    <View style={{ width: width * unit, height: top + tall + bottom, flexShrink: 1 }}>
      <View
        style={{
          position: 'absolute',
          left: -bleed,
          right: -bleed,
          top: top - bleed,
          height: tall + 2 * bleed,
        }}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-BLEED} ${depth - height - BLEED} ${width + 2 * BLEED} ${height + 2 * BLEED}`}
        >
          {paths.map((path) => (
            <Path
              key={path.color ?? ''}
              d={path.d}
              fill={path.color ? textColor(colors, path.color as ColorName) : color}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
});
