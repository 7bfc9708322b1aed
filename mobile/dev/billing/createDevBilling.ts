import { verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { millisecondsInDay } from "date-fns/constants";

import { unavailableBilling } from "@/shared/adapters/unavailableBilling";
import { ConnectionError, type Services } from "@/shared/services";
import type { Billing, Offer, PurchaseStatus } from "@/shared/services/billing";

import { createDevReceipt } from "../../../functions/dev/contracts";

const PRICES = { week: 2.49, month: 6.99, year: 39.99 };
const PERIOD_DAYS = { week: 7, month: 30, year: 365 };
const RECEIPT_KEY = "receipt";

/** In a browser, `localStorage["dev.billingScenario"]` selects the scenario. */
function isScenario(scenario: "loading" | "unavailable" | "unreachable" | "declined" | "pending"): boolean {
  return globalThis.localStorage?.getItem("dev.billingScenario") === scenario;
}

/** A store with one store account on each device. Its receipts go through the real `verifyPurchase` function. */
export function createDevBilling({
  clock,
  dialogs,
  idGenerator,
  storageProvider,
}: Pick<Services, "clock" | "dialogs" | "idGenerator" | "storageProvider">): Billing {
  const storage = storageProvider.openStorage("dev-billing");

  function createOffer(plan: Offer["plan"]): Offer {
    const hasFreeWeek = storage.getString(RECEIPT_KEY) === undefined;
    return { plan, price: PRICES[plan], displayPrice: `£${PRICES[plan]}`, currencyCode: "GBP", hasFreeWeek };
  }

  async function getStatus(): Promise<PurchaseStatus> {
    const receiptJson = storage.getString(RECEIPT_KEY);
    if (receiptJson === undefined) return { state: "none" };
    if (isScenario("pending")) return { state: "pending" };
    return { state: "purchased", receipt: verifyPurchaseContract.requestSchema.parse(JSON.parse(receiptJson)) };
  }

  return {
    managementUrl: unavailableBilling.managementUrl,
    getOffers: async () => {
      if (isScenario("loading")) await new Promise(() => undefined);
      if (isScenario("unreachable")) throw new ConnectionError("The dev store is unreachable");
      return isScenario("unavailable") ? [] : [createOffer("week"), createOffer("month"), createOffer("year")];
    },
    purchasePlan: async (plan, accountToken) => {
      const { displayPrice, hasFreeWeek } = createOffer(plan);
      const isConfirmed = await dialogs.requestConfirmation({
        title: "Dev store",
        message: `Subscribe for ${displayPrice} a ${plan}? Nothing is charged.`,
        confirmLabel: "Subscribe",
      });
      if (!isConfirmed) return { state: "none" };
      if (isScenario("declined")) throw new Error("The dev store declined the payment");

      const receipt = createDevReceipt({
        purchaseId: idGenerator.createId(),
        accountToken,
        plan,
        state: hasFreeWeek ? "trial" : "active",
        expiresAt: clock.getTimeMs() + PERIOD_DAYS[hasFreeWeek ? "week" : plan] * millisecondsInDay,
      });
      storage.set(RECEIPT_KEY, JSON.stringify(receipt));
      return getStatus();
    },
    restorePurchases: getStatus,
    getStatus,
  };
}
