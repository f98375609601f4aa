import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';

interface CardProps extends ViewProps {
  padding?: number;
  gap?: number;
}

export function Card({ padding = 16, gap = 12, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, { padding, gap }, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
}));
