import { Status } from "@apple/app-store-server-library";
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from "date-fns/constants";

import { deleteSubscriptionData } from "../../src/features/subscriptions";
import { recheckDuePurchases } from "../../src/features/subscriptions/recheckPurchases";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { createIsolatedFirestore } from "../accounts/helpers";
import { createTestCoreServices } from "../emulators";
import { createCustomer } from "./createCustomer";
import { startAppStore } from "./startAppStore";

let services, clock, appStore, customer;

beforeEach(async () => {
  services = {
    ...createTestCoreServices(),
    firestore: createIsolatedFirestore(),
    getPurchaseVerifier: () => appStore.createVerifier(),
  };
  clock = services.clock;
  appStore = await startAppStore(clock);
  customer = await createCustomer(services);
  await customer.verifyPurchase(appStore.setPurchase({ offerDiscountType: "FREE_TRIAL" }));
  appStore.requests.length = 0;
});
afterEach(() => appStore.stopServer());

describe.each([
  ["refreshSubscription", () => customer.refreshSubscription()],
  ["recheckDuePurchases", () => recheckDuePurchases(services)],
])("%s", (_name, runRecheck) => {
  test("does not query the store for a purchase that is not due", async () => {
    clock.advanceTime(millisecondsInHour);
    await runRecheck();
    expect(appStore.requests).toEqual([]);
  });

  test("converts a trial that renewed", async () => {
    clock.advanceTime(millisecondsInWeek);
    appStore.setPurchase();
    await runRecheck();
    const expiresAt = clock.getTimeMs() + millisecondsInWeek;
    expect(await customer.getSubscription()).toMatchObject({ status: "active", expiresAt });
  });

  test("expires a trial that did not renew, and stops checking it", async () => {
    appStore.setPurchase({ status: Status.EXPIRED });
    clock.advanceTime(millisecondsInWeek);
    await runRecheck();
    clock.advanceTime(millisecondsInWeek);
    await runRecheck();
    expect(await customer.getSubscription()).toMatchObject({ status: "expired" });
    expect(appStore.requests).toHaveLength(1);
  });

  test("restores access when a failed payment is recovered", async () => {
    appStore.setPurchase({ status: Status.BILLING_RETRY });
    clock.advanceTime(millisecondsInWeek);
    await runRecheck();
    clock.advanceTime(millisecondsInDay);
    appStore.setPurchase();
    await runRecheck();
    expect(await customer.hasAccess()).toBe(true);
  });
});

test("refreshSubscription reports an unavailable store", async () => {
  clock.advanceTime(millisecondsInWeek);
  appStore.startOutage();
  await expectErrorReason(customer.refreshSubscription(), "storeUnavailable");
});

test("the sweep detects a refund after a day", async () => {
  clock.advanceTime(millisecondsInDay);
  appStore.setPurchase({ status: Status.REVOKED, revocationDate: clock.getTimeMs() });
  await recheckDuePurchases(services);
  expect(await customer.hasAccess()).toBe(false);
});

async function sweepDuringOutage() {
  clock.advanceTime(millisecondsInWeek);
  appStore.startOutage();
  await recheckDuePurchases(services);
  appStore.setPurchase();
}

test("the sweep does not retry a failed check at once", async () => {
  await sweepDuringOutage();
  await recheckDuePurchases(services);
  expect(appStore.requests).toHaveLength(1);
});

test("the sweep retries a failed check after an hour", async () => {
  await sweepDuringOutage();
  clock.advanceTime(millisecondsInHour);
  await recheckDuePurchases(services);
  expect(await customer.hasAccess()).toBe(true);
});

test("the sweep stops retrying 60 days after expiry", async () => {
  clock.advanceTime(millisecondsInWeek + 60 * millisecondsInDay);
  appStore.startOutage();
  await recheckDuePurchases(services);
  clock.advanceTime(millisecondsInDay);
  await recheckDuePurchases(services);
  expect(appStore.requests).toHaveLength(1);
});

test("the sweep writes nothing for an account deleted during its store query", async () => {
  services.getPurchaseVerifier = () => ({
    async fetchPurchase(lookupKey) {
      await deleteSubscriptionData(services, customer.userId);
      return appStore.createVerifier().fetchPurchase(lookupKey);
    },
  });
  clock.advanceTime(millisecondsInDay);
  await recheckDuePurchases(services);
  expect(await customer.getSubscription()).toBeNull();
});
