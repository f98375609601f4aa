import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '../../../components/atoms';
import { createThemedStyles } from '../../../theme';

const DIFFICULTY_LABELS = ['Basic', 'Routine', 'Tricky', 'Hard', 'Expert'];

/** `difficulty` is 1 to 5. */
export function DifficultyMeter({ difficulty }: { difficulty: number }): ReactElement {
  const styles = useStyles();
  const label = DIFFICULTY_LABELS[difficulty - 1];
  return (
    <Row
      accessible
      role="img"
      aria-label={`${label}, difficulty ${difficulty} of ${DIFFICULTY_LABELS.length}`}
      gap={6}
    >
      <Row gap={2} align="flex-end">
        {DIFFICULTY_LABELS.map((key, index) => (
          <View
            key={key}
            style={[styles.bar, { height: 6 + 2 * index }, index < difficulty && styles.filled]}
          />
        ))}
      </Row>
      <AppText variant="captionStrong">{label}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.hairline },
  filled: { backgroundColor: colors.accent },
}));
