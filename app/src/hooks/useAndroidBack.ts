import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's default back action while `onBack` is defined. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
