import { completeTest } from '../../dev/seed/completeTest.ts';
import { seedProPlan } from '../../dev/seed/seedProPlan.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  readFreeCasesUsed,
  readOrdinaryScenarios,
  setFreeCasesUsed,
  startScenario,
} from '../support/scenarioActions.ts';
import { startFullTest } from '../support/testActions.ts';

const setStoreState = (page, state) =>
  page.evaluate((value) => history.replaceState(null, '', `?store=${value}`), state);

test('a third full test opens the Paywall, and buying Pro lifts the limit', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  for (const kind of ['warmup', 'full', 'full']) {
    await completeTest(
      stack.context,
      learner.profileId,
      { areaCode: 'A5', kind },
      { accuracy: 0.5 },
    );
  }
  await openApp();
  await openTab(page, 'Tests');
  await tapButton(page, 'Full test for A5');
  await expect(page.getByRole('heading', { name: 'Droplight Pro' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  await auditScreen(page, 'paywall');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await tapButton(page, 'Subscribe for $9.99 a month');
  await expect(getText(page, 'Monthly plan')).toBeVisible();
  await auditScreen(page, 'paywall-pro');
  await tapButton(page, 'Keep studying');

  await startFullTest(page, 'A5');
});

test('buying Pro from a locked case lifts the case limit', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const [scenario] = await readOrdinaryScenarios(stack);
  await setFreeCasesUsed(stack, learner, 3);
  await openApp();
  await openTab(page, 'Diagnose');
  await getButton(page, /Locked$/)
    .first()
    .click();

  await tapButton(page, 'Subscribe for $59.99 a year');
  await tapButton(page, 'Keep studying');

  await expect(getButton(page, /Locked$/)).toHaveCount(0);
  await startScenario(page, scenario.content);
  expect(await readFreeCasesUsed(stack, learner)).toBe(3);
});

test('a purchase that never reached the server is delivered without a second payment', async ({
  page,
  openApp,
}) => {
  await openApp();
  await tapButton(page, /^Free plan/);
  await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
  await tapButton(page, /^Subscribe for/);
  await expect(getText(page, /^Your purchase is safe/)).toBeVisible();
  await auditScreen(page, 'paywall-unconfirmed');

  await tapButton(page, 'Check my purchase');

  await expect(page.getByRole('heading', { name: "You're on Pro" })).toBeVisible();
});

test('a pending payment is explained and cannot be repeated', async ({ page, openApp }) => {
  await openApp();
  await setStoreState(page, 'pending');
  await tapButton(page, /^Free plan/);

  await tapButton(page, /^Subscribe for/);

  await expect(getText(page, /^Your payment is pending/)).toBeVisible();
  await expect(getButton(page, /^Subscribe/)).toBeHidden();
  await auditScreen(page, 'paywall-pending');
});

test('prices that failed to load appear after Retry', async ({ page, openApp }) => {
  await openApp();
  await setStoreState(page, 'unreachable');
  await tapButton(page, /^Free plan/);
  await expect(getText(page, /^Prices didn't load/)).toBeVisible();
  await auditScreen(page, 'paywall-error');

  await setStoreState(page, 'available');
  await tapButton(page, 'Retry');

  await expect(getButton(page, /^Subscribe for/)).toBeEnabled();
});

test('nothing can be bought offline', async ({ page, context, openApp }) => {
  await openApp();
  await tapButton(page, /^Free plan/);

  await context.setOffline(true);

  await expect(getText(page, 'Reconnect to see prices and subscribe.')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeDisabled();
  await auditScreen(page, 'paywall-offline');
});

test('a subscriber in a grace period is told to fix the payment', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await seedProPlan(stack.context, learner.profileId);
  await stack.context.pool.query(
    "update subscriptions set renewal = 'payment_failed' where profile_id = $1",
    [learner.profileId],
  );
  await openApp();

  await tapButton(page, /^Pro plan/);

  await expect(getText(page, /^Your payment failed/)).toBeVisible();
  await auditScreen(page, 'paywall-grace');
});
