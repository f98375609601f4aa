import type { Credentials, TokenVault } from '../../../app/src/services/tokenVault';
import { CREDENTIALS_KEY } from '../previewSession';

export const browserTokenVault: TokenVault = {
  load: async () =>
    JSON.parse(sessionStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  save: async (credentials) => sessionStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  erase: async () => sessionStorage.removeItem(CREDENTIALS_KEY),
};
