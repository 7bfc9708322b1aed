import { Platform } from "react-native";

import type { Billing } from "../services/billing";

/** The app includes no billing library. docs/accounts.md describes the store adapter that replaces this one. */
export const unavailableBilling: Billing = {
  managementUrl:
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : "https://play.google.com/store/account/subscriptions",
  getOffers: async () => [],
  purchasePlan: plan => Promise.reject(new Error(`Plan "${plan}" has no offer`)),
  restorePurchases: async () => ({ state: "none" }),
  getStatus: async () => ({ state: "none" }),
};
