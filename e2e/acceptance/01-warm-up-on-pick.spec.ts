import { getText, openTab, tapButton } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';

test('tapping A5 opens a 5-question warm-up with no timer', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Tests');

  await tapButton(page, /^A5 Brakes/);

  await expect(page.getByRole('heading', { name: 'A5 warm-up' })).toBeVisible();
  await expect(getText(page, 'Question 1 of 5')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(4);
  await expect(page.getByRole('timer')).toHaveCount(0);
});
