import { createLearner } from '../../dev/seed/createLearner.ts';
import { getButton, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Get started');
  await getButton(page, 'Continue with Apple').waitFor();
});

test('a first Apple sign-in opens onboarding with a neutral name', async ({ page }) => {
  await auditScreen(page, 'providers');

  await tapButton(page, 'Continue with Apple');

  await expect(page.getByLabel('Display name')).toHaveValue(/^Tech \d+$/);
});

test('a Google sign-in opens the existing account with that address', async ({ page, stack }) => {
  await createLearner(stack.context, { email: 'google-learner@example.com' });

  await tapButton(page, 'Continue with Google');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a sign-in without signal shows an error beside the buttons', async ({ page }) => {
  await page.route('**/auth/apple/nonce', (route) => route.abort());

  await tapButton(page, 'Continue with Apple');

  await expect(page.getByRole('alert')).toHaveText("Can't reach Droplight. Check your signal.");
  await auditScreen(page, 'providers-error');
});
