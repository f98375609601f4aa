import { buildAdmin } from '../../dev/vite/buildAdmin.ts';
import { signInNewEditor } from '../../server/test/editorHarness.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { test as baseTest } from '../support/fixtures.ts';

export { expect } from '../support/fixtures.ts';

const DESKTOP_VARIANTS = {
  light: { width: 1024, height: 768, colorScheme: 'light' },
  dark: { width: 1440, height: 900, colorScheme: 'dark' },
};

// Chromium otherwise renders two hidden address bar pages for each test's browser context.
const DISABLE_OMNIBOX_POPUPS = '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup';

export const test = baseTest.extend({
  viewport: { width: 1024, height: 768 },

  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args, DISABLE_OMNIBOX_POPUPS] }),
    { scope: 'worker' },
  ],

  adminUrl: [
    async ({ stack }, use) => {
      await buildAdmin(stack.context.adminDirectory);
      await use(`${stack.url}/admin`);
    },
    { scope: 'worker' },
  ],

  /** A new editor's login, with an API client. */
  editor: async ({ stack }, use) => use(await signInNewEditor(stack)),

  /** Opens a path of the editors' page, signed in as `editor`. */
  openAdmin: async ({ page, adminUrl, editor: { email, password } }, use) => {
    await page.request.post(`${adminUrl}/api/session`, { data: { email, password } });
    await use((path) => page.goto(adminUrl + path));
  },
});

/** Audits one variant. The screens share their components, so a few cover the dark theme. */
export function auditAdminScreen(page, name, colorScheme = 'light') {
  return auditScreen(page, `admin-${name}`, [DESKTOP_VARIANTS[colorScheme]]);
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true });
}

export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

export function getRegion(page, name) {
  return page.getByRole('region', { name, exact: true });
}
