import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceStorage } from '../deviceStorage';
import type { Credentials, TokenVault } from '../tokenVault';

const SERVICE = 'app.droplight.session';
const INSTALL_MARKER_KEY = 'install-marker';

/**
 * Stores the session in the iOS keychain or under an Android keystore key. Keychain items survive
 * an uninstall and `storage` does not, so a marker in `storage` ties the item to this installation.
 */
export function createKeychainTokenVault(storage: DeviceStorage): TokenVault {
  async function hasInstallMarker(): Promise<boolean> {
    const entries = await storage.readEntries([INSTALL_MARKER_KEY]);
    return Boolean(entries[INSTALL_MARKER_KEY]);
  }

  async function eraseCredentials(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }

  async function loadCredentials(): Promise<Credentials | null> {
    if (!(await hasInstallMarker())) {
      await eraseCredentials();
      await storage.writeEntries({ [INSTALL_MARKER_KEY]: 'true' });
      return null;
    }
    const item = await getGenericPassword({ service: SERVICE });
    return item ? (JSON.parse(item.password) as Credentials) : null;
  }

  async function saveCredentials(credentials: Credentials): Promise<void> {
    const result = await setGenericPassword(credentials.profileId, JSON.stringify(credentials), {
      service: SERVICE,
      // Writable while the phone is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for service "${SERVICE}"`);
  }

  return { load: loadCredentials, save: saveCredentials, erase: eraseCredentials };
}
