import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";

const getSwitch = () => screen.getByLabelText(/^(Apple Health|Health Connect)$/);
// The native switch names its state `value` on iOS and `on` on Android.
const isSwitchOn = () => getSwitch().props.value ?? getSwitch().props.on;

async function enableSync(healthStoreFields) {
  const { services } = createTestAccount({ weights: { "2027-01-06": 70.4 } });
  const originalFields = { ...services.healthStore };
  Object.assign(services.healthStore, healthStoreFields);
  await renderApp(services, "/settings");
  fireEvent(getSwitch(), "valueChange", true);
  await advanceTimers();
  return {
    ...services,
    restoreHealthStore: () => Object.assign(services.healthStore, originalFields, { access: "granted" }),
  };
}

test("turning sync on writes the existing weigh-ins", async () => {
  const { healthStore } = await enableSync();
  expect(isSwitchOn()).toBe(true);
  expect(healthStore.samples).toMatchObject([{ weightKg: 70.4 }]);
});

test("shows progress during a write", async () => {
  await enableSync({ writeSamples: () => new Promise(() => undefined) });
  expect(screen.getByText("Saving 1 weigh-in…")).toBeOnTheScreen();
});

test.each([
  ["healthKit", "denied", /isn’t allowed to save weight/],
  ["healthConnect", "denied", /isn’t allowed to read and write weight/],
  ["healthConnect", "unavailable", /Health Connect isn’t available/],
  ["healthConnect", "updateRequired", /Install or update Health Connect/],
])("with %s %s, the switch turns off with an explanation", async (provider, promptResult, expectedMessage) => {
  await enableSync({ provider, promptResult });
  expect(isSwitchOn()).toBe(false);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a denial links to the health store's settings", async () => {
  const { healthStore } = await enableSync({ promptResult: "denied" });
  await pressControl("Open Apple Health");
  expect(healthStore.settingsOpenCount).toBe(1);
});

test("the switch turns off with an explanation when access is revoked later", async () => {
  const { appLifecycle, healthStore } = await enableSync();
  act(() => appLifecycle.setState("background"));
  healthStore.access = "denied";
  act(() => appLifecycle.setState("active"));
  await advanceTimers();
  expect(isSwitchOn()).toBe(false);
  expect(screen.getByText(/Sync is off because/)).toBeOnTheScreen();
});

test("explains an empty first read, which can be a hidden denial", async () => {
  await enableSync();
  expect(screen.getByText(/No readings from other apps/)).toBeOnTheScreen();
});

function enableSyncWithFailingWrites() {
  return enableSync({ writeSamples: () => Promise.reject(new Error("Write failed")) });
}

test("a failed write is shown in the row", async () => {
  await enableSyncWithFailingWrites();
  expect(screen.getByText(/The last sync didn’t finish/)).toBeOnTheScreen();
});

test("a failed write can be retried from the row", async () => {
  const { healthStore, restoreHealthStore } = await enableSyncWithFailingWrites();
  restoreHealthStore();
  await pressControl("Try again");
  expect(healthStore.samples).toHaveLength(1);
  expect(screen.queryByText(/The last sync didn’t finish/)).toBeNull();
});
