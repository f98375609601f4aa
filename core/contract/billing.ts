import { z } from 'zod';
import { PLAN_IDS, STORE_NAMES } from '../rules/subscriptions.ts';
import { timestampSchema } from './common.ts';

const storeNameSchema = z.enum(STORE_NAMES);

export const purchaseRequestSchema = z.object({
  store: storeNameSchema,
  purchaseToken: z
    .string()
    .max(16_384)
    .regex(/^\w[!-~]*$/, 'Use the token that the store issued.')
    .describe("The App Store's signed transaction, or Google Play's purchase token."),
});

const subscriptionSchema = z.object({
  store: storeNameSchema,
  planId: z.enum(PLAN_IDS),
  renewal: z.enum(['automatic', 'cancelled', 'payment_failed']),
  expiresAt: timestampSchema,
});

export const billingStatusSchema = z.object({
  availableStores: z.array(storeNameSchema).describe('The stores that this server can verify.'),
  subscription: subscriptionSchema.nullable().describe('Null unless one is in force.'),
});

export const appStoreNotificationSchema = z.object({ signedPayload: z.string().min(1) });

export const playNotificationSchema = z.object({ message: z.object({ data: z.string() }) });

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Renewal = Subscription['renewal'];
export type BillingStatus = z.infer<typeof billingStatusSchema>;
