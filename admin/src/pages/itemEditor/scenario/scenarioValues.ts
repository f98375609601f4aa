import type { ScenarioDraft } from '@droplight/core/authoring/drafts';
import { DEFAULT_DIFFICULTY } from '@droplight/core/authoring/fields';
import {
  CAUSE_COUNT,
  STEP_COUNT,
  type AuthoredStep,
} from '@droplight/core/authoring/scenarioSchema';

// The form refers to causes by index, so that rewording one breaks no reference to it.

export type StepValues = Omit<AuthoredStep, 'rulesOut' | 'confirms'> & {
  rulesOut: number[];
  confirms: boolean;
};

export type ScenarioValues = Omit<ScenarioDraft, 'rootCause' | 'steps'> & {
  rootCause: number | null;
  steps: StepValues[];
};

export function toScenarioValues(draft: ScenarioDraft): ScenarioValues {
  const getCauseIndex = (cause: string): number => draft.causeOptions.indexOf(cause);
  return {
    ...draft,
    rootCause: getCauseIndex(draft.rootCause),
    steps: draft.steps.map((step) => ({
      ...step,
      rulesOut: step.rulesOut.map(getCauseIndex),
      confirms: step.confirms.length > 0,
    })),
  };
}

export function toScenarioDraft(values: ScenarioValues): ScenarioDraft {
  const getCause = (index: number): string => values.causeOptions[index] ?? '';
  const rootCause = values.rootCause === null ? '' : getCause(values.rootCause);
  return {
    ...values,
    rootCause,
    steps: values.steps.map((step) => ({
      ...step,
      rulesOut: step.rulesOut.filter((index) => index !== values.rootCause).map(getCause),
      confirms: step.confirms ? [rootCause] : [],
    })),
  };
}

function createStep(testNumber: number): StepValues {
  return {
    testId: `test-${testNumber}`,
    label: '',
    tool: 'inspection',
    minutes: 5,
    role: 'diagnostic',
    finding: '',
    rulesOut: [],
    confirms: false,
    precautions: [],
    expertReason: '',
    interpretation: '',
    ideas: [],
    misconceptions: [],
  };
}

export function createScenarioValues(): ScenarioValues {
  return {
    kind: 'scenario',
    focusArea: '',
    title: '',
    difficulty: DEFAULT_DIFFICULTY,
    isDaily: false,
    vehicle: '',
    complaint: '',
    symptoms: [],
    recentWork: '',
    causeOptions: Array.from({ length: CAUSE_COUNT.min }, () => ''),
    rootCause: null,
    steps: Array.from({ length: STEP_COUNT.min }, (_, index) => createStep(index + 1)),
    expertPaths: [[]],
    rubricNotes: '',
    repair: '',
    verification: '',
    lesson: '',
  };
}

export function addStep(values: ScenarioValues): ScenarioValues {
  const testIds = new Set(values.steps.map(({ testId }) => testId));
  let testNumber = values.steps.length + 1;
  while (testIds.has(createStep(testNumber).testId)) testNumber += 1;
  return { ...values, steps: [...values.steps, createStep(testNumber)] };
}

/** Removes a test and every reference to it. */
export function removeStep(values: ScenarioValues, removedId: string): ScenarioValues {
  const isKept = (testId: string): boolean => testId !== removedId;
  return {
    ...values,
    steps: values.steps
      .filter(({ testId }) => isKept(testId))
      .map((step) => ({ ...step, precautions: step.precautions.filter(isKept) })),
    expertPaths: values.expertPaths.map((path) => path.filter(isKept)),
  };
}

/** Removes a cause and renumbers the references to the causes after it. */
export function removeCause(values: ScenarioValues, removedIndex: number): ScenarioValues {
  function shiftIndex(index: number | null): number | null {
    if (index === null || index === removedIndex) return null;
    return index > removedIndex ? index - 1 : index;
  }
  return {
    ...values,
    causeOptions: values.causeOptions.toSpliced(removedIndex, 1),
    rootCause: shiftIndex(values.rootCause),
    steps: values.steps.map((step) => ({
      ...step,
      rulesOut: step.rulesOut.flatMap((index) => shiftIndex(index) ?? []),
    })),
  };
}
