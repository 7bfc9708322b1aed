import { Status } from "@apple/app-store-server-library";
import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

import { createDevReceipt } from "../../dev/contracts";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { dumpDatabase, dumpLogs } from "../accounts/helpers";
import { startJsonServer } from "../accounts/startJsonServer";
import { createTestCoreServices } from "../emulators";
import { createCertificateAuthority } from "./createCertificateAuthority";
import { createCustomer } from "./createCustomer";
import { startAppStore } from "./startAppStore";

let services, clock, appStore, customer;

beforeEach(async () => {
  services = { ...createTestCoreServices(), getPurchaseVerifier: () => appStore.createVerifier() };
  clock = services.clock;
  appStore = await startAppStore(clock);
  customer = await createCustomer(services);
});
afterEach(() => appStore.stopServer());

test.each(["week", "month", "year"])("writes an active subscription for the %s plan", async plan => {
  const response = await customer.verifyPurchase(appStore.setPurchase({ productId: `com.steadyplate.app.${plan}` }));
  const expected = { status: "active", plan, renewal: "automatic", expiresAt: clock.getTimeMs() + millisecondsInWeek };
  expect(response).toEqual({ subscription: expected });
  expect(await customer.getSubscription()).toEqual(expected);
});

test.each([
  ["a free trial", { offerDiscountType: "FREE_TRIAL" }, { status: "trial" }],
  ["a cancelled renewal", { renewalInfo: { autoRenewStatus: 0 } }, { status: "active", renewal: "cancelled" }],
  ["an expired purchase", { status: Status.EXPIRED, expiresDate: 1_000 }, { status: "expired" }],
  ["a past expiresDate", { expiresDate: 1_000 }, { status: "expired" }],
  ["a revoked status", { status: Status.REVOKED }, { status: "expired" }],
  ["a revocationDate", { revocationDate: 1_000 }, { status: "expired", expiresAt: 1_000 }],
  ["billing retry", { status: Status.BILLING_RETRY }, { status: "expired", renewal: "paymentFailed" }],
])("maps %s", async (_name, fields, expected) => {
  await customer.verifyPurchase(appStore.setPurchase(fields));
  expect(await customer.getSubscription()).toMatchObject(expected);
});

test("grants access until the end of the grace period", async () => {
  const expiresAt = clock.getTimeMs() + millisecondsInDay;
  const renewalInfo = { gracePeriodExpiresDate: expiresAt };
  await customer.verifyPurchase(
    appStore.setPurchase({ status: Status.BILLING_GRACE_PERIOD, expiresDate: 1, renewalInfo }),
  );
  expect(await customer.getSubscription()).toMatchObject({ status: "active", renewal: "paymentFailed", expiresAt });
});

test.each([
  ["another app", { bundleId: "com.example.other" }],
  ["another product", { productId: "com.steadyplate.app.other" }],
  ["a consumable", { type: "Consumable" }],
  ["the Sandbox environment", { environment: "Sandbox" }],
  ["the Xcode environment", { environment: "Xcode" }],
  ["another certificate authority", { signPayload: createCertificateAuthority().signPayload }],
])("refuses a receipt of %s", async (_name, fields) => {
  await expectErrorReason(customer.verifyPurchase(appStore.setPurchase(fields)), "invalidReceipt");
  expect(await customer.getSubscription()).toBeNull();
});

test("refuses a dev receipt", async () => {
  const { receipt } = createDevReceipt({ purchaseId: "1", plan: "year", state: "active", expiresAt: 4e12 });
  await expectErrorReason(customer.verifyPurchase({ store: "appStore", receipt }), "invalidReceipt");
});

test("refuses a receipt whose payload was replaced", async () => {
  const [header, , signature] = appStore.setPurchase().receipt.split(".");
  const [, payload] = appStore.setPurchase({ productId: "com.steadyplate.app.year" }).receipt.split(".");
  const receipt = [header, payload, signature].join(".");
  await expectErrorReason(customer.verifyPurchase({ store: "appStore", receipt }), "invalidReceipt");
});

test("accepts a Sandbox receipt when that environment is enabled", async () => {
  services.getPurchaseVerifier = () => appStore.createVerifier({ environments: ["Production", "Sandbox"] });
  await customer.verifyPurchase(appStore.setPurchase({ environment: "Sandbox" }));
  expect(await customer.hasAccess()).toBe(true);
});

test("a receipt signed before a refund does not undo it", async () => {
  const oldReceipt = appStore.setPurchase();
  clock.advanceTime(millisecondsInDay);
  await customer.verifyPurchase(appStore.setPurchase({ status: Status.REVOKED, revocationDate: clock.getTimeMs() }));
  await customer.verifyPurchase(oldReceipt);
  expect(await customer.hasAccess()).toBe(false);
});

test("a status response signed before a refund does not undo it", async () => {
  await customer.verifyPurchase(appStore.setPurchase({ status: Status.REVOKED }));
  await customer.verifyPurchase(appStore.setPurchase({ signedDate: clock.getTimeMs() - 1 }));
  expect(await customer.hasAccess()).toBe(false);
});

test("an expired receipt restores the current period of its subscription", async () => {
  const oldReceipt = appStore.setPurchase();
  clock.advanceTime(3 * millisecondsInWeek);
  appStore.setPurchase();
  await customer.verifyPurchase(oldReceipt);
  expect(await customer.hasAccess()).toBe(true);
});

test("keeps the subscription when the store is unavailable", async () => {
  const storeReceipt = appStore.setPurchase();
  await customer.verifyPurchase(storeReceipt);
  appStore.startOutage();
  await expectErrorReason(customer.verifyPurchase(storeReceipt), "storeUnavailable");
  expect(await customer.hasAccess()).toBe(true);
});

test("a status query that gets no response ends as storeUnavailable", async () => {
  const createApiClient = () => ({ getAllSubscriptionStatuses: () => new Promise(() => undefined) });
  services.getPurchaseVerifier = () => appStore.createVerifier({ createApiClient, timeoutMs: 1 });
  await expectErrorReason(customer.verifyPurchase(appStore.setPurchase()), "storeUnavailable");
});

describe.each([
  // An OCSPResponse of RFC 6960 that holds only its responseStatus.
  ["tryLater", [200, Buffer.from("30030a0103", "hex")]],
  ["an HTML page", [200, Buffer.from("<html>Maintenance</html>")]],
  ["status 503", [503]],
])("while the OCSP responder returns %s", (_name, response) => {
  let responder, authority;
  beforeEach(async () => {
    responder = await startJsonServer(() => response);
    authority = createCertificateAuthority(responder.origin);
    const options = { enableOnlineChecks: true, rootCertificates: [authority.rootCertificate] };
    services.getPurchaseVerifier = () => appStore.createVerifier(options);
  });
  afterEach(() => responder.stopServer());

  test("a valid receipt can be retried", async () => {
    const storeReceipt = appStore.setPurchase({ signPayload: authority.signPayload });
    await expectErrorReason(customer.verifyPurchase(storeReceipt), "storeUnavailable");
    expect(responder.requests).not.toEqual([]);
  });

  test("a receipt of another certificate authority is still invalid", async () => {
    const { signPayload } = createCertificateAuthority(responder.origin);
    await expectErrorReason(customer.verifyPurchase(appStore.setPurchase({ signPayload })), "invalidReceipt");
  });
});

test("neither stores nor logs the receipt, on success or failure", async () => {
  const storeReceipt = appStore.setPurchase();
  await customer.verifyPurchase(storeReceipt);
  appStore.startOutage();
  await expectErrorReason(customer.verifyPurchase(storeReceipt), "storeUnavailable");
  expect(dumpLogs(services)).toContain('"httpStatusCode":500');
  expect(dumpLogs(services) + (await dumpDatabase())).not.toContain(storeReceipt.receipt.split(".")[2]);
});
