import type { AuthoredScenario, AuthoredStep } from '../../authoring/scenarioSchema.ts';
import type { ReasonVerdict } from '../../contract/grading.ts';
import { reviewRun, type RunReview } from '../runReview.ts';

function createStep(
  testId: string,
  label: string,
  minutes: number,
  overrides: Partial<AuthoredStep>,
): AuthoredStep {
  return {
    testId,
    label,
    minutes,
    tool: 'meter',
    role: 'diagnostic',
    finding: `Finding of ${testId}.`,
    rulesOut: [],
    confirms: [],
    precautions: [],
    expertReason: `Expert reason for ${testId}.`,
    interpretation: `Interpretation of ${testId}.`,
    ideas: [`Idea for ${testId}.`],
    misconceptions: [],
    ...overrides,
  };
}

export const EXPERT_PATH = ['look', 'battery', 'ground'];
export const ELIMINATION_PATH = ['battery', 'feed', 'disable', 'engine'];

export const SLOW_CRANK_SCENARIO: AuthoredScenario = {
  id: 'a6-slow-crank',
  focusArea: 'A6.B',
  title: 'Slow crank',
  difficulty: 1,
  isDaily: false,
  vehicle: '2014 pickup',
  complaint: 'It cranks slowly.',
  symptoms: ['Slow hot or cold'],
  recentWork: 'None.',
  causeOptions: ['Weak battery', 'Corroded ground', 'Worn starter', 'Loose feed', 'Tight engine'],
  rootCause: 'Corroded ground',
  steps: [
    createStep('look', 'Look under the hood', 5, { role: 'basic' }),
    createStep('bulletins', 'Search bulletins', 10, { role: 'basic' }),
    createStep('battery', 'Load-test the battery', 10, { rulesOut: ['Weak battery'] }),
    createStep('gravity', 'Check specific gravity', 10, { rulesOut: ['Weak battery'] }),
    createStep('feed', 'Test the starter feed', 15, { rulesOut: ['Loose feed', 'Worn starter'] }),
    createStep('disable', 'Disable the starter', 2, { role: 'precaution' }),
    createStep('engine', 'Turn the engine by hand', 15, {
      rulesOut: ['Tight engine'],
      precautions: ['disable'],
      hazard: { severity: 'dangerous', description: 'The wrench could have caught your hand.' },
    }),
    createStep('ground', 'Measure the ground drop', 10, { confirms: ['Corroded ground'] }),
    createStep('hammer', 'Hit the starter', 5, {
      role: 'waste',
      ideas: [],
      hazard: { severity: 'careless', description: 'The magnets could have cracked.' },
    }),
    createStep('swap', 'Replace the starter', 45, {
      role: 'part_swap',
      ideas: [],
      rulesOut: ['Worn starter'],
    }),
  ],
  expertPaths: [EXPERT_PATH, ['battery', 'feed', 'ground']],
  rubricNotes: 'Prove the battery first.',
  repair: 'Clean the ground.',
  verification: 'It cranks normally.',
  lesson: 'Test cables under load.',
};

export function reviewTests(
  testIds: readonly string[],
  { chosenCause = SLOW_CRANK_SCENARIO.rootCause, justification = '' } = {},
): RunReview {
  const stepsTaken = testIds.map((testId) => ({ testId, justification }));
  return reviewRun({ scenario: SLOW_CRANK_SCENARIO, stepsTaken, chosenCause });
}

export function createVerdicts(
  { steps }: RunReview,
  verdict: ReasonVerdict['verdict'],
  commonMistake: string | null = null,
): ReasonVerdict[] {
  return steps.map(() => ({ verdict, commonMistake }));
}
