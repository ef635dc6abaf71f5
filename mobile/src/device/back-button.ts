import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step outside the navigator, where Android's Back would close the app. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [onBack]);
}
