import type { AppleSignInRequest } from '@droplight/core/contract/identity';
import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { AppleProvider } from '../identity';
import { SystemAppleButton } from './SystemAppleButton';

export interface AppleSettings {
  appleServiceId?: string;
  appleRedirectUri?: string;
}

/** iOS reports a cancellation in the error's `code`, and Android in its `message`. */
function ignoreCancellation(error: Error & { code?: string }): null {
  const isCancelled = appleAuth.isSupported
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
  if (!isCancelled) throw error;
  return null;
}

// Neither flow requests the name: display names are public, so the default is a neutral one.
async function authorizeOnIos(nonce: string): Promise<AppleSignInRequest> {
  const { identityToken, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or no authorizationCode');
  }
  return { identityToken, authorizationCode, nonce };
}

async function authorizeOnAndroid(
  clientId: string,
  redirectUri: string,
  nonce: string,
): Promise<AppleSignInRequest> {
  appleAuthAndroid.configure({
    clientId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  const { id_token: identityToken, code: authorizationCode } = await appleAuthAndroid.signIn();
  if (!identityToken) throw new Error('Apple returned no id_token');
  return { identityToken, authorizationCode, nonce };
}

export function createAppleProvider({
  appleServiceId,
  appleRedirectUri,
}: AppleSettings): AppleProvider | null {
  if (appleAuth.isSupported) {
    return {
      SystemButton: SystemAppleButton,
      authorize: (nonce) => authorizeOnIos(nonce).catch(ignoreCancellation),
    };
  }
  if (!appleAuthAndroid.isSupported || !appleServiceId || !appleRedirectUri) return null;
  return {
    authorize: (nonce) =>
      authorizeOnAndroid(appleServiceId, appleRedirectUri, nonce).catch(ignoreCancellation),
  };
}
