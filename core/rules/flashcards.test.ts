import { expect, test } from 'vitest';
import { applyPendingAnswers, foldAnswers, mergeCardReviews, scheduleCard } from './flashcards.ts';

function createAnswer(day, correct, id = `event-${day}`) {
  return { id, flashcardId: 'card', correct, reviewedAt: new Date(Date.UTC(2027, 0, day)) };
}

test.each([
  [undefined, true, 2, '2027-01-03'],
  [undefined, false, 1, '2027-01-02'],
  [1, true, 2, '2027-01-03'],
  [2, true, 3, '2027-01-05'],
  [3, true, 4, '2027-01-09'],
  [4, true, 5, '2027-01-17'],
  [5, true, 5, '2027-01-17'],
  [3, false, 1, '2027-01-02'],
])(
  'box %s with correct=%s on January 1 gives box %i, due %s',
  (box, correct, expectedBox, dueDate) => {
    expect(scheduleCard(box && { box }, createAnswer(1, correct))).toEqual({
      flashcardId: 'card',
      box: expectedBox,
      dueAt: `${dueDate}T00:00:00.000Z`,
      lastResult: correct,
    });
  },
);

test('answers are folded in time order', () => {
  const answers = [createAnswer(3, true), createAnswer(1, true), createAnswer(2, false)];
  expect(foldAnswers(answers)).toMatchObject([{ box: 2, dueAt: '2027-01-05T00:00:00.000Z' }]);
});

test('answers with equal times fold the same in either order', () => {
  const answers = [createAnswer(1, true, 'a'), createAnswer(1, false, 'b')];
  expect(foldAnswers(answers)).toEqual(foldAnswers(answers.toReversed()));
});

test('a pending answer that the server already applied is not applied again', () => {
  const answer = createAnswer(1, true);
  expect(applyPendingAnswers(foldAnswers([answer]), [answer]).get('card').box).toBe(2);
});

test('merging keeps the later review even if it is due sooner', () => {
  const earlier = scheduleCard({ box: 4 }, createAnswer(1, true));
  const later = scheduleCard(earlier, createAnswer(2, false));
  expect(mergeCardReviews([later], [earlier])).toEqual([later]);
  expect(mergeCardReviews([earlier], [later])).toEqual([later]);
});
