import { createSubscriptionFunctions, deleteSubscriptionData } from "../../src/features/subscriptions";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { createTestCoreServices, runCallable } from "../emulators";
import { createCustomer } from "./createCustomer";
import { startAppStore } from "./startAppStore";

let services, appStore, buyer, otherCustomer;

beforeEach(async () => {
  services = { ...createTestCoreServices(), getPurchaseVerifier: () => appStore.createVerifier() };
  appStore = await startAppStore(services.clock);
  [buyer, otherCustomer] = await Promise.all([createCustomer(services), createCustomer(services)]);
});
afterEach(() => appStore.stopServer());

test("gives each account one constant token", async () => {
  const accountToken = await buyer.getAccountToken();
  expect(await buyer.getAccountToken()).toBe(accountToken);
  expect(await otherCustomer.getAccountToken()).not.toBe(accountToken);
});

test("restores a purchase for its owner only", async () => {
  const storeReceipt = appStore.setPurchase();
  const response = await buyer.verifyPurchase(storeReceipt);
  await expectErrorReason(otherCustomer.verifyPurchase(storeReceipt), "purchaseOwnedByOtherAccount");
  expect(await buyer.verifyPurchase(storeReceipt)).toEqual(response);
  expect(await otherCustomer.getSubscription()).toBeNull();
});

test("assigns a purchase by its account token, even when another account submits it first", async () => {
  const storeReceipt = appStore.setPurchase({ appAccountToken: (await buyer.getAccountToken()).toUpperCase() });
  await expectErrorReason(otherCustomer.verifyPurchase(storeReceipt), "purchaseOwnedByOtherAccount");
  expect([await buyer.hasAccess(), await otherCustomer.hasAccess()]).toEqual([true, false]);
});

test("grants one of two parallel claims", async () => {
  const storeReceipt = appStore.setPurchase();
  await Promise.allSettled([buyer.verifyPurchase(storeReceipt), otherCustomer.verifyPurchase(storeReceipt)]);
  expect([await buyer.hasAccess(), await otherCustomer.hasAccess()].sort()).toEqual([false, true]);
});

test("moves a purchase to the account that bought it again", async () => {
  await otherCustomer.verifyPurchase(appStore.setPurchase({ appAccountToken: await otherCustomer.getAccountToken() }));
  await buyer.verifyPurchase(appStore.setPurchase({ appAccountToken: await buyer.getAccountToken() }));
  expect([await buyer.hasAccess(), await otherCustomer.hasAccess()]).toEqual([true, false]);
});

test("lets another account restore the purchase of a deleted account", async () => {
  const storeReceipt = appStore.setPurchase({ appAccountToken: await buyer.getAccountToken() });
  await buyer.verifyPurchase(storeReceipt);
  await deleteSubscriptionData(services, buyer.userId);
  await otherCustomer.verifyPurchase(storeReceipt);
  expect(await otherCustomer.hasAccess()).toBe(true);
});

test("refuses a signed-out caller", async () => {
  const { verifyPurchase } = createSubscriptionFunctions(services);
  await expect(runCallable(verifyPurchase, null, appStore.setPurchase())).rejects.toHaveProperty(
    "code",
    "unauthenticated",
  );
});

test("refuses the 61st request in an hour", async () => {
  for (let index = 0; index < 60; index++) await buyer.refreshSubscription();
  await expectErrorReason(buyer.verifyPurchase(appStore.setPurchase()), "rateLimited");
  expect(appStore.requests).toEqual([]);
});
