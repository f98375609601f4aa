import { expect, test } from 'vitest';
import { buildDebrief } from './buildDebrief.ts';

function createStep(testId, fields) {
  return {
    testId,
    label: testId,
    role: 'diagnostic',
    minutes: 10,
    rulesOut: [],
    confirms: [],
    precautions: [],
    ...fields,
  };
}

const scenario = {
  rootCause: 'Cable',
  causeOptions: ['Battery', 'Starter', 'Ground', 'Cable'],
  expertPaths: [['current-draw', 'cable-drop']],
  steps: [
    createStep('replace-ground', { role: 'part_swap', minutes: 1, rulesOut: ['Ground'] }),
    createStep('remove-ground', { minutes: 30, rulesOut: ['Ground'] }),
    createStep('ground-drop', { rulesOut: ['Ground'] }),
    createStep('load-test', { minutes: 5, rulesOut: ['Battery'] }),
    createStep('current-draw', { rulesOut: ['Battery', 'Starter'] }),
    createStep('cable-drop', { confirms: ['Cable'] }),
  ],
};

function buildRunDebrief(testIds) {
  const stepsTaken = testIds.map((testId) => ({ testId, justification: '' }));
  const result = { reasonVerdicts: [], expertPath: scenario.expertPaths[0] };
  return buildDebrief({ scenario, stepsTaken, chosenCause: 'Cable' }, result);
}

const findElimination = (testIds, cause) =>
  buildRunDebrief(testIds).eliminations.find(({ causes }) => causes.includes(cause));

test('every wrong cause is eliminated exactly once', () => {
  const { eliminations } = buildRunDebrief(['load-test', 'current-draw']);
  expect(eliminations.flatMap(({ causes }) => causes)).toEqual(['Battery', 'Starter', 'Ground']);
});

test("an elimination cites the learner's own step first", () => {
  expect(findElimination(['load-test'], 'Battery')).toMatchObject({
    testLabel: 'load-test',
    stepIndex: 0,
  });
});

test("an elimination that the learner missed cites the expert's test", () => {
  expect(findElimination([], 'Battery')).toMatchObject({
    testLabel: 'current-draw',
    stepIndex: null,
  });
});

test('an elimination outside both paths cites the quickest test that is not a part swap', () => {
  expect(findElimination([], 'Ground').testLabel).toBe('ground-drop');
});

test('the confirming test is shown even if the learner did not run it', () => {
  expect(buildRunDebrief([]).confirmation).toMatchObject({
    testLabel: 'cable-drop',
    stepIndex: null,
  });
});

test('only the step that completed the proof is marked', () => {
  const { steps } = buildRunDebrief(['load-test', 'cable-drop', 'ground-drop']);
  expect(steps.map(({ isProof }) => isProof)).toEqual([false, true, false]);
});
