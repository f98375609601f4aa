import { GRADE_CAP, RUBRIC_WEIGHTS } from '@droplight/core/rules/rubric';
import type { ReactElement } from 'react';
import { AppText, Button, Column, IconTile, Row } from '../../../components/atoms';
import { MessageStrip } from '../../../components/molecules';
import { BottomSheet } from '../../../components/organisms';
import { RUBRIC_PARTS } from '../rubricParts';

export function ScoringSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <BottomSheet
      title="How this is scored"
      subtitle="100 points in four parts."
      icon="clipboard"
      onClose={onClose}
      footer={<Button label="Got it" variant="strong" onPress={onClose} />}
    >
      {RUBRIC_PARTS.map(({ part, label, icon, description }) => (
        <Row key={part} gap={12} align="flex-start">
          <IconTile icon={icon} tone="neutral" />
          <Column isFlexible gap={2}>
            <AppText variant="strong">{`${label} · ${RUBRIC_WEIGHTS[part]} points`}</AppText>
            <AppText>{description}</AppText>
          </Column>
        </Row>
      ))}
      <MessageStrip
        tone="warning"
        icon="alert"
        message={`A wrong cause, an unproved guess or a dangerous act caps the grade at ${GRADE_CAP}.`}
      />
    </BottomSheet>
  );
}
