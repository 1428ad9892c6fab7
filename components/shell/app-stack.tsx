import { FontDisplay, useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { fontFamily, fontFiles, type Face } from '@/components/theme/fonts';
import { useTheme } from '@/components/theme/theme';
import { keepOffline } from '@/services/offline';

import { CrashScreen } from './dead-ends';
import { DeferredToasts } from './deferred';

const fonts = Object.fromEntries(
  Object.entries(fontFiles).map(([face, uri]) => [
    fontFamily(face as Face),
    { uri, display: FontDisplay.SWAP },
  ]),
);

export function AppStack(): ReactNode {
  const { colors, scheme } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fonts);
  useEffect(() => void setBackgroundColorAsync(colors.paper), [colors]);
  useEffect(() => {
    // It downloads everything, so it waits until Home has what it needs.
    if (fontsLoaded || fontError) keepOffline();
  }, [fontsLoaded, fontError]);
  // A browser swaps a font in when it arrives. A phone keeps the one that text first had.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        screenOptions={{
          headerShown: false,
          // Sideways drags belong to plots and sliders; iOS goes back from the edge only.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.paper },
        }}
      />
      <DeferredToasts />
    </>
  );
}
