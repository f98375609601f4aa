import type { AppStore, PlayStore } from './features/billing/stores.ts';
import type { AppleSignIn, GoogleSignIn } from './features/identity/providers.ts';

/**
 * The adapters for Apple's and Google's services. Each rejects with a `VerificationError` when its
 * input is not authentic, and with any other error when the service fails.
 */
export interface StoreDependencies {
  appleSignIn: AppleSignIn | null;
  googleSignIn: GoogleSignIn | null;
  appStore: AppStore | null;
  playStore: PlayStore | null;
}
