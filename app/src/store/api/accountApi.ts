import type {
  PasswordSignInRequest,
  SetPasswordRequest,
  TokenPair,
  VerifyCodeRequest,
} from '@droplight/core/contract/auth';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import type { Profile, ProfileUpdate } from '@droplight/core/contract/profile';
import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestEmailCode: build.mutation<unknown, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/email/request', data }),
    }),
    verifyEmailCode: build.mutation<TokenPair, VerifyCodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/email/verify', data }),
    }),
    verifyPassword: build.mutation<TokenPair, PasswordSignInRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/password', data }),
    }),
    setPassword: build.mutation<TokenPair, SetPasswordRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/password/set', data }),
    }),
    getProfile: build.query<Profile, void>({
      query: () => ({ url: '/profile' }),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation<Profile, ProfileUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/profile', data }),
      invalidatesTags: (profile) => (profile ? ['Progress', 'Challenge'] : []),
      async onQueryStarted(_update, { dispatch, queryFulfilled }): Promise<void> {
        // The caller handles a failure through the mutation's result.
        const result = await queryFulfilled.catch(() => null);
        if (result)
          dispatch(accountApi.util.updateQueryData('getProfile', undefined, () => result.data));
      },
    }),
    getEntitlement: build.query<Entitlement, void>({
      query: () => ({ url: '/entitlement' }),
      providesTags: ['Entitlement'],
    }),
  }),
});

export const {
  useGetEntitlementQuery,
  useGetProfileQuery,
  useRequestEmailCodeMutation,
  useSetPasswordMutation,
  useUpdateProfileMutation,
  useVerifyEmailCodeMutation,
  useVerifyPasswordMutation,
} = accountApi;
