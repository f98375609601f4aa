import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { HAS_NATIVE_DRIVER } from '../theme';
import { useReduceMotion } from './useReduceMotion';

/** Returns a value that repeatedly runs from 0 to 1. It stays at 0 under Reduce Motion. */
export function useLoopAnimation(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: HAS_NATIVE_DRIVER,
      isInteraction: false,
    });
    const loop = Animated.loop(timing);
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
