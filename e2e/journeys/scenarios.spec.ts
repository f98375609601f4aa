import { DAY_MS } from '@droplight/core/rules/time';
import { completeScenario, waitForGrading } from '../../dev/seed/completeScenario.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  getButtonContaining,
  getGradeRing,
  getReasonField,
  listExpertSteps,
  readDailyScenario,
  readOrdinaryScenarios,
  runTest,
  selectTest,
  setFreeCasesUsed,
  startScenario,
  submitCause,
} from '../support/scenarioActions.ts';
import { advanceTime } from '../support/testActions.ts';

let revisions;
let scenario;

test.beforeEach(async ({ stack }) => {
  revisions = await readOrdinaryScenarios(stack);
  scenario = revisions[0].content;
});

async function seedGradedRun(stack, { profileId }, revision, strategy = 'expert') {
  const requester = { profileId, timeZone: 'UTC' };
  const key = await completeScenario(stack.context, requester, revision, strategy);
  await waitForGrading(stack.context, key);
}

test('the repair order says that starting uses a free case', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Diagnose');
  await expect(getText(page, '3 free cases left')).toBeVisible();
  await auditScreen(page, 'scenario-list');

  await getButtonContaining(page, scenario.title).click();

  await expect(getText(page, 'Starting uses 1 of your 3 free cases.')).toBeVisible();
  await auditScreen(page, 'scenario-briefing');
  await tapButton(page, /^How this is scored/);
  await auditScreen(page, 'scenario-scoring');
});

test('the list loads by itself when the signal returns', async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await openTab(page, 'Diagnose');
  await expect(getText(page, 'Cases need a connection')).toBeVisible();
  await auditScreen(page, 'scenario-list-offline');

  await context.setOffline(false);

  await page.getByRole('radio', { name: 'Past runs' }).click();
  await expect(getText(page, 'No graded runs yet')).toBeVisible();
  await auditScreen(page, 'scenario-past-runs-empty');
});

test.describe('in the runner', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await startScenario(page, scenario);
  });

  test('a test reveals its finding and advances the shop clock', async ({ page }) => {
    const step = scenario.steps.find(({ figure, ideas }) => figure && ideas.length > 0);

    await runTest(page, step);

    await expect(getText(page, step.finding)).toBeInViewport();
    await expect(page.getByRole('timer', { name: `Shop clock ${step.minutes} min` })).toBeVisible();
    await page.getByRole('checkbox').first().click();
    await auditScreen(page, 'scenario-finding');
    await tapButton(page, 'Pick a test');
    await auditScreen(page, 'scenario-tests');
    await tapButton(page, 'Close');
    await tapButton(page, 'Name the cause');
    await auditScreen(page, 'scenario-cause');
  });

  test('a restart keeps steps, typed text and crossed-off suspects', async ({ page }) => {
    const [firstStep, secondStep] = listExpertSteps(scenario);
    await runTest(page, firstStep);
    await page.getByRole('checkbox').first().click();
    await selectTest(page, secondStep);
    await getReasonField(page).fill('Need to know if');
    await auditScreen(page, 'scenario-reason');

    await page.reload();
    await openTab(page, 'Diagnose');
    await getButton(page, /Resume$/)
      .first()
      .click();

    await expect(getText(page, firstStep.finding)).toBeVisible();
    await expect(getReasonField(page)).toHaveValue('Need to know if');
    await expect(page.getByRole('checkbox').first()).toBeChecked();
  });

  test('a step that fails offline is sent with its reason on retry', async ({ page, context }) => {
    const [step] = listExpertSteps(scenario);
    await selectTest(page, step);
    await getReasonField(page).fill('Start with the basics');
    await context.setOffline(true);
    await tapButton(page, /^Run it/);
    await expect(getText(page, "You're offline")).toBeVisible();
    await auditScreen(page, 'scenario-runner-offline');

    await context.setOffline(false);
    await tapButton(page, 'Retry');

    await expect(page.getByRole('article', { name: 'Step 1' })).toContainText(
      'Start with the basics',
    );
  });

  test('a wrong cause shows the cap and a ledger line for each step', async ({ page }) => {
    const partSwap = scenario.steps.find(({ role }) => role === 'part_swap');
    const hazardousStep = scenario.steps.find((step) => step.hazard && step !== partSwap);
    await runTest(page, listExpertSteps(scenario)[0]);
    await runTest(page, partSwap, 'It is usually this part');
    await runTest(page, hazardousStep, '');
    await submitCause(
      page,
      scenario.causeOptions.find((cause) => cause !== scenario.rootCause),
    );

    await tapButton(page, /^Reasoning/);

    await expect(getText(page, /cannot score above 69/)).toBeVisible();
    await expect(getText(page, /^Step [123]$/)).toHaveCount(6);
    await auditScreen(page, 'scenario-ledger');
  });
});

test('past feedback stays readable after the cases lock', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await seedGradedRun(stack, learner, revisions[0]);
  await seedGradedRun(stack, learner, await readDailyScenario(stack), 'unproved');
  await setFreeCasesUsed(stack, learner, 2);
  await openApp();
  await startScenario(page, revisions[1].content);
  await tapButton(page, 'Back');
  await expect(getText(page, 'No free cases left')).toBeVisible();
  await auditScreen(page, 'scenario-list-locked');

  await page.getByRole('radio', { name: 'Past runs' }).click();
  await expect(getButton(page, /Grade \d+$/)).toHaveCount(2);
  await auditScreen(page, 'scenario-past-runs');
  await getButtonContaining(page, scenario.title).click();

  await expect(getGradeRing(page)).toBeVisible();
});

test.describe('after the Daily Diagnosis', () => {
  test.beforeEach(async ({ page, stack, learner, openApp }) => {
    await seedGradedRun(stack, learner, await readDailyScenario(stack));
    await page.clock.install();
    await openApp();
    await expect(getButton(page, /^Daily Diagnosis Grade \d+ .* Next free case in/)).toBeVisible();
  });

  test('Home offers the next case when the date rolls over', async ({ page, stack }) => {
    await advanceTime(stack, page, DAY_MS);

    const { content } = await readDailyScenario(stack);
    await expect(getButton(page, /^Daily Diagnosis A\d · Free/)).toContainText(content.title);
  });

  test('the grade can be reported', async ({ page }) => {
    await tapButton(page, /^Daily Diagnosis/);
    await tapButton(page, 'Report this grade');
    await page.getByRole('radio', { name: 'It misread my reason' }).click();

    await tapButton(page, 'Send report');

    await expect(getText(page, 'Thanks. An editor will review this grade.')).toBeVisible();
  });

  test('the feedback starts a test of its focus area', async ({ page }) => {
    await tapButton(page, /^Daily Diagnosis/);

    await tapButton(page, /^Practice this focus area/);

    await expect(getText(page, 'Question 1 of 10')).toBeVisible();
  });

  test('a replay on the free plan offers Pro', async ({ page }) => {
    await tapButton(page, /^Daily Diagnosis/);

    await tapButton(page, 'Work this case again');

    await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
    await auditScreen(page, 'scenario-briefing-locked');
  });
});
