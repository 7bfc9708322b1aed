import type { X509Certificate } from "node:crypto";
import { once } from "node:events";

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
  /** Applies to one verification or status query. The API client has no timeout of its own. */
  timeoutMs: number;
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}

interface EnvironmentClient {
  environment: Environment;
  signedDataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/**
 * The library checks revocation only for a chain that Apple issued, and reports an OCSP responder's `tryLater`, stale or
 * truncated response as a final failure. None of those makes the receipt invalid.
 */
class RetryableOcspVerifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(certificate: X509Certificate, issuer: X509Certificate): Promise<void> {
    await super.checkOCSPStatus(certificate, issuer).catch(error => {
      throw new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE, error);
    });
  }
}

function applyTimeout(query: Promise<StorePurchase>, timeoutMs: number): Promise<StorePurchase> {
  const signal = AbortSignal.timeout(timeoutMs);
  return Promise.race([query, once(signal, "abort").then(() => Promise.reject(signal.reason))]);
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
  const { rootCertificates, enableOnlineChecks, appAppleId, timeoutMs } = options;
  const clients = options.environments.map(environment => ({
    environment,
    signedDataVerifier: new RetryableOcspVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appAppleId,
    ),
    apiClient: options.createApiClient(environment),
  }));

  async function verifyReceipt(receipt: string): Promise<StorePurchase> {
    for (const client of clients) {
      const transaction = await decodeReceipt(client, receipt);
      if (transaction?.type === Type.AUTO_RENEWABLE_SUBSCRIPTION && transaction.originalTransactionId) {
        // A receipt signed before a refund still verifies, so it only identifies the purchase.
        return fetchCurrentPurchase(client, transaction.originalTransactionId);
      }
    }
    const expectedOrigin = `${APPLICATION_ID} in ${options.environments.join(" or ")}`;
    throw createSubscriptionError("invalidReceipt", `receipt is not a subscription signed for ${expectedOrigin}`);
  }

  async function fetchPurchase(lookupKey: string): Promise<StorePurchase> {
    const [environment, originalTransactionId = ""] = lookupKey.split("/");
    const client = clients.find(candidate => candidate.environment === environment);
    if (client === undefined) {
      throw createSubscriptionError("invalidReceipt", `Environment ${environment} is not accepted`);
    }
    return fetchCurrentPurchase(client, originalTransactionId);
  }

  return {
    verifyReceipt: receipt => applyTimeout(verifyReceipt(receipt), timeoutMs),
    fetchPurchase: lookupKey => applyTimeout(fetchPurchase(lookupKey), timeoutMs),
  };
}
