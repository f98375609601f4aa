import { ROUND_COUNT } from '@droplight/core/rules/matchState';
import { loadActiveMatch, loadMatch } from '@droplight/server/features/matches/loadMatch';
import { openSignedIn } from '../../dev/browser/openSignedIn.ts';
import { createLearner } from '../../dev/seed/createLearner.ts';
import { getWrongIndex, readKeys, skipPause } from '../../server/test/matchPlayers.ts';
import { openTab, tapButton } from './actions.ts';
import { test as baseTest, expect } from './fixtures.ts';

export const test = baseTest.extend({
  /** A second browser, signed in as another new learner, on the Challenge tab. */
  rivalPage: async ({ browser, stack }, use) => {
    const browserContext = await browser.newContext();
    const page = await browserContext.newPage();
    const { tokens } = await createLearner(stack.context);
    await openSignedIn(page, stack.previewUrl, tokens);
    await openTab(page, 'Challenge');
    await use(page);
    await browserContext.close();
  },
});

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getGroup(page, name) {
  return page.getByRole('group', { name });
}

/** Creates a code from the Challenge tab and returns it. */
export async function createCode(page) {
  await tapButton(page, /^Create Code/);
  await tapButton(page, 'Get my code');
  return page.getByRole('img', { name: /^Match code/ }).textContent();
}

export async function submitCode(page, code) {
  await page.getByRole('textbox', { name: 'Match code' }).fill(code);
  await tapButton(page, 'Join match');
}

export async function answerRound(page, roundIndex, chosenIndex) {
  await expect(getHeading(page, `Question ${roundIndex + 1} of 10`)).toBeVisible();
  await page.getByRole('radio').nth(chosenIndex).click();
}

/** Plays all of `learner`'s match. Each page answers correctly while below its score. */
export async function playMatch(stack, learner, pages, scores) {
  await expect(getHeading(pages[0], 'Question 1 of 10')).toBeVisible();
  const { id } = await loadActiveMatch(stack.context, learner.profileId);
  const keys = await readKeys(stack, id);
  const countClosedRounds = async () => (await loadMatch(stack.context, id)).closedRoundCount;

  for (let index = 0; index < ROUND_COUNT; index += 1) {
    await Promise.all(
      pages.map((page, pageIndex) =>
        answerRound(
          page,
          index,
          index < scores[pageIndex] ? keys[index] : getWrongIndex(keys[index]),
        ),
      ),
    );
    await expect.poll(countClosedRounds, { intervals: [25] }).toBe(index + 1);
    await skipPause(stack, id);
  }
}
