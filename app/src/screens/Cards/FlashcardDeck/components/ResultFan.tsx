import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Column, Icon } from '../../../../components/atoms';
import type { CardResult } from '../../../../store/cards/reviewCard';
import { BRAND_COLORS, RADII } from '../../../../theme';
import { useSpringValue } from '../hooks/useSpringValue';

const MAX_SPREAD_DEG = 54;
const MAX_STEP_DEG = 15;
/** The distance from a card's center down to the point around which the cards rotate. */
const PIVOT_DISTANCE = 165;

/** The round's cards, spread like a hand, each with a tick or a cross. Decorative. */
export function ResultFan({ results }: { results: CardResult[] }): ReactElement {
  const spread = useSpringValue(1, 0);
  const stepDeg = Math.min(MAX_STEP_DEG, MAX_SPREAD_DEG / (results.length - 1));

  return (
    <Column aria-hidden align="center" style={styles.fan}>
      {results.map(({ card, review }, index) => {
        const angleDeg = (index - (results.length - 1) / 2) * stepDeg;
        const rotate = spread.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', `${angleDeg}deg`],
        });
        const transform = [
          { translateY: PIVOT_DISTANCE },
          { rotate },
          { translateY: -PIVOT_DISTANCE },
        ];
        return (
          <Animated.View
            key={card.id}
            style={[styles.card, review.lastResult && styles.correct, { transform }]}
          >
            <Icon
              name={review.lastResult ? 'check' : 'close'}
              color={review.lastResult ? 'navy' : 'white'}
              size={16}
            />
            <Column align="center">
              <Icon name={card.areaCode} color={review.lastResult ? 'navy' : 'white'} size={28} />
            </Column>
          </Animated.View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  fan: { height: 112, alignSelf: 'stretch' },
  card: {
    position: 'absolute',
    width: 60,
    height: 80,
    gap: 6,
    padding: 3,
    borderRadius: RADII.inset,
    borderWidth: 2,
    borderColor: BRAND_COLORS.deepNavy,
    backgroundColor: BRAND_COLORS.orbitInner,
  },
  correct: { backgroundColor: BRAND_COLORS.limeGlow },
});
