import { createOwnFoodStore } from "@/entities/food";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createImportedFood } from "../../../../../test/foodFixtures";
import { listOwnFoods, preloadOwnFoods } from "../ownFoods";

function openOwnFoods(foodCount) {
  const { services, stores } = createTestAccount();
  const foods = Array.from({ length: foodCount }, (_, index) => createImportedFood(`Food ${index}`, 100));
  stores.getStore(createOwnFoodStore).getState().saveItems(foods);
  const state = openStores(services).getStore(createOwnFoodStore).getState();
  return { state, readSpy: jest.spyOn(services.storageProvider.openStorage("account-user-1"), "getString") };
}

test("without a query, only the first 100 own foods are read", () => {
  const { state, readSpy } = openOwnFoods(350);

  listOwnFoods(state, false);

  expect(readSpy).toHaveBeenCalledTimes(100);
});

test("after preloading, a query lists every own food without reading storage", () => {
  jest.useFakeTimers();
  const { state, readSpy } = openOwnFoods(350);
  listOwnFoods(state, false);
  preloadOwnFoods(state);
  jest.runAllTimers();
  readSpy.mockClear();

  expect(listOwnFoods(state, true)).toHaveLength(350);
  expect(readSpy).not.toHaveBeenCalled();
});
