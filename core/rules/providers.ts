import type { ProviderName } from '../contract/identity.ts';

export const PROVIDER_LABELS: Record<ProviderName, string> = { apple: 'Apple', google: 'Google' };
