import { randomUUID } from 'node:crypto';
import { createLearner } from '../../dev/seed/createLearner.ts';
import { getButton, getText, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';

async function enterCredentials(page, email, password) {
  await page.goto('/');
  await tapButton(page, 'I already have an account');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

test('a newcomer signs up with an email code and completes onboarding', async ({ page, stack }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await getButton(page, 'Get started').waitFor();
  await auditScreen(page, 'welcome');
  await tapButton(page, 'Get started');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  await tapButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').fill('12');
  await auditScreen(page, 'code-entry');
  await page.getByLabel('Six-digit code').fill(stack.mailbox.findLatestCode(email));

  await page.getByLabel('Display name').fill('Bay Four');
  await page.getByRole('radio', { name: /Apprentice/ }).click();
  await auditScreen(page, 'setup-about');
  await tapButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'A5 Brakes' }).click();
  await auditScreen(page, 'setup-tests');
  await tapButton(page, 'Continue');
  await tapButton(page, /^Exam date/);
  await page.locator('input[type=date]').fill('2099-03-14');
  await tapButton(page, 'Done');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await auditScreen(page, 'setup-plan');
  await tapButton(page, 'Start studying');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { rows } = await stack.context.pool.query(
    'select display_name, role, target_areas, exam_date::text, reminder_on from profiles where email = $1',
    [email],
  );
  expect(rows).toEqual([
    {
      display_name: 'Bay Four',
      role: 'apprentice',
      target_areas: ['A5'],
      exam_date: '2099-03-14',
      reminder_on: true,
    },
  ]);
});

test('a returning learner signs in with a password and lands on Home', async ({ page, stack }) => {
  const { email } = await createLearner(stack.context, { password: 'torque to spec' });
  await enterCredentials(page, email, 'torque to spec');

  await tapButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("a wrong password shows the server's message", async ({ page, learner }) => {
  await enterCredentials(page, learner.email, 'not the password');

  await tapButton(page, 'Sign in');

  await expect(getText(page, "That email and password don't match.")).toBeVisible();
  await auditScreen(page, 'sign-in-error');
});

test('a learner resets a password with an email code', async ({ page, stack, learner }) => {
  await enterCredentials(page, learner.email, '');
  await tapButton(page, 'Set or reset my password');
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await page.getByLabel('Six-digit code').fill(stack.mailbox.findLatestCode(learner.email));

  await tapButton(page, 'Save password');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a hanging request shows a spinner and then Retry', async ({ page, learner }) => {
  await page.route('**/api/auth/password', () => {});
  await enterCredentials(page, learner.email, 'any password');

  await tapButton(page, 'Sign in');

  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 30_000 });
});
