import { DAY_MS } from '@droplight/core/rules/time';
import { startSession } from '@droplight/server/features/auth/sessions';
import { recordReviews } from '@droplight/server/features/flashcards/recordReviews';
import { createReviewEvent } from '../../dev/seed/createReviewEvent.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { answerCard, readCardReviews, readDeck } from '../support/cardActions.ts';
import { expect, test } from '../support/fixtures.ts';

test('a wrong answer moves a card from box 3 to box 1, due in a day', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const [card] = await readDeck(stack, 'A5');
  for (const intervalDays of [2, 4]) {
    const event = createReviewEvent(card, { isCorrect: true, reviewedAt: stack.clock.now() });
    await recordReviews(stack.context, learner.profileId, [event]);
    stack.clock.advance(intervalDays * DAY_MS);
  }
  learner.tokens = await startSession(stack.context.db, learner.profileId, stack.clock.now());
  const openedAtMs = stack.clock.now().getTime();
  await openApp();

  await openTab(page, 'Cards');
  await tapButton(page, 'Review 1 due card');
  await expect(getButton(page, card.concept)).toContainText('Box 3');
  await answerCard(page, card, false);

  await expect(getText(page, 'Back to box 1')).toBeVisible();
  await expect(getText(page, 'Next review tomorrow')).toBeVisible();
  await expect
    .poll(() => readCardReviews(stack, learner))
    .toMatchObject([{ box: 1, lastResult: false }]);
  const [{ dueAt }] = await readCardReviews(stack, learner);
  expect((Date.parse(dueAt) - openedAtMs) / DAY_MS).toBeCloseTo(1, 2);
  await auditScreen(page, 'card-quiz-wrong');
});
