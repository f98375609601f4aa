import type { StepDebrief } from '@droplight/core/contract/scenarios';
import { quoteText } from '@droplight/core/rules/gradeWording';
import type { ComponentProps, ReactElement } from 'react';
import { AppText, Card, Column, Divider, Row, Tag } from '../../../../components/atoms';
import { InsetPanel, MessageStrip } from '../../../../components/molecules';
import { LabeledText } from '../../components/LabeledText';
import { StepHeading } from '../../components/StepHeading';

type TagProps = ComponentProps<typeof Tag>;

const PROOF_TAG: TagProps = { label: 'Proved the cause', tone: 'primary', icon: 'target' };

const PURPOSE_TAGS: Record<StepDebrief['purpose'], TagProps> = {
  separating: { label: 'Narrowed the suspects', tone: 'success' },
  basic: { label: 'Sensible basic check', tone: 'success' },
  precaution: { label: 'Sensible precaution', tone: 'success' },
  confirmation: { label: 'Confirmed the cause', tone: 'success' },
  redundant: { label: 'Already ruled out', tone: 'warning' },
  after_proof: { label: 'You already had proof', tone: 'warning' },
  irrelevant: { label: 'Narrowed nothing', tone: 'warning' },
  part_swap: { label: 'A guess, not a test', tone: 'danger' },
};

const VERDICT_TAGS: Record<StepDebrief['verdict'], TagProps> = {
  credited: { label: 'Holds up', tone: 'success', icon: 'check' },
  not_credited: { label: 'No credit', tone: 'warning', icon: 'minus' },
  blank: { label: 'Left blank', tone: 'warning', icon: 'minus' },
};

export function StepReviewCard({
  index,
  step,
}: {
  index: number;
  step: StepDebrief;
}): ReactElement {
  const { purpose, isProof, hazard, justification, commonMistake } = step;
  return (
    <Card role="article" aria-label={`Step ${index + 1}`}>
      <StepHeading index={index} test={step} tone="strong" />
      <Row>
        <Tag {...(isProof && purpose === 'separating' ? PROOF_TAG : PURPOSE_TAGS[purpose])} />
      </Row>
      {hazard !== null && <MessageStrip tone="danger" icon="alert" message={hazard} />}
      <InsetPanel>
        <Column gap={10}>
          <Column gap={4}>
            <Row gap={8} justify="space-between" isWrapping>
              <AppText variant="label">Your reason</AppText>
              <Tag {...VERDICT_TAGS[step.verdict]} />
            </Row>
            {justification !== '' && <AppText>{quoteText(justification)}</AppText>}
          </Column>
          <Divider />
          <LabeledText label="Expert's reason" text={quoteText(step.expertReason)} />
        </Column>
      </InsetPanel>
      {commonMistake !== null && (
        <MessageStrip message={`A common mistake here is to think: ${quoteText(commonMistake)}`} />
      )}
      <Column gap={4}>
        <LabeledText label="What it showed" text={step.finding} />
        <AppText variant="option">{step.interpretation}</AppText>
      </Column>
    </Card>
  );
}
