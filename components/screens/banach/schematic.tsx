import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { schematicText } from '@/lib/content/banach/figures';
import { spokenText } from '@/lib/content/certainty';

// Drawn by `npm run diagrams`.
const SOURCES = {
  doubling: {
    light: require('@/assets/diagrams/doubling-light.svg'),
    dark: require('@/assets/diagrams/doubling-dark.svg'),
  },
  representatives: {
    light: require('@/assets/diagrams/representatives-light.svg'),
    dark: require('@/assets/diagrams/representatives-dark.svg'),
  },
  reassembly: {
    light: require('@/assets/diagrams/reassembly-light.svg'),
    dark: require('@/assets/diagrams/reassembly-dark.svg'),
  },
};

/** A bundled picture of something that cannot be computed, marked as such. It fills its parent. */
export function Schematic({ name }: { name: keyof typeof SOURCES }): ReactNode {
  const { colors, scheme } = useTheme();
  const { caption, description } = schematicText[name];
  return (
    <View style={styles.fill} testID={`schematic-${name}`}>
      {/* A browser would otherwise drag the image away in place of the page. */}
      <View style={styles.picture}>
        <Image
          source={SOURCES[name][scheme]}
          contentFit="contain"
          accessible
          accessibilityLabel={spokenText.list(schematicText.mark, description)}
          style={styles.fill}
        />
      </View>
      <View style={styles.caption}>
        <View style={[styles.mark, { backgroundColor: colors.noticeSoft }]}>
          <Txt variant="badge" strong color="notice">
            {schematicText.mark}
          </Txt>
        </View>
        <Txt variant="caption" color="ink2">
          {caption}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Any wider, its lettering would outgrow the page's title.
  picture: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 600, pointerEvents: 'none' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 30 },
  mark: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.badge },
});
