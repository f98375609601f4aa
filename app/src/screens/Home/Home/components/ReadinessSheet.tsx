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
      <InsetPanel title={`Test average · ${TEST_WEIGHT_PCT}%`}>
        <AppText>{`The average of your last ${READINESS_TEST_COUNT} full tests in the area. One is enough to start. Warm-ups don't count.`}</AppText>
      </InsetPanel>
      <InsetPanel title={`Cards learned · ${CARD_WEIGHT_PCT}%`}>
        <AppText>{`The share of the area's flashcards in box ${MIN_MASTERED_BOX} or higher. Each right answer moves a card up one box.`}</AppText>
      </InsetPanel>
      <AppText variant="caption">{`Tests alone can take you to ${TEST_WEIGHT_PCT}%. Readiness guides your study; it doesn't predict your exam score.`}</AppText>
    </BottomSheet>
  );
}
