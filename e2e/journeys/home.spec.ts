import { AREA_CODES } from '@droplight/core/rules/areas';
import { addDays, getUtcDate } from '@droplight/core/rules/time';
import { updateProfile } from '@droplight/server/features/profiles/queries';
import { seedProPlan } from '../../dev/seed/seedProPlan.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import { seedStudyHistory } from '../support/seedStudyHistory.ts';

test('a new learner starts a warm-up from Home and can resume it there', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getText(page, 'Take a warm-up to see your breakdown.').waitFor();
  await getButton(page, 'Start a warm-up').waitFor();
  await auditScreen(page, 'home-new');

  await tapButton(page, 'Start a warm-up');
  await tapButton(page, 'Next');
  await getText(page, 'Question 2 of 5').waitFor();
  await page.reload();
  await tapButton(page, 'Pick up where I left off');

  await expect(getText(page, 'Question 2 of 5')).toBeVisible();
});

test('readiness shows a dash before a full test and a percentage after', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await seedStudyHistory(stack, learner);
  await openApp();
  const ring = page.getByRole('img', { name: /^Readiness for/ });
  await expect(ring).toHaveText(/^49%/);
  await tapButton(page, 'How it works');
  await auditScreen(page, 'readiness-sheet');
  await tapButton(page, 'Got it');

  await page.getByRole('tab', { name: /^Readiness for A5/ }).click();

  await expect(ring).toHaveText('—');
});

test('a learner with history is led to their misses', async ({ page, stack, learner, openApp }) => {
  await updateProfile(stack.context.db, learner.profileId, {
    displayName: 'Second Shift Apprentice',
    examDate: addDays(getUtcDate(stack.clock.now()), 21),
    targetAreas: [...AREA_CODES],
  });
  await seedProPlan(stack.context, learner.profileId);
  await seedStudyHistory(stack, learner);
  await openApp();
  await expect(getButton(page, /% right/)).toHaveCount(3);
  await auditScreen(page, 'home-history');

  await tapButton(page, 'Work on my misses');

  await expect(page.getByRole('heading', { name: 'A6 missed questions' })).toBeVisible();
});

test('due cards are the main action and open the deck', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const { content, db, pool } = stack.context;
  const [card] = (await content.getBank(db, 'A5')).flashcards;
  await pool.query(
    `insert into card_reviews (profile_id, flashcard_id, box, due_at, last_result)
     values ($1, $2, 2, now() - interval '1 day', true)`,
    [learner.profileId, card.itemId],
  );
  await openApp();

  await tapButton(page, 'Review due cards');

  await expect(getText(page, card.content.concept)).toBeVisible();
});

test('the shortcuts lead to the four other tabs', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, /^Free plan/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'home-shortcuts');

  for (const [shortcut, tabName] of [
    [/^Take a test/, 'Tests'],
    [/^Flip cards/, 'Cards'],
    [/^Work a case/, 'Diagnose'],
    [/^Play a match/, 'Challenge'],
  ]) {
    await tapButton(page, shortcut);
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    await openTab(page, 'Home');
  }
});

test('a failed progress load can be retried', async ({ page, openApp }) => {
  await page.route('**/progress', (route) => route.fulfill({ status: 503 }));
  await openApp();
  await getText(page, "That didn't load").waitFor();
  await auditScreen(page, 'home-error');

  const retryRequest = page.waitForRequest('**/progress');
  await tapButton(page, 'Retry');

  await retryRequest;
});
