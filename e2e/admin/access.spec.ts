import { tapButton } from '../support/actions.ts';
import { auditAdminScreen, expect, fillFields, getField, test } from './fixtures.ts';

test('an editor signs in after a wrong password, and signs out', async ({
  page,
  adminUrl,
  editor,
}) => {
  await page.goto(adminUrl);
  await fillFields(page, { Email: editor.email, Password: 'not-the-password' });
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
  await auditAdminScreen(page, 'sign-in');

  await fillFields(page, { Password: editor.password });
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Questions' })).toBeVisible();

  await tapButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('unsaved text survives an ended session', async ({ page, editor, openAdmin }) => {
  await openAdmin('/questions/a2-a-001/edit');
  await fillFields(page, { Takeaway: 'Typed before the session ended.' });
  await page.context().clearCookies();

  await tapButton(page, 'Save');
  await fillFields(page, { Email: editor.email, Password: editor.password });
  await tapButton(page, 'Sign in');

  await expect(getField(page, 'Takeaway')).toHaveValue('Typed before the session ended.');
});

test('a page that failed to load offline loads on retry', async ({ page, openAdmin }) => {
  await openAdmin('/questions');
  await expect(page.getByRole('table')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Activity' }).click();
  await expect(page.getByRole('alert')).toContainText("We couldn't reach the server.");
  await auditAdminScreen(page, 'offline');

  await page.context().setOffline(false);
  await tapButton(page, 'Try again');

  await expect(page.getByRole('table')).toBeVisible();
});
