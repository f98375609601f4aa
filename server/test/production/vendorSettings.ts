import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';

/**
 * Returns settings that enable the real verifiers, which reject a token that is not a JWT before
 * making any request. Google Play stays unconfigured, because only Google can check its tokens.
 */
export function writeVendorSettings(directory) {
  const keyPath = join(directory, 'key.p8');
  const rootPath = join(directory, 'root.pem');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(rootPath, rootCertificates[0]);
  return {
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE: keyPath,
    GOOGLE_CLIENT_IDS: 'client',
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: 'ISSUER',
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_KEY_FILE: keyPath,
    APP_STORE_ROOT_FILES: rootPath,
  };
}
