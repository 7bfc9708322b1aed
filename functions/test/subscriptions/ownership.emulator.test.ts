import { createSubscriptionFunctions, deleteSubscriptionData } from "../../src/features/subscriptions";
import { expectRefusal } from "../accounts/expectRefusal";
import { createTestCoreServices, runCallable } from "../emulators";
import { createCustomer } from "./createCustomer";
import { startAppStore } from "./startAppStore";

let services, appStore, buyer, stranger;

beforeEach(async () => {
  services = { ...createTestCoreServices(), getPurchaseVerifier: () => appStore.createVerifier() };
  appStore = await startAppStore(services.clock);
  [buyer, stranger] = await Promise.all([createCustomer(services), createCustomer(services)]);
});
afterEach(() => appStore.stopServer());

test("gives each account one constant token", async () => {
  const accountToken = await buyer.getAccountToken();
  expect(await buyer.getAccountToken()).toBe(accountToken);
  expect(await stranger.getAccountToken()).not.toBe(accountToken);
});

test("restores a purchase for its owner only", async () => {
  const storeReceipt = appStore.setPurchase();
  const response = await buyer.verifyPurchase(storeReceipt);
  await expectRefusal(stranger.verifyPurchase(storeReceipt), "purchaseOwnedByOtherAccount");
  expect(await buyer.verifyPurchase(storeReceipt)).toEqual(response);
  expect(await stranger.getSubscription()).toBeNull();
});

test("assigns a purchase by its account token, even when a stranger submits it first", async () => {
  const storeReceipt = appStore.setPurchase({ appAccountToken: (await buyer.getAccountToken()).toUpperCase() });
  await expectRefusal(stranger.verifyPurchase(storeReceipt), "purchaseOwnedByOtherAccount");
  expect([await buyer.hasAccess(), await stranger.hasAccess()]).toEqual([true, false]);
});

test("grants one of two parallel claims", async () => {
  const storeReceipt = appStore.setPurchase();
  await Promise.allSettled([buyer.verifyPurchase(storeReceipt), stranger.verifyPurchase(storeReceipt)]);
  expect([await buyer.hasAccess(), await stranger.hasAccess()].sort()).toEqual([false, true]);
});

test("moves a purchase to the account that bought it again", async () => {
  await stranger.verifyPurchase(appStore.setPurchase({ appAccountToken: await stranger.getAccountToken() }));
  await buyer.verifyPurchase(appStore.setPurchase({ appAccountToken: await buyer.getAccountToken() }));
  expect([await buyer.hasAccess(), await stranger.hasAccess()]).toEqual([true, false]);
});

test("lets another account restore the purchase of a deleted account", async () => {
  const storeReceipt = appStore.setPurchase({ appAccountToken: await buyer.getAccountToken() });
  await buyer.verifyPurchase(storeReceipt);
  await deleteSubscriptionData(services, buyer.userId);
  await stranger.verifyPurchase(storeReceipt);
  expect(await stranger.hasAccess()).toBe(true);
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
  await expectRefusal(buyer.verifyPurchase(appStore.setPurchase()), "rateLimited");
  expect(appStore.requests).toEqual([]);
});
