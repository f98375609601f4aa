import type { GradedRun } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { AppText, Card, Divider, Icon, Row } from '../../../../components/atoms';

const QUOTATION_PATTERN = /(“[^”]*”)/;

function describeJudge({ kind, model }: GradedRun['judge']): string {
  return kind === 'built_in'
    ? "Droplight's own built-in model read your written reasons."
    : `A language model on this service's own server (${model}) read your written reasons.`;
}

/** Emphasizes quotations, which are the learner's own words. */
function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <AppText>
      {text.split(QUOTATION_PATTERN).map((part, index) => (
        <AppText key={index} variant={QUOTATION_PATTERN.test(part) ? 'option' : 'body'}>
          {part}
        </AppText>
      ))}
    </AppText>
  );
}

export function WrittenFeedbackCard({ run }: { run: GradedRun }): ReactElement {
  return (
    <Card role="article" aria-label="AI feedback">
      <Row gap={6}>
        <Icon name="sparkle" size={16} color="ai" />
        <AppText role="heading" variant="label" color="ai">
          AI feedback
        </AppText>
      </Row>
      {run.feedback.split('\n\n').map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      <Divider />
      <AppText variant="caption">
        {`${describeJudge(run.judge)} It can misread a reason. Fixed rules scored everything else.`}
      </AppText>
    </Card>
  );
}
