import { getText } from '../support/actions.ts';
import { readCardReviews, readDeck, reviewCards, startNewCards } from '../support/cardActions.ts';
import { waitForDownloads } from '../support/deviceActions.ts';
import { expect, test } from '../support/fixtures.ts';

test('three cards reviewed offline sync on reconnect', async ({
  page,
  context,
  stack,
  learner,
  openApp,
}) => {
  const cards = (await readDeck(stack, 'A5')).slice(0, 3);
  await openApp();
  await waitForDownloads(page);

  await context.setOffline(true);
  await startNewCards(page, 'A5');
  await reviewCards(page, cards);
  await expect(getText(page, "You're offline · 3 items waiting to sync")).toBeVisible();
  expect(await readCardReviews(stack, learner)).toEqual([]);

  await context.setOffline(false);

  await expect
    .poll(() => readCardReviews(stack, learner))
    .toMatchObject([{ box: 2 }, { box: 2 }, { box: 2 }]);
  await expect(getText(page, /waiting to sync/)).toBeHidden();
});
