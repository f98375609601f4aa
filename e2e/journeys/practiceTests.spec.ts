import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import { answerQuestions, readOpenAttemptKeys, startWarmup } from '../support/testActions.ts';

const getWrongChoice = (key) => (key + 1) % 4;

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await startWarmup(page, 'A5');
});

test('Check locks the answer and explains it in teaching order', async ({
  page,
  stack,
  learner,
}) => {
  const [key] = await readOpenAttemptKeys(stack, learner);
  await page.getByRole('radio').nth(getWrongChoice(key)).click();
  await auditScreen(page, 'runner-practice');

  await tapButton(page, 'Check answer');

  await expect(page.getByRole('radio').nth(key)).toBeDisabled();
  await expect(page.getByRole('main')).toHaveText(
    /Not this time.*Why not .*Why . is the answer.*The other options.*Takeaway/,
  );
  await auditScreen(page, 'runner-checked');
});

test('striking out the chosen option clears the choice', async ({ page }) => {
  await page.getByRole('radio').first().click();

  await tapButton(page, 'Strike out option A');

  await expect(page.getByRole('radio').first()).not.toBeChecked();
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/Struck out$/);
});

test('submitting with blanks warns and leads to the first blank', async ({ page }) => {
  await answerQuestions(page, [0, 0]);
  await tapButton(page, 'Next');

  await tapButton(page, 'Submit');
  await expect(getText(page, '3 questions are blank')).toBeVisible();
  await auditScreen(page, 'runner-blank-warning');
  await tapButton(page, 'Go to the first blank');

  await expect(getText(page, 'Question 3 of 5')).toBeVisible();
});

test('the Wrong filter lists only missed questions', async ({ page, stack, learner }) => {
  const keys = await readOpenAttemptKeys(stack, learner);
  await answerQuestions(page, keys.with(3, getWrongChoice(keys[3])));
  await tapButton(page, 'Submit');
  await getText(page, 'Pass').waitFor();
  await auditScreen(page, 'results-warm-up');

  await page.getByRole('radio', { name: 'Wrong 1' }).click();

  await expect(page.getByRole('article')).toHaveAccessibleName('Question 4');
});

test('Fix my misses starts a test of the missed questions', async ({ page, stack, learner }) => {
  const keys = await readOpenAttemptKeys(stack, learner);
  await answerQuestions(
    page,
    keys.map((key, index) => (index < 2 ? getWrongChoice(key) : key)),
  );
  await tapButton(page, 'Submit');

  await tapButton(page, 'Fix my misses');

  await expect(page.getByRole('heading', { name: 'A5 missed questions' })).toBeVisible();
  await expect(getText(page, 'Question 1 of 2')).toBeVisible();
});

test('a saved question can be drilled from the picker', async ({ page }) => {
  await page.getByRole('radio').first().click();
  await tapButton(page, 'Check answer');
  await tapButton(page, 'Save');
  await tapButton(page, 'Leave test');
  await tapButton(page, 'Quit test');

  await tapButton(page, 'Targeted test for A5');
  await auditScreen(page, 'target-sheet');
  await tapButton(page, /^Saved questions/);

  await expect(getText(page, 'Question 1 of 1')).toBeVisible();
});

test('a report reaches the server with its reason and comment', async ({
  page,
  stack,
  learner,
}) => {
  await page.getByRole('radio').first().click();
  await tapButton(page, 'Check answer');
  await tapButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Typo' }).click();
  await page.getByLabel('Details (optional)').fill('Second sentence');
  await auditScreen(page, 'report-sheet');

  await tapButton(page, 'Send report');

  const listReports = async () =>
    (
      await stack.context.pool.query('select reason, comment from reports where profile_id = $1', [
        learner.profileId,
      ])
    ).rows;
  await expect.poll(listReports).toEqual([{ reason: 'typo', comment: 'Second sentence' }]);
});

test('a quit test leaves nothing to resume', async ({ page }) => {
  await tapButton(page, 'Leave test');

  await tapButton(page, 'Quit test');

  await openTab(page, 'Tests');
  await expect(getButton(page, /^Resume/)).toHaveCount(0);
});
