import { setRating } from '../../dev/seed/ratings.ts';
import { openTab, tapButton } from '../support/actions.ts';
import { expect } from '../support/fixtures.ts';
import { getGroup, getHeading, playMatch, test } from '../support/matchActions.ts';

test('a win from 1095 promotes the player to Silver', async ({
  page,
  rivalPage,
  stack,
  learner,
  openApp,
}) => {
  await setRating(stack.context, learner.profileId, { elo: 1095 });
  await openApp();
  await openTab(page, 'Challenge');
  await expect(getHeading(page, 'Bronze')).toBeVisible();
  await tapButton(page, 'Find Match');
  await tapButton(rivalPage, 'Find Match');

  await playMatch(stack, learner, [page, rivalPage], [9, 5]);

  await expect(getHeading(page, 'Promoted to Silver')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getHeading(page, 'Silver')).toBeVisible();
  await expect(getGroup(page, 'Rating 1107')).toBeVisible();
});
