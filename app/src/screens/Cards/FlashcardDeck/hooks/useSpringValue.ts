import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { HAS_NATIVE_DRIVER } from '../../../../theme';

const SPRING = { stiffness: 130, damping: 17, mass: 1, useNativeDriver: HAS_NATIVE_DRIVER };

/** Returns a value that springs to `toValue`, or jumps to it under Reduce Motion. */
export function useSpringValue(toValue: number, initialValue = toValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(toValue);
      return;
    }
    const animation = Animated.spring(value, { ...SPRING, toValue });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, toValue, value]);

  return value;
}
