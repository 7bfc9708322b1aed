import { createSubscriptionError, type PurchaseVerifier, type StorePurchase } from "../../src/features/subscriptions";
import type { Clock } from "../../src/shared/coreServices";
import { parseDevReceipt } from "../contracts";

/** Accepts the unsigned receipts of the fake Billing. A dev purchase never renews. */
export function createDevPurchaseVerifier(clock: Clock): PurchaseVerifier {
  async function verifyReceipt(receipt: string): Promise<StorePurchase> {
    const purchase = parseDevReceipt(receipt);
    if (purchase === null) throw createSubscriptionError("invalidReceipt", "receipt is not a dev receipt");
    if (purchase.state === "pending") throw createSubscriptionError("purchasePending", "state is pending");
    const report = { ...purchase, lookupKey: receipt, reportedAt: clock.getTimeMs() };
    if (purchase.state === "refunded") return { ...report, state: "refunded", renewal: "cancelled" };
    if (purchase.expiresAt <= clock.getTimeMs()) return { ...report, state: "expired", renewal: "cancelled" };
    const renewal = purchase.state === "gracePeriod" ? "paymentFailed" : "automatic";
    return { ...report, state: purchase.state, renewal };
  }
  return { verifyReceipt, fetchPurchase: verifyReceipt };
}
