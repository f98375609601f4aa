import { openTab, tapButton } from '../support/actions.ts';
import { expect } from '../support/fixtures.ts';
import { getGroup, playMatch, test } from '../support/matchActions.ts';

test('a ranked match between two players at 1000 ends at 1016 and 984', async ({
  page,
  rivalPage,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Challenge');
  await tapButton(page, 'Find Match');
  await tapButton(rivalPage, 'Find Match');

  await playMatch(stack, learner, [page, rivalPage], [7, 4]);

  await expect(getGroup(page, 'New rating 1016')).toBeVisible();
  await expect(getGroup(rivalPage, 'New rating 984')).toBeVisible();
});
