import { createSubscriptionError, type PurchaseVerifier, type StorePurchase } from "../../src/features/subscriptions";
import type { Clock } from "../../src/shared/coreServices";
import { parseDevReceipt } from "../contracts";

/** Accepts the unsigned receipts of the fake Billing. A dev purchase never renews. */
export function createDevPurchaseVerifier(clock: Clock): PurchaseVerifier {
  async function verifyReceipt(receipt: string): Promise<StorePurchase> {
    const purchase = parseDevReceipt(receipt);
    if (purchase === null) throw createSubscriptionError("invalidReceipt", "receipt is not a dev receipt");
    if (purchase.state === "pending") throw createSubscriptionError("purchasePending", "state is pending");
    return {
      ...purchase,
      state: purchase.expiresAt > clock.getTimeMs() ? purchase.state : "expired",
      renewal: purchase.state === "gracePeriod" ? "paymentFailed" : "automatic",
      lookupKey: receipt,
      reportedAt: clock.getTimeMs(),
    };
  }
  return { verifyReceipt, fetchPurchase: verifyReceipt };
}
