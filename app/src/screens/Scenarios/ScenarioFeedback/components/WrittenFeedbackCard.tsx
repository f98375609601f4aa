import type { GradedRun } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { AppText, Card, Divider, Icon, Row } from '../../../../components/atoms';

function describeJudge({ kind, model }: GradedRun['judge']): string {
  return kind === 'built_in'
    ? "Droplight's own built-in model read your written reasons."
    : `A language model on this service's own server (${model}) read your reasons and wrote this feedback.`;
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
        <AppText key={index}>{paragraph}</AppText>
      ))}
      <Divider />
      <AppText variant="caption">
        {`${describeJudge(run.judge)} It can misread a reason. Fixed rules scored everything else.`}
      </AppText>
    </Card>
  );
}
