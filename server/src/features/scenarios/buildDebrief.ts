import type { GradeResult } from '@droplight/core/contract/grading';
import type { Debrief, RivalDebrief, StepDebrief } from '@droplight/core/contract/scenarios';
import { reviewRun, type CompletedRun, type RunReview } from '@droplight/core/rules/runReview';
import { traceEvidence } from '@droplight/core/rules/scenarioEvidence';
import { toTestOption } from './scenarioViews.ts';

function describeSteps(review: RunReview, { reasonVerdicts }: GradeResult): StepDebrief[] {
  return review.steps.map(({ index, step, justification, purpose, hazard }) => ({
    ...toTestOption(step),
    justification,
    finding: step.finding,
    verdict: reasonVerdicts[index]?.verdict ?? 'blank',
    commonMistake: reasonVerdicts[index]?.commonMistake ?? null,
    purpose,
    isProof: index === review.provingStep?.index,
    hazard: hazard?.description ?? null,
    interpretation: step.interpretation,
    expertReason: step.expertReason,
  }));
}

/** For each wrong cause, cites the learner's own test, else the quickest one that rules it out. */
function describeRivals({ scenario, steps }: RunReview): RivalDebrief[] {
  const takenTests = steps.map(({ step }) => step);
  const soundTests = scenario.steps
    .filter(({ ideas }) => ideas.length > 0)
    .sort((a, b) => a.minutes - b.minutes);
  const candidates = [...takenTests, ...soundTests];

  return scenario.causeOptions.flatMap((cause) => {
    const test = candidates.find(({ rulesOut }) => rulesOut.includes(cause));
    if (!test) return [];
    const stepIndex = takenTests.includes(test) ? takenTests.indexOf(test) : null;
    return [{ cause, testLabel: test.label, interpretation: test.interpretation, stepIndex }];
  });
}

export function buildDebrief(run: CompletedRun, result: GradeResult): Debrief {
  const { rootCause, repair, verification } = run.scenario;
  const review = reviewRun(run);
  return {
    rootCause,
    steps: describeSteps(review, result),
    expertPath: traceEvidence(run.scenario, result.expertPath).map(({ step }) =>
      toTestOption(step),
    ),
    rivals: describeRivals(review),
    repair,
    verification,
  };
}
