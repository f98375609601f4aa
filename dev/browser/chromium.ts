import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// The first two render hidden address bar pages for every browser context. The flag replaces
// Playwright's own list, so the rest repeat its entries that affect navigation or use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(delimiter).map((directory) => join(directory, name)),
      );
  const executablePath = candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    // Resolving no host name keeps the browser on loopback.
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
