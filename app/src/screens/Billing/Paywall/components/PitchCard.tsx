import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, BrandMark, Column, Row } from '../../../../components/atoms';
import { createThemedStyles, RADII } from '../../../../theme';

const LAMP_SIZE = 60;
const GLOW_SIZES = [88, 124, 168];

interface PitchCardProps {
  title: string;
  message: string;
}

export function PitchCard({ title, message }: PitchCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={18} style={styles.card}>
      <Column gap={6} isFlexible>
        <AppText role="heading" variant="title" color="white">
          {title}
        </AppText>
        <AppText variant="caption" color="paleLime">
          {message}
        </AppText>
      </Column>
      <Column align="center" justify="center" style={styles.lamp}>
        {GLOW_SIZES.map((size) => (
          <View key={size} style={[styles.glow, { width: size, height: size }]} />
        ))}
        <BrandMark size={LAMP_SIZE - 8} variant="onLime" />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 20, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.hero },
  lamp: {
    width: LAMP_SIZE,
    height: LAMP_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.lime,
  },
  glow: {
    position: 'absolute',
    borderRadius: RADII.pill,
    opacity: 0.07,
    backgroundColor: colors.limeGlow,
  },
}));
