import { AutoRenewStatus, OfferDiscountType, Status } from "@apple/app-store-server-library";
import * as z from "zod";

import type { Purchase } from "../purchase";
import type { StorePurchase } from "../services";
import { getPlan } from "./products";

const subscriptionStatusSchema = z.object({
  status: z.enum(Status),
  transaction: z.object({
    originalTransactionId: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
    signedDate: z.number(),
    revocationDate: z.number().optional(),
    offerDiscountType: z.string().optional(),
    appAccountToken: z.string().optional(),
  }),
  renewalInfo: z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
});

function getPeriod({
  status,
  transaction,
  renewalInfo,
}: z.infer<typeof subscriptionStatusSchema>): Pick<Purchase, "state" | "renewal" | "expiresAt"> {
  const expiresAt = transaction.expiresDate;
  if (status === Status.REVOKED || transaction.revocationDate !== undefined) {
    return { state: "refunded", renewal: "cancelled", expiresAt: transaction.revocationDate ?? transaction.signedDate };
  }
  switch (status) {
    case Status.ACTIVE:
      return {
        state: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? "trial" : "active",
        renewal: renewalInfo.autoRenewStatus === AutoRenewStatus.ON ? "automatic" : "cancelled",
        expiresAt,
      };
    case Status.BILLING_GRACE_PERIOD:
      return {
        state: "gracePeriod",
        renewal: "paymentFailed",
        expiresAt: renewalInfo.gracePeriodExpiresDate ?? expiresAt,
      };
    case Status.BILLING_RETRY:
      return { state: "suspended", renewal: "paymentFailed", expiresAt };
    case Status.EXPIRED:
      return { state: "expired", renewal: "cancelled", expiresAt };
  }
}

/** Converts one entry of Get All Subscription Statuses, with its two signed payloads verified and decoded. */
export function parseAppStorePurchase(
  decodedStatus: Record<"status" | "transaction" | "renewalInfo", unknown>,
): Omit<StorePurchase, "lookupKey"> {
  const subscriptionStatus = subscriptionStatusSchema.parse(decodedStatus);
  const { transaction } = subscriptionStatus;
  return {
    ...getPeriod(subscriptionStatus),
    purchaseId: transaction.originalTransactionId,
    accountToken: transaction.appAccountToken,
    plan: getPlan(transaction.productId),
    reportedAt: transaction.signedDate,
  };
}
