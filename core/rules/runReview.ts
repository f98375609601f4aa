import type { AuthoredScenario, AuthoredStep } from '../authoring/scenarioSchema.ts';
import { countWhere, sumBy } from './collections.ts';
import { traceEvidence, type StepEvidence } from './scenarioEvidence.ts';

export interface CompletedRun {
  scenario: AuthoredScenario;
  stepsTaken: readonly { testId: string; justification: string }[];
  chosenCause: string;
}

const SOUND_PURPOSES = ['separating', 'basic', 'precaution', 'confirmation'] as const;

/** What a test was good for at the moment when it was run. */
export type StepPurpose =
  (typeof SOUND_PURPOSES)[number] | 'redundant' | 'after_proof' | 'irrelevant' | 'part_swap';

export interface ReviewedStep extends StepEvidence {
  index: number;
  justification: string;
  purpose: StepPurpose;
}

export interface RunReview {
  scenario: AuthoredScenario;
  chosenCause: string;
  isCorrect: boolean;
  steps: ReviewedStep[];
  /** The step after which the root cause was proved, or null if it never was. */
  provingStep: ReviewedStep | null;
  /** The wrong causes that no finding of this run ruled out. */
  openRivals: string[];
  /** The expert path nearest to this run. */
  expertPath: StepEvidence[];
}

export function isSoundChoice({ purpose }: ReviewedStep): boolean {
  return SOUND_PURPOSES.some((soundPurpose) => soundPurpose === purpose);
}

export function sumMinutes(steps: readonly StepEvidence[]): number {
  return sumBy(steps, ({ step }) => step.minutes);
}

export function listSkippedPrecautions(
  { scenario }: RunReview,
  { skippedPrecautionIds }: ReviewedStep,
): AuthoredStep[] {
  return scenario.steps.filter(({ testId }) => skippedPrecautionIds.includes(testId));
}

function classifyStep(evidence: StepEvidence, earlierSteps: readonly StepEvidence[]): StepPurpose {
  const { role, confirms } = evidence.step;
  if (role === 'waste') return 'irrelevant';
  if (role === 'part_swap' || role === 'precaution') return role;
  if (evidence.wasProvedBefore) {
    const wasConfirmed = earlierSteps.some(({ step }) => step.confirms.length > 0);
    return confirms.length > 0 && !wasConfirmed ? 'confirmation' : 'after_proof';
  }
  if (evidence.eliminatedCauses.length > 0) return 'separating';
  return role === 'basic' ? 'basic' : 'redundant';
}

/** Returns the path that differs by the fewest tests. A tie goes to the slower, more lenient one. */
function findNearestExpertPath(
  scenario: AuthoredScenario,
  testIds: readonly string[],
): StepEvidence[] {
  const candidates = scenario.expertPaths.map((path) => ({
    trace: traceEvidence(scenario, path),
    distance:
      countWhere(path, (testId) => !testIds.includes(testId)) +
      countWhere(testIds, (testId) => !path.includes(testId)),
  }));
  candidates.sort((a, b) => a.distance - b.distance || sumMinutes(b.trace) - sumMinutes(a.trace));
  return candidates[0]?.trace ?? [];
}

/**
 * Derives the facts that the ledger and the feedback are written from.
 * @throws if a test id is not in `scenario.steps`.
 */
export function reviewRun({ scenario, stepsTaken, chosenCause }: CompletedRun): RunReview {
  const testIds = stepsTaken.map(({ testId }) => testId);
  const trace = traceEvidence(scenario, testIds);
  const steps = trace.map((evidence, index) => ({
    ...evidence,
    index,
    justification: stepsTaken[index]?.justification.trim() ?? '',
    purpose: classifyStep(evidence, trace.slice(0, index)),
  }));
  const eliminatedCauses = steps.flatMap((step) => step.eliminatedCauses);

  return {
    scenario,
    chosenCause,
    isCorrect: chosenCause === scenario.rootCause,
    steps,
    provingStep: steps.find((step) => step.isProvedAfter) ?? null,
    openRivals: scenario.causeOptions.filter(
      (cause) => cause !== scenario.rootCause && !eliminatedCauses.includes(cause),
    ),
    expertPath: findNearestExpertPath(scenario, testIds),
  };
}
