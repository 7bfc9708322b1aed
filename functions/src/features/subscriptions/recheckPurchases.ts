import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { type QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";

import { describeError } from "../../shared/createCallable";
import { type Purchase, purchaseDocumentSchema } from "./purchase";
import { getPurchaseCollection, recordPurchase } from "./purchaseStore";
import { queryStore } from "./queryStore";
import type { SubscriptionServices } from "./services";

const MAX_SWEEP_PURCHASE_COUNT = 1_000;
const SWEEP_CONCURRENCY = 10;
const RETRY_DELAY_MS = millisecondsInHour;
/** Google Play rejects a purchase token from 60 days after its expiry. */
const RETRY_PERIOD_MS = 60 * millisecondsInDay;

async function recheckPurchase(services: SubscriptionServices, { store, lookupKey }: Purchase): Promise<void> {
  const storePurchase = await queryStore(services, store, verifier => verifier.fetchPurchase(lookupKey));
  await recordPurchase(services, store, storePurchase);
}

/** Verifies again each purchase of `userId` that is past its stored expiry and can still renew. */
export async function recheckUserPurchases(services: SubscriptionServices, userId: string): Promise<void> {
  const { docs } = await getPurchaseCollection(services.firestore).where("userId", "==", userId).get();
  const duePurchases = docs
    .filter(document => document.get("nextCheckAt") !== null)
    .map(document => purchaseDocumentSchema.parse(document.data()))
    .filter(purchase => purchase.expiresAt <= services.clock.getTimeMs());
  for (const purchase of duePurchases) await recheckPurchase(services, purchase);
}

/** Postpones a purchase whose check fails, so that failing purchases cannot fill every sweep. */
async function recheckOrPostponePurchase(
  services: SubscriptionServices,
  document: QueryDocumentSnapshot,
): Promise<void> {
  const purchase = purchaseDocumentSchema.parse(document.data());
  try {
    await recheckPurchase(services, purchase);
  } catch (error) {
    services.logger.logError("Purchase recheck failed", { documentId: document.id, ...describeError(error) });
    const retryTimeMs = services.clock.getTimeMs() + RETRY_DELAY_MS;
    const shouldRetry = retryTimeMs < purchase.expiresAt + RETRY_PERIOD_MS;
    await document.ref.update({ nextCheckAt: shouldRetry ? Timestamp.fromMillis(retryTimeMs) : null });
  }
}

/** Verifies again the purchases whose `nextCheckAt` has passed, oldest first. */
export async function recheckDuePurchases(services: SubscriptionServices): Promise<void> {
  const { docs } = await getPurchaseCollection(services.firestore)
    .where("nextCheckAt", "<=", Timestamp.fromMillis(services.clock.getTimeMs()))
    .orderBy("nextCheckAt")
    .limit(MAX_SWEEP_PURCHASE_COUNT)
    .get();
  for (let startIndex = 0; startIndex < docs.length; startIndex += SWEEP_CONCURRENCY) {
    const documents = docs.slice(startIndex, startIndex + SWEEP_CONCURRENCY);
    // Postponing rejects when the account was deleted during the sweep, which must not stop the other checks.
    await Promise.allSettled(documents.map(document => recheckOrPostponePurchase(services, document)));
  }
}
