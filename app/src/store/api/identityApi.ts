import type { TokenPair } from '@droplight/core/contract/auth';
import type {
  AppleNonce,
  AppleSignInRequest,
  GoogleSignInRequest,
} from '@droplight/core/contract/identity';
import { baseApi } from './baseApi';

const identityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestAppleNonce: build.mutation<AppleNonce, void>({
      query: () => ({ method: 'POST', url: '/auth/apple/nonce', data: {} }),
    }),
    verifyAppleToken: build.mutation<TokenPair, AppleSignInRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/apple', data }),
    }),
    verifyGoogleToken: build.mutation<TokenPair, GoogleSignInRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/google', data }),
    }),
  }),
});

export const {
  useRequestAppleNonceMutation,
  useVerifyAppleTokenMutation,
  useVerifyGoogleTokenMutation,
} = identityApi;
