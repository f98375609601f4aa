import { tapButton } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { answerQuestions, readOpenAttemptKeys, startWarmup } from '../support/testActions.ts';

test('the review list shows the key and an explanation for every question', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await startWarmup(page, 'A1');
  const keys = await readOpenAttemptKeys(stack, learner);
  await answerQuestions(page, [0, 1, 2, 3, 0]);

  await tapButton(page, 'Submit');

  for (const [index, key] of keys.entries()) {
    const card = page.getByRole('article', { name: `Question ${index + 1}` });
    await card.scrollIntoViewIfNeeded();
    await expect(card.getByRole('radio').nth(key)).toHaveAccessibleName(/Correct answer/);
    await expect(card.getByText(`Why ${'ABCD'[key]} is the answer`).locator('+ *')).toHaveText(
      /.{40}/,
    );
  }
});
