import type { TokenPair } from '@droplight/core/contract/auth';
import type { Page } from '@playwright/test';
import { CREDENTIALS_KEY, fetchCredentials } from '../preview/previewSession.ts';

/** Opens the preview at `previewUrl` on Home, signed in with `tokens`. */
export async function openSignedIn(
  page: Page,
  previewUrl: string,
  tokens: TokenPair,
): Promise<void> {
  const value = JSON.stringify(await fetchCredentials(previewUrl, tokens));
  await page.goto(`${previewUrl}/favicon.svg`);
  await page.evaluate((entry) => sessionStorage.setItem(entry.key, entry.value), {
    key: CREDENTIALS_KEY,
    value,
  });
  await page.goto(previewUrl);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
