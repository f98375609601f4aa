import { MINUTE_MS } from '@droplight/core/rules/time';
import { openSignedIn } from '../../dev/browser/openSignedIn.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  advanceTime,
  answerQuestions,
  readOpenAttemptKeys,
  startFullTest,
  unlockFullTest,
} from '../support/testActions.ts';

test.beforeEach(async ({ page, stack, learner, openApp }) => {
  await unlockFullTest(stack, learner, 'A6');
  await page.clock.install();
  await openApp();
});

test('the confirmation says that a free test is used', async ({ page }) => {
  await openTab(page, 'Tests');

  await tapButton(page, 'Full test for A6');

  await expect(getText(page, 'This uses 1 of your 2 free A6 full tests.')).toBeVisible();
  await auditScreen(page, 'full-test-confirmation');
});

test('a restart without signal keeps answers, flags, position and clock', async ({
  page,
  stack,
}) => {
  await startFullTest(page, 'A6');
  await page.route('**/api/**', (route) => route.abort());
  await tapButton(page, 'Flag question');
  await answerQuestions(page, [2, 1]);
  await expect(getText(page, '1 item waiting to sync')).toBeVisible();

  await advanceTime(stack, page, 30 * MINUTE_MS);
  await page.reload();
  await openTab(page, 'Tests');
  await auditScreen(page, 'test-picker-resume');
  await tapButton(page, /^Resume/);

  await expect(page.getByRole('timer')).toHaveText(/^5[89]:/);
  await auditScreen(page, 'runner-full');
  await tapButton(page, 'Question 3 of 50');
  await expect(getButton(page, 'Question 1, answered, flagged')).toBeVisible();
  await expect(getButton(page, 'Question 2, answered')).toBeVisible();
  await auditScreen(page, 'runner-grid');
});

test('answers given offline count when the signal returns after expiry', async ({
  page,
  context,
  stack,
  learner,
}) => {
  await startFullTest(page, 'A6');
  const keys = await readOpenAttemptKeys(stack, learner);
  await context.setOffline(true);
  await answerQuestions(page, keys.slice(0, 10));
  await advanceTime(stack, page, 120 * MINUTE_MS);
  await expect(getText(page, 'Your answers are saved')).toBeVisible();
  const countOpenAttempts = async () =>
    (
      await stack.context.pool.query(
        "select from attempts where profile_id = $1 and status = 'in_progress'",
        [learner.profileId],
      )
    ).rowCount;
  await expect.poll(countOpenAttempts).toBe(0);

  await context.setOffline(false);

  await expect(page.getByRole('img', { name: 'Score 20%, 10 of 50 correct' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await auditScreen(page, 'results-full');
});

test('the runner warns when five minutes are left', async ({ page, stack }) => {
  await startFullTest(page, 'A6');
  await page.route('**/api/**', (route) => route.abort());

  await advanceTime(stack, page, 85 * MINUTE_MS);

  await expect(page.getByRole('alert')).toHaveText('Under 5 minutes left. Fill in any blanks.');
});

test('a test started on one phone resumes on another', async ({
  page,
  browser,
  stack,
  learner,
}) => {
  await startFullTest(page, 'A6');
  const saved = page.waitForResponse('**/answers');
  await page.getByRole('radio').nth(2).click();
  await saved;

  const otherPhone = await browser.newPage();
  await openSignedIn(otherPhone, stack.previewUrl, learner.tokens);
  await openTab(otherPhone, 'Tests');
  await tapButton(otherPhone, /^Resume/);

  await expect(otherPhone.getByRole('radio').nth(2)).toBeChecked();
  await otherPhone.close();
});
