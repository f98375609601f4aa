import { getButton, getText, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import { seedStudyHistory } from '../support/seedStudyHistory.ts';
import { answerQuestions, readOpenAttemptKeys } from '../support/testActions.ts';

const openProgress = (page) => tapButton(page, /^Progress\. Streak/);

test('a first warm-up earns an achievement with a notice and a badge', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await openProgress(page);
  await getText(page, 'Take a warm-up to see your breakdown.').waitFor();
  await auditScreen(page, 'progress-new');

  await tapButton(page, 'Start an A5 warm-up');
  const keys = await readOpenAttemptKeys(stack, learner);
  await answerQuestions(page, keys.with(0, (keys[0] + 1) % 4));
  await tapButton(page, 'Submit');

  await expect(getText(page, 'Achievement earned: First Start')).toBeVisible();
  await tapButton(page, 'Close results');
  await tapButton(page, /^First Start.*Earned$/);
  await page.getByText('Achievement earned').waitFor({ state: 'detached' });
  await auditScreen(page, 'achievement-sheet');
});

test("the chart shows the selected area's scores in order", async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await seedStudyHistory(stack, learner);
  await openApp();
  await tapButton(page, /^2-day streak/);

  await page.getByRole('tab', { name: 'Latest score for A6: 80%' }).click();

  await expect(page.getByRole('img', { name: /^A6 scores/ })).toHaveAccessibleName(
    /40%, 60% on a full test, 100%, 80% on a full test\. The target is 70%/,
  );
  await auditScreen(page, 'progress-chart');
});

test('history pages back to an older test and opens its results', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const warmup = { daysAgo: 1, areaCode: 'A5', kind: 'warmup', accuracy: 0.8 };
  await seedStudyHistory(stack, learner, [
    { ...warmup, daysAgo: 3, areaCode: 'A1', accuracy: 0.4 },
    ...Array(20).fill(warmup),
  ]);
  await openApp();
  await openProgress(page);

  await tapButton(page, 'Show older tests');
  await getButton(page, /^A1 warm-up/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'progress-history');
  await tapButton(page, /^A1 warm-up/);

  await expect(page.getByRole('radio', { name: 'Wrong 3' })).toBeVisible();
});

test('an offline warm-up extends the streak at once', async ({
  page,
  context,
  stack,
  learner,
  openApp,
}) => {
  await seedStudyHistory(stack, learner, [
    { daysAgo: 1, areaCode: 'A6', kind: 'warmup', accuracy: 1 },
  ]);
  await openApp();
  await getText(page, '1-day streak').waitFor();
  await tapButton(page, 'Start a warm-up');
  await getText(page, 'Question 1 of 5').waitFor();
  await context.setOffline(true);

  await answerQuestions(page, [0, 0, 0, 0, 0]);
  await tapButton(page, 'Submit');
  await tapButton(page, 'Close results');
  await openProgress(page);

  await expect(getText(page, 'Best streak: 2 days')).toBeVisible();
  await getText(page, /when you're back online/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'progress-offline');
});
