import { randomUUID } from "node:crypto";

import { createDevAccountAdapters } from "../../dev/accounts/createDevAccountAdapters";
import { createDevReceipt } from "../../dev/contracts";
import { createSubscriptionAdapters } from "../../src/features/subscriptions";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { createTestCoreServices } from "../emulators";
import { createCustomer } from "./createCustomer";

async function verifyDevPurchase(state) {
  const customer = await createCustomer({ ...createTestCoreServices(), ...createDevAccountAdapters() });
  return customer.verifyPurchase(createDevReceipt({ purchaseId: randomUUID(), plan: "year", state, expiresAt: 4e12 }));
}

test.each([
  ["trial", "trial"],
  ["active", "active"],
  ["gracePeriod", "active"],
  ["refunded", "expired"],
])("the dev adapters map a %s dev receipt to the status %s", async (state, status) => {
  expect(await verifyDevPurchase(state)).toMatchObject({ subscription: { status, plan: "year" } });
});

test("the dev adapters refuse a pending dev receipt", async () => {
  await expectErrorReason(verifyDevPurchase("pending"), "purchasePending");
});

test.each(["appStore", "googlePlay"])("the release adapters have no verifier for %s without its settings", store => {
  const adapters = createSubscriptionAdapters(createTestCoreServices().clock);
  expect(adapters.getPurchaseVerifier(store)).toBeNull();
});

test.each(["appStore", "googlePlay"])("the release adapters refuse %s when it has no settings", async store => {
  const services = createTestCoreServices();
  const adapters = createSubscriptionAdapters(services.clock);
  const customer = await createCustomer({ ...services, ...adapters });
  await expectErrorReason(customer.verifyPurchase({ store, receipt: "receipt" }), "storeNotConfigured");
});
