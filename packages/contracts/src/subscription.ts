import * as z from "zod";

import { defineContract } from "./callable";
import { timestampSchema } from "./primitives";

export const subscriptionSchema = z.object({
  status: z.enum(["trial", "active", "expired", "none"]),
  plan: z.enum(["week", "month", "year"]),
  /** Epoch milliseconds. */
  expiresAt: z.number(),
  /** With `paymentFailed` and the status `active`, `expiresAt` is the end of the store's grace period. */
  renewal: z.enum(["automatic", "cancelled", "paymentFailed"]).optional(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** `subscriptions/{userId}`, written only by the server. */
export const subscriptionDocumentSchema = subscriptionSchema.extend({ expiresAt: timestampSchema });

export function hasPaidStatus({ status }: Subscription): boolean {
  return status === "trial" || status === "active";
}

export function isSubscriptionActive(subscription: Subscription | null, currentTimeMs: number): boolean {
  return subscription !== null && hasPaidStatus(subscription) && subscription.expiresAt > currentTimeMs;
}

/** The product id of each plan, the same in App Store Connect and the Play Console. */
export const PLAN_PRODUCT_IDS: Record<Subscription["plan"], string> = {
  week: "com.steadyplate.app.week",
  month: "com.steadyplate.app.month",
  year: "com.steadyplate.app.year",
};

export const storeSchema = z.enum(["appStore", "googlePlay"]);
export type Store = z.infer<typeof storeSchema>;

const MAX_RECEIPT_LENGTH = 16_000;

const storeReceiptSchema = z.strictObject({
  store: storeSchema,
  /** A StoreKit 2 signed transaction (JWS) or a Google Play purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

/** The `details.reason` of a refusal. `rateLimited` comes with `details.retryAfterSeconds`. */
export type SubscriptionErrorReason =
  | "invalidReceipt"
  | "purchasePending"
  | "purchaseOwnedByOtherAccount"
  | "storeNotConfigured"
  | "storeUnavailable"
  | "rateLimited";

/** Returns the UUID to pass as Apple's `appAccountToken` or Google's `obfuscatedAccountId` in a purchase. */
export const getStoreAccountTokenContract = defineContract({
  name: "getStoreAccountToken",
  requestSchema: z.strictObject({}),
  responseSchema: z.object({ accountToken: z.uuid() }),
});

/** Verifies a new or restored purchase. An expired or refunded one succeeds with the status `expired`. */
export const verifyPurchaseContract = defineContract({
  name: "verifyPurchase",
  requestSchema: storeReceiptSchema,
  responseSchema: z.object({ subscription: subscriptionSchema.nullable() }),
  maxRequestBytes: MAX_RECEIPT_LENGTH + 384,
});

/** Asks the stores again about the caller's purchases that are due, such as one at its stored expiry. */
export const refreshSubscriptionContract = defineContract({
  name: "refreshSubscription",
  requestSchema: z.strictObject({}),
  responseSchema: verifyPurchaseContract.responseSchema,
});
