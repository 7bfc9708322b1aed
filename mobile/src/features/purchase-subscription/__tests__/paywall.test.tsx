import { getStoreAccountTokenContract, verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { checkIsSubscriber } from "@/entities/subscription";
import { CloudFunctionError, ConnectionError } from "@/shared/services";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "../../../../test/createTestAccount";
import { PURCHASED_STATUS } from "../../../../test/fakes/createFakeBilling";
import { advanceTimers, doublePressControl, pressControl, renderApp } from "../../../../test/renderApp";

const ACCOUNT_TOKEN = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";
const PURCHASE_LABEL = "Start my free week";

function setVerificationResult(services, result) {
  services.cloudFunctions.setHandler(verifyPurchaseContract, () =>
    result instanceof Error ? Promise.reject(result) : { subscription: result },
  );
}

function createRefusal(reason) {
  return new CloudFunctionError("verifyPurchase", "FAILED_PRECONDITION", { reason });
}

/** The week's free check-in is used. */
function createFreeAccount() {
  const { services } = createTestAccount({ isSubscriber: false, weights: { "2027-01-05": 70 } });
  services.cloudFunctions.setHandler(getStoreAccountTokenContract, () => ({ accountToken: ACCOUNT_TOKEN }));
  setVerificationResult(services, ACTIVE_SUBSCRIPTION);
  return services;
}

async function purchaseDefaultPlan(services) {
  const app = await renderApp(services, "/paywall");
  await pressControl(PURCHASE_LABEL);
  return app;
}

function checkAccess(services) {
  return checkIsSubscriber(openStores(services), services.clock);
}

describe("offers", () => {
  test("the three plans show the store's prices, with the yearly one selected", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    expect(await screen.findByRole("radio", { name: "Yearly, £39.99 a year" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Monthly, £6.99 a month" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Weekly, £2.49 a week" })).not.toBeChecked();
  });

  test("only a plan that costs less than the monthly one shows a saving", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    expect(await screen.findByText(/^Save/)).toHaveTextContent("Save 52%");
  });

  test("the charge after the free week follows the selected plan", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    await pressControl(/^Monthly/, "radio");
    expect(screen.getByText("7 days free, then £6.99 a month. Cancel any time.")).toBeVisible();
    expect(screen.getByText("Thu 14 Jan")).toBeVisible();
  });

  test("a used free week is not promised again", async () => {
    const services = createFreeAccount();
    services.billing.offers.forEach(offer => (offer.hasFreeWeek = false));
    await renderApp(services, "/paywall");
    expect(await screen.findByText("£39.99 a year, starting today. Cancel any time.")).toBeVisible();
    expect(screen.queryByText(/free week|days free/)).toBeNull();
  });

  test("without offers the paywall says that purchases are unavailable", async () => {
    const services = createFreeAccount();
    services.billing.offers = [];
    await renderApp(services, "/paywall");
    expect(await screen.findByText(/^Purchases are unavailable/)).toBeVisible();
  });

  test("offers that failed to load can be loaded again", async () => {
    const services = createFreeAccount();
    jest.spyOn(services.billing, "getOffers").mockRejectedValueOnce(new ConnectionError());
    await renderApp(services, "/paywall");
    await pressControl("Try again");
    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  test("an unanswered request for offers does not block the next visit", async () => {
    const services = createFreeAccount();
    jest.spyOn(services.billing, "getOffers").mockReturnValueOnce(new Promise(() => undefined));
    await renderApp(services);
    await pressControl("Weigh in");
    await pressControl("Close");
    await pressControl("Weigh in");
    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  test.each(["Terms", "Privacy"])("the %s link opens its page", async linkName => {
    const app = await renderApp(createFreeAccount(), "/paywall");
    await pressControl(linkName, "link");
    expect(app.getPathname()).toBe(`/${linkName.toLowerCase()}`);
  });
});

describe("a locked action", () => {
  test("opens the paywall with its reason", async () => {
    await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    expect(screen.getByText("The free plan has one check-in a week.")).toBeVisible();
  });

  test("continues after a purchase", async () => {
    const app = await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    await pressControl(PURCHASE_LABEL);
    expect(app.getPathname()).toBe("/weigh-in");
  });

  test("is discarded when the paywall is closed", async () => {
    const app = await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    await pressControl("Close");
    act(() => router.navigate("/paywall"));
    await pressControl(PURCHASE_LABEL);
    expect(app.getPathname()).toBe("/");
  });
});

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

test("a link to the paywall leads a subscriber to Today", async () => {
  const app = await renderApp(createTestAccount().services, "/paywall");
  expect(app.getPathname()).toBe("/");
});

describe("Settings", () => {
  test("a free user subscribes and returns to the new status", async () => {
    await renderApp(createFreeAccount(), "/settings");
    await pressControl("Free plan, See plans");
    await pressControl(PURCHASE_LABEL);
    expect(screen.getByRole("button", { name: "Yearly plan, Manage" })).toBeVisible();
  });

  test("Manage opens the store's subscription page", async () => {
    const { services } = createTestAccount();
    await renderApp(services, "/settings");
    await pressControl("Yearly plan, Manage");
    expect(services.externalLinks.calls).toEqual([["openUrl", services.billing.managementUrl]]);
  });

  test.each([
    [PURCHASED_STATUS, "Your subscription is active"],
    [{ state: "none" }, "We found no active subscription on this store account."],
  ])("Restore purchases reports its result (%#)", async (status, expectedMessage) => {
    const services = createFreeAccount();
    services.billing.status = status;
    await renderApp(services, "/settings");
    await pressControl("Restore purchases");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
