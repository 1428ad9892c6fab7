import { Fragment, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Path } from 'react-native-svg';

import { artColors, moduleColors } from '@/components/theme/tokens';
import { cardArt } from '@/lib/art/cards';
import { emblem, type EmblemLayout } from '@/lib/art/emblem';
import type { ModuleId } from '@/lib/modules/ids';

/** The ridge under its lens, behind the content of the view that holds it. */
export function EmblemArt({ top = 0, ...layout }: EmblemLayout & { top?: number }): ReactNode {
  const { ring, ground, magnified, rays } = emblem(layout);
  const clip = useId();
  return (
    <View aria-hidden style={[styles.behind, { top }]}>
      <Svg width={layout.width} height={layout.height}>
        <Defs>
          <ClipPath id={clip}>
            <Circle {...layout.lens} />
          </ClipPath>
        </Defs>
        <Path
          d={ground}
          fill={artColors.ridge}
          stroke={artColors.ridgeEdge}
          strokeLinejoin="round"
        />
        <Path d={rays} stroke={artColors.highlight} strokeWidth={0.6} opacity={0.6} />
        <Circle {...ring} fill="none" stroke={artColors.highlight} strokeWidth={1.2} />
        <Circle {...layout.lens} fill={artColors.stroke} />
        <Path
          d={magnified}
          clipPath={`url(#${clip})`}
          fill={artColors.magnifiedFill}
          stroke={artColors.magnified}
          strokeLinejoin="round"
        />
        <Circle {...layout.lens} fill="none" stroke={artColors.highlight} strokeWidth={2} />
      </Svg>
    </View>
  );
}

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
  behind: { position: 'absolute', left: 0, pointerEvents: 'none' },
  panel: { justifyContent: 'center' },
});
