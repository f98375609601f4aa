import { getButton, tapButton } from '../support/actions.ts';
import { auditAdminScreen, expect, fillFields, getRegion, test } from './fixtures.ts';

test("an area's form checks the counts and saves a new edition", async ({ page, openAdmin }) => {
  await openAdmin('/planning');
  await expect(getRegion(page, 'A2')).toContainText('45 questions in 75 minutes');
  await auditAdminScreen(page, 'planning');
  await tapButton(page, 'Edit A2');
  await fillFields(page, { 'Blueprint edition': '2031', 'A2.A count': '27' });
  await expect(page.getByRole('dialog')).toContainText(
    'The focus area counts add up to 46, not 45.',
  );
  await auditAdminScreen(page, 'area');
  await fillFields(page, { 'A2.B count': '11' });

  await tapButton(page, 'Save area');

  await expect(getRegion(page, 'A2')).toContainText('2031 edition');
});

test('a case is scheduled as the Daily Diagnosis', async ({ page, editor, openAdmin }) => {
  const [{ title }] = (await editor.read('/calendar')).candidates;
  await openAdmin('/calendar?month=2040-02');
  await tapButton(page, 'Next month');
  await tapButton(page, 'Mar 14, 2040 Rotation');
  await page.getByRole('radio', { name: title }).check();
  await auditAdminScreen(page, 'schedule');

  await tapButton(page, 'Save day');

  await expect(getButton(page, `Mar 14, 2040 ${title}`)).toBeVisible();
  await auditAdminScreen(page, 'calendar', 'dark');
});
