import { expect } from '@playwright/test';
import { getText, tapButton } from './actions.ts';

/** Call it on a tab screen, before going offline. */
export async function waitForDownloads(page) {
  await tapButton(page, 'Settings');
  await expect(getText(page, '8 of 8 areas on this phone')).toBeVisible();
  await tapButton(page, 'Back');
}

/** Changes a simulated phone setting, "airplaneMode" or "notificationsDenied", and restarts. */
export async function restartWithSwitch(page, name, isOn = true) {
  await page.evaluate(
    ([key, value]) => sessionStorage.setItem(key, value),
    [`droplight.${name}`, isOn],
  );
  await page.reload();
}
