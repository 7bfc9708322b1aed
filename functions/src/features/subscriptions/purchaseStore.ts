import { createHash } from "node:crypto";

import { type Store, type Subscription, subscriptionDocumentSchema } from "@steadyplate/contracts/subscription";
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  Timestamp,
  type Transaction,
} from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { findAccountTokenOwner, getAccountTokenCollection } from "./accountTokens";
import { getNextCheckTimeMs, type Purchase, purchaseDocumentSchema, selectSubscription } from "./purchase";
import type { StorePurchase } from "./services";

export function getPurchaseCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("purchases");
}

function getSubscriptionReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("subscriptions").doc(userId);
}

async function readPurchase(
  firestore: Firestore,
  transaction: Transaction,
  store: Store,
  purchaseId: string,
): Promise<{ documentId: string; purchase?: Purchase }> {
  const documentId = `${store}_${createHash("sha256").update(purchaseId).digest("hex")}`;
  const snapshot = await transaction.get(getPurchaseCollection(firestore).doc(documentId));
  return { documentId, purchase: purchaseDocumentSchema.optional().parse(snapshot.data()) };
}

function serializePurchase(purchase: Purchase, currentTimeMs: number): DocumentData {
  const nextCheckTimeMs = getNextCheckTimeMs(purchase, currentTimeMs);
  return {
    ...purchase,
    expiresAt: Timestamp.fromMillis(purchase.expiresAt),
    reportedAt: Timestamp.fromMillis(purchase.reportedAt),
    nextCheckAt: nextCheckTimeMs === null ? null : Timestamp.fromMillis(nextCheckTimeMs),
  };
}

/** Writes `changedPurchases`, keyed by document id, and derives the subscription of each of `userIds` again. */
async function writePurchases(
  { firestore, clock }: CoreServices,
  transaction: Transaction,
  changedPurchases: Map<string, Purchase>,
  userIds: Set<string>,
): Promise<void> {
  const collection = getPurchaseCollection(firestore);
  const { docs } = await transaction.get(collection.where("userId", "in", [...userIds]));
  const purchases = new Map(docs.map(document => [document.id, purchaseDocumentSchema.parse(document.data())]));

  for (const [documentId, purchase] of changedPurchases) {
    purchases.set(documentId, purchase);
    transaction.set(collection.doc(documentId), serializePurchase(purchase, clock.getTimeMs()));
  }
  for (const userId of userIds) {
    const ownedPurchases = [...purchases.values()].filter(purchase => purchase.userId === userId);
    const subscription = selectSubscription(ownedPurchases, clock.getTimeMs());
    const reference = getSubscriptionReference(firestore, userId);
    if (subscription === null) transaction.delete(reference);
    else transaction.set(reference, { ...subscription, expiresAt: Timestamp.fromMillis(subscription.expiresAt) });
  }
}

/**
 * Stores a store's report and returns the id of the purchase's one owner: the account whose token the purchase
 * carries, or else the account that already holds it, or else `claimantId`. Without an owner nothing is stored.
 */
export async function recordPurchase(
  services: CoreServices,
  store: Store,
  { purchaseId, replacedPurchaseId, accountToken, ...report }: StorePurchase,
  claimantId?: string,
): Promise<string | undefined> {
  const { firestore } = services;
  const tokenOwnerId = await findAccountTokenOwner(firestore, accountToken);

  return firestore.runTransaction(async transaction => {
    const stored = await readPurchase(firestore, transaction, store, purchaseId);
    if (stored.purchase && (stored.purchase.state === "replaced" || stored.purchase.reportedAt > report.reportedAt)) {
      return stored.purchase.userId;
    }

    const replaced = replacedPurchaseId ? await readPurchase(firestore, transaction, store, replacedPurchaseId) : null;
    const previousOwnerIds = [stored.purchase?.userId, replaced?.purchase?.userId].filter(id => id !== undefined);
    const userId = tokenOwnerId ?? previousOwnerIds[0] ?? claimantId;
    if (userId === undefined) return undefined;

    const purchase: Purchase = { ...report, store, userId };
    const changedPurchases = new Map([[stored.documentId, purchase]]);
    if (replaced !== null) changedPurchases.set(replaced.documentId, { ...purchase, state: "replaced" });
    await writePurchases(services, transaction, changedPurchases, new Set([userId, ...previousOwnerIds]));
    return userId;
  });
}

export async function readSubscription(firestore: Firestore, userId: string): Promise<Subscription | null> {
  const snapshot = await getSubscriptionReference(firestore, userId).get();
  return snapshot.exists ? subscriptionDocumentSchema.parse(snapshot.data()) : null;
}

/** Also releases the account's purchases, so that a new account can restore one that the store still bills. */
export async function deleteSubscriptionData({ firestore }: CoreServices, userId: string): Promise<void> {
  const { docs } = await getPurchaseCollection(firestore).where("userId", "==", userId).get();
  const batch = firestore.batch();
  for (const document of docs) batch.delete(document.ref);
  batch.delete(getAccountTokenCollection(firestore).doc(userId));
  batch.delete(getSubscriptionReference(firestore, userId));
  await batch.commit();
}
