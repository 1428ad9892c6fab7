import { FontDisplay, useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { fontFamily, fontFiles, type Face } from '@/components/theme/fonts';
import { useTheme } from '@/components/theme/theme';
import { keepOffline } from '@/services/offline';

import { CrashScreen } from './dead-ends';
import { DeferredToasts } from './deferred';
import { FocusMemory } from './focus-memory';
import { GestureRoot } from './gesture-root';
import { useStillScreens } from './use-still-screens';

// The router would take the splash screen away before the settings and fonts are read.
void SplashScreen.preventAutoHideAsync();

const fonts = Object.fromEntries(
  Object.entries(fontFiles).map(([face, uri]) => [
    fontFamily(face as Face),
    { uri, display: FontDisplay.SWAP },
  ]),
);

export function AppStack(): ReactNode {
  const { colors, scheme } = useTheme();
  const still = useStillScreens();
  const [fontsLoaded, fontError] = useFonts(fonts);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => void setBackgroundColorAsync(colors.paper), [colors]);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // It downloads everything, so it waits until Home has what it needs.
    keepOffline();
  }, [ready]);
  // A browser swaps a font in when it arrives. A phone keeps the one that text first had.
  if (!ready && Platform.OS !== 'web') return null;
  return (
    <GestureRoot>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        screenLayout={({ children }) => <FocusMemory>{children}</FocusMemory>}
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'default',
          // Sideways drags belong to plots and sliders; iOS goes back from the edge only.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.paper },
        }}
      />
      <DeferredToasts />
    </GestureRoot>
  );
}
