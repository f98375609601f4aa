import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting is read asynchronously. Sharing it gives a new component the value on first render.
let isEnabled = false;

function subscribeToSetting(onChange: () => void): () => void {
  function updateSetting(value: boolean): void {
    isEnabled = value;
    onChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

export function useReduceMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isEnabled);
}
