import {
  type AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import { createSubscriptionError } from "../createSubscriptionError";
import type { PurchaseVerifier, StorePurchase } from "../services";
import { parseAppStorePurchase } from "./parseAppStorePurchase";
import { APPLICATION_ID } from "./products";

interface AppStoreOptions {
  /** The other two environments are excluded because the library skips their signature checks. */
  environments: (Environment.PRODUCTION | Environment.SANDBOX)[];
  rootCertificates: Buffer[];
  /** Checks certificate revocation with Apple's OCSP responder. */
  enableOnlineChecks: boolean;
  appAppleId: number;
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}

interface EnvironmentClient {
  environment: Environment;
  signedDataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/** Returns null when `receipt` has an invalid signature, or belongs to another app or environment. */
async function decodeReceipt(client: EnvironmentClient, receipt: string): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await client.signedDataVerifier.verifyAndDecodeTransaction(receipt);
  } catch (error) {
    const isInvalid =
      error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isInvalid) return null;
    throw error;
  }
}

async function fetchCurrentPurchase(
  { environment, signedDataVerifier, apiClient }: EnvironmentClient,
  originalTransactionId: string,
): Promise<StorePurchase> {
  const { data: subscriptionGroups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
  const entry = subscriptionGroups
    .flatMap(group => group.lastTransactions ?? [])
    .find(lastTransaction => lastTransaction.originalTransactionId === originalTransactionId);
  if (entry?.signedTransactionInfo === undefined || entry.signedRenewalInfo === undefined) {
    throw new Error("Status response has no signed data for originalTransactionId");
  }
  const purchase = parseAppStorePurchase({
    status: entry.status,
    transaction: await signedDataVerifier.verifyAndDecodeTransaction(entry.signedTransactionInfo),
    renewalInfo: await signedDataVerifier.verifyAndDecodeRenewalInfo(entry.signedRenewalInfo),
  });
  return { ...purchase, lookupKey: `${environment}/${originalTransactionId}` };
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, appAppleId } = options;
  const clients = options.environments.map(environment => ({
    environment,
    signedDataVerifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appAppleId,
    ),
    apiClient: options.createApiClient(environment),
  }));

  return {
    async verifyReceipt(receipt) {
      for (const client of clients) {
        const transaction = await decodeReceipt(client, receipt);
        if (transaction?.type === Type.AUTO_RENEWABLE_SUBSCRIPTION && transaction.originalTransactionId) {
          // A receipt signed before a refund still verifies, so it only identifies the purchase.
          return fetchCurrentPurchase(client, transaction.originalTransactionId);
        }
      }
      const expectedOrigin = `${APPLICATION_ID} in ${options.environments.join(" or ")}`;
      throw createSubscriptionError("invalidReceipt", `receipt is not a subscription signed for ${expectedOrigin}`);
    },

    async fetchPurchase(lookupKey) {
      const [environment, originalTransactionId = ""] = lookupKey.split("/");
      const client = clients.find(candidate => candidate.environment === environment);
      if (client === undefined) {
        throw createSubscriptionError("invalidReceipt", `Environment ${environment} is not accepted`);
      }
      return fetchCurrentPurchase(client, originalTransactionId);
    },
  };
}
