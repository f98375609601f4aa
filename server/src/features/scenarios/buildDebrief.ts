import type { GradeResult } from '@droplight/core/contract/grading';
import type {
  Confirmation,
  Debrief,
  Elimination,
  Evidence,
  StepDebrief,
} from '@droplight/core/contract/scenarios';
import { reviewRun, type CompletedRun, type RunReview } from '@droplight/core/rules/runReview';
import { traceEvidence } from '@droplight/core/rules/scenarioEvidence';
import type { StoredContent } from '../content/types.ts';
import { toTestOption } from './scenarioViews.ts';

type StoredScenario = StoredContent['scenario'];
type StoredStep = StoredScenario['steps'][number];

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

/** Returns the tests that the debrief may cite: the learner's, the expert's, then the quickest. */
function rankTests({ steps }: StoredScenario, preferredIds: string[]): StoredStep[] {
  const preferred = preferredIds.flatMap((id) => steps.filter(({ testId }) => testId === id));
  const others = steps
    .filter((step) => !preferred.includes(step) && step.role !== 'part_swap')
    .sort((a, b) => a.minutes - b.minutes);
  return [...new Set(preferred), ...others];
}

function toEvidence(test: StoredStep, takenIds: string[]): Evidence {
  const { testId, label, finding, interpretation } = test;
  const stepIndex = takenIds.includes(testId) ? takenIds.indexOf(testId) : null;
  return { testLabel: label, stepIndex, finding, interpretation };
}

function findConfirmation(rankedTests: StoredStep[], takenIds: string[]): Confirmation | null {
  const test = rankedTests.find(({ confirms }) => confirms.length > 0);
  return test ? { ...toEvidence(test, takenIds), figure: test.figure } : null;
}

/** Assigns each wrong cause to the first of `rankedTests` that rules it out. */
function listEliminations(rankedTests: StoredStep[], takenIds: string[]): Elimination[] {
  return rankedTests.flatMap((test, index) => {
    const assignedCauses = rankedTests.slice(0, index).flatMap(({ rulesOut }) => rulesOut);
    const causes = test.rulesOut.filter((cause) => !assignedCauses.includes(cause));
    return causes.length > 0 ? [{ ...toEvidence(test, takenIds), causes }] : [];
  });
}

export function buildDebrief(
  run: CompletedRun & { scenario: StoredScenario },
  result: GradeResult,
): Debrief {
  const { rootCause, repair, verification } = run.scenario;
  const takenIds = run.stepsTaken.map(({ testId }) => testId);
  const rankedTests = rankTests(run.scenario, [...takenIds, ...result.expertPath]);
  return {
    rootCause,
    steps: describeSteps(reviewRun(run), result),
    expertPath: traceEvidence(run.scenario, result.expertPath).map(({ step }) =>
      toTestOption(step),
    ),
    confirmation: findConfirmation(rankedTests, takenIds),
    eliminations: listEliminations(rankedTests, takenIds),
    repair,
    verification,
  };
}
