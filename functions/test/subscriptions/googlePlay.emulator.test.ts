import { randomBytes, randomUUID } from "node:crypto";

import { millisecondsInWeek } from "date-fns/constants";

import { createDevReceipt } from "../../dev/contracts";
import { createGooglePlayVerifier } from "../../src/features/subscriptions/stores/createGooglePlayVerifier";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { dumpDatabase, dumpLogs } from "../accounts/helpers";
import { startJsonServer } from "../accounts/startJsonServer";
import { createTestCoreServices } from "../emulators";
import { createCustomer } from "./createCustomer";

const BASE_PATH = "/androidpublisher/v3/applications/com.steadyplate.app/purchases";
const PRODUCT_ID = "com.steadyplate.app.month";
const PAST_TIME = "2020-01-01T00:00:00Z";

let services, server, responses, customer;

beforeEach(async () => {
  responses = new Map();
  server = await startJsonServer(({ method, url, headers }) =>
    headers.authorization === "Bearer test-access-token" ? (responses.get(`${method} ${url}`) ?? [404]) : [401],
  );
  services = { ...createTestCoreServices(), getPurchaseVerifier: () => verifier };
  const verifier = createGooglePlayVerifier({
    apiOrigin: server.origin,
    googleAuth: { getAccessToken: async () => "test-access-token" },
    tokenEncryptionKey: randomBytes(32),
    allowTestPurchases: false,
    clock: services.clock,
  });
  customer = await createCustomer(services);
});
afterEach(() => server.stopServer());

function setResponse(token, status, body) {
  responses.set(`GET ${BASE_PATH}/subscriptionsv2/tokens/${token}`, [status, body]);
  return { store: "googlePlay", receipt: token };
}

function setPurchase({
  token = `abc.AO-J1${randomUUID()}`,
  state = "ACTIVE",
  lineItem,
  acknowledgeStatus = 200,
  ...fields
} = {}) {
  const expiryTime = new Date(services.clock.getTimeMs() + millisecondsInWeek).toISOString();
  responses.set(`POST ${BASE_PATH}/subscriptions/${PRODUCT_ID}/tokens/${token}:acknowledge`, [acknowledgeStatus]);
  return setResponse(token, 200, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    lineItems: [{ productId: PRODUCT_ID, expiryTime, autoRenewingPlan: { autoRenewEnabled: true }, ...lineItem }],
    ...fields,
  });
}

function countAcknowledgements() {
  return server.requests.filter(({ url }) => url.endsWith(":acknowledge")).length;
}

test("writes an active subscription and acknowledges the purchase", async () => {
  await customer.verifyPurchase(setPurchase());
  const expiresAt = services.clock.getTimeMs() + millisecondsInWeek;
  expect(await customer.getSubscription()).toEqual({
    status: "active",
    plan: "month",
    renewal: "automatic",
    expiresAt,
  });
  expect(countAcknowledgements()).toBe(1);
});

test("does not acknowledge an acknowledged purchase", async () => {
  await customer.verifyPurchase(setPurchase({ acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED" }));
  expect(countAcknowledgements()).toBe(0);
});

test("reports a failed acknowledgement, so that the phone retries", async () => {
  await expectErrorReason(customer.verifyPurchase(setPurchase({ acknowledgeStatus: 503 })), "storeUnavailable");
});

test.each([
  ["ACTIVE", { offerPhase: { freeTrial: {} } }, { status: "trial" }],
  ["IN_GRACE_PERIOD", {}, { status: "active", renewal: "paymentFailed" }],
  ["CANCELED", { autoRenewingPlan: {} }, { status: "active", renewal: "cancelled" }],
  ["CANCELED", { expiryTime: PAST_TIME }, { status: "expired" }],
  ["ON_HOLD", {}, { status: "expired", renewal: "paymentFailed" }],
  ["PAUSED", {}, { status: "expired" }],
  ["EXPIRED", {}, { status: "expired" }],
])("maps %s with %j to %j", async (state, lineItem, expected) => {
  await customer.verifyPurchase(setPurchase({ state, lineItem }));
  expect(await customer.getSubscription()).toMatchObject(expected);
});

test.each([
  ["a pending payment", { state: "PENDING", lineItem: { expiryTime: undefined } }, "purchasePending"],
  ["a cancelled pending payment", { state: "PENDING_PURCHASE_CANCELED" }, "invalidReceipt"],
  ["a test purchase", { testPurchase: {} }, "invalidReceipt"],
  ["another product", { lineItem: { productId: "com.steadyplate.app.other" } }, "invalidReceipt"],
])("neither grants nor acknowledges %s", async (_name, fields, reason) => {
  await expectErrorReason(customer.verifyPurchase(setPurchase(fields)), reason);
  expect(await customer.getSubscription()).toBeNull();
  expect(countAcknowledgements()).toBe(0);
});

test.each([
  [400, "invalidReceipt"],
  [410, "invalidReceipt"],
  [403, "storeUnavailable"],
  [200, "storeUnavailable"],
])("maps status %i without a purchase to %s", async (status, reason) => {
  await expectErrorReason(customer.verifyPurchase(setResponse("token", status, {})), reason);
});

test.each(["..", "a/../b", "a?b=c"])("sends no request for the receipt %p", async receipt => {
  await expectErrorReason(customer.verifyPurchase({ store: "googlePlay", receipt }), "invalidReceipt");
  expect(server.requests).toEqual([]);
});

test("refuses a dev receipt", async () => {
  const { receipt } = createDevReceipt({ purchaseId: "1", plan: "year", state: "active", expiresAt: 4e12 });
  await expectErrorReason(customer.verifyPurchase({ store: "googlePlay", receipt }), "invalidReceipt");
});

test("refuses a purchase that carries another account's token", async () => {
  const buyer = await createCustomer(services);
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: await buyer.getAccountToken() };
  await expectErrorReason(
    customer.verifyPurchase(setPurchase({ externalAccountIdentifiers })),
    "purchaseOwnedByOtherAccount",
  );
});

test("a token replaced by a plan change grants nothing after the new one is refunded", async () => {
  const oldReceipt = setPurchase();
  await customer.verifyPurchase(oldReceipt);
  await customer.verifyPurchase(setPurchase({ linkedPurchaseToken: oldReceipt.receipt, state: "EXPIRED" }));
  await customer.verifyPurchase(oldReceipt);
  expect(await customer.hasAccess()).toBe(false);
});

test("another account cannot claim a replaced token", async () => {
  const oldReceipt = setPurchase();
  await customer.verifyPurchase(setPurchase({ linkedPurchaseToken: oldReceipt.receipt }));
  const otherCustomer = await createCustomer(services);
  await expectErrorReason(otherCustomer.verifyPurchase(oldReceipt), "purchaseOwnedByOtherAccount");
});

test("renews at expiry with the stored token", async () => {
  const storeReceipt = setPurchase();
  await customer.verifyPurchase(storeReceipt);
  services.clock.advanceTime(millisecondsInWeek);
  setPurchase({ token: storeReceipt.receipt });
  await customer.refreshSubscription();
  expect(await customer.hasAccess()).toBe(true);
});

test("neither stores nor logs a plaintext token, on success or failure", async () => {
  const storeReceipt = setPurchase();
  await customer.verifyPurchase(storeReceipt);
  const failedVerification = customer.verifyPurchase(setResponse(storeReceipt.receipt, 503, {}));
  await Promise.allSettled([failedVerification]);
  const dump = dumpLogs(services) + (await dumpDatabase());
  await expectErrorReason(failedVerification, "storeUnavailable");
  expect(dump).toContain('"status":503');
  expect(dump).not.toContain(storeReceipt.receipt);
  expect(dump).not.toContain("test-access-token");
});
