import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainText } from '@/components/text/plain-text';
import { fontFamily } from '@/components/theme/fonts';
import { useTheme } from '@/components/theme/theme';
import { radius } from '@/components/theme/tokens';
import { useRoomy } from '@/components/theme/viewport';
import { CardArt } from '@/components/ui/card-art';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { moduleText } from '@/lib/content/modules';
import { shellText } from '@/lib/content/shell';
import { sectionMark, type ModuleId } from '@/lib/modules/ids';

const ART = { small: { width: 92, height: 68 }, large: { width: 132, height: 148 } };

interface ModuleCardProps {
  id: ModuleId;
  large: boolean;
  /** How far the learner has come. */
  progress?: string;
}

export function ModuleCard({ id, large, progress }: ModuleCardProps): ReactNode {
  const { colors } = useTheme();
  const roomy = useRoomy();
  // A double name breaks at its hyphen.
  const halves = moduleText[id].title.match(/[^-]+-?/g) ?? [];
  const mark = (
    <PlainText color="ink3" style={styles.mark}>
      {sectionMark(id)}
    </PlainText>
  );
  return (
    <Touchable
      testID={`module-${id}`}
      onPress={() => router.navigate(`/${id}`)}
      style={styles.card}
    >
      <CardArt id={id} {...ART[large ? 'large' : 'small']} />
      <View style={[styles.face, { backgroundColor: colors.surface, borderColor: colors.line }]}>
        <View style={[styles.words, large && styles.airy]}>
          {large && mark}
          <View style={styles.title}>
            {halves.map((half) => (
              <PlainText key={half} variant={large ? 'title' : 'heading'}>
                {half}
              </PlainText>
            ))}
          </View>
          <PlainText variant="small" color="ink3">
            {moduleText[id].summary}
          </PlainText>
          {progress && (
            <PlainText variant="caption" color="accent">
              {progress}
            </PlainText>
          )}
        </View>
        {!large && roomy && mark}
      </View>
    </Touchable>
  );
}

export function SavedCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      testID="open-saved"
      onPress={() => router.navigate('/saved')}
      style={[styles.card, styles.saved, { backgroundColor: colors.sunken }]}
    >
      <View style={styles.savedIcon}>
        <Icon of={Bookmark} size={40} strokeWidth={1.2} color="accent" />
      </View>
      <View style={[styles.words, styles.airy]}>
        <PlainText variant="title">{shellText.saved}</PlainText>
        <PlainText variant="small" color="ink3">
          {shellText.savedSummary}
        </PlainText>
      </View>
    </Touchable>
  );
}

interface ToolCardProps {
  route: 'atlas' | 'practice';
  icon: LucideIcon;
  title: string;
  summary: string;
}

export function ToolCard({ route, icon, title, summary }: ToolCardProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <Touchable
      testID={`open-${route}`}
      onPress={() => router.navigate(`/${route}`)}
      style={[
        styles.tool,
        { minWidth: 138 * textScale, backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      <Icon of={icon} size={22} color="accent" />
      <View>
        <PlainText variant="heading">{title}</PlainText>
        <PlainText variant="caption" color="ink3">
          {summary}
        </PlainText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', borderRadius: radius.card, overflow: 'hidden' },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  words: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap' },
  airy: { gap: 4 },
  mark: { fontFamily: fontFamily('math') },
  saved: { alignItems: 'center', gap: 14, minHeight: ART.large.height },
  savedIcon: { width: ART.large.width, alignItems: 'center' },
  tool: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
