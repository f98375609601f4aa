import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, findPlanId } from '@droplight/core/rules/subscriptions';
import type { AppStore, StoreSubscription } from '../../features/billing/stores.ts';
import { VerificationError } from '../../http/verification.ts';
import { AppStoreClient, type AppStoreCredentials } from './appStoreClient.ts';
import { convertAppStoreStatus } from './appStoreSubscription.ts';

export interface AppStoreEndpoints {
  productionUrl: string;
  sandboxUrl: string;
  /** Whether to query the OCSP responder that each certificate names. */
  checksRevocation: boolean;
}

interface AppStoreOptions extends AppStoreCredentials, AppStoreEndpoints {
  appAppleId: number;
  rootCertificates: Buffer[];
}

interface StoreEnvironment {
  verifier: SignedDataVerifier;
  client: AppStoreClient;
}

function createEnvironment(
  options: AppStoreOptions,
  name: Environment,
  baseUrl: string,
): StoreEnvironment {
  const { rootCertificates, checksRevocation, appAppleId } = options;
  return {
    verifier: new SignedDataVerifier(
      rootCertificates,
      checksRevocation,
      name,
      APPLICATION_ID,
      appAppleId,
    ),
    client: new AppStoreClient(options, name, baseUrl),
  };
}

async function readSubscription(
  { verifier, client }: StoreEnvironment,
  signedTransaction: string,
): Promise<StoreSubscription | null> {
  const { originalTransactionId, productId } =
    await verifier.verifyAndDecodeTransaction(signedTransaction);
  if (!originalTransactionId || !findPlanId(productId)) return null;

  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

  return convertAppStoreStatus({
    status: latest.status,
    transaction: await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo),
    renewalInfo: await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
  });
}

function isInvalidPayload(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppStoreAdapter(options: AppStoreOptions): AppStore {
  // App Review buys in Sandbox against the production server. Never add Xcode or LocalTesting:
  // their verifiers skip the signature check.
  const environments = [
    createEnvironment(options, Environment.PRODUCTION, options.productionUrl),
    createEnvironment(options, Environment.SANDBOX, options.sandboxUrl),
  ];

  async function readInAnyEnvironment(
    read: (environment: StoreEnvironment) => Promise<StoreSubscription | null>,
  ): Promise<StoreSubscription | null> {
    for (const environment of environments) {
      try {
        return await read(environment);
      } catch (error) {
        if (!isInvalidPayload(error)) throw error;
      }
    }
    throw new VerificationError('Signed payload is valid in neither Production nor Sandbox');
  }

  return {
    readPurchase: (signedTransaction) =>
      readInAnyEnvironment((environment) => readSubscription(environment, signedTransaction)),

    readNotification: (signedPayload) =>
      readInAnyEnvironment(async (environment) => {
        const { data } = await environment.verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        return readSubscription(environment, data.signedTransactionInfo);
      }),
  };
}
