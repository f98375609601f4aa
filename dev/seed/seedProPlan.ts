import type { ServerContext } from '@droplight/server/context';
import { recordSubscription } from '@droplight/server/features/billing/recordSubscription';
import { createStandInSubscription } from '../server/storeStandIns.ts';

/** Records a yearly subscription that starts at the context's current time. */
export async function seedProPlan(context: ServerContext, profileId: string): Promise<void> {
  const now = context.clock.now();
  const subscription = createStandInSubscription('appStore', 'yearly', profileId, now);
  await recordSubscription(context, subscription, { checkedAt: now });
}
