import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { AppText, Icon, Row } from '../atoms';

const VERTICAL_PADDING = 6;

export function ConnectionStrip({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="status"
      aria-live="polite"
      gap={6}
      justify="center"
      style={[styles.strip, { paddingTop: insets.top + VERTICAL_PADDING }]}
    >
      <Icon name="offline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  strip: {
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: 12,
    backgroundColor: tones.warning.tint,
  },
  message: { flexShrink: 1 },
}));
