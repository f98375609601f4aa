import { listFlashcards } from '@droplight/server/features/flashcards/listFlashcards';
import { listCardReviews } from '@droplight/server/features/flashcards/queries';
import { openTab, tapButton } from './actions.ts';

/** Returns an area's cards in the order in which a new learner sees them. */
export async function readDeck(stack, areaCode) {
  return (await listFlashcards(stack.context, areaCode)).flashcards;
}

export function readCardReviews(stack, learner) {
  return listCardReviews(stack.context.db, learner.profileId);
}

export function getQuizChoice(page, { quiz }, isCorrect) {
  const choiceIndex = isCorrect ? quiz.correctIndex : (quiz.correctIndex + 1) % quiz.options.length;
  return page.getByRole('radiogroup', { name: 'Answers' }).getByRole('radio').nth(choiceIndex);
}

export async function answerCard(page, card, isCorrect) {
  await tapButton(page, card.concept);
  await tapButton(page, 'Take the quiz');
  await getQuizChoice(page, card, isCorrect).click();
}

/** Answers each of `cards` correctly and moves on. */
export async function reviewCards(page, cards) {
  for (const card of cards) {
    await answerCard(page, card, true);
    await tapButton(page, /^(Next card|See how you did)/);
  }
}

export async function startNewCards(page, areaCode) {
  await openTab(page, 'Cards');
  await page.getByRole('radio', { name: new RegExp(`^${areaCode} `) }).click();
  await tapButton(page, 'Learn 10 new cards');
}
