import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconTile, Row, Touchable } from '../../../../components/atoms';
import { BottomSheet } from '../../../../components/organisms';
import type { LocalAttempt } from '../../../../store/attempts/attemptsSlice';
import { createThemedStyles, MIN_TOUCH_TARGET, RADII } from '../../../../theme';
import { countAnswers } from '../countAnswers';

interface QuestionGridSheetProps {
  attempt: LocalAttempt;
  onPick: (index: number) => void;
  onClose: () => void;
}

export function QuestionGridSheet({
  attempt,
  onPick,
  onClose,
}: QuestionGridSheetProps): ReactElement {
  const styles = useStyles();
  const { answeredCount, blankCount, flaggedCount } = countAnswers(attempt.answers);
  return (
    <BottomSheet
      title="All questions"
      subtitle={`${answeredCount} answered · ${blankCount} blank · ${flaggedCount} flagged`}
      icon="grid"
      onClose={onClose}
    >
      <Row isWrapping style={styles.grid}>
        {attempt.answers.map(({ questionId, chosenIndex, flagged }, index) => {
          const isAnswered = chosenIndex !== null;
          return (
            <View key={questionId} style={styles.slot}>
              <Touchable
                aria-label={`Question ${index + 1}, ${isAnswered ? 'answered' : 'blank'}${flagged ? ', flagged' : ''}`}
                onPress={() => onPick(index)}
                style={[
                  styles.cell,
                  isAnswered ? styles.answered : styles.blank,
                  index === attempt.currentIndex && styles.current,
                ]}
              >
                <AppText variant="strong" color={isAnswered ? 'strong' : 'heading'} isTabular>
                  {index + 1}
                </AppText>
                {flagged && (
                  <View style={styles.flag}>
                    <IconTile icon="flag" tone="warning" size={22} />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
      </Row>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  grid: { margin: -4 },
  slot: { width: '20%', padding: 4 },
  cell: {
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  answered: { backgroundColor: tones.strong.tint },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlOutline },
  current: { borderWidth: 3, borderStyle: 'solid', borderColor: colors.accent },
  flag: { position: 'absolute', top: -5, right: -5 },
}));
