import { screen } from "@testing-library/react-native";

import { createFoodEntryStore } from "@/entities/food";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "./createTestAccount";
import { createTestEntry, SOUP } from "./foodFixtures";
import { advanceTimers, pressControl, renderApp, typeText } from "./renderApp";

/** Starts the app at `url` with an account built from `accountOptions`. */
export async function startFoodApp(url: string, accountOptions = {}) {
  const { services } = createTestAccount(accountOptions);
  return { services, app: await renderApp(services, url) };
}

export function readStoredEntries(services, date = "2027-01-07") {
  return openStores(services).getStore(createFoodEntryStore).getState().getPartition(date);
}

export async function expireSubscription(services) {
  services.clock.setTime(new Date(ACTIVE_SUBSCRIPTION.expiresAt + 1).toISOString());
  await advanceTimers(60_000);
}

export function mockFullStorage(services) {
  return jest.spyOn(services.storageProvider.openStorage("account-user-1"), "set").mockImplementation(() => {
    throw new Error("Storage is full");
  });
}

/** Opens the editor on a day that also has 100 kcal for breakfast and 100 kcal more for lunch. */
export async function openEntryEditor(entry = createTestEntry()) {
  const foodEntries = [entry, createTestEntry(SOUP), createTestEntry({ ...SOUP, slot: "breakfast" })];
  const { services } = await startFoodApp("/food", { foodEntries });
  await pressControl(new RegExp(`^${entry.name}, `));
  return { services, foodEntries };
}

export function getCalorieBar(total: string) {
  return screen.getByRole("progressbar", { name: `Calories: ${total} of 2,000 kcal` });
}

export function typeFoodQuery(query: string) {
  return typeText("Food to search for", query);
}

/** Completes the open quick add sheet. */
export async function submitQuickAdd(kcalText: string) {
  await typeText("Calories", kcalText);
  await pressControl("Add");
}

/** Completes the open manual entry sheet. `fields` maps labels to text. */
export async function submitManualFood(fields = {}) {
  const textsByLabel = { Name: "Flapjack", Calories: "500", Protein: "6", Carbs: "60", Fat: "26", ...fields };
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
  await pressControl("Add");
}

export async function pressControls(...names) {
  for (const name of names) await pressControl(name, /button|radio/);
}
