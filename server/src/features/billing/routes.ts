import {
  appStoreNotificationSchema,
  billingStatusSchema,
  playNotificationSchema,
  purchaseRequestSchema,
} from '@droplight/core/contract/billing';
import { emptyReplySchema } from '@droplight/core/contract/common';
import { entitlementSchema } from '@droplight/core/contract/entitlement';
import type { Feature } from '../../http/feature.ts';
import { applyNotification } from './applyNotification.ts';
import { getBillingStatus } from './getBillingStatus.ts';
import {
  acknowledgePlayPurchase,
  PLAY_ACKNOWLEDGEMENT_JOB,
  type AcknowledgementPayload,
} from './playAcknowledgement.ts';
import { requireStore } from './storeAccess.ts';
import { submitPurchase } from './submitPurchase.ts';

// Each submission uses the store's API quota, which all learners share.
const MAX_SUBMISSIONS_PER_MINUTE = 30;

export const billingFeature: Feature = {
  registerLearnerRoutes(app, context) {
    app.get('/billing', { schema: { response: { 200: billingStatusSchema } } }, ({ session }) =>
      getBillingStatus(context, session.profileId),
    );

    app.post(
      '/billing/purchases',
      {
        config: { rateLimit: { max: MAX_SUBMISSIONS_PER_MINUTE } },
        schema: { body: purchaseRequestSchema, response: { 200: entitlementSchema } },
      },
      ({ session, body }) => submitPurchase(context, session.profileId, body),
    );
  },

  registerPublicRoutes(app, context) {
    const response = { 200: emptyReplySchema };

    app.post(
      '/billing/notifications/apple',
      { schema: { body: appStoreNotificationSchema, response } },
      async ({ body }) => {
        const appStore = requireStore(context.appStore);
        await applyNotification(context, () => appStore.readNotification(body.signedPayload));
        return {};
      },
    );

    app.post(
      '/billing/notifications/google',
      { schema: { body: playNotificationSchema, response } },
      async ({ body, headers }) => {
        const playStore = requireStore(context.playStore);
        const pushToken = headers.authorization?.replace(/^Bearer /i, '') ?? '';
        await applyNotification(context, () =>
          playStore.readNotification(body.message.data, pushToken, context.clock.now()),
        );
        return {};
      },
    );
  },

  createJobHandlers: (context) => ({
    [PLAY_ACKNOWLEDGEMENT_JOB]: (payload) =>
      acknowledgePlayPurchase(context, payload as AcknowledgementPayload),
  }),
};
