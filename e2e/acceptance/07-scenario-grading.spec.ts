import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import { getButton, getText, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  getGradeRing,
  listExpertSteps,
  readFreeCasesUsed,
  readOrdinaryScenarios,
  runTest,
  startScenario,
  submitCause,
} from '../support/scenarioActions.ts';

let scenario;

test.beforeEach(async ({ page, stack, openApp }) => {
  [{ content: scenario }] = await readOrdinaryScenarios(stack);
  await openApp();
  await startScenario(page, scenario);
});

test.afterEach(({ stack }) => {
  stack.judge.isStalled = false;
});

test('a completed scenario shows a grade, the rubric and written feedback', async ({ page }) => {
  for (const step of listExpertSteps(scenario)) await runTest(page, step);

  await submitCause(page, scenario.rootCause);

  await expect(getGradeRing(page)).toBeVisible();
  await expect(getButton(page, /^(Diagnosis|Reasoning|Efficiency|Safety) \d+%/)).toHaveCount(4);
  await expect(page.getByRole('article', { name: 'AI feedback' })).toContainText(
    scenario.rootCause,
    { ignoreCase: true },
  );
  await auditScreen(page, 'scenario-feedback');
});

test('a grading timeout offers a retry that uses no further free case', async ({
  page,
  stack,
  learner,
}) => {
  stack.judge.isStalled = true;
  await submitCause(page, scenario.rootCause);
  await expect(getText(page, 'Grading your work')).toBeVisible();
  await auditScreen(page, 'scenario-grading');

  stack.clock.advance(GRADING_TIMEOUT_MS);
  await expect(getText(page, "Grading didn't finish")).toBeVisible();
  await auditScreen(page, 'scenario-grade-failed');
  stack.judge.isStalled = false;
  await tapButton(page, 'Retry');

  await expect(getGradeRing(page)).toBeVisible();
  expect(await readFreeCasesUsed(stack, learner)).toBe(1);
});
