import type { TokenPair } from '@droplight/core/contract/auth';
import type { ProviderName } from '@droplight/core/contract/identity';
import { useAsyncAction, type AsyncAction } from '../../../../hooks/useAsyncAction';
import { useServices } from '../../../../hooks/useServices';
import {
  useRequestAppleNonceMutation,
  useVerifyAppleTokenMutation,
  useVerifyGoogleTokenMutation,
} from '../../../../store/api/identityApi';
import { useAppDispatch } from '../../../../store/hooks';
import { signInWithTokens } from '../../../../store/session/sessionThunks';

/** Cancelling the provider's sheet ends the action without an error. */
export function useProviderSignIn(): AsyncAction<[ProviderName]> {
  const dispatch = useAppDispatch();
  const { apple, google } = useServices().identity;
  const [requestAppleNonce] = useRequestAppleNonceMutation();
  const [verifyAppleToken] = useVerifyAppleTokenMutation();
  const [verifyGoogleToken] = useVerifyGoogleTokenMutation();

  async function authorizeWithApple(): Promise<TokenPair | null> {
    const { nonce } = await requestAppleNonce().unwrap();
    const request = await apple?.authorize(nonce);
    return request ? verifyAppleToken(request).unwrap() : null;
  }

  async function authorizeWithGoogle(): Promise<TokenPair | null> {
    const request = await google?.authorize();
    return request ? verifyGoogleToken(request).unwrap() : null;
  }

  return useAsyncAction(async (provider: ProviderName) => {
    const tokens = await (provider === 'apple' ? authorizeWithApple() : authorizeWithGoogle());
    if (tokens) await dispatch(signInWithTokens(tokens));
  });
}
