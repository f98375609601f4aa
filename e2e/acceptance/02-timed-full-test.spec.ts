import { MINUTE_MS } from '@droplight/core/rules/time';
import { getText } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  advanceTime,
  answerQuestions,
  readOpenAttemptKeys,
  startFullTest,
  unlockFullTest,
} from '../support/testActions.ts';

test('an expired full test submits itself and counts blanks as wrong', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await unlockFullTest(stack, learner, 'A6');
  await page.clock.install();
  await openApp();
  await startFullTest(page, 'A6');
  await answerQuestions(page, (await readOpenAttemptKeys(stack, learner)).slice(0, 10));

  await advanceTime(stack, page, 90 * MINUTE_MS);

  await expect(page.getByRole('img', { name: 'Score 20%, 10 of 50 correct' })).toBeVisible();
  await expect(getText(page, '40 blanks counted as wrong')).toBeVisible();
  await expect(getText(page, '25 more right would have passed.')).toBeVisible();
});
