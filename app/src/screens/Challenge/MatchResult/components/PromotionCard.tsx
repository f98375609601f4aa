import type { Tier } from '@droplight/core/rules/rating';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { AppText, Column, Icon, Row } from '../../../../components/atoms';
import { TIER_LABELS } from '../../../../formatting/matches';
import { useReduceMotion } from '../../../../hooks/useReduceMotion';
import { createThemedStyles, HAS_NATIVE_DRIVER, RADII } from '../../../../theme';
import { TierEmblem } from '../../components/TierEmblem';

export function PromotionCard({ tier }: { tier: Tier }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();
  const [scale] = useState(() => new Animated.Value(0.3));

  useEffect(() => {
    if (isMotionReduced) return scale.setValue(1);
    const spring = Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      delay: 200,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    spring.start();
    return () => spring.stop();
  }, [isMotionReduced, scale]);

  return (
    <Column align="center" gap={12} style={styles.card}>
      <Row gap={12}>
        <Icon name="star" size={14} color="primary" isFilled />
        <Icon name="star" size={24} color="primary" isFilled />
        <Animated.View style={[styles.disc, { transform: [{ scale }] }]}>
          <TierEmblem tier={tier} size={80} />
        </Animated.View>
        <Icon name="star" size={24} color="primary" isFilled />
        <Icon name="star" size={14} color="primary" isFilled />
      </Row>
      <AppText role="heading" variant="display" color="primary" align="center">
        {`Promoted to ${TIER_LABELS[tier]}`}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    paddingVertical: 20,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: tones.primary.tint,
  },
  disc: {
    padding: 14,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.paleLime,
    backgroundColor: colors.deepNavy,
  },
}));
