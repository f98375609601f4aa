import type { BillingStatus, PurchaseRequest } from '@droplight/core/contract/billing';
import type { Entitlement } from '@droplight/core/contract/entitlement';
import type { BillingPlan } from '../../services/billing';
import { toRequestError } from '../../services/requestError';
import type { ThunkExtra } from '../types';
import { baseApi } from './baseApi';

/** Offers nothing unless the server can verify this store, so nobody pays without getting pro. */
async function fetchPlansOnSale({
  http,
  services: { billing },
}: ThunkExtra): Promise<BillingPlan[]> {
  const { availableStores } = await http.send<BillingStatus>({ url: '/billing' });
  return availableStores.includes(billing.store) ? billing.getPlans() : [];
}

export const billingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBillingStatus: build.query<BillingStatus, void>({
      query: () => ({ url: '/billing' }),
      providesTags: ['Entitlement'],
    }),
    getPlans: build.query<BillingPlan[], void>({
      async queryFn(_arg, { extra }) {
        try {
          return { data: await fetchPlansOnSale(extra as ThunkExtra) };
        } catch (error) {
          return { error: toRequestError(error) };
        }
      },
      providesTags: ['Entitlement'],
    }),
    submitPurchase: build.mutation<Entitlement, PurchaseRequest>({
      query: (data) => ({ method: 'POST', url: '/billing/purchases', data }),
      invalidatesTags: (entitlement) => (entitlement ? ['Entitlement', 'Scenarios'] : []),
    }),
  }),
});

export const { useGetBillingStatusQuery, useGetPlansQuery } = billingApi;
