import { getStoreAccountTokenContract } from "@steadyplate/contracts/subscription";

import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import type { Offer } from "@/shared/services/billing";

import { checkOpenPurchase, processPurchaseStatus, setOpenPurchase, type VerificationOutcome } from "./openPurchase";

export type PurchaseOutcome = VerificationOutcome | "cancelled" | "failed" | "offline" | "unexpected";

export async function purchasePlan(
  stores: AccountStores,
  services: Services,
  plan: Offer["plan"],
): Promise<PurchaseOutcome> {
  const { accountToken } = await services.cloudFunctions.callFunction(getStoreAccountTokenContract, {});
  // The system can end the app while the store's payment sheet is open.
  setOpenPurchase(stores, { state: "started" });
  const status = await services.billing.purchasePlan(plan, accountToken).catch(() => null);
  if (status === null) return "failed";

  const outcome = await processPurchaseStatus(stores, services, status);
  return status.state === "none" ? "cancelled" : outcome;
}

export async function restorePurchases(stores: AccountStores, services: Services): Promise<PurchaseOutcome> {
  const status = await services.billing.restorePurchases();
  // An unverified receipt can come from another store account, so an empty result must not discard it.
  if (status.state === "none") return (await checkOpenPurchase(stores, services)) ?? "notFound";
  return processPurchaseStatus(stores, services, status);
}
