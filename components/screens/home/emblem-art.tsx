import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Path } from 'react-native-svg';

import { artColors } from '@/components/theme/tokens';
import { emblem, type EmblemLayout } from '@/lib/art/emblem';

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

const styles = StyleSheet.create({
  behind: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
