import type { ReactElement } from 'react';
import { AppText, Column, Row } from '../../../components/atoms';
import { createThemedStyles, RADII, type InkName } from '../../../theme';

interface RatingFiguresProps {
  figures: { label: string; value: string; color?: InkName }[];
}

/** The inset of a `TierCard`. */
export function RatingFigures({ figures }: RatingFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.inset}>
      {figures.map(({ label, value, color }, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          align="center"
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="screenTitle" color={color} isTabular maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { paddingVertical: 10, borderRadius: RADII.button, backgroundColor: colors.card },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
