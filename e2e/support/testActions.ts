import { expect } from '@playwright/test';
import { completeTest } from '../../dev/seed/completeTest.ts';
import { getText, openTab, tapButton } from './actions.ts';

export async function startWarmup(page, areaCode) {
  await openTab(page, 'Tests');
  await tapButton(page, new RegExp(`^${areaCode} `));
  await expect(getText(page, 'Question 1 of 5')).toBeVisible();
}

/** Gives the learner the warm-up after which an area's card offers the full test. */
export function unlockFullTest(stack, learner, areaCode) {
  return completeTest(
    stack.context,
    learner.profileId,
    { areaCode, kind: 'warmup' },
    { accuracy: 1 },
  );
}

export async function startFullTest(page, areaCode) {
  await openTab(page, 'Tests');
  await tapButton(page, `Full test for ${areaCode}`);
  await tapButton(page, 'Start the clock');
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Returns the keys of the learner's open attempt, in question order, from the database. */
export async function readOpenAttemptKeys(stack, learner) {
  let rows = [];
  await expect(async () => {
    ({ rows } = await stack.context.pool.query(
      `select revision.content->'correctIndex' as key
       from attempts, unnest(revision_ids) with ordinality as item(id, position)
       join content_revisions revision on revision.id = item.id
       where profile_id = $1 and status = 'in_progress' order by position`,
      [learner.profileId],
    ));
    expect(rows).not.toHaveLength(0);
  }).toPass();
  return rows.map(({ key }) => key);
}

/** Chooses each of `choiceIndexes` in turn, moving on after each while a next question exists. */
export async function answerQuestions(page, choiceIndexes) {
  const nextButton = page.getByRole('button', { name: 'Next' });
  for (const choiceIndex of choiceIndexes) {
    await page.getByRole('radio').nth(choiceIndex).click();
    if (await nextButton.isEnabled()) await nextButton.click();
  }
}

/** Moves the server's and the page's clocks forward. Call `page.clock.install()` before opening. */
export async function advanceTime(stack, page, durationMs) {
  stack.clock.advance(durationMs);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
}
