import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const PHONE_VARIANTS = [
  { width: 320, height: 640, colorScheme: 'light' },
  { width: 430, height: 932, colorScheme: 'dark' },
];

// Tall enough to show what would otherwise need scrolling.
const SCREENSHOT_ONLY_VARIANTS = [
  { width: 320, height: 1400, colorScheme: 'dark' },
  { width: 430, height: 1400, colorScheme: 'light' },
];

async function applyVariant(page, { width, height, colorScheme }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshot(page, name, { width, colorScheme }) {
  await page.screenshot({
    path: join(process.env.SCREENSHOT_DIR, `${name}.${width}-${colorScheme}.png`),
  });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/**
 * Checks the current screen with axe and for horizontal overflow, narrow and wide, light and dark.
 * With SCREENSHOT_DIR set, also saves a screenshot of each variant.
 */
export async function auditScreen(page, name, variants = PHONE_VARIANTS) {
  const originalSize = page.viewportSize();
  for (const variant of variants) {
    await applyVariant(page, variant);
    if (process.env.SCREENSHOT_DIR) await saveScreenshot(page, name, variant);
    const label = `${name} at ${variant.width}, ${variant.colorScheme}`;
    expect.soft(await listSeriousViolations(page), label).toEqual([]);
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), label)
      .toBeLessThanOrEqual(variant.width);
  }
  if (process.env.SCREENSHOT_DIR && variants === PHONE_VARIANTS) {
    for (const variant of SCREENSHOT_ONLY_VARIANTS) {
      await applyVariant(page, variant);
      await saveScreenshot(page, name, variant);
    }
  }
  await applyVariant(page, { ...originalSize, colorScheme: 'light' });
}
