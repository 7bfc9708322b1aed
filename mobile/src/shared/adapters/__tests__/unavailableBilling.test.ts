import { Platform } from "react-native";

import { unavailableBilling } from "../unavailableBilling";

test("there are no offers", async () => {
  expect(await unavailableBilling.getOffers()).toEqual([]);
});

test("a purchase is refused", async () => {
  await expect(unavailableBilling.purchasePlan("year", "token")).rejects.toThrow('Plan "year" has no offer');
});

test.each(["getStatus", "restorePurchases"])("%s finds no purchase", async methodName => {
  expect(await unavailableBilling[methodName]()).toEqual({ state: "none" });
});

test("subscriptions are managed in the platform's store", () => {
  const expectedHosts = { ios: "apps.apple.com", android: "play.google.com" };
  expect(new URL(unavailableBilling.managementUrl).host).toBe(expectedHosts[Platform.OS]);
});
