import type { Store } from "@steadyplate/contracts/subscription";

import type { CoreServices } from "../../shared/coreServices";
import type { Purchase } from "./purchase";

/** Shorter than the 20 seconds that the phone waits for a function. */
export const STORE_TIMEOUT_MS = 15_000;

/** A purchase as its store reports it. */
export interface StorePurchase extends Omit<Purchase, "userId" | "store"> {
  /** Constant across renewals: Apple's `originalTransactionId` or Google's purchase token. */
  purchaseId: string;
  /** The purchase that this one supersedes after a plan change. */
  replacedPurchaseId?: string;
  accountToken?: string;
}

/** Both methods throw an `HttpsError` for a refusal. Any other error means that the store is unavailable. */
export interface PurchaseVerifier {
  verifyReceipt(receipt: string): Promise<StorePurchase>;
  fetchPurchase(lookupKey: string): Promise<StorePurchase>;
}

export interface SubscriptionAdapters {
  /** Returns null when the deployment has no settings for `store`. */
  getPurchaseVerifier(store: Store): PurchaseVerifier | null;
}

export interface SubscriptionServices extends CoreServices, SubscriptionAdapters {}
