import { refreshSubscriptionContract } from "@steadyplate/contracts/subscription";

import { checkIsSubscriber, createSubscriptionStore } from "@/entities/subscription";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "../../../../test/createTestAccount";
import { startSubscriptionSync } from "../model/startSubscriptionSync";

const MINUTE_MS = 60_000;
const CLOCK_STEP_MS = 15_000;
const EXPIRY_TIME = "2027-01-07T13:00";
const ENDING_TRIAL = {
  status: "trial",
  plan: "year",
  renewal: "automatic",
  expiresAt: new Date(EXPIRY_TIME).getTime(),
};
const EXPIRED_TRIAL = { ...ENDING_TRIAL, status: "expired", renewal: "cancelled" };

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

async function startSync(storedSubscription, refreshedSubscription = ACTIVE_SUBSCRIPTION) {
  const { services, stores } = createTestAccount({ time: "2027-01-07T12:30" });
  stores.getStore(createSubscriptionStore).getState().setValue(storedSubscription);
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => ({ subscription: refreshedSubscription }));
  const stopSync = startSubscriptionSync(stores, services);
  await jest.advanceTimersByTimeAsync(0);

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      services.clock.setTime(services.clock.getTimeMs() + CLOCK_STEP_MS);
      await jest.advanceTimersByTimeAsync(CLOCK_STEP_MS);
    }
  }

  return {
    services,
    stopSync,
    advanceTime,
    readSubscription: () => openStores(services).getStore(createSubscriptionStore).getState().value,
    checkAccess: () => checkIsSubscriber(openStores(services), services.clock),
    advanceToExpiry: () => advanceTime(30 * MINUTE_MS),
  };
}

test("a record from the server is stored", async () => {
  const { services, checkAccess } = await startSync(null);
  services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION);
  expect(checkAccess()).toBe(true);
});

test("a record that the server removed ends access", async () => {
  const { services, checkAccess } = await startSync(ACTIVE_SUBSCRIPTION);
  services.subscriptionSource.emitSubscription(null);
  expect(checkAccess()).toBe(false);
});

test("no request is sent before the expiry", async () => {
  const { services } = await startSync(ACTIVE_SUBSCRIPTION);
  await jest.advanceTimersByTimeAsync(3 * 24 * 60 * MINUTE_MS);
  expect(services.cloudFunctions.calls).toEqual([]);
});

test("the renewed record is stored at the expiry", async () => {
  const { advanceToExpiry, readSubscription } = await startSync(ENDING_TRIAL);
  await advanceToExpiry();
  expect(readSubscription()).toEqual(ACTIVE_SUBSCRIPTION);
});

test("an expiry that passed in the background is verified on resume", async () => {
  const { services, readSubscription } = await startSync(ENDING_TRIAL);
  services.appLifecycle.setState("background");
  services.clock.setTime("2027-01-08T07:00");
  services.appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(readSubscription()).toEqual(ACTIVE_SUBSCRIPTION);
});

async function passExpiryOffline() {
  const { services, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  services.network.setOnline(false);
  await advanceToExpiry();
  return { services, checkAccess };
}

test("an expiry that passes offline ends the access", async () => {
  const { checkAccess } = await passExpiryOffline();
  expect(checkAccess()).toBe(false);
});

test("an expiry that passed offline is verified when the connection returns", async () => {
  const { services, checkAccess } = await passExpiryOffline();
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(checkAccess()).toBe(true);
});

test("access continues while the renewal check is unanswered", async () => {
  const { services, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => new Promise(() => undefined));
  await advanceToExpiry();
  expect(checkAccess()).toBe(true);
});

test("a cancelled subscription ends at its expiry without a reply", async () => {
  const { services, advanceToExpiry, checkAccess } = await startSync({ ...ENDING_TRIAL, renewal: "cancelled" });
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => new Promise(() => undefined));
  await advanceToExpiry();
  expect(checkAccess()).toBe(false);
});

test("a reply with the status expired ends access", async () => {
  const { advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL, EXPIRED_TRIAL);
  await advanceToExpiry();
  expect(checkAccess()).toBe(false);
});

describe("a record that the server has not renewed yet", () => {
  test.each([
    [59, true],
    [65, false],
  ])("grants access %i minutes after its expiry: %s", async (minuteCount, expected) => {
    const { advanceToExpiry, advanceTime, checkAccess } = await startSync(ENDING_TRIAL, ENDING_TRIAL);
    await advanceToExpiry();
    await advanceTime(minuteCount * MINUTE_MS);
    expect(checkAccess()).toBe(expected);
  });

  test.each([
    [2, 15_000],
    [17, 60 * MINUTE_MS],
  ])("is verified %i times in the first %i ms", async (expectedCallCount, durationMs) => {
    const { services, advanceToExpiry, advanceTime } = await startSync(ENDING_TRIAL, ENDING_TRIAL);
    await advanceToExpiry();
    await advanceTime(durationMs);
    expect(services.cloudFunctions.calls).toHaveLength(expectedCallCount);
  });
});

test("a record that the server marked as expired is not verified again", async () => {
  const { services, advanceToExpiry } = await startSync(ENDING_TRIAL, EXPIRED_TRIAL);
  await advanceToExpiry();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(services.cloudFunctions.calls).toHaveLength(1);
});

test.each([
  ["on hold", "paymentFailed"],
  ["paused", "automatic"],
])("a subscription that is %s is verified again on resume", async (_name, renewal) => {
  const suspendedSubscription = { ...EXPIRED_TRIAL, renewal };
  const { services, checkAccess } = await startSync(suspendedSubscription, suspendedSubscription);
  services.appLifecycle.setState("background");
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => ({ subscription: ACTIVE_SUBSCRIPTION }));
  services.appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(checkAccess()).toBe(true);
});

test("a late reply does not overwrite a newer record", async () => {
  const { services, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => {
    services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION);
    return { subscription: EXPIRED_TRIAL };
  });
  await advanceToExpiry();
  expect(checkAccess()).toBe(true);
});

test("a stopped task stores nothing", async () => {
  const { services, stopSync, advanceToExpiry, readSubscription } = await startSync(ENDING_TRIAL);
  stopSync();
  services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION);
  await advanceToExpiry();
  expect(readSubscription()).toEqual(ENDING_TRIAL);
});
