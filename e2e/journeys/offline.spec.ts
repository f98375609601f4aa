import { getButton, getText, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { readCardReviews, readDeck, reviewCards, startNewCards } from '../support/cardActions.ts';
import { restartWithSwitch, waitForDownloads } from '../support/deviceActions.ts';
import { expect, test } from '../support/fixtures.ts';
import { answerQuestions, startWarmup } from '../support/testActions.ts';

async function reviewThenOpenSettings(page, cards) {
  await startNewCards(page, 'A5');
  await reviewCards(page, cards);
  await tapButton(page, 'Stop studying');
  await tapButton(page, 'Done');
  await tapButton(page, 'Settings');
}

test('a warm-up works after an offline restart and syncs after another', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await waitForDownloads(page);
  await restartWithSwitch(page, 'airplaneMode');

  await startWarmup(page, 'A5');
  await answerQuestions(page, [0, 1, 2, 3, 0]);
  await tapButton(page, 'Check answer');
  await expect(getText(page, /^Why [A-D] is the answer$/)).toBeVisible();
  await tapButton(page, 'Submit');
  await expect(getText(page, /\d of 5/).first()).toBeVisible();
  await expect(getText(page, "You're offline · 1 item waiting to sync")).toBeVisible();

  await restartWithSwitch(page, 'airplaneMode', false);

  const readAttempts = async () =>
    (
      await stack.context.pool.query('select status from attempts where profile_id = $1', [
        learner.profileId,
      ])
    ).rows;
  await expect.poll(readAttempts).toEqual([{ status: 'submitted' }]);
});

test('refused reviews can be retried or dismissed in Settings', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const cards = (await readDeck(stack, 'A5')).slice(0, 2);
  const refusal = { code: 'unknown_flashcard', message: "We couldn't find that flashcard." };
  await page.route('**/api/reviews', (route, request) =>
    request.method() === 'POST' ? route.fulfill({ status: 404, json: refusal }) : route.fallback(),
  );
  await openApp();
  await reviewThenOpenSettings(page, cards);
  await expect(getText(page, 'Card review')).toHaveCount(2);
  // The notice repeats the message until it fades out.
  await expect(getText(page, refusal.message)).toHaveCount(2);
  await auditScreen(page, 'settings-refused');
  await page.unrouteAll();

  await getButton(page, 'Dismiss').first().click();
  await tapButton(page, 'Retry');

  await expect(getText(page, "Didn't sync")).toBeHidden();
  await expect
    .poll(() => readCardReviews(stack, learner))
    .toMatchObject([{ flashcardId: cards[1].id }]);
});

test('signing out with unsynced work warns first', async ({ page, context, stack, openApp }) => {
  await openApp();
  await waitForDownloads(page);
  await context.setOffline(true);
  await reviewThenOpenSettings(page, (await readDeck(stack, 'A5')).slice(0, 1));

  await tapButton(page, 'Sign out');

  await expect(getText(page, /^1 item not synced yet/)).toBeVisible();
  await auditScreen(page, 'sign-out-warning');
  await tapButton(page, 'Sign out anyway');
  await expect(getText(page, 'Independent. Not endorsed by ASE.')).toBeVisible();
});
