/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.droplight';

export const STORE_NAMES = ['appStore', 'playStore'] as const;
export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type StoreName = (typeof STORE_NAMES)[number];
export type PlanId = (typeof PLAN_IDS)[number];

/** Both stores use the same product ids. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'app.droplight.pro.yearly',
  monthly: 'app.droplight.pro.monthly',
};

const MONTHS_PER_YEAR = 12;

export function findPlanId(productId: string | undefined): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

/** Returns what the yearly plan saves over 12 monthly payments, rounded down and at least 0. */
export function getYearlySavingsPct(plans: readonly { id: PlanId; priceMicros: number }[]): number {
  const yearly = plans.find(({ id }) => id === 'yearly');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!yearly?.priceMicros || !monthly?.priceMicros) return 0;

  const fullPriceMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((fullPriceMicros - yearly.priceMicros) * 100) / fullPriceMicros));
}
