import {
  CARD_WEIGHT_PCT,
  MIN_MASTERED_BOX,
  READINESS_TEST_COUNT,
  TEST_WEIGHT_PCT,
} from '@droplight/core/rules/readiness';
import type { ReactElement } from 'react';
import { AppText, Button } from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';
import { BottomSheet } from '../../../../components/organisms';

export function ReadinessSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <BottomSheet
      title="How readiness works"
      icon="gauge"
      onClose={onClose}
      footer={<Button label="Got it" variant="strong" onPress={onClose} />}
    >
      <InsetPanel title={`Test average · up to ${TEST_WEIGHT_PCT} points`}>
        <AppText>{`The average of your last ${READINESS_TEST_COUNT} full tests in the area. One is enough to start. Warm-ups don't count.`}</AppText>
      </InsetPanel>
      <InsetPanel title={`Cards learned · up to ${CARD_WEIGHT_PCT} points`}>
        <AppText>{`A flashcard counts once it reaches box ${MIN_MASTERED_BOX}. That takes ${MIN_MASTERED_BOX - 1} right answers in a row.`}</AppText>
      </InsetPanel>
      <AppText variant="caption">{`Tests alone can take you to ${TEST_WEIGHT_PCT}%. Readiness guides your study; it doesn't predict your exam score.`}</AppText>
    </BottomSheet>
  );
}
