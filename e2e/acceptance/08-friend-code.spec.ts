import { getText, openTab, tapButton } from '../support/actions.ts';
import { expect } from '../support/fixtures.ts';
import { createCode, getGroup, playMatch, submitCode, test } from '../support/matchActions.ts';

test('a friend match started with a code changes no rating', async ({
  page,
  rivalPage,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Challenge');
  const code = await createCode(page);
  await tapButton(rivalPage, /^Enter Code/);
  await submitCode(rivalPage, code);

  await playMatch(stack, learner, [page, rivalPage], [7, 4]);

  for (const playerPage of [page, rivalPage]) {
    await expect(getText(playerPage, 'Unranked. No rating change.')).toBeVisible();
    await tapButton(playerPage, 'Close');
    await expect(getText(playerPage, /^(Won 7–4|Lost 4–7)/)).toBeVisible();
    await expect(getGroup(playerPage, 'Rating 1000')).toBeVisible();
  }
});
