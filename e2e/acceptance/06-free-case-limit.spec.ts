import { getButton, openTab, tapButton } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { readFreeCasesUsed, setFreeCasesUsed } from '../support/scenarioActions.ts';

test.beforeEach(async ({ page, stack, learner, openApp }) => {
  await setFreeCasesUsed(stack, learner, 3);
  await openApp();
  await openTab(page, 'Diagnose');
});

test('a locked case opens the Paywall', async ({ page }) => {
  await getButton(page, /Locked$/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Droplight Pro', exact: true })).toBeVisible();
});

test('the Daily Diagnosis still starts with no free case left', async ({
  page,
  stack,
  learner,
}) => {
  await tapButton(page, /^Daily Diagnosis/);
  await tapButton(page, 'Start the case');

  await expect(getButton(page, 'Pick a test')).toBeVisible();
  expect(await readFreeCasesUsed(stack, learner)).toBe(3);
});
