import type { AuthoredScenario, AuthoredStep } from '@droplight/core/authoring/scenarioSchema';
import type { ReasonTarget, WrittenReason } from './reasoningJudge.ts';

function toReasonTarget(step: AuthoredStep): ReasonTarget {
  const { label, ideas, expertReason, misconceptions, finding } = step;
  // For a test without ideas, `expertReason` explains why not to run it.
  const references = ideas.length > 0 ? [...ideas, expertReason] : [];
  return { question: label, references, misconceptions, finding };
}

/** Pairs `answer` with all the text of the case that a judge may compare it with. */
export function buildWrittenReason(
  scenario: AuthoredScenario,
  step: AuthoredStep,
  answer: string,
): WrittenReason {
  const testedCauses = [...step.confirms, ...step.rulesOut];
  return {
    ...toReasonTarget(step),
    answer,
    context: [scenario.complaint, ...scenario.symptoms, scenario.recentWork],
    testedCauses,
    untestedCauses: scenario.causeOptions.filter((cause) => !testedCauses.includes(cause)),
    otherTests: scenario.steps.filter(({ testId }) => testId !== step.testId).map(toReasonTarget),
    rubricNotes: scenario.rubricNotes,
  };
}
