import { tapButton } from './support/actions.ts';
import { auditScreen } from './support/auditScreen.ts';
import { expect, test } from './support/fixtures.ts';

function getTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

async function requestDeletionCode(page, stack, email) {
  await page.goto(`${stack.url}/delete-account`);
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Email me a code');
  await expect(getTitle(page)).toHaveText('Check your email');
}

async function submitDeletionCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await tapButton(page, 'Delete my account');
}

for (const [linkName, title, screenName] of [
  ['Privacy', 'Privacy Policy', 'privacy'],
  ['Terms', 'Terms of Use', 'terms'],
  ['Delete account', 'Delete your account', 'web-deletion-email'],
]) {
  test(`the navigation opens ${title} without signing in`, async ({ page, stack }) => {
    await page.goto(`${stack.url}/privacy`);
    await page.getByRole('navigation').getByRole('link', { name: linkName }).click();
    await expect(getTitle(page)).toHaveText(title);
    await auditScreen(page, screenName);
  });
}

test('a learner deletes their account with an emailed code', async ({ page, stack, learner }) => {
  await requestDeletionCode(page, stack, learner.email);
  await auditScreen(page, 'web-deletion-code');
  await submitDeletionCode(page, stack.mailbox.findLatestCode(learner.email));

  await expect(getTitle(page)).toHaveText('Account deleted');
  await auditScreen(page, 'web-deletion-done');
  const response = await page.request.get(`${stack.url}/auth/session`, {
    headers: { authorization: `Bearer ${learner.tokens.sessionToken}` },
  });
  expect(response.status()).toBe(401);
});

test('an incomplete code shows its error at the field', async ({ page, stack, learner }) => {
  await requestDeletionCode(page, stack, learner.email);
  await submitDeletionCode(page, '123');

  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(
    'Enter the 6-digit code.',
  );
  await auditScreen(page, 'web-deletion-error');
});

test('"Send a new code" emails the same address again', async ({ page, stack, learner }) => {
  await requestDeletionCode(page, stack, learner.email);
  await tapButton(page, 'Send a new code');

  await expect
    .poll(() => stack.mailbox.messages.filter(({ to }) => to === learner.email))
    .toHaveLength(2);
});

test('an address without an account is told that nothing was deleted', async ({ page, stack }) => {
  const email = 'no-account@example.com';
  await requestDeletionCode(page, stack, email);
  await submitDeletionCode(page, stack.mailbox.findLatestCode(email));

  await expect(getTitle(page)).toHaveText('No account found');
  await auditScreen(page, 'web-deletion-not-found');
});
