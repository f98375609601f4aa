import { PaywallScreen } from '../../screens/Billing/Paywall';
import type { ScreenGroup } from '../routes';

export type BillingRoutes = {
  Paywall: { reason?: 'full_tests' | 'cases' };
};

export const BILLING_SCREENS: ScreenGroup<BillingRoutes> = {
  Paywall: PaywallScreen,
};
