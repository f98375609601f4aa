import { getProfile } from '@droplight/server/features/profiles/queries';
import { getButton, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { restartWithSwitch } from '../support/deviceActions.ts';
import { expect, test } from '../support/fixtures.ts';

test('a denied permission reverts the reminder toggle and shows the settings hint', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await openApp();
  await restartWithSwitch(page, 'notificationsDenied');
  await tapButton(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Daily reminder' });

  await toggle.click();

  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect((await getProfile(stack.context.db, learner.profileId)).reminderOn).toBe(false);
  await auditScreen(page, 'settings-reminder-denied');
});
