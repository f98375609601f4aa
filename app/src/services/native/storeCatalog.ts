import { PLAN_IDS, PRODUCT_IDS, type PlanId } from '@droplight/core/rules/subscriptions';
import {
  fetchProducts,
  initConnection,
  requestPurchase,
  type ProductSubscription,
} from 'react-native-iap';
import type { BillingPlan } from '../billing';
import { ServiceError } from '../serviceError';

const MICROS_PER_UNIT = 1_000_000;

interface StorePlan extends BillingPlan {
  /** Google Play's reference to the base plan. */
  offerToken?: string;
}

/** Connects first, because Android drops the connection whenever the Play Store restarts. */
export async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await operation();
  } catch (cause) {
    const message = "Can't reach the store. Check your signal and that you're signed in to it.";
    throw new ServiceError('store_unreachable', message, { cause });
  }
}

function convertProduct(id: PlanId, product: ProductSubscription): StorePlan | null {
  if (product.platform === 'ios') {
    const priceMicros = Math.round((product.price ?? 0) * MICROS_PER_UNIT);
    return { id, displayPrice: product.displayPrice, priceMicros };
  }

  // The base plan has one pricing phase. Trials and introductory offers have more.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!basePlan?.offerTokenAndroid || !phase) return null;
  return {
    id,
    displayPrice: phase.formattedPrice,
    priceMicros: Number(phase.priceAmountMicros),
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Omits a plan that the store does not sell to this customer. */
export async function fetchStorePlans(): Promise<StorePlan[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = (await callStore(() => fetchProducts({ skus, type: 'subs' }))) ?? [];
  return PLAN_IDS.map((planId) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
    return product?.type === 'subs' ? convertProduct(planId, product) : null;
  }).filter((plan) => plan !== null);
}

/** Opens the store's payment sheet. The outcome arrives through the purchase listeners. */
export async function openPaymentSheet(planId: PlanId, profileId: string): Promise<void> {
  const sku = PRODUCT_IDS[planId];
  // An offer token goes stale, so the one from the time the Paywall opened is not reused.
  const offerToken = (await fetchStorePlans()).find(({ id }) => id === planId)?.offerToken;
  await callStore(() =>
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: profileId },
        google: {
          skus: [sku],
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
          obfuscatedAccountId: profileId,
        },
      },
    }),
  );
}
