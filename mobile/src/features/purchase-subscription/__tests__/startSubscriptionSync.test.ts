import { refreshSubscriptionContract } from "@steadyplate/contracts/subscription";

import { checkIsSubscriber, createSubscriptionStore } from "@/entities/subscription";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "../../../../test/createTestAccount";
import { startSubscriptionSync } from "../model/startSubscriptionSync";

const MINUTE_MS = 60_000;
const EXPIRY_TIME = "2027-01-07T13:00";
const ENDING_TRIAL = { status: "trial", plan: "year", expiresAt: new Date(EXPIRY_TIME).getTime() };

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

async function startSync(storedSubscription, refreshedSubscription = ACTIVE_SUBSCRIPTION) {
  const { services, stores } = createTestAccount({ time: "2027-01-07T12:30" });
  stores.getStore(createSubscriptionStore).getState().setValue(storedSubscription);
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => ({ subscription: refreshedSubscription }));
  const stopSync = startSubscriptionSync(stores, services);
  await jest.advanceTimersByTimeAsync(0);
  return {
    services,
    stopSync,
    checkAccess: () => checkIsSubscriber(openStores(services), services.clock),
    advanceToExpiry: () => {
      services.clock.setTime(EXPIRY_TIME);
      return jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    },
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

test("a renewing user keeps access at the expiry", async () => {
  const { advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  await advanceToExpiry();
  expect(checkAccess()).toBe(true);
});

test("an expiry that passed in the background is verified on resume", async () => {
  const { services, checkAccess } = await startSync(ENDING_TRIAL);
  services.appLifecycle.setState("background");
  services.clock.setTime("2027-01-08T07:00");
  services.appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(checkAccess()).toBe(true);
});

test("an expiry that passed offline is verified when the connection returns", async () => {
  const { services, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  services.network.setOnline(false);
  await advanceToExpiry();
  expect(checkAccess()).toBe(false);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(checkAccess()).toBe(true);
});

test("a record that the store has not renewed yet is verified again every five minutes", async () => {
  const { services, advanceToExpiry } = await startSync(ENDING_TRIAL, ENDING_TRIAL);
  await advanceToExpiry();
  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
  expect(services.cloudFunctions.calls).toHaveLength(3);
});

test("a record that the server marked as expired is not verified again", async () => {
  const { services, advanceToExpiry } = await startSync(ENDING_TRIAL, { ...ENDING_TRIAL, status: "expired" });
  await advanceToExpiry();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(services.cloudFunctions.calls).toHaveLength(1);
});

test("a late reply does not overwrite a newer record", async () => {
  const { services, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => {
    services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION);
    return { subscription: { ...ENDING_TRIAL, status: "expired" } };
  });
  await advanceToExpiry();
  expect(checkAccess()).toBe(true);
});

test("a stopped task stores nothing", async () => {
  const { services, stopSync, advanceToExpiry, checkAccess } = await startSync(ENDING_TRIAL);
  stopSync();
  services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION);
  await advanceToExpiry();
  expect(checkAccess()).toBe(false);
});
