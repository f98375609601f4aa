import type { GradedRun } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { Card, Divider } from '../../../../components/atoms';
import { SectionHeading, TipCard } from '../../../../components/molecules';
import { LabeledText } from '../../components/LabeledText';
import { ConfirmationCard } from './ConfirmationCard';
import { EliminationList } from './EliminationList';
import { FollowUpLinks } from './FollowUpLinks';
import { GradeCard } from './GradeCard';
import { PathComparison } from './PathComparison';
import { ReportGradeButton } from './ReportGradeButton';
import { StepReviewCard } from './StepReviewCard';
import { WrittenFeedbackCard } from './WrittenFeedbackCard';

export function GradedRunView({ run }: { run: GradedRun }): ReactElement {
  const { debrief } = run;
  return (
    <>
      <GradeCard run={run} />
      <TipCard label="Root cause" text={debrief.rootCause} />
      <WrittenFeedbackCard run={run} />

      <SectionHeading title="Your path and the expert's" />
      <PathComparison debrief={debrief} />

      {debrief.steps.length > 0 && <SectionHeading title="Step by step" />}
      {debrief.steps.map((step, index) => (
        <StepReviewCard key={step.testId} index={index} step={step} />
      ))}

      {debrief.confirmation && (
        <>
          <SectionHeading title="What gives it away" />
          <ConfirmationCard confirmation={debrief.confirmation} />
        </>
      )}

      <SectionHeading title="Why it wasn't the others" />
      <EliminationList run={run} />

      <SectionHeading title="The fix" />
      <Card>
        <LabeledText label="Repair" text={debrief.repair} />
        <Divider />
        <LabeledText label="Verify" text={debrief.verification} />
      </Card>

      <SectionHeading title="Keep going" />
      <FollowUpLinks scenario={run.scenario} />
      <ReportGradeButton runId={run.id} />
    </>
  );
}
