import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '../../../../hooks/useIsKeyboardVisible';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';

const TOP_MARGIN = 12;

interface StepScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the `onLayout` of the current step, which must be a direct child of the scroll view. */
  handleStepLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls the current step to the top when `stepKey` changes and when the keyboard opens. */
export function useScrollToStep(stepKey: string): StepScroll {
  const scrollRef = useRef<ScrollView>(null);
  const targetRef = useRef({ stepKey: '', y: 0 });
  const animated = !useReduceMotion();
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (isKeyboardVisible) scrollRef.current?.scrollTo({ y: targetRef.current.y, animated });
  }, [isKeyboardVisible, animated]);

  function handleStepLayout({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - TOP_MARGIN;
    const isNewStep = targetRef.current.stepKey !== stepKey;
    targetRef.current = { stepKey, y };
    // The offset is clamped to the native content size, which updates after this event.
    if (isNewStep) requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated }));
  }

  return { scrollRef, handleStepLayout };
}
