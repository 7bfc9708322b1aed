import { verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { act, screen } from "@testing-library/react-native";

import { checkIsSubscriber } from "@/entities/subscription";
import { CloudFunctionError, ConnectionError } from "@/shared/services";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "../../../../test/createTestAccount";
import { PURCHASED_STATUS } from "../../../../test/fakes/createFakeBilling";
import { advanceTimers, doublePressControl, pressControl, renderApp } from "../../../../test/renderApp";
import { ACCOUNT_TOKEN, createFreeAccount, PURCHASE_LABEL, setVerificationResult } from "./paywallFixtures";

function createRefusal(reason) {
  return new CloudFunctionError("verifyPurchase", "FAILED_PRECONDITION", { reason });
}

async function purchaseDefaultPlan(services) {
  const app = await renderApp(services, "/paywall");
  await pressControl(PURCHASE_LABEL);
  return app;
}

function checkAccess(services) {
  return checkIsSubscriber(openStores(services), services.clock);
}

describe("a purchase", () => {
  test("passes the selected plan and the account token to the store", async () => {
    const services = createFreeAccount();
    await renderApp(services, "/paywall");
    await pressControl(/^Weekly/, "radio");
    await pressControl(PURCHASE_LABEL);
    expect(services.billing.purchases).toEqual([{ plan: "week", accountToken: ACCOUNT_TOKEN }]);
  });

  test("does not start offline", async () => {
    const services = createFreeAccount();
    services.network.setOnline(false);
    await purchaseDefaultPlan(services);
    expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection/);
    expect(services.billing.purchases).toEqual([]);
  });

  test.each([
    ["cancelled", { state: "none" }, /^Purchase cancelled/],
    ["pending", { state: "pending" }, /waiting for approval/],
    ["declined", new Error("declined"), /didn’t go through/],
  ])("that is %s says so and unlocks nothing", async (_name, purchaseResult, expectedMessage) => {
    const services = createFreeAccount();
    services.billing.purchaseResult = purchaseResult;
    await purchaseDefaultPlan(services);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(checkAccess(services)).toBe(false);
  });

  test.each([
    ["invalid", createRefusal("invalidReceipt"), /didn’t recognise/],
    ["another account's", createRefusal("purchaseOwnedByOtherAccount"), /another Steadyplate account/],
    ["unpaid", createRefusal("purchasePending"), /waiting for approval/],
    ["unverifiable", createRefusal("storeUnavailable"), /Your purchase is safe/],
    ["refunded", { ...ACTIVE_SUBSCRIPTION, status: "expired" }, /no active subscription/],
  ])("whose receipt is %s says so and unlocks nothing", async (_name, verificationResult, expectedMessage) => {
    const services = createFreeAccount();
    setVerificationResult(services, verificationResult);
    await purchaseDefaultPlan(services);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(checkAccess(services)).toBe(false);
  });

  test("that is unverified is confirmed on request, without a second payment", async () => {
    const services = createFreeAccount();
    setVerificationResult(services, new ConnectionError());
    await purchaseDefaultPlan(services);
    setVerificationResult(services, ACTIVE_SUBSCRIPTION);
    await pressControl("Check again");
    expect(checkAccess(services)).toBe(true);
    expect(services.billing.purchases).toHaveLength(1);
  });

  test("that is unverified survives an offline restart and is confirmed when the connection returns", async () => {
    const services = createFreeAccount();
    setVerificationResult(services, new ConnectionError());
    (await purchaseDefaultPlan(services)).unmount();
    setVerificationResult(services, ACTIVE_SUBSCRIPTION);
    services.network.setOnline(false);
    await renderApp(services);
    act(() => services.network.setOnline(true));
    await advanceTimers();
    expect(checkAccess(services)).toBe(true);
  });

  test("that is unverified is kept when a restore finds nothing", async () => {
    const services = createFreeAccount();
    setVerificationResult(services, new ConnectionError());
    await purchaseDefaultPlan(services);
    services.billing.status = { state: "none" };
    await pressControl("Restore purchases");
    expect(await screen.findByText(/Your purchase is safe/)).toBeVisible();
  });

  test("that is approved in the background unlocks on resume", async () => {
    const services = createFreeAccount();
    services.billing.purchaseResult = { state: "pending" };
    await purchaseDefaultPlan(services);
    act(() => services.appLifecycle.setState("background"));
    services.billing.status = PURCHASED_STATUS;
    act(() => services.appLifecycle.setState("active"));
    await advanceTimers();
    expect(checkAccess(services)).toBe(true);
  });

  test("that completes after the app was ended unlocks at the next start", async () => {
    const services = createFreeAccount();
    services.billing.purchasePlan = () => new Promise(() => undefined);
    (await purchaseDefaultPlan(services)).unmount();
    services.billing.status = PURCHASED_STATUS;
    await renderApp(services);
    expect(checkAccess(services)).toBe(true);
  });

  test("is restored from the paywall", async () => {
    const services = createFreeAccount();
    services.billing.restorePurchases = async () => PURCHASED_STATUS;
    await renderApp(services, "/paywall");
    await pressControl("Restore purchases");
    expect(checkAccess(services)).toBe(true);
  });

  test("starts once after a double tap", async () => {
    const services = createFreeAccount();
    await renderApp(services, "/paywall");
    await doublePressControl(PURCHASE_LABEL);
    expect(services.billing.purchases).toHaveLength(1);
  });
});

describe("a purchase made outside the app", () => {
  async function resumeApp({ appLifecycle }) {
    act(() => appLifecycle.setState("background"));
    act(() => appLifecycle.setState("active"));
    await advanceTimers();
  }

  function countVerifications({ cloudFunctions }) {
    return cloudFunctions.calls.filter(({ name }) => name === verifyPurchaseContract.name).length;
  }

  test("unlocks at launch", async () => {
    const services = createFreeAccount();
    services.billing.status = PURCHASED_STATUS;
    await renderApp(services);
    expect(checkAccess(services)).toBe(true);
  });

  test("unlocks on resume", async () => {
    const services = createFreeAccount();
    await renderApp(services);
    services.billing.status = PURCHASED_STATUS;
    await resumeApp(services);
    expect(checkAccess(services)).toBe(true);
  });

  test.each([
    ["purchaseOwnedByOtherAccount", 1],
    ["storeUnavailable", 2],
  ])("that gets %s is sent %d times in a launch and a resume", async (reason, expectedCount) => {
    const services = createFreeAccount();
    services.billing.status = PURCHASED_STATUS;
    setVerificationResult(services, createRefusal(reason));
    await renderApp(services);
    await resumeApp(services);
    expect(countVerifications(services)).toBe(expectedCount);
  });

  test("is not sent for a subscriber", async () => {
    const { services } = createTestAccount();
    services.billing.status = PURCHASED_STATUS;
    await renderApp(services);
    expect(countVerifications(services)).toBe(0);
  });
});
