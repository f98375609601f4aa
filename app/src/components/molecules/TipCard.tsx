import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme';
import { AppText, Column, Icon, Row } from '../atoms';

export function TipCard({ label, text }: { label: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={4} style={styles.card}>
      <Row gap={6}>
        <Icon name="bulb" size={15} color="limeGlow" />
        <AppText variant="label" color="limeGlow">
          {label}
        </AppText>
      </Row>
      <AppText variant="option" color="white">
        {text}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: { padding: 14, borderRadius: 14, backgroundColor: isDark ? colors.hero : colors.navy },
}));
