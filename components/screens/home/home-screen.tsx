import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBanachProgress } from '@/components/providers/progress';
import { useSettings } from '@/components/providers/settings';
import { loadScreens } from '@/components/shell/deferred';
import { PlainText } from '@/components/text/plain-text';
import { TextLimit, useTheme } from '@/components/theme/theme';
import { artColors } from '@/components/theme/tokens';
import { useViewport } from '@/components/theme/viewport';
import { Button } from '@/components/ui/button';
import { moduleText } from '@/lib/content/modules';
import { shellText } from '@/lib/content/shell';
import { MODULE_IDS } from '@/lib/modules/ids';
import { BANACH_STEPS } from '@/lib/records/banach-progress';

import { ModuleCard, SavedCard } from './cards';
import { Masthead, SidePanel } from './masthead';

/** The other screens start loading while the learner reads Home. */
const PRELOAD_DELAY_MS = 600;

export function HomeScreen(): ReactNode {
  const { colors } = useTheme();
  const { width, tablet, gutter } = useViewport();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();

  useEffect(() => {
    // A failure here is met again, and shown, when a screen opens.
    const timer = setTimeout(() => loadScreens().catch(() => {}), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (tablet && width >= 1000) {
    return (
      <View role="main" style={[styles.fill, styles.split, { backgroundColor: colors.paper }]}>
        <TextLimit>
          <SidePanel />
        </TextLimit>
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[
            styles.contents,
            { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 },
          ]}
        >
          <View style={styles.heading}>
            <PlainText role="heading" variant="step" style={styles.title}>
              {shellText.contents}
            </PlainText>
            <Resume />
            <Button
              icon={Settings2}
              label={shellText.settings}
              testID="open-settings"
              onPress={() => router.navigate('/settings')}
            />
          </View>
          <Modules />
        </ScrollView>
      </View>
    );
  }

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.paper }]}>
      {focused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + gutter }}>
        <Masthead />
        <View
          style={[
            styles.list,
            { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter },
          ]}
        >
          <Resume />
          <Modules />
        </View>
      </ScrollView>
      <View style={[styles.behindStatusBar, { height: insets.top }]} />
    </View>
  );
}

function Resume(): ReactNode {
  const { lastModule } = useSettings().settings;
  const id = MODULE_IDS.find((known) => known === lastModule);
  return (
    id && (
      <Button
        icon={ArrowRight}
        label={shellText.resume(moduleText[id].title)}
        testID="resume"
        onPress={() => router.navigate(`/${id}`)}
      />
    )
  );
}

/** Two columns of large cards on a tablet, and of small ones on a phone that lies on its side. */
function Modules(): ReactNode {
  const { tablet, split } = useViewport();
  const { step } = useBanachProgress();
  const cell = tablet ? styles.cell : split && styles.smallCell;
  return (
    <View style={tablet ? styles.grid : split ? styles.smallGrid : styles.column}>
      {MODULE_IDS.map((id) => (
        <View key={id} style={cell}>
          <ModuleCard
            id={id}
            large={tablet}
            progress={
              id === 'banach' && step !== null
                ? shellText.stepReached(step + 1, BANACH_STEPS)
                : undefined
            }
          />
        </View>
      ))}
      {tablet && (
        <View style={cell}>
          <SavedCard />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  contents: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 1040,
    alignSelf: 'center',
    paddingHorizontal: 32,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { marginRight: 'auto' },
  list: { paddingTop: 7 },
  column: { gap: 6, paddingTop: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  cell: { width: '50%', padding: 8 },
  smallGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  smallCell: { width: '50%', padding: 4 },
  behindStatusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: artColors.night,
  },
});
