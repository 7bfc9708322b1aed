import * as z from "zod";

import { createSubscriptionError } from "../createSubscriptionError";
import type { Purchase } from "../purchase";
import type { StorePurchase } from "../services";
import { getPlan } from "./products";

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent while payment is pending, and on the new item of a deferred plan change. */
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});
type LineItem = z.infer<typeof lineItemSchema>;

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});

interface GooglePlayPurchase {
  purchase: Omit<StorePurchase, "purchaseId" | "lookupKey" | "reportedAt">;
  productId: string;
  isTestPurchase: boolean;
  needsAcknowledgement: boolean;
}

function getState(subscriptionState: string, lineItem: LineItem): Pick<Purchase, "state" | "renewal"> {
  switch (subscriptionState) {
    // A cancelled subscription lasts until its expiry time.
    case "SUBSCRIPTION_STATE_CANCELED":
    case "SUBSCRIPTION_STATE_ACTIVE":
      return {
        state: lineItem.offerPhase?.freeTrial ? "trial" : "active",
        renewal: lineItem.autoRenewingPlan?.autoRenewEnabled ? "automatic" : "cancelled",
      };
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
      return { state: "gracePeriod", renewal: "paymentFailed" };
    case "SUBSCRIPTION_STATE_ON_HOLD":
      return { state: "suspended", renewal: "paymentFailed" };
    case "SUBSCRIPTION_STATE_PAUSED":
      return { state: "suspended", renewal: "automatic" };
    // Google also reports a refunded and revoked subscription as expired.
    case "SUBSCRIPTION_STATE_EXPIRED":
      return { state: "expired", renewal: "cancelled" };
    case "SUBSCRIPTION_STATE_PENDING":
      throw createSubscriptionError("purchasePending", `subscriptionState is ${subscriptionState}`);
    default:
      throw createSubscriptionError("invalidReceipt", `subscriptionState is ${subscriptionState}`);
  }
}

/** Converts a SubscriptionPurchaseV2 resource. */
export function parseGooglePlayPurchase(responseBody: unknown): GooglePlayPurchase {
  const resource = subscriptionPurchaseSchema.parse(responseBody);
  const lineItem = resource.lineItems.reduce((latest, item) => (item.expiryTime > latest.expiryTime ? item : latest));
  const { state, renewal } = getState(resource.subscriptionState, lineItem);
  return {
    purchase: {
      state,
      renewal,
      plan: getPlan(lineItem.productId),
      expiresAt: lineItem.expiryTime,
      accountToken: resource.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      replacedPurchaseId: resource.linkedPurchaseToken,
    },
    productId: lineItem.productId,
    isTestPurchase: resource.testPurchase !== undefined,
    needsAcknowledgement: resource.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING" && state !== "expired",
  };
}
