import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While it is given and its screen is in front, `onBack` answers Android's back button. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, focused]);
}
