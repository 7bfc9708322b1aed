import { screen } from "@testing-library/react-native";

import { PERSISTED_STORES } from "@/app/persistedStores";
import { findStoreLabel } from "@/shared/i18n";

import { createTestAccount } from "../../../../test/createTestAccount";
import { pressControl, renderApp } from "../../../../test/renderApp";

const NEWER_RECORD = '{"version":99,"value":[]}';

function createServicesWithRecord(key, text) {
  const { services } = createTestAccount({ weights: { "2026-12-31": 71, "2027-01-05": 70 } });
  services.storageProvider.openStorage("account-user-1").set(key, text);
  return services;
}

test("Today names the unreadable data", async () => {
  await renderApp(createServicesWithRecord("weighIns/2026", "{"));
  expect(screen.getByText(/^Weigh-ins \(2026\) may be incomplete/)).toBeOnTheScreen();
});

test("Today names the unreadable data on a full disk", async () => {
  const services = createServicesWithRecord("weighIns/2026", "{");
  services.storageProvider.openStorage("account-user-1").set = () => {
    throw new Error("No space left on device");
  };
  await renderApp(services);
  expect(screen.getByText("Some data couldn’t be read")).toBeOnTheScreen();
});

test("the notice can be dismissed", async () => {
  await renderApp(createServicesWithRecord("weighIns/2026", "{"));
  await pressControl("Dismiss this notice");
  expect(screen.queryByText("Some data couldn’t be read")).toBeNull();
});

test("an unreadable cache gets no notice", async () => {
  await renderApp(createServicesWithRecord("groups", "{"));
  expect(screen.queryByText("Some data couldn’t be read")).toBeNull();
});

test("data from a newer version asks for an update", async () => {
  await renderApp(createServicesWithRecord("foodEntries/2027-01-07", NEWER_RECORD));
  expect(screen.getByText("Update Steadyplate")).toBeOnTheScreen();
});

test("a profile from a newer version asks for an update instead of onboarding", async () => {
  await renderApp(createServicesWithRecord("profile/current", NEWER_RECORD));
  expect(screen.getByText(/update the app to open it/)).toBeOnTheScreen();
});

test("unreadable plans are explained before onboarding", async () => {
  await renderApp(createServicesWithRecord("plans/all", "{"));
  expect(screen.getByText(/^Goals couldn’t be read/)).toBeOnTheScreen();
});

test("Set up again opens onboarding when the plans are unreadable", async () => {
  await renderApp(createServicesWithRecord("plans/all", "{"));
  await pressControl("Set up again");
  expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
});

test("every synced store has a label for the notice", () => {
  const { stores } = createTestAccount();
  const storeNames = PERSISTED_STORES.synced.map(
    createStore => stores.getStore(createStore).getState().definition.name,
  );
  expect(storeNames.filter(storeName => findStoreLabel(storeName) === null)).toEqual([]);
});
