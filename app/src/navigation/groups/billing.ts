import type { ScreenGroup } from '../routes';

export type BillingRoutes = {
  Paywall: { reason?: 'full_tests' | 'cases' };
};

// PLACEHOLDER
export const BILLING_SCREENS: ScreenGroup<BillingRoutes> = {
  Paywall: () => null,
};
