import type { ReactElement } from 'react';
import { Animated, Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { StudyCard } from '../../../../store/cards/selectStudyCards';
import { createThemedStyles, RADII } from '../../../../theme';
import { CardBack } from '../../../../components/organisms';
import { useFocusArea } from '../../../../hooks/useAreas';
import { useSpringValue } from '../hooks/useSpringValue';
import { CardFront } from './CardFront';

const CARD_HEIGHT = 500;
/** Keeps the card above the footer on a short screen. A long explanation still makes it taller. */
const MAX_WINDOW_HEIGHT_RATIO = 0.64;

interface FlipCardProps {
  card: StudyCard;
  isFlipped: boolean;
  /** The cards after this one in the round. Up to two are drawn under it. */
  remainingCount: number;
  onFlip: () => void;
}

type AnimatedStyle = Animated.WithAnimatedObject<ViewStyle>;

/** `flip` runs from 0 to 1, and the face points at the viewer when it equals `restValue`. */
function createFaceStyle(flip: Animated.Value, restValue: number): AnimatedStyle {
  const rotateY = flip.interpolate({
    inputRange: [restValue, restValue + 1],
    outputRange: ['0deg', '-180deg'],
  });
  // Hides the face past 90 degrees, which `backfaceVisibility` does not do reliably on Android.
  const opacity = flip.interpolate({
    inputRange: [-0.5, -0.49, 0.49, 0.5].map((offset) => restValue + offset),
    outputRange: [0, 1, 1, 0],
    extrapolate: 'clamp',
  });
  return { opacity, transform: [{ perspective: 1600 }, { rotateY }] };
}

/** Lifts the card off the stack as `entrance` runs from 0 to 1. */
function createEntranceStyle(entrance: Animated.Value): AnimatedStyle {
  return {
    transform: [
      { translateY: entrance.interpolate({ inputRange: [0, 1], outputRange: [28, 0] }) },
      { scale: entrance.interpolate({ inputRange: [0, 1], outputRange: [0.92, 1] }) },
    ],
  };
}

export function FlipCard({ card, isFlipped, remainingCount, onFlip }: FlipCardProps): ReactElement {
  const focusArea = useFocusArea(card.focusAreaId);
  const styles = useStyles();
  const minHeight = Math.min(CARD_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const flip = useSpringValue(isFlipped ? 1 : 0);
  const entrance = useSpringValue(1, 0);

  return (
    <View style={[styles.stack, { minHeight }]}>
      {remainingCount > 1 && <View style={[styles.stackedCard, styles.thirdCard]} />}
      {remainingCount > 0 && <View style={[styles.stackedCard, styles.secondCard]} />}
      <Animated.View style={[styles.filling, createEntranceStyle(entrance)]}>
        <Pressable
          role="button"
          aria-label={isFlipped ? card.explanation : card.concept}
          accessibilityHint="Flips the card"
          onPress={onFlip}
          style={({ pressed }) => [styles.filling, pressed && styles.pressed]}
        >
          <Animated.View
            aria-hidden={isFlipped}
            style={[isFlipped ? styles.hiddenFace : styles.filling, createFaceStyle(flip, 0)]}
          >
            <CardFront card={card} />
          </Animated.View>
          <Animated.View
            aria-hidden={!isFlipped}
            style={[isFlipped ? styles.filling : styles.hiddenFace, createFaceStyle(flip, 1)]}
          >
            <CardBack card={card} focusAreaName={focusArea?.name} />
          </Animated.View>
        </Pressable>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { paddingBottom: 16 },
  filling: { flexGrow: 1 },
  pressed: { transform: [{ scale: 0.985 }] },
  // Out of the layout, so that the visible face alone sets the height.
  hiddenFace: { position: 'absolute', inset: 0, overflow: 'hidden' },
  stackedCard: { position: 'absolute', borderRadius: RADII.sheet },
  secondCard: { top: 32, left: 12, right: 12, bottom: 8, backgroundColor: colors.orbitInner },
  thirdCard: { top: 64, left: 24, right: 24, bottom: 0, backgroundColor: colors.lime },
}));
