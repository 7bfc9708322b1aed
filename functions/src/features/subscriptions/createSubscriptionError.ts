import type { SubscriptionErrorReason } from "@steadyplate/contracts/subscription";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

type RefusalReason = Exclude<SubscriptionErrorReason, "rateLimited">;

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalidReceipt: "invalid-argument",
  purchasePending: "failed-precondition",
  purchaseOwnedByOtherAccount: "permission-denied",
  storeNotConfigured: "failed-precondition",
  storeUnavailable: "unavailable",
};

export function createSubscriptionError(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
