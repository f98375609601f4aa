import { DAY_MS } from '@droplight/core/rules/time';
import { seedCardHistory } from '../../dev/seed/seedCardHistory.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import {
  answerCard,
  getQuizChoice,
  readCardReviews,
  readDeck,
  reviewCards,
  startNewCards,
} from '../support/cardActions.ts';
import { expect, test } from '../support/fixtures.ts';

test('a focus area is studied from concept to summary', async ({ page, stack, openApp }) => {
  const { area } = await stack.context.content.getBank(stack.context.db, 'A5');
  const focusArea = area.focusAreas.find(({ code }) => code === 'A5.B');
  const deck = await readDeck(stack, 'A5');
  const [firstCard, ...otherCards] = deck.filter(({ focusAreaId }) => focusAreaId === focusArea.id);
  await openApp();

  await openTab(page, 'Cards');
  await page.getByRole('radio', { name: 'A5 Brakes' }).click();
  await auditScreen(page, 'deck-picker-area');
  await tapButton(page, new RegExp(`^${focusArea.name}`));
  await auditScreen(page, 'card-front');

  await tapButton(page, 'Flip card');
  await expect(getButton(page, firstCard.explanation)).toBeVisible();
  await auditScreen(page, 'card-back');

  await tapButton(page, 'Take the quiz');
  await auditScreen(page, 'card-quiz');
  await getQuizChoice(page, firstCard, false).click();
  await expect(getText(page, firstCard.quiz.explanation)).toBeVisible();
  await tapButton(page, 'Next card');
  await reviewCards(page, otherCards);

  await expect(
    getText(page, `${otherCards.length} of ${otherCards.length + 1} right`),
  ).toBeVisible();
  await expect(getText(page, '1-day streak')).toBeVisible();
  await auditScreen(page, 'card-summary');
  await tapButton(page, 'Done');
  await expect(getButton(page, new RegExp(`^${focusArea.name}`))).toContainText('Caught up');
});

test('the deck picker counts the due cards of all areas', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const { profileId } = learner;
  await stack.context.pool.query('update profiles set created_at = $2 where id = $1', [
    profileId,
    new Date(stack.clock.now() - 30 * DAY_MS),
  ]);
  await seedCardHistory(stack.context, { regular: profileId, pro: profileId }, 'UTC');
  const reviews = await readCardReviews(stack, learner);
  const dueCount = reviews.filter(({ dueAt }) => new Date(dueAt) <= stack.clock.now()).length;
  await openApp();

  await openTab(page, 'Cards');

  await expect(getButton(page, `Review ${dueCount} due cards`)).toBeVisible();
  await auditScreen(page, 'deck-picker');
});

test('two taps on an answer record one review', async ({ page, stack, learner, openApp }) => {
  const [card] = await readDeck(stack, 'A5');
  await openApp();
  await startNewCards(page, 'A5');
  await tapButton(page, 'Flip card');
  await tapButton(page, 'Take the quiz');

  await getQuizChoice(page, card, true).evaluate((choice) => {
    choice.click();
    choice.click();
  });

  await expect(getText(page, 'Up to box 2')).toBeVisible();
  await tapButton(page, 'Stop studying');
  await expect(page.getByRole('img', { name: /^Box 2: 1 card/ })).toBeVisible();
  await expect.poll(() => readCardReviews(stack, learner)).toMatchObject([{ box: 2 }]);
});

test('a sitting continues after a summary without repeating a card', async ({
  page,
  stack,
  openApp,
}) => {
  const deck = await readDeck(stack, 'A5');
  await openApp();
  await startNewCards(page, 'A5');
  await answerCard(page, deck[0], false);
  await expect(getText(page, 'Stays in box 1')).toBeVisible();

  await tapButton(page, 'Stop studying');
  await tapButton(page, 'Keep going');
  await reviewCards(page, deck.slice(1, 10));
  await expect(getText(page, '9 of 10 right')).toBeVisible();
  await tapButton(page, 'Keep going');

  await expect(getButton(page, deck[10].concept)).toBeVisible();
});

test('decks that failed to download are downloaded later', async ({ page, openApp }) => {
  await page.route('**/api/flashcards?*', (route) => route.abort());
  await openApp();
  await openTab(page, 'Cards');
  await expect(getText(page, "These cards aren't on your phone yet")).toBeVisible();
  await auditScreen(page, 'deck-not-downloaded');

  await page.unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getButton(page, 'Learn 10 new cards')).toBeVisible();
});
