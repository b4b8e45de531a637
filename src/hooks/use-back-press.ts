import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the calling component is mounted. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBackPress]);
}
