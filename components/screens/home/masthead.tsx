import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlainText } from '@/components/text/plain-text';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { artColors, radius, TOUCH } from '@/components/theme/tokens';
import { useViewport } from '@/components/theme/viewport';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { moduleText } from '@/lib/content/modules';
import { shellText } from '@/lib/content/shell';

import { ToolCard } from './cards';
import { EmblemArt } from './emblem-art';

function Tools(): ReactNode {
  return (
    <>
      <ToolCard route="atlas" icon={Search} {...moduleText.atlas} />
      <ToolCard
        route="practice"
        icon={ListChecks}
        title={shellText.practice}
        summary={shellText.practiceSummary}
      />
    </>
  );
}

/** The largest text that keeps the wordmark and its buttons on one line of the narrowest phone. */
const NARROW_SCALE = 1.3;

/** The header across the top of phones and upright tablets. */
export function Masthead(): ReactNode {
  const { textScale } = useTheme();
  const { width, tablet, split, gutter, gap } = useViewport();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter };
  const height = tablet ? 220 : split ? 104 : 170;
  const wide = tablet || split;
  // Large text pushes the picture down, clear of the tagline.
  const drop = textScale > 1.15 ? (wide ? 22 : 44) * textScale : 0;
  return (
    <View>
      <View style={[styles.night, { paddingTop: insets.top + 10 }]}>
        <TextLimit most={width < 360 ? NARROW_SCALE : undefined}>
          <View style={[styles.bar, sides]}>
            <PlainText
              role="heading"
              variant={tablet ? 'wordmarkLarge' : 'wordmark'}
              style={styles.wordmark}
            >
              {shellText.name}
            </PlainText>
            <View style={styles.bar}>
              {!tablet && (
                <Touchable
                  testID="open-saved"
                  onPress={() => router.navigate('/saved')}
                  style={styles.touch}
                >
                  <View style={styles.pill}>
                    <Icon of={Bookmark} size={15} color={{ fixed: artColors.stroke }} />
                    <PlainText variant="small" strong style={styles.light}>
                      {shellText.saved}
                    </PlainText>
                  </View>
                </Touchable>
              )}
              <Touchable
                aria-label={shellText.settings}
                testID="open-settings"
                onPress={() => router.navigate('/settings')}
                style={[styles.touch, styles.settings]}
              >
                <Icon of={Settings2} size={22} color={{ fixed: artColors.stroke }} />
              </Touchable>
            </View>
          </View>
        </TextLimit>
        <View style={[sides, { height: height + drop }]}>
          <EmblemArt
            top={drop}
            width={width}
            height={height}
            summit={[Math.max(160, 0.45 * width), 0.19 * height]}
            scale={[(split ? 0.3 : 0.6) * width, 0.155 * height]}
            ring={0.07 * height}
            lens={{ cx: (split ? 0.68 : 0.805) * width, cy: 0.31 * height, r: 0.25 * height }}
          />
          <PlainText
            variant="prose"
            style={[
              styles.tagline,
              !tablet && { fontSize: 14 * textScale, lineHeight: 22 * textScale },
            ]}
          >
            {shellText.tagline.join(wide ? '' : '\n')}
          </PlainText>
        </View>
      </View>
      <View style={[styles.tools, sides, { gap: tablet ? gap : 8 }]}>
        <Tools />
      </View>
    </View>
  );
}

const PANEL = 372;

/** The same header as a side panel, on wide screens. */
export function SidePanel(): ReactNode {
  const { height } = useViewport();
  const insets = useSafeAreaInsets();
  const r = Math.min(90, 0.11 * height);
  return (
    <View
      style={[
        styles.night,
        styles.panel,
        { paddingTop: insets.top + 0.06 * height, paddingBottom: insets.bottom + 32 },
      ]}
    >
      <EmblemArt
        width={PANEL}
        height={height}
        summit={[116, 0.52 * height]}
        scale={[270, 0.06 * height]}
        ring={r / 4}
        lens={{ cx: 250, cy: 0.4 * height, r }}
      />
      <View style={styles.heading}>
        <PlainText role="heading" variant="wordmarkLarge" style={styles.wordmark}>
          {shellText.name}
        </PlainText>
        <PlainText variant="prose" style={styles.tagline}>
          {shellText.tagline.join('')}
        </PlainText>
      </View>
      <View style={styles.stacked}>
        <Tools />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: artColors.night },
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  wordmark: { marginLeft: 4, marginRight: 'auto', letterSpacing: 2, color: artColors.stroke },
  tagline: { marginLeft: 4, letterSpacing: 1, color: artColors.tagline },
  light: { color: artColors.stroke },
  touch: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  settings: { marginRight: -10 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: artColors.nightRaised,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -28 },
  panel: { width: PANEL, justifyContent: 'space-between', paddingHorizontal: 24 },
  heading: { gap: 6, marginLeft: 4 },
  stacked: { gap: 12 },
});
