import { addDays } from "@/shared/lib/calendarDate";
import { createRecordStorage } from "@/shared/storage";

import { createMemoryStorageProvider } from "../../../../../test/fakes/createMemoryStorageProvider";
import { createTestEntry, createTestFood } from "../../../../../test/foodFixtures";
import { createFoodEntryStore, createOwnFoodStore } from "../foodStores";

export const CURRENT_DATE = "2027-01-07";

export function createEntry(name, daysAgo, overrides = {}) {
  return createTestEntry({ ...createTestFood(name), date: addDays(CURRENT_DATE, -daysAgo), ...overrides });
}

export function createLunchQuery(entries, ownFoods = []) {
  const storage = createRecordStorage(createMemoryStorageProvider().openStorage("test"), jest.fn());
  createFoodEntryStore(storage).getState().saveItems(entries);
  createOwnFoodStore(storage).getState().saveItems(ownFoods);
  return {
    storage,
    log: createFoodEntryStore(storage).getState(),
    ownFoods: createOwnFoodStore(storage).getState(),
    currentDate: CURRENT_DATE,
    date: CURRENT_DATE,
    slot: "lunch",
  };
}
