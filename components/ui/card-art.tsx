import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { artColors, moduleColors } from '@/components/theme/tokens';
import { cardArt } from '@/lib/art/cards';
import type { ModuleId } from '@/lib/modules/ids';

/** A module's picture, on its colour. */
export function CardArt({
  id,
  width,
  height,
}: {
  id: ModuleId;
  width: number;
  height: number;
}): ReactNode {
  const margin = { x: 0.09 * width, y: 0.13 * height };
  const ground = moduleColors[id];
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: ground }]}>
      <Svg width={width} height={height} viewBox={`${-margin.x} ${-margin.y} ${width} ${height}`}>
        {cardArt[id](width - 2 * margin.x, height - 2 * margin.y).map(
          ({ d, stroke = 0, fill = 0, highlight, solid }, i) => {
            const ink = highlight ? artColors.highlight : artColors.stroke;
            return (
              <Fragment key={i}>
                {solid && <Path d={d} fill={ground} />}
                <Path
                  d={d}
                  fill={ink}
                  fillOpacity={fill}
                  stroke={stroke ? ink : 'none'}
                  strokeWidth={stroke}
                  strokeLinejoin="round"
                />
              </Fragment>
            );
          },
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center' },
});
