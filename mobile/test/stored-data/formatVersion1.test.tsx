import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { advanceTimers, pressControl, renderApp, typeText } from "../renderApp";
import { ACCOUNT_KEYS, loadFormatVersion1, USER_DATA_KEYS } from "./storedDataFixtures";

const ROUTES = ["/food", "/weight", "/partners", "/weight-history", "/cloud-sync", "/scan-meal", "/check-in"];

async function visitEveryDataScreen(services) {
  // Nudges are read only before the day's weigh-in, and deleted dates only for a sample to fill.
  services.clock.setTime("2027-01-08T06:00");
  services.healthStore.access = "granted";
  services.healthStore.addOtherSample("2027-01-02T07:00", 70);
  await renderApp(services);
  await pressControl("Search foods");
  await typeText("Food to search for", "soup");
  await pressControl("Close");
  for (const route of ROUTES) {
    act(() => router.navigate(route));
    await advanceTimers();
  }
}

test("every record of format version 1 is read without an error", async () => {
  const { services, storage } = loadFormatVersion1();
  const getString = jest.spyOn(storage, "getString");

  await visitEveryDataScreen(services);

  const readKeys = getString.mock.calls.flat();
  expect(ACCOUNT_KEYS.filter(key => !readKeys.includes(key))).toEqual([]);
  expect(services.crashReporter.calls).toEqual([]);
});

test.each([
  ["the trend and the calories left", "/", ["70.0", "1,327"]],
  ["each kind of food entry", "/food", ["Oat bar", "Brown rice", "Lentil curry", "673"]],
  ["weigh-ins of an earlier year", "/weight-history", [/71\.7/]],
  ["groups and scores", "/partners", ["Run club", "Maya", "97"]],
  [
    "the plan, targets, appearance and subscription",
    "/settings",
    ["Lose to 65.0 kg", "2,000 kcal", "Dark", "Yearly plan"],
  ],
  ["the scan quota", "/scan-meal", [/17/]],
])("format version 1 shows %s", async (_description, route, expectedTexts) => {
  await renderApp(loadFormatVersion1().services, route);
  expect(expectedTexts.filter(text => screen.queryAllByText(text).length === 0)).toEqual([]);
});

test.each(ACCOUNT_KEYS)("with %s corrupt, the app starts and the other data is unchanged", async corruptKey => {
  const { services, storage } = loadFormatVersion1();
  const readOtherRecords = () => USER_DATA_KEYS.filter(key => key !== corruptKey).map(storage.getString);
  const expectedRecords = readOtherRecords();
  storage.set(corruptKey, '{"version":1,"val');

  await renderApp(services);

  expect(services.crashReporter.calls.filter(([, error]) => error.name !== "UnreadableRecordError")).toEqual([]);
  expect(readOtherRecords()).toEqual(expectedRecords);
});
