import { buildAdmin } from '../../dev/vite/buildAdmin.ts';
import { signInNewEditor } from '../../server/test/editorHarness.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { test as baseTest } from '../support/fixtures.ts';

export { expect } from '../support/fixtures.ts';

const DESKTOP_VARIANTS = {
  light: { width: 1024, height: 768, colorScheme: 'light' },
  dark: { width: 1440, height: 900, colorScheme: 'dark' },
};

export const test = baseTest.extend({
  viewport: { width: 1024, height: 768 },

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
