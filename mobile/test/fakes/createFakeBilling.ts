export const PURCHASED_STATUS = { state: "purchased", receipt: { store: "appStore", receipt: "signed-transaction" } };

/** `purchaseResult` is the status that the next purchase reaches, or the error that it rejects with. */
export function createFakeBilling() {
  const billing = {
    managementUrl: "https://store.example.com/subscriptions",
    offers: [
      { plan: "week", displayPrice: "£2.49", price: 2.49, currencyCode: "GBP", hasFreeWeek: true },
      { plan: "month", displayPrice: "£6.99", price: 6.99, currencyCode: "GBP", hasFreeWeek: true },
      { plan: "year", displayPrice: "£39.99", price: 39.99, currencyCode: "GBP", hasFreeWeek: true },
    ],
    status: { state: "none" },
    purchaseResult: PURCHASED_STATUS,
    purchases: [],
    getOffers: async () => billing.offers,
    purchasePlan: async (plan, accountToken) => {
      billing.purchases.push({ plan, accountToken });
      if (billing.purchaseResult instanceof Error) throw billing.purchaseResult;
      return (billing.status = billing.purchaseResult);
    },
    restorePurchases: async () => billing.status,
    getStatus: async () => billing.status,
  };
  return billing;
}
