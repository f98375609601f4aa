import { findCredentials, getProfile } from '@droplight/server/features/profiles/queries';
import { getButton, getText, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';

const readScheduledTime = (page) =>
  page.evaluate(() => sessionStorage.getItem('droplight.reminderTime'));

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'Settings');
});

test.describe('in a zone 13 hours ahead of UTC', () => {
  test.use({ timezoneId: 'Pacific/Tongatapu' });

  test('study settings reach the server as picked', async ({ page, stack, learner }) => {
    await tapButton(page, /^Target areas/);
    await page.getByRole('checkbox', { name: /^A1 / }).click();
    await auditScreen(page, 'settings-target-areas');
    await tapButton(page, 'Save');
    await tapButton(page, /^Exam date/);
    await page.locator('input[type=date]').fill('2099-03-14');
    await tapButton(page, 'Done');
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await tapButton(page, /^Reminder time/);
    await page.locator('input[type=time]').fill('06:45');
    await tapButton(page, 'Done');

    await expect
      .poll(() => getProfile(stack.context.db, learner.profileId))
      .toMatchObject({
        targetAreas: ['A1', 'A5', 'A6'],
        examDate: '2099-03-14',
        reminderOn: true,
        reminderTime: '06:45',
      });
    await expect(getButton(page, 'Exam date: Mar 14, 2099')).toBeVisible();
    await expect.poll(() => readScheduledTime(page)).toBe('06:45');
    await auditScreen(page, 'settings');
  });
});

test('the name and role are saved once the name is valid', async ({ page }) => {
  await tapButton(page, /^Profile/);
  await page.getByLabel('Display name').fill('X');
  await page.getByRole('radio', { name: /^Technician/ }).click();
  await tapButton(page, 'Save');
  await expect(getText(page, 'Use a name of 2 to 24 characters.')).toBeVisible();
  await auditScreen(page, 'settings-profile');

  await page.getByLabel('Display name').fill('Bay Four');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Bay Four' })).toBeVisible();
  await expect(getText(page, 'Technician')).toBeVisible();
});

test('leaving an edited profile asks before discarding it', async ({ page }) => {
  await tapButton(page, /^Profile/);
  await page.getByLabel('Display name').fill('Bay Four');

  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: /^Tech \d+$/ })).toBeVisible();
});

test('a password is set with an emailed code, without signing out', async ({
  page,
  stack,
  learner,
}) => {
  await tapButton(page, /^Password/);
  await auditScreen(page, 'settings-password');
  await tapButton(page, 'Email me a code');
  await page.getByLabel('New password').fill('torque to spec');
  await page.getByLabel('Six-digit code').fill(stack.mailbox.findLatestCode(learner.email));
  await auditScreen(page, 'settings-password-code');

  await tapButton(page, 'Save password');

  await expect(getButton(page, /^Password/)).toContainText('Change it');
});

test('About names the source of the content and opens the privacy policy', async ({
  page,
  context,
}) => {
  await tapButton(page, /^About/);
  await expect(getText(page, 'Model-written and model-reviewed')).toBeVisible();
  await auditScreen(page, 'settings-about');

  const policyPage = context.waitForEvent('page');
  await tapButton(page, 'Privacy policy');

  await expect(await policyPage).toHaveURL(/\/api\/privacy$/);
});

test('deleting the account removes it and cancels its reminder', async ({
  page,
  stack,
  learner,
}) => {
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(() => readScheduledTime(page)).toBe('19:00');
  await tapButton(page, 'Delete account');
  await expect(getText(page, /The store keeps charging/)).toBeVisible();
  await auditScreen(page, 'settings-delete');

  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');

  await expect(getText(page, 'Your account is deleted.')).toBeVisible();
  expect(await findCredentials(stack.context.db, learner.email)).toBeUndefined();
  await expect.poll(() => readScheduledTime(page)).toBeNull();
});
