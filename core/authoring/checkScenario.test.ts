import { expect, test } from 'vitest';
import { checkScenario } from './checkScenario.ts';

const createStep = (fields) => ({
  role: 'diagnostic',
  rulesOut: [],
  confirms: [],
  precautions: [],
  ideas: ['A sound reason.'],
  ...fields,
});

const PROVING_STEP = createStep({
  testId: 'test-1',
  label: 'Measure the drop',
  rulesOut: ['Battery'],
  confirms: ['Cable'],
});

function listMessages(addedStep, expertPath) {
  return checkScenario({
    causeOptions: ['Cable', 'Battery'],
    rootCause: 'Cable',
    steps: [PROVING_STEP, createStep({ testId: 'test-2', ...addedStep })],
    expertPaths: [expertPath],
  }).map(({ message }) => message);
}

test('a diagnostic test must bear on a cause', () => {
  expect(listMessages({ role: 'diagnostic' }, ['test-1'])).toContain(
    'Test "test-2": A diagnostic test must rule out or confirm a cause.',
  );
});

test("an expert path's error names the test by its label", () => {
  expect(listMessages({ role: 'waste', label: 'Check the oil' }, ['test-2', 'test-1'])).toContain(
    'Expert path 1: "Check the oil" separates no open cause at that point.',
  );
});
